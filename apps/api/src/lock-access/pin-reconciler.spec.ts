import { HOUR_MS, SECOND_MS } from '@casita/contracts';
import { describe, expect, it } from 'vitest';
import {
  createTestInvitation,
  createTestResident,
  startOccupiedUnit,
} from '../../test/test-resident';

const RETRY_DELAY_MS = 15 * SECOND_MS;

async function startWithKeypadLock() {
  const { api, unit, hub, resident, zigbeeLock: lock } = await startOccupiedUnit('zigbeeLock');
  return {
    api,
    unit,
    hub,
    resident,
    lock,
    getSlots: () => Object.fromEntries(lock.pinsBySlot),
    fetchPinStatus: async () => (await resident.fetchJson(`/lock/${lock.id}/access`)).pinStatus,
    listRevocations: async () => (await api.platformClient.getUnit(unit.id)).pendingRevocations,
  };
}

describe('writing a PIN', () => {
  it('uses slot 10 and keeps leading zeros', async () => {
    const { resident, lock, getSlots } = await startWithKeypadLock();

    await resident.grantAccess(lock, { pin: '0042' });

    expect(getSlots()).toEqual({ 10: '0042' });
  });

  it('is active once a read confirms the slot', async () => {
    const { resident, lock, fetchPinStatus } = await startWithKeypadLock();

    await resident.grantAccess(lock);

    expect(await fetchPinStatus()).toBe('active');
  });

  it('is pending while the lock does not answer', async () => {
    const { resident, lock, fetchPinStatus } = await startWithKeypadLock();
    lock.behavior = 'never_respond';

    await resident.grantAccess(lock);

    expect(await fetchPinStatus()).toBe('pending');
  });

  it('is retried when the lock did not answer', async () => {
    const { api, resident, lock, fetchPinStatus } = await startWithKeypadLock();
    lock.behavior = 'never_respond';
    await resident.grantAccess(lock);
    lock.behavior = 'respond';

    await api.advanceTime(RETRY_DELAY_MS);

    expect(await fetchPinStatus()).toBe('active');
  });

  it('skips a slot that holds a code of someone else', async () => {
    const { resident, lock, getSlots } = await startWithKeypadLock();
    lock.pinsBySlot.set(10, '9999');

    await resident.grantAccess(lock, { pin: '1357' });

    expect(getSlots()).toEqual({ 10: '9999', 11: '1357' });
  });

  it.each([
    [HOUR_MS - 1, 0],
    [HOUR_MS, 1],
    [2 * HOUR_MS + 1, 0],
  ])(
    'for a window from 1 to 2 hours leaves, after %i ms, %i PINs',
    async (elapsedMs, expectedCount) => {
      const { api, resident, lock } = await startWithKeypadLock();
      const now = api.clock.now();
      await resident.grantAccess(lock, { validFrom: now + HOUR_MS, validTo: now + 2 * HOUR_MS });

      await api.advanceTime(elapsedMs);

      expect(lock.pinsBySlot.size).toBe(expectedCount);
    },
  );

  it('replaces a changed PIN', async () => {
    const { resident, lock } = await startWithKeypadLock();
    await resident.grantAccess(lock, { pin: '1111' });

    await resident.grantAccess(lock, { pin: '2222' });

    expect([...lock.pinsBySlot.values()]).toEqual(['2222']);
  });

  it('does not confirm a changed PIN from the slot of the old one', async () => {
    const { resident, lock, fetchPinStatus } = await startWithKeypadLock();
    await resident.grantAccess(lock, { pin: '1111' });
    lock.rejectsPinWrites = true;

    await resident.grantAccess(lock, { pin: '2222' });

    expect(await fetchPinStatus()).not.toBe('active');
  });

  it.each([
    [2, 'pending'],
    [3, 'failed'],
  ])('after %i rejected writes is %s', async (writeCount, expectedStatus) => {
    const { api, resident, lock, fetchPinStatus } = await startWithKeypadLock();
    lock.rejectsPinWrites = true;
    await resident.grantAccess(lock);

    for (let index = 0; index < writeCount; index += 1) await api.advanceTime(RETRY_DELAY_MS);

    expect(await fetchPinStatus()).toBe(expectedStatus);
  });

  it('is active when the lock applies the write after it answers the read', async () => {
    const { api, resident, lock, fetchPinStatus } = await startWithKeypadLock();
    lock.rejectsPinWrites = true;
    const { pin } = await resident.grantAccess(lock);
    lock.pinsBySlot.set(10, pin);

    await api.advanceTime(RETRY_DELAY_MS);

    expect(await fetchPinStatus()).toBe('active');
  });

  it('is repeated when the lock returns without its codes', async () => {
    const { api, resident, lock, getSlots } = await startWithKeypadLock();
    const { pin } = await resident.grantAccess(lock);
    lock.setOnline(false);
    lock.pinsBySlot.clear();

    lock.setOnline(true);

    await api.waitForIdle();
    expect(getSlots()).toEqual({ 10: pin });
  });
});

describe('deleting a PIN', () => {
  async function revokeWhileHubIsOffline() {
    const context = await startWithKeypadLock();
    await context.resident.grantAccess(context.lock);
    await context.hub.disconnectHub();
    await context.resident.revokeAccess(context.lock);
    return context;
  }

  it('happens when the window closes', async () => {
    const { api, resident, lock, getSlots } = await startWithKeypadLock();
    await resident.grantAccess(lock, { validTo: api.clock.now() + HOUR_MS });

    await api.advanceTime(HOUR_MS + 1);

    expect(getSlots()).toEqual({});
  });

  it('happens at start-up when the window closed while the API was stopped', async () => {
    const { api, resident, lock, getSlots } = await startWithKeypadLock();
    await resident.grantAccess(lock, { validTo: api.clock.now() + HOUR_MS });

    await api.restartServer(() => api.clock.advanceTime(2 * HOUR_MS));

    expect(getSlots()).toEqual({});
  });

  it('stays a pending revocation while the hub is offline', async () => {
    const { listRevocations } = await revokeWhileHubIsOffline();

    expect(await listRevocations()).toMatchObject([{ confirmedBy: 'lock' }]);
  });

  it('completes when the hub returns, also after an API restart', async () => {
    const { api, hub, getSlots, listRevocations } = await revokeWhileHubIsOffline();
    await api.restartServer();

    await hub.connectHub();

    await api.waitForIdle();
    expect({ slots: getSlots(), revocations: await listRevocations() }).toEqual({
      slots: {},
      revocations: [],
    });
  });

  it('is retried until a read confirms it', async () => {
    const { api, resident, lock, getSlots } = await startWithKeypadLock();
    await resident.grantAccess(lock);
    lock.rejectsPinWrites = true;
    await resident.revokeAccess(lock);
    for (let retry = 0; retry < 4; retry += 1) await api.advanceTime(RETRY_DELAY_MS);
    lock.rejectsPinWrites = false;

    await api.advanceTime(RETRY_DELAY_MS);

    expect(getSlots()).toEqual({});
  });

  it('happens for every resident when the lock is unassigned', async () => {
    const { api, unit, resident, lock, getSlots } = await startWithKeypadLock();
    await resident.grantAccess(lock);
    await (await createTestResident(api, unit)).grantAccess(lock, { pin: '550011' });

    await api.platform.delete(`/platform/devices/${lock.id}`).expect(204);

    await api.waitForIdle();
    expect(getSlots()).toEqual({});
  });

  it.each([
    ['an unknown slot status', ['not_supported_2']],
    ['a late answer to an earlier read', ['available', 'enabled']],
  ])('continues after %s', async (_description, statuses) => {
    const { api, resident, lock, getSlots } = await startWithKeypadLock();
    await resident.grantAccess(lock);
    lock.behavior = 'never_respond';
    await resident.revokeAccess(lock);
    lock.behavior = 'respond';
    for (const status of statuses) lock.publishPayload({ users: { 10: { status } } });
    await api.waitForIdle();

    await api.advanceTime(RETRY_DELAY_MS);

    expect(getSlots()).toEqual({});
  });
});

describe("a roommate's PIN", () => {
  const requests = {
    grant: ({ api, resident, lock }, grant) =>
      api.platform.put(`/platform/residents/${resident.id}/lock-access/${lock.id}`).send(grant),
    invitation: ({ api, unit }, grant) =>
      api.platform.post('/platform/invitations').send({
        unitId: unit.id,
        email: 'luis@example.com',
        displayName: 'Luis',
        lockAccess: [grant],
      }),
  };

  it.each([
    ['grant', 'accepted', createTestResident],
    ['grant', 'pending', createTestInvitation],
    ['invitation', 'accepted', createTestResident],
    ['invitation', 'pending', createTestInvitation],
  ])(
    'is refused in a new %s while their invitation is %s',
    async (requestType, _status, createRoommate) => {
      const context = await startWithKeypadLock();
      const grant = context.unit.createLockGrant(context.lock, { pin: '1111' });
      await createRoommate(context.api, context.unit, { lockAccess: [grant] });

      const response = await requests[requestType](context, grant);

      expect(response.body).toMatchObject({
        statusCode: 409,
        message: expect.stringMatching(/^pin:/),
      });
    },
  );
});
