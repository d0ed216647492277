import { randomBytes } from 'node:crypto';
import { vi } from 'vitest';
import { performLockAction, USER_DATA_UUID } from '../src';

export function splitIntoFragments(frame: Uint8Array, fragmentBytes: number) {
  return Array.from({ length: Math.ceil(frame.length / fragmentBytes) }, (_, index) =>
    frame.slice(index * fragmentBytes, (index + 1) * fragmentBytes),
  );
}

/**
 * Unlocks a lock that answers the nth write with the fragments in `script[n]`. The exchange times
 * out as soon as the lock is silent. `outcome` is the lock state or the failure.
 */
export async function unlockScriptedLock(credential, script: Uint8Array[][], options = {}) {
  const writtenFrames: Uint8Array[] = [];
  const closeConnection = vi.fn(async () => {});
  let sendIndication: (fragment: Uint8Array) => void;
  const connection = {
    closeConnection,
    monitorCharacteristic(_serviceUuid, characteristicUuid, onValue) {
      if (characteristicUuid === USER_DATA_UUID) sendIndication = onValue;
    },
    async writeCharacteristic(_serviceUuid, _characteristicUuid, frame) {
      for (const fragment of script[writtenFrames.length] ?? []) sendIndication(fragment);
      writtenFrames.push(frame);
    },
  };
  const clock = {
    setTimeout(callback) {
      const immediate = setImmediate(callback);
      return () => clearImmediate(immediate);
    },
  };

  const outcome = await performLockAction({
    transport: { openConnection: async () => connection },
    clock,
    credential,
    action: 'unlock',
    getRandomBytes: randomBytes,
    seenNonces: new Set(),
    ...options,
  }).then(
    ({ lockState }) => lockState,
    (error) => error.failure ?? error,
  );
  return { outcome, writtenFrames, closeConnection };
}
