import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { diskFailing, useLastSync, useOnline, useSession } from '@/data';
import { onDeviceClock, useFormat } from '@/i18n';
import { useSignal } from '@/signal';
import { Notice } from '@/ui';
import { useSignInLink } from './signed-in';
import { useStrings } from './strings';

/** Says why a screen's actions are disabled. Nothing while online. */
export function NeedsConnection({ message }: { message?: string }): ReactNode {
  const t = useStrings();
  if (useOnline()) return null;
  return <Notice tone="warn" icon={WifiOff} title={t('offline')} message={message ?? t('needsConnection')} />;
}

/** For screens drawn from the device's store: says why they may be out of date. */
export function OfflineBanner(): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const session = useSession();
  const lastSync = useLastSync();
  const notSaved = useSignal(diskFailing);
  const goToSignIn = useSignInLink();
  if (session === 'expired') {
    return (
      <Notice
        tone="warn"
        title={t('expiredTitle')}
        message={t('expiredMessage')}
        action={{ label: t('signIn'), onPress: () => goToSignIn() }}
      />
    );
  }
  if (session === 'unreachable') {
    const message = lastSync
      ? t('lastSynced', { time: format.dateTime(onDeviceClock(lastSync)) })
      : t('neverSynced');
    return <Notice icon={WifiOff} title={t('offline')} message={message} />;
  }
  return notSaved ? <Notice tone="warn" title={t('notSaved')} message={t('notSavedMessage')} /> : null;
}
