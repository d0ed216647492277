import { waitUntil } from '@casita/simulators';
import { HttpResponse } from 'msw';
import { describe, expect, it } from 'vitest';
import { createLiveClient, outlet, smokeAlarm } from '../test/test-client';
import { queryKeys } from './query-keys';

const createOutletOn = (stateVersion: number) => ({
  ...outlet,
  stateVersion,
  state: { on: true, pending: false },
});

/** Messages are applied in order, so this also waits for every earlier message. */
async function sendAlarm({ client, socketServer }) {
  socketServer.broadcastMessage({ type: 'sensor.event', event: smokeAlarm });
  await waitUntil(() => client.queryClient.getQueryData(queryKeys.alerts).length > 0);
}

describe('ResidentClient', () => {
  it('refetches after it reconnects', async () => {
    const { client, clock, socketServer, mockRoute, waitForStatus } = await createLiveClient();
    socketServer.closeSockets(1001);
    await waitForStatus('stale');
    mockRoute('get', '/devices', () => HttpResponse.json([createOutletOn(6)]));

    clock.advanceTime(1000);

    await waitForStatus('live');
    expect(client.listCachedDevices()).toEqual([createOutletOn(6)]);
  });

  it('ignores a streamed device with a lower stateVersion', async () => {
    const context = await createLiveClient();

    context.socketServer.broadcastMessage({ type: 'device.state', device: createOutletOn(4) });

    await sendAlarm(context);
    expect(context.client.listCachedDevices()).toEqual([outlet]);
  });

  it('ignores a fetched device with a lower stateVersion', async () => {
    const { client, mockRoute } = await createLiveClient();
    mockRoute('get', '/devices', () => HttpResponse.json([createOutletOn(4)]));

    await client.refreshData();

    expect(client.listCachedDevices()).toEqual([outlet]);
  });

  it('keeps an alarm that arrives while an older response is in flight', async () => {
    const context = await createLiveClient();
    context.mockRoute('get', '/alerts', async () => {
      await sendAlarm(context);
      return HttpResponse.json([]);
    });

    await context.client.refreshData();

    expect(context.client.queryClient.getQueryData(queryKeys.alerts)).toEqual([smokeAlarm]);
  });

  it('stays live after a message that it cannot parse', async () => {
    const context = await createLiveClient();

    context.socketServer.broadcastMessage({ type: 'device.state', device: null });

    await sendAlarm(context);
    expect(context.getStatus()).toBe('live');
  });
});
