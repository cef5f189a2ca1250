import type { FlightStatus } from '@airline/domain/flight';
import type { PassFace } from '@airline/domain/pass-face';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { column, goBack, IconButton, Night, Row, space, Text } from '@/ui';
import { PassCard } from './pass-card';
import { useStrings } from './strings';
import { Swipe } from './swipe';

export interface PassViewProps {
  face: PassFace;
  status: FlightStatus;
  /** Among the passengers on this flight, from 1. */
  place: { at: number; of: number };
  onTurn?: (step: 1 | -1) => void;
  /** Under the pass. */
  children?: ReactNode;
}

/**
 * The whole screen, drawn from its props alone and the same in light and dark. It measures nothing, so that its
 * markup can be kept and shown again at any size before the app has started.
 */
export function PassView({ face, status, place, onTurn, children }: PassViewProps): ReactNode {
  const t = useStrings();
  const insets = useSafeAreaInsets();
  const can = (step: 1 | -1): boolean => place.at + step >= 1 && place.at + step <= place.of;
  const turn = (step: 1 | -1): void => onTurn?.(step);
  return (
    <Night role="main" style={[styles.screen, { paddingTop: insets.top }]}>
      <Row gap="none" style={styles.bar}>
        <IconButton icon={X} label={t('back')} onPress={() => goBack('/documents')} />
        <Text variant="strong" heading={1} maxFontSizeMultiplier={1.3} style={styles.title}>
          {face.title}
        </Text>
        {place.of > 1 && (
          <Row gap="none">
            <IconButton
              icon={ChevronLeft}
              label={t('previous')}
              disabled={!can(-1)}
              onPress={() => turn(-1)}
            />
            <Text
              variant="label"
              tabular
              role="img"
              aria-label={t('position', place)}
              maxFontSizeMultiplier={1.3}
            >
              {`${place.at} / ${place.of}`}
            </Text>
            <IconButton icon={ChevronRight} label={t('next')} disabled={!can(1)} onPress={() => turn(1)} />
          </Row>
        )}
      </Row>
      <ScrollView
        tabIndex={0}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + space.xl }]}
      >
        <Swipe can={can} onTurn={turn}>
          <PassCard face={face} status={status} />
        </Swipe>
        {children}
      </ScrollView>
    </Night>
  );
}

const narrow = { ...column, maxWidth: 440 };

const styles = StyleSheet.create({
  screen: { flex: 1 },
  bar: { ...narrow, padding: space.xs },
  title: { flex: 1 },
  content: { ...narrow, paddingHorizontal: space.lg, gap: space.md },
});
