import { HOUR_MS, MINUTE_MS } from '@casita/contracts';
import { describe, expect, it } from 'vitest';
import { createTestResident, startUnitWithPush } from '../../test/test-resident';

const startWithMonitoredDevices = () =>
  startUnitWithPush('smoke', 'contact', 'nukiLock', 'thermostat');

async function keepHubOffline({ api, hub }, durationMs: number) {
  await hub.disconnectHub();
  await api.waitForIdle();
  await api.advanceTime(durationMs);
}

describe.each([
  [
    'a hub that is offline for 15 minutes',
    'Your home is offline',
    (context) => keepHubOffline(context, 15 * MINUTE_MS),
  ],
  ['an offline smoke sensor', 'Sensor offline', ({ smoke }) => smoke.setOnline(false)],
  ['a lock battery at 15 %', 'Low battery', ({ nukiLock }) => nukiLock.setBatteryLevel(15)],
  [
    'a sensor that reports a low battery',
    'Low battery',
    ({ contact }) => contact.reportValues({ battery_low: true }),
  ],
  [
    'a room at 6.5 °C',
    'Your home is very cold',
    ({ thermostat }) => thermostat.reportValues({ local_temperature: 6.5 }),
  ],
])('%s', (_incident, expectedTitle, causeIncident) => {
  it('notifies once while it lasts', async () => {
    const context = await startWithMonitoredDevices();
    await causeIncident(context);

    await causeIncident(context);

    expect(await context.resident.listPushTitles()).toEqual([expectedTitle]);
  });

  it('does not notify again after a restart', async () => {
    const context = await startWithMonitoredDevices();
    await causeIncident(context);
    await context.api.waitForIdle();
    await context.api.restartServer();

    await context.api.advanceTime(HOUR_MS);

    expect(await context.resident.listPushTitles()).toEqual([expectedTitle]);
  });
});

describe('health notifications', () => {
  it('ignore a hub outage shorter than 15 minutes', async () => {
    const context = await startWithMonitoredDevices();

    await keepHubOffline(context, 15 * MINUTE_MS - 1);

    expect(await context.resident.listPushes()).toEqual([]);
  });

  it("announce a hub's recovery once", async () => {
    const context = await startWithMonitoredDevices();
    await keepHubOffline(context, HOUR_MS);
    await context.hub.connectHub();
    await context.api.waitForIdle();
    await context.api.advanceTime(MINUTE_MS);
    await context.api.restartServer();

    await context.api.advanceTime(HOUR_MS);

    expect(await context.resident.listPushTitles()).toEqual([
      'Your home is offline',
      'Your home is back online',
    ]);
  });

  it('treat a stopped Zigbee2MQTT as an offline hub', async () => {
    const { api, hub, resident } = await startWithMonitoredDevices();
    hub.publishReport('zigbee2mqtt/bridge/state', { state: 'offline' });
    await api.waitForIdle();

    await api.advanceTime(15 * MINUTE_MS);

    expect(await resident.listPushTitles()).toEqual(['Your home is offline']);
  });

  it("ignore an outage of the API's broker connection, also after a hub's last will", async () => {
    const context = await startWithMonitoredDevices();
    await keepHubOffline(context, 0);
    await context.api.setBrokerReachable(false);
    context.api.clock.advanceTime(HOUR_MS);
    await context.api.setBrokerReachable(true);

    await context.api.advanceTime(MINUTE_MS);

    expect(await context.resident.listPushes()).toEqual([]);
  });

  it('ignore an offline contact sensor', async () => {
    const { resident, contact } = await startWithMonitoredDevices();

    contact.setOnline(false);

    expect(await resident.listPushes()).toEqual([]);
  });

  it.each([
    [[16], 0],
    [[15, 17, 14], 1],
    [[15, 100, 14], 2],
  ])('for the battery levels %j produce %i pushes', async (batteryLevels, expectedCount) => {
    const { resident, nukiLock } = await startWithMonitoredDevices();

    for (const batteryPct of batteryLevels) nukiLock.setBatteryLevel(batteryPct);

    expect(await resident.listPushes()).toHaveLength(expectedCount);
  });

  it('tell a new resident about a detector that went offline during the vacancy', async () => {
    const { api, unit, resident, smoke } = await startWithMonitoredDevices();
    await resident.moveOut();
    smoke.setOnline(false);
    await api.waitForIdle();
    const newResident = await createTestResident(api, unit);
    await newResident.registerPushToken();

    await api.advanceTime(HOUR_MS);

    expect(await newResident.listPushTitles()).toEqual(['Sensor offline']);
  });

  it('do not deliver an outage after its recovery', async () => {
    const context = await startWithMonitoredDevices();
    const { api, hub, resident } = context;
    const { behaviorByToken } = api.simulators.pushGateway;
    behaviorByToken.set(resident.pushToken, 'unavailable');
    await keepHubOffline(context, 15 * MINUTE_MS);
    await hub.connectHub();
    await api.waitForIdle();
    await api.advanceTime(MINUTE_MS);
    behaviorByToken.clear();

    await api.advanceTime(HOUR_MS);

    expect(await resident.listPushTitles()).toEqual(['Your home is back online']);
  });
});
