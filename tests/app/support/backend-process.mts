// The API is an ES module that Jest's React Native environment cannot load, so it runs here.
import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { startDevBackend } from '@casita/dev-server';
import {
  createSensorDefinition,
  createThermostatDefinition,
  findFreePort,
  LOOPBACK_HOST,
  ManualClock,
  SWITCH_DEFINITION,
  waitUntil,
} from '@casita/simulators';
import Sqlite from 'better-sqlite3';

const UNIT_ID = 'unit-4b';

let clock: ManualClock;
let backend: Awaited<ReturnType<typeof startDevBackend>>;

const getUnit = () => backend.getUnit(UNIT_ID);
const getDevice = (deviceKey: string) => getUnit().devices[deviceKey];

const commands = {
  async startBackend(nowMs: number) {
    clock = new ManualClock(nowMs);
    const ports = { apiPort: await findFreePort(), phoneNetworkPort: 0, phoneLinkPort: 0 };
    backend = await startDevBackend({
      clock,
      host: LOOPBACK_HOST,
      publicUrl: 'https://casita.example',
      ...ports,
    });
    await backend.createUnit(UNIT_ID);
    return {
      apiUrl: `http://${LOOPBACK_HOST}:${backend.phoneNetwork.port}`,
      phoneLinkUrl: `ws://${LOOPBACK_HOST}:${backend.phoneLink.port}`,
    };
  },
  stopBackend: () => backend.stopBackend(),
  advanceTime: (durationMs: number) => clock.advanceTime(durationMs),
  setPhoneLinkState: (linkState) => backend.phoneNetwork.setLinkState(linkState),
  countBluetoothConnections: () => backend.phoneLink.bluetoothConnectionCount,
  countPushTokens() {
    const database = new Sqlite(
      join(backend.simulators.environment.DATA_DIRECTORY, 'casita.sqlite'),
      { readonly: true },
    );
    const tokenCount = database.prepare('select count(*) from push_tokens').pluck().get();
    database.close();
    return tokenCount;
  },
  async restartApi() {
    await backend.stopApi();
    await backend.startApi();
    await waitUntil(
      async () => (await backend.platform.getUnit(UNIT_ID).catch(() => undefined))?.hubOnline,
    );
  },

  callPlatform: (method: string, path: string, body?: object) =>
    backend.platform.sendRequest(method, path, body),
  fetchUnit: () => backend.platform.getUnit(UNIT_ID),
  listMailCodes: (email: string) =>
    backend.simulators.smtp.listMails(email).map(({ code }) => code),
  async inviteResident(fields: object = {}) {
    const request = {
      unitId: UNIT_ID,
      email: `${randomUUID()}@example.com`,
      displayName: 'Ana',
      ...fields,
    };
    return { email: request.email, ...(await backend.inviteResident(request)) };
  },
  createLockGrant: (deviceKey: string, options: object) =>
    getUnit().createLockGrant(getDevice(deviceKey), options),

  setHubOnline: (isOnline: boolean) =>
    isOnline ? getUnit().hub.connectHub() : getUnit().hub.disconnectHub(),
  listSetPayloads: () =>
    getUnit()
      .hub.receivedCommands.filter(({ topic }) => topic.endsWith('/set'))
      .map(({ payload }) => JSON.parse(payload)),
  assignDevice: async (deviceKey: string) =>
    (await getUnit().assignDevice(getDevice(deviceKey))).id,
  async addSwitches(switchCount: number) {
    for (let index = 1; index <= switchCount; index += 1) {
      await getUnit().assignDevice(
        getUnit().hub.addZigbeeDevice(`Switch ${index}`, SWITCH_DEFINITION, { state: 'OFF' }),
      );
    }
  },
  async addSilentSmokeSensor() {
    await getUnit().assignDevice(
      getUnit().hub.addZigbeeDevice('Attic', createSensorDefinition('smoke')),
    );
  },
  async addThermostat(modes: string[]) {
    await getUnit().assignDevice(
      getUnit().hub.addZigbeeDevice('Radiator', createThermostatDefinition({ modes })),
    );
  },
  getDeviceState: (deviceKey: string) => getDevice(deviceKey).state,
  listKeypadPins: () => [...getDevice('zigbeeLock').pinsBySlot.values()],
  removeNukiAuthorizations: () => getDevice('nukiLock').authorizations.clear(),
  configureDevice(deviceKey: string, properties: object) {
    Object.assign(getDevice(deviceKey), properties);
  },
  callDevice: (deviceKey: string, methodName: string, argument: unknown) =>
    getDevice(deviceKey)[methodName](argument),
};
export type BackendCommands = typeof commands;

process.on('message', async ({ callId, name, args }) => {
  try {
    process.send({ callId, result: await commands[name](...args) });
  } catch (error) {
    process.send({ callId, errorMessage: String(error) });
  }
});
process.on('disconnect', () => process.exit());
process.send({ isReady: true });
