import { Redirect, router, useFocusEffect } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAirline, useSession } from '@/data';
import { Logo } from '@/features/itinerary';
import { page } from '@/platform/page';
import { Button, column, Column, Night, Notice, Row, space, Text, useTheme } from '@/ui';
import { NightFlight } from './night-flight';
import { useStrings } from './strings';

export function WelcomeScreen(): ReactNode {
  const t = useStrings();
  const session = useSession();
  const { brand } = useAirline();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  useFocusEffect(useCallback(() => page.setTitle(t('welcome')), [t]));
  if (session === 'active' || session === 'unreachable') return <Redirect href="/trips" />;
  const expired = session === 'expired';
  return (
    <Night role="main" style={styles.screen}>
      <ScrollView
        bounces={false}
        style={{ backgroundColor: colors.night }}
        contentContainerStyle={styles.content}
      >
        <View style={[styles.sky, { paddingTop: insets.top + space.lg }]}>
          <NightFlight />
          <Row style={styles.words}>
            <Logo size={32} />
            <Text variant="heading" heading={1}>
              {brand.name}
            </Text>
          </Row>
        </View>
        <Column gap="xl" style={[styles.words, { paddingBottom: insets.bottom + space.lg }]}>
          {expired ? (
            <Notice tone="warn" title={t('expiredTitle')} message={t('expiredMessage')} />
          ) : (
            <Column gap="sm">
              <Text variant="title" heading={2}>
                {t('slogan')}
              </Text>
              <Text tone="muted">{t('promise')}</Text>
            </Column>
          )}
          <Column gap="sm">
            <Button label={t('signIn')} onPress={() => router.push('/sign-in')} />
            {expired ? (
              <Button
                variant="secondary"
                label={t('openDocuments')}
                onPress={() => router.replace('/documents')}
              />
            ) : (
              <Button
                variant="secondary"
                label={t('createAccount')}
                onPress={() => router.push('/sign-up')}
              />
            )}
            <Button variant="plain" label={t('continueAsGuest')} onPress={() => router.replace('/book')} />
          </Column>
        </Column>
      </ScrollView>
    </Night>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
  sky: { flexGrow: 1, minHeight: 190 },
  words: { ...column, maxWidth: 480, paddingHorizontal: space.xl },
});
