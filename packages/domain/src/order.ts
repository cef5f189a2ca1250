import type { PriceLine } from './pricing.ts';
import type { CalendarDate } from './time.ts';

export const ORDER_KINDS = ['booking', 'extras', 'change'] as const;
export const ORDER_STATUSES = ['created', 'paid', 'failed', 'cancelled'] as const;
export const PAYMENT_STATUSES = [
  'not_started',
  'charging',
  'challenged',
  'charged',
  'declined',
  'cancelled',
  'refunded',
] as const;
export const ORDER_STEPS = ['payment', 'challenge', 'checking'] as const;
export const ORDER_FAILURES = [
  'declined',
  'insufficient_funds',
  'expired_card',
  'challenge_failed',
  /** The payment did not get through, and took no money. */
  'not_charged',
  /** The money was taken after the seats had gone, and was sent back. */
  'refunded',
  /** The airline could not hold or deliver it. No money was taken. */
  'unavailable',
  'hold_expired',
  'abandoned',
] as const;
export const PAYMENT_METHOD_KINDS = ['card', 'apple_pay', 'google_pay'] as const;

export type OrderKind = (typeof ORDER_KINDS)[number];
export type OrderStatus = (typeof ORDER_STATUSES)[number];
export type PaymentStatus = (typeof PAYMENT_STATUSES)[number];
export type OrderStep = (typeof ORDER_STEPS)[number];
export type OrderFailure = (typeof ORDER_FAILURES)[number];
export type PaymentMethodKind = (typeof PAYMENT_METHOD_KINDS)[number];

export const ORDER_MOVES: Record<OrderStatus, readonly OrderStatus[]> = {
  created: ['paid', 'failed', 'cancelled'],
  paid: [],
  failed: [],
  cancelled: [],
};

/**
 * `charging` is the unknown outcome. Nothing leads back to it, so a card is sent once for an order.
 * An order that costs nothing goes straight to `charged`.
 */
export const PAYMENT_MOVES: Record<PaymentStatus, readonly PaymentStatus[]> = {
  not_started: ['charging', 'charged'],
  charging: ['challenged', 'charged', 'declined', 'cancelled', 'refunded'],
  challenged: ['charged', 'declined', 'cancelled', 'refunded'],
  charged: ['refunded'],
  declined: [],
  cancelled: [],
  refunded: [],
};

export function canMove<State extends string>(
  moves: Record<State, readonly State[]>,
  from: State,
  to: State,
): boolean {
  return moves[from].includes(to);
}

/** What an open order is waiting for. */
export function orderStep(status: OrderStatus, payment: PaymentStatus): OrderStep | null {
  if (status !== 'created') return null;
  if (payment === 'not_started') return 'payment';
  return payment === 'challenged' ? 'challenge' : 'checking';
}

export interface OrderFlight {
  flightNumber: string;
  origin: string;
  destination: string;
  date: CalendarDate;
}

/** A price line that can be read with no trip at hand. */
export interface OrderLine extends Omit<PriceLine, 'passengerId' | 'flightIds'> {
  passengerName: string | null;
  flights: OrderFlight[];
}

/** An order with status `paid` is its own receipt. */
export interface Order {
  id: string;
  kind: OrderKind;
  status: OrderStatus;
  /** Set while `created`. `checking` ends by itself: ask again in a moment. */
  step: OrderStep | null;
  /** Set once `failed` or `cancelled`. */
  failure: OrderFailure | null;
  lines: OrderLine[];
  totalMinor: number;
  /** The total that the traveller last saw, when the airline's price turned out to be another. */
  previousTotalMinor: number | null;
  currency: string;
  holdExpiresAt: string;
  /** The bank's 3-D Secure page, while the step is `challenge`. */
  challengeUrl: string | null;
  paymentIntentId: string | null;
  paymentMethod: PaymentMethodKind | null;
  /** Null before a new booking is paid, and once the trip has been deleted. */
  tripId: string | null;
  bookingRef: string | null;
  createdAt: string;
  paidAt: string | null;
}
