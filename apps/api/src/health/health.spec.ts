import { describe, expect, it } from 'vitest';
import { startTestApi } from '../../test/test-api';

describe('GET /health', () => {
  it('returns 200 while the broker subscription is active', async () => {
    const api = await startTestApi();

    expect((await api.anonymous.get('/health')).status).toBe(200);
  });

  it('returns 503 while the broker is unreachable', async () => {
    const api = await startTestApi();

    await api.setBrokerReachable(false);

    expect((await api.anonymous.get('/health')).status).toBe(503);
  });
});
