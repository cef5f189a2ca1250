import { minorDigits } from './money.ts';

/** A price in whole units, for a seat or a day that has room for nothing more. It is rounded up, never down. */
export function priceFigure(amountMinor: number, currency: string): number {
  return Math.ceil(amountMinor / 10 ** minorDigits(currency));
}
