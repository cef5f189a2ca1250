import { segmentsOfSlice } from '@airline/domain/disruption';
import { hasLeft } from '@airline/domain/flight';
import { worsenedConnections } from '@airline/domain/flight-alerts';
import { formatDuration, formatMoney } from '@airline/domain/format';
import { seatOf, validPass, type Itinerary, type Segment } from '@airline/domain/trip';
import type { Context } from '../../infra/context.ts';
import type { BookingChange } from '../../infra/hooks.ts';
import { holdersOf, notify } from './audiences.ts';
import type { Alert } from './raise-alert.ts';
import { inEveryLanguage, rebooking } from './wording.ts';

interface BookingAlert extends Alert {
  flight?: Segment;
}
type Rule = (ctx: Context, before: Itinerary, after: Itinerary) => BookingAlert[];

const hasPass = (trip: Itinerary, segment: Segment): boolean =>
  trip.passengers.some((passenger) => validPass(trip, passenger.id, segment.id));

const connectionAlerts: Rule = (ctx, before, after) =>
  after.slices
    .flatMap(({ id }) =>
      worsenedConnections(segmentsOfSlice(before, id), segmentsOfSlice(after, id), ctx.config.policy),
    )
    .map(({ state, minutesLeft, outbound }) => ({
      type: 'connection_at_risk',
      flight: outbound,
      link: state === 'broken' ? rebooking(ctx).link : '/trips/:id',
      subject: `${outbound.flightId} connection`,
      words: inEveryLanguage(ctx, ({ say, name, gate, language }) => [
        (state === 'broken' ? say.connectionBroken : say.connectionTight)(outbound.originAirport.city),
        minutesLeft > 0
          ? say.timeToChange(formatDuration(minutesLeft, language), name(outbound))
          : say.leavesBeforeYouLand(name(outbound)),
        state === 'broken' ? rebooking(ctx).advice(say, say.mayRebook) : say.goStraight(gate(outbound)),
      ]),
    }));

const rebookingAlerts: Rule = (ctx, before, after) =>
  after.slices.flatMap(({ id }) => {
    const onlyIn = (one: Itinerary, other: Itinerary): Segment[] =>
      segmentsOfSlice(one, id).filter((segment) => !other.segments.some((held) => held.id === segment.id));
    const [lost] = onlyIn(before, after);
    const [first] = onlyIn(after, before);
    const last = segmentsOfSlice(after, id).at(-1);
    if (!lost || !first || !last) return [];
    return {
      type: 'rebooked',
      flight: first,
      link: '/trips/:id',
      // It answers the cancellation or delay of the old flight, so it takes that alert's place.
      subject: `${lost.flightId} time`,
      words: inEveryLanguage(ctx, ({ say, when, eveningBefore }) => [
        say.rebooked(last.destinationAirport.city),
        say.movedTo(lost.flightNumber, first.flightNumber, when(first.estDep ?? first.schedDep)),
        eveningBefore(first),
        hasPass(after, first) ? say.usePassAnew : hasPass(before, lost) ? say.checkInAgain : say.seeTrip,
      ]),
    };
  });

const seatAlerts: Rule = (ctx, before, after) =>
  after.segments.flatMap((segment) => {
    const seats = after.passengers.map(({ id }) => [
      seatOf(before, id, segment.id),
      seatOf(after, id, segment.id),
    ]);
    const moved = seats.filter(([was, is]) => was && was !== is);
    if (moved.length === 0 || hasLeft(segment.flightStatus)) return [];
    const held = seats.flatMap(([, is]) => is ?? []);
    return {
      type: 'seat_change',
      flight: segment,
      link: '/trips/:id',
      subject: `${segment.id} seats`,
      words: inEveryLanguage(ctx, ({ say, name }) => [
        say.newSeats(name(segment), moved.length),
        moved.some(([, is]) => !is) ? say.seatsLost : say.seatsNow(held.join(', ')),
        after.seatedApart.some(({ segmentId }) => segmentId === segment.id) && say.childApart,
        hasPass(after, segment) && say.usePassAnew,
      ]),
    };
  });

const refundAlerts: Rule = (ctx, before, after) =>
  after.refunds
    .filter((refund) => !before.refunds.some(({ id }) => id === refund.id))
    .map(({ amountMinor }) => ({
      type: 'refund',
      link: '/trips/:id',
      words: inEveryLanguage(ctx, ({ say, language }) => [
        say.refunded(formatMoney(amountMinor, after.currency, language)),
        say.refundedFor(after.bookingRef),
      ]),
    }));

const claimAlerts: Rule = (ctx, before, after) =>
  after.claims.flatMap(({ id, status, amountMinor, currency }) => {
    if (status === 'received' || before.claims.some((claim) => claim.id === id && claim.status === status))
      return [];
    return {
      type: 'claim',
      link: '/trips/:id/rights',
      subject: `${id} claim`,
      words: inEveryLanguage(ctx, ({ say, language }) => [
        say.claimNews(after.bookingRef),
        say.claim[status](formatMoney(amountMinor, currency, language)),
      ]),
    };
  });

/** Nobody is alerted to what they asked for themselves. A claim is theirs, but its progress is the airline's. */
const RULES: Record<BookingChange['cause'], Rule[]> = {
  flight: [connectionAlerts],
  airline: [rebookingAlerts, seatAlerts, refundAlerts, claimAlerts],
  traveller: [claimAlerts],
};

export async function alertOfBookings(ctx: Context, changes: BookingChange[]): Promise<void> {
  const due = changes.flatMap(({ bookingId, before, after, cause }) =>
    before
      ? RULES[cause].flatMap((rule) => rule(ctx, before, after)).map((alert) => ({ bookingId, alert }))
      : [],
  );
  if (due.length === 0) return;
  const holders = Map.groupBy(
    await holdersOf(
      ctx,
      due.map(({ bookingId }) => bookingId),
    ),
    ({ bookingId }) => bookingId,
  );
  // Everyone who is about to miss the same connection shares one alert.
  const alike = Map.groupBy(due, ({ alert }) => JSON.stringify([alert.subject, alert.link, alert.words]));
  for (const group of alike.values()) {
    const recipients = group.flatMap(({ bookingId, alert }) =>
      (holders.get(bookingId) ?? []).map((holder) => ({ ...holder, segmentId: alert.flight?.id })),
    );
    if (group[0]) await notify(ctx, recipients, group[0].alert);
  }
}
