import type { Flight } from '@airline/domain/flight';
import { minutesBetween } from '@airline/domain/time';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { FlightTime } from '@/features/itinerary';
import { useFormat } from '@/i18n';
import { Column, makeStyles, Row, Text } from '@/ui';
import { useStrings } from './strings';

/** Times first: among flights on one route, they are what differs. */
export function TimesRow({ flights }: { flights: readonly Flight[] }): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const styles = useStyles();
  const [first, last] = [flights[0], flights.at(-1)];
  if (!first || !last) return null;
  return (
    <Row gap="md" accessible>
      <Column gap="none">
        <FlightTime scheduled={first.schedDep} />
        <Text variant="caption" tone="muted">
          {first.origin}
        </Text>
      </Column>
      <Column gap="xs" grow>
        <Text variant="caption" tone="muted" center tabular>
          {format.duration(minutesBetween(first.schedDep, last.schedArr))}
        </Text>
        <Row gap="xs" style={styles.path}>
          {flights.map(({ flightId }, at) => (
            <Fragment key={flightId}>
              {at > 0 && <View style={styles.stop} />}
              <View style={styles.line} />
            </Fragment>
          ))}
        </Row>
        <Text variant="caption" tone={flights.length > 1 ? 'muted' : 'accent'} center>
          {flights.length > 1 ? t('stops', { count: flights.length - 1 }) : t('direct')}
        </Text>
      </Column>
      <Column gap="none" align="flex-end">
        <FlightTime end scheduled={last.schedArr} since={first.schedDep} />
        <Text variant="caption" tone="muted">
          {last.destination}
        </Text>
      </Column>
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  path: { height: 2 },
  line: { flex: 1, height: 2, borderRadius: 1, backgroundColor: colors.line },
  stop: { width: 8, height: 8, borderRadius: 4, borderWidth: 2, borderColor: colors.outline },
}));
