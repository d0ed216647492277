import { waitUntil } from '@casita/simulators';
import { describe, expect, it, vi } from 'vitest';
import { createErrorResponse, createLiveClient, createTestClient } from '../test/test-client';

const CLOSE_CODE_GOING_AWAY = 1001;
const messageRequest = { id: 'message-1', ticketId: 'ticket-1', body: 'Hello', photoUrls: [] };

describe('RealtimeConnection', () => {
  it('subscribes with the unit and the token', async () => {
    const { socketServer } = await createLiveClient();

    expect(socketServer.receivedMessages).toEqual([
      { type: 'subscribe', unitId: 'unit-1', token: 'token-1' },
    ]);
  });

  it.each([
    [34_999, 'live'],
    [35_000, 'stale'],
  ])('after %i ms without a heartbeat is %s', async (elapsedMs, expectedStatus) => {
    const { clock, getStatus } = await createLiveClient();

    clock.advanceTime(elapsedMs);

    expect(getStatus()).toBe(expectedStatus);
  });

  it('doubles the reconnect delay up to 30 s', async () => {
    const { client, clock } = await createTestClient();
    using _random = vi.spyOn(Math, 'random').mockReturnValue(0);
    const setTimeout = vi.spyOn(clock, 'setTimeout');
    const reconnectDelays = [];
    client.connection.openConnection();

    for (let attempt = 0; attempt < 7; attempt += 1) {
      clock.advanceTime(10_000);
      reconnectDelays.push(setTimeout.mock.lastCall[1]);
      clock.advanceTime(reconnectDelays.at(-1));
    }

    expect(reconnectDelays).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
  });

  it('is stale when the refetch fails', async () => {
    const { client, mockRoute, getStatus } = await createTestClient();
    mockRoute('get', '/devices', () => createErrorResponse(500, 'internal_error'));

    client.connection.openConnection();

    await expect.poll(getStatus).toBe('stale');
  });

  it('ends the session after close code 4403 once REST confirms it', async () => {
    const { socketServer, mockRoute, onSessionEnded } = await createLiveClient();
    mockRoute('get', '/me', () => createErrorResponse(403, 'unit_assignment_ended'));

    socketServer.closeSockets(4403);

    await expect.poll(() => onSessionEnded.mock.calls).toEqual([['assignment_ended']]);
  });

  it('keeps the session after close code 4401 when REST accepts the token', async () => {
    const { clock, socketServer, onSessionEnded, waitForStatus } = await createLiveClient();
    socketServer.closeSockets(4401);
    await waitForStatus('stale');

    clock.advanceTime(1000);

    await waitForStatus('live');
    expect(onSessionEnded).not.toHaveBeenCalled();
  });

  it.each([
    [
      'ticket_closed',
      (server) =>
        server.broadcastMessage({ type: 'error', code: 'ticket_closed', messageId: 'message-1' }),
    ],
    ['unreachable', (server) => server.closeSockets(CLOSE_CODE_GOING_AWAY)],
  ])('rejects a ticket message with %s', async (code, answerMessage) => {
    const { client, socketServer } = await createLiveClient();
    const delivery = client.connection.sendTicketMessage(messageRequest);
    await waitUntil(() => socketServer.receivedMessages.length === 2);

    answerMessage(socketServer);

    await expect(delivery).rejects.toMatchObject({ code });
  });
});
