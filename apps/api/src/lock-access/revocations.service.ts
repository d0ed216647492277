import { randomUUID } from 'node:crypto';
import { type PendingRevocation, toIsoString } from '@casita/contracts';
import { Injectable } from '@nestjs/common';
import { and, eq, gt, lte } from 'drizzle-orm';
import { requireFound } from '../common/api-error';
import { AppClock } from '../common/app-clock';
import { Database } from '../database/database';
import type { DeviceRow } from '../devices/devices.table';
import { type CredentialRow, externalRevocations } from './lock-access.table';
import { PinSlotsService, supportsPinProgramming } from './pin-slots.service';

/** Tracks revoked credentials that may still open a lock. */
@Injectable()
export class RevocationsService {
  constructor(
    private readonly database: Database,
    private readonly clock: AppClock,
    private readonly slots: PinSlotsService,
  ) {}

  /** Records what the property must remove when `next` replaces `previous` or is undefined. */
  recordGrantChange(
    lock: DeviceRow,
    previous: CredentialRow,
    next: CredentialRow | undefined,
  ): void {
    if (supportsPinProgramming(lock)) return;

    const now = this.clock.now();
    const wasShortened = this.deleteScheduledRevocation(lock, previous);
    if (!next || next.authorizationId !== previous.authorizationId) {
      const onlyAddsBluetooth = next?.id === previous.id && previous.authorizationId === null;
      if (!onlyAddsBluetooth) this.insertRevocation(lock, previous, now);
    } else if (next.id !== previous.id) {
      this.insertRevocation(lock, { ...previous, authorizationId: null }, now);
    }
    // The lock still holds the original end date.
    if (next && (wasShortened || next.validTo < previous.validTo)) {
      this.insertRevocation(lock, next, Math.max(now, next.validTo));
    }
  }

  listPendingRevocations(unitId: string): PendingRevocation[] {
    const now = this.clock.now();
    const confirmedByProperty = this.database.orm
      .select()
      .from(externalRevocations)
      .where(and(eq(externalRevocations.unitId, unitId), lte(externalRevocations.revokedAt, now)))
      .all()
      .map((row) => ({ ...row, confirmedBy: 'property' as const }));
    const confirmedByLock = this.slots
      .listRevokedSlots(unitId)
      .map((row) => ({ ...row, confirmedBy: 'lock' as const, authorizationId: null }));

    return [...confirmedByProperty, ...confirmedByLock].map((row) => ({
      id: row.id,
      deviceId: row.deviceId,
      residentId: row.residentId,
      confirmedBy: row.confirmedBy,
      authorizationId: row.authorizationId,
      revokedAt: toIsoString(row.revokedAt ?? now),
    }));
  }

  confirmRevocation(id: string): void {
    const deletedRow = this.database.orm
      .delete(externalRevocations)
      .where(eq(externalRevocations.id, id))
      .returning()
      .get();
    requireFound(deletedRow, 'pending revocation with confirmedBy "property" and id', id);
  }

  private insertRevocation(
    lock: DeviceRow,
    { residentId, authorizationId }: CredentialRow,
    revokedAt: number,
  ): void {
    this.database.orm
      .insert(externalRevocations)
      .values({
        id: randomUUID(),
        unitId: lock.unitId,
        deviceId: lock.id,
        residentId,
        authorizationId,
        revokedAt,
      })
      .run();
  }

  /** Returns true when a revocation was scheduled. */
  private deleteScheduledRevocation(lock: DeviceRow, grant: CredentialRow): boolean {
    const { changes } = this.database.orm
      .delete(externalRevocations)
      .where(
        and(
          eq(externalRevocations.unitId, lock.unitId),
          eq(externalRevocations.deviceId, lock.id),
          eq(externalRevocations.residentId, grant.residentId),
          gt(externalRevocations.revokedAt, this.clock.now()),
        ),
      )
      .run();
    return changes > 0;
  }
}
