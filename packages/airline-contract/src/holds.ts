import { PASSENGER_TYPES } from '@airline/domain/ages';
import { ANCILLARY_KINDS } from '@airline/domain/trip';
import { z } from 'zod';
import { amountMinor, currency, flightId, id, seatCode, time } from './basics.ts';
import { contact, person } from './bookings.ts';
import { offer } from './offers.ts';

export const serviceRequest = z.object({
  kind: z.enum(ANCILLARY_KINDS),
  passengerId: id,
  flightId,
  seatCode: seatCode.nullable(),
  quantity: z.int().min(1).max(99).describe('Bags to add to those already bought; otherwise 1.'),
});
export type ServiceRequest = z.infer<typeof serviceRequest>;

const services = z.array(serviceRequest).max(1000);

export const holdRequest = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('booking'),
    offerIds: z.array(offer.shape.id).min(1).max(6),
    passengers: z
      .array(person)
      .min(1)
      .max(99)
      .describe('Their ids last for this request; the booking has its own.'),
    contact,
    services,
  }),
  z.object({ kind: z.literal('extras'), bookingId: id, services: services.min(1) }),
  z.object({ kind: z.literal('change'), bookingId: id, alternativeId: offer.shape.id }),
]);
export type HoldRequest = z.infer<typeof holdRequest>;

export const priceLine = z.object({
  kind: z.enum(['fare', 'change', ...ANCILLARY_KINDS]),
  passengerId: id.nullable(),
  passengerType: z.enum(PASSENGER_TYPES).nullable(),
  flightIds: z.array(flightId).min(1),
  fareName: z.string().nullable(),
  seatCode: seatCode.nullable(),
  quantity: z.int().min(1),
  priceMinor: amountMinor.describe('For one. A new seat costs its price less what was paid for the old one.'),
});
export type PriceLine = z.infer<typeof priceLine>;

export const hold = z.object({
  id,
  status: z.enum(['held', 'booked', 'released', 'expired']),
  expiresAt: time,
  lines: z.array(priceLine),
  totalMinor: amountMinor.describe("The sum of the lines, at today's prices. It is fixed from here on."),
  currency,
  bookingId: id.nullable(),
});
export type Hold = z.infer<typeof hold>;
