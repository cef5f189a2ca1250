import type { Booking } from '@airline/airline-contract/bookings';
import { AirlineRefusal } from '@airline/airline-contract/errors';
import { eq } from 'drizzle-orm';
import { users } from '../accounts/index.ts';
import { saveBooking } from '../bookings/index.ts';
import { linkTrip } from '../trips/index.ts';
import type { Checkout } from './checkout.ts';
import { closeOrder } from './close-order.ts';
import { moveOrder } from './move-order.ts';
import { tellOfRefund, sendReceipt, type Buyer } from './tell-buyer.ts';
import type { OrderRow } from './tables.ts';

/** Holds off the account's deletion until the transaction ends. */
async function lockBuyer({ db }: Checkout, { userId }: OrderRow): Promise<Buyer | undefined> {
  if (!userId) return undefined;
  const [buyer] = await db
    .select({ id: users.id, email: users.email, language: users.language })
    .from(users)
    .where(eq(users.id, userId))
    .for('key share');
  return buyer;
}

/** The order, the trip and the receipt commit together, for the one caller that wins the move. */
function recordBooking(ctx: Checkout, seen: OrderRow, booking: Booking): Promise<OrderRow> {
  return ctx.transaction(async () => {
    const buyer = await lockBuyer(ctx, seen);
    const { order, moved } = await moveOrder(ctx, seen, {
      status: 'paid',
      bookingId: booking.id,
      bookingRef: booking.bookingRef,
      paidAt: ctx.clock.now(),
      settleAt: null,
    });
    if (!moved) return order;
    if (buyer) await sendReceipt(ctx, buyer, order);
    if (buyer && order.kind === 'booking') {
      const { tripId } = await linkTrip(ctx, buyer.id, booking, 'booked_in_app');
      return (await moveOrder(ctx, order, { tripId })).order;
    }
    await saveBooking(ctx, booking);
    return order;
  });
}

export function recordRefund(ctx: Checkout, seen: OrderRow): Promise<OrderRow> {
  return ctx.transaction(async () => {
    const buyer = await lockBuyer(ctx, seen);
    const { order, moved } = await moveOrder(ctx, seen, {
      status: 'failed',
      paymentStatus: 'refunded',
      failure: 'refunded',
      settleAt: ctx.clock.now(),
    });
    if (moved && buyer) await tellOfRefund(ctx, buyer, order);
    return order;
  });
}

/** Null when the hold can never be booked. An account that is gone could not be told its reference, so it gets a refund. */
async function bookingFor({ airline, log }: Checkout, order: OrderRow): Promise<Booking | null> {
  const params = { holdId: order.id };
  try {
    if (order.userId) return await airline.bookHold({ params, body: { paymentId: order.paymentIntentId } });
  } catch (error) {
    if (!(error instanceof AirlineRefusal)) throw error;
    log.info({ orderId: order.id, code: error.code }, 'The airline refused to book a hold.');
  }
  // Releasing decides it for good: another server may have booked the hold, and from here on none can.
  const { bookingId } = await airline.releaseHold({ params });
  return bookingId === null ? null : airline.getBooking({ params: { bookingId } });
}

/** A charge ends as a booking or as a refund. */
export async function deliverOrder(ctx: Checkout, order: OrderRow): Promise<OrderRow> {
  if (order.status !== 'created' || order.paymentStatus !== 'charged') return order;
  const booking = await bookingFor(ctx, order);
  if (booking) return recordBooking(ctx, order, booking);
  if (!order.paymentIntentId) return closeOrder(ctx, order, 'unavailable');
  const { status } = await ctx.payments.refund(order.paymentIntentId);
  return status === 'refunded' ? recordRefund(ctx, order) : order;
}
