import { passFace } from '@airline/domain/pass-face';
import type { Pass } from '@airline/domain/pass';
import type { Segment, Trip } from '@airline/domain/trip';
import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import QrCode from 'lucide-react-native/icons/qr-code';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RouteHeader, StatusBadge } from '@/features/itinerary';
import { useFormat, useLanguage } from '@/i18n';
import { Badge, Card, Divider, ListRow, Night, Perforation, Row, space, Text } from '@/ui';
import { passPath } from './passes';
import { useStrings } from './strings';

interface FlightPassesProps {
  trip: Trip;
  segment: Segment;
  passes: Pass[];
}

/** A flight's passes, a row for each passenger. Those that no longer board are a plain list, so that the valid stand out. */
export function FlightPasses({ trip, segment, passes }: FlightPassesProps): ReactNode {
  const format = useFormat();
  const flight = `${segment.flightNumber} · ${format.date(segment.date)}`;
  return (
    <Card flush>
      {passes.some(({ document }) => document.valid) ? (
        <>
          <Night style={styles.band}>
            <Row wrap justify="space-between">
              <Text variant="label" heading={3}>
                {flight}
              </Text>
              <StatusBadge status={segment.flightStatus} />
            </Row>
            <RouteHeader flights={[segment]} />
          </Night>
          <Perforation />
        </>
      ) : (
        <Text variant="label" tone="muted" heading={3} style={styles.past}>
          {`${segment.origin}–${segment.destination} · ${flight}`}
        </Text>
      )}
      {passes.map((pass, at) => (
        <Fragment key={pass.document.id}>
          {at > 0 && <Divider />}
          <PassRow trip={trip} pass={pass} />
        </Fragment>
      ))}
    </Card>
  );
}

function PassRow({ trip, pass }: { trip: Trip; pass: Pass }): ReactNode {
  const t = useStrings();
  const face = passFace(pass, useLanguage());
  const { id, seatCode, valid } = pass.document;
  const reissued = trip.documents.some((old) => old.replacedBy === id && old.invalidReason === 'reissued');
  const facts = valid
    ? [seatCode && t('seat', { seat: seatCode }), face.fastTrack, reissued && t('reissued')]
    : [];
  return (
    <ListRow
      icon={valid ? QrCode : Ban}
      title={face.passenger.value}
      subtitle={[face.title, ...facts].filter(Boolean).join(' · ')}
      trailing={
        face.invalid ? (
          <Row>
            <Badge tone="bad" label={face.invalid.title} />
          </Row>
        ) : undefined
      }
      onPress={() => router.push(passPath(id))}
    />
  );
}

const styles = StyleSheet.create({
  band: { padding: space.lg, gap: space.sm },
  past: { paddingHorizontal: space.lg, paddingTop: space.md },
});
