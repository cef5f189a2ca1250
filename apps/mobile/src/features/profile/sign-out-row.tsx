import { shownSegments, type Segment, type Trip } from '@airline/domain/trip';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { signOut, useTrips } from '@/data';
import { restartAt } from '@/features/account';
import { confirm, ListRow } from '@/ui';
import { outbox } from './feedback-outbox';
import { useStrings } from './strings';

/** The clock is not asked, since a delayed flight still needs its pass. */
function flightWithLivePass(trips: Trip[]): Segment | undefined {
  return trips
    .flatMap((trip) =>
      shownSegments(trip).filter(({ id }) =>
        trip.documents.some((each) => each.segmentId === id && each.kind === 'boarding_pass' && each.valid),
      ),
    )
    .find(({ flightStatus }) => flightStatus !== 'landed');
}

export function SignOutRow(): ReactNode {
  const t = useStrings();
  const trips = useTrips();

  async function askAndSignOut(): Promise<void> {
    const flight = flightWithLivePass(trips ?? []);
    const message = flight ? t('livePassMessage', { flight: flight.flightNumber }) : t('signOutMessage');
    const agreed = await confirm({
      title: t(flight ? 'livePassTitle' : 'signOutTitle'),
      message: outbox.get().length > 0 ? `${message} ${t('unsentFeedback')}` : message,
      confirmLabel: t('signOut'),
      cancelLabel: t('staySignedIn'),
      danger: Boolean(flight),
    });
    if (!agreed) return;
    await signOut();
    restartAt('/welcome');
  }

  return <ListRow icon={LogOut} title={t('signOut')} trailing={false} onPress={askAndSignOut} />;
}
