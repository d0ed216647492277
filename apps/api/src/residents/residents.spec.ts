import { DAY_MS, toIsoString } from '@casita/contracts';
import { describe, expect, it } from 'vitest';
import { createTestResident, startOccupiedUnit } from '../../test/test-resident';

describe('PUT /me/prefs', () => {
  it('changes only the fields that are sent', async () => {
    const { resident } = await startOccupiedUnit();
    await resident.http.put('/me/prefs').send({ theme: 'dark', notifications: { flood: false } });

    await resident.http.put('/me/prefs').send({ tempUnit: 'C' });

    expect(await resident.fetchJson('/me')).toMatchObject({
      theme: 'dark',
      tempUnit: 'C',
      notifications: { contact: true, flood: false },
    });
  });

  it('keeps smoke and CO enabled', async () => {
    const { resident } = await startOccupiedUnit();

    const response = await resident.http
      .put('/me/prefs')
      .send({ notifications: { smoke: false, co: false } });

    expect(response.body.notifications).toMatchObject({ smoke: true, co: true });
  });

  it("does not change a roommate's preferences", async () => {
    const { api, unit, resident } = await startOccupiedUnit();
    const roommate = await createTestResident(api, unit);

    await resident.http.put('/me/prefs').send({ locale: 'es' });

    expect((await roommate.fetchJson('/me')).locale).toBe('system');
  });

  it("tells the resident's other phone to refetch", async () => {
    const { resident } = await startOccupiedUnit();
    const socket = await (await resident.signInSecondPhone()).subscribeSocket();

    await resident.http.put('/me/prefs').send({ locale: 'es' });

    expect(await socket.listMessages('invalidate')).toEqual([
      { type: 'invalidate', resource: 'me' },
    ]);
  });
});

describe('a resident before move-in', () => {
  async function startWithFutureResident() {
    const context = await startOccupiedUnit('outlet', 'smoke', 'zigbeeLock');
    const moveInAt = toIsoString(context.api.clock.now() + DAY_MS);
    return {
      ...context,
      futureResident: await createTestResident(context.api, context.unit, { moveInAt }),
    };
  }

  it('has no devices listed', async () => {
    const { futureResident } = await startWithFutureResident();

    expect(await futureResident.fetchJson('/devices')).toEqual([]);
  });

  it('cannot send a command', async () => {
    const { futureResident, outlet } = await startWithFutureResident();

    expect((await futureResident.postCommand(outlet, 'set_power', { on: true })).status).toBe(404);
  });

  it('gets no push', async () => {
    const { futureResident, smoke } = await startWithFutureResident();
    await futureResident.registerPushToken();

    smoke.reportValues({ smoke: true });

    expect(await futureResident.listPushes()).toEqual([]);
  });

  it.each(['device.state', 'sensor.event'])('gets no %s message', async (messageType) => {
    const { api, futureResident, smoke } = await startWithFutureResident();
    const socket = await futureResident.subscribeSocket();

    smoke.reportValues({ smoke: true });

    await api.waitForIdle();
    expect(await socket.listMessages(messageType)).toEqual([]);
  });

  it('has no PIN in the lock although the grant window is open', async () => {
    const { futureResident, zigbeeLock } = await startWithFutureResident();

    await futureResident.grantAccess(zigbeeLock);

    expect(zigbeeLock.pinsBySlot.size).toBe(0);
  });

  it('is told to fetch the devices once the date arrives', async () => {
    const { api, futureResident } = await startWithFutureResident();
    const socket = await futureResident.subscribeSocket();

    await api.advanceTime(DAY_MS);

    expect(await socket.listMessages('invalidate')).toEqual([
      { type: 'invalidate', resource: 'devices' },
    ]);
  });
});
