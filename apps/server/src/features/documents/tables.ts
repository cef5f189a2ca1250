import { pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { trips } from '../trips/index.ts';

/** A pass that an account has handed to a co-passenger. Revoking it deletes the row, as does removing the trip. */
export const passLinks = pgTable(
  'pass_links',
  {
    token: text().primaryKey(),
    tripId: uuid()
      .notNull()
      .references(() => trips.id, { onDelete: 'cascade' }),
    /** The wallet serial of the pass that was shared. */
    serial: text().notNull(),
  },
  (table) => [unique('pass_links_trip_serial').on(table.tripId, table.serial)],
);
