import { bigint, integer, pgTable, text } from 'drizzle-orm/pg-core';

/** The columns, and their order, are rate-limiter-flexible's. */
export const throttles = pgTable('throttles', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
