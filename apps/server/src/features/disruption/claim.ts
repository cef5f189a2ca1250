import { describeAnnouncement, type RecordedAnnouncement } from '@airline/domain/announcements';
import { claimOf, canClaim, latestClaim, rightsOf, type SliceRights } from '@airline/domain/rights';
import { formatMoney } from '@airline/domain/format';
import { fullName, type Itinerary, type Passenger } from '@airline/domain/trip';
import type { Context } from '../../infra/context.ts';
import { Problem } from '../../infra/http/problem.ts';
import { saveBooking } from '../bookings/index.ts';
import type { OwnedTrip } from '../trips/index.ts';
import { recordOf } from './record.ts';
import { requestId } from './request-id.ts';

/** Keeps the statement within what the contract takes, however often the estimate moved. */
const MAX_ANNOUNCEMENTS = 100;

function statement(
  trip: Itinerary,
  rights: SliceRights,
  party: Passenger[],
  record: RecordedAnnouncement[],
): string {
  const { law, origin, destination, distanceKm, arrivalDelayMinutes, compensation } = rights;
  const flights = [...trip.formerSegments, ...trip.segments]
    .filter((segment) => segment.sliceId === rights.sliceId)
    .map((segment) => {
      const fate = 'outcome' in segment ? `, ${segment.outcome}` : '';
      return `${segment.flightNumber} ${segment.origin}–${segment.destination}, scheduled ${segment.schedDep} to ${segment.schedArr} (${segment.flightStatus}${fate})`;
    });
  return [
    `Claim under ${law} for a ${compensation?.ground} on booking ${trip.bookingRef}.`,
    `Journey: ${origin} to ${destination}, ${distanceKm} km.`,
    ...(arrivalDelayMinutes === null
      ? []
      : [`Delay at the final destination: ${arrivalDelayMinutes} minutes.`]),
    ...(compensation
      ? [`For each passenger: ${formatMoney(compensation.amountMinor, compensation.currency, 'en')}.`]
      : []),
    `Passengers: ${party.map(fullName).join(', ')}.`,
    'Flights:',
    ...flights,
    'Announced:',
    ...record
      .slice(-MAX_ANNOUNCEMENTS)
      .map((item) => `${item.announcedAt} ${item.flightNumber}: ${describeAnnouncement(item, 'en')}`),
  ].join('\n');
}

/** Fills a claim in from the record and files it. A slice that has one keeps it. */
export async function fileClaim(
  ctx: Context,
  { bookingId, trip }: OwnedTrip,
  sliceId: string,
  accountEmail: string,
): Promise<void> {
  if (latestClaim(trip, sliceId)) return;
  const rights = rightsOf(trip, ctx.config.brand.homeCountry).find((each) => each.sliceId === sliceId);
  const claim = rights && claimOf(trip, rights);
  if (!rights || !claim)
    throw new Problem(409, 'nothing_to_claim', 'No compensation appears to be owed for that slice.');
  if (!canClaim(rights, ctx.clock.now())) {
    throw new Problem(409, 'claim_too_early', 'A delay can be claimed for once the flight has arrived.');
  }

  const { passengers, amountMinor, currency } = claim;
  const record = (await recordOf(ctx, trip)).filter((item) => item.sliceId === sliceId);
  const booking = await ctx.airline.submitClaim({
    params: { bookingId, claimId: requestId('claim', bookingId, sliceId) },
    body: {
      sliceId,
      law: rights.law,
      passengerIds: passengers.map(({ id }) => id),
      amountMinor,
      currency,
      contact: trip.contact ?? { email: accountEmail, phone: null },
      statement: statement(trip, rights, passengers, record),
    },
  });
  await saveBooking(ctx, booking);
}
