import { byUrgency } from '@airline/domain/next-step';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Plane from 'lucide-react-native/icons/plane';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { syncNow, useAirline, useNow, useSession, useTrips } from '@/data';
import { OfflineBanner, SignedIn } from '@/features/itinerary';
import { Button, EmptyState, ErrorState, IconButton, ListScreen, SkeletonCards } from '@/ui';
import { useStrings } from './strings';
import { TripCard } from './trip-card';

export function TripsScreen(): ReactNode {
  const t = useStrings();
  return (
    <SignedIn tab title={t('trips')}>
      <TripList />
    </SignedIn>
  );
}

function TripList(): ReactNode {
  const t = useStrings();
  const trips = useTrips();
  const cards = byUrgency(trips ?? [], useAirline().policy, useNow());
  const actions = (
    <>
      <IconButton icon={Archive} label={t('archive')} onPress={() => router.push('/archive')} />
      {cards.length > 0 && (
        <IconButton icon={Plus} label={t('addBooking')} onPress={() => router.push('/trips/add')} />
      )}
    </>
  );
  return (
    <ListScreen
      tab
      title={t('trips')}
      actions={actions}
      onRefresh={syncNow}
      items={cards}
      keyOf={({ trip }) => trip.id}
      renderItem={({ trip, step }, index) => <TripCard trip={trip} step={step} next={index === 0} />}
      empty={trips ? <NoTrips /> : <NotLoaded />}
    >
      <OfflineBanner />
    </ListScreen>
  );
}

function NoTrips(): ReactNode {
  const t = useStrings();
  return (
    <EmptyState icon={Plane} title={t('noTrips')} message={t('noTripsMessage')}>
      <Button label={t('bookFlight')} onPress={() => router.navigate('/book')} />
      <Button label={t('addBooking')} variant="secondary" onPress={() => router.push('/trips/add')} />
    </EmptyState>
  );
}

function NotLoaded(): ReactNode {
  const t = useStrings();
  if (useSession() === 'active') return <SkeletonCards />;
  return <ErrorState title={t('notLoaded')} message={t('notLoadedMessage')} onRetry={syncNow} />;
}
