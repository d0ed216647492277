import { systemClock } from '@casita/contracts';
import { PermissionsAndroid, Platform } from 'react-native';
import { BleError, BleErrorCode, BleManager } from 'react-native-ble-plx';
import { NativeBleTransport } from './ble-transport';

jest.mock('react-native-ble-plx', () => ({
  ...jest.requireActual('react-native-ble-plx'),
  BleManager: jest.fn(),
}));
jest.useFakeTimers();

const createBleError = (errorCode: number) => new BleError({ errorCode }, {});

function mockBluetooth({
  states = ['Unknown', 'PoweredOn'],
  localName = 'NUKI_33c335c5',
  permission = 'granted',
} = {}) {
  const device = {
    id: 'device-1',
    localName,
    connect: jest.fn(async () => device),
    discoverAllServicesAndCharacteristics: jest.fn(async () => device),
    cancelConnection: jest.fn(async () => device),
    monitorCharacteristicForService: jest.fn(),
    writeCharacteristicWithResponseForService: jest.fn(),
  };
  const manager = {
    onStateChange(listener) {
      for (const state of states) setTimeout(() => listener(state));
      return { remove: jest.fn() };
    },
    startDeviceScan: jest.fn(async (_uuids, _options, listener) => listener(null, device)),
    stopDeviceScan: jest.fn(),
  };
  BleManager.mockImplementation(() => manager);
  jest
    .spyOn(PermissionsAndroid, 'requestMultiple')
    .mockImplementation(async (permissions) =>
      Object.fromEntries(permissions.map((name) => [name, permission])),
    );
  return { device, manager };
}

/** Returns the connection, or the failure. */
async function openConnection() {
  const result = new NativeBleTransport(systemClock)
    .openConnection('Nuki_33C335C5', 10_000)
    .catch(({ failure }) => failure);
  await jest.runAllTimersAsync();
  return result;
}

describe('openConnection', () => {
  it.each([
    ['Unauthorized', 'permission_denied'],
    ['PoweredOff', 'bluetooth_off'],
    ['Unknown', 'bluetooth_off'],
  ])('in state %s fails with %s', async (state, expectedFailure) => {
    mockBluetooth({ states: [state] });

    expect(await openConnection()).toBe(expectedFailure);
  });

  it("fails with not_found when only a neighbor's lock advertises", async () => {
    mockBluetooth({ localName: 'Nuki_00000001' });

    expect(await openConnection()).toBe('not_found');
  });

  it.each(['Nuki_33C335C5', 'Nuki_00000001'])(
    'stops the scan after seeing %s',
    async (localName) => {
      const { manager } = mockBluetooth({ localName });

      await openConnection();

      expect(manager.stopDeviceScan).toHaveBeenCalledTimes(1);
    },
  );

  it('fails with location_off when the scan reports it', async () => {
    const { manager } = mockBluetooth();
    manager.startDeviceScan.mockRejectedValue(
      createBleError(BleErrorCode.LocationServicesDisabled),
    );

    expect(await openConnection()).toBe('location_off');
  });

  it('disconnects when service discovery never completes', async () => {
    const { device } = mockBluetooth();
    device.discoverAllServicesAndCharacteristics.mockReturnValue(new Promise(() => {}));

    await openConnection();

    expect(device.cancelConnection).toHaveBeenCalledTimes(1);
  });

  if (Platform.OS === 'android') {
    it('fails with permission_denied when a permission is refused', async () => {
      mockBluetooth({ permission: 'never_ask_again' });

      expect(await openConnection()).toBe('permission_denied');
    });

    it.each([
      [30, false],
      [31, true],
    ])('on API level %i requests BLUETOOTH_SCAN: %s', async (apiLevel, expectedIsRequested) => {
      mockBluetooth();
      jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);

      await openConnection();

      const [permissions] = PermissionsAndroid.requestMultiple.mock.lastCall;
      expect(permissions.includes('android.permission.BLUETOOTH_SCAN')).toBe(expectedIsRequested);
    });
  }
});

describe('a connection', () => {
  async function startMonitor() {
    const { device } = mockBluetooth();
    const callbacks = { onValue: jest.fn(), onError: jest.fn() };
    (await openConnection()).monitorCharacteristic(
      'service',
      'characteristic',
      callbacks.onValue,
      callbacks.onError,
    );
    return {
      ...callbacks,
      notifyListener: device.monitorCharacteristicForService.mock.lastCall[2],
    };
  }

  it('writes bytes as base64', async () => {
    const { device } = mockBluetooth();

    await (await openConnection()).writeCharacteristic(
      'service',
      'characteristic',
      Uint8Array.of(0, 128, 255),
    );

    expect(device.writeCharacteristicWithResponseForService).toHaveBeenCalledWith(
      'service',
      'characteristic',
      'AID/',
    );
  });

  it('decodes an indication', async () => {
    const { notifyListener, onValue } = await startMonitor();

    notifyListener(null, { value: 'AID/' });

    expect(onValue).toHaveBeenCalledWith(Uint8Array.of(0, 128, 255));
  });

  it('reports a disconnection as connection_lost', async () => {
    const { notifyListener, onError } = await startMonitor();

    notifyListener(createBleError(BleErrorCode.DeviceDisconnected), null);

    expect(onError.mock.lastCall[0].failure).toBe('connection_lost');
  });

  it('closes without an error after the lock has disconnected', async () => {
    mockBluetooth().device.cancelConnection.mockRejectedValue(
      createBleError(BleErrorCode.OperationCancelled),
    );

    await expect((await openConnection()).closeConnection()).resolves.toBeUndefined();
  });
});
