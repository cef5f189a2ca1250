import { eveningBefore } from '@airline/domain/night-departure';
import type { Segment } from '@airline/domain/trip';
import Handshake from 'lucide-react-native/icons/handshake';
import Moon from 'lucide-react-native/icons/moon';
import { Fragment, type ReactNode } from 'react';
import { Linking } from 'react-native';
import { ContactNote, RouteHeader, StatusBadge } from '@/features/itinerary';
import { useFormat } from '@/i18n';
import { Card, Column, Notice, Perforation, Row, Section, space, Text } from '@/ui';
import { useStrings } from './strings';
import { Timeline } from './timeline';

interface DirectionProps {
  title: string;
  flights: Segment[];
  /** Flown, or given up and refunded. */
  over: 'completed' | 'refunded' | null;
}

/** One way of a trip: its route, then each flight's timeline. */
export function Direction({ title, flights, over }: DirectionProps): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const [first] = flights;
  if (!first) return null;
  const evening = !over && eveningBefore(first.schedDep);
  return (
    <Section
      title={[title, format.date(first.schedDep, over ? 'medium' : 'short')].filter(Boolean).join(' · ')}
    >
      <Card flush>
        <Column style={{ padding: space.lg }}>
          <RouteHeader flights={flights} large />
          {evening && (
            <Notice
              tone="warn"
              icon={Moon}
              message={t('leaveEvening', { weekday: format.date(evening, 'weekday') })}
            />
          )}
        </Column>
        {flights.map((segment, at) => (
          <Fragment key={segment.id}>
            <Perforation />
            <Column style={{ padding: space.lg }}>
              <FlightHeading segment={segment} over={over} />
              <Timeline
                segment={segment}
                withCheckIn={at === 0}
                since={first.schedDep}
                brief={over !== null}
              />
              {!over && <FlightNotes segment={segment} />}
            </Column>
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}

function FlightHeading({ segment, over }: { segment: Segment } & Pick<DirectionProps, 'over'>): ReactNode {
  const t = useStrings();
  const { flightNumber, flightStatus, aircraft, operatedBy } = segment;
  const detail = [aircraft, operatedBy && t('operatedBy', { airline: operatedBy.name })]
    .filter(Boolean)
    .join(' · ');
  // A past flight whose last news was "on time" says nothing by it.
  const stale = over === 'completed' && !['landed', 'cancelled', 'diverted'].includes(flightStatus);
  return (
    <Row align="flex-start">
      <Column gap="none" grow>
        <Text variant="strong" heading={3}>
          {flightNumber}
        </Text>
        {detail ? (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        ) : null}
      </Column>
      {!stale && <StatusBadge status={over === 'refunded' ? 'cancelled' : flightStatus} />}
    </Row>
  );
}

function FlightNotes({ segment: { flightStatus, operatedBy, divertedTo } }: { segment: Segment }): ReactNode {
  const t = useStrings();
  if (flightStatus === 'cancelled') return <ContactNote />;
  if (divertedTo)
    return (
      <Notice tone="warn" title={t('divertedTo', { city: divertedTo.city })} message={divertedTo.name} />
    );
  if (!operatedBy) return null;
  const { name: airline, checkInUrl } = operatedBy;
  const action = checkInUrl
    ? { label: t('checkInWith', { airline }), onPress: () => Linking.openURL(checkInUrl) }
    : undefined;
  return <Notice icon={Handshake} message={t('partnerNote', { airline })} action={action} />;
}
