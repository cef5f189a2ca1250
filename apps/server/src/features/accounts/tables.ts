import { LANGUAGES } from '@airline/domain/language';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../infra/database/columns.ts';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** The `sub` of its access tokens. */
    authSubject: uuid().notNull().defaultRandom(),
    /** As `tidyEmail` gives it. */
    email: text().notNull().unique(),
    emailVerifiedAt: instant(),
    passwordHash: text().notNull(),
    firstName: text().notNull(),
    lastName: text().notNull(),
    phone: text(),
    language: text({ enum: LANGUAGES }).notNull().default('en'),
    pushEnabled: boolean().notNull().default(true),
    /** Its password is public. A flag, and not a reserved address, so that no sign-up can pass for it. */
    demo: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [
    index()
      .on(table.demo)
      .where(sql`${table.demo}`),
  ],
);

export type User = typeof users.$inferSelect;

/** One sign-in on one device. Deleting the row ends it, for its access tokens too. */
export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** That of its live refresh token. */
    generation: integer().notNull().default(0),
    createdAt: instant().notNull(),
    refreshedAt: instant().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.refreshedAt)],
);

/** Spent tokens are kept for a while, since one that comes back shows that it was stolen. */
export const refreshTokens = pgTable(
  'refresh_tokens',
  {
    hash: text().primaryKey(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    generation: integer().notNull(),
    /** When it became older than the live token's parent. */
    spentAt: instant(),
  },
  (table) => [index().on(table.sessionId, table.generation), index().on(table.spentAt)],
);

/** The hashes of codes and links that were sent to an account's address. */
export const emailSecrets = pgTable(
  'email_secrets',
  {
    hash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    purpose: text({ enum: ['verify', 'reset'] }).notNull(),
    /** It proves this address only, whatever the account's address has become. */
    email: text().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.expiresAt)],
);

/** The key with no end signs. The others only verify, until their tokens have run out. */
export const signingKeys = pgTable('signing_keys', {
  id: uuid().primaryKey().defaultRandom(),
  secret: text().notNull(),
  validUntil: instant(),
});
