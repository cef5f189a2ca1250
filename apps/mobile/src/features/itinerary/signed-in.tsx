import { router, useUnstableGlobalHref } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { useSession } from '@/data';
import { Button, EmptyState, Screen } from '@/ui';
import { useStrings } from './strings';

/** Opens sign-in or sign-up so that it leads back to this screen. */
export function useSignInLink(): (pathname?: '/sign-in' | '/sign-up') => void {
  const next = useUnstableGlobalHref();
  return (pathname = '/sign-in') => router.push({ pathname, params: { next } });
}

interface SignedInProps {
  /** Of the screen that stands in for the children. */
  title: string;
  tab?: boolean;
  /** Why signing in is worth it here. */
  message?: string;
  /** For screens that only read what is stored. */
  allowExpired?: boolean;
  children: ReactNode;
}

/** Shows a whole screen only to someone who is signed in, and to others the way to sign in and come back. */
export function SignedIn({ allowExpired, children, ...invitation }: SignedInProps): ReactNode {
  const session = useSession();
  const expired = session === 'expired';
  return session === 'guest' || (expired && !allowExpired) ? (
    <Invitation {...invitation} expired={expired} />
  ) : (
    children
  );
}

function Invitation({
  title,
  tab,
  message,
  expired,
}: Omit<SignedInProps, 'children'> & { expired: boolean }): ReactNode {
  const t = useStrings();
  const goTo = useSignInLink();
  return (
    <Screen title={title} tab={tab}>
      <EmptyState
        icon={KeyRound}
        title={t(expired ? 'expiredTitle' : 'signInTitle')}
        message={expired ? t('expiredMessage') : (message ?? t('signInMessage'))}
      >
        <Button label={t('signIn')} onPress={() => goTo('/sign-in')} />
        {expired ? (
          <Button
            variant="secondary"
            label={t('openDocuments')}
            onPress={() => router.navigate('/documents')}
          />
        ) : (
          <Button variant="secondary" label={t('createAccount')} onPress={() => goTo('/sign-up')} />
        )}
      </EmptyState>
    </Screen>
  );
}
