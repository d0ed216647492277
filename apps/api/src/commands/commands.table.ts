import type { CommandFailureReason, CommandStatus, DeviceChange } from '@casita/contracts';
import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import { devices } from '../devices/devices.table';
import type { FieldWrite } from '../hub/hub.types';
import { residents } from '../residents/residents.table';

export interface CommandPlan {
  /** The request after rounding, with the fields that it inherited. */
  change: DeviceChange;
  writes: FieldWrite[];
  /** The writes that the device must report for the command to be confirmed. */
  expectedValues: FieldWrite[];
}

export const commands = sqliteTable(
  'commands',
  {
    sequence: integer().primaryKey(),
    /** Chosen by the app, so unique only per resident. */
    id: text().notNull(),
    residentId: text()
      .notNull()
      .references(() => residents.id),
    deviceId: text()
      .notNull()
      .references(() => devices.id, { onDelete: 'cascade' }),
    plan: text({ mode: 'json' }).$type<CommandPlan>().notNull(),
    status: text().$type<CommandStatus>().notNull(),
    failureReason: text().$type<CommandFailureReason>(),
    createdAt: integer().notNull(),
  },
  (table) => [
    uniqueIndex('commands_id').on(table.residentId, table.id),
    index('commands_device').on(table.deviceId),
  ],
);
export type CommandRow = typeof commands.$inferSelect;
