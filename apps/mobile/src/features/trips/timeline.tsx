import { expectedArrival, hasLeft } from '@airline/domain/flight';
import { atSameAirport, instantOf, localClock, localDate, type AirportTime } from '@airline/domain/time';
import type { Segment } from '@airline/domain/trip';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useNow } from '@/data';
import { FlightTime } from '@/features/itinerary';
import { useFormat } from '@/i18n';
import { Column, makeStyles, Row, space, Text } from '@/ui';
import { useStrings } from './strings';

interface TimelineProps {
  segment: Segment;
  /** Check-in and bag drop happen once, before a direction's first flight. */
  withCheckIn: boolean;
  /** The date that "+1" counts from. */
  since: AirportTime;
  /** For a flight that is over or off: only where and when. */
  brief: boolean;
}

export function Timeline({ segment, withCheckIn, since, brief }: TimelineProps): ReactNode {
  const t = useStrings();
  const now = useNow();
  const { terminal, gate, arrivalTerminal, flightStatus } = segment;
  const cancelled = flightStatus === 'cancelled';
  const preparing = !brief && !cancelled && !hasLeft(flightStatus);
  const desk = [
    { label: t('stepOpens'), time: segment.checkInOpensAt },
    { label: t('stepBagDrop'), time: segment.bagDropClosesAt },
    { label: t('stepCloses'), time: segment.checkInClosesAt },
  ].sort((one, other) => instantOf(one.time) - instantOf(other.time));
  const deadlines = [
    ...(withCheckIn && !segment.operatedBy ? desk : []),
    { label: t('stepBoarding'), time: segment.boardingTime },
  ];
  const where = [
    terminal && t('terminal', { terminal }),
    gate ? t('gate', { gate }) : preparing && t('noGate'),
  ];
  return (
    <View>
      {preparing &&
        deadlines.map(({ label, time }, at) => (
          <Stop key={label} first={at === 0} passed={now >= instantOf(time)}>
            <Deadline label={label} time={time} departure={segment.schedDep} />
          </Stop>
        ))}
      <Stop major first={!preparing} passed={hasLeft(flightStatus)}>
        <Place
          label={t('departs', { airport: segment.originAirport.name })}
          detail={where.filter(Boolean).join(' · ')}
        />
        <FlightTime
          end
          scheduled={segment.schedDep}
          estimated={segment.estDep}
          since={since}
          cancelled={cancelled}
        />
      </Stop>
      <Stop major last passed={flightStatus === 'landed'}>
        <Place
          label={t('arrives', { airport: segment.destinationAirport.name })}
          detail={arrivalTerminal && t('terminal', { terminal: arrivalTerminal })}
        />
        <FlightTime
          end
          scheduled={segment.schedArr}
          estimated={atSameAirport(expectedArrival(segment), segment.estArr ?? segment.schedArr)}
          since={since}
          cancelled={cancelled}
        />
      </Stop>
    </View>
  );
}

function Deadline({
  label,
  time,
  departure,
}: {
  label: string;
  time: AirportTime;
  departure: AirportTime;
}): ReactNode {
  const format = useFormat();
  return (
    <>
      <Text variant="caption" tone="muted" style={{ flexGrow: 1 }}>
        {label}
      </Text>
      <Text variant="caption" tone="muted" tabular style={{ textAlign: 'right' }}>
        {localDate(time) === localDate(departure) ? localClock(time) : format.dateTime(time)}
      </Text>
    </>
  );
}

function Place({ label, detail }: { label: string; detail: string | null }): ReactNode {
  return (
    <Column gap="none" grow style={{ minWidth: '55%' }}>
      <Text variant="strong">{label}</Text>
      {detail ? <Text variant="caption">{detail}</Text> : null}
    </Column>
  );
}

interface StopProps {
  major?: boolean;
  first?: boolean;
  last?: boolean;
  passed: boolean;
  children: ReactNode;
}

function Stop({ major, first, last, passed, children }: StopProps): ReactNode {
  const styles = useStyles();
  return (
    <Row gap="md" align="stretch">
      <View style={styles.rail}>
        <View style={[styles.lead, !first && styles.line]} />
        <View style={[styles.dot, major && styles.major, passed && styles.passed]} />
        <View style={[styles.tail, !last && styles.line]} />
      </View>
      <Row grow align="flex-start" style={styles.content}>
        {children}
      </Row>
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  rail: { width: 14, alignItems: 'center' },
  lead: { width: 2, height: 11 },
  tail: { width: 2, flex: 1 },
  line: { backgroundColor: colors.line },
  dot: { width: 10, height: 10, borderRadius: 7, borderWidth: 2, borderColor: colors.outline },
  major: { width: 14, height: 14, borderWidth: 3, borderColor: colors.text },
  passed: { backgroundColor: colors.accent, borderColor: colors.accent },
  content: { paddingVertical: space.sm - 2 },
}));
