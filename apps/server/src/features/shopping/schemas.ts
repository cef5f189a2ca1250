import { calendarDate } from '@airline/airline-contract/basics';
import { fare, flightServices, offer } from '@airline/airline-contract/offers';
import { z } from 'zod';
import { typed } from '../../infra/http/validation.ts';
import { flightSchema } from '../flights/index.ts';

const MAX_CALENDAR_DAYS = 62;

const airport = typed(
  20,
  'airport_invalid',
  (text) => /^[A-Z]{3}$/.exec(text.trim().toUpperCase())?.[0] ?? null,
);
const count = z.coerce.number<number>().int().min(0).max(99);

const route = z
  .object({ origin: airport, destination: airport })
  .refine(({ origin, destination }) => origin !== destination, {
    path: ['destination'],
    error: 'same_airport',
  });

export const offersQuery = route.safeExtend({
  date: calendarDate,
  adults: count.default(1),
  children: count.default(0),
  infants: count.default(0),
});

export const lowestFaresQuery = route.safeExtend({
  from: calendarDate,
  days: count.min(1).max(MAX_CALENDAR_DAYS).default(7),
});

export const offerSchema = offer
  .extend({ slices: z.array(z.object({ fare, flights: z.array(flightSchema) })) })
  .meta({ id: 'Offer' });

export const servicesSchema = z.object({
  services: z.array(flightServices.meta({ id: 'FlightServices' })),
});
