import { HOUR_MS, toIsoString } from '@casita/contracts';
import { describe, expect, it } from 'vitest';
import { createTestResident, startUnitWithPush } from './test-resident';
import { openTestSocket } from './test-socket';

const PUBLIC_ROUTES = [
  'GET /health',
  'GET /invitations/open',
  'POST /invitations/validate',
  'POST /auth/sign-in',
  'POST /auth/sign-in-codes',
];

/** The status that a request for one resident's resources gets: [owner, roommate, other unit]. */
const RESIDENT_ROUTES = {
  'GET /me': [200, 200, 200],
  'PUT /me/prefs': [200, 200, 200],
  'PUT /me/push-token': [204, 204, 204],
  'POST /me/test-alert': [202, 202, 202],
  'GET /me/sessions': [200, 200, 200],
  'DELETE /me/sessions/:id': [204, 404, 404],
  'GET /unit': [200, 200, 200],
  'GET /devices': [200, 200, 200],
  'POST /devices/:id/commands': [202, 403, 404],
  'GET /commands/:id': [200, 404, 404],
  'GET /lock/:id/access': [200, 404, 404],
  'GET /lock/:id/activity': [200, 200, 404],
  'GET /lock/:id/guest-pins': [200, 200, 404],
  'POST /lock/:id/guest-pins': [201, 403, 404],
  'DELETE /lock/:id/guest-pins/:guestPinId': [204, 404, 404],
  'GET /sensors/:id/events': [200, 200, 404],
  'GET /alerts': [200, 200, 200],
  'GET /events/:id': [200, 200, 404],
  'POST /events/:id/ack': [200, 200, 404],
  'POST /photos': [400, 400, 400],
  'GET /photos/:id': [200, 404, 404],
  'POST /tickets': [201, 400, 404],
  'GET /tickets': [200, 200, 200],
  'GET /tickets/:id': [200, 404, 404],
  'GET /tickets/:id/messages': [200, 404, 404],
  'POST /tickets/:id/reopen': [200, 404, 404],
  'POST /auth/sign-out': [204, 204, 204],
};

async function startWithOwnedResources() {
  const { api, unit, resident, zigbeeLock, smoke } = await startUnitWithPush('zigbeeLock', 'smoke');
  await resident.grantAccess(zigbeeLock);
  await resident.signInSecondPhone();
  smoke.reportValues({ smoke: true });
  const guestPin = await resident.createGuestPin(zigbeeLock);
  const photoUrl = await resident.uploadPhoto();
  const idsByCollection = {
    me: (await resident.fetchJson('/me/sessions'))[1].id,
    devices: zigbeeLock.id,
    lock: zigbeeLock.id,
    commands: (await resident.runCommand(zigbeeLock, 'set_lock', { locked: true })).id,
    sensors: smoke.id,
    events: (await resident.fetchJson('/alerts'))[0].id,
    photos: photoUrl.split('/')[2],
    tickets: (await resident.postTicket()).body.id,
  };
  // Each schema ignores the fields of the others, so one body is valid for every route.
  const body = {
    id: 'request-id',
    action: 'set_lock',
    payload: { locked: false },
    token: 'push-token',
    platform: 'ios',
    systemLanguage: 'en',
    guestName: 'Marta',
    validFrom: toIsoString(api.clock.now()),
    validTo: toIsoString(api.clock.now() + HOUR_MS),
    subject: 'Subject',
    category: 'lock',
    description: 'Description',
    deviceId: zigbeeLock.id,
    photoUrls: [photoUrl],
  };

  async function collectStatuses(agent, routes: string[]) {
    const statuses = {};
    for (const route of routes) {
      const [method, pattern] = route.split(' ');
      const path = pattern
        .replace(':id', idsByCollection[pattern.split('/')[1]])
        .replace(':guestPinId', guestPin.id);
      statuses[route] = (
        await agent[method.toLowerCase()](path).send(method === 'GET' ? undefined : body)
      ).status;
    }
    return statuses;
  }
  return { api, unit, resident, ticketId: idsByCollection.tickets, collectStatuses };
}

function listRegisteredRoutes(api): string[] {
  return api.app
    .getHttpAdapter()
    .getInstance()
    .router.stack.filter(({ route }) => route)
    .map(({ route }) => `${route.stack[0].method.toUpperCase()} ${route.path}`);
}

const callers = [
  {
    name: 'the owner',
    getToken: ({ resident }) => resident.token,
    column: 0,
    socketResult: 'ticket.message',
  },
  {
    name: 'a roommate',
    getToken: async ({ api, unit }) => (await createTestResident(api, unit)).token,
    column: 1,
    socketResult: 'not_found',
  },
  {
    name: "another unit's resident",
    getToken: async ({ api }) => (await createTestResident(api, await api.createUnit())).token,
    column: 2,
    socketResult: 4403,
  },
  { name: 'no token', getToken: () => '', status: 401, socketResult: 4401 },
  {
    name: 'a revoked session',
    getToken: ({ resident }) => resident.http.post('/auth/sign-out').then(() => resident.token),
    status: 401,
    socketResult: 4401,
  },
  {
    name: 'a moved-out resident',
    getToken: ({ resident }) => resident.moveOut().then(() => resident.token),
    status: 403,
    socketResult: 4403,
  },
];

describe.each(callers)('$name', ({ getToken, column, status, socketResult }) => {
  it('gets the expected status from every resident route', async () => {
    const context = await startWithOwnedResources();
    const agent = context.api.createAgent(await getToken(context));

    const statuses = await context.collectStatuses(agent, Object.keys(RESIDENT_ROUTES));

    const expectedEntries = Object.entries(RESIDENT_ROUTES).map(([route, row]) => [
      route,
      status ?? row[column],
    ]);
    expect(statuses).toEqual(Object.fromEntries(expectedEntries));
  });

  it('gets 401 from every platform route', async () => {
    const context = await startWithOwnedResources();
    const agent = context.api.createAgent(await getToken(context));
    const platformRoutes = listRegisteredRoutes(context.api).filter((route) =>
      route.includes(' /platform/'),
    );

    const statuses = await context.collectStatuses(agent, platformRoutes);

    expect(new Set(Object.values(statuses))).toEqual(new Set([401]));
  });

  it(`gets ${socketResult} for subscribe and ticket.send`, async () => {
    const context = await startWithOwnedResources();
    const token = await getToken(context);
    const socket = await openTestSocket(context.api.url);

    socket.sendMessage({ type: 'subscribe', unitId: context.unit.id, token });
    socket.sendMessage({
      type: 'ticket.send',
      id: 'message-1',
      ticketId: context.ticketId,
      body: 'Hello',
    });

    await expect
      .poll(() => socket.closeCode ?? socket.messages[1]?.code ?? socket.messages[1]?.type)
      .toBe(socketResult);
  });
});

describe('route access', () => {
  it('is listed in this file for every registered route', async () => {
    const { api } = await startUnitWithPush();

    const routes = listRegisteredRoutes(api).filter((route) => !route.includes(' /platform/'));

    expect(routes.sort()).toEqual([...PUBLIC_ROUTES, ...Object.keys(RESIDENT_ROUTES)].sort());
  });

  it('denies the platform key every resident route', async () => {
    const { api, collectStatuses } = await startWithOwnedResources();

    const statuses = await collectStatuses(api.platform, Object.keys(RESIDENT_ROUTES));

    expect(new Set(Object.values(statuses))).toEqual(new Set([401]));
  });

  it('closes a socket whose first message is ticket.send', async () => {
    const { api, ticketId } = await startWithOwnedResources();
    const socket = await openTestSocket(api.url);

    socket.sendMessage({ type: 'ticket.send', id: 'message-1', ticketId, body: 'Hello' });

    expect(await socket.waitForCloseCode()).toBe(4401);
  });
});
