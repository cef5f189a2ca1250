import { jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import type { AirportReport } from '../../adapters/flight-status/status-feed.ts';
import { instant } from '../../infra/database/columns.ts';

/** How far each poll has come. */
export const pollCursors = pgTable('poll_cursors', {
  name: text({ enum: ['bookings', 'later-flights'] }).primaryKey(),
  cursor: text().notNull(),
});

/** The airline's flights on each airport's board, as the public status feed last gave them. */
export const airportBoards = pgTable('airport_boards', {
  airport: text().primaryKey(),
  askedAt: instant().notNull(),
  reports: jsonb().$type<AirportReport[]>().notNull(),
});
