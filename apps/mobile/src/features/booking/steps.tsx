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
    <Row gap="xs" align="flex-start" accessible role="img" aria-label={spoken}>
      {STEPS.map((step, at) => (
        <Column key={step} gap="xs" grow>
          <View style={[styles.bar, at <= reached && styles.reached]} />
          <Text
            tone={at === reached ? 'text' : 'muted'}
            maxFontSizeMultiplier={1.1}
            style={[styles.name, at === reached && styles.current]}
          >
            {t(step)}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: { height: 3, borderRadius: 2, backgroundColor: colors.line },
  reached: { backgroundColor: colors.action },
  name: { fontSize: 12, lineHeight: 16 },
  current: { fontWeight: '600' },
}));
