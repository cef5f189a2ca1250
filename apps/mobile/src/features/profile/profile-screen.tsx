import { router, type Href } from 'expo-router';
import AtSign from 'lucide-react-native/icons/at-sign';
import Bell from 'lucide-react-native/icons/bell';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import Languages from 'lucide-react-native/icons/languages';
import Mail from 'lucide-react-native/icons/mail';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { useProfile, useSession, useStored } from '@/data';
import { OfflineBanner } from '@/features/itinerary';
import { useLanguage } from '@/i18n';
import { List, ListRow, Notice, Screen, Section } from '@/ui';
import { DownloadRow } from './download-row';
import { outbox } from './feedback-outbox';
import { GuestCard, IdentityCard } from './identity-card';
import { LANGUAGE_NAMES } from './language-screen';
import { useSavedPassengers } from './saved-passengers';
import { SignOutRow } from './sign-out-row';
import { useStrings } from './strings';

const open = (path: Href) => () => router.push(path);

export function ProfileScreen(): ReactNode {
  const t = useStrings();
  const profile = useProfile();
  const member = useSession() !== 'guest';
  const language = useLanguage();
  const passengers = useSavedPassengers().length;
  const waiting = useStored(outbox).length;
  return (
    <Screen tab title={t('profile')}>
      <OfflineBanner />
      {member ? <IdentityCard profile={profile} /> : <GuestCard />}
      {profile?.emailVerified === false && (
        <Notice
          tone="accent"
          icon={Mail}
          title={t('unverifiedTitle')}
          message={t('unverifiedMessage')}
          action={{ label: t('enterCode'), onPress: open('/verify-email') }}
        />
      )}
      {member && (
        <List>
          <ListRow icon={UserRound} title={t('details')} onPress={open('/profile/details')} />
          <ListRow
            icon={UsersRound}
            title={t('passengers')}
            value={passengers > 0 ? String(passengers) : undefined}
            onPress={open('/profile/passengers')}
          />
        </List>
      )}
      <Section title={t('settings')}>
        <List>
          {member && (
            <ListRow icon={Bell} title={t('notifications')} onPress={open('/profile/notifications')} />
          )}
          <ListRow
            icon={Languages}
            title={t('language')}
            value={LANGUAGE_NAMES[language]}
            onPress={open('/profile/language')}
          />
        </List>
      </Section>
      <Section title={t('help')}>
        <List>
          <ListRow
            icon={MessageSquare}
            title={t('feedback')}
            subtitle={waiting > 0 ? t('waiting', { count: waiting }) : undefined}
            onPress={open('/profile/feedback')}
          />
          <ListRow icon={Info} title={t('credits')} onPress={open('/profile/credits')} />
        </List>
      </Section>
      {member && (
        <Section title={t('account')}>
          <List>
            <ListRow icon={AtSign} title={t('changeEmail')} onPress={open('/profile/email')} />
            <ListRow icon={KeyRound} title={t('changePassword')} onPress={open('/profile/password')} />
            <DownloadRow />
            <SignOutRow />
            <ListRow danger icon={Trash} title={t('deleteAccount')} onPress={open('/profile/delete')} />
          </List>
        </Section>
      )}
    </Screen>
  );
}
