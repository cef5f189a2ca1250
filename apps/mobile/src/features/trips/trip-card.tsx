import type { NextStep } from '@airline/domain/next-step';
import { shownSegments, type Trip } from '@airline/domain/trip';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Shuffle from 'lucide-react-native/icons/shuffle';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RouteHeader, StatusBadge } from '@/features/itinerary';
import { useFormat } from '@/i18n';
import { Badge, Button, Card, Column, Night, Perforation, Row, space, Text, Touchable } from '@/ui';
import { CheckInButton, PassButton, StepHeadline } from './step-actions';
import { useStrings } from './strings';

interface TripCardProps {
  trip: Trip;
  step: NextStep;
  /** The next trip is larger, and its stub says what to do now. */
  next: boolean;
}

export function TripCard({ trip, step, next }: TripCardProps): ReactNode {
  const t = useStrings();
  const open = (): void => router.push(`/trips/${trip.id}`);
  const needsCheckIn = step.kind === 'check_in';
  const disrupted = step.kind === 'rebook';
  const buttons = (
    <>
      {step.passId && <PassButton passId={step.passId} />}
      {needsCheckIn && <CheckInButton tripId={trip.id} open quiet={step.passId !== null} />}
      {disrupted && (
        <Button label={t('seeOptions')} variant={step.passId ? 'secondary' : 'primary'} onPress={open} />
      )}
    </>
  );
  const hasButton = step.passId !== null || needsCheckIn || disrupted;
  return (
    <Card flush testID={`trip-${trip.bookingRef}`}>
      <Touchable role="link" onPress={open} style={styles.body}>
        <Summary trip={trip} step={step} next={next} />
      </Touchable>
      {(next || hasButton) && <Perforation />}
      {next ? (
        <Night style={styles.stub}>
          <StepHeadline step={step} />
          {hasButton ? buttons : <Button label={t('viewTrip')} variant="secondary" onPress={open} />}
        </Night>
      ) : (
        hasButton && <Column style={styles.stub}>{buttons}</Column>
      )}
    </Card>
  );
}

function Summary({ trip, step: { kind, segment, passId }, next }: TripCardProps): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const segments = shownSegments(trip);
  const flights = segments.filter(({ sliceId }) => sliceId === segment.sliceId);
  const homeward = segments[segments.findLastIndex(({ sliceId }) => sliceId === segment.sliceId) + 1];
  const cancelled = kind === 'cancelled' || trip.status === 'cancelled';
  return (
    <>
      <Row wrap justify="space-between">
        <Text variant="label">
          {format.date(flights[0]?.schedDep ?? segment.schedDep)}
          <Text
            variant="caption"
            tone="muted"
          >{`  ${flights.map((each) => each.flightNumber).join(' · ')}`}</Text>
        </Text>
        <StatusBadge status={cancelled ? 'cancelled' : segment.flightStatus} />
      </Row>
      <RouteHeader flights={flights} large={next} />
      <Row wrap justify="space-between">
        <Text variant="caption" tone="muted">
          {t('reference', { reference: trip.bookingRef })}
          {homeward && ` · ${t('returnOn', { date: format.date(homeward.schedDep, 'dayMonth') })}`}
        </Text>
        {trip.status === 'changed' && <Badge tone="warn" icon={Shuffle} label={t('changed')} />}
        {passId && !next && kind !== 'check_in' && (
          <Badge tone="good" icon={CircleCheck} label={t('checkedIn')} />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  body: { padding: space.lg, gap: space.md, outlineOffset: -3 },
  stub: { padding: space.lg, gap: space.md },
});
