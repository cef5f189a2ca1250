import { pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../infra/database/columns.ts';
import { trips } from '../trips/index.ts';

/** One row for each segment that automatic check-in has taken up, so that the traveller hears of it once. */
export const autoCheckIns = pgTable(
  'auto_check_ins',
  {
    tripId: uuid()
      .notNull()
      .references(() => trips.id, { onDelete: 'cascade' }),
    segmentId: text().notNull(),
    /** `asked` is committed before the airline is called, so passes found after a lost reply are known to be this job's. */
    state: text({ enum: ['queued', 'asked', 'done', 'failed'] }).notNull(),
    queuedAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.tripId, table.segmentId] })],
);
