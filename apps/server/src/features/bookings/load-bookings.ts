import { timingSafeEqual } from 'node:crypto';
import { flightIdOf, type Flight } from '@airline/domain/flight';
import type { Itinerary, TripDocument } from '@airline/domain/trip';
import { inArray, type SQL } from 'drizzle-orm';
import type { Context } from '../../infra/context.ts';
import { renderFlight, storedFlights } from '../flights/index.ts';
import { renderItinerary, type StoredBooking } from './render-itinerary.ts';
import { bookingRecords, bookings } from './tables.ts';
import { bookingIdIn, walletToken } from './wallet-token.ts';

export function storedBookings(ctx: Context, bookingIds: string[]): Promise<StoredBooking[]> {
  return ctx.db
    .select({ booking: bookingRecords.booking, secret: bookingRecords.secret })
    .from(bookingRecords)
    .where(inArray(bookingRecords.bookingId, bookingIds));
}

/** Locks in the order of ids, and reads only then, so that what it reads is what the last writer left. */
export async function lockBookings(ctx: Context, which: SQL): Promise<StoredBooking[]> {
  const locked = await ctx.db
    .select({ id: bookings.id })
    .from(bookings)
    .where(which)
    .orderBy(bookings.id)
    .for('no key update');
  return locked.length > 0
    ? storedBookings(
        ctx,
        locked.map(({ id }) => id),
      )
    : [];
}

/** The newest news of every flight that these bookings are on. */
export async function flightsOf(ctx: Context, stored: StoredBooking[]): Promise<Map<string, Flight>> {
  const flightIds = new Set(
    stored.flatMap(({ booking }) => booking.segments.map(({ flight }) => flightIdOf(flight))),
  );
  const records = await storedFlights(ctx, [...flightIds]);
  return new Map([...records].map(([id, record]) => [id, renderFlight(ctx, record)]));
}

/** The verified views of the bookings that the server holds, by id. */
export async function loadItineraries(ctx: Context, bookingIds: string[]): Promise<Map<string, Itinerary>> {
  const stored = await storedBookings(ctx, bookingIds);
  const flights = await flightsOf(ctx, stored);
  return new Map(stored.map((each) => [each.booking.id, renderItinerary(ctx, each, flights)]));
}

/** The newest pass under a serial, valid or not. */
export function currentPass(itinerary: Itinerary, serial: string): TripDocument | undefined {
  const issues = itinerary.documents.filter((document) => document.walletSerial === serial);
  return issues.find((document) => document.valid) ?? issues.at(-1);
}

/** The pass that the end of a `walletPassUrl` stands for. */
export async function findWalletPass(
  ctx: Context,
  token: string,
): Promise<{ bookingId: string; itinerary: Itinerary; pass: TripDocument } | null> {
  const bookingId = bookingIdIn(token);
  const [stored] = bookingId ? await storedBookings(ctx, [bookingId]) : [];
  if (!bookingId || !stored) return null;
  const itinerary = renderItinerary(ctx, stored, await flightsOf(ctx, [stored]));
  const given = Buffer.from(token);
  const serial = itinerary.documents.find(({ walletSerial }) => {
    const expected = Buffer.from(walletSerial ? walletToken(bookingId, stored.secret, walletSerial) : '');
    return expected.length === given.length && timingSafeEqual(expected, given);
  })?.walletSerial;
  const pass = serial ? currentPass(itinerary, serial) : undefined;
  return pass ? { bookingId, itinerary, pass } : null;
}
