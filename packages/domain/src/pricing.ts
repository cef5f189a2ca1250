import { passengerTypeOn, type PassengerType } from './ages.ts';
import { inSlot, listPriceOf, type ExtraChoice, type FlightServices, type OwnedExtra } from './extras.ts';
import { flightIdOf, type FlightKey } from './flight.ts';
import { sumOf } from './money.ts';
import type { AgePolicy } from './policy.ts';
import type { CalendarDate } from './time.ts';
import type { AncillaryKind } from './trip.ts';

/** For one passenger of each type, taxes included. */
export type FarePrices = Record<PassengerType, number>;

export interface PricedOffer {
  slices: readonly { fare: { name: string }; flights: readonly FlightKey[] }[];
  prices: FarePrices;
}

export interface PriceLine {
  kind: 'fare' | 'change' | AncillaryKind;
  passengerId: string | null;
  passengerType: PassengerType | null;
  flightIds: string[];
  fareName: string | null;
  seatCode: string | null;
  quantity: number;
  /** For one. */
  priceMinor: number;
}

/** A new booking has offers and passengers. Extras for an existing one have what it already owns. */
export interface Basket {
  offers?: readonly PricedOffer[];
  passengers?: readonly { id: string; dateOfBirth: CalendarDate }[];
  extras: readonly ExtraChoice[];
  services: readonly FlightServices[];
  owned?: readonly OwnedExtra[];
}

export function totalOf(lines: readonly Pick<PriceLine, 'priceMinor' | 'quantity'>[]): number {
  return sumOf(lines, (line) => line.priceMinor * line.quantity);
}

/** What a search result costs the party, before anyone's birth date is known. */
export function partyPrice(
  prices: FarePrices,
  party: { adults: number; children: number; infants: number },
): number {
  return prices.adult * party.adults + prices.child * party.children + prices.infant * party.infants;
}

/** What was paid for the old seat counts towards the new one. Moving to a cheaper seat refunds nothing. */
export function seatChangePrice(listPriceMinor: number, paidMinor: number): number {
  return Math.max(0, listPriceMinor - paidMinor);
}

/** An offer has one price, so a birthday during it counts for all of it: whoever turns two needs a seat. */
function fareLines(offer: PricedOffer, passengers: Basket['passengers'] = [], ages: AgePolicy): PriceLine[] {
  const flights = offer.slices.flatMap((slice) => slice.flights);
  const lastDate = flights.reduce((latest, { date }) => (date > latest ? date : latest), '');
  return passengers.map(({ id, dateOfBirth }) => {
    const passengerType = passengerTypeOn(dateOfBirth, lastDate, ages);
    return {
      kind: 'fare',
      passengerId: id,
      passengerType,
      flightIds: flights.map(flightIdOf),
      fareName: [...new Set(offer.slices.map((slice) => slice.fare.name))].join(' / '),
      seatCode: null,
      quantity: 1,
      priceMinor: offer.prices[passengerType],
    };
  });
}

function extraLines(choice: ExtraChoice, { services, owned = [] }: Basket): PriceLine[] {
  const listPrice = listPriceOf(choice, services);
  if (listPrice === null || choice.quantity === 0) return [];
  const { kind, passengerId, flightId, seatCode, quantity } = choice;
  const priceMinor = kind === 'seat' ? seatChangePrice(listPrice, totalOf(inSlot(owned, choice))) : listPrice;
  return [
    {
      kind,
      passengerId,
      passengerType: null,
      flightIds: [flightId],
      fareName: null,
      seatCode,
      quantity,
      priceMinor,
    },
  ];
}

/** An extra that is not on sale gets no line; `extrasProblem` is what refuses it. */
export function priceBasket(basket: Basket, ages: AgePolicy): { lines: PriceLine[]; totalMinor: number } {
  const lines = [
    ...(basket.offers ?? []).flatMap((offer) => fareLines(offer, basket.passengers, ages)),
    ...basket.extras.flatMap((choice) => extraLines(choice, basket)),
  ];
  return { lines, totalMinor: totalOf(lines) };
}
