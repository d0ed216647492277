import { type BleCredential, type Clock, type LockAction, SECOND_MS } from '@casita/contracts';
import { concatBytes, hexToBytes } from '@noble/ciphers/utils.js';
import type { BleTransport } from './ble-transport';
import { encodeUint16, type Message } from './frame';
import { NearbyLockError } from './nearby-lock-error';
import {
  type BoltState,
  CHALLENGE_BYTES,
  CommandId,
  getAdvertisedName,
  LOCK_ACTION_CODES,
  StatusCode,
  toBoltState,
} from './protocol';
import { type ChannelOptions, SecureChannel } from './secure-channel';

const SCAN_TIMEOUT_MS = 10 * SECOND_MS;
const EXCHANGE_TIMEOUT_MS = 20 * SECOND_MS;
const LOCK_STATE_OFFSET = 1;

export interface LockActionOptions extends Omit<ChannelOptions, 'authorization'> {
  transport: BleTransport;
  clock: Clock;
  credential: BleCredential;
  action: LockAction;
  onConnected?(): void;
}

function createDataRequest(commandId: number): Message {
  return { commandId: CommandId.requestData, payload: encodeUint16(commandId) };
}

/** The payload is action(1) appId(4) flags(1) challenge(32), with appId and flags zero. */
function createLockActionRequest(action: LockAction, challenge: Uint8Array): Message {
  const header = Uint8Array.of(LOCK_ACTION_CODES[action], 0, 0, 0, 0, 0);
  return { commandId: CommandId.lockAction, payload: concatBytes(header, challenge) };
}

function parseKeyturnerStates(payload: Uint8Array): BoltState {
  return toBoltState(payload[LOCK_STATE_OFFSET]);
}

async function requestData(channel: SecureChannel, commandId: number): Promise<Uint8Array> {
  await channel.sendMessage(createDataRequest(commandId));
  let message = await channel.receiveMessage();
  while (message.commandId !== commandId) message = await channel.receiveMessage();
  return message.payload;
}

/** Returns the last state that the lock sent before its Status "complete", if it sent one. */
async function waitForCompletion(channel: SecureChannel): Promise<BoltState | undefined> {
  let boltState: BoltState | undefined;
  let message = await channel.receiveMessage();
  while (message.commandId !== CommandId.status || message.payload[0] !== StatusCode.complete) {
    if (message.commandId === CommandId.keyturnerStates)
      boltState = parseKeyturnerStates(message.payload);
    message = await channel.receiveMessage();
  }
  return boltState;
}

async function runExchange(channel: SecureChannel, action: LockAction): Promise<BoltState> {
  const challenge = await requestData(channel, CommandId.challenge);
  if (challenge.length !== CHALLENGE_BYTES) {
    throw new NearbyLockError(
      'invalid_response',
      `challenge must be ${CHALLENGE_BYTES} bytes, received ${challenge.length}`,
    );
  }
  await channel.sendMessage(createLockActionRequest(action, challenge));

  const expectedState = action === 'lock' ? 'locked' : 'unlocked';
  let boltState = await waitForCompletion(channel);
  if (boltState?.lockState !== expectedState) {
    boltState = parseKeyturnerStates(await requestData(channel, CommandId.keyturnerStates));
  }
  if (boltState.lockState !== expectedState) {
    throw new NearbyLockError(
      boltState.jammed ? 'jammed' : 'lock_error',
      `lockState must be ${expectedState} after ${action}, received ${boltState.lockState}`,
    );
  }
  return boltState;
}

/**
 * Resolves only when the lock itself reports the requested state. Rejects with a
 * `NearbyLockError` otherwise, and disconnects in both cases.
 */
export async function performLockAction(options: LockActionOptions): Promise<BoltState> {
  const { transport, clock, credential, action } = options;
  const authorization = {
    authorizationId: credential.authorizationId,
    sharedKey: hexToBytes(credential.sharedKey),
  };
  const connection = await transport.openConnection(
    getAdvertisedName(credential.nukiId),
    SCAN_TIMEOUT_MS,
  );
  try {
    options.onConnected?.();
    const channel = new SecureChannel(connection, { ...options, authorization });
    const cancelTimeout = clock.setTimeout(() => {
      channel.failChannel(
        new NearbyLockError('connection_lost', `The exchange exceeded ${EXCHANGE_TIMEOUT_MS} ms`),
      );
    }, EXCHANGE_TIMEOUT_MS);
    return await runExchange(channel, action).finally(cancelTimeout);
  } finally {
    await connection.closeConnection();
  }
}
