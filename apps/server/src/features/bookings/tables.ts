import type { Booking } from '@airline/airline-contract/bookings';
import { boolean, index, integer, jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { instant } from '../../infra/database/columns.ts';
import { flights } from '../flights/index.ts';

/** The server's copy of a booking, under the airline's id. Accounts that add the same booking share it. */
export const bookings = pgTable(
  'bookings',
  {
    id: text().primaryKey(),
    /** The airline's version. */
    version: integer().notNull(),
    /** Higher each time the views are written. */
    revision: integer().notNull(),
    status: text().$type<Booking['status']>().notNull(),
    contactEmail: text(),
    departsAt: instant().notNull(),
    completesAt: instant().notNull(),
    updatedAt: instant().notNull(),
    /** The configuration and release that the views were rendered under. */
    viewKey: text().notNull(),
  },
  (table) => [index().on(table.completesAt)],
);

/** Apart from `bookings`, so that the rows which every trips read touches stay small. */
export const bookingRecords = pgTable('booking_records', {
  bookingId: text()
    .primaryKey()
    .references(() => bookings.id, { onDelete: 'cascade' }),
  /** Signs the addresses of its wallet passes. */
  secret: text().notNull(),
  booking: jsonb().$type<Booking>().notNull(),
});

/** A booking's `Itinerary` as JSON, written with every change so that reading trips renders nothing. */
export const bookingViews = pgTable(
  'booking_views',
  {
    bookingId: text()
      .notNull()
      .references(() => bookings.id, { onDelete: 'cascade' }),
    verified: boolean().notNull(),
    json: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.bookingId, table.verified] })],
);

/** Which flights a booking is on, or was on. */
export const segments = pgTable(
  'segments',
  {
    id: text().notNull(),
    bookingId: text()
      .notNull()
      .references(() => bookings.id, { onDelete: 'cascade' }),
    flightId: text()
      .notNull()
      .references(() => flights.id),
    /** False once it has been replaced or refunded. */
    held: boolean().notNull(),
  },
  (table) => [primaryKey({ columns: [table.bookingId, table.id] }), index().on(table.flightId)],
);
