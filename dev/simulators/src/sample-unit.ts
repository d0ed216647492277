import { randomBytes } from 'node:crypto';
import { type Clock, DAY_MS, type InvitedLockGrant, toIsoString } from '@casita/contracts';
import { type HubOptions, HubSimulator } from './hub/hub-simulator';
import { addSampleDevices, type SampleDevices } from './hub/sample-devices';
import type { SimulatedDevice } from './hub/simulated-device';
import { SimulatedNukiLock } from './hub/simulated-nuki-lock';
import type { PlatformClient } from './platform-client';
import { waitUntil } from './wait-until';

const PROPERTY_ID = 'alder-court';

export const SAMPLE_PROPERTY = {
  name: 'Alder Court',
  phone: '+1 503 555 0142',
  email: 'office@aldercourt.example',
  emergencyPhone: '+1 503 555 0199',
};

export interface GrantOptions {
  pin: string;
  validFrom?: number;
  validTo?: number;
}

/** A unit on the platform together with its simulated hub, which has one device of every type. */
export class SampleUnit {
  readonly id: string;
  readonly hub: HubSimulator;
  readonly devices: SampleDevices;
  private readonly clock: Clock;

  constructor(
    private readonly platform: PlatformClient,
    hubOptions: HubOptions,
  ) {
    this.id = hubOptions.unitId;
    this.clock = hubOptions.clock;
    this.hub = new HubSimulator(hubOptions);
    this.devices = addSampleDevices(this.hub);
  }

  /** Creates the unit and connects its hub. No device is assigned yet. */
  async provisionUnit(
    label: string = 'Unit 4B',
    timezone: string = 'America/Los_Angeles',
  ): Promise<this> {
    await this.platform.sendRequest('PUT', `/properties/${PROPERTY_ID}`, SAMPLE_PROPERTY);
    await this.platform.sendRequest('PUT', `/units/${this.id}`, {
      propertyId: PROPERTY_ID,
      label,
      timezone,
    });
    await this.hub.connectHub();
    await waitUntil(
      async () =>
        (await this.platform.listDiscoveredDevices(this.id)).length >= this.hub.devices.length,
    );
    return this;
  }

  /** Sets `device.id`. */
  async assignDevice<Device extends SimulatedDevice>(device: Device): Promise<Device> {
    const { discoveryId } = await waitUntil(async () => {
      const discoveredDevices = await this.platform.listDiscoveredDevices(this.id);
      return discoveredDevices.find(({ hardwareId }) => hardwareId === device.hardwareId);
    });
    device.id = await this.platform.assignDevice(this.id, discoveryId, device.name);
    return device;
  }

  /** Builds a grant. For a Nuki lock, also creates its Bluetooth authorization, as the property does. */
  createLockGrant(lock: SimulatedDevice, options: GrantOptions): InvitedLockGrant {
    const window = {
      validFrom: toIsoString(options.validFrom ?? this.clock.now() - DAY_MS),
      validTo: toIsoString(options.validTo ?? this.clock.now() + 365 * DAY_MS),
    };
    const bleCredential =
      lock instanceof SimulatedNukiLock
        ? lock.addAuthorization(randomBytes(32), window)
        : undefined;
    return { deviceId: lock.id, pin: options.pin, ...window, bleCredential };
  }
}
