import { xsalsa20poly1305 } from '@noble/ciphers/salsa.js';
import { concatBytes, createView } from '@noble/ciphers/utils.js';
import { NearbyLockError } from './nearby-lock-error';
import { CommandId } from './protocol';

// Frame:     nonce(24) authorizationId(4) length(2) ciphertext(length)
// Plaintext: authorizationId(4) commandId(2) payload crc(2)
export const NONCE_BYTES = 24;
const LENGTH_OFFSET = NONCE_BYTES + 4;
const HEADER_BYTES = LENGTH_OFFSET + 2;
const COMMAND_ID_OFFSET = 4;
const PAYLOAD_OFFSET = 6;
const CRC_BYTES = 2;
// commandId(2) errorCode(1) failedCommandId(2) crc(2)
const UNENCRYPTED_ERROR_BYTES = 7;

export interface Authorization {
  authorizationId: number;
  sharedKey: Uint8Array;
}

export interface Message {
  commandId: number;
  payload: Uint8Array;
}

export function encodeUint16(value: number): Uint8Array {
  return Uint8Array.of(value, value >>> 8);
}

function encodeUint32(value: number): Uint8Array {
  return Uint8Array.of(value, value >>> 8, value >>> 16, value >>> 24);
}

/** CRC-16/CCITT-FALSE: polynomial 0x1021, initial value 0xFFFF, unreflected. */
function computeCrc(bytes: Uint8Array): number {
  let crc = 0xffff;
  for (const byte of bytes) {
    crc ^= byte << 8;
    for (let bitIndex = 0; bitIndex < 8; bitIndex += 1) {
      crc = (crc & 0x8000 ? (crc << 1) ^ 0x1021 : crc << 1) & 0xffff;
    }
  }
  return crc;
}

function appendCrc(bytes: Uint8Array): Uint8Array {
  return concatBytes(bytes, encodeUint16(computeCrc(bytes)));
}

function hasValidCrc(bytes: Uint8Array): boolean {
  const crcOffset = bytes.length - CRC_BYTES;
  return createView(bytes).getUint16(crcOffset, true) === computeCrc(bytes.subarray(0, crcOffset));
}

export function encodePlaintext(
  authorizationId: number,
  { commandId, payload }: Message,
): Uint8Array {
  return appendCrc(concatBytes(encodeUint32(authorizationId), encodeUint16(commandId), payload));
}

/** `nonce` must be random and used once. */
export function encryptFrame(
  authorization: Authorization,
  message: Message,
  nonce: Uint8Array,
): Uint8Array {
  const { authorizationId, sharedKey } = authorization;
  const ciphertext = xsalsa20poly1305(sharedKey, nonce).encrypt(
    encodePlaintext(authorizationId, message),
  );
  return concatBytes(
    nonce,
    encodeUint32(authorizationId),
    encodeUint16(ciphertext.length),
    ciphertext,
  );
}

/** Returns the total frame length, or null while `bytes` is shorter than the header. */
export function readFrameLength(bytes: Uint8Array): number | null {
  if (bytes.length < HEADER_BYTES) return null;
  return HEADER_BYTES + createView(bytes).getUint16(LENGTH_OFFSET, true);
}

export function readAuthorizationId(frame: Uint8Array): number {
  return createView(frame).getUint32(NONCE_BYTES, true);
}

export function decryptFrame(
  { authorizationId, sharedKey }: Authorization,
  frame: Uint8Array,
): Message {
  if (readFrameLength(frame) !== frame.length || readAuthorizationId(frame) !== authorizationId) {
    throw new NearbyLockError(
      'invalid_response',
      'The frame header has a wrong length or authorizationId',
    );
  }
  let plaintext: Uint8Array;
  try {
    plaintext = xsalsa20poly1305(sharedKey, frame.slice(0, NONCE_BYTES)).decrypt(
      frame.slice(HEADER_BYTES),
    );
  } catch {
    throw new NearbyLockError('invalid_response', 'The frame failed Poly1305 authentication');
  }
  const view = createView(plaintext);
  const isValid =
    plaintext.length >= PAYLOAD_OFFSET + CRC_BYTES &&
    hasValidCrc(plaintext) &&
    view.getUint32(0, true) === authorizationId;
  if (!isValid)
    throw new NearbyLockError(
      'invalid_response',
      'The plaintext has a wrong CRC or authorizationId',
    );

  return {
    commandId: view.getUint16(COMMAND_ID_OFFSET, true),
    payload: plaintext.slice(PAYLOAD_OFFSET, -CRC_BYTES),
  };
}

/** A lock cannot encrypt an error for a key that it no longer has. */
export function encodeUnencryptedError(errorCode: number, failedCommandId: number): Uint8Array {
  return appendCrc(
    concatBytes(
      encodeUint16(CommandId.errorReport),
      Uint8Array.of(errorCode),
      encodeUint16(failedCommandId),
    ),
  );
}

/** Returns the error code, or null when `bytes` is not an unencrypted error report. */
export function parseUnencryptedError(bytes: Uint8Array): number | null {
  if (bytes.length !== UNENCRYPTED_ERROR_BYTES || !hasValidCrc(bytes)) return null;
  const view = createView(bytes);
  return view.getUint16(0, true) === CommandId.errorReport ? view.getUint8(2) : null;
}
