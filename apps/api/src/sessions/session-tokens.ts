import type { webcrypto } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { JOSEError } from 'jose/errors';
import { SignJWT } from 'jose/jwt/sign';
import { jwtVerify } from 'jose/jwt/verify';
import { LRUCache } from 'lru-cache';
import type { AppConfig } from '../config/app-config';

const ALGORITHM = 'HS256';
const MAX_CACHED_TOKENS = 20_000;

/** A token only names a session. It has no expiry, because the session row decides validity. */
@Injectable()
export class SessionTokens {
  private readonly signingKey: Promise<webcrypto.CryptoKey>;
  /** Caches only the signature check. Every request still reads the session row. */
  private readonly sessionIdsByToken = new LRUCache<string, string>({ max: MAX_CACHED_TOKENS });

  constructor(config: ConfigService<AppConfig, true>) {
    this.signingKey = crypto.subtle.importKey(
      'raw',
      Buffer.from(config.get<string>('SESSION_SECRET')),
      { name: 'HMAC', hash: 'SHA-256' },
      false,
      ['sign', 'verify'],
    );
  }

  async signToken(sessionId: string): Promise<string> {
    return new SignJWT()
      .setProtectedHeader({ alg: ALGORITHM })
      .setJti(sessionId)
      .sign(await this.signingKey);
  }

  /** Returns the session id, or undefined when the token is malformed or its signature is wrong. */
  async verifyToken(token: string): Promise<string | undefined> {
    const cachedSessionId = this.sessionIdsByToken.get(token);
    if (cachedSessionId) return cachedSessionId;
    try {
      const { payload } = await jwtVerify(token, await this.signingKey, {
        algorithms: [ALGORITHM],
      });
      this.sessionIdsByToken.set(token, payload.jti);
      return payload.jti;
    } catch (error) {
      if (error instanceof JOSEError) return undefined;
      throw error;
    }
  }
}
