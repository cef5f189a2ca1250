import { z } from 'zod';

/** Every refusal that the contract defines, with its HTTP status. A refusal means that nothing was changed. */
export const AIRLINE_ERRORS = {
  invalid_request: 400,
  unauthorized: 401,
  not_found: 404,
  not_offered: 409,
  offer_expired: 409,
  sold_out: 409,
  invalid_party: 422,
  seat_taken: 409,
  seat_not_allowed: 422,
  too_many_bags: 422,
  extra_unavailable: 409,
  extras_closed: 409,
  hold_lost: 409,
  amount_mismatch: 409,
  payment_required: 409,
  payment_used: 409,
  check_in_not_open: 409,
  check_in_closed: 409,
  check_in_with_partner: 409,
  travel_document_required: 422,
  travel_document_expired: 422,
  infant_needs_adult: 422,
  flight_cancelled: 409,
  change_not_allowed: 409,
  quote_changed: 409,
  already_claimed: 409,
} as const;

export type AirlineErrorCode = keyof typeof AIRLINE_ERRORS;

/** An RFC 9457 problem document. */
export const airlineProblem = z.object({
  status: z.int(),
  code: z.enum(Object.keys(AIRLINE_ERRORS) as [AirlineErrorCode]),
  detail: z.string().describe('For engineers. It never repeats a card or passport number.'),
});

export class AirlineRefusal extends Error {
  readonly code: AirlineErrorCode;
  readonly status: number;

  constructor(code: AirlineErrorCode, detail: string) {
    super(detail);
    this.code = code;
    this.status = AIRLINE_ERRORS[code];
  }
}
