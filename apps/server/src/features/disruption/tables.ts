import { ANNOUNCEMENT_KINDS } from '@airline/domain/announcements';
import { DISRUPTION_CAUSES } from '@airline/domain/flight';
import { bigint, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../infra/database/columns.ts';
import { bookings } from '../bookings/index.ts';
import { flights } from '../flights/index.ts';
import { trips } from '../trips/index.ts';

/** What the airline said of a flight, and when the server heard it. Rows are only ever added. */
export const announcements = pgTable(
  'announcements',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    flightId: text()
      .notNull()
      .references(() => flights.id, { onDelete: 'cascade' }),
    kind: text({ enum: ANNOUNCEMENT_KINDS }).notNull(),
    /** With its airport's offset. */
    time: text().notNull(),
    cause: text({ enum: DISRUPTION_CAUSES }).notNull(),
    announcedAt: instant().notNull(),
  },
  (table) => [index().on(table.flightId)],
);

/** The e-mails that a booking has had, so that an estimate which moves to and fro sends each once. */
export const disruptionMails = pgTable(
  'disruption_mails',
  {
    bookingId: text()
      .notNull()
      .references(() => bookings.id, { onDelete: 'cascade' }),
    topic: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.bookingId, table.topic] })],
);

/** The one live code of a trip. Asking again replaces it. */
export const tripCodes = pgTable('trip_codes', {
  tripId: uuid()
    .primaryKey()
    .references(() => trips.id, { onDelete: 'cascade' }),
  codeHash: text().notNull(),
  triesLeft: integer().notNull(),
  expiresAt: instant().notNull(),
});
