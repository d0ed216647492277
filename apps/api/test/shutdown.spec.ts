import { once } from 'node:events';
import { request } from 'node:http';
import { expect, it } from 'vitest';
import { startTestApi } from './test-api';

it('closes a stalled request at shutdown', async () => {
  const api = await startTestApi();
  const headers = {
    'Content-Type': 'application/json',
    'Content-Length': 100,
    Expect: '100-continue',
  };
  const stalledRequest = request(`${api.url}/invitations/validate`, { method: 'POST', headers });
  await once(stalledRequest, 'continue');

  const [[error]] = await Promise.all([once(stalledRequest, 'error'), api.restartServer()]);

  expect(error.code).toBe('ECONNRESET');
});
