import { alternative } from '@airline/airline-contract/offers';
import { ANNOUNCEMENT_KINDS, type RecordedAnnouncement } from '@airline/domain/announcements';
import { DISRUPTION_CAUSES } from '@airline/domain/flight';
import type { SliceRights } from '@airline/domain/rights';
import { NO_COMPENSATION_REASONS } from '@airline/domain/rights-compensation';
import { LAW_NAMES } from '@airline/domain/rights-laws';
import { z } from 'zod';
import { airportTime, flightSchema } from '../flights/index.ts';

export const alternativeSchema = alternative
  .extend({ flights: z.array(flightSchema) })
  .meta({ id: 'Alternative' });

const money = z.object({ amountMinor: z.int(), currency: z.string() });

const entitlement = z.object({
  from: airportTime.nullable().describe('Null after a cancellation, when it is due at once.'),
  due: z.boolean().describe('Whether the wait that has been announced reaches that far.'),
});

const sliceRights = z.object({
  sliceId: z.string(),
  law: z.enum(LAW_NAMES),
  origin: z.string(),
  destination: z.string(),
  distanceKm: z.int(),
  arrivalDelayMinutes: z
    .int()
    .nullable()
    .describe('At the final destination. An estimate until the flight has landed.'),
  waiting: z.boolean(),
  meals: entitlement,
  refund: entitlement,
  compensation: money
    .extend({
      ground: z.enum(['cancellation', 'delay']),
      certain: z.boolean().describe('False while it only may be owed.'),
      halved: z.boolean(),
    })
    .nullable(),
  noCompensation: z.enum(NO_COMPENSATION_REASONS).nullable(),
  fullCompensation: money,
  claimableFrom: airportTime.nullable(),
}) satisfies z.ZodType<SliceRights>;

const announcement = z.object({
  sliceId: z.string(),
  flightNumber: z.string(),
  kind: z.enum(ANNOUNCEMENT_KINDS),
  time: airportTime.describe('The departure or arrival that was announced.'),
  cause: z.enum(DISRUPTION_CAUSES),
  announcedAt: airportTime,
}) satisfies z.ZodType<RecordedAnnouncement>;

export const rightsSchema = z
  .object({
    compensation: money
      .nullable()
      .describe('What may be owed to each paying passenger: the most of any slice.'),
    slices: z.array(sliceRights).describe('Those that EU261 or UK261 covers.'),
    record: z.array(announcement).describe('What was announced and when, oldest first.'),
  })
  .meta({ id: 'Rights' });
