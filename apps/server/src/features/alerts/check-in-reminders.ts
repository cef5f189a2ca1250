import { segmentsOfSlice } from '@airline/domain/disruption';
import { hasLeft, type Flight } from '@airline/domain/flight';
import { MINUTE } from '@airline/domain/time';
import { validPass, type Itinerary } from '@airline/domain/trip';
import { and, eq, gt, inArray, lte, notExists } from 'drizzle-orm';
import type { Context } from '../../infra/context.ts';
import { loadItineraries, segments } from '../bookings/index.ts';
import { flights, renderFlight } from '../flights/index.ts';
import { notify, travellersOn } from './audiences.ts';
import type { Alert } from './raise-alert.ts';
import { checkInReminders, flightAnnouncements } from './tables.ts';
import { inEveryLanguage } from './wording.ts';

/** A connecting flight is checked in with the one before it, unless another airline flies one of them. */
function awaitsCheckIn(trip: Itinerary, segmentId: string): boolean {
  const segment = trip.segments.find(({ id }) => id === segmentId);
  if (!segment) return false;
  const slice = segmentsOfSlice(trip, segment.sliceId);
  const previous = slice[slice.indexOf(segment) - 1];
  const checkedThrough = previous !== undefined && previous.operatedBy?.code === segment.operatedBy?.code;
  return !checkedThrough && trip.passengers.some(({ id }) => !validPass(trip, id, segmentId));
}

function reminderFor(ctx: Context, flight: Flight): Alert {
  return {
    type: 'checkin_open',
    flight,
    link: flight.operatedBy ? '/trips/:id' : '/trips/:id/check-in',
    subject: `${flight.flightId} check-in`,
    words: inEveryLanguage(ctx, ({ say, name, when, eveningBefore, checkInDeadline }) => [
      say.checkInOpen(name(flight)),
      say.leaves(when(flight.estDep ?? flight.schedDep)),
      eveningBefore(flight),
      flight.operatedBy ? say.checkInWithPartner(flight.operatedBy.name) : say.checkInNow,
      say.checkInCloses(checkInDeadline(flight)),
    ]),
  };
}

async function remindTravellers(ctx: Context, flightId: string): Promise<void> {
  // Adding a trip takes the same lock, so no trip slips in between the reading and the marking.
  const [row] = await ctx.db.select().from(flights).where(eq(flights.id, flightId)).for('no key update');
  if (!row) return;
  await ctx.db
    .insert(flightAnnouncements)
    .values({ flightId, checkInOpen: true })
    .onConflictDoUpdate({ target: flightAnnouncements.flightId, set: { checkInOpen: true } });
  const flight = renderFlight(ctx, row.record);
  if (flight.flightStatus === 'cancelled' || hasLeft(flight.flightStatus)) return;

  // Automatic check-in sends its own news, but cannot act for a partner.
  const travellers = (await travellersOn(ctx, flightId)).filter(
    ({ autoCheckIn }) => !autoCheckIn || flight.operatedBy,
  );
  const itineraries = await loadItineraries(
    ctx,
    travellers.map(({ bookingId }) => bookingId),
  );
  const waiting = travellers.filter(({ bookingId, segmentId }) => {
    const itinerary = itineraries.get(bookingId);
    return itinerary && awaitsCheckIn(itinerary, segmentId);
  });
  if (waiting.length === 0) return;
  const fresh = await ctx.db.insert(checkInReminders).values(waiting).onConflictDoNothing().returning();
  const tripIds = new Set(fresh.map(({ tripId }) => tripId));
  await notify(
    ctx,
    waiting.filter(({ tripId }) => tripIds.has(tripId)),
    reminderFor(ctx, flight),
  );
}

/** Tells each trip once that check-in is open. */
export async function remindOfCheckIn(ctx: Context): Promise<void> {
  const now = ctx.clock.now();
  const { opensMinutesBefore, closesMinutesBefore } = ctx.config.policy.checkIn;
  const done = ctx.db
    .select()
    .from(flightAnnouncements)
    .where(and(eq(flightAnnouncements.flightId, flights.id), flightAnnouncements.checkInOpen));
  const open = await ctx.db
    .select({ id: flights.id })
    .from(flights)
    .where(
      and(
        gt(flights.schedDep, now + closesMinutesBefore * MINUTE),
        lte(flights.schedDep, now + opensMinutesBefore * MINUTE),
        notExists(done),
      ),
    );
  for (const { id } of open) await ctx.transaction(() => remindTravellers(ctx, id));
}

/** Someone who joins a flight after its check-in opened is reminded by the next sweep. */
export async function considerAgain(ctx: Context, bookingId: string): Promise<void> {
  const flightIds = ctx.db
    .select({ id: segments.flightId })
    .from(segments)
    .where(eq(segments.bookingId, bookingId));
  await ctx.db
    .update(flightAnnouncements)
    .set({ checkInOpen: false })
    .where(and(inArray(flightAnnouncements.flightId, flightIds), flightAnnouncements.checkInOpen));
}
