import { randomBytes } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { splitIntoFragments, unlockScriptedLock } from '../test/scripted-lock';
import { encodeUnencryptedError, encryptFrame, NONCE_BYTES } from './frame';
import { CommandId, LockErrorCode, LockStateCode, StatusCode } from './protocol';

const PROPERTY_OPTIONS = { seed: 33, numRuns: 500 };
const sharedKey = Buffer.alloc(32, 7);
const credential = { nukiId: '33C335C5', authorizationId: 2, sharedKey: sharedKey.toString('hex') };

function createFrame(commandId: number, ...payload: number[]) {
  return encryptFrame(
    { authorizationId: 2, sharedKey },
    { commandId, payload: Uint8Array.from(payload) },
    randomBytes(NONCE_BYTES),
  );
}

const createStatesFrame = (stateCode: number) =>
  createFrame(CommandId.keyturnerStates, 2, stateCode);
const challengeFrame = createFrame(CommandId.challenge, ...new Uint8Array(32));
const acceptedFrame = createFrame(CommandId.status, StatusCode.accepted);
const completeFrame = createFrame(CommandId.status, StatusCode.complete);
const successFrames = [
  challengeFrame,
  acceptedFrame,
  createStatesFrame(LockStateCode.unlocked),
  completeFrame,
];
const frameIndexArbitrary = fc.nat(successFrames.length - 1);

function unlockWithFrames([firstFrame, ...laterFrames]: Uint8Array[], options = {}) {
  return unlockScriptedLock(credential, [[firstFrame], laterFrames], options);
}

describe('performLockAction', () => {
  it('succeeds for every fragment size', async () => {
    const property = fc.asyncProperty(fc.integer({ min: 1, max: 100 }), async (fragmentBytes) => {
      const [challenge, ...laterFrames] = successFrames.map((frame) =>
        splitIntoFragments(frame, fragmentBytes),
      );

      const { outcome } = await unlockScriptedLock(credential, [challenge, laterFrames.flat()]);

      expect(outcome).toBe('unlocked');
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });

  it.each([
    [LockStateCode.unlocked, 'unlocked'],
    [LockStateCode.locked, 'lock_error'],
    [LockStateCode.motorBlocked, 'jammed'],
  ])(
    'reads state %i after a bare "complete" and returns %s',
    async (stateCode, expectedOutcome) => {
      const script = [
        [challengeFrame],
        [acceptedFrame, completeFrame],
        [createStatesFrame(stateCode)],
      ];

      expect((await unlockScriptedLock(credential, script)).outcome).toBe(expectedOutcome);
    },
  );

  it.each([
    [LockErrorCode.outsideTimeWindow, 'access_refused'],
    [LockErrorCode.motorBlocked, 'jammed'],
    [LockErrorCode.busy, 'busy'],
    [LockErrorCode.lowVoltage, 'battery_empty'],
    [LockErrorCode.badNonce, 'lock_error'],
  ])('maps error report %i to %s', async (errorCode, expectedOutcome) => {
    const { outcome } = await unlockWithFrames([
      challengeFrame,
      createFrame(CommandId.errorReport, errorCode, 13, 0),
    ]);

    expect(outcome).toBe(expectedOutcome);
  });

  it('accepts an unencrypted error as a failure', async () => {
    const { outcome } = await unlockWithFrames([
      encodeUnencryptedError(LockErrorCode.notAuthorized, 1),
    ]);

    expect(outcome).toBe('access_refused');
  });

  it.each([
    ['success', successFrames],
    ['a timeout', [challengeFrame]],
    ['an invalid frame', [new Uint8Array(30)]],
  ])('disconnects after %s', async (_path, frames) => {
    expect((await unlockWithFrames(frames)).closeConnection).toHaveBeenCalledOnce();
  });
});

describe('a tampered exchange', () => {
  it('fails when any frame is truncated', async () => {
    const property = fc.asyncProperty(frameIndexArbitrary, fc.nat(), async (frameIndex, offset) => {
      const frame = successFrames[frameIndex];

      const { outcome } = await unlockWithFrames(
        successFrames.with(frameIndex, frame.slice(0, 1 + (offset % (frame.length - 1)))),
      );

      expect(outcome).toBeOneOf(['invalid_response', 'connection_lost']);
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });

  it('fails when any byte is altered', async () => {
    const maskArbitrary = fc.integer({ min: 1, max: 255 });
    const property = fc.asyncProperty(
      frameIndexArbitrary,
      fc.nat(),
      maskArbitrary,
      async (frameIndex, offset, mask) => {
        const alteredFrame = successFrames[frameIndex].slice();
        alteredFrame[offset % alteredFrame.length] ^= mask;

        const { outcome } = await unlockWithFrames(successFrames.with(frameIndex, alteredFrame));

        expect(outcome).toBeOneOf(['invalid_response', 'connection_lost']);
      },
    );
    await fc.assert(property, PROPERTY_OPTIONS);
  });

  it('fails when it repeats frames of an earlier exchange', async () => {
    const seenNonces = new Set();
    await unlockWithFrames(successFrames, { seenNonces });
    const replayArbitrary = fc.shuffledSubarray(successFrames, { minLength: 1 });
    const property = fc.asyncProperty(replayArbitrary, async (replayedFrames) => {
      const freshChallenge = createFrame(CommandId.challenge, ...new Uint8Array(32));

      const { outcome } = await unlockWithFrames([freshChallenge, ...replayedFrames], {
        seenNonces,
      });

      expect(outcome).toBe('invalid_response');
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });
});
