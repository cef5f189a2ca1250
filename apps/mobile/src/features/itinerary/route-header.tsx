import { expectedArrival, type Flight } from '@airline/domain/flight';
import { atSameAirport, minutesBetween } from '@airline/domain/time';
import Plane from 'lucide-react-native/icons/plane';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormat } from '@/i18n';
import { Column, Icon, makeStyles, Row, Text } from '@/ui';
import { FlightTime } from './flight-time';
import { useStrings } from './strings';

interface RouteHeaderProps {
  /** One flight, or a direction's flights in order. */
  flights: readonly Flight[];
  large?: boolean;
}

/** Airport codes with their cities and times, and the route line between them. */
export function RouteHeader({ flights, large }: RouteHeaderProps): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const styles = useStyles();
  const [first, last] = [flights[0], flights.at(-1)];
  if (!first || !last) return null;
  const code = large ? 'display' : 'title';
  const time = large ? 'heading' : 'strong';
  const arrival = atSameAirport(expectedArrival(last), last.estArr ?? last.schedArr);
  const stops = flights.length > 1 ? t('stops', { count: flights.length - 1 }) : t('direct');
  return (
    <Column gap="xs">
      <Row gap="md">
        <Text variant={code} style={styles.code}>
          {first.origin}
        </Text>
        <Row grow gap="xs" aria-hidden>
          <View style={styles.dot} />
          <View style={styles.line} />
          <View style={styles.plane}>
            <Icon icon={Plane} tone="accent" size={large ? 22 : 18} />
          </View>
          <View style={styles.line} />
          <View style={styles.dot} />
        </Row>
        <Text variant={code} style={styles.code}>
          {last.destination}
        </Text>
      </Row>
      <Row align="flex-start">
        <Column gap="xs" grow>
          <Text variant="caption" tone="muted">
            {first.originAirport.city}
          </Text>
          <FlightTime
            scheduled={first.schedDep}
            estimated={first.estDep}
            cancelled={first.flightStatus === 'cancelled'}
            variant={time}
          />
        </Column>
        <Text variant="caption" tone="muted" center tabular style={styles.middle}>
          {`${format.duration(minutesBetween(first.schedDep, last.schedArr))}\n${stops}`}
        </Text>
        <Column gap="xs" grow>
          <Text variant="caption" tone="muted" style={styles.end}>
            {last.destinationAirport.city}
          </Text>
          <FlightTime
            end
            scheduled={last.schedArr}
            estimated={arrival}
            since={first.schedDep}
            cancelled={last.flightStatus === 'cancelled'}
            variant={time}
          />
        </Column>
      </Row>
    </Column>
  );
}

const useStyles = makeStyles((colors) => ({
  code: { flexShrink: 0 },
  dot: { width: 7, height: 7, borderRadius: 4, borderWidth: 1.5, borderColor: colors.outline },
  line: { flex: 1, height: 1.5, backgroundColor: colors.line },
  plane: { transform: [{ rotate: '45deg' }] },
  middle: { fontSize: 13, lineHeight: 18, marginTop: -8 },
  end: { textAlign: 'right' },
}));
