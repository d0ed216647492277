import 'react-native-gesture-handler/jestSetup';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { startBackendProcess, stopBackendProcess } from './backend';
import { stopCurrentPhone } from './test-phone';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: require('@casita/dev-mobile/app.json').expo },
}));
// There is no layout engine, so FlashList is given a viewport and an item size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
}));

// Jest would resolve "ws" to its browser stub, so Node's own loader is used.
globalThis.WebSocket = process.getBuiltinModule('node:module').createRequire(__filename)('ws');

configure({ asyncUtilTimeout: 20_000 });

beforeAll(startBackendProcess);
afterAll(stopBackendProcess);
beforeEach(() => {
  // Real sockets update the app at any moment, so updates cannot be confined to act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
afterEach(async () => {
  await stopCurrentPhone();
  await AsyncStorage.clear();
});
