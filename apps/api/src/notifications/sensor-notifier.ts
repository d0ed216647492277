import { isAlertValue, isHazardValue, MINUTE_MS, SECOND_MS } from '@casita/contracts';
import { Injectable, type OnApplicationBootstrap } from '@nestjs/common';
import { OnEvent } from '@nestjs/event-emitter';
import { eq, lte, sql } from 'drizzle-orm';
import { AppClock } from '../common/app-clock';
import { bindColumn } from '../database/bind-column';
import { Database } from '../database/database';
import { DevicesService } from '../devices/devices.service';
import type { ResidentRow } from '../residents/residents.table';
import { DUPLICATE_WINDOW_MS } from '../sensors/sensor-event-recorder';
import { SensorEventChangedEvent } from '../sensors/sensors.events';
import { SensorsService } from '../sensors/sensors.service';
import { type SensorEventRow, sensorEvents } from '../sensors/sensors.table';
import { alertReminders, sensorNotifications } from './notifications.table';
import { PushOutbox } from './push-outbox';
import { PushRecipients } from './push-recipients';
import { TableConsumer } from './table-consumer';

const REMINDER_INTERVAL_MS = 2 * MINUTE_MS;
const REMINDER_DURATION_MS = 30 * MINUTE_MS;

/** Smoke and CO cannot be muted. */
function isMuted({ kind }: SensorEventRow, resident: ResidentRow): boolean {
  return (
    (kind === 'contact' && !resident.notifyContact) || (kind === 'flood' && !resident.notifyFlood)
  );
}

function getReminderKey(deviceId: string): string {
  return `reminder ${deviceId}`;
}

/** Notifies residents of sensor alerts, and reminds them while a hazard is unacknowledged. */
@Injectable()
export class SensorNotifier implements OnApplicationBootstrap {
  private readonly statements;

  constructor(
    private readonly database: Database,
    private readonly clock: AppClock,
    private readonly consumer: TableConsumer,
    private readonly devices: DevicesService,
    private readonly sensors: SensorsService,
    private readonly recipients: PushRecipients,
    private readonly outbox: PushOutbox,
  ) {
    const { orm } = database;
    const deviceId = sql.placeholder('deviceId');
    const occurredAt = bindColumn(sensorNotifications.occurredAt);
    this.statements = {
      selectLastNotification: orm
        .select()
        .from(sensorNotifications)
        .where(eq(sensorNotifications.deviceId, deviceId))
        .prepare(),
      saveLastNotification: orm
        .insert(sensorNotifications)
        .values({ deviceId, occurredAt })
        .onConflictDoUpdate({ target: sensorNotifications.deviceId, set: { occurredAt } })
        .prepare(),
      insertReminder: orm
        .insert(alertReminders)
        .values({
          deviceId,
          eventId: sql.placeholder('eventId'),
          nextReminderAt: sql.placeholder('nextReminderAt'),
          remindUntil: sql.placeholder('remindUntil'),
        })
        .prepare(),
      deleteReminder: orm
        .delete(alertReminders)
        .where(eq(alertReminders.deviceId, deviceId))
        .prepare(),
    };
  }

  onApplicationBootstrap(): void {
    this.consumer.consumeTable(sensorEvents, (event) => this.handleEvent(event));
    this.clock.setInterval(
      () => this.database.runTransaction(() => this.sendDueReminders()),
      SECOND_MS,
    );
  }

  @OnEvent(SensorEventChangedEvent.name)
  handleEventChange({ event }: SensorEventChangedEvent): void {
    if (event.acknowledgedAt === null) {
      this.consumer.scheduleBatch(sensorEvents);
    } else {
      // Drops a reminder that is waiting for a retry. A still open alert gets its next one.
      this.outbox.cancelNotification(getReminderKey(event.deviceId));
    }
  }

  private handleEvent(event: SensorEventRow): void {
    if (event.kind !== 'contact') this.stopReminders(event.deviceId);
    if (isHazardValue(event.value)) {
      const now = this.clock.now();
      this.statements.insertReminder.run({
        deviceId: event.deviceId,
        eventId: event.id,
        nextReminderAt: now + REMINDER_INTERVAL_MS,
        remindUntil: now + REMINDER_DURATION_MS,
      });
    }
    if (isAlertValue(event.value) && !this.isMerged(event)) {
      this.statements.saveLastNotification.run(event);
      this.notifyResidents(event, { isReminder: false });
    }
  }

  private isMerged(event: SensorEventRow): boolean {
    if (event.kind === 'smoke' || event.kind === 'co') return false;

    const lastNotification = this.statements.selectLastNotification.get(event);
    return (
      lastNotification !== undefined &&
      Math.abs(event.occurredAt - lastNotification.occurredAt) <= DUPLICATE_WINDOW_MS
    );
  }

  private sendDueReminders(): void {
    const { orm } = this.database;
    const now = this.clock.now();
    for (const reminder of orm
      .select()
      .from(alertReminders)
      .where(lte(alertReminders.nextReminderAt, now))
      .all()) {
      const event = this.sensors.findEvent(reminder.eventId);
      const isActive = this.devices.findDevice(reminder.deviceId)?.reading.isAlert === true;
      // Reminders that fell due while the API was stopped are skipped rather than sent together.
      const dueAt = now - ((now - reminder.nextReminderAt) % REMINDER_INTERVAL_MS);
      if (event?.acknowledgedAt !== null || !isActive || dueAt > reminder.remindUntil) {
        this.stopReminders(reminder.deviceId);
        continue;
      }
      this.notifyResidents(event, { isReminder: true });
      orm
        .update(alertReminders)
        .set({ nextReminderAt: dueAt + REMINDER_INTERVAL_MS })
        .where(eq(alertReminders.deviceId, reminder.deviceId))
        .run();
    }
  }

  private stopReminders(deviceId: string): void {
    this.statements.deleteReminder.run({ deviceId });
    this.outbox.cancelNotification(getReminderKey(deviceId));
  }

  private notifyResidents(event: SensorEventRow, { isReminder }: { isReminder: boolean }): void {
    const { kind, deviceName, isTest, occurredAt } = event;
    const recipients = this.recipients
      .listMovedIn(event.unitId, event.moveInCutoffAt)
      .filter(({ resident }) => !isMuted(event, resident));
    this.outbox.enqueueNotification(recipients, {
      content: { type: 'sensor_alert', kind, deviceName, isTest, isReminder },
      target: { eventId: event.id, ...(kind === 'contact' && { isContactEvent: true }) },
      occurredAt,
      collapseKey: isReminder ? getReminderKey(event.deviceId) : undefined,
    });
  }
}
