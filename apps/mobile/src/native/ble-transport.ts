import { type Clock, SECOND_MS } from '@casita/contracts';
import {
  type BleConnection,
  type BleTransport,
  type NearbyFailure,
  NearbyLockError,
} from '@casita/nuki';
import { BleError, BleErrorCode, BleManager, type Device, ScanMode } from 'react-native-ble-plx';
import { assertBluetoothReady } from './ble-readiness';

const CONNECT_TIMEOUT_MS = 10 * SECOND_MS;

const FAILURE_BY_ERROR_CODE: Partial<Record<BleErrorCode, NearbyFailure>> = {
  [BleErrorCode.BluetoothUnauthorized]: 'permission_denied',
  [BleErrorCode.BluetoothPoweredOff]: 'bluetooth_off',
  [BleErrorCode.LocationServicesDisabled]: 'location_off',
};

function toNearbyError(error: unknown): NearbyLockError {
  if (error instanceof NearbyLockError) return error;
  const failure = error instanceof BleError ? FAILURE_BY_ERROR_CODE[error.errorCode] : undefined;
  return new NearbyLockError(failure ?? 'connection_lost', String(error));
}

// It rejects when the lock has already disconnected, which is the intended state.
async function disconnectDevice(device: Device): Promise<void> {
  await device.cancelConnection().catch(() => {});
}

function createConnection(device: Device): BleConnection {
  return {
    // A disconnection ends each monitor, so no subscription needs to be removed.
    monitorCharacteristic(serviceUuid, characteristicUuid, onValue, onError) {
      device.monitorCharacteristicForService(
        serviceUuid,
        characteristicUuid,
        (error, characteristic) => {
          if (error) onError(toNearbyError(error));
          else if (characteristic?.value)
            onValue(
              Uint8Array.from(atob(characteristic.value), (character) => character.charCodeAt(0)),
            );
        },
      );
    },
    async writeCharacteristic(serviceUuid, characteristicUuid, bytes) {
      try {
        await device.writeCharacteristicWithResponseForService(
          serviceUuid,
          characteristicUuid,
          btoa(String.fromCharCode(...bytes)),
        );
      } catch (error) {
        throw toNearbyError(error);
      }
    },
    closeConnection: () => disconnectDevice(device),
  };
}

export class NativeBleTransport implements BleTransport {
  private manager: BleManager | undefined;
  /** Not every advertisement carries the name, so a known device id finds the lock sooner. */
  private readonly deviceIdsByName = new Map<string, string>();

  constructor(private readonly clock: Clock) {}

  async openConnection(localName: string, scanTimeoutMs: number): Promise<BleConnection> {
    try {
      // Created on first use, because creating it shows the iOS permission prompt.
      this.manager ??= new BleManager();
      await assertBluetoothReady(this.manager, this.clock);
      const device = await this.scanForDevice(this.manager, localName, scanTimeoutMs);
      await this.connectDevice(device);
      this.deviceIdsByName.set(localName, device.id);
      return createConnection(device);
    } catch (error) {
      throw toNearbyError(error);
    }
  }

  private async scanForDevice(
    manager: BleManager,
    localName: string,
    timeoutMs: number,
  ): Promise<Device> {
    const isLock = (device: Device): boolean =>
      device.id === this.deviceIdsByName.get(localName) ||
      [device.localName, device.name].some(
        (name) => name?.toLowerCase() === localName.toLowerCase(),
      );
    const scan = new Promise<Device>((resolve, reject) => {
      // No service filter: the lock puts its service UUID in the manufacturer data.
      manager
        .startDeviceScan(
          null,
          { scanMode: ScanMode.LowLatency, allowDuplicates: true },
          (error, device) => {
            if (error) reject(error);
            else if (device && isLock(device)) resolve(device);
          },
        )
        .catch(reject);
    });
    try {
      return await this.rejectAfter(scan, timeoutMs, 'not_found');
    } finally {
      await manager.stopDeviceScan();
    }
  }

  private async connectDevice(device: Device): Promise<void> {
    try {
      const discovery = device.connect().then(() => device.discoverAllServicesAndCharacteristics());
      await this.rejectAfter(discovery, CONNECT_TIMEOUT_MS, 'connection_lost');
    } catch (error) {
      await disconnectDevice(device);
      throw error;
    }
  }

  private rejectAfter<Result>(
    operation: Promise<Result>,
    timeoutMs: number,
    failure: NearbyFailure,
  ): Promise<Result> {
    return new Promise((resolve, reject) => {
      const cancelTimeout = this.clock.setTimeout(
        () =>
          reject(new NearbyLockError(failure, `The Bluetooth operation exceeded ${timeoutMs} ms`)),
        timeoutMs,
      );
      operation.then(resolve, reject).finally(cancelTimeout);
    });
  }
}
