import { randomUUID } from 'node:crypto';
import type { Booking } from '@airline/airline-contract/bookings';
import { AirlineRefusal } from '@airline/airline-contract/errors';
import type { HoldRequest, PriceLine } from '@airline/airline-contract/holds';
import { extrasProblem } from '@airline/domain/extras';
import { flightIdOf } from '@airline/domain/flight';
import { partyProblems } from '@airline/domain/party';
import { priceBasket } from '@airline/domain/pricing';
import { seatRefusal } from '@airline/domain/seat-rules';
import {
  draftBooking,
  fareOn,
  flightOf,
  getBooking,
  seatsOn,
  travellersOf,
} from '../bookings/bookings-table.ts';
import { placesLeft } from '../cabins/inventory.ts';
import { sellingFlight, servicesOn } from '../offers/fares.ts';
import { readOffer } from '../offers/offers.ts';
import type { Sandbox } from '../sandbox.ts';

function addService(
  booking: Booking,
  { kind, passengerId, flightIds, seatCode, quantity, priceMinor }: PriceLine,
): void {
  const segmentId = booking.segments.find(({ flight }) => flightIdOf(flight) === flightIds[0])?.id;
  if (kind === 'fare' || kind === 'change' || !passengerId || !segmentId) return;
  const old = booking.services.find(
    (item) =>
      kind === 'seat' &&
      item.kind === kind &&
      item.passengerId === passengerId &&
      item.segmentId === segmentId,
  );
  if (old) Object.assign(old, { seatCode, priceMinor: old.priceMinor + priceMinor });
  else
    booking.services.push({
      id: randomUUID(),
      kind,
      passengerId,
      segmentId,
      seatCode,
      quantity,
      priceMinor,
      status: 'paid',
    });
}

/** Checks a request against today's inventory. Gives its price, and the booking as it would then be. */
export function quote(
  sandbox: Sandbox,
  request: HoldRequest,
): { booking: Booking; lines: PriceLine[]; totalMinor: number } {
  const { policy } = sandbox.config;
  if (request.kind === 'change')
    throw new AirlineRefusal('not_offered', 'This airline does not offer changes.');
  const offers = request.kind === 'booking' ? request.offerIds.map((id) => readOffer(sandbox, id)) : [];
  const booking =
    request.kind === 'booking'
      ? draftBooking(sandbox, request.passengers, request.contact, offers)
      : getBooking(sandbox, request.bookingId);
  const legs = booking.segments.map((segment) => {
    const flight = flightOf(sandbox, segment);
    return {
      segment,
      flight,
      travellers: travellersOf(sandbox, booking, segment),
      onSale: servicesOn(sandbox, flight, fareOn(sandbox, booking, segment), booking.id),
    };
  });
  if (request.kind === 'booking') {
    const [problem] = partyProblems(
      request.passengers,
      legs.map(({ flight }) => flight.date),
      policy,
    );
    if (problem) throw new AirlineRefusal('invalid_party', `The party cannot travel: ${problem.code}.`);
    if (legs.some(({ flight }, index) => flight.schedDep <= (legs[index - 1]?.flight.schedArr ?? 0)))
      throw new AirlineRefusal('invalid_request', 'The flights overlap.');
    const full = legs.find(
      ({ flight, travellers }) =>
        placesLeft(sandbox, flight) < travellers.filter(({ type }) => type !== 'infant').length,
    );
    if (full) throw new AirlineRefusal('sold_out', `${full.flight.id} has no room for the party.`);
  }
  const services = legs.map(({ onSale }) => onSale);
  const owned = legs.flatMap(({ segment, flight }) =>
    booking.services
      .filter(({ segmentId }) => segmentId === segment.id)
      .map((item) => ({ ...item, flightId: flight.id })),
  );
  const flights = legs.map(({ flight, travellers }) => ({ ...sellingFlight(sandbox, flight), travellers }));
  const problem = extrasProblem(request.services, { flights, services, owned }, policy, sandbox.now);
  if (problem) throw new AirlineRefusal(problem.code, problem.detail);
  const price = priceBasket(
    {
      offers: offers.map(({ offer }) => offer),
      passengers: booking.passengers,
      extras: request.services,
      services,
      owned,
    },
    policy.ages,
  );
  for (const line of price.lines) addService(booking, line);

  for (const {
    segment,
    travellers,
    onSale: { seatMap: map },
  } of legs) {
    const seats = seatsOn(booking, segment);
    if (new Set(Object.values(seats)).size < Object.keys(seats).length)
      throw new AirlineRefusal('seat_taken', 'Two passengers cannot share a seat.');
    for (const traveller of travellers) {
      const code = seats[traveller.passengerId];
      const asked = request.services.some(
        ({ seatCode, flightId }) => seatCode === code && flightId === flightIdOf(segment.flight),
      );
      const refusal = map && code && asked && seatRefusal({ map, travellers, seats }, traveller, code);
      if (refusal)
        throw new AirlineRefusal(
          refusal === 'taken' ? 'seat_taken' : 'seat_not_allowed',
          `Seat ${code} cannot be had: ${refusal}.`,
        );
    }
  }
  return { booking, ...price };
}
