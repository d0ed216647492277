import { randomUUID } from 'node:crypto';
import {
  type GuestPin,
  type GuestPinRequest,
  MAX_GUEST_PINS_PER_RESIDENT,
  toIsoString,
} from '@casita/contracts';
import { Injectable } from '@nestjs/common';
import { ApiError, requireFound } from '../common/api-error';
import { AppClock } from '../common/app-clock';
import { generateCode } from '../common/generate-code';
import type { ActiveSession } from '../common/route-decorators';
import { SecretCipher } from '../common/secret-cipher';
import { Database } from '../database/database';
import { DevicesService } from '../devices/devices.service';
import type { DeviceRow } from '../devices/devices.table';
import { CredentialsService } from './credentials.service';
import { LockAccessService } from './lock-access.service';
import type { CredentialRow } from './lock-access.table';
import { PinReconciler } from './pin-reconciler';
import { PinSlotsService, supportsPinProgramming } from './pin-slots.service';

@Injectable()
export class GuestPinsService {
  constructor(
    private readonly database: Database,
    private readonly clock: AppClock,
    private readonly cipher: SecretCipher,
    private readonly devices: DevicesService,
    private readonly credentials: CredentialsService,
    private readonly lockAccess: LockAccessService,
    private readonly slots: PinSlotsService,
    private readonly reconciler: PinReconciler,
  ) {}

  listGuestPins(session: ActiveSession, deviceId: string): GuestPin[] {
    const lock = this.devices.getVisibleDevice(session, deviceId, 'lock');
    return this.listUnexpiredGuestPins(session)
      .filter((credential) => credential.deviceId === lock.id)
      .map((credential) => this.toGuestPin(lock, credential));
  }

  createGuestPin(session: ActiveSession, deviceId: string, request: GuestPinRequest): GuestPin {
    const lock = this.devices.getVisibleDevice(session, deviceId, 'lock');
    const grant = this.lockAccess.getActiveGrant(session.residentId, lock.id);
    if (!supportsPinProgramming(lock)) {
      throw new ApiError(
        'guest_pins_unsupported',
        `The API does not program PINs into lock ${lock.id}`,
      );
    }
    if (this.listUnexpiredGuestPins(session).length >= MAX_GUEST_PINS_PER_RESIDENT) {
      throw new ApiError(
        'guest_pin_limit_reached',
        `A resident can have at most ${MAX_GUEST_PINS_PER_RESIDENT} guest PINs`,
      );
    }
    const validFrom = Math.max(Date.parse(request.validFrom), grant.validFrom);
    const validTo = Math.min(Date.parse(request.validTo), grant.validTo);
    if (validTo <= this.clock.now()) {
      throw new ApiError(
        'validation_failed',
        `validTo: must be in the future, received ${request.validTo}`,
      );
    }
    if (validFrom >= validTo) {
      throw new ApiError(
        'validation_failed',
        `validFrom: must be before the resident's access ends at ${toIsoString(grant.validTo)}`,
      );
    }

    return this.database.runTransaction(() => {
      const credential = this.credentials.saveCredential({
        id: randomUUID(),
        deviceId: lock.id,
        residentId: session.residentId,
        guestName: request.guestName,
        pinCipher: this.cipher.encryptText(this.generateUniquePin(grant)),
        validFrom,
        validTo,
      });
      this.reconciler.reconcileLock(lock);
      return this.toGuestPin(lock, credential);
    });
  }

  revokeGuestPin(session: ActiveSession, deviceId: string, guestPinId: string): void {
    const lock = this.devices.getVisibleDevice(session, deviceId, 'lock');
    const credential = this.credentials
      .listResidentCredentials(session.residentId)
      .find((row) => row.id === guestPinId && row.deviceId === lock.id && row.guestName !== null);
    this.database.runTransaction(() => {
      this.lockAccess.revokeCredential(requireFound(credential, 'guest PIN', guestPinId));
    });
  }

  private listUnexpiredGuestPins(session: ActiveSession): CredentialRow[] {
    return this.credentials
      .listResidentCredentials(session.residentId)
      .filter(({ guestName, validTo }) => guestName !== null && validTo >= this.clock.now());
  }

  private generateUniquePin(grant: CredentialRow): string {
    // Some locks require every code to have the same length.
    const { length } = this.cipher.decryptText(grant.pinCipher);
    const usedPins = this.credentials
      .listLockCredentials(grant.deviceId)
      .map(({ pinCipher }) => this.cipher.decryptText(pinCipher));
    let pin = generateCode(length);
    while (usedPins.includes(pin)) pin = generateCode(length);
    return pin;
  }

  private toGuestPin(lock: DeviceRow, credential: CredentialRow): GuestPin {
    return {
      id: credential.id,
      guestName: credential.guestName ?? '',
      pin: this.cipher.decryptText(credential.pinCipher),
      pinStatus: this.slots.getPinStatus(lock, credential),
      validFrom: toIsoString(credential.validFrom),
      validTo: toIsoString(credential.validTo),
    };
  }
}
