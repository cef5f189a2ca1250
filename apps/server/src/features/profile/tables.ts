import { TITLES } from '@airline/domain/trip';
import { date, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/index.ts';

/** No passenger type is stored: it would go stale. */
export const savedPassengers = pgTable(
  'saved_passengers',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    title: text({ enum: TITLES }),
    firstName: text().notNull(),
    lastName: text().notNull(),
    dateOfBirth: date().notNull(),
  },
  (table) => [
    unique('saved_passengers_person').on(table.userId, table.firstName, table.lastName, table.dateOfBirth),
  ],
);
