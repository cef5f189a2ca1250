import type { SeatMap, SeatRow } from '@airline/domain/seat-map';
import { seatPlaces, type SeatPlace } from '@airline/domain/seat-places';
import {
  Fragment,
  useDeferredValue,
  useEffect,
  useRef,
  useState,
  type ComponentRef,
  type ReactNode,
} from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { makeStyles, space, TARGET, Text, useReducedMotion, useTheme } from '@/ui';
import type { KeyPress } from '@/ui/touchable';
import { CabinRow, SeatLetters, WALL, widthOf, type SeatsProps } from './cabin-row';
import type { SeatView } from './seat-button';
import { useStrings } from './strings';
import { useSteady } from './use-steady';

const FIRST_ROWS = 12;
const NOSE = 84;

const STEPS: Record<string, [rows: number, across: number]> = {
  ArrowUp: [-1, 0],
  ArrowDown: [1, 0],
  ArrowLeft: [0, -1],
  ArrowRight: [0, 1],
};

/** The nearest seat in the direction of an arrow key, over aisles, gaps and missing rows. */
function neighbour(places: SeatPlace[], from: SeatPlace, [rows, across]: [number, number]): SeatPlace {
  const at = places.indexOf(from);
  if (across !== 0) return places[at + across]?.row === from.row ? (places[at + across] ?? from) : from;
  const ahead = rows > 0 ? places.slice(at) : places.slice(0, at).reverse();
  const row = ahead.find((place) => place.row !== from.row)?.row;
  const offset = (place: SeatPlace): number => Math.abs(place.across - from.across);
  return ahead.filter((place) => place.row === row).sort((a, b) => offset(a) - offset(b))[0] ?? from;
}

function Nose({ width }: { width: number }): ReactNode {
  const { colors } = useTheme();
  const [left, right, middle] = [1.5, width - 1.5, width / 2];
  const outline = `M${left} ${NOSE}C${left} 34 ${middle * 0.5} 2 ${middle} 2S${right} 34 ${right} ${NOSE}`;
  const windscreen = `M${middle - 54} 40Q${middle} 12 ${middle + 54} 40`;
  return (
    <View aria-hidden>
      <Svg width={width} height={NOSE}>
        <Path d={outline} fill={colors.surface} stroke={colors.line} strokeWidth={3} />
        <Path d={windscreen} fill="none" stroke={colors.line} strokeWidth={11} strokeDasharray="26 4" />
      </Svg>
    </View>
  );
}

interface CabinProps {
  map: SeatMap;
  currency: string;
  viewOf: (place: SeatPlace) => SeatView;
  onPress: (code: string) => void;
  /** A seat to bring into view. A new object scrolls again. */
  spotlight: { code: string | undefined };
}

/** A cabin wider than the screen pans, so that no seat is smaller than a fingertip. */
export function Cabin({ map, currency, viewOf, onPress, spotlight }: CabinProps): ReactNode {
  const t = useStrings();
  const styles = useStyles();
  const still = useReducedMotion();
  const screen = useWindowDimensions();
  const places = seatPlaces(map);
  const rows = map.cabins.flatMap((cabin) => cabin.rows);
  // The rows in view are drawn at once, and the rest without holding up the tap that opened the map.
  const drawn = new Set(rows.slice(0, useDeferredValue(rows.length, FIRST_ROWS)));
  const widest = rows.reduce<SeatRow | undefined>(
    (best, row) => (best && widthOf(best) >= widthOf(row) ? best : row),
    undefined,
  );
  const width = (widest ? widthOf(widest) : 0) + 2 * WALL;
  const [cursor, setCursor] = useState<{ code?: string; state: 'resting' | 'moved' }>({
    code: spotlight.code ?? [...places.keys()][0],
    state: 'resting',
  });

  const press = useSteady((code: string) => {
    setCursor({ code, state: 'resting' });
    onPress(code);
  });
  const onKey = useSteady((code: string, key: KeyPress) => {
    const [from, step] = [places.get(code), STEPS[key.key]];
    if (!from || !step) return;
    key.preventDefault();
    setCursor({ code: neighbour([...places.values()], from, step).seat.code, state: 'moved' });
  });

  const along = useRef<ComponentRef<typeof ScrollView>>(null);
  const across = useRef<ComponentRef<typeof ScrollView>>(null);
  const [length, setLength] = useState(0);
  const lit = places.get(spotlight.code ?? '');
  const share = lit ? rows.indexOf(lit.row) / rows.length : null;
  const x = (lit?.across ?? 0) * TARGET - screen.width / 2;
  useEffect(() => {
    if (share === null) return;
    along.current?.scrollTo({ y: Math.max(0, share * length - screen.height / 8), animated: !still });
    across.current?.scrollTo({ x: Math.max(0, x), animated: !still });
  }, [spotlight, share, x, length, screen.height, still]);

  const drawRow = (row: SeatRow): ReactNode => {
    const seats: SeatsProps['seats'] = {};
    for (const place of row.blocks.flat().flatMap((seat) => places.get(seat?.code ?? '') ?? [])) {
      const { code } = place.seat;
      seats[code] = { ...viewOf(place), cursor: cursor.code === code ? cursor.state : undefined };
    }
    return (
      <CabinRow key={row.number} row={row} seats={seats} currency={currency} onPress={press} onKey={onKey} />
    );
  };

  return (
    <ScrollView ref={across} horizontal contentContainerStyle={styles.pan}>
      <ScrollView
        ref={along}
        role="group"
        aria-label={t('seatMap', { aircraft: map.aircraft })}
        nestedScrollEnabled
        stickyHeaderIndices={[1]}
        onContentSizeChange={(_, height) => setLength(height)}
        contentContainerStyle={[styles.fuselage, { width }]}
      >
        <Nose width={width} />
        {widest && <SeatLetters row={widest} />}
        {map.cabins.map((cabin, at) => (
          <Fragment key={at}>
            {map.cabins.length > 1 && (
              <Text variant="overline" tone="muted" heading={2} center style={styles.cabinName}>
                {cabin.name}
              </Text>
            )}
            {cabin.rows.filter((row) => drawn.has(row)).map(drawRow)}
          </Fragment>
        ))}
        <View style={styles.tail} />
      </ScrollView>
    </ScrollView>
  );
}

const useStyles = makeStyles((colors) => ({
  pan: { flexGrow: 1 },
  fuselage: { alignSelf: 'center', paddingVertical: space.md, marginHorizontal: space.xs },
  cabinName: {
    paddingVertical: space.sm,
    backgroundColor: colors.surface,
    borderColor: colors.line,
    borderLeftWidth: 3,
    borderRightWidth: 3,
  },
  tail: {
    height: 72,
    backgroundColor: colors.surface,
    borderColor: colors.line,
    borderWidth: 3,
    borderTopWidth: 0,
    borderBottomLeftRadius: 120,
    borderBottomRightRadius: 120,
  },
}));
