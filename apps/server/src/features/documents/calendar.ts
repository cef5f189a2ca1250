import type { Brand } from '@airline/domain/airline';
import { expectedArrival, expectedDeparture } from '@airline/domain/flight';
import { formatDate } from '@airline/domain/format';
import type { Language } from '@airline/domain/language';
import { routeEnds } from '@airline/domain/pass-face';
import { PASS_WORDS } from '@airline/domain/pass-words';
import { instantOf, localClock, SECOND, type Instant } from '@airline/domain/time';
import type { Itinerary, Segment } from '@airline/domain/trip';
import { DOCUMENT_WORDS } from './words.ts';

/** Counting from here keeps SEQUENCE inside the 32 bits that the format allows until 2093. */
const SEQUENCE_EPOCH = instantOf('2025-01-01');

function describe(trip: Itinerary, segment: Segment, language: Language): string {
  const words = { ...PASS_WORDS[language], ...DOCUMENT_WORDS[language] };
  const { origin, destination } = routeEnds(segment);
  const lines = [
    [words.bookingRef, trip.bookingRef],
    [words.departure, `${origin.time} ${segment.originAirport.name}`],
    [words.arrival, `${destination.time} ${segment.destinationAirport.name}`],
    [words.terminal, segment.terminal],
    [words.operatedBy, segment.operatedBy?.name],
    [
      words.checkInOpens,
      `${formatDate(segment.checkInOpensAt, language)} ${localClock(segment.checkInOpensAt)}`,
    ],
  ];
  return [...lines.flatMap(([label, value]) => (value ? `${label}: ${value}` : [])), words.localTimes].join(
    '\n',
  );
}

/**
 * An event for each flight. A calendar replaces an event whose UID it knows when SEQUENCE has risen, so the UID is the
 * segment's and SEQUENCE follows the clock. A flight that was given up stays in the file, cancelled, to clear its event.
 */
export async function tripCalendar(
  trip: Itinerary,
  brand: Brand,
  language: Language,
  now: Instant,
): Promise<string> {
  const { ICalCalendar, ICalCalendarMethod, ICalEventStatus } = await import('ical-generator');
  const calendar = new ICalCalendar({
    prodId: { company: brand.name, product: 'Trips', language: language.toUpperCase() },
    method: ICalCalendarMethod.PUBLISH,
  });
  const words = DOCUMENT_WORDS[language];
  for (const segment of [...trip.segments, ...trip.formerSegments]) {
    const off = segment.flightStatus === 'cancelled' || !trip.segments.includes(segment);
    const summary = `${words.flightTo(segment.destinationAirport.city)} (${segment.flightNumber})`;
    calendar.createEvent({
      id: `${trip.bookingRef}-${segment.id}@${new URL(brand.contact.url).hostname}`,
      sequence: Math.max(0, Math.floor((now - SEQUENCE_EPOCH) / SECOND)),
      stamp: new Date(now),
      start: new Date(expectedDeparture(segment)),
      end: new Date(expectedArrival(segment)),
      status: off ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
      summary: off ? `${words.cancelled}: ${summary}` : summary,
      location: `${segment.originAirport.name} (${segment.origin})`,
      description: describe(trip, segment, language),
    });
  }
  return calendar.toString();
}
