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

    const occurredAt = getOccurredAt(lock, report, this.clock.now());
    const recentEntry = this.findSameMovement(lock, report.operation.action, occurredAt);
    if (recentEntry?.isInferred) {
      this.database.orm
        .delete(lockActivity)
        .where(eq(lockActivity.sequence, recentEntry.sequence))
        .run();
    }
    this.insertEntry(lock, report.operation, { occurredAt, isInferred: false });
  }

  /** Some locks report a new state without an operation. */
  private handleStateChange({ previousDevice, device, occurredAt }: AppliedReport): void {
    const { lockState } = device.reading;
    const previousState = previousDevice.reading.lockState;
    if (previousState === undefined || lockState === previousState || lockState === 'unknown')
      return;

    const action = lockState === 'locked' ? 'lock' : 'unlock';
    if (this.findSameMovement(device, action, occurredAt)) return;
    this.insertEntry(device, { action, trigger: 'unknown' }, { occurredAt, isInferred: true });
  }

  private findSameMovement(
    lock: DeviceRow,
    action: LockAction,
    occurredAt: number,
  ): LockActivityRow | undefined {
    const newestEntry = this.database.orm
      .select()
      .from(lockActivity)
      .where(eq(lockActivity.deviceId, lock.id))
      .orderBy(desc(lockActivity.sequence))
      .get();
    const isSameMovement =
      newestEntry?.action === action &&
      occurredAt - newestEntry.occurredAt <= SAME_MOVEMENT_WINDOW_MS;
    return isSameMovement ? newestEntry : undefined;
  }

  private insertEntry(
    lock: DeviceRow,
    operation: LockOperation,
    fields: Pick<LockActivityRow, 'occurredAt' | 'isInferred'>,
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
