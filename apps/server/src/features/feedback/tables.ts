import { FEEDBACK_CATEGORIES } from '@airline/domain/feedback';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../infra/database/columns.ts';
import { users } from '../accounts/index.ts';

export const feedback = pgTable(
  'feedback',
  {
    /** Chosen by the app before it sends, so that sending again adds nothing. */
    id: uuid().primaryKey(),
    /** Null for a guest. Free text can say who wrote it, so it goes with its account. */
    userId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    category: text({ enum: FEEDBACK_CATEGORIES }),
    text: text().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);
