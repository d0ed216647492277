import type { SensorKind, SensorValue } from '@casita/contracts';
import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

// SQLite uses a partial index only for a query that repeats its condition literally.
export const isOpenHazardAlert = sql`acknowledged_at is null and value in ('alarm', 'wet')`;
export const isHazardEvent = sql`kind <> 'contact'`;

export const sensorEvents = sqliteTable(
  'sensor_events',
  {
    sequence: integer().primaryKey({ autoIncrement: true }),
    id: text().notNull().unique('sensor_events_id'),
    unitId: text().notNull(),
    /** No foreign key: replacing a detector must not erase the record of its alarms. */
    deviceId: text().notNull(),
    deviceName: text().notNull(),
    kind: text().$type<SensorKind>().notNull(),
    value: text().$type<SensorValue>().notNull(),
    isTest: integer({ mode: 'boolean' }).notNull(),
    occurredAt: integer().notNull(),
    /** The event is hidden from residents whose `moveInAt` is later. */
    moveInCutoffAt: integer().notNull(),
    acknowledgedAt: integer(),
  },
  (table) => [
    index('sensor_events_device').on(table.deviceId),
    index('sensor_events_open_alerts').on(table.unitId).where(isOpenHazardAlert),
    index('sensor_events_hazards').on(table.sequence).where(isHazardEvent),
  ],
);
export type SensorEventRow = typeof sensorEvents.$inferSelect;
