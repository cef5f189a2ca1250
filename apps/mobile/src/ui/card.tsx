import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { makeStyles } from './theme';
import { radius, space } from './tokens';
import { Touchable } from './touchable';

interface CardProps extends Pick<ViewProps, 'style' | 'children' | 'testID' | 'aria-label' | 'role'> {
  /** Makes the whole card one button, so it must hold no other control. */
  onPress?: () => void;
  /** No padding or gap, for rows that run from edge to edge. */
  flush?: boolean;
}

export function Card({ onPress, flush, style, ...rest }: CardProps): ReactNode {
  const styles = useStyles();
  const look = [styles.card, !flush && styles.padded, style];
  return onPress ? <Touchable onPress={onPress} style={look} {...rest} /> : <View style={look} {...rest} />;
}

/** The tear line of a ticket, across a flush card. */
export function Perforation(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.perforation}>
      <View style={styles.notch} />
      <View style={styles.window}>
        <View style={styles.dashes} />
      </View>
      <View style={styles.notch} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  card: { backgroundColor: colors.surface, borderRadius: radius.lg, overflow: 'hidden' },
  padded: { padding: space.lg, gap: space.md },
  perforation: {
    height: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginHorizontal: -10,
    zIndex: 1,
  },
  notch: { width: 20, height: 20, borderRadius: 10, backgroundColor: colors.background },
  // iOS dashes a border only when all four sides have it, so one side of a box shows through a slit.
  window: { flex: 1, height: 2, overflow: 'hidden' },
  dashes: {
    height: 8,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.line,
    marginHorizontal: -2,
  },
}));
