import { sellingFlightOf, whyNoExtras } from '@airline/domain/extras';
import { nextStep, type NextStep } from '@airline/domain/next-step';
import { instantOf } from '@airline/domain/time';
import { shownSegments, type Trip } from '@airline/domain/trip';
import { router } from 'expo-router';
import Armchair from 'lucide-react-native/icons/armchair';
import Ticket from 'lucide-react-native/icons/ticket';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useAirline, useNow, useSession } from '@/data';
import { NeedsConnection, TripGate } from '@/features/itinerary';
import { onDeviceClock, useFormat } from '@/i18n';
import { Button, Card, List, ListRow, Notice, Screen, Text } from '@/ui';
import { Direction } from './direction';
import { Passengers } from './passengers';
import { CheckInButton, PassButton, StepHeadline } from './step-actions';
import { useStrings } from './strings';
import { useTripActions } from './use-trip-actions';

export function TripScreen(): ReactNode {
  const t = useStrings();
  return <TripGate title={t('trip')}>{(trip) => <TripDetail trip={trip} />}</TripGate>;
}

function TripDetail({ trip }: { trip: Trip }): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const now = useNow();
  const connected = useSession() === 'active';
  const { refresh, remove, removing } = useTripActions(trip);
  const step = nextStep(trip, useAirline().policy, now);
  const archived = trip.status === 'completed';
  const over = trip.segments.length === 0 ? 'refunded' : archived ? 'completed' : null;
  const segments = shownSegments(trip);
  const directions = [...new Set(segments.map(({ sliceId }) => sliceId))].map((id) =>
    segments.filter(({ sliceId }) => sliceId === id),
  );
  const [from = '', to = ''] = [
    directions[0]?.[0]?.originAirport.city,
    directions[0]?.at(-1)?.destinationAirport.city,
  ];
  const sellsExtras = trip.segments.some((segment) => !whyNoExtras(sellingFlightOf(segment), now));
  return (
    <Screen
      title={t('route', { from, to })}
      subtitle={t('reference', { reference: trip.bookingRef })}
      back={archived ? '/archive' : '/trips'}
      onRefresh={archived ? undefined : refresh}
    >
      {!archived && <NeedsConnection />}
      {!archived && step && step.kind !== 'rebook' && <WhatNow tripId={trip.id} step={step} />}
      {trip.status === 'changed' && (
        <Notice tone="warn" title={t('changedTitle')} message={t('changedMessage')} />
      )}
      {trip.refunds.map(({ id, amountMinor, refundedAt }) => (
        <Notice
          key={id}
          tone="good"
          message={t('refunded', {
            amount: format.money(amountMinor, trip.currency),
            date: format.date(onDeviceClock(instantOf(refundedAt)), 'medium'),
          })}
        />
      ))}
      {!archived && (
        <List>
          {!over && (
            <ListRow
              icon={Armchair}
              title={t('addExtras')}
              subtitle={t(sellsExtras ? 'extrasHint' : 'extrasClosed')}
              disabled={!sellsExtras || !connected}
              onPress={() => router.push(`/trips/${trip.id}/extras`)}
            />
          )}
          <ListRow
            icon={Ticket}
            title={t('documents')}
            subtitle={t('documentsHint')}
            onPress={() => router.dismissTo('/documents')}
          />
        </List>
      )}
      {directions.map((flights, at) => (
        <Direction
          key={flights[0]?.id}
          title={directions.length === 2 ? t(at === 0 ? 'outbound' : 'return') : ''}
          flights={flights}
          over={over}
        />
      ))}
      <Passengers trip={trip} />
      {!archived && (
        <Button
          variant="danger"
          icon={Trash}
          label={t('deleteTrip')}
          loading={removing}
          disabled={!connected}
          onPress={remove}
        />
      )}
      <Text variant="caption" tone="muted" center>
        {t(trip.source === 'booked_in_app' ? 'bookedInApp' : 'addedByYou')}
      </Text>
    </Screen>
  );
}

function WhatNow({ tripId, step }: { tripId: string; step: NextStep }): ReactNode {
  const offersCheckIn = ['wait_for_check_in', 'check_in', 'check_in_closed'].includes(step.kind);
  return (
    <Card>
      <StepHeadline step={step} />
      {step.passId && <PassButton passId={step.passId} />}
      {offersCheckIn && (
        <CheckInButton tripId={tripId} open={step.kind === 'check_in'} quiet={step.passId !== null} />
      )}
    </Card>
  );
}
