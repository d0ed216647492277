import { Injectable } from '@nestjs/common';
import { and, between, eq, isNotNull, isNull, lt, or, sql } from 'drizzle-orm';
import { DomainEvents } from '../common/domain-events';
import { Database } from '../database/database';
import { DevicesService } from '../devices/devices.service';
import { LockAccessChangedEvent } from './lock-access.events';
import { type CredentialRow, lockCredentials, type NewCredential } from './lock-access.table';

/** Stores grants and guest PINs, and announces each change to their resident. */
@Injectable()
export class CredentialsService {
  private readonly selectGrantStatement;

  constructor(
    private readonly database: Database,
    private readonly events: DomainEvents,
    private readonly devices: DevicesService,
  ) {
    this.selectGrantStatement = database.orm
      .select()
      .from(lockCredentials)
      .where(
        and(
          eq(lockCredentials.deviceId, sql.placeholder('deviceId')),
          eq(lockCredentials.residentId, sql.placeholder('residentId')),
          isNull(lockCredentials.guestName),
        ),
      )
      .prepare();
  }

  findGrant(residentId: string, deviceId: string): CredentialRow | undefined {
    return this.selectGrantStatement.get({ residentId, deviceId });
  }

  listLockCredentials(deviceId: string): CredentialRow[] {
    return this.database.orm
      .select()
      .from(lockCredentials)
      .where(eq(lockCredentials.deviceId, deviceId))
      .all();
  }

  listResidentCredentials(residentId: string): CredentialRow[] {
    return this.database.orm
      .select()
      .from(lockCredentials)
      .where(eq(lockCredentials.residentId, residentId))
      .all();
  }

  /** Lists credentials whose access status at `endMs` differs from the one at `startMs`. */
  listStartedOrEnded(startMs: number, endMs: number): CredentialRow[] {
    return this.database.orm
      .select()
      .from(lockCredentials)
      .where(
        or(
          between(lockCredentials.validFrom, startMs + 1, endMs),
          between(lockCredentials.validTo, startMs, endMs - 1),
        ),
      )
      .all();
  }

  saveCredential(credential: NewCredential): CredentialRow {
    const savedCredential = this.database.orm
      .insert(lockCredentials)
      .values(credential)
      .onConflictDoUpdate({ target: lockCredentials.id, set: credential })
      .returning()
      .get();
    this.emitChange(savedCredential);
    return savedCredential;
  }

  deleteCredential(credential: CredentialRow): void {
    this.database.orm.delete(lockCredentials).where(eq(lockCredentials.id, credential.id)).run();
    this.emitChange(credential);
  }

  deleteGuestPinsEndedBefore(cutoffMs: number): void {
    this.database.orm
      .delete(lockCredentials)
      .where(and(isNotNull(lockCredentials.guestName), lt(lockCredentials.validTo, cutoffMs)))
      .run();
  }

  emitChange({ residentId, deviceId }: CredentialRow): void {
    const { unitId } = this.devices.getDevice(deviceId);
    this.events.emitAfterCommit(new LockAccessChangedEvent({ residentId, unitId }));
  }
}
