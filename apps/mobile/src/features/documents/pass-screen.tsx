import { passFace } from '@airline/domain/pass-face';
import type { Pass } from '@airline/domain/pass';
import { fullName, type Trip } from '@airline/domain/trip';
import { router, Stack, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useLayoutEffect, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useTrips } from '@/data';
import { SignedIn } from '@/features/itinerary';
import { useLanguage } from '@/i18n';
import { brightScreen } from '@/platform/bright-screen';
import { earlyPaint } from '@/platform/early-paint';
import { page } from '@/platform/page';
import { announce } from '@/ui';
import { MissingDocument } from './missing-document';
import { PassActions, WayForward } from './pass-actions';
import { PassView } from './pass-view';
import { findPass, partyOf, placeIn } from './passes';
import { useStrings } from './strings';

export function PassScreen(): ReactNode {
  const t = useStrings();
  const { documentId } = useLocalSearchParams<{ documentId: string }>();
  const found = findPass(useTrips() ?? [], documentId);
  useLayoutEffect(() => earlyPaint.dismiss(), []);
  return (
    <SignedIn title={t('boardingPass')} allowExpired>
      {found ? <OpenPass {...found} /> : <MissingDocument title={t('boardingPass')} what={t('passGone')} />}
    </SignedIn>
  );
}

/** iOS keeps an app's brightness after it is left, so it is put back whenever the app is not in front. */
function holdBrightScreen(): () => void {
  brightScreen.hold();
  const appState = AppState.addEventListener('change', (state) =>
    state === 'active' ? brightScreen.hold() : brightScreen.release(),
  );
  return () => {
    appState.remove();
    brightScreen.release();
  };
}

function OpenPass({ trip, pass }: { trip: Trip; pass: Pass }): ReactNode {
  const face = passFace(pass, useLanguage());
  const { valid } = pass.document;
  const party = partyOf(trip, pass);
  const place = placeIn(party, pass);
  useFocusEffect(useCallback(() => (valid ? holdBrightScreen() : undefined), [valid]));
  useFocusEffect(useCallback(() => page.setTitle(face.title), [face.title]));

  function turn(step: 1 | -1): void {
    const next = party[place.at - 1 + step];
    if (!next) return;
    router.setParams({ documentId: next.document.id });
    announce(fullName(next.passenger));
  }

  return (
    <PassView face={face} status={pass.segment.flightStatus} place={place} onTurn={turn}>
      {/* iOS 26 goes back on a swipe from anywhere, which here turns to the previous passenger. */}
      <Stack.Screen options={{ fullScreenGestureEnabled: false }} />
      {valid ? (
        <PassActions key={pass.document.id} trip={trip} pass={pass} />
      ) : (
        <WayForward trip={trip} pass={pass} />
      )}
    </PassView>
  );
}
