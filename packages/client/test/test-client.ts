import { randomUUID } from 'node:crypto';
import { ManualClock, ScriptedSocketServer, waitUntil } from '@casita/simulators';
import { HttpResponse, http } from 'msw';
import { setupServer } from 'msw/native';
import { onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';
import { ResidentClient } from '../src';

const TIMESTAMP = '2027-03-01T20:00:00.000Z';

export const outlet = {
  id: 'outlet-1',
  unitId: 'unit-1',
  type: 'outlet',
  name: 'Coffee maker',
  online: true,
  batteryPct: null,
  batteryLow: false,
  lastUpdateAt: null,
  stateVersion: 5,
  state: { on: false, pending: false },
};

export const smokeAlarm = {
  id: 'event-1',
  deviceId: 'smoke-1',
  deviceName: 'Hallway',
  kind: 'smoke',
  value: 'alarm',
  isTest: false,
  occurredAt: TIMESTAMP,
  acknowledgedAt: null,
};

const responsesByPath = {
  '/me': {
    id: 'resident-1',
    authUserId: 'resident-1',
    email: 'ana@example.com',
    displayName: 'Ana',
    unitId: 'unit-1',
    locale: 'system',
    theme: 'auto',
    tempUnit: 'F',
    notifications: { contact: true, flood: true, smoke: true, co: true },
    moveInAt: TIMESTAMP,
    createdAt: TIMESTAMP,
  },
  '/unit': {
    id: 'unit-1',
    propertyName: 'Alder Court',
    label: 'Unit 4B',
    timezone: 'UTC',
    hubOnline: true,
    lastSeenAt: null,
    propertyContact: { phone: '555', email: 'office@example.com', emergencyPhone: '555' },
  },
  '/devices': [outlet],
  '/alerts': [],
};

export function createErrorResponse(statusCode: number, code: string) {
  return HttpResponse.json(
    { statusCode, code, message: code, requestId: 'request-1' },
    { status: statusCode },
  );
}

/** A client whose REST calls msw answers, and whose socket is the scripted server. */
export async function createTestClient() {
  const clock = new ManualClock();
  const socketServer = await new ScriptedSocketServer().startServer();
  const apiUrl = socketServer.origin;
  const restServer = setupServer();
  const mockRoute = (method: 'get' | 'post', path: string, resolver) =>
    restServer.use(http[method](apiUrl + path, resolver));
  for (const [path, body] of Object.entries(responsesByPath))
    mockRoute('get', path, () => HttpResponse.json(body));
  restServer.listen({ onUnhandledRequest: 'error' });
  vi.stubGlobal('WebSocket', WebSocket);

  const onSessionEnded = vi.fn();
  const client = new ResidentClient({
    apiUrl,
    clock,
    token: 'token-1',
    unitId: 'unit-1',
    createId: randomUUID,
    onSessionEnded,
    onSynchronized: () => {},
    onLockAccessChanged: () => {},
  });
  onTestFinished(async () => {
    client.closeClient();
    restServer.close();
    await socketServer.stopServer();
  });

  const getStatus = () => client.connection.statusStore.getState();
  const waitForStatus = (status: string) => waitUntil(() => getStatus() === status);
  return { client, clock, socketServer, mockRoute, onSessionEnded, getStatus, waitForStatus };
}

export async function createLiveClient() {
  const context = await createTestClient();
  context.client.connection.openConnection();
  await context.waitForStatus('live');
  return context;
}
