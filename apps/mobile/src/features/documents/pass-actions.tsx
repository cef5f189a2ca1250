import type { Pass } from '@airline/domain/pass';
import type { Trip } from '@airline/domain/trip';
import { router } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { useLastSync, useOnline, useSession } from '@/data';
import { ContactNote } from '@/features/itinerary';
import { onDeviceClock, useFormat } from '@/i18n';
import { Button, Column, Row, Text } from '@/ui';
import { passesPdf } from './downloads';
import { DownloadButton } from './download-button';
import { ShareSheet } from './share-sheet';
import { useStrings } from './strings';
import { WalletButtons } from './wallet-buttons';

interface Props {
  trip: Trip;
  pass: Pass;
}

export function PassActions({ trip, pass }: Props): ReactNode {
  const t = useStrings();
  const active = useSession() === 'active';
  const [sharing, setSharing] = useState(false);
  return (
    <Column gap="sm">
      <WalletButtons trip={trip} pass={pass} />
      <Row align="stretch">
        <Column grow>
          <Button
            variant="secondary"
            icon={Share}
            label={t('share')}
            disabled={!active}
            onPress={() => setSharing(true)}
          />
        </Column>
        <Column grow>
          <DownloadButton label={t('print')} download={passesPdf(trip, pass.document.id)} />
        </Column>
      </Row>
      <LastSynced />
      {sharing && <ShareSheet trip={trip} pass={pass} onClose={() => setSharing(false)} />}
    </Column>
  );
}

/** An invalid pass leads to the one that took its place, or to where a new one is to be had. */
export function WayForward({ trip, pass }: Props): ReactNode {
  const t = useStrings();
  const { replacedBy, invalidReason } = pass.document;
  if (replacedBy)
    return <Button label={t('openNewPass')} onPress={() => router.setParams({ documentId: replacedBy })} />;
  return (
    <Column>
      {invalidReason === 'rebooked' && <Text center>{t('checkInAgain')}</Text>}
      <Button label={t('openTrip')} onPress={() => router.navigate(`/trips/${trip.id}`)} />
      {invalidReason === 'cancelled' && <ContactNote />}
    </Column>
  );
}

function LastSynced(): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const online = useOnline();
  const lastSync = useLastSync();
  if (!lastSync) return null;
  return (
    <Text variant="caption" tone="muted" center tabular>
      {t(online ? 'lastSynced' : 'lastSyncedOffline', { time: format.dateTime(onDeviceClock(lastSync)) })}
    </Text>
  );
}
