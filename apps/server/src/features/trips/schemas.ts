import { assistance, bookedService, claim, contact, refund } from '@airline/airline-contract/bookings';
import { fare } from '@airline/airline-contract/offers';
import { PASSENGER_TYPES } from '@airline/domain/ages';
import { DOCUMENT_RULES } from '@airline/domain/policy';
import { TITLES, TRAVEL_DOCUMENT_KINDS, TRIP_SOURCES, TRIP_STATUSES, type Trip } from '@airline/domain/trip';
import { z } from 'zod';
import { airportTime, flightSchema } from '../flights/index.ts';

const text = z.string();
const whenVerified = text.nullable().describe('Null unless the trip is verified.');

const segment = flightSchema
  .extend({
    id: text,
    sliceId: text,
    checkInOpensAt: airportTime,
    checkInClosesAt: airportTime,
    bagDropClosesAt: airportTime,
    documentRule: z.enum(DOCUMENT_RULES),
    travellers: z.array(
      z.object({
        passengerId: text,
        type: z.enum(PASSENGER_TYPES),
        lapOf: text.nullable(),
        exitRowAllowed: z.boolean(),
      }),
    ),
  })
  .meta({ id: 'Segment' });

const passenger = z
  .object({
    id: text,
    title: z.enum(TITLES).nullable(),
    firstName: text,
    lastName: text,
    type: z.enum(PASSENGER_TYPES),
    dateOfBirth: whenVerified,
    assistance,
    documentKind: z.enum(TRAVEL_DOCUMENT_KINDS).nullable(),
    passportNumber: whenVerified.describe(
      'Masked to its last three characters. Null unless the trip is verified.',
    ),
    passportExpiry: whenVerified,
    passportIssuedOn: whenVerified,
    nationality: whenVerified,
  })
  .meta({ id: 'Passenger' });

const document = z
  .object({
    id: text,
    passengerId: text,
    segmentId: text,
    kind: z.enum(['ticket', 'boarding_pass']),
    barcodeData: text.describe('The IATA barcode of a pass, or the number of a ticket.'),
    valid: z.boolean(),
    invalidReason: z.enum(['reissued', 'rebooked', 'cancelled']).nullable(),
    replacedBy: text.nullable(),
    seatCode: text.nullable(),
    boardingTime: airportTime.nullable(),
    fastTrack: z.boolean(),
    checkedBags: z.int(),
    sequenceNumber: z.int().nullable(),
    walletSerial: text.nullable(),
    walletPassUrl: text.nullable(),
    issuedAt: text,
  })
  .meta({ id: 'Document' });

export const tripSchema = z
  .object({
    id: text,
    bookingRef: text,
    source: z.enum(TRIP_SOURCES),
    status: z.enum(TRIP_STATUSES),
    autoCheckIn: z.boolean(),
    lastSyncedAt: text.describe("When the server's copy last changed."),
    currency: text,
    verified: z.boolean().describe('Whether the account has shown more than the reference and a surname.'),
    contact: contact.nullable(),
    slices: z.array(z.object({ id: text, fare })),
    segments: z.array(segment),
    formerSegments: z.array(
      segment.extend({
        outcome: z.enum(['replaced', 'refunded']),
        endedBy: z.enum(['disruption', 'choice']),
        endedAt: text,
      }),
    ),
    passengers: z.array(passenger),
    ancillaries: z.array(bookedService.extend({ currency: text }).meta({ id: 'Ancillary' })),
    documents: z.array(document),
    seatedApart: z.array(z.object({ passengerId: text, segmentId: text })),
    refunds: z.array(refund),
    claims: z.array(claim),
  })
  .meta({ id: 'Trip' }) satisfies z.ZodType<Trip>;

export const tripParams = z.object({ id: z.uuid() });
