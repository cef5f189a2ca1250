import { OPTIONAL_PARTS } from '@airline/domain/airline';
import { z } from 'zod';

export const id = z
  .string()
  .regex(/^[\w.~-]{1,80}$/)
  .describe('Opaque, safe in a URL, and never reused.');
export const airportCode = z.string().regex(/^[A-Z]{3}$/);
export const countryCode = z.string().regex(/^[A-Z]{2}$/);
export const flightNumber = z
  .string()
  .regex(/^[A-Z\d]{2}[1-9]\d{0,3}[A-Z]?$/)
  .describe('Designator and number with no space or leading zero: XY2.');
export const flightId = id.describe(
  'Flight number, origin and scheduled date at the origin: XY2-OSL-2027-03-28.',
);
export const bookingRef = z.string().regex(/^[A-Z\d]{6}$/);
export const seatCode = z.string().regex(/^[1-9]\d{0,2}[A-Z]$/);
export const calendarDate = z.iso.date();
export const time = z.iso.datetime({ offset: true });
export const currency = z.string().regex(/^[A-Z]{3}$/);
export const amountMinor = z.int().min(0).describe("Whole minor units of the airline's currency.");

export const capabilities = z.object({
  live: z.boolean().describe('False for a test system, whose cards and tickets are not real.'),
  currency,
  offers: z
    .array(z.enum(OPTIONAL_PARTS))
    .describe('The optional parts of this contract that the airline offers.'),
  airports: z.array(airportCode).describe('Where it sells flights from and to.'),
});
export type Capabilities = z.infer<typeof capabilities>;
