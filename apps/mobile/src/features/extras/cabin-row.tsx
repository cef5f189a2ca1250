import type { SeatRow } from '@airline/domain/seat-map';
import { Fragment, memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, Row, space, TARGET, Text } from '@/ui';
import { SeatButton, type SeatButtonProps, type SeatView } from './seat-button';
import { useStrings } from './strings';

const AISLE = 24;
export const WALL = 10;

export function widthOf({ blocks }: SeatRow): number {
  return blocks.flat().length * TARGET + (blocks.length - 1) * AISLE;
}

interface RowProps {
  row: SeatRow;
  /** What stands in each aisle. */
  aisle?: number;
  drawSeat: (
    seat: NonNullable<SeatRow['blocks'][number][number]>,
    side: 'window' | 'aisle' | 'middle',
  ) => ReactNode;
}

/** Lays a row out from wall to wall. */
function Blocks({ row: { blocks }, aisle, drawSeat }: RowProps): ReactNode {
  const styles = useStyles();
  return (
    <Row gap="none" justify="center">
      {blocks.map((block, blockAt) => (
        <Fragment key={blockAt}>
          {blockAt > 0 && (
            <Text aria-hidden tabular center tone="muted" maxFontSizeMultiplier={1.3} style={styles.aisle}>
              {aisle}
            </Text>
          )}
          {block.map((seat, at) => {
            if (!seat) return <View key={at} style={styles.gap} />;
            const [first, last] = [at === 0, at === block.length - 1];
            const atWall = (first && blockAt === 0) || (last && blockAt === blocks.length - 1);
            return drawSeat(seat, atWall ? 'window' : first || last ? 'aisle' : 'middle');
          })}
        </Fragment>
      ))}
    </Row>
  );
}

export function SeatLetters({ row }: { row: SeatRow }): ReactNode {
  const styles = useStyles();
  const letter: RowProps['drawSeat'] = ({ code }) => (
    <Text key={code} variant="label" tone="muted" center maxFontSizeMultiplier={1.3} style={styles.gap}>
      {code.slice(-1)}
    </Text>
  );
  return (
    <View aria-hidden style={styles.letters}>
      <Blocks row={row} drawSeat={letter} />
    </View>
  );
}

export interface SeatsProps extends Pick<SeatButtonProps, 'currency' | 'onPress' | 'onKey'> {
  row: SeatRow;
  seats: Record<string, SeatView & Pick<SeatButtonProps, 'cursor'>>;
}

function RowOfSeats({ row, seats, ...shared }: SeatsProps): ReactNode {
  const drawSeat: RowProps['drawSeat'] = ({ code }, side) =>
    seats[code] && (
      <SeatButton key={code} code={code} side={side} exit={row.exit} {...shared} {...seats[code]} />
    );
  const t = useStrings();
  const styles = useStyles();
  const exit = (
    <Text variant="overline" tone="good" maxFontSizeMultiplier={1.3} style={styles.exit}>
      {t('exit')}
    </Text>
  );
  return (
    <View>
      {row.overWing && <View style={styles.wing} />}
      <View style={styles.floor}>
        {row.exit && (
          <Row aria-hidden justify="space-between" style={styles.exits}>
            {exit}
            {exit}
          </Row>
        )}
        <Blocks row={row} aisle={row.number} drawSeat={drawSeat} />
      </View>
    </View>
  );
}

const looksOf = ({ row, seats }: SeatsProps): string => JSON.stringify([row.exit, row.overWing, seats]);

/** Every tap works out all seats afresh, so rows are compared by what they show. */
export const CabinRow = memo(RowOfSeats, (before, after) => looksOf(before) === looksOf(after));

const useStyles = makeStyles((colors) => ({
  aisle: { width: AISLE, fontSize: 12, fontWeight: '600' },
  gap: { width: TARGET },
  letters: {
    paddingVertical: space.xs,
    backgroundColor: colors.surface,
    borderColor: colors.line,
    borderLeftWidth: 3,
    borderRightWidth: 3,
  },
  floor: {
    backgroundColor: colors.surface,
    borderColor: colors.line,
    borderLeftWidth: 3,
    borderRightWidth: 3,
  },
  wing: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -200,
    right: -200,
    backgroundColor: colors.line,
    opacity: 0.6,
  },
  exits: {
    marginHorizontal: -3,
    marginTop: space.sm,
    marginBottom: space.xxs,
    borderColor: colors.good,
    borderLeftWidth: 4,
    borderRightWidth: 4,
  },
  exit: { paddingHorizontal: space.sm, paddingVertical: space.xs },
}));
