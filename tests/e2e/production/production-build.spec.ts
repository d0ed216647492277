import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { expect } from '@playwright/test';
import { WebSocket } from 'ws';
import { test } from '../support/deployment';
import { REPOSITORY_DIRECTORY, startProductionApi } from '../support/server-process';

const fixtureDirectory = process.env.CASITA_FIXTURE_DIRECTORY;

test('refuses to start without its configuration, naming the variable', async () => {
  await expect(startProductionApi({})).rejects.toThrow(
    /exited with code 1.*SESSION_SECRET: is required/s,
  );
});

test('unlocks a Nuki lock through both brokers', async ({ deployment: { resident, nukiLock } }) => {
  const command = await resident.postCommand(nukiLock, 'set_lock', { locked: false });

  expect(await resident.waitForFinalStatus(command)).toBe('confirmed');
});

for (const [model, action, payload] of [
  ['Zen-01-W', 'set_thermostat', { mode: 'heat', targetC: 21 }],
  ['45857GE', 'set_level', { levelPct: 60 }],
]) {
  test(`controls the real definition of ${model}`, async ({ deployment: { unit, resident } }) => {
    test.skip(!fixtureDirectory, 'CASITA_FIXTURE_DIRECTORY is not set');
    const entries = JSON.parse(readFileSync(join(fixtureDirectory, 'zigbee-devices.json'), 'utf8'));
    const { definition } = entries.find((entry) => entry.definition.model === model);
    const device = await unit.assignDevice(unit.hub.addZigbeeDevice(model, definition));

    const command = await resident.postCommand(device, action, payload);

    expect(await resident.waitForFinalStatus(command)).toBe('confirmed');
  });
}

test('answers a request in progress at SIGTERM, then exits with code 0', async ({
  deployment: { api, resident },
}) => {
  const socket = new WebSocket(`${api.url}/realtime`);
  await once(socket, 'open');
  const headers = {
    Authorization: `Bearer ${resident.token}`,
    'Content-Type': 'application/json',
    Expect: '100-continue',
  };
  const pendingRequest = request(`${api.url}/me/prefs`, { method: 'PUT', headers });
  await once(pendingRequest, 'continue');

  const exitCode = api.stopProcess('SIGTERM');

  await once(socket, 'close');
  const [response] = await once(pendingRequest.end('{"theme":"dark"}'), 'response');
  response.resume();
  expect([response.statusCode, await exitCode]).toEqual([200, 0]);
});

test('npm run backup copies the live database', async ({ deployment: { simulators } }) => {
  const { DATA_DIRECTORY } = simulators.environment;
  const outputDirectory = join(DATA_DIRECTORY, 'backup');

  execFileSync('npm', ['run', 'backup', '--', outputDirectory], {
    cwd: REPOSITORY_DIRECTORY,
    env: { ...process.env, DATA_DIRECTORY },
  });

  expect(readdirSync(outputDirectory)).toEqual(['casita.sqlite', 'photos']);
});
