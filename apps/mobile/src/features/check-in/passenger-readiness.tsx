import { checkInStateOf } from '@airline/domain/check-in';
import { documentOf, documentRuleOf } from '@airline/domain/travel-documents';
import { fullName, type Passenger, type Trip } from '@airline/domain/trip';
import { router } from 'expo-router';
import Accessibility from 'lucide-react-native/icons/accessibility';
import IdCard from 'lucide-react-native/icons/id-card';
import type { ReactNode } from 'react';
import { useAirline, useNow } from '@/data';
import { List, ListRow, Section } from '@/ui';
import { AutoCheckIn } from './auto-check-in';
import { useDocumentStrings } from './document-strings';
import { DocumentWarnings, flightsAhead } from './document-warnings';
import { useDocumentSummary } from './given-document';
import { SeatedApart } from './seated-apart';
import { useStrings } from './strings';

/** What can be settled ahead of check-in: documents, assistance, and leaving check-in to the app. */
export function PassengerReadiness({ trip }: { trip: Trip }): ReactNode {
  const t = useStrings();
  const words = useDocumentStrings();
  const summaryOf = useDocumentSummary();
  const now = useNow();
  const offersAssistance = useAirline().offers.includes('assistance');
  const ahead = flightsAhead(trip).filter((segment) => segment.flightStatus !== 'cancelled');
  const rule = documentRuleOf(ahead);
  const next = ahead.find((segment) => checkInStateOf(trip, segment, now) === 'not_open');
  const hasRows = rule !== 'none' || offersAssistance;
  if (trip.status === 'completed' || ahead.length === 0 || (!hasRows && !next)) return null;

  const describe = (passenger: Passenger): string => {
    const assistance = passenger.assistance.map((kind) => t(kind)).join(', ');
    if (rule === 'none') return assistance || t('assistance');
    const document = passenger.documentKind
      ? `${words(passenger.documentKind)}: ${summaryOf(passenger)}`
      : words(rule === 'passport' ? 'needed' : 'neededEither');
    return assistance ? `${document}\n${assistance}` : document;
  };
  return (
    <Section title={t('beforeYouFly')}>
      <SeatedApart trip={trip} segments={ahead} />
      {trip.passengers.map((passenger) => (
        <DocumentWarnings
          key={passenger.id}
          trip={trip}
          passenger={passenger}
          document={documentOf(passenger)}
        />
      ))}
      <List>
        {hasRows &&
          trip.passengers.map((passenger) => (
            <ListRow
              key={passenger.id}
              icon={rule === 'none' ? Accessibility : IdCard}
              title={fullName(passenger)}
              subtitle={describe(passenger)}
              onPress={() => router.push(`/trips/${trip.id}/passengers/${passenger.id}`)}
            />
          ))}
        {next && <AutoCheckIn trip={trip} next={next} />}
      </List>
    </Section>
  );
}
