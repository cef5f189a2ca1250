import { childrenSeatedApart } from '@airline/domain/check-in';
import type { Itinerary, Segment } from '@airline/domain/trip';
import type { ReactNode } from 'react';
import { Notice } from '@/ui';
import { useStrings } from './strings';

export function SeatedApart({ trip, segments }: { trip: Itinerary; segments: Segment[] }): ReactNode {
  const t = useStrings();
  return childrenSeatedApart(trip, segments).map(({ id, firstName }) => (
    <Notice key={id} tone="warn" title={t('apart', { name: firstName })} message={t('apartMessage')} />
  ));
}
