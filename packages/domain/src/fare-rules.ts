import type { PassengerType } from './ages.ts';
import type { Fare } from './trip.ts';

/** Fees and compensation go by the seat, so a lap infant counts for neither. */
export function payingPassengers<Member extends { type: PassengerType }>(party: readonly Member[]): Member[] {
  return party.filter((member) => member.type !== 'infant');
}

export interface PaidSlice {
  fare: Pick<Fare, 'changeFeeMinor' | 'refundFeeMinor'>;
  party: readonly { type: PassengerType }[];
  /** For the whole party. */
  paidMinor: number;
}

/**
 * What the party pays to move a slice by choice to flights whose fares add up to `newFaresMinor`: the fees, and any
 * rise on the fares paid. A cheaper flight gives nothing back. Null where the fare allows no change.
 */
export function changeCostMinor({ fare, party, paidMinor }: PaidSlice, newFaresMinor: number): number | null {
  if (fare.changeFeeMinor === null) return null;
  return fare.changeFeeMinor * payingPassengers(party).length + Math.max(0, newFaresMinor - paidMinor);
}

/** What comes back for giving up a slice by choice: fares and extras less the fees, which never exceed them. */
export function refundByChoiceMinor({ fare, party, paidMinor }: PaidSlice): number {
  if (fare.refundFeeMinor === null) return 0;
  return Math.max(0, paidMinor - fare.refundFeeMinor * payingPassengers(party).length);
}
