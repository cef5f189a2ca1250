import type { FlightStatus } from '@airline/domain/flight';
import type { PassFace, PassField, RouteEnd } from '@airline/domain/pass-face';
import Ban from 'lucide-react-native/icons/ban';
import Plane from 'lucide-react-native/icons/plane';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAirline } from '@/data';
import { Logo, StatusBadge } from '@/features/itinerary';
import {
  Badge,
  Column,
  Fact,
  Icon,
  Perforation,
  radius,
  Row,
  space,
  Text,
  ThemeProvider,
  useTheme,
} from '@/ui';
import { Barcode } from './barcode';

interface PassCardProps {
  face: PassFace;
  status: FlightStatus;
}

/** White paper in light and dark alike, on a night surface. Nothing above the barcode grows with a name. */
export function PassCard({ face, status }: PassCardProps): ReactNode {
  const { brand } = useAirline();
  const { colors } = useTheme();
  const details = [face.flight, face.date, face.terminal, face.bookingRef, face.sequence, face.checkedBags];
  return (
    <View style={styles.card}>
      <ThemeProvider {...brand.colors} scheme="light">
        <Column gap="sm" style={styles.head}>
          <Row align="flex-start">
            <End {...face.origin} />
            <View style={styles.plane}>
              <Icon icon={Plane} tone="accent" />
            </View>
            <End {...face.destination} last />
          </Row>
          <Row wrap justify="space-between" gap="md">
            <Headline {...face.gate} struck={!face.barcode} />
            <Headline {...face.seat} struck={!face.barcode} />
            <Headline {...face.boarding} struck={!face.barcode} last />
          </Row>
        </Column>
      </ThemeProvider>
      <Perforation />
      <ThemeProvider {...brand.colors} scheme="light">
        <Column gap="none" style={styles.stub}>
          {face.barcode && <Barcode {...face.barcode} />}
          {face.invalid && <Invalid {...face.invalid} />}
          <Text variant="heading" heading={2} center>
            {face.passenger.value}
          </Text>
          <Row wrap justify="center" style={styles.marks}>
            {face.fastTrack && face.barcode ? (
              <Badge tone="accent" icon={Zap} label={face.fastTrack} />
            ) : null}
            {status !== 'scheduled' && <StatusBadge status={status} />}
          </Row>
          <Row wrap gap="none" align="flex-start" style={styles.details}>
            {[...details, ...(face.operatedBy ? [face.operatedBy] : [])].map((field) => (
              <View key={field.label} style={styles.detail}>
                <Fact {...field} />
              </View>
            ))}
          </Row>
        </Column>
      </ThemeProvider>
      <Row justify="center" style={[styles.issuer, { backgroundColor: colors.sunken }]}>
        <Logo size={20} />
        <Text variant="label">{brand.name}</Text>
      </Row>
    </View>
  );
}

function End({ code, city, time, formerTime, last }: RouteEnd & { last?: boolean }): ReactNode {
  const side = last && styles.last;
  return (
    <Column gap="none" grow accessible>
      <Text variant="heading" style={[styles.code, side]}>
        {code}
      </Text>
      <Text variant="caption" tone="muted" style={side}>
        {city}
      </Text>
      <Text variant="label" tabular tone={formerTime ? 'warn' : 'text'} style={side}>
        {formerTime ? (
          <Text variant="caption" tone="muted" struck>
            {formerTime}
          </Text>
        ) : null}
        {formerTime ? ` ${time}` : time}
      </Text>
    </Column>
  );
}

function Headline({
  label,
  value,
  struck,
  last,
}: PassField & { struck: boolean; last?: boolean }): ReactNode {
  return (
    <Column gap="none" accessible>
      <Text variant="overline" tone="muted" style={last && styles.last}>
        {label}
      </Text>
      <Text variant="title" tabular struck={struck} style={value.length <= 5 && styles.headline}>
        {value}
      </Text>
    </Column>
  );
}

function Invalid({ title, text }: NonNullable<PassFace['invalid']>): ReactNode {
  const { colors } = useTheme();
  return (
    <Column
      gap="xs"
      align="center"
      role="alert"
      style={[styles.invalid, { backgroundColor: colors.badSoft }]}
    >
      <Icon icon={Ban} tone="bad" size={32} />
      <Text variant="heading" tone="bad" center>
        {title}
      </Text>
      <Text variant="caption" center>
        {text}
      </Text>
    </Column>
  );
}

const PAPER = '#fff';

const styles = StyleSheet.create({
  card: { borderRadius: radius.lg, overflow: 'hidden' },
  head: { backgroundColor: PAPER, padding: space.lg, paddingBottom: space.md },
  code: { fontSize: 24, lineHeight: 28 },
  plane: { marginTop: space.xs, transform: [{ rotate: '45deg' }] },
  last: { textAlign: 'right' },
  headline: { fontSize: 34, lineHeight: 38 },
  stub: { backgroundColor: PAPER, padding: space.lg, paddingTop: space.sm },
  marks: { marginTop: space.xs },
  details: { marginTop: space.md, rowGap: space.md },
  detail: { minWidth: '33.3%', maxWidth: '100%', paddingRight: space.xs },
  invalid: { marginVertical: space.md, padding: space.lg, borderRadius: radius.md },
  issuer: { padding: space.sm },
});
