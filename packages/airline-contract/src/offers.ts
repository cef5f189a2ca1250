import { SEAT_STATUSES, type SeatMap } from '@airline/domain/seat-map';
import type { Fare } from '@airline/domain/trip';
import { z } from 'zod';
import { airportCode, amountMinor, calendarDate, currency, flightId, id, seatCode, time } from './basics.ts';
import { flightRecord } from './flights.ts';

export const fare = z.object({
  code: z.string(),
  name: z.string(),
  cabin: z.string(),
  checkedBags: z.int().min(0),
  cabinBags: z.int().min(0),
  seatIncluded: z.boolean(),
  fastTrackIncluded: z.boolean(),
  changeFeeMinor: amountMinor
    .nullable()
    .describe('Per paying passenger. Null where changes are not allowed.'),
  refundFeeMinor: amountMinor.nullable().describe('Per paying passenger. Null where there is no refund.'),
}) satisfies z.ZodType<Fare>;

export const offerSearch = z.object({
  origin: airportCode,
  destination: airportCode,
  date: calendarDate,
  adults: z.int().min(1).max(99),
  children: z.int().min(0).max(99),
  infants: z.int().min(0).max(99),
});
export type OfferSearch = z.infer<typeof offerSearch>;

export const farePrices = z
  .object({ adult: amountMinor, child: amountMinor, infant: amountMinor })
  .describe('For one passenger of each type, taxes included.');

export const offer = z.object({
  id: z.string().regex(/^[\w.~-]{1,400}$/),
  slices: z.array(z.object({ fare, flights: z.array(flightRecord).min(1) })).min(1),
  prices: farePrices,
  currency,
  seatsLeft: z.int().min(0).nullable(),
  expiresAt: time.nullable(),
});
export type Offer = z.infer<typeof offer>;

export const lowestFare = z.object({
  date: calendarDate,
  amountMinor: amountMinor.nullable().describe('For one adult. Null when nothing is on sale.'),
});

const seat = z.object({
  code: seatCode,
  status: z.enum(SEAT_STATUSES).describe("Held seats, and the booking's own, are taken."),
  extraLegroom: z.boolean(),
  priceMinor: amountMinor,
  lapInfant: z.boolean().describe("Another booking's infant is on a lap here."),
});

export const seatMap = z.object({
  aircraft: z.string(),
  cabins: z.array(
    z.object({
      name: z.string(),
      deck: z.int(),
      rows: z.array(
        z.object({
          number: z.int(),
          exit: z.boolean(),
          overWing: z.boolean(),
          blocks: z.array(z.array(seat.nullable())).describe('Runs of seats between aisles. Null is a gap.'),
        }),
      ),
    }),
  ),
}) satisfies z.ZodType<SeatMap>;

/** What is on sale with one flight. Null means that it is not. */
export const flightServices = z.object({
  flightId,
  seatMap: seatMap.nullable(),
  bagPriceMinor: amountMinor.nullable(),
  fastTrackPriceMinor: amountMinor.nullable(),
});
export type FlightServices = z.infer<typeof flightServices>;

export const alternative = z.object({
  id: offer.shape.id,
  sliceId: id,
  flights: z.array(flightRecord).min(1).describe("In place of the slice's flights that have not left."),
  reason: z.enum(['disruption', 'choice']),
  costMinor: amountMinor.describe(
    'For the whole party: fees and the difference in fare. 0 after a disruption.',
  ),
  currency,
});
export type Alternative = z.infer<typeof alternative>;
