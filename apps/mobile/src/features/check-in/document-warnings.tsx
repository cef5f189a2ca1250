import { hasLeft } from '@airline/domain/flight';
import { documentWarnings, type DocumentDetails } from '@airline/domain/travel-documents';
import type { Itinerary, Passenger, Segment } from '@airline/domain/trip';
import type { ReactNode } from 'react';
import { useFormat } from '@/i18n';
import { Notice } from '@/ui';
import { useDocumentStrings } from './document-strings';

export function flightsAhead(trip: Itinerary): Segment[] {
  return trip.segments.filter((segment) => !hasLeft(segment.flightStatus));
}

interface DocumentWarningsProps {
  trip: Itinerary;
  passenger: Passenger;
  document: DocumentDetails | null;
}

/** What to renew and by when, for the whole trip. */
export function DocumentWarnings({ trip, passenger, document }: DocumentWarningsProps): ReactNode {
  const t = useDocumentStrings();
  const format = useFormat();
  if (!document) return null;
  const renew = document.kind === 'passport' ? 'renewPassport' : 'renewCard';
  return documentWarnings(document, flightsAhead(trip)).map(({ kind, renewBy, date, city }) => (
    <Notice
      key={kind}
      tone="warn"
      title={t(kind === 'passport_needed' || kind === 'card_not_european' ? 'getPassport' : renew, {
        name: passenger.firstName,
        date: format.date(renewBy, 'medium'),
      })}
      message={t(kind, { city, date: format.date(date, 'medium') })}
    />
  ));
}
