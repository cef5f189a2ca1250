import {
  ANCILLARY_KINDS,
  ASSISTANCE_KINDS,
  CLAIM_STATUSES,
  REFUND_REASONS,
  TITLES,
  TRAVEL_DOCUMENT_KINDS,
} from '@airline/domain/trip';
import { z } from 'zod';
import {
  amountMinor,
  bookingRef,
  calendarDate,
  countryCode,
  currency,
  id,
  seatCode,
  time,
} from './basics.ts';
import { flightRecord } from './flights.ts';
import { fare } from './offers.ts';

export const contact = z.object({ email: z.string().max(254), phone: z.string().max(30).nullable() });
export const assistance = z.array(z.enum(ASSISTANCE_KINDS)).max(ASSISTANCE_KINDS.length);

export const travelDocument = z.object({
  kind: z.enum(TRAVEL_DOCUMENT_KINDS),
  number: z.string().regex(/^[A-Z\d]{5,20}$/),
  expiry: calendarDate,
  issuedOn: calendarDate.nullable(),
  nationality: countryCode.nullable(),
});
export type TravelDocument = z.infer<typeof travelDocument>;

export const person = z.object({
  id,
  title: z.enum(TITLES).nullable(),
  firstName: z.string().min(1).max(100),
  lastName: z.string().min(1).max(100),
  dateOfBirth: calendarDate,
  lapOf: id
    .nullable()
    .describe('The adult who holds this passenger on the flights where they are an infant.'),
  assistance,
});

export const bookedPassenger = person.extend({
  travelDocument: travelDocument
    .omit({ number: true })
    .extend({ lastThree: z.string().max(3).describe('The whole number never comes back.') })
    .nullable(),
});

export const bookedSegment = z.object({
  id,
  sliceId: id,
  flight: flightRecord,
  ended: z
    .object({ outcome: z.enum(['replaced', 'refunded']), by: z.enum(['disruption', 'choice']), at: time })
    .nullable()
    .describe('Set once the booking no longer holds this flight. A cancelled flight is held until then.'),
});

export const bookedService = z.object({
  id,
  kind: z.enum(ANCILLARY_KINDS),
  passengerId: id,
  segmentId: id,
  seatCode: seatCode.nullable(),
  quantity: z.int().min(1),
  priceMinor: amountMinor.describe(
    'For one. For a seat, all that was paid across changes; 0 if it was assigned.',
  ),
  status: z.enum(['paid', 'refunded']),
});

export const boardingPass = z.object({
  id,
  passengerId: id,
  segmentId: id,
  barcode: z.string().describe('IATA Resolution 792, exactly as it is to be drawn.'),
  seatCode: seatCode.nullable().describe('Null for a lap infant.'),
  sequenceNumber: z.int().nullable(),
  fastTrack: z.boolean(),
  checkedBags: z.int().min(0),
  issuedAt: time,
  status: z
    .enum(['valid', 'superseded', 'void'])
    .describe('At most one is valid for a passenger and segment.'),
});

export const refund = z.object({ id, amountMinor, reason: z.enum(REFUND_REASONS), refundedAt: time });

export const claim = z.object({
  id,
  sliceId: id,
  status: z.enum(CLAIM_STATUSES),
  amountMinor: z.int().min(0).describe('For the whole party, in the currency of the law.'),
  currency,
  submittedAt: time,
});

export const booking = z.object({
  id,
  bookingRef: bookingRef.describe('May be reused once the booking has been flown.'),
  version: z.int().min(1).describe("Higher with every change, apart from news of the booking's flights."),
  unaskedVersion: z
    .int()
    .min(0)
    .describe(
      'The version of the last change that the airline made unasked, or 0. Travellers are alerted to these alone.',
    ),
  status: z.enum(['confirmed', 'changed', 'cancelled']),
  currency,
  contact: contact.nullable(),
  passengers: z.array(bookedPassenger).min(1),
  slices: z.array(z.object({ id, fare })).min(1),
  segments: z.array(bookedSegment).min(1).describe('In order of travel, with those that have ended.'),
  services: z.array(bookedService).describe('At most one paid seat for a passenger and segment.'),
  tickets: z.array(z.object({ passengerId: id, number: z.string(), issuedAt: time })),
  boardingPasses: z.array(boardingPass).describe('Every pass ever issued, oldest first.'),
  seatedApart: z
    .array(z.object({ passengerId: id, segmentId: id }))
    .describe('Children whom the cabin could not seat beside an adult of the booking.'),
  refunds: z.array(refund).describe('Money returned to the payments that bought this booking.'),
  claims: z.array(claim),
});
export type Booking = z.infer<typeof booking>;
export type BookedPassenger = z.infer<typeof bookedPassenger>;
export type BookedSegment = z.infer<typeof bookedSegment>;
export type BookedService = z.infer<typeof bookedService>;
export type BoardingPass = z.infer<typeof boardingPass>;

export const cancellationQuote = z.object({
  segmentIds: z.array(id).describe('The flights that would be given up.'),
  reason: z.enum(['disruption', 'choice']),
  paidMinor: amountMinor.describe('Fares and extras paid for those flights.'),
  refundMinor: amountMinor,
  currency,
});
export type CancellationQuote = z.infer<typeof cancellationQuote>;

export const claimRequest = z.object({
  sliceId: id,
  law: z.enum(['EU261', 'UK261']),
  passengerIds: z.array(id).min(1).max(99),
  amountMinor: claim.shape.amountMinor,
  currency,
  contact,
  statement: z.string().max(20_000).describe('What was announced and when, in English.'),
});
