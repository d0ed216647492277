import {
  type CancelTimer,
  type Clock,
  COMMAND_TIMEOUT_MS,
  type Command,
  commandSchema,
  type DeviceChange,
  isCommandOpen,
  mergeDeviceChanges,
  SECOND_MS,
} from '@casita/contracts';
import { createStore } from 'zustand';
import { getErrorCode, type HttpClient } from './http-client';

const RESULT_DISPLAY_MS = 4 * SECOND_MS;

export type CommandProgress =
  | { phase: 'pending'; change: DeviceChange }
  | { phase: 'set' }
  /** `errorCode` is `timeout`, a `failureReason` or a `RequestError` code. */
  | { phase: 'failed'; errorCode: string };

interface TrackerOptions {
  http: HttpClient;
  clock: Clock;
  createId(): string;
}

/** Implements pending, set, timeout and revert for every device type. */
export class CommandTracker {
  readonly progressStore = createStore<Record<string, CommandProgress | undefined>>(() => ({}));
  // All of the following are keyed by device id. A device has one timer: debounce, timeout or display.
  private readonly timers = new Map<string, CancelTimer>();
  private readonly debouncedChanges = new Map<string, DeviceChange>();
  private readonly openCommandIds = new Map<string, string>();
  private readonly lastRequests = new Map<string, Promise<void>>();

  constructor(private readonly options: TrackerOptions) {}

  requestChange(deviceId: string, nextChange: DeviceChange, debounceMs: number = 0): void {
    const progress = this.progressStore.getState()[deviceId];
    const change = mergeDeviceChanges(
      progress?.phase === 'pending' ? progress.change : undefined,
      nextChange,
    );
    this.openCommandIds.delete(deviceId);
    this.debouncedChanges.set(deviceId, change);
    this.setProgress(deviceId, { phase: 'pending', change });
    if (debounceMs > 0) this.restartTimer(deviceId, () => this.sendChange(deviceId), debounceMs);
    else this.sendChange(deviceId);
  }

  flushDebouncedChanges(): void {
    for (const deviceId of this.debouncedChanges.keys()) this.sendChange(deviceId);
  }

  /** A suspended app receives no confirmation, so its timeouts would report false errors. */
  suspendTimeouts(): void {
    for (const deviceId of this.openCommandIds.keys()) this.timers.get(deviceId)?.();
  }

  resumeTimeouts(): void {
    for (const deviceId of this.openCommandIds.keys()) this.startTimeout(deviceId);
  }

  /** Fetches the results that were missed while the socket was closed. */
  async refreshOpenCommands(): Promise<void> {
    await Promise.allSettled(
      [...this.openCommandIds.values()].map(async (commandId) => {
        this.applyCommand(
          await this.options.http.fetchJson(commandSchema, 'GET', `/commands/${commandId}`),
        );
      }),
    );
  }

  applyCommand({ id, deviceId, status, failureReason }: Command): void {
    if (this.openCommandIds.get(deviceId) !== id || isCommandOpen(status)) return;

    if (status === 'confirmed') this.finishCommand(deviceId, { phase: 'set' });
    else if (failureReason === 'superseded') this.finishCommand(deviceId, undefined);
    else this.finishCommand(deviceId, { phase: 'failed', errorCode: failureReason ?? status });
  }

  stopTracking(): void {
    for (const cancelTimer of this.timers.values()) cancelTimer();
    this.debouncedChanges.clear();
    this.openCommandIds.clear();
  }

  private sendChange(deviceId: string): void {
    const change = this.debouncedChanges.get(deviceId);
    if (!change) return;

    const commandId = this.options.createId();
    this.debouncedChanges.delete(deviceId);
    this.openCommandIds.set(deviceId, commandId);
    this.startTimeout(deviceId);
    this.lastRequests.set(deviceId, this.postCommand(deviceId, commandId, change));
  }

  private async postCommand(deviceId: string, id: string, change: DeviceChange): Promise<void> {
    // Concurrent requests could reach the server out of order, so each waits for the previous one.
    await this.lastRequests.get(deviceId);
    const isNewest = (): boolean => this.openCommandIds.get(deviceId) === id;
    if (!isNewest()) return;
    try {
      const path = `/devices/${deviceId}/commands`;
      this.applyCommand(
        await this.options.http.fetchJson(commandSchema, 'POST', path, { id, ...change }),
      );
    } catch (error) {
      if (isNewest())
        this.finishCommand(deviceId, { phase: 'failed', errorCode: getErrorCode(error) });
    }
  }

  private startTimeout(deviceId: string): void {
    const failCommand = (): void =>
      this.finishCommand(deviceId, { phase: 'failed', errorCode: 'timeout' });
    this.restartTimer(deviceId, failCommand, COMMAND_TIMEOUT_MS);
  }

  private finishCommand(deviceId: string, result: CommandProgress | undefined): void {
    this.openCommandIds.delete(deviceId);
    this.setProgress(deviceId, result);
    this.restartTimer(deviceId, () => this.setProgress(deviceId, undefined), RESULT_DISPLAY_MS);
  }

  private setProgress(deviceId: string, progress: CommandProgress | undefined): void {
    this.progressStore.setState({ [deviceId]: progress });
  }

  private restartTimer(deviceId: string, callback: () => void, delayMs: number): void {
    this.timers.get(deviceId)?.();
    this.timers.set(deviceId, this.options.clock.setTimeout(callback, delayMs));
  }
}
