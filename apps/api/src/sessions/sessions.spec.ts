import { DAY_MS } from '@casita/contracts';
import { describe, expect, it } from 'vitest';
import { createTestResident, startOccupiedUnit } from '../../test/test-resident';

describe('a session', () => {
  it('ends at sign-out', async () => {
    const { resident } = await startOccupiedUnit();

    await resident.http.post('/auth/sign-out').expect(204);

    expect((await resident.http.get('/me')).status).toBe(401);
  });

  it('ends after 180 days without use', async () => {
    const { api, resident } = await startOccupiedUnit();

    await api.advanceTime(180 * DAY_MS + 1);

    expect((await resident.http.get('/me')).status).toBe(401);
  });

  it('is extended by use', async () => {
    const { api, resident } = await startOccupiedUnit();
    await api.advanceTime(100 * DAY_MS);
    await resident.fetchJson('/me');

    await api.advanceTime(100 * DAY_MS);

    expect((await resident.http.get('/me')).status).toBe(200);
  });

  it('does not expire while it has a push token', async () => {
    const { api, resident } = await startOccupiedUnit();
    await resident.registerPushToken();

    await api.advanceTime(400 * DAY_MS);

    expect((await resident.http.get('/me')).status).toBe(200);
  });

  it("is rejected with another token's signature", async () => {
    const { api, unit, resident } = await startOccupiedUnit();
    const roommate = await createTestResident(api, unit);
    const [header, payload] = resident.token.split('.');
    const [, , otherSignature] = roommate.token.split('.');

    const response = await api.createAgent(`${header}.${payload}.${otherSignature}`).get('/me');

    expect(response.status).toBe(401);
  });
});

describe('signed-in phones', () => {
  async function startWithTwoPhones() {
    const { resident } = await startOccupiedUnit();
    const secondPhone = await resident.signInSecondPhone('Pixel 9');
    const sessions = await resident.fetchJson('/me/sessions');
    const revokeSecondPhone = () =>
      resident.http.delete(`/me/sessions/${sessions[1].id}`).expect(204);
    return { secondPhone, sessions, revokeSecondPhone };
  }

  it('are listed with the current one marked', async () => {
    const { sessions } = await startWithTwoPhones();

    expect(sessions).toMatchObject([
      { isCurrent: true },
      { isCurrent: false, phoneName: 'Pixel 9' },
    ]);
  });

  it('get 401 once revoked', async () => {
    const { secondPhone, revokeSecondPhone } = await startWithTwoPhones();
    await secondPhone.fetchJson('/me');

    await revokeSecondPhone();

    expect((await secondPhone.http.get('/me')).status).toBe(401);
  });

  it('have their socket closed with 4401 once revoked', async () => {
    const { secondPhone, revokeSecondPhone } = await startWithTwoPhones();
    const socket = await secondPhone.subscribeSocket();

    await revokeSecondPhone();

    expect(await socket.waitForCloseCode()).toBe(4401);
  });
});
