import type { LockAction, LockActivity } from '@casita/contracts';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { devices } from '../devices/devices.table';

/** Why an unlock notifies the residents. */
export type UnlockNotice = 'guest' | 'unknown_credential' | 'unrequested';

export const lockActivity = sqliteTable(
  'lock_activity',
  {
    sequence: integer().primaryKey({ autoIncrement: true }),
    id: text().notNull(),
    deviceId: text()
      .notNull()
      .references(() => devices.id, { onDelete: 'cascade' }),
    action: text().$type<LockAction>().notNull(),
    source: text().$type<LockActivity['source']>().notNull(),
    actorName: text(),
    commandId: text(),
    notice: text().$type<UnlockNotice>(),
    /** Derived from a state change alone. An operation report that follows replaces the row. */
    isInferred: integer({ mode: 'boolean' }).notNull(),
    occurredAt: integer().notNull(),
    hubTimestamp: integer(),
  },
  (table) => [
    index('lock_activity_device').on(table.deviceId),
    index('lock_activity_occurred').on(table.occurredAt),
  ],
);
export type LockActivityRow = typeof lockActivity.$inferSelect;
