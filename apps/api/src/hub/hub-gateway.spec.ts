import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { startOccupiedUnit } from '../../test/test-resident';
import { PacketReceipts } from './packet-receipts';

const malformedMessages = [
  ['zigbee2mqtt/coffee_maker', '{"state":'],
  ['zigbee2mqtt/coffee_maker', '["ON"]'],
  ['zigbee2mqtt/coffee_maker', '{"state":"MAYBE"}'],
  ['zigbee2mqtt/hallway', '{"smoke":"OFF"}'],
  ['zigbee2mqtt/thermostat', '{"local_temperature":-327.68}'],
  ['zigbee2mqtt/coffee_maker/availability', '{"state":7}'],
  ['zigbee2mqtt/bridge/devices', '{}'],
  ['zigbee2mqtt/bridge/devices', '[{"ieee_address":"a/#","friendly_name":"a"}]'],
  ['zigbee2mqtt/bridge/info', 'null'],
  ['hub/connected', 'yes'],
  ['nuki/NUKI_ID/state', 'unlocked'],
  ['nuki/NUKI_ID/lockActionEvent', '1,2'],
];

describe('a malformed hub message', () => {
  async function publishMalformedMessages(messages: string[][]) {
    const { api, hub, resident, nukiLock } = await startOccupiedUnit(
      'outlet',
      'smoke',
      'thermostat',
      'nukiLock',
    );
    const devicesBefore = await resident.fetchJson('/devices');
    for (const [topic, payload] of messages)
      hub.publishReport(topic.replace('NUKI_ID', nukiLock.hardwareId), payload);
    await api.waitForIdle();
    const warnings = api.logLines.filter((line) => line.includes('Invalid hub message ignored'));
    return { devicesBefore, devicesAfter: await resident.fetchJson('/devices'), warnings };
  }

  it('changes no device', async () => {
    const { devicesBefore, devicesAfter } = await publishMalformedMessages(malformedMessages);

    expect(devicesAfter).toEqual(devicesBefore);
  });

  it('gets one log line', async () => {
    const { warnings } = await publishMalformedMessages(malformedMessages);

    expect(warnings).toHaveLength(malformedMessages.length);
  });

  it('is ignored when it exceeds 2 MB', async () => {
    const payload = JSON.stringify({ state: 'ON', padding: 'x'.repeat(2 * 1024 * 1024) });

    const { devicesBefore, devicesAfter } = await publishMalformedMessages([
      ['zigbee2mqtt/coffee_maker', payload],
    ]);

    expect(devicesAfter).toEqual(devicesBefore);
  });

  it('is logged without its payload', async () => {
    const { warnings } = await publishMalformedMessages([
      ['zigbee2mqtt/patio_door', 'pin_code 73519046'],
    ]);

    expect(warnings).toEqual([expect.not.stringContaining('73519046')]);
  });

  it('is logged at most 20 times a minute per unit', async () => {
    const { warnings } = await publishMalformedMessages(Array(30).fill(['hub/connected', 'yes']));

    expect(warnings).toHaveLength(20);
  });
});

describe('hub message handling', () => {
  it('applies an alarm that shares its payload with an invalid value', async () => {
    const { resident, smoke } = await startOccupiedUnit('smoke');

    smoke.publishPayload({ smoke: true, battery: 'unknown' });

    expect(await resident.fetchEventValues(smoke)).toEqual(['alarm']);
  });

  it('raises no unexpected error for seeded random payloads', async () => {
    const { api, hub, nukiLock } = await startOccupiedUnit(
      'thermostat',
      'dimmer',
      'zigbeeLock',
      'nukiLock',
      'smoke',
    );
    const zigbeeTopics = [
      'thermostat',
      'living_room',
      'patio_door',
      'hallway',
      'hallway/availability',
      'unlisted',
      'bridge/info',
      'bridge/logging',
      'bridge/state',
    ];
    const nukiTopics = [
      'state',
      'lockActionEvent',
      'commandResponse',
      'batteryChargeState',
      'connected',
    ];
    const topicArbitrary = fc.constantFrom(
      ...zigbeeTopics.map((topic) => `zigbee2mqtt/${topic}`),
      ...nukiTopics.map((topic) => `nuki/${nukiLock.hardwareId}/${topic}`),
    );
    const keyArbitrary = fc.constantFrom(
      ...'state brightness system_mode local_temperature lock_state action action_user users smoke last_seen config level message __proto__'.split(
        ' ',
      ),
    );
    const payloadArbitrary = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.json(),
      fc.array(fc.nat(300)).map(String),
      fc.dictionary(keyArbitrary, fc.jsonValue()).map((payload) => JSON.stringify(payload)),
    );

    for (const [topic, payload] of fc.sample(fc.tuple(topicArbitrary, payloadArbitrary), {
      seed: 7,
      numRuns: 1500,
    })) {
      hub.publishReport(topic, payload);
    }

    await api.waitForIdle();
    expect(api.listErrorLogs()).toEqual([]);
  });

  it('leaves a report unacknowledged when its commit fails', async () => {
    const { api, resident, smoke } = await startOccupiedUnit('smoke');
    api.orm.$client.pragma('query_only = ON');
    smoke.reportValues({ smoke: true });
    await api.waitForSubscription(false);

    api.orm.$client.pragma('query_only = OFF');

    await api.waitForSubscription(true);
    expect(await resident.fetchEventValues(smoke)).toEqual(['alarm']);
  });
});

describe('PacketReceipts', () => {
  const packet = { qos: 1, messageId: 60_000, topic: 'units/a/b/c', payload: 'alarm', dup: false };

  it.each([
    ['a redelivery of a recorded packet', { dup: true }, false],
    ['the same id and payload without the dup flag', {}, true],
    ['a redelivery with another payload', { dup: true, payload: 'clear' }, true],
    ['a redelivery with another id', { dup: true, messageId: 60_001 }, true],
  ])('classifies %s', async (_description, differences, expectedIsNew) => {
    const receipts = (await startOccupiedUnit()).api.app.get(PacketReceipts);
    receipts.recordPackets([packet]);

    const newPackets = receipts.recordPackets([{ ...packet, ...differences }]);

    expect(newPackets.length > 0).toBe(expectedIsNew);
  });
});
