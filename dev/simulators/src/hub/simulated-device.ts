import type { Clock } from '@casita/contracts';

export const DEVICE_BEHAVIORS = [
  'respond',
  'respond_after_delay',
  'never_respond',
  'refuse',
] as const;
export type DeviceBehavior = (typeof DEVICE_BEHAVIORS)[number];

export const RESPONSE_DELAY_MS = 3000;

/** The hub's local broker, as a device sees it. */
export interface LocalBroker {
  clock: Clock;
  publishReport(topic: string, payload: unknown, options?: { retain: boolean }): void;
}

export abstract class SimulatedDevice {
  /** The API's device id, once the device is assigned. */
  id = '';
  behavior: DeviceBehavior = 'respond';
  isOnline = true;

  constructor(
    protected readonly broker: LocalBroker,
    readonly hardwareId: string,
    readonly name: string,
  ) {}

  /** The values that the hardware holds. */
  abstract readonly state: Record<string, unknown>;

  abstract publishAvailability(): void;
  /** Publishes what the device sends on its own after it is paired. */
  abstract publishInitialState(): void;
  /** Ignores a `topic` that addresses another device. */
  abstract handleCommand(topic: string, payload: string): void;
  abstract setBatteryLevel(batteryPct: number): void;

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.publishAvailability();
  }

  protected applyBehavior(executeCommand: () => void, refuseCommand: () => void): void {
    if (!this.isOnline) return;
    if (this.behavior === 'respond') executeCommand();
    if (this.behavior === 'respond_after_delay')
      this.broker.clock.setTimeout(executeCommand, RESPONSE_DELAY_MS);
    if (this.behavior === 'refuse') refuseCommand();
  }
}
