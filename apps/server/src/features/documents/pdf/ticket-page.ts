import { formatDate } from '@airline/domain/format';
import type { Language } from '@airline/domain/language';
import { routeEnds } from '@airline/domain/pass-face';
import { PASS_WORDS } from '@airline/domain/pass-words';
import { ticketNumberOf } from '@airline/domain/pass';
import { fullName, seatOf, shownSegments, type Itinerary, type Passenger } from '@airline/domain/trip';
import { DOCUMENT_WORDS } from '../words.ts';
import { drawRoute } from './pass-page.ts';
import { ALARM, MUTED, type Sheet } from './sheet.ts';

const FLIGHT_HEIGHT = 150;

export function drawTicket(sheet: Sheet, trip: Itinerary, passenger: Passenger, language: Language): void {
  const words = { ...PASS_WORDS[language], ...DOCUMENT_WORDS[language] };
  sheet.newPage();
  sheet.fields([{ label: words.passenger, value: fullName(passenger) }], 20);
  sheet.fields(
    [
      { label: words.bookingRef, value: trip.bookingRef },
      { label: words.ticketNumber, value: ticketNumberOf(trip, passenger.id) ?? '–' },
    ],
    13,
  );
  sheet.paragraph(`${words.ticketNote} ${words.localTimes}`, { size: 10, color: MUTED });
  sheet.y += 8;
  for (const segment of shownSegments(trip)) {
    const { origin, destination } = routeEnds(segment);
    const fare = trip.slices.find(({ id }) => id === segment.sliceId)?.fare;
    sheet.needRoom(FLIGHT_HEIGHT);
    sheet.rule();
    if (segment.flightStatus === 'cancelled' || trip.segments.length === 0) {
      sheet.paragraph(words.cancelled, { bold: true, color: ALARM });
    }
    drawRoute(sheet, origin, destination, 22);
    sheet.fields(
      [
        { label: words.flight, value: segment.flightNumber },
        { label: words.date, value: formatDate(segment.date, language, 'medium') },
        { label: words.seat, value: seatOf(trip, passenger.id, segment.id) ?? '–' },
        { label: words.fare, value: fare?.name ?? '–' },
        ...(segment.operatedBy ? [{ label: words.operatedBy, value: segment.operatedBy.name }] : []),
      ],
      11,
    );
  }
}
