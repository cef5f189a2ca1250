import { ownedExtrasOf, sellingFlightOf, whyNoExtras } from '@airline/domain/extras';
import { priceBasket } from '@airline/domain/pricing';
import type { Trip } from '@airline/domain/trip';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { api, unwrap, useAirline, useNow, useOnline, useStored } from '@/data';
import { NeedsConnection, TripGate } from '@/features/itinerary';
import { TotalBar, useCheckout } from '@/features/payment';
import { Button, Notice, Screen } from '@/ui';
import { ExtrasList } from './extras-list';
import { SeatMapScreen } from './seat-map-screen';
import type { Shop } from './shop';
import { ShopGate } from './shop-gate';
import { useStrings } from './strings';
import { tripChoices } from './trip-choices';

interface TripShopProps {
  trip: Trip;
  children: (shop: Shop, totalMinor: number) => ReactNode;
}

function TripShop({ trip, children }: TripShopProps): ReactNode {
  const t = useStrings();
  const now = useNow();
  const { ages } = useAirline().policy;
  const saved = useStored(tripChoices);
  const flights = trip.slices.flatMap(({ id, fare }) =>
    trip.segments
      .filter(({ sliceId }) => sliceId === id)
      .map((flight) => ({
        flight,
        fare,
        travellers: flight.travellers,
        closed: whyNoExtras(sellingFlightOf(flight), now),
      })),
  );
  const fetch = async (): Promise<Shop['services']> =>
    (await unwrap(api.GET('/v1/trips/{id}/services', { params: { path: { id: trip.id } } }))).services;
  return (
    <ShopGate
      stock={{ flights, people: trip.passengers, owned: ownedExtrasOf(trip), currency: trip.currency }}
      services={{ key: [trip.id, trip.lastSyncedAt], fetch }}
      saved={saved?.tripId === trip.id ? saved.choices : []}
      save={(choices) => void tripChoices.set({ tripId: trip.id, choices })}
      frame={(state) => (
        <Screen title={t('title')} subtitle={trip.bookingRef} back={`/trips/${trip.id}`}>
          {state}
        </Screen>
      )}
    >
      {(shop) => children(shop, priceBasket({ ...shop, extras: shop.choices }, ages).totalMinor)}
    </ShopGate>
  );
}

function TripExtras({ trip, shop, totalMinor }: { trip: Trip; shop: Shop; totalMinor: number }): ReactNode {
  const t = useStrings();
  const online = useOnline();
  const checkout = useCheckout();
  const extras = shop.choices;
  const footer = (
    <>
      {checkout.error && <Notice tone="bad" message={checkout.error} />}
      <TotalBar totalMinor={totalMinor} currency={shop.currency}>
        <Button
          label={t(extras[0] && totalMinor === 0 ? 'confirmFree' : 'toPayment')}
          loading={checkout.busy}
          disabled={!online || extras.length === 0}
          onPress={() =>
            checkout.start({ kind: 'extras', tripId: trip.id, extras, expectedTotalMinor: totalMinor })
          }
        />
      </TotalBar>
    </>
  );
  return (
    <Screen title={t('title')} subtitle={trip.bookingRef} back={`/trips/${trip.id}`} footer={footer}>
      <NeedsConnection />
      <ExtrasList
        shop={shop}
        onOpenSeats={(flight) => router.push(`/trips/${trip.id}/seats?flight=${flight}`)}
      />
    </Screen>
  );
}

export function TripExtrasScreen(): ReactNode {
  const t = useStrings();
  return (
    <TripGate title={t('title')}>
      {(trip) => (
        <TripShop trip={trip}>
          {(shop, totalMinor) => <TripExtras trip={trip} shop={shop} totalMinor={totalMinor} />}
        </TripShop>
      )}
    </TripGate>
  );
}

export function TripSeatsScreen(): ReactNode {
  const t = useStrings();
  const { flight = '' } = useLocalSearchParams<{ flight?: string }>();
  return (
    <TripGate title={t('seats')}>
      {(trip) => (
        <TripShop trip={trip}>
          {(shop, totalMinor) => (
            <SeatMapScreen
              shop={shop}
              flightId={flight}
              totalMinor={totalMinor}
              back={`/trips/${trip.id}/extras`}
            />
          )}
        </TripShop>
      )}
    </TripGate>
  );
}
