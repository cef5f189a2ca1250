import { ticketSpelling } from '@airline/domain/names';
import { documentRuleOf } from '@airline/domain/travel-documents';
import { fullName, type Trip } from '@airline/domain/trip';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useAirline } from '@/data';
import { NeedsConnection, TripGate } from '@/features/itinerary';
import { Card, Fact, Notice, Screen, Section, Text } from '@/ui';
import { Assistance } from './assistance';
import { DocumentCard } from './document-card';
import { useDocumentStrings } from './document-strings';
import { flightsAhead } from './document-warnings';
import { useStrings } from './strings';

function PassengerDetails({ trip }: { trip: Trip }): ReactNode {
  const t = useStrings();
  const words = useDocumentStrings();
  const { offers } = useAirline();
  const { passengerId } = useLocalSearchParams<{ passengerId: string }>();
  const passenger = trip.passengers.find(({ id }) => id === passengerId);
  const back = `/trips/${trip.id}` as const;
  if (!passenger) {
    return (
      <Screen title={t('passenger')} back={back}>
        <Notice message={t('passengerGone')} />
      </Screen>
    );
  }
  return (
    <Screen title={fullName(passenger)} subtitle={trip.bookingRef} back={back}>
      <NeedsConnection />
      {documentRuleOf(flightsAhead(trip)) !== 'none' && (
        <Section title={words('travelDocument')}>
          <Card>
            <Fact
              label={t('onTicket')}
              value={[passenger.lastName, passenger.firstName].map(ticketSpelling).join(' / ')}
            />
            <Text variant="caption" tone="muted">
              {t('onTicketHint')}
            </Text>
          </Card>
          <DocumentCard trip={trip} passenger={passenger} />
        </Section>
      )}
      {offers.includes('assistance') && (
        <Section title={t('assistance')}>
          <Assistance trip={trip} passenger={passenger} />
        </Section>
      )}
    </Screen>
  );
}

export function PassengerScreen(): ReactNode {
  const t = useStrings();
  return <TripGate title={t('passenger')}>{(trip) => <PassengerDetails trip={trip} />}</TripGate>;
}
