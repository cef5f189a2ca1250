import { hasLeft } from '@airline/domain/flight';
import { blockedFlight, documentOf } from '@airline/domain/travel-documents';
import { eq } from 'drizzle-orm';
import type { Context } from '../../infra/context.ts';
import { saveBooking } from '../bookings/index.ts';
import { trips } from '../trips/index.ts';
import { retryAutoCheckIns } from './auto-check-in-queue.ts';
import { fullItinerary } from './check-in.ts';
import { readDocument } from './read-document.ts';
import type { DocumentFields } from './schemas.ts';

/** A document that will not do is recorded all the same: the trip then says what to renew, and check-in refuses it. */
export async function giveDocument(
  ctx: Context,
  params: { bookingId: string; passengerId: string },
  fields: DocumentFields,
): Promise<void> {
  const body = readDocument(fields, '', ctx.clock.now());
  await saveBooking(ctx, await ctx.airline.setTravelDocument({ params, body }));

  const { passengers, segments } = await fullItinerary(ctx, params.bookingId);
  const next = segments
    .filter((segment) => segment.documentRule !== 'none' && !hasLeft(segment.flightStatus))
    .slice(0, 1);
  if (passengers.some((passenger) => blockedFlight(documentOf(passenger), next))) return;
  await retryAutoCheckIns(ctx, eq(trips.bookingId, params.bookingId));
}
