import type { PushTarget } from '@casita/contracts';
import {
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';
import { pushTokens } from '../sessions/sessions.table';
import type { NotificationContent } from './notification-content';

/** The outbox. A row is deleted once it is delivered, and with its push token. */
export const pushDeliveries = sqliteTable(
  'push_deliveries',
  {
    sequence: integer().primaryKey({ autoIncrement: true }),
    sessionId: text()
      .notNull()
      .references(() => pushTokens.sessionId, { onDelete: 'cascade' }),
    content: text({ mode: 'json' }).$type<NotificationContent>().notNull(),
    target: text({ mode: 'json' }).$type<PushTarget>().notNull(),
    collapseKey: text(),
    isAlarm: integer({ mode: 'boolean' }).notNull(),
    occurredAt: integer().notNull(),
    attemptCount: integer().notNull().default(0),
    nextAttemptAt: integer().notNull(),
    expiresAt: integer().notNull(),
  },
  (table) => [
    index('push_deliveries_session').on(table.sessionId, table.isAlarm),
    index('push_deliveries_due').on(table.nextAttemptAt),
    uniqueIndex('push_deliveries_collapse').on(table.collapseKey, table.sessionId),
  ],
);
export type PushDeliveryRow = typeof pushDeliveries.$inferSelect;

/** The last row of each source table that has been turned into deliveries. */
export const notificationCursors = sqliteTable('notification_cursors', {
  tableName: text().primaryKey(),
  lastSequence: integer().notNull(),
});

export const sensorNotifications = sqliteTable('sensor_notifications', {
  deviceId: text().primaryKey(),
  /** When the last event that notified occurred. */
  occurredAt: integer().notNull(),
});

export const alertReminders = sqliteTable('alert_reminders', {
  deviceId: text().primaryKey(),
  eventId: text().notNull(),
  nextReminderAt: integer().notNull(),
  remindUntil: integer().notNull(),
});

/** Health problems that residents have been told about and that have not ended. */
export const healthIncidents = sqliteTable(
  'health_incidents',
  {
    type: text({
      enum: ['hub_offline', 'sensor_offline', 'low_battery', 'low_temperature'],
    }).notNull(),
    unitId: text().notNull(),
    /** Empty for `hub_offline`. A smoke and CO alarm is two devices but one incident. */
    hardwareId: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.type, table.unitId, table.hardwareId] })],
);
export type HealthIncident = typeof healthIncidents.$inferSelect;
