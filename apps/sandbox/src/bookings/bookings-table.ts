import { randomInt, randomUUID } from 'node:crypto';
import type { BookedSegment, Booking } from '@airline/airline-contract/bookings';
import { AirlineRefusal } from '@airline/airline-contract/errors';
import { travellersOn, type Traveller } from '@airline/domain/ages';
import { flightIdOf } from '@airline/domain/flight';
import { utcTime } from '@airline/domain/time';
import type { Fare } from '@airline/domain/trip';
import { releaseInventory } from '../cabins/inventory.ts';
import { keep } from '../flights/announce.ts';
import { flightRecord } from '../flights/flight-record.ts';
import type { Flight } from '../flights/flight.ts';
import { getFlight } from '../flights/flights-table.ts';
import { fareOf } from '../offers/fares.ts';
import type { Sandbox } from '../sandbox.ts';

const REFERENCE_LETTERS = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';

export function flightOf(sandbox: Sandbox, segment: BookedSegment): Flight {
  return getFlight(sandbox, flightIdOf(segment.flight));
}

export function fareOn(sandbox: Sandbox, booking: Booking, segment: BookedSegment): Fare {
  return booking.slices.find(({ id }) => id === segment.sliceId)?.fare ?? fareOf(sandbox, 'light');
}

export function travellersOf(sandbox: Sandbox, booking: Booking, segment: BookedSegment): Traveller[] {
  return travellersOn(booking.passengers, segment.flight.date, sandbox.config.policy.ages);
}

export function seatsOn(booking: Booking, segment: BookedSegment): Record<string, string> {
  return Object.fromEntries(
    booking.services.flatMap(({ segmentId, passengerId, seatCode }) =>
      segmentId === segment.id && seatCode ? [[passengerId, seatCode]] : [],
    ),
  );
}

export function findBookings(sandbox: Sandbox, column: 'id' | 'reference', value: string): Booking[] {
  return sandbox.db
    .documents<Booking>(`SELECT doc FROM bookings WHERE ${column} = ? ORDER BY rowid DESC`, value)
    .map((booking) => ({
      ...booking,
      segments: booking.segments.map((segment) => ({
        ...segment,
        flight: flightRecord(sandbox, flightOf(sandbox, segment)),
      })),
    }));
}

export function getBooking(sandbox: Sandbox, id: string): Booking {
  const [booking] = findBookings(sandbox, 'id', id);
  if (!booking) throw new AirlineRefusal('not_found', 'There is no such booking.');
  return booking;
}

/** Records the places and seats that a booking takes: for good, or until a hold ends. */
export function occupy(
  sandbox: Sandbox,
  booking: Booking,
  ownerId: string,
  until: number | null,
  withPlaces = true,
): void {
  releaseInventory(sandbox, ownerId);
  for (const segment of booking.segments) {
    const flightId = flightIdOf(segment.flight);
    const travellers = travellersOf(sandbox, booking, segment);
    const seated = travellers.filter(({ type }) => type !== 'infant').length;
    if (withPlaces)
      sandbox.db.run('INSERT OR REPLACE INTO places VALUES (?, ?, ?, ?)', flightId, ownerId, seated, until);
    for (const [passengerId, code] of Object.entries(seatsOn(booking, segment))) {
      const lap = Number(travellers.some(({ lapOf }) => lapOf === passengerId));
      sandbox.db.run('INSERT INTO seats VALUES (?, ?, ?, ?, ?)', flightId, code, ownerId, lap, until);
    }
  }
}

export function saveBooking(sandbox: Sandbox, changed: Booking): Booking {
  const booking = { ...changed, version: changed.version + 1 };
  const sql = `INSERT INTO bookings VALUES (?, ?, ?, ?, ?)
    ON CONFLICT (id) DO UPDATE SET change = excluded.change, version = excluded.version, doc = excluded.doc`;
  sandbox.db.run(
    sql,
    booking.id,
    booking.bookingRef,
    sandbox.db.next('change'),
    booking.version,
    JSON.stringify(booking),
  );
  for (const segment of booking.segments) keep(sandbox, flightOf(sandbox, segment));
  occupy(sandbox, booking, booking.id, null);
  sandbox.outbox.add({ type: 'booking.changed', bookingId: booking.id, version: booking.version });
  return booking;
}

function unusedReference(sandbox: Sandbox): string {
  const reference = Array.from({ length: 6 }, () =>
    REFERENCE_LETTERS.charAt(randomInt(REFERENCE_LETTERS.length)),
  ).join('');
  return findBookings(sandbox, 'reference', reference).length > 0 ? unusedReference(sandbox) : reference;
}

type Person = Omit<Booking['passengers'][number], 'travelDocument'>;

/** A ticketed booking that has not been saved. */
export function draftBooking(
  sandbox: Sandbox,
  people: Person[],
  contact: Booking['contact'],
  journeys: { code: string; flights: Flight[] }[],
): Booking {
  const slices = journeys.map(({ code, flights }) => ({
    id: randomUUID(),
    fare: fareOf(sandbox, code),
    flights,
  }));
  const ticketNumber = (): string =>
    `${sandbox.config.brand.accountingCode}${2_000_000_000 + sandbox.db.next('ticket')}`;
  return {
    id: randomUUID(),
    bookingRef: unusedReference(sandbox),
    version: 0,
    unaskedVersion: 0,
    status: 'confirmed',
    currency: sandbox.config.currency,
    contact,
    passengers: people.map((person) => ({ ...person, travelDocument: null })),
    slices: slices.map(({ id, fare }) => ({ id, fare })),
    segments: slices.flatMap(({ id, flights }) =>
      flights.map((flight) => ({
        id: randomUUID(),
        sliceId: id,
        flight: flightRecord(sandbox, flight),
        ended: null,
      })),
    ),
    tickets: people.map(({ id }) => ({
      passengerId: id,
      number: ticketNumber(),
      issuedAt: utcTime(sandbox.now),
    })),
    services: [],
    boardingPasses: [],
    seatedApart: [],
    refunds: [],
    claims: [],
  };
}
