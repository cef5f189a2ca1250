import { firstOfMonth, stepMonth, weeksAround } from '@airline/domain/calendar-month';
import { addDays, type CalendarDate } from '@airline/domain/time';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useFormat } from '@/i18n';
import { IconButton } from './button';
import { Column, Row } from './layout';
import { useStrings } from './strings';
import { Text } from './text';
import { makeStyles } from './theme';
import { radius, TARGET } from './tokens';
import { Touchable, type KeyPress } from './touchable';

const MOVES: Record<string, (from: CalendarDate) => CalendarDate> = {
  ArrowLeft: (from) => addDays(from, -1),
  ArrowRight: (from) => addDays(from, 1),
  ArrowUp: (from) => addDays(from, -7),
  ArrowDown: (from) => addDays(from, 7),
  PageUp: (from) => stepMonth(from, -1),
  PageDown: (from) => stepMonth(from, 1),
};

interface CalendarProps {
  value: CalendarDate | null;
  /** With `value`, shades a range. The caller decides which end a press sets. */
  rangeEnd?: CalendarDate | null;
  min: CalendarDate;
  max: CalendarDate;
  onSelect: (date: CalendarDate) => void;
}

/** One stop for the Tab key; arrows move by day and week, Page Up and Page Down by month. */
export function Calendar({ value, rangeEnd, min, max, onSelect }: CalendarProps): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const styles = useStyles();
  const [cursor, setCursor] = useState({ date: value ?? min, byKey: false });
  const month = firstOfMonth(cursor.date);
  const weeks = weeksAround(month);
  const moveTo = (date: CalendarDate, byKey = false): void =>
    setCursor({ date: date < min ? min : date > max ? max : date, byKey });
  const onKey = (press: KeyPress): void => {
    const move = MOVES[press.key];
    if (!move) return;
    press.preventDefault();
    moveTo(move(cursor.date), true);
  };
  const day = (date: CalendarDate): ReactNode => {
    if (firstOfMonth(date) !== month) return <View key={date} style={styles.day} />;
    const chosen = date === value || date === rangeEnd;
    const between = value && rangeEnd && date > value && date < rangeEnd;
    return (
      <Touchable
        key={date}
        ref={date === cursor.date && cursor.byKey ? takeFocus : undefined}
        aria-label={format.date(date, 'long')}
        accessibilityState={{ selected: chosen }}
        {...{ 'aria-pressed': chosen }}
        tabIndex={date === cursor.date ? 0 : -1}
        disabled={date < min || date > max}
        onKey={onKey}
        onPress={() => {
          moveTo(date);
          onSelect(date);
        }}
        style={[styles.day, between ? styles.between : null, chosen && styles.chosen]}
      >
        <Text
          variant={chosen ? 'strong' : 'body'}
          tone={chosen ? 'onAction' : 'text'}
          tabular
          maxFontSizeMultiplier={1.6}
        >
          {Number(date.slice(8))}
        </Text>
      </Touchable>
    );
  };
  return (
    <Column gap="xxs">
      <Row justify="space-between">
        <IconButton
          icon={ChevronLeft}
          label={t('previousMonth')}
          disabled={month <= min}
          onPress={() => moveTo(stepMonth(cursor.date, -1))}
        />
        <Text variant="strong" aria-live="polite">
          {format.date(month, 'month')}
        </Text>
        <IconButton
          icon={ChevronRight}
          label={t('nextMonth')}
          disabled={month >= firstOfMonth(max)}
          onPress={() => moveTo(stepMonth(cursor.date, 1))}
        />
      </Row>
      <Row gap="none" aria-hidden>
        {weeks[0]?.map((date) => (
          <Text
            key={date}
            variant="overline"
            tone="muted"
            center
            maxFontSizeMultiplier={1.3}
            style={styles.weekday}
          >
            {format.date(date, 'weekdayShort').slice(0, 2)}
          </Text>
        ))}
      </Row>
      {weeks.map((week) => (
        <Row key={week[0]} gap="none">
          {week.map(day)}
        </Row>
      ))}
    </Column>
  );
}

function takeFocus(view: { focus: () => void } | null): void {
  view?.focus();
}

const useStyles = makeStyles((colors) => ({
  weekday: { flex: 1, paddingVertical: 6 },
  day: { flex: 1, minHeight: TARGET, alignItems: 'center', justifyContent: 'center' },
  between: { backgroundColor: colors.accentSoft },
  chosen: { backgroundColor: colors.action, borderRadius: radius.md },
}));
