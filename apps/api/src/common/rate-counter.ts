import { type Clock, MINUTE_MS } from '@casita/contracts';

export const RATE_WINDOW_MS = MINUTE_MS;

interface RateWindow {
  hitCount: number;
  expiresAt: number;
}

/** Counts hits per key in a fixed window that starts at the key's first hit. */
export class RateCounter {
  private readonly windows = new Map<string, RateWindow>();

  constructor(private readonly clock: Clock) {
    clock.setInterval(() => this.deleteExpiredWindows(), RATE_WINDOW_MS);
  }

  recordHit(key: string): Readonly<RateWindow> {
    const now = this.clock.now();
    let window = this.windows.get(key);
    if (!window || window.expiresAt <= now) {
      window = { hitCount: 0, expiresAt: now + RATE_WINDOW_MS };
      this.windows.set(key, window);
    }
    window.hitCount += 1;
    return window;
  }

  private deleteExpiredWindows(): void {
    const now = this.clock.now();
    for (const [key, window] of this.windows) {
      if (window.expiresAt <= now) this.windows.delete(key);
    }
  }
}
