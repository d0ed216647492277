import { type Clock, SECOND_MS } from '@casita/contracts';
import type { ThrottlerModuleOptions, ThrottlerStorage } from '@nestjs/throttler';
import { RATE_WINDOW_MS, RateCounter } from '../common/rate-counter';
import { getActiveSession, getRouteAccess } from '../common/route-decorators';

const MAX_PUBLIC_REQUESTS_PER_MINUTE = 60;
const MAX_SESSION_REQUESTS_PER_MINUTE = 600;

/** The throttler's default storage starts one timer per request and ignores the injected clock. */
function createStorage(clock: Clock): ThrottlerStorage {
  const counter = new RateCounter(clock);
  return {
    async increment(key, _ttl, limit) {
      const { hitCount, expiresAt } = counter.recordHit(key);
      const remainingSeconds = Math.ceil((expiresAt - clock.now()) / SECOND_MS);
      return {
        totalHits: hitCount,
        isBlocked: hitCount > limit,
        timeToExpire: remainingSeconds,
        timeToBlockExpire: remainingSeconds,
      };
    },
  };
}

/** Limits a session across all routes, and an IP address on each public route. */
export function createThrottlerOptions(clock: Clock): ThrottlerModuleOptions {
  return {
    storage: createStorage(clock),
    errorMessage: (_context, { limit }) => `The limit of ${limit} requests a minute was exceeded`,
    skipIf: (context) => getRouteAccess(context) === 'platform',
    generateKey: (context, ipAddress) =>
      getActiveSession(context)?.sessionId ?? `${context.getHandler().name} ${ipAddress}`,
    throttlers: [
      {
        ttl: RATE_WINDOW_MS,
        limit: (context) =>
          getActiveSession(context)
            ? MAX_SESSION_REQUESTS_PER_MINUTE
            : MAX_PUBLIC_REQUESTS_PER_MINUTE,
      },
    ],
  };
}
