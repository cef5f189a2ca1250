import { fullName } from '@airline/domain/trip';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Profile } from '@/data';
import { useSignInLink } from '@/features/itinerary';
import { Button, Card, Column, makeStyles, Night, radius, Row, Skeleton, Text } from '@/ui';
import { useStrings } from './strings';

export function IdentityCard({ profile }: { profile: Profile | undefined }): ReactNode {
  const styles = useStyles();
  const initials =
    profile && [profile.firstName, profile.lastName].map(([first]) => first?.toUpperCase()).join('');
  return (
    <Card>
      <Row gap="lg">
        <View aria-hidden>
          <Night style={styles.avatar}>
            <Text variant="heading" tone="accent" maxFontSizeMultiplier={1}>
              {initials}
            </Text>
          </Night>
        </View>
        {profile ? (
          <Column gap="xxs" grow>
            <Text variant="heading" heading={2}>
              {fullName(profile)}
            </Text>
            <Text variant="caption" tone="muted">
              {profile.email}
            </Text>
            {profile.phone ? (
              <Text variant="caption" tone="muted" tabular>
                {profile.phone}
              </Text>
            ) : null}
          </Column>
        ) : (
          <Column gap="sm" grow>
            <Skeleton width="60%" height={22} />
            <Skeleton width="80%" />
          </Column>
        )}
      </Row>
    </Card>
  );
}

export function GuestCard(): ReactNode {
  const t = useStrings();
  const goTo = useSignInLink();
  return (
    <Card>
      <Column gap="xs">
        <Text variant="heading" heading={2}>
          {t('guestTitle')}
        </Text>
        <Text tone="muted">{t('guestMessage')}</Text>
      </Column>
      <Column gap="sm">
        <Button label={t('signIn')} onPress={() => goTo('/sign-in')} />
        <Button variant="secondary" label={t('createAccount')} onPress={() => goTo('/sign-up')} />
      </Column>
    </Card>
  );
}

const useStyles = makeStyles(() => ({
  avatar: {
    width: 60,
    height: 60,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
