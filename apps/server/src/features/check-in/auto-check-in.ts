import { AirlineUnavailable } from '@airline/airline-contract/client';
import { AirlineRefusal } from '@airline/airline-contract/errors';
import { checkInStateOf, passengersToCheckIn, segmentsCheckedInWith } from '@airline/domain/check-in';
import { hasLeft } from '@airline/domain/flight';
import { instantOf, MINUTE, type Instant } from '@airline/domain/time';
import { blockedFlight, documentOf } from '@airline/domain/travel-documents';
import type { Itinerary, Segment } from '@airline/domain/trip';
import { and, eq, inArray } from 'drizzle-orm';
import type { Context } from '../../infra/context.ts';
import { Problem } from '../../infra/http/problem.ts';
import { notify } from '../alerts/index.ts';
import { trips } from '../trips/index.ts';
import { autoCheckInWords, type Outcome } from './auto-check-in-words.ts';
import { checkIn, fullItinerary } from './check-in.ts';
import { autoCheckIns } from './tables.ts';

/** How long a silent airline is tried, and how much of the window is left for the traveller to act in. */
const PATIENCE = 20 * MINUTE;

/** A connection is checked in with the flight before it, and shares its fate. */
function followsAnother(itinerary: Itinerary, segment: Segment): boolean {
  return itinerary.segments.some(
    (earlier) =>
      earlier !== segment &&
      !earlier.operatedBy &&
      !hasLeft(earlier.flightStatus) &&
      segmentsCheckedInWith(itinerary, earlier).includes(segment),
  );
}

function obstacle(itinerary: Itinerary, segment: Segment): Outcome | null {
  if (segment.operatedBy) return { kind: 'with_partner' };
  const segments = segmentsCheckedInWith(itinerary, segment);
  const blocked = passengersToCheckIn(itinerary, segments).flatMap((passenger) => {
    const problem = blockedFlight(documentOf(passenger), segments)?.problem;
    return problem ? [{ passenger, problem }] : [];
  });
  return blocked.length > 0 ? { kind: 'documents', blocked } : null;
}

async function askAirline(
  ctx: Context,
  { bookingId, queuedAt }: { bookingId: string; queuedAt: Instant },
  itinerary: Itinerary,
  segment: Segment,
): Promise<Outcome> {
  try {
    const passengers = itinerary.passengers.map(({ id }) => ({ id }));
    await checkIn(ctx, bookingId, { segmentId: segment.id, dangerousGoodsAccepted: true, passengers });
    return { kind: 'checked_in' };
  } catch (error) {
    if (error instanceof AirlineRefusal || error instanceof Problem) return { kind: 'refused' };
    const giveUpAt = Math.min(queuedAt + PATIENCE, instantOf(segment.checkInClosesAt) - PATIENCE);
    if (error instanceof AirlineUnavailable && ctx.clock.now() >= giveUpAt) return { kind: 'no_answer' };
    throw error;
  }
}

/** The job for one segment. The whole party is checked in or nobody is, so that a family is seated together. */
export async function autoCheckIn(
  ctx: Context,
  { tripId, segmentId }: { tripId: string; segmentId: string },
): Promise<void> {
  const unfinished = and(
    eq(autoCheckIns.tripId, tripId),
    eq(autoCheckIns.segmentId, segmentId),
    inArray(autoCheckIns.state, ['queued', 'asked']),
  );
  const moveTo = async (state: 'asked' | 'done' | 'failed'): Promise<boolean> =>
    (await ctx.db.update(autoCheckIns).set({ state }).where(unfinished).returning()).length > 0;
  const [row] = await ctx.db
    .select()
    .from(autoCheckIns)
    .innerJoin(trips, eq(trips.id, autoCheckIns.tripId))
    .where(unfinished);
  if (!row) return;
  const { bookingId, userId, autoCheckIn: wanted } = row.trips;
  const { state: progress, queuedAt } = row.auto_check_ins;

  const itinerary = await fullItinerary(ctx, bookingId);
  const segment = itinerary.segments.find(({ id }) => id === segmentId);
  const state = segment && checkInStateOf(itinerary, segment, ctx.clock.now());
  // The flight was moved to a later day, or the traveller opted out. The sweep takes it up again when it is due.
  if (!wanted || state === 'not_open') return void (await ctx.db.delete(autoCheckIns).where(unfinished));
  const needless = state === 'checked_in' && progress === 'queued';
  if (!segment || state === 'cancelled' || needless || followsAnother(itinerary, segment)) {
    return void (await moveTo('done'));
  }

  const known = state === 'checked_in' ? null : obstacle(itinerary, segment);
  if (!known) await moveTo('asked');
  const outcome = known ?? (await askAirline(ctx, { bookingId, queuedAt }, itinerary, segment));
  const succeeded = outcome.kind === 'checked_in';
  await ctx.transaction(async () => {
    if (!(await moveTo(succeeded ? 'done' : 'failed'))) return;
    const words = autoCheckInWords(outcome, await fullItinerary(ctx, bookingId), segment);
    await notify(ctx, [{ userId, tripId, segmentId }], {
      type: succeeded ? 'auto_check_in' : 'auto_check_in_failed',
      link: succeeded ? '/documents' : '/trips/:id/check-in',
      flight: segment,
      words,
    });
  });
}
