import type { Segment, Trip } from '@airline/domain/trip';
import type { ReactNode } from 'react';
import { RouteHeader } from '@/features/itinerary';
import { useFormat } from '@/i18n';
import { Card, Screen } from '@/ui';
import { useStrings } from './strings';

interface CheckInFrameProps {
  trip: Trip;
  segments: Segment[];
  footer?: ReactNode;
  children: ReactNode;
}

export function CheckInFrame({ trip, segments, footer, children }: CheckInFrameProps): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const numbers = segments.map((segment) => segment.flightNumber).join(' + ');
  const subtitle = segments[0] && `${numbers} · ${format.date(segments[0].schedDep)}`;
  return (
    <Screen title={t('title')} subtitle={subtitle} back={`/trips/${trip.id}`} footer={footer}>
      {segments.length > 0 && (
        <Card>
          <RouteHeader flights={segments} />
        </Card>
      )}
      {children}
    </Screen>
  );
}
