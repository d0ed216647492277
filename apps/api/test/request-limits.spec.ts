import { MAX_JSON_BYTES, MINUTE_MS } from '@casita/contracts';
import { describe, expect, it } from 'vitest';
import { startTestApi } from './test-api';
import { startOccupiedUnit } from './test-resident';

/** Returns how many of `requestCount` requests got 429. */
async function countRateLimited(requestCount: number, sendRequest) {
  let limitedCount = 0;
  for (let index = 0; index < requestCount; index += 1) {
    if ((await sendRequest(index)).status === 429) limitedCount += 1;
  }
  return limitedCount;
}

describe('rate limits', () => {
  it.each([
    ['post', '/invitations/validate'],
    ['get', '/invitations/open'],
    ['post', '/auth/sign-in-codes'],
    ['post', '/auth/sign-in'],
  ])('allow 60 requests a minute on %s %s', async (method, path) => {
    const api = await startTestApi();

    expect(await countRateLimited(61, () => api.anonymous[method](path))).toBe(1);
  });

  it('reset after a minute', async () => {
    const api = await startTestApi();
    await countRateLimited(61, () => api.anonymous.post('/auth/sign-in'));

    await api.advanceTime(MINUTE_MS);

    expect((await api.anonymous.post('/auth/sign-in')).status).toBe(400);
  });

  it.each([
    ['0', 1],
    ['1', 0],
  ])(
    'with TRUST_PROXY=%s limit %i of 61 requests with distinct X-Forwarded-For',
    async (proxyCount, expectedCount) => {
      const api = await startTestApi({ TRUST_PROXY: proxyCount });

      const limitedCount = await countRateLimited(61, (index) =>
        api.anonymous.post('/auth/sign-in').set('X-Forwarded-For', `192.0.2.${index}`),
      );

      expect(limitedCount).toBe(expectedCount);
    },
  );

  it('allow a session 600 requests a minute across routes', async () => {
    const { resident } = await startOccupiedUnit();

    expect(
      await countRateLimited(601, (index) => resident.http.get(index % 2 ? '/me' : '/unit')),
    ).toBe(1);
  });

  it.each(['/health', '/platform/alerts'])('do not apply to %s', async (path) => {
    const api = await startTestApi();

    expect(await countRateLimited(601, () => api.platform.get(path))).toBe(0);
  });
});

describe('request errors', () => {
  it('returns 413 for a JSON body over 64 KB', async () => {
    const { resident } = await startOccupiedUnit();

    const response = await resident.postTicket({ padding: 'x'.repeat(MAX_JSON_BYTES) });

    expect(response.body).toMatchObject({ statusCode: 413, code: 'payload_too_large' });
  });

  it.each(['{"code":', '[]', 'null', ''])('returns 400 for the body %j', async (body) => {
    const api = await startTestApi();

    const response = await api.anonymous.post('/invitations/validate').type('json').send(body);

    expect(response.body).toEqual({
      statusCode: 400,
      code: 'validation_failed',
      message: expect.any(String),
      requestId: expect.any(String),
    });
  });

  it.each(['0', '101', 'ten'])('returns 400 for limit=%s', async (limit) => {
    const { resident, smoke } = await startOccupiedUnit('smoke');

    const response = await resident.http.get(`/sensors/${smoke.id}/events`).query({ limit });

    expect(response.body).toMatchObject({
      statusCode: 400,
      message: expect.stringContaining('limit'),
    });
  });

  it.each([
    ['id', 'a%2Fb', 'America/Chicago'],
    ['timezone', 'unit-2', 'Mars/Olympus'],
  ])('returns 400 for a unit with an invalid %s', async (field, unitId, timezone) => {
    const { api } = await startOccupiedUnit();

    const response = await api.platform
      .put(`/platform/units/${unitId}`)
      .send({ propertyId: 'alder-court', label: '2', timezone });

    expect(response.body).toMatchObject({
      statusCode: 400,
      message: expect.stringContaining(`${field}:`),
    });
  });

  it('returns 404 for an unknown route', async () => {
    const api = await startTestApi();

    expect((await api.anonymous.get('/unknown')).body).toMatchObject({
      statusCode: 404,
      code: 'not_found',
    });
  });
});
