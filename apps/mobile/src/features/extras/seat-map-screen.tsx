import type { Traveller } from '@airline/domain/ages';
import type { Seating } from '@airline/domain/seat-rules';
import type { Href } from 'expo-router';
import Armchair from 'lucide-react-native/icons/armchair';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { TotalBar } from '@/features/payment';
import { useFormat } from '@/i18n';
import {
  Button,
  confirm,
  EmptyState,
  goBack,
  makeStyles,
  Notice,
  radius,
  Row,
  Screen,
  space,
  TARGET,
  Text,
  Touchable,
} from '@/ui';
import { Cabin } from './cabin';
import { SeatShape } from './seat-button';
import { personIn, seatingOf, type Shop, type ShopFlight } from './shop';
import { useStrings } from './strings';
import { useSeatChoice, type SeatChoice } from './use-seat-choice';

function Sitters({ shop, seating, choice }: { shop: Shop; seating: Seating; choice: SeatChoice }): ReactNode {
  const t = useStrings();
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('seatFor')}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.sitters}
    >
      {seating.travellers.map(({ passengerId, type }) => {
        if (type === 'infant') return null;
        const chosen = passengerId === choice.current.passengerId;
        const infant = seating.travellers.find(({ lapOf }) => lapOf === passengerId);
        const name = personIn(shop, passengerId).firstName;
        return (
          <Touchable
            key={passengerId}
            role="radio"
            aria-checked={chosen}
            onPress={() => choice.select(passengerId)}
            style={[styles.sitter, chosen && styles.chosen]}
          >
            <Text variant="label" tone={chosen ? 'onAction' : 'text'}>
              {infant
                ? t('withInfant', { name, infant: personIn(shop, infant.passengerId).firstName })
                : name}
            </Text>
            <Text variant="caption" tone={chosen ? 'onAction' : 'muted'}>
              {seating.seats[passengerId] ?? t('noSeat')}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

function Legend({ currency }: { currency: string }): ReactNode {
  const t = useStrings();
  const styles = useStyles();
  return (
    <Row wrap justify="center" aria-hidden style={styles.legend}>
      {(['free', 'legroom', 'taken', 'blocked'] as const).map((look) => (
        <Row key={look} gap="xs">
          <SeatShape small look={look} />
          <Text tone="muted" maxFontSizeMultiplier={1.3} style={styles.key}>
            {look === 'free' ? t('freeIn', { currency }) : t(`look_${look}`)}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

interface SeatMapScreenProps {
  shop: Shop;
  flightId: string;
  totalMinor: number;
  back: Href;
}

function Chooser({
  shop,
  on,
  seating,
  first,
  totalMinor,
  back,
}: SeatMapScreenProps & { on: ShopFlight; seating: Seating; first: Traveller }): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const styles = useStyles();
  const { flight } = on;
  const choice = useSeatChoice(shop, flight.flightId, seating, first);
  const aloneWords = (names: string[]): string =>
    t('alone', { count: names.length, names: names.join(', ') });

  async function leave(): Promise<void> {
    const alone = choice.aloneInTheEnd();
    const question = { title: t('aloneTitle'), confirmLabel: t('keepSeats'), cancelLabel: t('changeSeats') };
    if (alone.length === 0 || (await confirm({ ...question, message: aloneWords(alone) }))) goBack(back);
  }

  const footer = (
    <>
      {choice.refusal && <Notice tone="bad" message={choice.refusal} />}
      {!choice.refusal && choice.alone[0] && <Notice tone="warn" message={aloneWords(choice.alone)} />}
      <TotalBar totalMinor={totalMinor} currency={shop.currency}>
        <Button label={t('done')} onPress={leave} />
      </TotalBar>
    </>
  );
  return (
    <Screen
      title={t('seats')}
      subtitle={`${flight.origin}–${flight.destination} · ${format.date(flight.schedDep, 'dayMonth')}`}
      back={() => void leave()}
      actions={
        choice.suggest && (
          <Button
            compact
            variant="secondary"
            icon={Sparkles}
            label={t('suggest')}
            accessibilityLabel={t('suggestSeats')}
            onPress={choice.suggest}
          />
        )
      }
      header={<Sitters shop={shop} seating={seating} choice={choice} />}
      footer={footer}
      scroll={false}
    >
      <Legend currency={shop.currency} />
      <View style={styles.cabin}>
        <Cabin
          map={seating.map}
          currency={shop.currency}
          viewOf={choice.viewOf}
          onPress={choice.press}
          spotlight={choice.spotlight}
        />
      </View>
    </Screen>
  );
}

export function SeatMapScreen(props: SeatMapScreenProps): ReactNode {
  const t = useStrings();
  const { shop, flightId, back } = props;
  const on = shop.flights.find(({ flight, closed }) => flight.flightId === flightId && !closed);
  const seating = on && seatingOf(shop, shop.choices, on);
  const first = on?.travellers.find(({ type }) => type !== 'infant');
  if (on && seating && first) return <Chooser {...props} on={on} seating={seating} first={first} />;
  return (
    <Screen title={t('seats')} back={back}>
      <EmptyState icon={Armchair} title={t('noSeatMap')} message={t('seatsAtCheckIn')}>
        <Button label={t('done')} onPress={() => goBack(back)} />
      </EmptyState>
    </Screen>
  );
}

const useStyles = makeStyles((colors) => ({
  sitters: { gap: space.sm },
  sitter: {
    minHeight: TARGET,
    minWidth: 84,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.md,
    backgroundColor: colors.sunken,
    outlineOffset: -3,
  },
  chosen: { backgroundColor: colors.action },
  legend: { columnGap: space.md, padding: space.sm, borderBottomWidth: 1, borderBottomColor: colors.line },
  key: { fontSize: 12, lineHeight: 16 },
  cabin: { flex: 1 },
}));
