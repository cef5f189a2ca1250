import { readBoardingPass } from '@airline/domain/barcode-reader';
import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Scanner } from '@/platform/scanner';
import { makeStyles, Notice, radius, Text } from '@/ui';
import { useStrings } from './strings';

export function PassScanner({
  onPass,
}: {
  onPass: (pass: { bookingRef: string; lastName: string }) => void;
}): ReactNode {
  const t = useStrings();
  const styles = useStyles();
  const [trouble, setTrouble] = useState<'notAPass' | 'noCamera' | null>(null);
  // A camera reports the same barcode in every frame.
  const found = useRef(false);
  const read = (text: string): void => {
    const pass = readBoardingPass(text);
    if (!pass) return setTrouble('notAPass');
    if (!found.current) onPass(pass);
    found.current = true;
  };
  if (trouble === 'noCamera') return <Notice tone="bad" message={t(trouble)} />;
  return (
    <>
      <View aria-hidden style={styles.viewfinder}>
        <Scanner onBarcode={read} onUnavailable={() => setTrouble('noCamera')} />
        <View style={styles.frame} />
      </View>
      {trouble ? (
        <Notice tone="bad" message={t(trouble)} />
      ) : (
        <Text tone="muted" center>
          {t('scanHint')}
        </Text>
      )}
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  viewfinder: { aspectRatio: 1, borderRadius: radius.lg, overflow: 'hidden', backgroundColor: colors.night },
  frame: {
    position: 'absolute',
    inset: '12%',
    borderRadius: radius.lg,
    borderWidth: 3,
    borderColor: colors.aurora,
  },
}));
