import { formatDayShift } from '@airline/domain/format';
import { dayShift, localClock, minutesBetween, type AirportTime } from '@airline/domain/time';
import type { ReactNode } from 'react';
import { Row, Text } from '@/ui';
import { useStrings } from './strings';

interface FlightTimeProps {
  scheduled: AirportTime;
  estimated?: AirportTime | null;
  /** The departure whose date "+1" counts from. Without it, the scheduled time's own. */
  since?: AirportTime;
  cancelled?: boolean;
  variant?: 'heading' | 'strong';
  end?: boolean;
}

/** An airport's wall-clock time. A changed one shows the old one struck through. */
export function FlightTime({
  scheduled,
  estimated,
  since = scheduled,
  cancelled,
  variant = 'heading',
  end,
}: FlightTimeProps): ReactNode {
  const t = useStrings();
  const shown = cancelled ? scheduled : (estimated ?? scheduled);
  const late = minutesBetween(scheduled, shown);
  const shift = formatDayShift(dayShift(since, shown));
  const tone = cancelled ? 'muted' : late > 0 ? 'warn' : late < 0 ? 'good' : 'text';
  const spoken = t('wasTime', { time: `${localClock(shown)} ${shift}`.trim(), old: localClock(scheduled) });
  return (
    <Row
      wrap
      gap="none"
      align="baseline"
      justify={end ? 'flex-end' : 'flex-start'}
      style={{ columnGap: 6, flexShrink: 1 }}
      {...(late !== 0 && { accessible: true, role: 'img', 'aria-label': spoken })}
    >
      <Text variant={variant} tone={tone} tabular struck={cancelled}>
        {localClock(shown)}
        {shift ? (
          <Text variant="overline" tone={tone}>
            {` ${shift}`}
          </Text>
        ) : null}
      </Text>
      {late !== 0 && (
        <Text variant="caption" tone="muted" tabular struck>
          {localClock(scheduled)}
        </Text>
      )}
    </Row>
  );
}
