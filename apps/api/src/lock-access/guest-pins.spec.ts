import { DAY_MS, HOUR_MS, toIsoString } from '@casita/contracts';
import { describe, expect, it } from 'vitest';
import { createTestResident, startOccupiedUnit } from '../../test/test-resident';

async function startWithAccess() {
  const context = await startOccupiedUnit('zigbeeLock', 'nukiLock');
  const grant = await context.resident.grantAccess(context.zigbeeLock, {
    validTo: context.api.clock.now() + DAY_MS,
  });
  return {
    ...context,
    grant,
    lock: context.zigbeeLock,
    path: `/lock/${context.zigbeeLock.id}/guest-pins`,
  };
}

describe('a guest PIN', () => {
  it('opens the lock inside its window', async () => {
    const { resident, lock } = await startWithAccess();

    const { pin } = await resident.createGuestPin(lock);

    expect(lock.enterPin(pin)).toBe(true);
  });

  it("has as many digits as the resident's PIN", async () => {
    const { resident, lock, grant } = await startWithAccess();

    expect((await resident.createGuestPin(lock)).pin).toHaveLength(grant.pin.length);
  });

  it('is pending until the lock confirms it', async () => {
    const { resident, lock, path } = await startWithAccess();
    lock.behavior = 'never_respond';

    await resident.createGuestPin(lock);

    expect(await resident.fetchJson(path)).toMatchObject([{ pinStatus: 'pending' }]);
  });

  it.each([
    ['expiry', ({ api }) => api.advanceTime(4 * HOUR_MS + 1)],
    [
      'its revocation',
      ({ resident, path }, guestPin) => resident.http.delete(`${path}/${guestPin.id}`),
    ],
    ["revocation of the resident's access", ({ resident, lock }) => resident.revokeAccess(lock)],
    [
      "the resident's access is ended early",
      ({ api, resident, lock }) => resident.grantAccess(lock, { validTo: api.clock.now() - 1 }),
    ],
    ['move-out', ({ resident }) => resident.moveOut()],
  ])('does not open the lock after %s', async (_cause, endAccess) => {
    const context = await startWithAccess();
    const guestPin = await context.resident.createGuestPin(context.lock);

    await endAccess(context, guestPin);

    await context.api.waitForIdle();
    expect(context.lock.enterPin(guestPin.pin)).toBe(false);
  });

  it("ends no later than the resident's access", async () => {
    const { api, resident, lock, grant } = await startWithAccess();

    const guestPin = await resident.createGuestPin(lock, {
      validTo: toIsoString(api.clock.now() + 7 * DAY_MS),
    });

    expect(guestPin.validTo).toBe(grant.validTo);
  });

  it('is limited to 5 per resident', async () => {
    const { resident, lock } = await startWithAccess();
    for (let index = 0; index < 5; index += 1) await resident.createGuestPin(lock);

    expect((await resident.postGuestPin(lock)).body.code).toBe('guest_pin_limit_reached');
  });

  it('is refused on a lock that the property programs', async () => {
    const { resident, nukiLock } = await startWithAccess();
    await resident.grantAccess(nukiLock);

    expect((await resident.postGuestPin(nukiLock)).body.code).toBe('guest_pins_unsupported');
  });

  it('is not listed for a roommate', async () => {
    const { api, unit, resident, lock, path } = await startWithAccess();
    await resident.createGuestPin(lock);

    const roommate = await createTestResident(api, unit);

    expect(await roommate.fetchJson(path)).toEqual([]);
  });

  it.each([
    [HOUR_MS - 1, false],
    [HOUR_MS, true],
  ])('that starts in one hour is, after %i ms, accepted: %s', async (elapsedMs, isAccepted) => {
    const { api, resident, lock } = await startWithAccess();
    const { pin } = await resident.createGuestPin(lock, {
      validFrom: toIsoString(api.clock.now() + HOUR_MS),
    });

    await api.advanceTime(elapsedMs);

    expect(lock.enterPin(pin)).toBe(isAccepted);
  });
});
