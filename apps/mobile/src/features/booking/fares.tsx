import type { Fare } from '@airline/domain/trip';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useAirline } from '@/data';
import { useFormat } from '@/i18n';
import { Card, Column, Icon, makeStyles, radius, Row, Sheet, space, Text, Touchable } from '@/ui';
import type { Offer } from './draft';
import { useStrings } from './strings';

const FEW_SEATS = 5;

export function fareOf(offer: Offer): Fare | undefined {
  return offer.slices[0]?.fare;
}

interface FareTileProps {
  offer: Offer;
  /** Names the flight for screen readers. */
  flight: string;
  chosen: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function FareTile({ offer, flight, chosen, disabled, onPress }: FareTileProps): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const styles = useStyles();
  const fare = fareOf(offer);
  if (!fare) return null;
  const price = format.money(offer.prices.adult, offer.currency);
  const unchecked = t(fare.cabinBags > 0 ? 'noBagShort' : 'noCabinBag');
  const bags = fare.checkedBags > 0 ? t('bagsShort', { count: fare.checkedBags }) : unchecked;
  const gist = [bags, fare.seatIncluded && t('seatShort'), fare.refundFeeMinor === 0 && t('refundShort')];
  const includes = gist.filter(Boolean).join(', ');
  const scarce =
    offer.seatsLeft !== null && offer.seatsLeft <= FEW_SEATS && t('seatsLeft', { seats: offer.seatsLeft });
  const ink = (tone: 'text' | 'muted' | 'warn') => (chosen ? 'onAction' : tone);
  return (
    <Touchable
      aria-label={[fare.name, price, includes, scarce, flight].filter(Boolean).join(', ')}
      accessibilityState={{ selected: chosen }}
      {...{ 'aria-pressed': chosen }}
      disabled={disabled}
      onPress={onPress}
      style={[styles.tile, chosen && styles.chosen]}
    >
      <Text variant="overline" tone={ink('muted')}>
        {fare.name}
      </Text>
      <Text variant="strong" tone={ink('text')} tabular style={styles.price}>
        {price}
      </Text>
      <Text tone={ink('muted')} style={styles.small}>
        {includes}
      </Text>
      {scarce && (
        <Text tone={ink('warn')} style={styles.small}>
          {scarce}
        </Text>
      )}
    </Touchable>
  );
}

export function FareSheet({
  fares,
  currency,
  onClose,
}: {
  fares: Fare[];
  currency: string;
  onClose: () => void;
}): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const { offers } = useAirline();
  const feeTerm = (kind: 'change' | 'refund', feeMinor: number | null): [boolean, string] => [
    feeMinor !== null,
    feeMinor
      ? t(`${kind}Fee`, { fee: format.money(feeMinor, currency) })
      : t(feeMinor === 0 ? `${kind}Free` : `${kind}None`),
  ];
  const termsOf = (fare: Fare): [boolean, string][] => [
    [fare.cabinBags > 0, fare.cabinBags > 0 ? t('cabinBags', { count: fare.cabinBags }) : t('noCabinBag')],
    [
      fare.checkedBags > 0,
      fare.checkedBags > 0 ? t('checkedBags', { count: fare.checkedBags }) : t('noCheckedBag'),
    ],
    [fare.seatIncluded, t(fare.seatIncluded ? 'seatIncluded' : 'seatExtra')],
    ...(offers.includes('fast_track') && fare.fastTrackIncluded
      ? [[true, t('fastTrack')] as [boolean, string]]
      : []),
    feeTerm('change', fare.changeFeeMinor),
    feeTerm('refund', fare.refundFeeMinor),
  ];
  return (
    <Sheet visible title={t('whatFaresInclude')} onClose={onClose}>
      {fares.map((fare) => (
        <Card key={fare.code}>
          <Text variant="heading" heading={3}>
            {fare.name}
          </Text>
          <Column gap="xs">
            {termsOf(fare).map(([included, term]) => (
              <Row key={term}>
                <Icon icon={included ? Check : X} size={16} tone={included ? 'good' : 'muted'} />
                <Text variant="caption" tone={included ? 'text' : 'muted'}>
                  {term}
                </Text>
              </Row>
            ))}
          </Column>
        </Card>
      ))}
    </Sheet>
  );
}

const useStyles = makeStyles((colors) => ({
  tile: {
    flexGrow: 1,
    flexBasis: 84,
    minWidth: 84,
    gap: space.xxs,
    paddingHorizontal: 10,
    paddingVertical: 10,
    borderRadius: radius.md,
    backgroundColor: colors.sunken,
  },
  chosen: { backgroundColor: colors.action },
  price: { fontSize: 15, letterSpacing: -0.2 },
  small: { fontSize: 12, lineHeight: 16 },
}));
