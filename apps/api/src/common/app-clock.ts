import { type CancelTimer, type Clock, MINUTE_MS } from '@casita/contracts';
import type { OnModuleDestroy } from '@nestjs/common';
import type { Logger } from 'pino';

/** Short, so that each run deletes few rows and does not delay an alarm. */
export const PRUNE_INTERVAL_MS = MINUTE_MS;

/** Wraps the injected `Clock`: logs the error of a timer callback and stops timers at shutdown. */
export class AppClock implements Clock, OnModuleDestroy {
  private readonly activeTimers = new Set<CancelTimer>();
  private isStopped = false;

  constructor(
    private readonly clock: Clock,
    private readonly logger: Logger,
  ) {}

  now(): number {
    return this.clock.now();
  }

  setTimeout(callback: () => unknown, delayMs: number): CancelTimer {
    const cancelTimer = this.clock.setTimeout(() => {
      this.activeTimers.delete(cancelTimer);
      void this.runCallback(callback);
    }, delayMs);
    return this.trackTimer(cancelTimer);
  }

  setInterval(callback: () => unknown, intervalMs: number): CancelTimer {
    return this.trackTimer(this.clock.setInterval(() => this.runCallback(callback), intervalMs));
  }

  onModuleDestroy(): void {
    this.isStopped = true;
    for (const cancelTimer of this.activeTimers) cancelTimer();
  }

  private trackTimer(cancelTimer: CancelTimer): CancelTimer {
    if (this.isStopped) cancelTimer();
    else this.activeTimers.add(cancelTimer);
    return () => {
      this.activeTimers.delete(cancelTimer);
      cancelTimer();
    };
  }

  private async runCallback(callback: () => unknown): Promise<void> {
    try {
      await callback();
    } catch (error) {
      this.logger.error({ err: error }, 'Timer callback failed');
    }
  }
}
