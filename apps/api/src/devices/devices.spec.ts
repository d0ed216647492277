import { SAFE_HUB_SETTINGS, SWITCH_DEFINITION } from '@casita/simulators';
import { describe, expect, it } from 'vitest';
import { startOccupiedUnit } from '../../test/test-resident';

async function postAssignment({ api, unit }, device, fields = {}) {
  await api.waitForIdle();
  const discoveredDevices = await api.platformClient.listDiscoveredDevices(unit.id);
  const { discoveryId } = discoveredDevices.find(
    ({ hardwareId }) => hardwareId === device.hardwareId,
  );
  return api.platform
    .post(`/platform/units/${unit.id}/devices`)
    .send({ discoveryId, name: 'Device', ...fields });
}

describe('device assignment', () => {
  it('discovers all six device types', async () => {
    const { api, unit } = await startOccupiedUnit();

    const discoveredDevices = await api.platformClient.listDiscoveredDevices(unit.id);

    expect(new Set(discoveredDevices.map(({ type }) => type))).toEqual(
      new Set(['thermostat', 'lock', 'dimmer', 'switch', 'outlet', 'sensor']),
    );
  });

  it('reads the state from the hub', async () => {
    const { unit, resident, outlet } = await startOccupiedUnit();
    outlet.state.state = 'ON';

    await unit.assignDevice(outlet);

    expect((await resident.fetchDevice(outlet)).state.on).toBe(true);
  });

  it('keeps what a Nuki lock reported before it was assigned', async () => {
    const { unit, resident, nukiLock } = await startOccupiedUnit();

    await unit.assignDevice(nukiLock);

    expect(await resident.fetchDevice(nukiLock)).toMatchObject({
      batteryPct: 82,
      state: { lockState: 'locked' },
    });
  });

  it('gives null for a value that the device has never reported', async () => {
    const { unit, hub, resident } = await startOccupiedUnit();

    const silentSwitch = await unit.assignDevice(hub.addZigbeeDevice('Porch', SWITCH_DEFINITION));

    expect((await resident.fetchDevice(silentSwitch)).state.on).toBeNull();
  });

  it('keeps the type outlet, chosen for a switch, when the hub reconnects', async () => {
    const context = await startOccupiedUnit();
    const { body: device } = await postAssignment(context, context.lightSwitch, { type: 'outlet' });
    await context.hub.disconnectHub();
    await context.api.waitForIdle();

    await context.hub.connectHub();

    expect((await context.resident.fetchDevice(device)).type).toBe('outlet');
  });

  it('returns 400 for a type that the device cannot have', async () => {
    const context = await startOccupiedUnit();

    expect((await postAssignment(context, context.zigbeeLock, { type: 'switch' })).status).toBe(
      400,
    );
  });

  it('returns 409 for a device that is already assigned', async () => {
    const context = await startOccupiedUnit('outlet');

    expect((await postAssignment(context, context.outlet)).body.code).toBe('conflict');
  });

  it.each([
    ['availability.enabled', { availability: { enabled: false } }],
    ['advanced.cache_state', { advanced: { ...SAFE_HUB_SETTINGS.advanced, cache_state: true } }],
    ['advanced.last_seen', { advanced: { ...SAFE_HUB_SETTINGS.advanced, last_seen: 'disable' } }],
    ['device_options.optimistic', { device_options: { qos: 1 } }],
    ['device_options.qos', { device_options: { optimistic: false } }],
    ['devices.0x01.optimistic', { devices: { '0x01': { optimistic: true } } }],
  ])('returns 409 naming an unsafe %s', async (settingName, settings) => {
    const context = await startOccupiedUnit();
    context.hub.publishSettings({ ...SAFE_HUB_SETTINGS, ...settings });

    const response = await postAssignment(context, context.outlet);

    expect(response.body).toMatchObject({
      code: 'hub_misconfigured',
      message: expect.stringContaining(settingName),
    });
  });

  it('renames a device', async () => {
    const { api, resident, outlet } = await startOccupiedUnit('outlet');

    await api.platform.patch(`/platform/devices/${outlet.id}`).send({ name: '  Lámpara ' });

    expect((await resident.fetchDevice(outlet)).name).toBe('Lámpara');
  });

  it('removes a device', async () => {
    const { api, resident, outlet } = await startOccupiedUnit('outlet');

    await api.platform.delete(`/platform/devices/${outlet.id}`);

    expect(await resident.fetchJson('/devices')).toEqual([]);
  });
});

describe('device state', () => {
  it('keeps the other fields after a partial report', async () => {
    const { resident, thermostat } = await startOccupiedUnit('thermostat');

    thermostat.reportValues({ local_temperature: 19.5 });

    expect((await resident.fetchDevice(thermostat)).state).toMatchObject({
      currentC: 19.5,
      mode: 'cool',
      targetC: 24,
    });
  });

  it('increments stateVersion with a report', async () => {
    const { resident, outlet } = await startOccupiedUnit('outlet');
    const { stateVersion } = await resident.fetchDevice(outlet);

    outlet.reportValues({ state: 'ON' });

    expect((await resident.fetchDevice(outlet)).stateVersion).toBe(stateVersion + 1);
  });

  it('follows a rename to a name with slashes', async () => {
    const { hub, resident, outlet } = await startOccupiedUnit('outlet');
    outlet.friendlyName = 'kitchen/counter/plug';
    hub.publishDeviceList();

    outlet.reportValues({ state: 'ON' });

    expect((await resident.fetchDevice(outlet)).state.on).toBe(true);
  });

  it('applies a report that arrives before the list that names its device', async () => {
    const { hub, resident, outlet } = await startOccupiedUnit('outlet');
    outlet.friendlyName = 'renamed';
    outlet.reportValues({ state: 'ON' });

    hub.publishDeviceList();

    expect((await resident.fetchDevice(outlet)).state.on).toBe(true);
  });

  it('is read although an unrelated expose is invalid', async () => {
    const { hub, unit, api, resident, smoke } = await startOccupiedUnit();
    const exposes = [...smoke.definition.exposes, { type: 'enum', property: null }];
    const detector = hub.addZigbeeDevice('Attic', { ...smoke.definition, exposes });
    await api.waitForIdle();
    await unit.assignDevice(detector);

    detector.reportValues({ smoke: true });

    expect((await resident.fetchDevice(detector)).state.state).toBe('alert');
  });
});

describe('device connectivity', () => {
  it('marks a device offline when it leaves the device list', async () => {
    const { hub, resident, outlet } = await startOccupiedUnit('outlet');

    hub.publishReport('zigbee2mqtt/bridge/devices', []);

    expect((await resident.fetchDevice(outlet)).online).toBe(false);
  });

  it('keeps a Nuki lock online while Zigbee2MQTT is offline', async () => {
    const { hub, resident, nukiLock } = await startOccupiedUnit('nukiLock');

    hub.publishReport('zigbee2mqtt/bridge/state', { state: 'offline' });

    expect((await resident.fetchDevice(nukiLock)).online).toBe(true);
  });

  it('streams unit.update when the hub disconnects', async () => {
    const { hub, resident } = await startOccupiedUnit();
    const socket = await resident.subscribeSocket();

    await hub.disconnectHub();

    expect((await socket.waitForMessage('unit.update')).unit.hubOnline).toBe(false);
  });

  it('reports the hub as offline while the API cannot reach the broker', async () => {
    const { api, resident } = await startOccupiedUnit();

    await api.setBrokerReachable(false);

    expect((await resident.fetchJson('/unit')).hubOnline).toBe(false);
  });

  async function startAfterLateLastWill() {
    const context = await startOccupiedUnit('outlet');
    context.hub.publishReport('hub/connected', '0', { retain: true });
    context.outlet.reportValues({ state: 'ON' });
    await context.api.waitForIdle();
    return context;
  }

  it('treats a device report after a last will as a reconnection', async () => {
    const { resident, outlet } = await startAfterLateLastWill();

    expect((await resident.fetchDevice(outlet)).online).toBe(true);
  });

  it('ignores the retained copy of that last will after an API restart', async () => {
    const { api, resident, outlet } = await startAfterLateLastWill();

    await api.restartServer();

    expect((await resident.fetchDevice(outlet)).online).toBe(true);
  });

  it('is restored after a late last will by any message from the bridge', async () => {
    const { hub, resident, outlet } = await startOccupiedUnit('outlet');
    hub.publishReport('hub/connected', '0', { retain: true });

    hub.publishReport('zigbee2mqtt/bridge/health', {});

    expect((await resident.fetchDevice(outlet)).online).toBe(true);
  });

  it('stays offline when an offline device is disabled and enabled again', async () => {
    const { hub, resident, smoke } = await startOccupiedUnit('smoke');
    const { hardwareId, friendlyName, definition } = smoke;
    smoke.setOnline(false);
    hub.publishReport('zigbee2mqtt/bridge/devices', [
      { ieee_address: hardwareId, friendly_name: friendlyName, definition, disabled: true },
    ]);

    hub.publishDeviceList();

    expect((await resident.fetchDevice(smoke)).online).toBe(false);
  });
});
