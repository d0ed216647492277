import { randomBytes } from 'node:crypto';
import type { AccessStatus, LockAction } from '@casita/contracts';
import {
  type Authorization,
  CHALLENGE_BYTES,
  CommandId,
  decryptFrame,
  encodeUint16,
  encodeUnencryptedError,
  encryptFrame,
  LOCK_ACTION_CODES,
  LockErrorCode,
  type Message,
  NONCE_BYTES,
  readAuthorizationId,
  StatusCode,
} from '@casita/nuki';

const FRAGMENT_BYTES = 20;
const DOOR_MODE = 2;
const KEYTURNER_STATES_BYTES = 15;

/** The lock hardware, as its Bluetooth interface sees it. */
export interface NukiHardware {
  findAuthorization(
    authorizationId: number,
  ): (Authorization & { status: AccessStatus }) | undefined;
  getStateCode(): number;
  /** Returns false when the bolt is blocked. */
  runMotor(action: LockAction, authorizationId: number): boolean;
}

/** The lock's side of one Bluetooth connection. It checks the key, challenge and time window. */
export class NukiBluetoothSession {
  private challenge: Buffer | undefined;

  constructor(
    private readonly hardware: NukiHardware,
    private readonly sendIndication: (fragment: Uint8Array) => void,
  ) {}

  receiveFrame(frame: Uint8Array): void {
    const authorization = this.hardware.findAuthorization(readAuthorizationId(frame));
    const message = authorization && this.decryptRequest(authorization, frame);
    if (!authorization || !message) {
      this.sendIndication(encodeUnencryptedError(LockErrorCode.notAuthorized, 0));
    } else if (message.commandId === CommandId.requestData) {
      this.sendRequestedData(authorization, message);
    } else if (authorization.status === 'active') {
      this.handleLockAction(authorization, message);
    } else {
      this.sendError(authorization, LockErrorCode.outsideTimeWindow);
    }
  }

  private decryptRequest(authorization: Authorization, frame: Uint8Array): Message | undefined {
    try {
      return decryptFrame(authorization, frame);
    } catch {
      return undefined;
    }
  }

  private sendRequestedData(authorization: Authorization, { payload }: Message): void {
    if (payload[0] === CommandId.challenge) {
      this.challenge = randomBytes(CHALLENGE_BYTES);
      this.sendMessage(authorization, CommandId.challenge, this.challenge);
    } else {
      this.sendStates(authorization);
    }
  }

  private handleLockAction(authorization: Authorization, { payload }: Message): void {
    const hasValidChallenge = this.challenge?.equals(payload.slice(-CHALLENGE_BYTES));
    this.challenge = undefined;
    if (!hasValidChallenge) {
      this.sendError(authorization, LockErrorCode.badNonce);
      return;
    }
    this.sendMessage(authorization, CommandId.status, Uint8Array.of(StatusCode.accepted));
    const action = payload[0] === LOCK_ACTION_CODES.lock ? 'lock' : 'unlock';
    const hasMoved = this.hardware.runMotor(action, authorization.authorizationId);
    this.sendStates(authorization);
    if (hasMoved)
      this.sendMessage(authorization, CommandId.status, Uint8Array.of(StatusCode.complete));
    else this.sendError(authorization, LockErrorCode.motorBlocked);
  }

  private sendStates(authorization: Authorization): void {
    const payload = new Uint8Array(KEYTURNER_STATES_BYTES);
    payload.set([DOOR_MODE, this.hardware.getStateCode()]);
    this.sendMessage(authorization, CommandId.keyturnerStates, payload);
  }

  private sendError(authorization: Authorization, errorCode: number): void {
    this.sendMessage(
      authorization,
      CommandId.errorReport,
      Uint8Array.of(errorCode, ...encodeUint16(CommandId.lockAction)),
    );
  }

  private sendMessage(authorization: Authorization, commandId: number, payload: Uint8Array): void {
    const frame = encryptFrame(authorization, { commandId, payload }, randomBytes(NONCE_BYTES));
    for (let offset = 0; offset < frame.length; offset += FRAGMENT_BYTES) {
      this.sendIndication(frame.slice(offset, offset + FRAGMENT_BYTES));
    }
  }
}
