import { expectedArrival, expectedDeparture, type Flight } from './flight.ts';
import { formatDate, formatDayShift } from './format.ts';
import type { Language } from './language.ts';
import { PASS_WORDS } from './pass-words.ts';
import type { Pass } from './pass.ts';
import { atSameAirport, dayShift, localClock, type AirportTime } from './time.ts';
import { fullName } from './trip.ts';

export interface PassField {
  label: string;
  value: string;
}

export interface RouteEnd {
  code: string;
  city: string;
  /** With "+1" where it falls on another day than the one printed on the pass. */
  time: string;
  /** The timetable's time, when it no longer holds. */
  formerTime: string | null;
}

type FieldName =
  | 'passenger'
  | 'flight'
  | 'date'
  | 'gate'
  | 'seat'
  | 'boarding'
  | 'terminal'
  | 'bookingRef'
  | 'sequence'
  | 'checkedBags';

/** A pass in the traveller's words, for every medium to lay out. */
export interface PassFace extends Record<FieldName, PassField> {
  title: string;
  origin: RouteEnd;
  destination: RouteEnd;
  fastTrack: string | null;
  operatedBy: PassField | null;
  invalid: { title: string; text: string } | null;
  /** Null once the pass is invalid, so that nobody presents it by mistake. */
  barcode: { label: string; data: string } | null;
}

const NOT_KNOWN = '–';

/** A flight's expected departure and arrival, each on its own airport's clock. */
export function expectedTimes(flight: Flight): { departure: AirportTime; arrival: AirportTime } {
  return {
    departure: atSameAirport(expectedDeparture(flight), flight.estDep ?? flight.schedDep),
    arrival: atSameAirport(expectedArrival(flight), flight.estArr ?? flight.schedArr),
  };
}

/** The clock time, with its distance in days from the flight's scheduled date. */
export function clockOnFlightDay(flight: Flight, time: AirportTime): string {
  return `${localClock(time)} ${formatDayShift(dayShift(flight.schedDep, time))}`.trim();
}

export function routeEnds(flight: Flight): Pick<PassFace, 'origin' | 'destination'> {
  const { departure, arrival } = expectedTimes(flight);
  const end = ({ code, city }: Flight['originAirport'], scheduled: AirportTime, expected: AirportTime) => ({
    code,
    city,
    time: clockOnFlightDay(flight, expected),
    formerTime: scheduled.slice(0, 16) === expected.slice(0, 16) ? null : localClock(scheduled),
  });
  return {
    origin: end(flight.originAirport, flight.schedDep, departure),
    destination: end(flight.destinationAirport, flight.schedArr, arrival),
  };
}

export function passFace({ bookingRef, document, passenger, segment }: Pass, language: Language): PassFace {
  const words = PASS_WORDS[language];
  const field = (name: FieldName, value: string | number | null): PassField => ({
    label: words[name],
    value: String(value ?? NOT_KNOWN),
  });
  const onLap = segment.travellers.some(({ passengerId, lapOf }) => passengerId === passenger.id && lapOf);
  return {
    title: words.boardingPass,
    ...routeEnds(segment),
    passenger: field('passenger', fullName(passenger)),
    flight: field('flight', segment.flightNumber),
    date: field('date', formatDate(segment.date, language)),
    gate: field('gate', segment.gate),
    seat: field('seat', document.seatCode ?? (onLap ? words.lap : null)),
    boarding: field('boarding', localClock(document.boardingTime ?? segment.boardingTime)),
    terminal: field('terminal', segment.terminal),
    bookingRef: field('bookingRef', bookingRef),
    sequence: field('sequence', document.sequenceNumber),
    checkedBags: field('checkedBags', document.checkedBags),
    fastTrack: document.fastTrack ? words.fastTrack : null,
    operatedBy: segment.operatedBy && { label: words.operatedBy, value: segment.operatedBy.name },
    invalid: document.valid ? null : words.invalid[document.invalidReason ?? 'cancelled'],
    barcode: document.valid ? { label: words.barcode, data: document.barcodeData } : null,
  };
}
