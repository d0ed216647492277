import { unitSchema } from '@casita/contracts';
import { HttpResponse } from 'msw';
import { describe, expect, it } from 'vitest';
import { createErrorResponse, createLiveClient, createTestClient } from '../test/test-client';

describe('HttpClient', () => {
  it('sends the session token as a bearer token', async () => {
    const { client, mockRoute } = await createTestClient();
    mockRoute('get', '/me', ({ request }) =>
      HttpResponse.text(request.headers.get('Authorization')),
    );

    expect(await client.http.sendRequest('GET', '/me')).toBe('Bearer token-1');
  });

  it.each([
    [9999, 'answered'],
    [10_000, 'unreachable'],
  ])('with an answer after %i ms results in "%s"', async (elapsedMs, expectedResult) => {
    const { client, clock, mockRoute } = await createTestClient();
    mockRoute('get', '/me', () => {
      clock.advanceTime(elapsedMs);
      return HttpResponse.text('answered');
    });

    const result = await client.http.sendRequest('GET', '/me').catch(({ code }) => code);

    expect(result).toBe(expectedResult);
  });

  it.each([
    [401, 'unauthorized', [['session_invalid']]],
    [403, 'unit_assignment_ended', [['assignment_ended']]],
    [403, 'lock_access_inactive', []],
    [429, 'rate_limited', []],
    [500, 'internal_error', []],
  ])('after %i %s ends the session with %j', async (statusCode, code, expectedCalls) => {
    const { client, mockRoute, onSessionEnded } = await createTestClient();
    mockRoute('get', '/me', () => createErrorResponse(statusCode, code));

    await expect(client.http.sendRequest('GET', '/me')).rejects.toMatchObject({ code });

    expect(onSessionEnded.mock.calls).toEqual(expectedCalls);
  });

  it('rejects a body that does not match the schema', async () => {
    const { client, mockRoute } = await createTestClient();
    mockRoute('get', '/unit', () => HttpResponse.html('<p>Sign in to this Wi-Fi</p>'));

    await expect(client.http.fetchJson(unitSchema, 'GET', '/unit')).rejects.toMatchObject({
      code: 'invalid_response',
    });
  });

  it('marks the connection stale when a request cannot reach the server', async () => {
    const { client, mockRoute, getStatus } = await createLiveClient();
    mockRoute('get', '/me', () => HttpResponse.error());

    await client.refreshData();

    expect(getStatus()).toBe('stale');
  });
});
