import {
  ORDER_FAILURES,
  ORDER_KINDS,
  ORDER_STATUSES,
  PAYMENT_METHOD_KINDS,
  PAYMENT_STATUSES,
  type OrderLine,
} from '@airline/domain/order';
import { sql } from 'drizzle-orm';
import { bigint, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../infra/database/columns.ts';
import { users } from '../accounts/index.ts';
import { trips } from '../trips/index.ts';

/** An order outlives its account and its trip, because records of money must be kept. */
export const orders = pgTable(
  'orders',
  {
    /** Chosen by the app, which makes it the idempotency key. The airline's hold has it too. */
    id: uuid().primaryKey(),
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    tripId: uuid().references(() => trips.id, { onDelete: 'set null' }),
    kind: text({ enum: ORDER_KINDS }).notNull(),
    /** Tells a repeat from another order under the same id. */
    requestHash: text().notNull(),
    status: text({ enum: ORDER_STATUSES }).notNull().default('created'),
    paymentStatus: text({ enum: PAYMENT_STATUSES }).notNull().default('not_started'),
    failure: text({ enum: ORDER_FAILURES }),
    /** Null until the airline has confirmed the hold. */
    lines: jsonb().$type<OrderLine[]>(),
    totalMinor: bigint({ mode: 'number' }).notNull(),
    expectedTotalMinor: bigint({ mode: 'number' }).notNull(),
    currency: text().notNull(),
    holdExpiresAt: instant().notNull(),
    paymentIntentId: text(),
    paymentMethod: text({ enum: PAYMENT_METHOD_KINDS }),
    challengeUrl: text(),
    bookingId: text(),
    bookingRef: text(),
    /** When to look at the order next. Null once nothing is left to do, here or at the airline. */
    settleAt: instant(),
    createdAt: instant().notNull(),
    attemptedAt: instant(),
    paidAt: instant(),
  },
  (table) => [
    index().on(table.userId, table.createdAt),
    index().on(table.tripId),
    index()
      .on(table.settleAt)
      .where(sql`${table.settleAt} is not null`),
    index('orders_never_charged')
      .on(table.createdAt)
      .where(sql`${table.failure} <> 'refunded'`),
  ],
);

export type OrderRow = typeof orders.$inferSelect;
