import { join } from 'node:path';
import { invitationRequestSchema, MINUTE_MS } from '@casita/contracts';
import type { SampleUnit, SimulatedDevice } from '@casita/simulators';
import { DEFAULT_PHONE_CONDITIONS, phoneConditionsSchema } from '@casita/simulators/phone-protocol';
import express, { type ErrorRequestHandler, type Express } from 'express';
import { z } from 'zod';
import type { DevBackend } from './dev-backend';
import { applyDeviceAction, deviceActionSchema } from './device-actions';
import { createGrantsForAllLocks, generatePin } from './seed';

const grantRequestSchema = z.object({ residentId: z.string(), isExpired: z.boolean() });

function getSimulatedDevice(unit: SampleUnit, hardwareId: string): SimulatedDevice {
  const device = unit.hub.devices.find((candidate) => candidate.hardwareId === hardwareId);
  if (!device) throw new Error(`hardwareId ${hardwareId} is not on the hub of ${unit.id}`);
  return device;
}

async function describeUnit(backend: DevBackend, unit: SampleUnit): Promise<object> {
  return {
    ...(await backend.platform.getUnit(unit.id)),
    hardware: unit.hub.devices.map((device) => {
      const { hardwareId, name, state, behavior, isOnline } = device;
      return {
        hardwareId,
        name,
        state,
        behavior,
        isOnline,
        isJammed: 'isJammed' in device ? device.isJammed : undefined,
      };
    }),
  };
}

const sendError: ErrorRequestHandler = (error, _request, response, _next) => {
  response
    .status(400)
    .json({ message: error instanceof z.ZodError ? z.prettifyError(error) : error.message });
};

/** The stand-in for the property's console. It also controls the simulators. */
export function createConsoleApp(backend: DevBackend): Express {
  const { platform, phoneLink, simulators } = backend;
  const app = express();
  app.use(express.static(join(import.meta.dirname, '../console')), express.json());

  app.get('/state', async (_request, response) => {
    response.json({
      units: await Promise.all(
        [...backend.units.values()].map((unit) => describeUnit(backend, unit)),
      ),
      phone: { ...DEFAULT_PHONE_CONDITIONS, ...phoneLink.conditionChanges },
      mailbox: simulators.smtp.mailbox,
      pushes: simulators.pushGateway.deliveries,
    });
  });

  // The platform key stays on this server and never reaches the browser.
  app.use('/platform', async (request, response) => {
    const apiResponse = await platform.fetchResponse(request.method, request.url, request.body);
    response.status(apiResponse.status).type(apiResponse.headers.get('content-type') ?? 'json');
    response.send(Buffer.from(await apiResponse.arrayBuffer()));
  });

  app.post('/phone', (request, response) => {
    const changes = phoneConditionsSchema.partial().parse(request.body);
    if (changes.hasNetwork !== undefined)
      backend.phoneNetwork.setLinkState(changes.hasNetwork ? 'up' : 'cut');
    phoneLink.broadcastEvent({ type: 'conditions', changes });
    response.sendStatus(204);
  });

  app.post('/units/:unitId/invitations', async (request, response) => {
    const unit = backend.getUnit(request.params.unitId);
    const invitation = invitationRequestSchema.parse({
      ...request.body,
      unitId: unit.id,
      lockAccess: createGrantsForAllLocks(unit),
    });
    response.json(await backend.inviteResident(invitation));
  });

  app.post('/units/:unitId/hub', async (request, response) => {
    const { hub } = backend.getUnit(request.params.unitId);
    const { isOnline } = z.object({ isOnline: z.boolean() }).parse(request.body);
    await (isOnline ? hub.connectHub() : hub.disconnectHub());
    response.sendStatus(204);
  });

  app.post('/units/:unitId/hardware/:hardwareId', (request, response) => {
    const device = getSimulatedDevice(
      backend.getUnit(request.params.unitId),
      request.params.hardwareId,
    );
    applyDeviceAction(device, deviceActionSchema.parse(request.body));
    response.sendStatus(204);
  });

  app.post('/units/:unitId/hardware/:hardwareId/assignment', async (request, response) => {
    const unit = backend.getUnit(request.params.unitId);
    await unit.assignDevice(getSimulatedDevice(unit, request.params.hardwareId));
    response.sendStatus(204);
  });

  app.post('/units/:unitId/hardware/:hardwareId/grants', async (request, response) => {
    const unit = backend.getUnit(request.params.unitId);
    const lock = getSimulatedDevice(unit, request.params.hardwareId);
    const { residentId, isExpired } = grantRequestSchema.parse(request.body);
    const grant = unit.createLockGrant(lock, {
      pin: generatePin(),
      validTo: isExpired ? Date.now() - MINUTE_MS : undefined,
    });
    response.json(
      await platform.sendRequest('PUT', `/residents/${residentId}/lock-access/${lock.id}`, grant),
    );
  });

  return app.use(sendError);
}
