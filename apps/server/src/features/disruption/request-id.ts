import { hash } from 'node:crypto';

/**
 * A slice is given up once and claimed for once, so the id that the airline tells repeats by can be derived. A retry
 * from any phone or server then repeats the first request, with nothing to save beforehand. If this server dies
 * after the airline has acted, the airline's own event brings the booking up to date.
 */
export function requestId(kind: 'cancellation' | 'claim', bookingId: string, sliceId: string): string {
  return hash('sha256', `${kind} ${bookingId} ${sliceId}`).slice(0, 32);
}
