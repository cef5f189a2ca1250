import { index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/index.ts';
import { flights } from '../flights/index.ts';

export const flightWatches = pgTable(
  'flight_watches',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    flightId: text()
      .notNull()
      .references(() => flights.id, { onDelete: 'cascade' }),
  },
  (table) => [
    unique('flight_watches_flight_user').on(table.flightId, table.userId),
    index().on(table.userId),
  ],
);
