import { ALERT_TYPES, PUSH_PLATFORMS, URGENCIES } from '@airline/domain/alert';
import type { Language } from '@airline/domain/language';
import { sql } from 'drizzle-orm';
import { bigint, boolean, index, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../infra/database/columns.ts';
import { sessions, users } from '../accounts/index.ts';
import { flights } from '../flights/index.ts';
import { trips } from '../trips/index.ts';

export type AlertWords = Record<Language, { title: string; body: string }>;

/** What an alert says, kept once however many accounts it goes to. */
export const alerts = pgTable(
  'alerts',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    type: text({ enum: ALERT_TYPES }).notNull(),
    words: jsonb().$type<AlertWords>().notNull(),
    /** The screen that a tap opens. `:id` stands for each recipient's own trip. */
    link: text().notNull(),
    flightId: text(),
    /** Set when the words were written for one account, so that they go with it. */
    userId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    urgency: text({ enum: URGENCIES }).notNull(),
    collapseKey: text().notNull(),
    createdAt: instant().notNull(),
    /** When pushing it is no longer worth while. */
    expiresAt: instant().notNull(),
  },
  (table) => [
    index().on(table.collapseKey, table.id),
    index().on(table.createdAt),
    index()
      .on(table.userId)
      .where(sql`user_id is not null`),
  ],
);

/** An alert in one account's inbox. A foreign key would lock a row for each recipient of a fan-out, so it has none. */
export const notifications = pgTable(
  'notifications',
  {
    userId: uuid().notNull(),
    alertId: bigint({ mode: 'number' }).notNull(),
    tripId: uuid(),
    segmentId: text(),
    read: boolean().notNull().default(false),
  },
  (table) => [primaryKey({ columns: [table.userId, table.alertId] }), index().using('brin', table.alertId)],
);

/** The types that an account does not want pushed. They still reach its inbox. */
export const alertSettings = pgTable('alert_settings', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  muted: text({ enum: ALERT_TYPES }).array().notNull(),
});

/** A token belongs to one sign-in, and ends with it. */
export const deviceTokens = pgTable(
  'device_tokens',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    platform: text({ enum: PUSH_PLATFORMS }).notNull(),
    token: text().notNull().unique(),
    registeredAt: instant().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.sessionId)],
);

/** What travellers have been told of a flight. */
export const flightAnnouncements = pgTable('flight_announcements', {
  flightId: text()
    .primaryKey()
    .references(() => flights.id, { onDelete: 'cascade' }),
  departure: instant(),
  /** Whether everyone now on the flight has been considered for "check-in is open". */
  checkInOpen: boolean().notNull().default(false),
});

export const checkInReminders = pgTable(
  'check_in_reminders',
  {
    tripId: uuid()
      .notNull()
      .references(() => trips.id, { onDelete: 'cascade' }),
    segmentId: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.tripId, table.segmentId] })],
);

/** One row. Browsers tie their subscriptions to the public key, so every server uses the same pair for good. */
export const webPushKeys = pgTable('web_push_keys', {
  only: boolean().primaryKey().default(true),
  publicKey: text().notNull(),
  privateKey: text().notNull(),
});
