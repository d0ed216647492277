import { xsalsa20poly1305 } from '@noble/ciphers/salsa.js';
import { describe, expect, it } from 'vitest';
import { decryptFrame, encodePlaintext, encryptFrame } from './frame';

const authorization = { authorizationId: 2, sharedKey: new Uint8Array(32).fill(7) };
const message = { commandId: 1, payload: Uint8Array.of(4, 0) };
const nonce = new Uint8Array(24).fill(9);

function createAuthenticFrame(plaintext: Uint8Array) {
  const frame = encryptFrame(authorization, message, nonce);
  const ciphertext = xsalsa20poly1305(authorization.sharedKey, nonce).encrypt(plaintext);
  frame.set(ciphertext, frame.length - ciphertext.length);
  return frame;
}

describe('decryptFrame', () => {
  it.each([
    ['CRC', encodePlaintext(authorization.authorizationId, message).fill(0, -2)],
    ['authorizationId', encodePlaintext(authorization.authorizationId + 1, message)],
  ])('rejects an authentic frame whose plaintext has a wrong %s', (_fieldName, plaintext) => {
    const frame = createAuthenticFrame(plaintext);

    expect(() => decryptFrame(authorization, frame)).toThrow('wrong CRC or authorizationId');
  });
});
