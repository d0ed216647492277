import { setTimeout } from 'node:timers/promises';
import type { Logger } from 'pino';

const DRAIN_TIMEOUT_MS = 2000;

/** Tracks promises that no request awaits, so that errors are logged and shutdown can drain. */
export class BackgroundTasks {
  private readonly runningTasks = new Set<Promise<unknown>>();

  constructor(
    private readonly logger: Logger,
    private readonly failureMessage: string,
  ) {}

  trackTask(task: Promise<unknown>): void {
    const trackedTask = task
      .catch((error: unknown) => this.logger.error({ err: error }, this.failureMessage))
      .finally(() => this.runningTasks.delete(trackedTask));
    this.runningTasks.add(trackedTask);
  }

  async drainTasks(): Promise<void> {
    await Promise.race([
      Promise.all(this.runningTasks),
      setTimeout(DRAIN_TIMEOUT_MS, undefined, { ref: false }),
    ]);
  }
}
