import { randomBytes } from 'node:crypto';
import { currentPass, passOf } from '@airline/domain/pass';
import { completesAt, shownSegments, type Trip } from '@airline/domain/trip';
import { and, eq, inArray } from 'drizzle-orm';
import type { Context } from '../../infra/context.ts';
import { notFound, Problem } from '../../infra/http/problem.ts';
import { loadItineraries } from '../bookings/index.ts';
import { trips } from '../trips/index.ts';
import type { KeyedPass } from '../wallet/index.ts';
import { passLinks } from './tables.ts';

export function sharedPath(token: string): string {
  return `/shared/${token}`;
}

/** A link follows its passenger through reissues and rebookings, so it is found by the pass that it shows today. */
async function tokensFor(ctx: Context, trip: Trip, documentId: string): Promise<string[]> {
  const pass = passOf(trip, documentId);
  if (!pass) throw notFound('pass');
  const shownFor = (serial: string | null): string | undefined => currentPass(trip, serial)?.document.id;
  const links = await ctx.db
    .select()
    .from(passLinks)
    .where(eq(passLinks.tripId, trip.id))
    .orderBy(passLinks.token);
  return links
    .filter(({ serial }) => shownFor(serial) === shownFor(pass.document.walletSerial))
    .map(({ token }) => token);
}

export async function linkTo(ctx: Context, trip: Trip, documentId: string): Promise<string | null> {
  const [token] = await tokensFor(ctx, trip, documentId);
  return token ? ctx.settings.PUBLIC_URL + sharedPath(token) : null;
}

/** Sharing a pass twice gives the same link, so that one revocation ends them all. */
export async function sharePass(ctx: Context, trip: Trip, documentId: string): Promise<string | null> {
  if (trip.status === 'completed') throw new Problem(409, 'trip_over', 'The trip is over.');
  const known = await linkTo(ctx, trip, documentId);
  const serial = passOf(trip, documentId)?.document.walletSerial;
  if (known || !serial) return known;
  await ctx.db
    .insert(passLinks)
    .values({ token: randomBytes(18).toString('base64url'), tripId: trip.id, serial })
    .onConflictDoNothing();
  return linkTo(ctx, trip, documentId);
}

export async function revokeLink(ctx: Context, trip: Trip, documentId: string): Promise<void> {
  const tokens = await tokensFor(ctx, trip, documentId);
  await ctx.db.delete(passLinks).where(and(eq(passLinks.tripId, trip.id), inArray(passLinks.token, tokens)));
}

/** The pass behind a link, until the link is revoked or the trip is over. */
export async function sharedPass(ctx: Context, token: string): Promise<KeyedPass | null> {
  const [link] = await ctx.db
    .select({ serial: passLinks.serial, bookingId: trips.bookingId })
    .from(passLinks)
    .innerJoin(trips, eq(trips.id, passLinks.tripId))
    .where(eq(passLinks.token, token));
  const itinerary = link && (await loadItineraries(ctx, [link.bookingId])).get(link.bookingId);
  if (!itinerary || completesAt(shownSegments(itinerary)) <= ctx.clock.now()) return null;
  const pass = currentPass(itinerary, link.serial);
  const serial = pass?.document.walletSerial;
  return serial ? { bookingId: link.bookingId, serial, pass } : null;
}
