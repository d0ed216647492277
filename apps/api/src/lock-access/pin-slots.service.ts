import { randomUUID } from 'node:crypto';
import type { PinStatus } from '@casita/contracts';
import { Injectable } from '@nestjs/common';
import { and, eq, gte, isNotNull, isNull, lte, type SQL, sql } from 'drizzle-orm';
import { Database } from '../database/database';
import { type DeviceRow, devices } from '../devices/devices.table';
import type { EndpointAddress } from '../hub/hub.types';
import {
  type CredentialRow,
  lockCredentials,
  type PinSlotRow,
  pinSlots,
} from './lock-access.table';
import { hasWriteAttemptsLeft } from './pin-operations';

const mayHoldPin = eq(pinSlots.isCleared, false);

function matchSlot({ unitId, discoveryId }: EndpointAddress, slot: number): SQL | undefined {
  return and(
    eq(pinSlots.unitId, unitId),
    eq(pinSlots.discoveryId, discoveryId),
    eq(pinSlots.slot, slot),
  );
}

export function supportsPinProgramming({ profile }: DeviceRow): boolean {
  return profile.type === 'lock' && profile.supportsPinProgramming;
}

@Injectable()
export class PinSlotsService {
  private readonly selectSlotsStatement;

  constructor(private readonly database: Database) {
    this.selectSlotsStatement = database.orm
      .select()
      .from(pinSlots)
      .where(
        and(
          eq(pinSlots.unitId, sql.placeholder('unitId')),
          eq(pinSlots.discoveryId, sql.placeholder('discoveryId')),
          mayHoldPin,
        ),
      )
      .prepare();
  }

  listSlots({ unitId, discoveryId }: EndpointAddress): PinSlotRow[] {
    return this.selectSlotsStatement.all({ unitId, discoveryId });
  }

  findSlot(address: EndpointAddress, slot: number): PinSlotRow | undefined {
    return this.listSlots(address).find((row) => row.slot === slot);
  }

  listRevokedSlots(unitId: string): PinSlotRow[] {
    return this.database.orm
      .select()
      .from(pinSlots)
      .where(and(eq(pinSlots.unitId, unitId), isNotNull(pinSlots.revokedAt), mayHoldPin))
      .all();
  }

  getPinStatus(lock: DeviceRow, credential: CredentialRow): PinStatus {
    if (!supportsPinProgramming(lock)) return 'external';

    const slot = this.listSlots(lock).find(
      (row) => row.credentialId === credential.id && row.revokedAt === null,
    );
    if (slot?.isConfirmed) return 'active';
    return hasWriteAttemptsLeft(credential) ? 'pending' : 'failed';
  }

  /** Lists the locks whose confirmed slots differ from the credentials that are active at `now`. */
  listUnreconciledLocks(now: number): EndpointAddress[] {
    const { orm } = this.database;
    const isActive = and(lte(lockCredentials.validFrom, now), gte(lockCredentials.validTo, now));
    const isProgrammed = and(
      eq(pinSlots.credentialId, lockCredentials.id),
      eq(pinSlots.isConfirmed, true),
      isNull(pinSlots.revokedAt),
    );
    const locksWithMissingPin = orm
      .select({ unitId: devices.unitId, discoveryId: devices.discoveryId })
      .from(lockCredentials)
      .innerJoin(devices, eq(devices.id, lockCredentials.deviceId))
      .leftJoin(pinSlots, isProgrammed)
      .where(
        and(isActive, isNull(pinSlots.id), sql`${devices.profile} ->> 'supportsPinProgramming'`),
      );
    const locksWithExcessPin = orm
      .select({ unitId: pinSlots.unitId, discoveryId: pinSlots.discoveryId })
      .from(pinSlots)
      .leftJoin(lockCredentials, and(isProgrammed, isActive))
      .where(and(isNull(lockCredentials.id), mayHoldPin));
    return locksWithMissingPin.union(locksWithExcessPin).all();
  }

  reserveSlot(
    { unitId, discoveryId }: EndpointAddress,
    slot: number,
    credential: CredentialRow,
  ): void {
    const { id: credentialId, deviceId, residentId, guestName } = credential;
    this.database.orm.delete(pinSlots).where(matchSlot({ unitId, discoveryId }, slot)).run();
    this.database.orm
      .insert(pinSlots)
      .values({
        id: randomUUID(),
        unitId,
        discoveryId,
        slot,
        credentialId,
        deviceId,
        residentId,
        guestName,
      })
      .run();
  }

  updateSlot(row: PinSlotRow, changes: Partial<PinSlotRow>): void {
    this.database.orm.update(pinSlots).set(changes).where(eq(pinSlots.id, row.id)).run();
  }

  /** Returns false unless `slot` was marked as cleared. */
  reopenDeletion(address: EndpointAddress, slot: number): boolean {
    const { changes } = this.database.orm
      .update(pinSlots)
      .set({ isCleared: false })
      .where(and(matchSlot(address, slot), eq(pinSlots.isCleared, true)))
      .run();
    return changes > 0;
  }
}
