import type { LockAction, LockState } from '@casita/contracts';

// Values from the Nuki Smart Lock API V2.1. Integers are little-endian.

export const KEYTURNER_SERVICE_UUID = 'a92ee200-5501-11e4-916c-0800200c9a66';
/** GDIO: carries unencrypted error reports. */
export const GENERAL_DATA_UUID = 'a92ee201-5501-11e4-916c-0800200c9a66';
/** USDIO: carries encrypted frames. */
export const USER_DATA_UUID = 'a92ee202-5501-11e4-916c-0800200c9a66';

export const CHALLENGE_BYTES = 32;

export const CommandId = {
  requestData: 0x0001,
  challenge: 0x0004,
  keyturnerStates: 0x000c,
  lockAction: 0x000d,
  status: 0x000e,
  errorReport: 0x0012,
} as const;

export const StatusCode = { complete: 0, accepted: 1 } as const;

export const LockStateCode = {
  locked: 1,
  unlocking: 2,
  unlocked: 3,
  locking: 4,
  unlatched: 5,
  unlockedLockAndGo: 6,
  motorBlocked: 254,
} as const;

export const LockErrorCode = {
  notAuthorized: 0x20,
  badNonce: 0x22,
  badParameter: 0x23,
  disabled: 0x25,
  remoteNotAllowed: 0x26,
  outsideTimeWindow: 0x27,
  motorBlocked: 0x42,
  clutchFailure: 0x43,
  motorTimeout: 0x44,
  busy: 0x45,
  lowVoltage: 0x49,
} as const;

export const LOCK_ACTION_CODES: Record<LockAction, number> = { unlock: 1, lock: 2 };

export interface BoltState {
  lockState: LockState;
  jammed: boolean;
}

/** A bolt that is moving, uncalibrated or blocked is `unknown`. */
export function toBoltState(lockStateCode: number | undefined): BoltState {
  switch (lockStateCode) {
    case LockStateCode.locked:
      return { lockState: 'locked', jammed: false };
    case LockStateCode.unlocked:
    case LockStateCode.unlatched:
    case LockStateCode.unlockedLockAndGo:
      return { lockState: 'unlocked', jammed: false };
    default:
      return { lockState: 'unknown', jammed: lockStateCode === LockStateCode.motorBlocked };
  }
}

export function isJamError(errorCode: number | undefined): boolean {
  return (
    errorCode === LockErrorCode.motorBlocked ||
    errorCode === LockErrorCode.clutchFailure ||
    errorCode === LockErrorCode.motorTimeout
  );
}

export function getAdvertisedName(nukiId: string): string {
  return `Nuki_${nukiId.toUpperCase().padStart(8, '0')}`;
}
