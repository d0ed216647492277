import { randomUUID } from 'node:crypto';
import {
  DAY_MS,
  type LockAction,
  type LockActivity,
  type PageQuery,
  SECOND_MS,
  toIsoString,
} from '@casita/contracts';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { and, desc, eq, gte, lt } from 'drizzle-orm';
import { AppClock, PRUNE_INTERVAL_MS } from '../common/app-clock';
import { DomainEvents } from '../common/domain-events';
import type { ActiveSession } from '../common/route-decorators';
import { Database } from '../database/database';
import { selectPage } from '../database/select-page';
import { type AppliedReport, DeviceReports, getOccurredAt } from '../devices/device-reports';
import { DevicesService } from '../devices/devices.service';
import type { DeviceRow } from '../devices/devices.table';
import type { LockOperation, LockOperationReport } from '../hub/hub.types';
import { HubReports } from '../hub/hub-reports';
import { LockActivityRecordedEvent } from './lock-activity.events';
import { type LockActivityRow, lockActivity } from './lock-activity.table';
import { LockActorResolver } from './lock-actor-resolver';

const RETENTION_MS = 90 * DAY_MS;
/** A lock reports one movement as an operation and as a state, in either order, within this time. */
const SAME_MOVEMENT_WINDOW_MS = 10 * SECOND_MS;

function isSameMovement(entry: LockActivityRow, action: LockAction, occurredAt: number): boolean {
  return entry.action === action && occurredAt - entry.occurredAt <= SAME_MOVEMENT_WINDOW_MS;
}

@Injectable()
export class LockActivityService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly clock: AppClock,
    private readonly events: DomainEvents,
    private readonly hubReports: HubReports,
    private readonly deviceReports: DeviceReports,
    private readonly devices: DevicesService,
    private readonly actors: LockActorResolver,
  ) {}

  onModuleInit(): void {
    this.hubReports.on('lockOperation', (report) => this.handleOperation(report));
    this.deviceReports.on('applied', (appliedReport) => this.handleStateChange(appliedReport));
    this.clock.setInterval(() => this.pruneEntries(), PRUNE_INTERVAL_MS);
  }

  listActivity(session: ActiveSession, deviceId: string, query: PageQuery): LockActivity[] {
    const lock = this.devices.getVisibleDevice(session, deviceId, 'lock');
    const isVisible = and(
      eq(lockActivity.deviceId, lock.id),
      gte(lockActivity.occurredAt, session.moveInAt),
    );
    return selectPage(this.database.orm, lockActivity, isVisible, query).map((row) => ({
      id: row.id,
      action: row.action,
      source: row.source,
      actorName: row.actorName,
      occurredAt: toIsoString(row.occurredAt),
    }));
  }

  private handleOperation(report: LockOperationReport): void {
    const lock = this.devices.findDeviceByAddress(report);
    if (!lock) return;

    const { operation, hubTimestamp } = report;
    const newestEntry = this.findNewestEntry(lock);
    // After an outage, a hub resends the one report for which it has no acknowledgement.
    const isResent =
      hubTimestamp !== null &&
      newestEntry?.hubTimestamp === hubTimestamp &&
      newestEntry.action === operation.action;
    if (isResent) return;

    const occurredAt = getOccurredAt(lock, report, this.clock.now());
    if (newestEntry?.isInferred && isSameMovement(newestEntry, operation.action, occurredAt)) {
      this.database.orm
        .delete(lockActivity)
        .where(eq(lockActivity.sequence, newestEntry.sequence))
        .run();
    }
    this.insertEntry(lock, operation, { occurredAt, hubTimestamp, isInferred: false });
  }

  /** Some locks report a new state without an operation. */
  private handleStateChange({ previousDevice, device, occurredAt }: AppliedReport): void {
    const { lockState } = device.reading;
    const previousState = previousDevice.reading.lockState;
    if (previousState === undefined || lockState === previousState || lockState === 'unknown')
      return;

    const action = lockState === 'locked' ? 'lock' : 'unlock';
    const newestEntry = this.findNewestEntry(device);
    // A lock that restarts reports `unknown`, then the state that it had before.
    const isRestoredState =
      previousState === 'unknown' && action === (newestEntry?.action ?? 'lock');
    if (isRestoredState || (newestEntry && isSameMovement(newestEntry, action, occurredAt))) return;

    const fields = { occurredAt, hubTimestamp: null, isInferred: true };
    this.insertEntry(device, { action, trigger: 'unknown' }, fields);
  }

  private findNewestEntry(lock: DeviceRow): LockActivityRow | undefined {
    return this.database.orm
      .select()
      .from(lockActivity)
      .where(eq(lockActivity.deviceId, lock.id))
      .orderBy(desc(lockActivity.sequence))
      .get();
  }

  private insertEntry(
    lock: DeviceRow,
    operation: LockOperation,
    fields: Pick<LockActivityRow, 'occurredAt' | 'hubTimestamp' | 'isInferred'>,
  ): void {
    const { action } = operation;
    const attribution = this.actors.attributeOperation(lock, operation, fields.occurredAt);
    const notice = action === 'unlock' ? attribution.notice : null;
    this.database.orm
      .insert(lockActivity)
      .values({ ...fields, ...attribution, id: randomUUID(), deviceId: lock.id, action, notice })
      .run();
    this.events.emitAfterCommit(new LockActivityRecordedEvent(lock.unitId));
  }

  private pruneEntries(): void {
    this.database.orm
      .delete(lockActivity)
      .where(lt(lockActivity.occurredAt, this.clock.now() - RETENTION_MS))
      .run();
  }
}
