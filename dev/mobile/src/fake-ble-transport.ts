import type { Clock } from '@casita/contracts';
import {
  type BleConnection,
  type BleTransport,
  NearbyLockError,
  USER_DATA_UUID,
} from '@casita/nuki';
import { PHONE_BLUETOOTH_PATH, type PhoneConditions } from '@casita/simulators/phone-protocol';
import type { StoreApi } from 'zustand';

function createConnection(socket: WebSocket): BleConnection {
  return {
    monitorCharacteristic(_serviceUuid, characteristicUuid, onValue, onError) {
      if (characteristicUuid !== USER_DATA_UUID) return;
      socket.onmessage = ({ data }) => onValue(new Uint8Array(data));
      socket.onclose = () =>
        onError(new NearbyLockError('connection_lost', 'The simulated lock disconnected'));
    },
    writeCharacteristic: async (_serviceUuid, _characteristicUuid, bytes) =>
      socket.send(bytes.slice()),
    closeConnection: async () => socket.close(),
  };
}

/** Carries the real encrypted frames to the simulated lock over a WebSocket. */
export class FakeBleTransport implements BleTransport {
  constructor(
    private readonly phoneLinkUrl: string,
    private readonly clock: Clock,
    private readonly conditionsStore: StoreApi<PhoneConditions>,
  ) {}

  async openConnection(localName: string, scanTimeoutMs: number): Promise<BleConnection> {
    const { isBluetoothPermitted, isBluetoothOn, isNearDoor } = this.conditionsStore.getState();
    if (!isBluetoothPermitted)
      throw new NearbyLockError('permission_denied', 'isBluetoothPermitted is false');
    if (!isBluetoothOn) throw new NearbyLockError('bluetooth_off', 'isBluetoothOn is false');
    if (!isNearDoor) {
      await new Promise<void>((resolve) => this.clock.setTimeout(resolve, scanTimeoutMs));
      throw new NearbyLockError('not_found', 'isNearDoor is false');
    }

    const socket = new WebSocket(`${this.phoneLinkUrl}${PHONE_BLUETOOTH_PATH}?name=${localName}`);
    socket.binaryType = 'arraybuffer';
    return new Promise((resolve, reject) => {
      socket.onopen = () => resolve(createConnection(socket));
      socket.onerror = () =>
        reject(new NearbyLockError('connection_lost', `${this.phoneLinkUrl} is unreachable`));
    });
  }
}
