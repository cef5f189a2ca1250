import { travellersOn } from '@airline/domain/ages';
import { tidyEmail, tidyPhone } from '@airline/domain/contact-details';
import { priceBasket } from '@airline/domain/pricing';
import { localDate } from '@airline/domain/time';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { guestApi, unwrap, useAirline, useOnline, useStored } from '@/data';
import { ExtrasList, SeatMapScreen, ShopGate, type Shop } from '@/features/extras';
import { NeedsConnection, SignedIn } from '@/features/itinerary';
import { TotalBar, useCheckout } from '@/features/payment';
import { Button, Notice, Screen } from '@/ui';
import { draft, flightDatesOf, useChosenOffers, type Offer } from './draft';
import { passengersOf, peopleFor, type PartyForm, type Passenger } from './party-form';
import { Steps } from './steps';
import { useStrings } from './strings';

interface Basket {
  shop: Shop;
  offers: Offer[];
  passengers: Passenger[];
  party: PartyForm;
  totalMinor: number;
}

async function servicesOf(offers: readonly Offer[]): Promise<Shop['services']> {
  const answers = offers.map(({ id: offerId }) =>
    unwrap(guestApi.GET('/v1/offers/{offerId}/services', { params: { path: { offerId } } })),
  );
  return (await Promise.all(answers)).flatMap(({ services }) => services);
}

function BookingShop({ children }: { children: (basket: Basket) => ReactNode }): ReactNode {
  const t = useStrings();
  const {
    policy: { ages },
    currency,
  } = useAirline();
  const offers = useChosenOffers();
  const { counts } = useStored(draft.search);
  const party = useStored(draft.party);
  const saved = useStored(draft.extras);
  if (!offers) return <Redirect href="/book" />;
  const people = peopleFor(counts, party?.people ?? []);
  if (!party?.checked || people.some(({ dateOfBirth }) => !dateOfBirth))
    return <Redirect href="/book/passengers" />;

  const passengers = passengersOf(people, flightDatesOf(offers)[0] ?? '', ages);
  const flights = offers
    .flatMap(({ slices }) => slices)
    .flatMap(({ fare, flights: legs }) =>
      legs.map((flight) => ({
        flight,
        fare,
        travellers: travellersOn(passengers, localDate(flight.schedDep), ages),
        closed: flight.operatedBy ? ('partner_flight' as const) : null,
      })),
    );
  return (
    <SignedIn title={t('extras')} message={t('signInToBook')}>
      <ShopGate
        stock={{ flights, people: passengers, owned: [], currency }}
        services={{ key: offers.map(({ id }) => id), fetch: () => servicesOf(offers) }}
        saved={saved}
        save={(choices) => void draft.extras.set(choices)}
        frame={(state) => (
          <Screen title={t('extras')} back="/book/passengers" header={<Steps current="extras" />}>
            {state}
          </Screen>
        )}
      >
        {(shop) => {
          const { totalMinor } = priceBasket(
            { offers, passengers, extras: shop.choices, services: shop.services },
            ages,
          );
          return children({ shop, offers, passengers, party, totalMinor });
        }}
      </ShopGate>
    </SignedIn>
  );
}

function Extras({ shop, offers, passengers, party, totalMinor }: Basket): ReactNode {
  const t = useStrings();
  const online = useOnline();
  const checkout = useCheckout();
  const order = (): void =>
    checkout.start({
      kind: 'booking',
      offerIds: offers.map(({ id }) => id),
      passengers,
      contact: { email: tidyEmail(party.email), phone: tidyPhone(party.phone) },
      extras: shop.choices,
      expectedTotalMinor: totalMinor,
    });
  const fareGone = ['sold_out', 'offer_expired', 'flight_cancelled'].includes(checkout.errorCode ?? '');
  const chooseAgain = { label: t('chooseAgain'), onPress: () => router.dismissTo('/book/flights') };
  const footer = (
    <>
      {checkout.error && (
        <Notice tone="bad" message={checkout.error} action={fareGone ? chooseAgain : undefined} />
      )}
      <TotalBar totalMinor={totalMinor} currency={shop.currency}>
        <Button label={t('continue')} loading={checkout.busy} disabled={!online} onPress={order} />
      </TotalBar>
    </>
  );
  return (
    <Screen title={t('extras')} back="/book/passengers" header={<Steps current="extras" />} footer={footer}>
      <NeedsConnection />
      <ExtrasList shop={shop} onOpenSeats={(flight) => router.push(`/book/seats?flight=${flight}`)} />
    </Screen>
  );
}

export function BookingExtrasScreen(): ReactNode {
  return <BookingShop>{(basket) => <Extras {...basket} />}</BookingShop>;
}

export function BookingSeatsScreen(): ReactNode {
  const { flight = '' } = useLocalSearchParams<{ flight?: string }>();
  return (
    <BookingShop>
      {({ shop, totalMinor }) => (
        <SeatMapScreen shop={shop} flightId={flight} totalMinor={totalMinor} back="/book/extras" />
      )}
    </BookingShop>
  );
}
