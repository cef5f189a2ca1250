import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Column, makeStyles, Row, Text } from '@/ui';
import { useStrings } from './strings';

const STEPS = ['flights', 'passengers', 'extras', 'payment'] as const;

export function Steps({ current }: { current: (typeof STEPS)[number] }): ReactNode {
  const t = useStrings();
  const styles = useStyles();
  const reached = STEPS.indexOf(current);
  const spoken = t('step', { step: reached + 1, steps: STEPS.length, name: t(current) });
  return (
    <Row gap="sm" align="flex-start" accessible role="img" aria-label={spoken}>
      {STEPS.map((step, at) => (
        <Column key={step} gap="xs" style={styles.step}>
          <View style={[styles.bar, at <= reached && styles.reached]} />
          <Text tone={at === reached ? 'text' : 'muted'} maxFontSizeMultiplier={1.1} style={styles.name}>
            {t(step)}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  step: { flexGrow: 1, flexShrink: 1 },
  bar: { height: 3, borderRadius: 2, backgroundColor: colors.line },
  reached: { backgroundColor: colors.action },
  name: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
}));
