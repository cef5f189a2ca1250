import { priceFigure } from '@airline/domain/price-figure';
import { addDays, MINUTE, type CalendarDate } from '@airline/domain/time';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { guestApi, unwrap } from '@/data';
import { useFormat } from '@/i18n';
import { makeStyles, radius, Row, space, Text, Touchable } from '@/ui';
import type { Leg } from './draft';
import { useStrings } from './strings';

const DAYS = 5;

interface DayStripProps {
  leg: Leg;
  earliest: CalendarDate;
  onSelect: (date: CalendarDate) => void;
}

/** The chosen day stays in the middle, so tapping an end walks on through the calendar. */
export function DayStrip({
  leg: { origin, destination, date },
  earliest,
  onSelect,
}: DayStripProps): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const styles = useStyles();
  const centred = addDays(date, -Math.floor(DAYS / 2));
  const query = { origin, destination, from: centred < earliest ? earliest : centred, days: DAYS };
  const { data } = useQuery({
    queryKey: ['lowest-fares', query],
    queryFn: () => unwrap(guestApi.GET('/v1/lowest-fares', { params: { query } })),
    placeholderData: keepPreviousData,
    staleTime: MINUTE,
  });
  const prices = data?.fares.flatMap(({ amountMinor }) => amountMinor ?? []) ?? [];
  const lowest = new Set(prices).size > 1 ? Math.min(...prices) : undefined;

  return (
    <Row role="radiogroup" aria-label={t('nearbyDays')} gap="none" align="stretch" style={styles.strip}>
      {Array.from({ length: DAYS }, (_, offset) => {
        const day = addDays(query.from, offset);
        const fare = data?.fares.find((each) => each.date === day);
        const price = data && fare?.amountMinor != null ? ([fare.amountMinor, data.currency] as const) : null;
        const chosen = day === date;
        const cheapest = price?.[0] === lowest && price !== null;
        const spoken = price ? t('from', { price: format.money(...price) }) : fare && t('noFlights');
        return (
          <Touchable
            key={day}
            role="radio"
            aria-checked={chosen}
            aria-label={[format.date(day), spoken, cheapest && t('lowest')].filter(Boolean).join(', ')}
            onPress={() => onSelect(day)}
            style={[styles.day, chosen && styles.chosen]}
          >
            <Text tone={chosen ? 'onAction' : 'muted'} center maxFontSizeMultiplier={1.3} style={styles.date}>
              {`${format.date(day, 'weekdayShort')} ${Number(day.slice(8))}`}
            </Text>
            <Text
              variant="label"
              tone={chosen ? 'onAction' : cheapest ? 'accent' : 'text'}
              tabular
              center
              maxFontSizeMultiplier={1.2}
            >
              {price ? format.number(priceFigure(...price)) : fare ? '–' : '\u00a0'}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  strip: { padding: space.xs, borderRadius: radius.md + space.xs, backgroundColor: colors.surface },
  day: { flex: 1, paddingVertical: space.sm, borderRadius: radius.md },
  chosen: { backgroundColor: colors.action },
  date: { fontSize: 12, lineHeight: 16 },
}));
