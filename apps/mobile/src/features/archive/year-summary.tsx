import { travelsOf, type PastFlight } from '@airline/domain/archive';
import { lazy, Suspense, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '@/i18n';
import { Column, Night, radius, Row, space, Text } from '@/ui';
import { MAP } from './map-frame';
import { useStrings } from './strings';

// The coastlines and the geometry are large, and the totals need not wait for them.
const RouteMap = lazy(() => import('./route-map'));

export function YearSummary({ flights }: { flights: PastFlight[] }): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const travels = travelsOf(flights);
  if (travels.flights === 0) return null;
  const totals = [
    [t('flights', { count: travels.flights }), travels.flights],
    [t('kilometres'), travels.kilometres],
    [t('hours', { count: travels.hours }), travels.hours],
    [t('airports'), travels.airports.length],
  ] as const;
  const cities = travels.airports.map(({ city }) => city).join(', ');
  return (
    <Night style={styles.card}>
      <View accessible role="img" aria-label={t('map', { cities })} style={styles.map}>
        <Suspense>
          <RouteMap airports={travels.airports} routes={travels.routes} />
        </Suspense>
      </View>
      <Row wrap gap="md" justify="space-between" style={styles.totals}>
        {totals.map(([label, total]) => (
          <Column key={label} gap="none" accessible>
            <Text variant="heading" tabular>
              {format.number(total)}
            </Text>
            <Text variant="overline" tone="muted">
              {label}
            </Text>
          </Column>
        ))}
      </Row>
    </Night>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.lg },
  map: { aspectRatio: MAP.width / MAP.height },
  totals: { padding: space.lg },
});
