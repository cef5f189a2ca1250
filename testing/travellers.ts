import { randomUUID } from 'node:crypto';
import { HOUR, MINUTE, utcTime, type Instant } from '@airline/domain/time';
import { Factory } from 'fishery';
import { httpClient } from './http.ts';

export const newAccount = Factory.define<Record<'email' | 'password' | 'firstName' | 'lastName', string>>(
  () => ({
    email: `traveller-${randomUUID().slice(0, 8)}@example.com`,
    password: 'three green suitcases',
    firstName: 'Kari',
    lastName: 'Nordmann',
  }),
);

export const passenger = Factory.define<Record<'firstName' | 'lastName' | 'dateOfBirth', string>>(() => ({
  firstName: 'Kari',
  lastName: 'Nordmann',
  dateOfBirth: '1985-04-12',
}));

const firstNumber = Math.floor(Math.random() * 4000);

/** A flight that the timetable lacks and no other test uses. */
export const flight = Factory.define<
  { flightNumber: string; origin: string; destination: string; schedDep: string; schedArr: string },
  { now: Instant; inHours: number; lastsHours: number }
>(({ sequence, transientParams: { now = Date.now(), inHours = 23, lastsHours = 1 } }) => {
  const departure = Math.floor((now + inHours * HOUR) / MINUTE) * MINUTE;
  return {
    flightNumber: `XY${5000 + ((firstNumber + sequence) % 4999)}`,
    origin: 'OSL',
    destination: 'BGO',
    schedDep: utcTime(departure),
    schedArr: utcTime(departure + lastsHours * HOUR),
  };
});

export type Traveller = Awaited<ReturnType<typeof signUp>>;

/** A new account, with a client that is signed in as it. */
export async function signUp(url: string, details: Partial<ReturnType<typeof newAccount.build>> = {}) {
  const account = newAccount.build(details);
  const tokens = await httpClient(url).ok('POST', '/v1/accounts', account);
  return { ...account, tokens, ...httpClient(url, tokens.access_token) };
}

export interface TripPlan {
  passengers?: object[];
  /** Each is one flight, 23 hours away from Oslo to Bergen unless it says otherwise. */
  flights?: (Partial<ReturnType<typeof flight.build>> & {
    inHours?: number;
    lastsHours?: number;
    operatedBy?: object;
  })[];
  /** Whatever else the sandbox's booking control takes, such as `contact` or `fare`. */
  [more: string]: unknown;
}

/** Sells a booking at the sandbox airline, as if elsewhere. */
export async function sellBooking(
  sandbox: { url: string; key: string },
  plan: TripPlan = {},
  now: Instant = Date.now(),
) {
  const { passengers = [{}], flights = [{}], ...more } = plan;
  const party = passengers.map((each) => passenger.build(each));
  const segments = flights.map(({ inHours, lastsHours, ...given }) =>
    flight.build(given, { transient: { now, inHours, lastsHours } }),
  );
  const sold = await httpClient(sandbox.url, sandbox.key).ok('POST', '/sandbox/bookings', {
    passengers: party,
    segments,
    ...more,
  });
  return {
    bookingRef: sold.bookingRef as string,
    bookingId: sold.bookingId as string,
    lastName: party[0]!.lastName,
  };
}
