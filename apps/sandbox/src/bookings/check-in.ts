import { randomUUID } from 'node:crypto';
import type { BookedSegment, Booking } from '@airline/airline-contract/bookings';
import { AirlineRefusal } from '@airline/airline-contract/errors';
import { encodeBoardingPass } from '@airline/domain/barcode';
import { checkInStatus, checkInWindow } from '@airline/domain/check-in-window';
import { sumOf } from '@airline/domain/money';
import { documentRuleFor } from '@airline/domain/policy';
import { seatParty } from '@airline/domain/seat-party';
import { localDate, utcTime } from '@airline/domain/time';
import { documentProblem } from '@airline/domain/travel-documents';
import { seatMapOf } from '../cabins/inventory.ts';
import { isCancelled } from '../flights/flight.ts';
import type { Sandbox } from '../sandbox.ts';
import { fareOn, flightOf, saveBooking, seatsOn, travellersOf } from './bookings-table.ts';

/** Issues a pass, or reissues it if what it says has changed. */
export function issuePass(
  sandbox: Sandbox,
  booking: Booking,
  segment: BookedSegment,
  passengerId: string,
): void {
  const travellers = travellersOf(sandbox, booking, segment);
  const traveller = travellers.find((each) => each.passengerId === passengerId);
  const passenger = booking.passengers.find(({ id }) => id === passengerId);
  if (!passenger || !traveller) throw new AirlineRefusal('not_found', 'There is no such passenger.');
  const own = (item: { passengerId: string; segmentId: string }): boolean =>
    item.passengerId === passengerId && item.segmentId === segment.id;
  const bought = (kind: string): number =>
    sumOf(
      booking.services.filter((item) => own(item) && item.kind === kind),
      (item) => item.quantity,
    );
  const [fare, flight] = [fareOn(sandbox, booking, segment), flightOf(sandbox, segment)];
  const infant = traveller.type === 'infant';
  const old = booking.boardingPasses.find((pass) => own(pass) && pass.status === 'valid');
  const facts = {
    seatCode: seatsOn(booking, segment)[passengerId] ?? null,
    sequenceNumber: infant ? null : (old?.sequenceNumber ?? sandbox.db.next(`sequence ${flight.id}`)),
    checkedBags: (infant ? 0 : fare.checkedBags) + bought('bag'),
    fastTrack:
      bought('fast_track') > 0 ||
      (fare.fastTrackIncluded && Boolean(sandbox.config.airports[flight.origin]?.fastTrack)),
  };
  if (
    old &&
    old.seatCode === facts.seatCode &&
    old.checkedBags === facts.checkedBags &&
    old.fastTrack === facts.fastTrack
  )
    return;
  if (old) old.status = 'superseded';
  const barcode = encodeBoardingPass({
    ...facts,
    ...passenger,
    ...segment.flight,
    bookingRef: booking.bookingRef,
    passengerType: traveller.type,
    holdsInfant: travellers.some(({ lapOf }) => lapOf === passengerId),
    issuedOn: localDate(sandbox.airports.timeAt(flight.origin, sandbox.now)),
    issuer: sandbox.config.brand.code,
    compartment: 'Y',
    ticketNumber: booking.tickets.find((ticket) => ticket.passengerId === passengerId)?.number ?? '',
  });
  booking.boardingPasses.push({
    id: randomUUID(),
    passengerId,
    segmentId: segment.id,
    barcode,
    ...facts,
    issuedAt: utcTime(sandbox.now),
    status: 'valid',
  });
}

/** The whole party is seated at once, so that whoever checks in later still sits with the rest. */
function seatEveryone(sandbox: Sandbox, booking: Booking, segment: BookedSegment): void {
  const fixed = seatsOn(booking, segment);
  const map = seatMapOf(sandbox, flightOf(sandbox, segment), { standard: 0, legroom: 1 }, booking.id);
  const { seats, apart, unseated } = seatParty({
    map,
    travellers: travellersOf(sandbox, booking, segment),
    fixed,
  });
  if (unseated.length > 0)
    throw new AirlineRefusal('seat_taken', 'The cabin has no safe seat left for everyone.');
  for (const [passengerId, seatCode] of Object.entries(seats)) {
    const held = booking.services.find(
      (item) => item.kind === 'seat' && item.passengerId === passengerId && item.segmentId === segment.id,
    );
    if (held) held.seatCode = seatCode ?? null;
    else
      booking.services.push({
        id: randomUUID(),
        kind: 'seat',
        passengerId,
        segmentId: segment.id,
        seatCode: seatCode ?? null,
        quantity: 1,
        priceMinor: 0,
        status: 'paid',
      });
  }
  const elsewhere = booking.seatedApart.filter(({ segmentId }) => segmentId !== segment.id);
  booking.seatedApart = [
    ...elsewhere,
    ...apart.map((passengerId) => ({ passengerId, segmentId: segment.id })),
  ];
}

export function checkIn(
  sandbox: Sandbox,
  booking: Booking,
  segmentIds: string[],
  passengerIds: string[],
): Booking {
  const { airports, config, now } = sandbox;
  const segments = booking.segments.filter(({ id }) => segmentIds.includes(id));
  if (segments.length < segmentIds.length) throw new AirlineRefusal('not_found', 'There is no such segment.');
  for (const segment of segments) {
    const flight = flightOf(sandbox, segment);
    if (isCancelled(flight)) throw new AirlineRefusal('flight_cancelled', `${flight.id} is cancelled.`);
    if (flight.operatedBy)
      throw new AirlineRefusal('check_in_with_partner', `${flight.id} is a partner's flight.`);
    const status = checkInStatus(checkInWindow(flight.schedDep, config.policy.checkIn), false, now);
    const connects = segment !== segments[0] && segment.sliceId === segments[0]?.sliceId;
    if (status === 'closed') throw new AirlineRefusal('check_in_closed', 'Check-in has closed.');
    if (status === 'not_open' && !connects)
      throw new AirlineRefusal('check_in_not_open', 'Check-in has not opened.');
    const rule = documentRuleFor(
      airports.get(flight.origin),
      airports.get(flight.destination),
      config.policy,
    );
    for (const { travelDocument } of booking.passengers.filter(({ id }) => passengerIds.includes(id))) {
      const problem = documentProblem(travelDocument, rule, localDate(segment.flight.schedArr));
      if (problem)
        throw new AirlineRefusal(
          problem === 'expired' ? 'travel_document_expired' : 'travel_document_required',
          'A valid travel document is needed.',
        );
    }
    seatEveryone(sandbox, booking, segment);
    for (const passengerId of passengerIds) issuePass(sandbox, booking, segment, passengerId);
  }
  return saveBooking(sandbox, booking);
}
