import type { PastFlight } from '@airline/domain/archive';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StatusBadge } from '@/features/itinerary';
import { useFormat } from '@/i18n';
import { Card, Column, Icon, Row, Text } from '@/ui';
import { useStrings } from './strings';

export function PastFlightRow({ tripId, segment, flown }: PastFlight): ReactNode {
  const t = useStrings();
  const format = useFormat();
  return (
    <Card role="link" onPress={() => router.push(`/trips/${tripId}`)}>
      <Row>
        <Column gap="xxs" grow>
          <Row wrap justify="space-between">
            <Text variant="heading">{`${segment.origin} – ${segment.destination}`}</Text>
            <Text variant="label" tabular>
              {format.date(segment.schedDep)}
            </Text>
          </Row>
          <Row justify="space-between" align="flex-start">
            <Text variant="caption" tone="muted">
              {t('route', { from: segment.originAirport.city, to: segment.destinationAirport.city })}
            </Text>
            <Text variant="caption" tone="muted" style={{ flexShrink: 0 }}>
              {segment.flightNumber}
            </Text>
          </Row>
          {!flown && <StatusBadge status="cancelled" />}
        </Column>
        <Icon icon={ChevronRight} tone="muted" size={18} />
      </Row>
    </Card>
  );
}
