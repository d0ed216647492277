import {
  MAX_PAGE_SIZE,
  type PageQuery,
  type PlatformAlert,
  type SensorEvent,
  toIsoString,
} from '@casita/contracts';
import { Injectable } from '@nestjs/common';
import { and, asc, eq, gt, gte, sql } from 'drizzle-orm';
import { requireFound } from '../common/api-error';
import { AppClock } from '../common/app-clock';
import { DomainEvents } from '../common/domain-events';
import type { ActiveSession } from '../common/route-decorators';
import { Database } from '../database/database';
import { selectPage } from '../database/select-page';
import { DevicesService } from '../devices/devices.service';
import { SensorEventChangedEvent } from './sensors.events';
import {
  isHazardEvent,
  isOpenHazardAlert,
  type SensorEventRow,
  sensorEvents,
} from './sensors.table';

export function toSensorEvent(row: Omit<SensorEventRow, 'sequence'>): SensorEvent {
  return {
    id: row.id,
    deviceId: row.deviceId,
    deviceName: row.deviceName,
    kind: row.kind,
    value: row.value,
    isTest: row.isTest,
    occurredAt: toIsoString(row.occurredAt),
    acknowledgedAt: toIsoString(row.acknowledgedAt),
  };
}

@Injectable()
export class SensorsService {
  private readonly selectOpenAlertsStatement;

  constructor(
    private readonly database: Database,
    private readonly clock: AppClock,
    private readonly events: DomainEvents,
    private readonly devices: DevicesService,
  ) {
    this.selectOpenAlertsStatement = database.orm
      .select()
      .from(sensorEvents)
      .where(
        and(
          eq(sensorEvents.unitId, sql.placeholder('unitId')),
          gte(sensorEvents.moveInCutoffAt, sql.placeholder('moveInAt')),
          isOpenHazardAlert,
        ),
      )
      // Each sensor's newest alert ranks first, so the limit never drops a whole sensor.
      .orderBy(sql`row_number() over (partition by device_id order by sequence desc)`)
      .limit(MAX_PAGE_SIZE)
      .prepare();
  }

  listEvents(session: ActiveSession, deviceId: string, query: PageQuery): SensorEvent[] {
    const sensor = this.devices.getVisibleDevice(session, deviceId, 'sensor');
    const isVisible = and(
      eq(sensorEvents.deviceId, sensor.id),
      gte(sensorEvents.moveInCutoffAt, session.moveInAt),
    );
    return selectPage(this.database.orm, sensorEvents, isVisible, query).map(toSensorEvent);
  }

  listOpenAlerts({ unitId, moveInAt }: ActiveSession): SensorEvent[] {
    return this.selectOpenAlertsStatement
      .all({ unitId, moveInAt })
      .sort((left, right) => right.sequence - left.sequence)
      .map(toSensorEvent);
  }

  getEvent(session: ActiveSession, eventId: string): SensorEvent {
    const row = this.findEvent(eventId);
    const isVisible = row?.unitId === session.unitId && row.moveInCutoffAt >= session.moveInAt;
    return toSensorEvent(requireFound(isVisible ? row : undefined, 'event', eventId));
  }

  acknowledgeEvent(session: ActiveSession, eventId: string): SensorEvent {
    const event = this.getEvent(session, eventId);
    if (event.acknowledgedAt !== null) return event;

    const now = this.clock.now();
    this.database.orm
      .update(sensorEvents)
      .set({ acknowledgedAt: now })
      .where(eq(sensorEvents.id, eventId))
      .run();
    const acknowledgedEvent = { ...event, acknowledgedAt: toIsoString(now) };
    this.events.emitAfterCommit(new SensorEventChangedEvent(session.unitId, acknowledgedEvent));
    return acknowledgedEvent;
  }

  listPlatformAlerts(afterEventId: string | undefined): PlatformAlert[] {
    const afterSequence = afterEventId
      ? requireFound(this.findEvent(afterEventId), 'after', afterEventId).sequence
      : 0;
    return this.database.orm
      .select()
      .from(sensorEvents)
      .where(and(gt(sensorEvents.sequence, afterSequence), isHazardEvent))
      .orderBy(asc(sensorEvents.sequence))
      .limit(MAX_PAGE_SIZE)
      .all()
      .map((row) => ({ ...toSensorEvent(row), unitId: row.unitId }));
  }

  findEvent(eventId: string): SensorEventRow | undefined {
    return this.database.orm.select().from(sensorEvents).where(eq(sensorEvents.id, eventId)).get();
  }
}
