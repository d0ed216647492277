import { isJamError, LockErrorCode } from './protocol';

export type NearbyFailure =
  | 'permission_denied'
  | 'bluetooth_off'
  | 'location_off'
  | 'not_found'
  | 'access_refused'
  | 'jammed'
  | 'busy'
  | 'battery_empty'
  | 'lock_error'
  | 'invalid_response'
  | 'connection_lost';

export class NearbyLockError extends Error {
  constructor(
    readonly failure: NearbyFailure,
    message: string,
  ) {
    super(message);
  }
}

function getFailure(errorCode: number | undefined): NearbyFailure {
  switch (errorCode) {
    case LockErrorCode.notAuthorized:
    case LockErrorCode.disabled:
    case LockErrorCode.remoteNotAllowed:
    case LockErrorCode.outsideTimeWindow:
      return 'access_refused';
    case LockErrorCode.busy:
      return 'busy';
    case LockErrorCode.lowVoltage:
      return 'battery_empty';
    default:
      return isJamError(errorCode) ? 'jammed' : 'lock_error';
  }
}

export function createErrorFromReport(errorCode: number | undefined): NearbyLockError {
  return new NearbyLockError(
    getFailure(errorCode),
    `The lock reported error 0x${errorCode?.toString(16)}`,
  );
}
