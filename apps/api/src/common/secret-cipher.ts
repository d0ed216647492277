import { createCipheriv, createDecipheriv, createHmac, hkdfSync, randomBytes } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import type { AppConfig } from '../config/app-config';

const ALGORITHM = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

function deriveKey(masterKey: string, purpose: string): Buffer {
  return Buffer.from(hkdfSync('sha256', Buffer.from(masterKey, 'base64'), '', purpose, 32));
}

/** Protects stored secrets with keys derived from `ENCRYPTION_KEY`. */
@Injectable()
export class SecretCipher {
  private readonly encryptionKey: Buffer;
  private readonly hashKey: Buffer;

  constructor(config: ConfigService<AppConfig, true>) {
    this.encryptionKey = deriveKey(config.get('ENCRYPTION_KEY'), 'encryption');
    this.hashKey = deriveKey(config.get('ENCRYPTION_KEY'), 'hash');
  }

  /** Returns base64 of nonce, authentication tag and ciphertext. */
  encryptText(plaintext: string): string {
    const nonce = randomBytes(NONCE_BYTES);
    const cipher = createCipheriv(ALGORITHM, this.encryptionKey, nonce);
    const ciphertext = Buffer.concat([cipher.update(plaintext, 'utf8'), cipher.final()]);
    return Buffer.concat([nonce, cipher.getAuthTag(), ciphertext]).toString('base64');
  }

  decryptText(encrypted: string): string {
    const bytes = Buffer.from(encrypted, 'base64');
    const decipher = createDecipheriv(
      ALGORITHM,
      this.encryptionKey,
      bytes.subarray(0, NONCE_BYTES),
    );
    decipher.setAuthTag(bytes.subarray(NONCE_BYTES, NONCE_BYTES + TAG_BYTES));
    const ciphertext = bytes.subarray(NONCE_BYTES + TAG_BYTES);
    return Buffer.concat([decipher.update(ciphertext), decipher.final()]).toString('utf8');
  }

  /** A keyed hash: an 8-digit code under a plain hash could be found by enumeration. */
  hashCode(code: string): string {
    return createHmac('sha256', this.hashKey).update(code).digest('base64');
  }
}
