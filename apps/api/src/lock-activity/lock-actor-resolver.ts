import { COMMAND_TIMEOUT_MS, getAccessStatus, type LockAction } from '@casita/contracts';
import { Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import { CommandLog } from '../commands/command-log';
import type { CommandRow } from '../commands/commands.table';
import { AppClock } from '../common/app-clock';
import { Database } from '../database/database';
import type { DeviceRow } from '../devices/devices.table';
import type { LockOperation } from '../hub/hub.types';
import { CredentialsService } from '../lock-access/credentials.service';
import { PinSlotsService } from '../lock-access/pin-slots.service';
import { residents } from '../residents/residents.table';
import { type LockActivityRow, lockActivity } from './lock-activity.table';

type Attribution = Pick<LockActivityRow, 'source'> &
  Partial<Pick<LockActivityRow, 'actorName' | 'commandId' | 'notice'>>;

/** Determines who operated a lock, and whether an unlock by that actor is worth a notification. */
@Injectable()
export class LockActorResolver {
  constructor(
    private readonly database: Database,
    private readonly clock: AppClock,
    private readonly commands: CommandLog,
    private readonly credentials: CredentialsService,
    private readonly slots: PinSlotsService,
  ) {}

  attributeOperation(lock: DeviceRow, operation: LockOperation, occurredAt: number): Attribution {
    switch (operation.trigger) {
      case 'hub':
        return (
          this.attributeToCommand(lock, operation.action) ?? {
            source: 'unknown',
            notice: 'unrequested',
          }
        );
      case 'unknown':
        return this.attributeToCommand(lock, operation.action) ?? { source: 'unknown' };
      case 'manual':
        return { source: 'manual' };
      case 'other_credential':
        return { source: 'unknown', notice: 'unknown_credential' };
      case 'keypad':
        return this.attributeToSlot(lock, operation.slot, occurredAt);
      case 'bluetooth':
        return this.attributeToAuthorization(lock, operation.authorizationId, occurredAt);
    }
  }

  private attributeToCommand(lock: DeviceRow, action: LockAction): Attribution | undefined {
    const command = this.commands
      .listCommandsSince(lock.id, this.clock.now() - COMMAND_TIMEOUT_MS)
      .find((candidate) => this.canExplainOperation(candidate, action));
    if (!command) return undefined;
    return {
      source: 'app',
      actorName: this.findResidentName(command.residentId),
      commandId: command.id,
    };
  }

  /** A command explains at most one operation. It can be confirmed before that is reported. */
  private canExplainOperation(command: CommandRow, action: LockAction): boolean {
    const { change } = command.plan;
    const hasSameDirection =
      change.action === 'set_lock' && change.payload.locked === (action === 'lock');
    const mayHaveExecuted =
      command.status === 'sent' ||
      command.status === 'confirmed' ||
      command.failureReason === 'superseded';
    const explainedEntry = this.database.orm
      .select()
      .from(lockActivity)
      .where(
        and(eq(lockActivity.deviceId, command.deviceId), eq(lockActivity.commandId, command.id)),
      )
      .get();
    return hasSameDirection && mayHaveExecuted && !explainedEntry;
  }

  private attributeToSlot(lock: DeviceRow, slot: number | null, occurredAt: number): Attribution {
    const row = slot === null ? undefined : this.slots.findSlot(lock, slot);
    if (!row || (row.revokedAt !== null && row.revokedAt <= occurredAt)) {
      return { source: 'keypad', notice: 'unknown_credential' };
    }
    if (row.guestName !== null)
      return { source: 'keypad', actorName: row.guestName, notice: 'guest' };
    return { source: 'keypad', actorName: this.findResidentName(row.residentId) };
  }

  private attributeToAuthorization(
    lock: DeviceRow,
    authorizationId: number,
    occurredAt: number,
  ): Attribution {
    const grant = this.credentials
      .listLockCredentials(lock.id)
      .find(
        (row) =>
          row.authorizationId === authorizationId && getAccessStatus(row, occurredAt) === 'active',
      );
    if (!grant) return { source: 'bluetooth', notice: 'unknown_credential' };
    return { source: 'bluetooth', actorName: this.findResidentName(grant.residentId) };
  }

  private findResidentName(residentId: string): string | undefined {
    return this.database.orm.select().from(residents).where(eq(residents.id, residentId)).get()
      ?.displayName;
  }
}
