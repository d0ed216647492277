import { type Clock, SECOND_MS } from '@casita/contracts';
import { NearbyLockError } from '@casita/nuki';
import { PermissionsAndroid, Platform } from 'react-native';
import { type BleManager, State } from 'react-native-ble-plx';

const ANDROID_12_API_LEVEL = 31;
/** Long enough for the resident to answer the iOS permission prompt. */
const STATE_TIMEOUT_MS = 30 * SECOND_MS;

// A Nuki lock advertises as an iBeacon, which Android reveals only with precise location.
async function requestAndroidPermissions(): Promise<boolean> {
  const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION, BLUETOOTH_CONNECT, BLUETOOTH_SCAN } =
    PermissionsAndroid.PERMISSIONS;
  const bluetoothPermissions =
    Number(Platform.Version) >= ANDROID_12_API_LEVEL ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT] : [];
  const results = await PermissionsAndroid.requestMultiple([
    ...bluetoothPermissions,
    ACCESS_COARSE_LOCATION,
    ACCESS_FINE_LOCATION,
  ]);
  return Object.values(results).every((result) => result === PermissionsAndroid.RESULTS.GRANTED);
}

/** iOS reports `Unknown` until Core Bluetooth has started and its prompt is answered. */
function waitForKnownState(manager: BleManager, clock: Clock): Promise<State> {
  return new Promise((resolve) => {
    const cancelTimeout = clock.setTimeout(() => settleState(State.Unknown), STATE_TIMEOUT_MS);
    const subscription = manager.onStateChange((state) => {
      if (state !== State.Unknown && state !== State.Resetting) settleState(state);
    }, true);

    function settleState(state: State): void {
      cancelTimeout();
      subscription.remove();
      resolve(state);
    }
  });
}

/** Prompts for permission where necessary. Throws unless Bluetooth is permitted and on. */
export async function assertBluetoothReady(manager: BleManager, clock: Clock): Promise<void> {
  if (Platform.OS === 'android' && !(await requestAndroidPermissions())) {
    throw new NearbyLockError(
      'permission_denied',
      'An Android Bluetooth or location permission was denied',
    );
  }
  const state = await waitForKnownState(manager, clock);
  if (state !== State.PoweredOn) {
    const failure = state === State.Unauthorized ? 'permission_denied' : 'bluetooth_off';
    throw new NearbyLockError(failure, `Bluetooth state must be PoweredOn, received ${state}`);
  }
}
