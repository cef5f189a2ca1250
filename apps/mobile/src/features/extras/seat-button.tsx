import { priceFigure } from '@airline/domain/price-figure';
import Lock from 'lucide-react-native/icons/lock';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useFormat } from '@/i18n';
import { Icon, makeStyles, TARGET, Text, Touchable } from '@/ui';
import type { KeyPress } from '@/ui/touchable';
import { useStrings } from './strings';

/** `barred` is a free seat that the passenger being seated may not have. */
type SeatLook = 'free' | 'legroom' | 'taken' | 'blocked' | 'barred' | 'companion' | 'own';

export function SeatShape({
  look,
  small,
  children,
}: {
  look: SeatLook;
  small?: boolean;
  children?: ReactNode;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.seat, styles[look], small && styles.small]}>
      {look === 'blocked' ? <Icon icon={Lock} size={small ? 10 : 14} tone="muted" /> : children}
    </View>
  );
}

export interface SeatView {
  look: SeatLook;
  priceMinor: number;
  /** Who of the party sits here. */
  sitter?: string;
  initials?: string;
}

export interface SeatButtonProps extends SeatView {
  code: string;
  side: 'window' | 'aisle' | 'middle';
  exit: boolean;
  currency: string;
  /** The cabin is one stop for the Tab key. `moved` says that an arrow key brought the focus here. */
  cursor: 'resting' | 'moved' | undefined;
  onPress: (code: string) => void;
  onKey: (code: string, press: KeyPress) => void;
}

function takeFocus(view: { focus: () => void } | null): void {
  view?.focus();
}

/** Its props are plain values, so that a tap redraws two seats and not three hundred. */
export const SeatButton = memo(function SeatButton(props: SeatButtonProps): ReactNode {
  const { code, look, priceMinor, currency, sitter, cursor } = props;
  const t = useStrings();
  const format = useFormat();
  const styles = useStyles();
  const onSale = look === 'free' || look === 'legroom';
  const label = [
    t('seat', { code }),
    t(props.side),
    props.exit && t('exitRow'),
    look !== 'own' && look !== 'companion' && t(`look_${look}`),
    props.initials,
    sitter ?? (onSale && format.money(priceMinor, currency)),
  ];
  return (
    <Touchable
      ref={cursor === 'moved' ? takeFocus : undefined}
      aria-label={label.filter(Boolean).join(', ')}
      accessibilityState={{ selected: look === 'own' }}
      {...{ 'aria-pressed': look === 'own' }}
      tabIndex={cursor ? 0 : -1}
      onPress={() => props.onPress(code)}
      onKey={(press) => props.onKey(code, press)}
      style={styles.target}
    >
      <SeatShape look={look}>
        {(sitter || onSale) && (
          <Text
            tabular
            tone={look === 'own' ? 'onAction' : 'text'}
            maxFontSizeMultiplier={1.15}
            style={sitter ? styles.initials : styles.figure}
          >
            {props.initials ?? format.number(priceFigure(priceMinor, currency))}
          </Text>
        )}
      </SeatShape>
    </Touchable>
  );
});

const useStyles = makeStyles((colors) => ({
  target: { width: TARGET, height: 48, alignItems: 'center', justifyContent: 'center', outlineOffset: -1 },
  // Seen from above, nose up: a rounded cushion in front of a thick backrest.
  seat: {
    width: 38,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderBottomWidth: 5,
    borderRadius: 7,
    borderTopLeftRadius: 12,
    borderTopRightRadius: 12,
  },
  small: {
    width: 18,
    height: 19,
    borderBottomWidth: 3,
    borderRadius: 4,
    borderTopLeftRadius: 6,
    borderTopRightRadius: 6,
  },
  free: { borderColor: colors.outline },
  legroom: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
  taken: { borderColor: colors.line, backgroundColor: colors.line },
  blocked: { borderColor: colors.sunken, backgroundColor: colors.sunken },
  barred: { borderColor: colors.line },
  companion: { borderColor: colors.action, borderWidth: 2.5, backgroundColor: colors.sunken },
  own: { borderColor: colors.action, backgroundColor: colors.action },
  figure: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
  initials: { fontSize: 14, lineHeight: 18, fontWeight: '700' },
}));
