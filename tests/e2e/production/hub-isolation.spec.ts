import { once } from 'node:events';
import { expect } from '@playwright/test';
import { WebSocket } from 'ws';
import { test } from '../support/deployment';

/** The command takes the same path as any message before it, so those have arrived when it ends. */
async function switchOutletOn({ resident, outlet }) {
  return resident.waitForFinalStatus(await resident.postCommand(outlet, 'set_power', { on: true }));
}

test('the broker refuses an unknown hub', async ({ deployment }) => {
  await expect(deployment.connectAsHub('unit-unknown')).rejects.toThrow('Not authorized');
});

for (const topic of [
  'commands/unit-a/nuki/1/lockAction',
  'commands/unit-b/nuki/1/lockAction',
  'units/unit-a/zigbee2mqtt/hallway',
]) {
  test(`the hub of unit-b cannot publish to ${topic}`, async ({ deployment }) => {
    // Only MQTT 5 tells the publisher about a denial.
    const client = await deployment.connectAsHub('unit-b', { protocolVersion: 5 });

    await expect(client.publishAsync(topic, '1', { qos: 1 })).rejects.toThrow('Not authorized');
  });
}

test("a hub receives none of another unit's messages", async ({ deployment }) => {
  const client = await deployment.connectAsHub('unit-b');
  const receivedTopics = [];
  client.on('message', (topic) => receivedTopics.push(topic));
  await client.subscribeAsync('#');

  await switchOutletOn(deployment);

  await client.unsubscribeAsync('#');
  expect(receivedTopics).toEqual([]);
});

test("a hub cannot take over another hub's session", async ({ deployment }) => {
  await deployment.connectAsHub('unit-b', { clientId: 'unit-a' });

  expect(await switchOutletOn(deployment)).toBe('confirmed');
});

test("a flood of garbage from one hub does not block another unit's alarm", async ({
  deployment,
}) => {
  const client = await deployment.connectAsHub('unit-b');
  const payloads = ['{', '{"smoke":true}', 'x'.repeat(2000)];
  for (let index = 0; index < 30_000; index += 1) {
    client.publish(`units/unit-b/zigbee2mqtt/device-${index}`, payloads[index % payloads.length]);
  }
  await client.publishAsync('units/unit-b/zigbee2mqtt/bridge/devices', 'x'.repeat(3_000_000), {
    qos: 1,
  });

  deployment.smoke.reportValues({ smoke: true });

  await expect.poll(deployment.listPushTitles).toEqual(['Smoke detected']);
});

test('a phone that stops reading its socket does not block a command', async ({ deployment }) => {
  const { api, unit, resident, thermostat } = deployment;
  const socket = new WebSocket(`${api.url}/realtime`);
  await once(socket, 'open');
  socket.send(JSON.stringify({ type: 'subscribe', unitId: unit.id, token: resident.token }));
  await once(socket, 'message');
  socket.pause();

  for (let index = 0; index < 5000; index += 1) thermostat.reportValues({ humidity: index % 100 });
  await unit.hub.flushReports();

  expect(await switchOutletOn(deployment)).toBe('confirmed');
});
