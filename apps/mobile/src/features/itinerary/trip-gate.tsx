import type { Trip } from '@airline/domain/trip';
import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import Luggage from 'lucide-react-native/icons/luggage';
import type { ReactNode } from 'react';
import { archive, syncNow, useStored, useTrip } from '@/data';
import { Button, EmptyState, Screen, SkeletonCards } from '@/ui';
import { NeedsConnection } from './connection-notices';
import { SignedIn } from './signed-in';
import { useStrings } from './strings';

interface TripGateProps {
  /** Of the screens that stand in while there is no trip to show. */
  title: string;
  /** The route's `id` unless given. */
  tripId?: string;
  allowExpired?: boolean;
  children: (trip: Trip) => ReactNode;
}

/** Hands a screen its stored trip, upcoming or archived, and covers signed out, still loading and gone. */
export function TripGate({ title, tripId, allowExpired, children }: TripGateProps): ReactNode {
  const params = useLocalSearchParams<{ id: string }>();
  const id = tripId ?? params.id;
  const upcoming = useTrip(id);
  // The archive can be large, so it is parsed only when it is needed.
  const past = useStored({ ...archive, get: () => (upcoming ? undefined : archive.get()) });
  const trip = upcoming ?? past?.trips.find((each) => each.id === id);
  return (
    <SignedIn title={title} allowExpired={allowExpired}>
      {trip ? children(trip) : <MissingTrip title={title} id={id} />}
    </SignedIn>
  );
}

/** A link can arrive before its trip has. */
function MissingTrip({ title, id }: { title: string; id: string }): ReactNode {
  const t = useStrings();
  const { isFetching } = useQuery({
    queryKey: ['missing-trip', id],
    queryFn: () => Promise.allSettled([syncNow(), archive.refresh()]),
  });
  return (
    <Screen title={title}>
      <NeedsConnection />
      {isFetching ? (
        <SkeletonCards />
      ) : (
        <EmptyState icon={Luggage} title={t('tripGone')} message={t('tripGoneMessage')}>
          <Button label={t('toTrips')} onPress={() => router.dismissTo('/trips')} />
        </EmptyState>
      )}
    </Screen>
  );
}
