import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useAirline } from '@/data';
import { Notice } from '@/ui';
import { FlightExtras } from './flight-extras';
import { personIn, type Shop } from './shop';
import { useStrings } from './strings';

export function ExtrasList({
  shop,
  onOpenSeats,
}: {
  shop: Shop;
  onOpenSeats: (flightId: string) => void;
}): ReactNode {
  const t = useStrings();
  const { childUnder } = useAirline().policy.ages;
  const family = shop.flights.some(
    ({ travellers, closed }) => !closed && travellers.some(({ type }) => type === 'child'),
  );
  const lost = shop.lostSeats.map(({ seatCode, passengerId }) =>
    t('seatLost', { code: seatCode ?? '', name: personIn(shop, passengerId).firstName }),
  );
  return (
    <>
      {lost[0] && <Notice tone="warn" message={lost.join(' ')} />}
      {family && (
        <Notice
          tone="accent"
          icon={Users}
          title={t('familyTitle')}
          message={t('family', { age: childUnder })}
        />
      )}
      {shop.flights.map((on) => (
        <FlightExtras key={on.flight.flightId} shop={shop} on={on} onOpenSeats={onOpenSeats} />
      ))}
    </>
  );
}
