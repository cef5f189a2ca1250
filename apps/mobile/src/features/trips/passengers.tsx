import { sumOf } from '@airline/domain/money';
import {
  fullName,
  seatOf,
  shownSegments,
  type Passenger,
  type Segment,
  type Trip,
} from '@airline/domain/trip';
import type { ReactNode } from 'react';
import { Badge, Column, List, Notice, Row, Section, space, Text } from '@/ui';
import { useStrings } from './strings';

export function Passengers({ trip }: { trip: Trip }): ReactNode {
  const t = useStrings();
  const segments = shownSegments(trip);
  return (
    <Section title={t('passengers')}>
      <List>
        {trip.passengers.map((passenger) => (
          <Column key={passenger.id} gap="sm" style={{ padding: space.lg }}>
            <Row justify="space-between" align="flex-start">
              <Text variant="strong">{fullName(passenger)}</Text>
              {passenger.type !== 'adult' && <Badge label={t(passenger.type)} />}
            </Row>
            {segments.map((segment) => (
              <Holdings key={segment.id} trip={trip} passenger={passenger} segment={segment} />
            ))}
          </Column>
        ))}
      </List>
    </Section>
  );
}

/** What one passenger holds on one flight. */
function Holdings({
  trip,
  passenger,
  segment,
}: {
  trip: Trip;
  passenger: Passenger;
  segment: Segment;
}): ReactNode {
  const t = useStrings();
  const isTheirs = (item: { passengerId: string; segmentId: string }): boolean =>
    item.passengerId === passenger.id && item.segmentId === segment.id;
  const extras = trip.ancillaries.filter((item) => item.status === 'paid' && isTheirs(item));
  const bags = sumOf(extras, ({ kind, quantity }) => (kind === 'bag' ? quantity : 0));
  const seat = seatOf(trip, passenger.id, segment.id);
  const lapOf = segment.travellers.find(({ passengerId }) => passengerId === passenger.id)?.lapOf;
  const lap = trip.passengers.find(({ id }) => id === lapOf);
  const included = lap ? 0 : (trip.slices.find(({ id }) => id === segment.sliceId)?.fare.checkedBags ?? 0);
  const held = [
    lap ? t('onLap', { name: lap.firstName }) : seat ? t('seat', { seat }) : t('noSeat'),
    included > 0 && t('includedBags', { count: included }),
    bags > 0 && t('extraBags', { count: bags }),
    extras.some(({ kind }) => kind === 'fast_track') && t('fastTrack'),
  ];
  return (
    <>
      <Row gap="md" align="flex-start">
        <Text variant="caption" tone="muted" style={{ minWidth: 72, flexShrink: 0 }}>
          {`${segment.origin}–${segment.destination}`}
        </Text>
        <Text variant="caption">{held.filter(Boolean).join(' · ')}</Text>
      </Row>
      {trip.status !== 'completed' && trip.seatedApart.some(isTheirs) && (
        <Notice
          tone="warn"
          message={t('seatedApart', { name: passenger.firstName, flight: segment.flightNumber })}
        />
      )}
    </>
  );
}
