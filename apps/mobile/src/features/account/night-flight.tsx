import Plane from 'lucide-react-native/icons/plane';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, G, LinearGradient, Path, RadialGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '@/ui';

/** A phone sees the middle half of the picture, and a wide window all of it. */
const [WIDTH, HEIGHT] = [900, 520];
const RAY = 5;

/** An even scatter between 0 and 1 that is the same on every launch. */
const scatter = (index: number): number => Math.abs(Math.sin(index * 127.1) * 43758.5453) % 1;

/** A curtain of the aurora is a row of rays that stand on a wandering hem. */
function curtain(hem: (x: number) => number, tallest: number, strength: number) {
  return Array.from({ length: WIDTH / RAY }, (_, index) => {
    const x = index * RAY;
    const fold = (Math.sin(x / 31 + tallest) + Math.sin(x / 13)) / 4 + 0.5;
    const height = tallest * (0.6 + 0.3 * fold + 0.1 * scatter(index));
    return {
      x,
      y: hem(x) - height,
      height,
      opacity: strength * (0.5 + 0.4 * fold + 0.1 * scatter(index + 7)),
    };
  });
}

const RAYS = [
  ...curtain((x) => 215 + 40 * Math.sin(x / 95 + 2.2), 150, 0.3),
  ...curtain((x) => 320 - 62 * Math.sin((x - 450) / 135) + 14 * Math.sin(x / 44), 240, 0.95),
];

function stars(count: number, seed: number): string {
  return Array.from({ length: count }, (_, index) => {
    const [x, y] = [scatter(seed + index) * WIDTH, scatter(seed - index * 3) * HEIGHT * 0.8];
    return `M${x.toFixed()} ${y.toFixed()}h.01`;
  }).join('');
}

const [FAINT_STARS, BRIGHT_STARS] = [stars(150, 1000), stars(36, 3000)];
const FAR_PEAKS =
  'M0 452l52-34 40 22 60-48 48 40 38-16 44-44 26 30 16-8 50 52 40-24 34 18 54-52 20 20 22-34 48 62 30-18 56 36 50-50 46 38 56-30 70 44V520H0z';
const NEAR_PEAKS =
  'M0 486l80-30 70 26 76-38 62 28 48-26 70 44 62-12 58-34 40 24 44-14 72 36 84-40 64 30 70-16V521H0z';

/** The northern lights over mountains, in the brand's colours, with a flight climbing through them. */
export function NightFlight(): ReactNode {
  const { night, aurora, text } = useTheme().nightColors;
  return (
    <View aria-hidden style={styles.picture}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`} preserveAspectRatio="xMidYMax slice">
        <Defs>
          <LinearGradient id="ray" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={aurora} stopOpacity={0} />
            <Stop offset="0.55" stopColor={aurora} stopOpacity={0.22} />
            <Stop offset="0.9" stopColor={aurora} stopOpacity={0.95} />
            <Stop offset="1" stopColor={aurora} stopOpacity={0} />
          </LinearGradient>
          <RadialGradient id="glow" cx="50%" cy="80%" r="65%">
            <Stop offset="0" stopColor={aurora} stopOpacity={0.32} />
            <Stop offset="1" stopColor={aurora} stopOpacity={0} />
          </RadialGradient>
          <LinearGradient id="trail" x1="0" y1="1" x2="1" y2="0">
            <Stop offset="0" stopColor={text} stopOpacity={0} />
            <Stop offset="1" stopColor={text} stopOpacity={0.9} />
          </LinearGradient>
        </Defs>
        <Rect width={WIDTH} height={HEIGHT - 20} fill="url(#glow)" />
        <Path d={FAINT_STARS} stroke={text} strokeWidth={1.2} strokeLinecap="round" opacity={0.45} />
        <Path d={BRIGHT_STARS} stroke={text} strokeWidth={2.2} strokeLinecap="round" opacity={0.85} />
        {RAYS.map((ray, index) => (
          <Rect key={index} {...ray} width={RAY} fill="url(#ray)" />
        ))}
        <Path d="M290 420C380 405 470 375 520 327" stroke="url(#trail)" strokeWidth={1.5} fill="none" />
        <G transform="translate(520 297)">
          <Plane size={30} color={text} fill={text} strokeWidth={0.5} />
        </G>
        <Path d={FAR_PEAKS} fill={night} />
        <Path d={FAR_PEAKS} fill={aurora} opacity={0.1} />
        <Path d={NEAR_PEAKS} fill={night} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ picture: { position: 'absolute', inset: 0, pointerEvents: 'none' } });
