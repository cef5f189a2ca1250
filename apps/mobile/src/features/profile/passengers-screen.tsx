import { fullName } from '@airline/domain/trip';
import { router } from 'expo-router';
import Baby from 'lucide-react-native/icons/baby';
import Plus from 'lucide-react-native/icons/plus';
import UserRound from 'lucide-react-native/icons/user-round';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { useErrorMessage, useResource, type Profile } from '@/data';
import { Lead, ProfileGate } from '@/features/account';
import { OfflineBanner } from '@/features/itinerary';
import { useFormat } from '@/i18n';
import { Button, EmptyState, ErrorState, List, ListRow, Screen, SkeletonCards } from '@/ui';
import { savedPassengers } from './saved-passengers';
import { useStrings } from './strings';

export function PassengersScreen(): ReactNode {
  const t = useStrings();
  return (
    <ProfileGate title={t('passengers')}>
      {(profile) => (
        <Screen title={t('passengers')} back="/profile">
          <OfflineBanner />
          <Passengers profile={profile} />
        </Screen>
      )}
    </ProfileGate>
  );
}

function Passengers({ profile }: { profile: Profile }): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const messageOf = useErrorMessage();
  const { data, error, refresh } = useResource(savedPassengers);
  if (!data)
    return error ? <ErrorState message={messageOf(error)} onRetry={refresh} /> : <SkeletonCards count={1} />;

  const edit = (id: string) => () => router.push(`/profile/passengers/${id}`);
  const self = data.passengers.find((passenger) => fullName(passenger) === fullName(profile));
  const buttons = (
    <>
      {!self && <Button icon={UserRound} label={t('addYourself')} onPress={edit('self')} />}
      <Button
        variant={self ? 'primary' : 'secondary'}
        icon={Plus}
        label={t('addPassenger')}
        onPress={edit('new')}
      />
    </>
  );
  if (data.passengers.length === 0) {
    return (
      <EmptyState icon={UsersRound} title={t('noPassengers')} message={t('noPassengersMessage')}>
        {buttons}
      </EmptyState>
    );
  }
  return (
    <>
      <Lead text={t('passengersLead')} />
      <List>
        {data.passengers.map((passenger) => (
          <ListRow
            key={passenger.id}
            icon={passenger.type === 'infant' ? Baby : UserRound}
            title={fullName(passenger)}
            subtitle={t('born', { date: format.date(passenger.dateOfBirth, 'medium') })}
            value={t(passenger === self ? 'you' : passenger.type)}
            onPress={edit(passenger.id)}
          />
        ))}
      </List>
      {buttons}
    </>
  );
}
