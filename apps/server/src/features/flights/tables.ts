import type { FlightRecord } from '@airline/airline-contract/flights';
import { date, index, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../../infra/database/columns.ts';

/** One row for each flight that someone holds or follows. The other columns repeat `record`, for look-ups. */
export const flights = pgTable(
  'flights',
  {
    id: text().primaryKey(),
    flightNumber: text().notNull(),
    date: date().notNull(),
    origin: text().notNull(),
    destination: text().notNull(),
    schedDep: instant().notNull(),
    expectedArrival: instant().notNull(),
    record: jsonb().$type<FlightRecord>().notNull(),
  },
  (table) => [
    index().on(table.date, table.flightNumber),
    index().on(table.schedDep),
    index().on(table.expectedArrival),
  ],
);
