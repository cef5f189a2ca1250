import { bigint, index, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { instant } from '../../infra/database/columns.ts';
import { bookings } from '../bookings/index.ts';

const passInWallet = () => ({
  serial: text().primaryKey(),
  bookingId: text()
    .notNull()
    .references(() => bookings.id, { onDelete: 'cascade' }),
});

/** Passes that have been downloaded for Apple Wallet. */
export const applePasses = pgTable(
  'apple_passes',
  {
    ...passInWallet(),
    /** Lets Wallet fetch updates. Apple forbids changing it. */
    authenticationToken: text().notNull(),
    /** A hash of what was last served, and the whole second from which it has been. */
    contentHash: text().notNull(),
    modifiedAt: instant().notNull(),
  },
  (table) => [index().on(table.bookingId)],
);

/** Which devices hold which of those passes. */
export const appleRegistrations = pgTable(
  'apple_registrations',
  {
    deviceId: text().notNull(),
    serial: text()
      .notNull()
      .references(() => applePasses.serial, { onDelete: 'cascade' }),
    pushToken: text().notNull(),
    /** The tag under which the device was told of the pass's last change. Null until it has asked. */
    updateTag: bigint({ mode: 'number' }),
    registeredAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.deviceId, table.serial] }),
    index().on(table.serial),
    index().on(table.pushToken),
  ],
);

/** Passes that have been stored at Google. */
export const googlePasses = pgTable('google_passes', passInWallet(), (table) => [
  index().on(table.bookingId),
]);
