import { toIsoString } from '@casita/contracts';
import { z } from 'zod';
import { type LocalBroker, SimulatedDevice } from './simulated-device';
import type { ZigbeeDefinition } from './zigbee-definitions';

const payloadSchema = z.record(z.string(), z.unknown());
export type ZigbeePayload = z.infer<typeof payloadSchema>;

/** A device behind Zigbee2MQTT with the state cache off: each report holds one property. */
export class SimulatedZigbeeDevice extends SimulatedDevice {
  friendlyName: string;

  constructor(
    broker: LocalBroker,
    hardwareId: string,
    name: string,
    readonly definition: ZigbeeDefinition,
    readonly state: ZigbeePayload,
  ) {
    super(broker, hardwareId, name);
    this.friendlyName = name.toLowerCase().replaceAll(' ', '_');
  }

  publishAvailability(): void {
    const payload = { state: this.isOnline ? 'online' : 'offline' };
    this.broker.publishReport(`zigbee2mqtt/${this.friendlyName}/availability`, payload, {
      retain: true,
    });
  }

  publishInitialState(): void {
    for (const property of Object.keys(this.state)) this.readProperty(property, '');
  }

  handleCommand(topic: string, payload: string): void {
    if (!topic.startsWith(`zigbee2mqtt/${this.hardwareId}/`)) return;

    for (const [property, value] of Object.entries(payloadSchema.parse(JSON.parse(payload)))) {
      const readValue = (): void => this.readProperty(property, value);
      if (topic.endsWith('/get')) this.applyBehavior(readValue, readValue);
      else
        this.applyBehavior(
          () => this.writeProperty(property, value),
          () => this.logFailedSet(property, value),
        );
    }
  }

  setBatteryLevel(batteryPct: number): void {
    this.reportValues({ battery: batteryPct });
  }

  /** Changes the state as the hardware itself would, and reports it. */
  reportValues(values: ZigbeePayload): void {
    Object.assign(this.state, values);
    this.publishPayload(values);
  }

  publishPayload(payload: ZigbeePayload): void {
    const lastSeen = toIsoString(this.broker.clock.now());
    this.broker.publishReport(`zigbee2mqtt/${this.friendlyName}`, {
      last_seen: lastSeen,
      ...payload,
    });
  }

  protected readProperty(property: string, _argument: unknown): void {
    if (property in this.state) this.publishPayload({ [property]: this.state[property] });
  }

  protected writeProperty(property: string, value: unknown): void {
    this.reportValues({ [property]: value });
  }

  // Like the real log line, this one contains the written value, which can be a PIN.
  private logFailedSet(property: string, value: unknown): void {
    this.broker.publishReport('zigbee2mqtt/bridge/logging', {
      level: 'error',
      message: `z2m: Publish 'set' '${property}' to '${this.friendlyName}' failed: 'Error: ZCL command ${JSON.stringify(value)} failed'`,
    });
  }
}
