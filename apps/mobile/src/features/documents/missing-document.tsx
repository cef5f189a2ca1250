import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import Ticket from 'lucide-react-native/icons/ticket';
import { useId, type ReactNode } from 'react';
import { syncNow } from '@/data';
import { NeedsConnection } from '@/features/itinerary';
import { Button, EmptyState, Screen, SkeletonCards } from '@/ui';
import { useStrings } from './strings';

/** A link or an alert can arrive before its document has, so this syncs once before it gives up. */
export function MissingDocument({ title, what }: { title: string; what: string }): ReactNode {
  const t = useStrings();
  const { isFetching } = useQuery({ queryKey: ['missing-document', useId()], queryFn: syncNow, gcTime: 0 });
  return (
    <Screen title={title} back="/documents">
      <NeedsConnection />
      {isFetching ? (
        <SkeletonCards count={1} />
      ) : (
        <EmptyState icon={Ticket} title={what} message={t('goneMessage')}>
          <Button label={t('toDocuments')} onPress={() => router.dismissTo('/documents')} />
        </EmptyState>
      )}
    </Screen>
  );
}
