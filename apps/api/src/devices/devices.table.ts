import { integer, primaryKey, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import type { Connectivity, DeviceProfile, DeviceReading } from '../hub/hub.types';
import { units } from '../units/units.table';

export const devices = sqliteTable(
  'devices',
  {
    id: text().primaryKey(),
    unitId: text()
      .notNull()
      .references(() => units.id),
    discoveryId: text().notNull(),
    hardwareId: text().notNull(),
    model: text().notNull(),
    name: text().notNull(),
    profile: text({ mode: 'json' }).$type<DeviceProfile>().notNull(),
    /** The latest reported value of each field. A command never writes it. */
    reading: text({ mode: 'json' }).$type<DeviceReading>().notNull(),
    connectivity: text().$type<Connectivity>().notNull(),
    hasOpenCommand: integer({ mode: 'boolean' }).notNull().default(false),
    stateVersion: integer().notNull().default(0),
    lastUpdateAt: integer(),
    /** The `hubTimestamp` of the latest report, which identifies a copy that the hub resends. */
    hubTimestamp: integer(),
    lockStateReportedAt: integer(),
  },
  (table) => [uniqueIndex('devices_endpoint').on(table.unitId, table.discoveryId)],
);
export type DeviceRow = typeof devices.$inferSelect;

/** Sensors and Nuki locks cannot be read on request, so values are kept from before assignment. */
export const unassignedReadings = sqliteTable(
  'unassigned_readings',
  {
    unitId: text().notNull(),
    discoveryId: text().notNull(),
    reading: text({ mode: 'json' }).$type<DeviceReading>().notNull(),
    reportedAt: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.unitId, table.discoveryId] })],
);
