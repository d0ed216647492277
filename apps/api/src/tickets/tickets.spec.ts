import { COMMAND_TIMEOUT_MS, DAY_MS } from '@casita/contracts';
import { describe, expect, it } from 'vitest';
import { createTestResident, startOccupiedUnit, startUnitWithPush } from '../../test/test-resident';

async function startWithTicket() {
  const context = await startUnitWithPush();
  const { api, resident } = context;
  const { body: ticket } = await resident.postTicket().expect(201);
  const platformPath = `/platform/tickets/${ticket.id}`;
  return {
    ...context,
    ticket,
    message: { type: 'ticket.send', id: 'message-1', ticketId: ticket.id, body: 'Still slow' },
    postReply: (body: string) => api.platform.post(`${platformPath}/messages`).send({ body }),
    closeTicket: () => api.platform.patch(platformPath).send({ status: 'closed' }).expect(200),
    fetchBodies: async () =>
      (await resident.fetchJson(`/tickets/${ticket.id}/messages`)).map(({ body }) => body),
  };
}

describe('creating a ticket', () => {
  it('opens it with the description as its first message', async () => {
    const { resident } = await startWithTicket();

    expect(await resident.fetchJson('/tickets')).toMatchObject([
      { status: 'open', lastMessage: { author: 'resident', body: 'It lags.' } },
    ]);
  });

  it('returns the stored ticket for a repeated id', async () => {
    const { resident, ticket } = await startWithTicket();

    const response = await resident.postTicket({ id: ticket.id, subject: 'Another subject' });

    expect(response.body).toEqual(ticket);
  });

  it("does not return another resident's ticket for the same id", async () => {
    const { api, unit, ticket } = await startWithTicket();
    const roommate = await createTestResident(api, unit);

    expect((await roommate.postTicket({ id: ticket.id })).status).toBe(404);
  });

  it.each([
    ['subject', ' ab '],
    ['subject', 'x'.repeat(81)],
    ['category', 'billing'],
    ['description', ' \n '],
    ['description', 'x'.repeat(2001)],
  ])('returns 400 naming an invalid %s', async (field, value) => {
    const { resident } = await startOccupiedUnit();

    const response = await resident.postTicket({ [field]: value });

    expect(response.body).toMatchObject({
      code: 'validation_failed',
      message: expect.stringContaining(field),
    });
  });

  it('shows the platform the reported device and its last failed command', async () => {
    const { api, resident, zigbeeLock } = await startOccupiedUnit('zigbeeLock');
    await resident.grantAccess(zigbeeLock);
    zigbeeLock.behavior = 'never_respond';
    await resident.runCommand(zigbeeLock, 'set_lock', { locked: false });
    await api.advanceTime(COMMAND_TIMEOUT_MS);

    await resident.postTicket({ deviceId: zigbeeLock.id });

    expect((await api.platform.get('/platform/tickets')).body[0].device).toMatchObject({
      model: 'SIM-DEADBOLT',
      online: true,
      batteryPct: 64,
      lastFailedCommand: { action: 'set_lock', status: 'timeout' },
    });
  });
});

describe('ticket messages', () => {
  it('keep accents, emoji and HTML as text', async () => {
    const { resident, message, fetchBodies } = await startWithTicket();
    const socket = await resident.subscribeSocket();
    const body = '¿Señal? 🔑 <img src=x onerror="x"> \'); drop table tickets; --';

    socket.sendMessage({ ...message, body });

    await socket.waitForMessage('ticket.message');
    expect(await fetchBodies()).toEqual([body, 'It lags.']);
  });

  it('are stored once when they are sent twice', async () => {
    const { resident, message, fetchBodies } = await startWithTicket();
    const socket = await resident.subscribeSocket();
    socket.sendMessage(message);

    socket.sendMessage(message);

    await expect.poll(() => socket.listMessages('ticket.message')).toHaveLength(2);
    expect(await fetchBodies()).toEqual(['Still slow', 'It lags.']);
  });

  it('get an error that names the message when the body is empty', async () => {
    const { resident, message } = await startWithTicket();
    const socket = await resident.subscribeSocket();

    socket.sendMessage({ ...message, body: '' });

    expect(await socket.waitForMessage('error')).toMatchObject({
      code: 'validation_failed',
      messageId: message.id,
    });
  });

  it('are refused on a closed ticket', async () => {
    const { resident, message, closeTicket } = await startWithTicket();
    await closeTicket();
    const socket = await resident.subscribeSocket();

    socket.sendMessage(message);

    expect((await socket.waitForMessage('error')).code).toBe('ticket_closed');
  });

  it('continue from the message named by before', async () => {
    const { resident, ticket, postReply } = await startWithTicket();
    const { body: reply } = await postReply('On our way');

    const page = await resident.fetchJson(`/tickets/${ticket.id}/messages?before=${reply.id}`);

    expect(page).toMatchObject([{ body: 'It lags.' }]);
  });
});

describe("an agent's reply", () => {
  it('is streamed to the owner', async () => {
    const { resident, postReply } = await startWithTicket();
    const socket = await resident.subscribeSocket();

    await postReply('On our way');

    expect((await socket.waitForMessage('ticket.message')).message).toMatchObject({
      author: 'agent',
      body: 'On our way',
    });
  });

  it('sends a push that opens the thread', async () => {
    const { resident, ticket, postReply } = await startWithTicket();

    await postReply('On our way');

    expect(await resident.listPushes()).toMatchObject([
      { message: 'On our way', data: { body: { ticketId: ticket.id } } },
    ]);
  });

  it('stays under the 4 KB push limit when it is long', async () => {
    const { resident, postReply } = await startWithTicket();

    await postReply('🔑'.repeat(1000));

    expect(Buffer.byteLength(JSON.stringify((await resident.listPushes())[0]))).toBeLessThan(4096);
  });

  it('does not reach a roommate', async () => {
    const { api, unit, postReply } = await startWithTicket();
    const roommate = await createTestResident(api, unit);
    await roommate.registerPushToken();
    const socket = await roommate.subscribeSocket();

    await postReply('On our way');

    expect([
      ...(await roommate.listPushes()),
      ...(await socket.listMessages('ticket.message')),
      ...(await socket.listMessages('ticket.update')),
      ...(await roommate.fetchJson('/tickets')),
    ]).toEqual([]);
  });
});

describe('ticket status', () => {
  it.each([
    [7 * DAY_MS, { status: 'open', closedAt: null }],
    [7 * DAY_MS + 1, { statusCode: 409, code: 'reopen_window_expired' }],
  ])('reopening after %i ms returns %j', async (elapsedMs, expectedBody) => {
    const { api, resident, ticket, closeTicket } = await startWithTicket();
    await closeTicket();
    await api.advanceTime(elapsedMs);

    const response = await resident.http.post(`/tickets/${ticket.id}/reopen`);

    expect(response.body).toMatchObject(expectedBody);
  });

  it('updatedAfter lists a ticket that was created in the same millisecond', async () => {
    const { api, resident, ticket } = await startWithTicket();
    const { body: secondTicket } = await resident.postTicket();

    const response = await api.platform
      .get('/platform/tickets')
      .query({ updatedAfter: ticket.updatedAt });

    expect(response.body).toMatchObject([{ id: secondTicket.id }]);
  });
});
