import { isHazardValue, MINUTE_MS, SENSOR_VALUES, type SensorValue } from '@casita/contracts';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { desc, eq, sql } from 'drizzle-orm';
import { v7 as createTimeOrderedId } from 'uuid';
import { AppClock } from '../common/app-clock';
import { DomainEvents } from '../common/domain-events';
import { Database } from '../database/database';
import { type AppliedReport, DeviceReports } from '../devices/device-reports';
import { SensorEventChangedEvent } from './sensors.events';
import { toSensorEvent } from './sensors.service';
import { sensorEvents } from './sensors.table';

export const DUPLICATE_WINDOW_MS = MINUTE_MS;

/** Turns sensor reports into history events. */
@Injectable()
export class SensorEventRecorder implements OnModuleInit {
  private readonly statements;

  constructor(
    { orm }: Database,
    private readonly clock: AppClock,
    private readonly events: DomainEvents,
    private readonly deviceReports: DeviceReports,
  ) {
    const deviceId = sql.placeholder('deviceId');
    this.statements = {
      selectNewestFirst: orm
        .select()
        .from(sensorEvents)
        .where(eq(sensorEvents.deviceId, deviceId))
        .orderBy(desc(sensorEvents.sequence))
        .prepare(),
      insertEvent: orm
        .insert(sensorEvents)
        .values({
          id: sql.placeholder('id'),
          unitId: sql.placeholder('unitId'),
          deviceId,
          deviceName: sql.placeholder('deviceName'),
          kind: sql.placeholder('kind'),
          value: sql.placeholder('value'),
          isTest: sql.placeholder('isTest'),
          occurredAt: sql.placeholder('occurredAt'),
          moveInCutoffAt: sql.placeholder('moveInCutoffAt'),
        })
        .prepare(),
    };
  }

  onModuleInit(): void {
    this.deviceReports.on('applied', (appliedReport) => this.recordReport(appliedReport));
  }

  private recordReport(appliedReport: AppliedReport): void {
    const { report, device, occurredAt } = appliedReport;
    if (device.profile.type !== 'sensor' || report.reading.isAlert === undefined) return;

    const kind = device.profile.sensorKind;
    const value = SENSOR_VALUES[kind][report.reading.isAlert ? 'alert' : 'normal'];
    if (!this.isNewEvent(appliedReport, value)) return;

    const row = {
      // A random id would dirty a different index page with every event.
      id: createTimeOrderedId(),
      unitId: device.unitId,
      deviceId: device.id,
      deviceName: device.name,
      kind,
      value,
      isTest: report.reading.isTest === true,
      occurredAt,
      // A hub clock that runs late must not hide an alarm from a new resident.
      moveInCutoffAt: kind === 'contact' ? occurredAt : this.clock.now(),
      acknowledgedAt: null,
    };
    this.statements.insertEvent.run(row);
    this.events.emitAfterCommit(new SensorEventChangedEvent(device.unitId, toSensorEvent(row)));
  }

  private isNewEvent(
    { report, previousDevice, occurredAt }: AppliedReport,
    value: SensorValue,
  ): boolean {
    // A sensor that has never reported counts as normal, so only a first alert is an event.
    if (report.reading.isAlert !== (previousDevice.reading.isAlert ?? false)) return true;
    if (!isHazardValue(value) || report.isReplay) return false;

    // Some detectors never report clear, so a repeated alarm can be a new incident.
    const lastEvent = this.statements.selectNewestFirst.get({ deviceId: previousDevice.id });
    if (!lastEvent || (lastEvent.isTest && !report.reading.isTest)) return true;

    // After an outage, a hub resends the one report for which it has no acknowledgement.
    const isResent =
      report.hubTimestamp !== null && report.hubTimestamp === previousDevice.hubTimestamp;
    return !isResent && occurredAt - lastEvent.occurredAt > DUPLICATE_WINDOW_MS;
  }
}
