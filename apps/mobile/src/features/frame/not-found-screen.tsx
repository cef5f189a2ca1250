import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactNode } from 'react';
import { Button, EmptyState, Screen } from '@/ui';
import { useStrings } from './strings';

export function NotFoundScreen(): ReactNode {
  const t = useStrings();
  return (
    <Screen title={t('notFound')}>
      <EmptyState icon={Compass} title={t('notFoundTitle')} message={t('notFoundMessage')}>
        <Button label={t('toTrips')} onPress={() => router.replace('/trips')} />
      </EmptyState>
    </Screen>
  );
}
