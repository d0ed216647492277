import type { CancelTimer, Clock } from '@casita/contracts';

interface Timer {
  dueAt: number;
  intervalMs?: number;
  callback: () => void;
}

/** A clock that moves only when `advanceTime` is called. */
export class ManualClock implements Clock {
  private readonly timers = new Set<Timer>();

  constructor(private currentMs: number = Date.now()) {}

  now(): number {
    return this.currentMs;
  }

  setTimeout(callback: () => void, delayMs: number): CancelTimer {
    return this.addTimer({ callback, dueAt: this.currentMs + delayMs });
  }

  setInterval(callback: () => void, intervalMs: number): CancelTimer {
    return this.addTimer({ callback, intervalMs, dueAt: this.currentMs + intervalMs });
  }

  /** Jumps forward, then runs each due timer once, as a process does after being suspended. */
  advanceTime(durationMs: number): void {
    this.currentMs += durationMs;
    const dueTimers = [...this.timers]
      .filter((timer) => timer.dueAt <= this.currentMs)
      .sort((first, second) => first.dueAt - second.dueAt);
    for (const timer of dueTimers) {
      if (!this.timers.has(timer)) continue;
      if (timer.intervalMs === undefined) this.timers.delete(timer);
      else timer.dueAt = this.currentMs + timer.intervalMs;
      timer.callback();
    }
  }

  private addTimer(timer: Timer): CancelTimer {
    this.timers.add(timer);
    return () => {
      this.timers.delete(timer);
    };
  }
}
