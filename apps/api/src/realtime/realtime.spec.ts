import { HEARTBEAT_INTERVAL_MS, MAX_JSON_BYTES } from '@casita/contracts';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createTestResident, startOccupiedUnit } from '../../test/test-resident';
import { openTestSocket } from '../../test/test-socket';
import { Subscriptions } from './subscriptions';

describe('the realtime socket', () => {
  it('closes with 4401 when no subscribe arrives within 5 s', async () => {
    const { api } = await startOccupiedUnit();
    const socket = await openTestSocket(api.url);

    await api.advanceTime(5000);

    expect(await socket.waitForCloseCode()).toBe(4401);
  });

  it('sends a heartbeat every 25 s', async () => {
    const { api, resident } = await startOccupiedUnit();
    const socket = await resident.subscribeSocket();
    await api.advanceTime(HEARTBEAT_INTERVAL_MS);

    await api.advanceTime(HEARTBEAT_INTERVAL_MS);

    expect(await socket.listMessages('heartbeat')).toHaveLength(2);
  });

  it("streams no state of another unit's device", async () => {
    const { api, outlet } = await startOccupiedUnit('outlet');
    const neighbor = await createTestResident(api, await api.createUnit());
    const socket = await neighbor.subscribeSocket();

    outlet.reportValues({ state: 'ON' });

    await api.waitForIdle();
    expect(await socket.listMessages('device.state')).toEqual([]);
  });

  it('closes with 1009 after a message over 64 KB', async () => {
    const { resident } = await startOccupiedUnit();
    const socket = await resident.subscribeSocket();

    socket.sendMessage('x'.repeat(MAX_JSON_BYTES + 1));

    expect(await socket.waitForCloseCode()).toBe(1009);
  });

  it('answers rate_limited to the 601st message in a minute', async () => {
    const { resident } = await startOccupiedUnit();
    const socket = await resident.subscribeSocket();

    for (let index = 0; index < 600; index += 1) socket.sendMessage({});

    await expect.poll(() => socket.messages.length).toBe(601);
    expect(socket.messages.slice(-2).map(({ code }) => code)).toEqual([
      'validation_failed',
      'rate_limited',
    ]);
  });

  it('answers every seeded random message with a client error', async () => {
    const { resident } = await startOccupiedUnit();
    const socket = await resident.subscribeSocket();
    const fieldArbitrary = fc.oneof(fc.jsonValue(), fc.stringMatching(/^\w{1,8}$/));
    const messageArbitrary = fc.record({
      type: fc.constantFrom('ticket.send', 'subscribe'),
      id: fieldArbitrary,
      ticketId: fieldArbitrary,
      body: fieldArbitrary,
    });
    const messages = fc.sample(fc.oneof(fc.string(), fc.json(), messageArbitrary), {
      seed: 11,
      numRuns: 500,
    });

    for (const message of messages) socket.sendMessage(message);

    await expect.poll(() => socket.messages.length).toBe(501);
    const errorCodes = new Set((await socket.listMessages('error')).map(({ code }) => code));
    expect(errorCodes).toEqual(new Set(['validation_failed', 'not_found']));
  });

  it('drops a phone that stops reading', async () => {
    const { api, unit, resident } = await startOccupiedUnit();
    (await resident.subscribeSocket()).socket.pause();
    const subscriptions = api.app.get(Subscriptions);
    const [{ socket }] = subscriptions.listByUnit(unit.id);

    for (let index = 0; index < 400; index += 1)
      socket.sendMessage({ type: 'error', code: 'x'.repeat(60_000) });

    await expect.poll(() => subscriptions.listByUnit(unit.id)).toEqual([]);
  });

  it.each([
    ['lock_access', ({ resident, zigbeeLock }) => resident.grantAccess(zigbeeLock)],
    ['lock_activity', ({ zigbeeLock }) => zigbeeLock.operateManually('unlock')],
  ])('invalidates %s when it changes', async (resource, changeResource) => {
    const context = await startOccupiedUnit('zigbeeLock');
    const socket = await context.resident.subscribeSocket();

    await changeResource(context);

    expect((await socket.waitForMessage('invalidate')).resource).toBe(resource);
  });
});
