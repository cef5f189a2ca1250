import { bagsLeft, quantityOf, type ExtraChoice } from '@airline/domain/extras';
import { fullName } from '@airline/domain/trip';
import type { ReactNode } from 'react';
import { useAirline } from '@/data';
import { useFormat } from '@/i18n';
import { Button, Card, Checkbox, Sheet, Stepper, Text } from '@/ui';
import { personIn, servicesOf, type Shop, type ShopFlight } from './shop';
import { useStrings } from './strings';

interface ExtraSheetProps {
  shop: Shop;
  on: ShopFlight;
  priceMinor: number;
  onClose: () => void;
}

function extra(kind: ExtraChoice['kind'], on: ShopFlight, passengerId: string, quantity = 1): ExtraChoice {
  return { kind, passengerId, flightId: on.flight.flightId, seatCode: null, quantity };
}

export function BagSheet({ shop, on, priceMinor, onClose }: ExtraSheetProps): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const { policy } = useAirline();
  const chosen = (passengerId: string): number => quantityOf(shop.choices, extra('bag', on, passengerId));
  const selling = shop.flights.filter(
    ({ flight, closed }) => !closed && servicesOf(shop, flight.flightId)?.bagPriceMinor != null,
  );
  const everywhere = selling.flatMap((each) =>
    each.travellers.map(({ passengerId }) => {
      const bags = extra('bag', each, passengerId);
      return { ...bags, quantity: Math.min(chosen(passengerId), bagsLeft(shop.owned, bags, policy)) };
    }),
  );
  const differs = everywhere.some((bags) => quantityOf(shop.choices, bags) < bags.quantity);
  const copy = (): void => {
    shop.choose(everywhere);
    onClose();
  };
  const footer = (
    <>
      {differs && <Button variant="secondary" label={t('sameBags')} onPress={copy} />}
      <Button label={t('done')} onPress={onClose} />
    </>
  );
  return (
    <Sheet visible title={t('bags')} onClose={onClose} footer={footer}>
      <Text tone="muted">
        {on.fare.checkedBags > 0 ? t('fareHasBags', { count: on.fare.checkedBags }) : t('fareHasNoBag')}{' '}
        {t('bagTerms', { price: format.money(priceMinor, shop.currency), max: policy.maxExtraBags })}
      </Text>
      <Card>
        {on.travellers.map(({ passengerId }) => {
          const bags = extra('bag', on, passengerId);
          const bought = quantityOf(shop.owned, bags);
          return (
            <Stepper
              key={passengerId}
              label={fullName(personIn(shop, passengerId))}
              description={bought > 0 ? t('bagsBought', { count: bought }) : undefined}
              value={chosen(passengerId)}
              max={bagsLeft(shop.owned, bags, policy)}
              onChange={(quantity) => shop.choose([{ ...bags, quantity }])}
            />
          );
        })}
      </Card>
    </Sheet>
  );
}

export function FastTrackSheet({ shop, on, priceMinor, onClose }: ExtraSheetProps): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const terms = { airport: on.flight.originAirport.name, price: format.money(priceMinor, shop.currency) };
  return (
    <Sheet
      visible
      title={t('fastTrack')}
      onClose={onClose}
      footer={<Button label={t('done')} onPress={onClose} />}
    >
      <Text tone="muted">{t('fastTrackTerms', terms)}</Text>
      <Card>
        {on.travellers.map(({ passengerId, type }) => {
          const slot = extra('fast_track', on, passengerId);
          const bought = quantityOf(shop.owned, slot) > 0;
          return (
            type !== 'infant' && (
              <Checkbox
                key={passengerId}
                label={fullName(personIn(shop, passengerId))}
                description={bought ? t('onBooking') : undefined}
                checked={bought || quantityOf(shop.choices, slot) > 0}
                disabled={bought}
                onChange={(checked) => shop.choose([{ ...slot, quantity: Number(checked) }])}
              />
            )
          );
        })}
      </Card>
    </Sheet>
  );
}
