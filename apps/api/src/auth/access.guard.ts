import { hash, timingSafeEqual } from 'node:crypto';
import { type CanActivate, type ExecutionContext, Injectable } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { ApiError } from '../common/api-error';
import { getRouteAccess, type SessionRequest } from '../common/route-decorators';
import type { AppConfig } from '../config/app-config';
import { SessionTokens } from '../sessions/session-tokens';
import { SessionsService } from '../sessions/sessions.service';

/** `timingSafeEqual` requires inputs of equal length. */
function hashKey(key: string): Buffer {
  return hash('sha256', key, 'buffer');
}

@Injectable()
export class AccessGuard implements CanActivate {
  private readonly platformKeyHash: Buffer;

  constructor(
    config: ConfigService<AppConfig, true>,
    private readonly tokens: SessionTokens,
    private readonly sessions: SessionsService,
  ) {
    this.platformKeyHash = hashKey(config.get('PLATFORM_API_KEY'));
  }

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const access = getRouteAccess(context);
    const request = context.switchToHttp().getRequest<SessionRequest>();
    const bearerToken = request.headers.authorization?.match(/^Bearer +(.+)$/i)?.[1] ?? '';

    if (access === 'platform' && !timingSafeEqual(hashKey(bearerToken), this.platformKeyHash)) {
      throw new ApiError('unauthorized', 'The platform API key is missing or invalid');
    }
    if (access === 'resident') {
      request.activeSession = this.sessions.authenticateSession(
        await this.tokens.verifyToken(bearerToken),
      );
    }
    return true;
  }
}
