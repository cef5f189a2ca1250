import type { Traveller } from '@airline/domain/ages';
import {
  bagsLeft,
  inSlot,
  listPriceOf,
  quantityOf,
  type ExtraChoice,
  type FlightServices,
  type NoExtrasReason,
  type OwnedExtra,
} from '@airline/domain/extras';
import type { Flight } from '@airline/domain/flight';
import type { Policy } from '@airline/domain/policy';
import { withSeatsFreed } from '@airline/domain/seat-places';
import { seatRefusal, type SeatAssignment, type Seating } from '@airline/domain/seat-rules';
import type { Fare } from '@airline/domain/trip';

export interface ShopFlight {
  flight: Flight;
  fare: Fare;
  travellers: Traveller[];
  closed: NoExtrasReason | null;
}

/** What one party can buy, in a new booking or on a trip. */
export interface Stock {
  flights: ShopFlight[];
  people: { id: string; firstName: string; lastName: string }[];
  services: FlightServices[];
  owned: OwnedExtra[];
  currency: string;
}

export interface Shop extends Stock {
  choices: ExtraChoice[];
  /** Seats that were chosen and can no longer be had. */
  lostSeats: ExtraChoice[];
  /** Replaces the choices in the same slots. A quantity of 0 empties one. */
  choose: (changes: ExtraChoice[]) => void;
}

export function personIn(stock: Stock, passengerId: string): { firstName: string; lastName: string } {
  return stock.people.find(({ id }) => id === passengerId) ?? { firstName: '', lastName: '' };
}

export function servicesOf(stock: Stock, flightId: string): FlightServices | undefined {
  return stock.services.find((services) => services.flightId === flightId);
}

/** A later extra wins, so pass what is owned before what is chosen. */
export function seatsIn(extras: readonly ExtraChoice[], flightId: string): SeatAssignment {
  return Object.fromEntries(
    extras.flatMap((extra) =>
      extra.seatCode && extra.flightId === flightId ? [[extra.passengerId, extra.seatCode]] : [],
    ),
  );
}

export function seatingOf(stock: Stock, choices: readonly ExtraChoice[], on: ShopFlight): Seating | null {
  const { flightId } = on.flight;
  const map = servicesOf(stock, flightId)?.seatMap;
  return map
    ? { map, travellers: on.travellers, seats: seatsIn([...stock.owned, ...choices], flightId) }
    : null;
}

export function withHeldSeatsFreed(
  services: FlightServices[],
  held: readonly ExtraChoice[] = [],
): FlightServices[] {
  return services.map((each) => {
    const codes = Object.values(seatsIn(held, each.flightId));
    return each.seatMap && codes.length > 0
      ? { ...each, seatMap: withSeatsFreed(each.seatMap, codes) }
      : each;
  });
}

function canBeHad(choice: ExtraChoice, others: ExtraChoice[], stock: Stock, policy: Policy): boolean {
  const on = stock.flights.find(({ flight }) => flight.flightId === choice.flightId);
  const traveller = on?.travellers.find(({ passengerId }) => passengerId === choice.passengerId);
  if (!on || !traveller || on.closed) return false;
  if (choice.seatCode) {
    const seating = seatingOf(stock, others, on);
    return seating !== null && seatRefusal(seating, traveller, choice.seatCode) === null;
  }
  const room =
    choice.kind === 'bag' ? bagsLeft(stock.owned, choice, policy) : 1 - quantityOf(stock.owned, choice);
  return choice.quantity <= room && listPriceOf(choice, stock.services) !== null;
}

/** Saved choices outlive a change of flight, of birth date or of the cabin, so they are held against the stock each time. */
export function openShop(
  stock: Stock,
  saved: readonly ExtraChoice[],
  save: (choices: ExtraChoice[]) => void,
  policy: Policy,
): Shop {
  const choices = saved.filter((choice) => canBeHad(choice, [...saved], stock, policy));
  const lostSeats = saved.filter(
    (choice) =>
      choice.seatCode &&
      !choices.includes(choice) &&
      inSlot(stock.owned, choice)[0]?.seatCode !== choice.seatCode &&
      stock.flights.some(({ flight }) => flight.flightId === choice.flightId) &&
      stock.people.some(({ id }) => id === choice.passengerId),
  );
  const choose = (changes: ExtraChoice[]): void =>
    save([
      ...choices.filter((choice) => inSlot(changes, choice).length === 0),
      ...changes.filter(({ quantity }) => quantity > 0),
    ]);
  return { ...stock, choices, lostSeats, choose };
}
