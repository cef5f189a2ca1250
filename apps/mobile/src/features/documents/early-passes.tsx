import { passFace } from '@airline/domain/pass-face';
import { validPasses } from '@airline/domain/pass';
import { usePathname } from 'expo-router';
import { useLayoutEffect, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAirline, useTrips } from '@/data';
import { useLanguage } from '@/i18n';
import { earlyPaint, type EarlyPage } from '@/platform/early-paint';
import { PassView, type PassViewProps } from './pass-view';
import { partyOf, passPath, placeIn } from './passes';

/** Keeps every valid pass ready to be painted before the app has started, whether or not it was ever opened. */
export function EarlyPasses(): ReactNode {
  const language = useLanguage();
  const { brand } = useAirline();
  const insets = useSafeAreaInsets();
  const onPass = usePathname().startsWith(passPath(''));
  const pages = (useTrips() ?? []).flatMap((trip) =>
    validPasses(trip).map((pass): EarlyPage => {
      const props: PassViewProps = {
        face: passFace(pass, language),
        status: pass.segment.flightStatus,
        place: placeIn(partyOf(trip, pass), pass),
      };
      return {
        path: passPath(pass.document.id),
        version: JSON.stringify([props, brand, insets]),
        draw: () => <PassView {...props} />,
      };
    }),
  );
  useLayoutEffect(() => {
    if (!onPass) earlyPaint.dismiss();
  }, [onPass]);
  return <earlyPaint.Keeper pages={pages} />;
}
