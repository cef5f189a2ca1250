import type { ExtraChoice } from '@airline/domain/extras';
import { sumOf } from '@airline/domain/money';
import { priceBasket } from '@airline/domain/pricing';
import { seatPlaces } from '@airline/domain/seat-places';
import { localClock } from '@airline/domain/time';
import Armchair from 'lucide-react-native/icons/armchair';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Luggage from 'lucide-react-native/icons/luggage';
import Zap from 'lucide-react-native/icons/zap';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAirline, useOnline } from '@/data';
import { useFormat } from '@/i18n';
import { Card, Column, Icon, makeStyles, Notice, radius, space, Text, Touchable, type Glyph } from '@/ui';
import { BagSheet, FastTrackSheet } from './extra-sheets';
import { seatsIn, servicesOf, type Shop, type ShopFlight } from './shop';
import { useStrings } from './strings';

interface ExtraRowProps {
  icon: Glyph;
  title: string;
  note: string;
  /** What the choices in this row cost, once there are any. */
  price?: string;
  onPress?: () => void;
}

function ExtraRow({ icon, title, note, price, onPress }: ExtraRowProps): ReactNode {
  const styles = useStyles();
  const online = useOnline();
  const content = (
    <>
      <View style={[styles.tile, price !== undefined && styles.chosen]}>
        <Icon icon={icon} size={22} tone={price ? 'onAction' : 'accent'} />
      </View>
      <Column gap="none" grow>
        <Text variant="strong">{title}</Text>
        <Text variant="caption" tone="muted">
          {note}
        </Text>
      </Column>
      {price && (
        <Text variant="label" tabular>
          {price}
        </Text>
      )}
      <Icon icon={onPress ? ChevronRight : Check} size={18} tone={onPress ? 'muted' : 'good'} />
    </>
  );
  if (!onPress)
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  return (
    <Touchable onPress={onPress} disabled={!online} style={styles.row}>
      {content}
    </Touchable>
  );
}

interface FlightExtrasProps {
  shop: Shop;
  on: ShopFlight;
  onOpenSeats: (flightId: string) => void;
}

/** One flight's card. What the airline does not sell with it is left out. */
export function FlightExtras({ shop, on, onOpenSeats }: FlightExtrasProps): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const styles = useStyles();
  const airline = useAirline();
  const [sheet, setSheet] = useState<'bag' | 'fast_track' | null>(null);
  const { flight, fare } = on;
  const { flightId } = flight;
  const services = on.closed ? undefined : servicesOf(shop, flightId);
  const bagPrice = services?.bagPriceMinor ?? null;
  const fastTrackPrice = airline.offers.includes('fast_track')
    ? (services?.fastTrackPriceMinor ?? null)
    : null;

  const money = (amountMinor: number): string => format.money(amountMinor, shop.currency);
  const here = (extras: ExtraChoice[], kind: ExtraChoice['kind']): ExtraChoice[] =>
    extras.filter((extra) => extra.kind === kind && extra.flightId === flightId);
  const countOf = (kind: ExtraChoice['kind']): number =>
    sumOf(here([...shop.owned, ...shop.choices], kind), ({ quantity }) => quantity);
  const priceOf = (kind: ExtraChoice['kind']): string | undefined => {
    const extras = here(shop.choices, kind);
    const { totalMinor } = priceBasket(
      { extras, services: shop.services, owned: shop.owned },
      airline.policy.ages,
    );
    return extras[0] && (totalMinor > 0 ? money(totalMinor) : t('included'));
  };

  const seatPrices = [...(services?.seatMap ? seatPlaces(services.seatMap).values() : [])]
    .filter(({ seat }) => seat.status === 'free')
    .map(({ seat }) => seat.priceMinor);
  const cheapest = Math.min(...seatPrices);
  const seatOffer = cheapest === 0 ? t('seatsIncluded') : t('from', { price: money(cheapest) });
  const seats = Object.values(seatsIn([...shop.owned, ...shop.choices], flightId)).join(', ');
  const nothing = seatPrices.length === 0 && bagPrice === null && fastTrackPrice === null;
  const close = (): void => setSheet(null);
  const route = t('route', { from: flight.originAirport.city, to: flight.destinationAirport.city });

  return (
    <Card flush role="group" aria-label={route}>
      <Column gap="none" style={styles.heading}>
        <Text variant="heading" heading={2}>
          {route}
        </Text>
        <Text variant="caption" tone="muted" tabular>
          {[
            `${format.date(flight.schedDep)}, ${localClock(flight.schedDep)}`,
            flight.flightNumber,
            fare.name,
          ].join(' · ')}
        </Text>
      </Column>
      {nothing && (
        <View style={styles.nothing}>
          <Notice
            message={t(`closed_${on.closed ?? 'nothing'}`, { airline: flight.operatedBy?.name ?? '' })}
          />
        </View>
      )}
      {seatPrices.length > 0 && (
        <ExtraRow
          icon={Armchair}
          title={t('seats')}
          note={seats || seatOffer}
          price={priceOf('seat')}
          onPress={() => onOpenSeats(flightId)}
        />
      )}
      {bagPrice !== null && (
        <ExtraRow
          icon={Luggage}
          title={t('bags')}
          note={
            countOf('bag') > 0
              ? t('extraBags', { count: countOf('bag') })
              : t(fare.checkedBags > 0 ? 'moreBags' : 'each', {
                  price: money(bagPrice),
                  bags: fare.checkedBags,
                })
          }
          price={priceOf('bag')}
          onPress={() => setSheet('bag')}
        />
      )}
      {fastTrackPrice !== null &&
        (fare.fastTrackIncluded ? (
          <ExtraRow icon={Zap} title={t('fastTrack')} note={t('inFare')} />
        ) : (
          <ExtraRow
            icon={Zap}
            title={t('fastTrack')}
            note={
              countOf('fast_track') > 0
                ? t('passengers', { count: countOf('fast_track') })
                : t('skipQueue', { price: money(fastTrackPrice) })
            }
            price={priceOf('fast_track')}
            onPress={() => setSheet('fast_track')}
          />
        ))}
      {sheet === 'bag' && bagPrice !== null && (
        <BagSheet shop={shop} on={on} priceMinor={bagPrice} onClose={close} />
      )}
      {sheet === 'fast_track' && fastTrackPrice !== null && (
        <FastTrackSheet shop={shop} on={on} priceMinor={fastTrackPrice} onClose={close} />
      )}
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  heading: { padding: space.lg, paddingBottom: space.md },
  nothing: { padding: space.lg, paddingTop: 0 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.line,
    outlineOffset: -3,
  },
  tile: {
    width: 44,
    height: 44,
    borderRadius: radius.md,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentSoft,
  },
  chosen: { backgroundColor: colors.action },
}));
