import { TRIP_SOURCES } from '@airline/domain/trip';
import { boolean, index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../infra/database/columns.ts';
import { users } from '../accounts/index.ts';
import { bookings } from '../bookings/index.ts';

/** One account's link to a booking. */
export const trips = pgTable(
  'trips',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    bookingId: text()
      .notNull()
      .references(() => bookings.id),
    source: text({ enum: TRIP_SOURCES }).notNull(),
    /** It was booked from this account, or a code sent to its contact was entered. A verified e-mail that matches also verifies it. */
    proven: boolean().notNull(),
    autoCheckIn: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [unique('trips_user_booking').on(table.userId, table.bookingId), index().on(table.bookingId)],
);
