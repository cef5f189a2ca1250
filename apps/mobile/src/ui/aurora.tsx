import { useId, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { OnNight, useTheme } from './theme';

/** Curtains of light, each bright at its lower hem and fading upwards. */
const CURTAINS = [
  { strength: 0.2, path: 'M60 0C150 6 170 74 262 66S352 30 400 44V0Z' },
  { strength: 0.13, path: 'M150 0C220 20 236 96 318 90S380 66 400 72V0Z' },
  { strength: 0.1, path: 'M0 0V18C70 44 130 10 210 30S330 52 400 14V0Z' },
];

/** The brand's signature: its deep colour under an aurora of its accent. Children take the colours that read on it. */
export function Night({ style, children, ...rest }: ViewProps): ReactNode {
  const { colors } = useTheme();
  const id = useId().replace(/\W/g, '');
  return (
    <View style={[{ backgroundColor: colors.night, overflow: 'hidden' }, style]} {...rest}>
      <View aria-hidden style={styles.sky}>
        <Svg width="100%" height="100%" viewBox="0 0 400 100" preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={id} x1="0" y1="0" x2="0.25" y2="1">
              <Stop offset="0" stopColor={colors.aurora} stopOpacity={0} />
              <Stop offset="1" stopColor={colors.aurora} stopOpacity={1} />
            </LinearGradient>
          </Defs>
          {CURTAINS.map(({ path, strength }) => (
            <Path key={path} d={path} fill={`url(#${id})`} opacity={strength} />
          ))}
        </Svg>
      </View>
      <OnNight>{children}</OnNight>
    </View>
  );
}

const styles = StyleSheet.create({
  sky: { position: 'absolute', inset: 0, maxHeight: 260, pointerEvents: 'none' },
});
