import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import { devices } from '../devices/devices.table';
import { residents } from '../residents/residents.table';

/** A resident's own access to a lock (`guestName` is null), or one of their guest PINs. */
export const lockCredentials = sqliteTable(
  'lock_credentials',
  {
    id: text().primaryKey(),
    deviceId: text()
      .notNull()
      .references(() => devices.id),
    residentId: text()
      .notNull()
      .references(() => residents.id),
    guestName: text(),
    pinCipher: text().notNull(),
    authorizationId: integer(),
    sharedKeyCipher: text(),
    validFrom: integer().notNull(),
    validTo: integer().notNull(),
    rejectedWriteCount: integer().notNull().default(0),
  },
  (table) => [
    uniqueIndex('lock_credentials_grant')
      .on(table.deviceId, table.residentId)
      .where(sql`guest_name is null`),
    index('lock_credentials_device').on(table.deviceId),
    index('lock_credentials_resident').on(table.residentId),
    index('lock_credentials_valid_from').on(table.validFrom),
    index('lock_credentials_valid_to').on(table.validTo),
  ],
);
export type CredentialRow = typeof lockCredentials.$inferSelect;
export type NewCredential = typeof lockCredentials.$inferInsert;

/**
 * Every keypad slot that may hold a PIN of ours. A row is committed before the write is sent and
 * cleared only after the lock reports the slot empty. It names the hardware rather than the
 * device, so that deletion continues after the lock is unassigned.
 */
export const pinSlots = sqliteTable(
  'pin_slots',
  {
    id: text().primaryKey(),
    unitId: text().notNull(),
    discoveryId: text().notNull(),
    slot: integer().notNull(),
    credentialId: text().notNull(),
    deviceId: text().notNull(),
    residentId: text().notNull(),
    guestName: text(),
    isConfirmed: integer({ mode: 'boolean' }).notNull().default(false),
    revokedAt: integer(),
    /** The row stays until the slot is reused, because the report may have been a late answer. */
    isCleared: integer({ mode: 'boolean' }).notNull().default(false),
  },
  (table) => [
    uniqueIndex('pin_slots_slot').on(table.unitId, table.discoveryId, table.slot),
    index('pin_slots_credential').on(table.credentialId),
  ],
);
export type PinSlotRow = typeof pinSlots.$inferSelect;

/** Credentials that the property must remove from a lock that it programs itself. */
export const externalRevocations = sqliteTable(
  'external_revocations',
  {
    id: text().primaryKey(),
    unitId: text().notNull(),
    deviceId: text().notNull(),
    residentId: text().notNull(),
    /** Null when only the keypad PIN must be removed. */
    authorizationId: integer(),
    /** In the future when a grant was shortened but has not ended yet. */
    revokedAt: integer().notNull(),
  },
  (table) => [index('external_revocations_unit').on(table.unitId)],
);
