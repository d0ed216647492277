import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { hexToBytes } from '@noble/ciphers/utils.js';
import { describe, expect, it } from 'vitest';
import { splitIntoFragments, unlockScriptedLock } from '../test/scripted-lock';
import { decryptFrame, encodePlaintext, encryptFrame } from './frame';
import { FrameAssembler } from './frame-assembler';

const fixtureDirectory = process.env.CASITA_FIXTURE_DIRECTORY;
const vectors =
  fixtureDirectory && JSON.parse(readFileSync(join(fixtureDirectory, 'nuki-vectors.json'), 'utf8'));

const getAuthorization = () => ({
  authorizationId: vectors.authorizationId,
  sharedKey: hexToBytes(vectors.sharedKey),
});
const findVector = (name: string) => vectors.encryptedFrames.find((vector) => vector.name === name);
const toFrame = ({ fragments }) => hexToBytes(fragments.join(''));
const toMessage = ({ commandId, payload }) => ({ commandId, payload: hexToBytes(payload) });

describe.runIf(vectors)("the maker's worked examples", () => {
  describe.each(vectors?.encryptedFrames ?? [])('$name', (vector) => {
    it('encrypts to the same bytes', () => {
      expect(encryptFrame(getAuthorization(), toMessage(vector), hexToBytes(vector.nonce))).toEqual(
        toFrame(vector),
      );
    });

    it.each([20, 1000])('decrypts from fragments of up to %i bytes', (fragmentBytes) => {
      const assembler = new FrameAssembler();

      const frames = splitIntoFragments(toFrame(vector), fragmentBytes).flatMap((fragment) =>
        assembler.appendFragment(fragment),
      );

      expect(frames.map((frame) => decryptFrame(getAuthorization(), frame))).toEqual([
        toMessage(vector),
      ]);
    });
  });

  it.each(vectors?.plaintextOnlyMessages ?? [])('$name has the same plaintext', (vector) => {
    expect(encodePlaintext(vectors.authorizationId, toMessage(vector))).toEqual(
      hexToBytes(vector.plaintext),
    );
  });

  it('an unlock writes the documented frames', async () => {
    const requests = ['request_challenge', 'lock_action_unlock'].map(findVector);
    const nonces = requests.map(({ nonce }) => hexToBytes(nonce));
    const script = [findVector('challenge').fragments.map(hexToBytes)];

    const { writtenFrames } = await unlockScriptedLock({ ...vectors, nukiId: '1' }, script, {
      getRandomBytes: () => nonces.shift(),
    });

    expect(writtenFrames).toEqual(requests.map(toFrame));
  });
});
