import { randomUUID } from 'node:crypto';
import {
  type BleCredential,
  getAccessStatus,
  type LockAccess,
  type LockGrantRequest,
  type LockGrantSummary,
  toIsoString,
} from '@casita/contracts';
import { Injectable } from '@nestjs/common';
import { ApiError, requireFound } from '../common/api-error';
import { AppClock } from '../common/app-clock';
import type { ActiveSession } from '../common/route-decorators';
import { SecretCipher } from '../common/secret-cipher';
import { DevicesService } from '../devices/devices.service';
import type { DeviceRow } from '../devices/devices.table';
import type { ResidentRow } from '../residents/residents.table';
import { CredentialsService } from './credentials.service';
import type { CredentialRow } from './lock-access.table';
import { PinReconciler } from './pin-reconciler';
import { PinSlotsService, supportsPinProgramming } from './pin-slots.service';
import { RevocationsService } from './revocations.service';

/** Residents' own access to locks. Call the methods that write inside a transaction. */
@Injectable()
export class LockAccessService {
  constructor(
    private readonly clock: AppClock,
    private readonly cipher: SecretCipher,
    private readonly devices: DevicesService,
    private readonly credentials: CredentialsService,
    private readonly slots: PinSlotsService,
    private readonly reconciler: PinReconciler,
    private readonly revocations: RevocationsService,
  ) {}

  getAccess(session: ActiveSession, deviceId: string): LockAccess {
    const lock = this.devices.getVisibleDevice(session, deviceId, 'lock');
    const grant = requireFound(
      this.credentials.findGrant(session.residentId, lock.id),
      'access to lock',
      lock.id,
    );
    const isActive = getAccessStatus(grant, this.clock.now()) === 'active';
    return {
      ...this.toSummary(lock, grant),
      pin: isActive ? this.cipher.decryptText(grant.pinCipher) : null,
      bleCapable: grant.sharedKeyCipher !== null,
      bleCredential: isActive ? this.decryptBleCredential(lock, grant) : null,
    };
  }

  findActiveGrant(residentId: string, deviceId: string): CredentialRow | undefined {
    const grant = this.credentials.findGrant(residentId, deviceId);
    return grant && getAccessStatus(grant, this.clock.now()) === 'active' ? grant : undefined;
  }

  /** Throws 403 when the resident has no grant or is outside its window. */
  getActiveGrant(residentId: string, deviceId: string): CredentialRow {
    const grant = this.findActiveGrant(residentId, deviceId);
    if (!grant)
      throw new ApiError(
        'lock_access_inactive',
        `The resident has no active access to lock ${deviceId}`,
      );
    return grant;
  }

  listGrantSummaries(residentId: string): LockGrantSummary[] {
    return this.credentials
      .listResidentCredentials(residentId)
      .filter((credential) => credential.guestName === null)
      .map((grant) => this.toSummary(this.devices.getDevice(grant.deviceId), grant));
  }

  /** Throws unless `deviceId` is a lock of `unitId` that can hold `request`. */
  getGrantableLock(unitId: string, deviceId: string, request: LockGrantRequest): DeviceRow {
    const lock = this.devices.findDevice(deviceId);
    if (lock?.unitId !== unitId || lock.profile.type !== 'lock') {
      throw new ApiError('not_found', `lock ${deviceId} was not found in unit ${unitId}`);
    }
    if (request.bleCredential && !lock.profile.supportsBluetooth) {
      throw new ApiError(
        'validation_failed',
        `bleCredential: lock ${deviceId} does not support Bluetooth`,
      );
    }
    return lock;
  }

  /** Throws 409 for a PIN of another person, who would still know it after their access ends. */
  assertPinIsUnshared(lock: DeviceRow, pin: string, residentId: string | undefined): void {
    const isShared = this.credentials
      .listLockCredentials(lock.id)
      .filter((row) => row.residentId !== residentId || row.guestName !== null)
      .some(({ pinCipher }) => this.cipher.decryptText(pinCipher) === pin);
    if (isShared && supportsPinProgramming(lock))
      throw new ApiError('conflict', `pin: another person has this PIN for lock ${lock.id}`);
  }

  grantAccess(
    resident: ResidentRow,
    deviceId: string,
    request: LockGrantRequest,
  ): LockGrantSummary {
    const lock = this.getGrantableLock(resident.unitId, deviceId, request);
    const previous = this.credentials.findGrant(resident.id, lock.id);
    const keepsPin =
      previous !== undefined && this.cipher.decryptText(previous.pinCipher) === request.pin;
    if (previous && !keepsPin) this.credentials.deleteCredential(previous);

    const requestedFrom = Date.parse(request.validFrom);
    const hasMovedIn = resident.moveInAt <= this.clock.now();
    const grant = this.credentials.saveCredential({
      // A changed PIN gets a new id, so the slot of the previous PIN does not confirm it.
      id: keepsPin ? previous.id : randomUUID(),
      deviceId: lock.id,
      residentId: resident.id,
      pinCipher: this.cipher.encryptText(request.pin),
      authorizationId: request.bleCredential?.authorizationId ?? null,
      sharedKeyCipher: request.bleCredential
        ? this.cipher.encryptText(request.bleCredential.sharedKey)
        : null,
      validFrom: hasMovedIn ? requestedFrom : Math.max(requestedFrom, resident.moveInAt),
      validTo: Date.parse(request.validTo),
      rejectedWriteCount: 0,
    });
    if (previous) this.revocations.recordGrantChange(lock, previous, grant);
    this.clampGuestPins(grant);
    this.reconciler.verifyLock(lock);
    return this.toSummary(lock, grant);
  }

  /** Revokes the resident's grant and guest PINs on `deviceId`, or on every lock without it. */
  revokeResidentAccess(residentId: string, deviceId?: string): void {
    for (const credential of this.credentials.listResidentCredentials(residentId)) {
      if (deviceId === undefined || credential.deviceId === deviceId)
        this.revokeCredential(credential);
    }
  }

  revokeAllAccess(lock: DeviceRow): void {
    for (const credential of this.credentials.listLockCredentials(lock.id))
      this.revokeCredential(credential);
  }

  revokeCredential(credential: CredentialRow): void {
    const lock = this.devices.getDevice(credential.deviceId);
    this.credentials.deleteCredential(credential);
    this.revocations.recordGrantChange(lock, credential, undefined);
    this.reconciler.reconcileLock(lock);
  }

  private clampGuestPins(grant: CredentialRow): void {
    for (const guestPin of this.credentials.listResidentCredentials(grant.residentId)) {
      if (guestPin.guestName === null || guestPin.deviceId !== grant.deviceId) continue;

      const validFrom = Math.max(guestPin.validFrom, grant.validFrom);
      const validTo = Math.min(guestPin.validTo, grant.validTo);
      if (validFrom < validTo) this.credentials.saveCredential({ ...guestPin, validFrom, validTo });
      else this.credentials.deleteCredential(guestPin);
    }
  }

  private decryptBleCredential(
    lock: DeviceRow,
    { authorizationId, sharedKeyCipher }: CredentialRow,
  ): BleCredential | null {
    if (authorizationId === null || sharedKeyCipher === null) return null;
    return {
      nukiId: lock.hardwareId,
      authorizationId,
      sharedKey: this.cipher.decryptText(sharedKeyCipher),
    };
  }

  private toSummary(lock: DeviceRow, grant: CredentialRow): LockGrantSummary {
    return {
      deviceId: lock.id,
      validFrom: toIsoString(grant.validFrom),
      validTo: toIsoString(grant.validTo),
      pinStatus: this.slots.getPinStatus(lock, grant),
    };
  }
}
