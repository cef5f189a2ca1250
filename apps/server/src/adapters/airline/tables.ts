import type { Capabilities } from '@airline/airline-contract/basics';
import { jsonb, pgTable, text } from 'drizzle-orm/pg-core';

/** The airline's last word on what it offers, so that a server can start while the airline is down. */
export const airlineCapabilities = pgTable('airline_capabilities', {
  airlineUrl: text().primaryKey(),
  capabilities: jsonb().$type<Capabilities>().notNull(),
});
