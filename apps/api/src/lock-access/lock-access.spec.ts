import { DAY_MS, HOUR_MS } from '@casita/contracts';
import { describe, expect, it } from 'vitest';
import { readStoredBytes } from '../../test/test-api';
import {
  createTestInvitation,
  createTestResident,
  startOccupiedUnit,
} from '../../test/test-resident';

describe('GET /lock/{id}/access', () => {
  it('returns the PIN and Bluetooth credential from the invitation', async () => {
    const { api, unit, nukiLock } = await startOccupiedUnit('nukiLock');
    const grant = unit.createLockGrant(nukiLock, { pin: '004821' });
    const resident = await createTestResident(api, unit, { lockAccess: [grant] });

    const access = await resident.fetchJson(`/lock/${nukiLock.id}/access`);

    expect(access).toEqual({
      ...grant,
      pinStatus: 'external',
      bleCapable: true,
      bleCredential: { ...grant.bleCredential, nukiId: nukiLock.hardwareId },
    });
  });

  it('forbids caching of the response', async () => {
    const { resident, nukiLock } = await startOccupiedUnit('nukiLock');
    await resident.grantAccess(nukiLock);

    const response = await resident.http.get(`/lock/${nukiLock.id}/access`);

    expect(response.headers['cache-control']).toBe('no-store');
  });

  it.each([
    ['before', 'validFrom', HOUR_MS],
    ['after', 'validTo', -HOUR_MS],
  ])('withholds the secrets %s the window', async (_position, boundName, offsetMs) => {
    const { api, resident, nukiLock } = await startOccupiedUnit('nukiLock');
    await resident.grantAccess(nukiLock, { [boundName]: api.clock.now() + offsetMs });

    const access = await resident.fetchJson(`/lock/${nukiLock.id}/access`);

    expect(access).toMatchObject({ pin: null, bleCredential: null });
  });

  it('returns 404 after revocation', async () => {
    const { resident, nukiLock } = await startOccupiedUnit('nukiLock');
    await resident.grantAccess(nukiLock);

    await resident.revokeAccess(nukiLock);

    expect((await resident.http.get(`/lock/${nukiLock.id}/access`)).status).toBe(404);
  });

  it('returns 404 when an invitation from before the revocation is accepted', async () => {
    const { api, unit, resident, nukiLock } = await startOccupiedUnit('nukiLock');
    const grant = await resident.grantAccess(nukiLock);
    const { email, code } = await createTestInvitation(api, unit, {
      email: resident.email,
      lockAccess: [grant],
    });
    await resident.revokeAccess(nukiLock);

    await api.anonymous.post('/auth/sign-in').send({ email, invitationCode: code }).expect(200);

    expect((await resident.http.get(`/lock/${nukiLock.id}/access`)).status).toBe(404);
  });
});

describe('lock secrets', () => {
  it('appear in neither the database files nor the logs', async () => {
    const { api, unit, nukiLock, zigbeeLock } = await startOccupiedUnit('nukiLock', 'zigbeeLock');
    const pin = '73519046';
    const lockAccess = [
      unit.createLockGrant(nukiLock, { pin }),
      unit.createLockGrant(zigbeeLock, { pin }),
    ];
    const sharedKey = Buffer.from(lockAccess[0].bleCredential.sharedKey, 'hex');
    // A refused write makes the hub log the PIN.
    zigbeeLock.behavior = 'refuse';
    const resident = await createTestResident(api, unit, { lockAccess });
    await resident.fetchJson(`/lock/${nukiLock.id}/access`);
    await api.waitForIdle();

    const storedBytes = readStoredBytes(api);

    const secrets = [
      pin,
      sharedKey.toString('hex'),
      sharedKey.toString('base64'),
      sharedKey.toString('latin1'),
    ];
    expect(secrets.filter((secret) => storedBytes.includes(secret))).toEqual([]);
  });
});

describe('pending revocations of a Nuki lock', () => {
  async function startWithNukiGrant() {
    const { api, unit, resident, nukiLock } = await startOccupiedUnit('nukiLock');
    const grant = await resident.grantAccess(nukiLock);
    return {
      api,
      grant,
      revokeAccess: () => resident.revokeAccess(nukiLock),
      changeGrant: (fields) =>
        api.platform
          .put(`/platform/residents/${resident.id}/lock-access/${nukiLock.id}`)
          .send({ ...grant, ...fields })
          .expect(200),
      listRevocations: async () => (await api.platformClient.getUnit(unit.id)).pendingRevocations,
    };
  }

  it('name the authorization that the property must remove', async () => {
    const { grant, revokeAccess, listRevocations } = await startWithNukiGrant();

    await revokeAccess();

    expect(await listRevocations()).toMatchObject([
      { confirmedBy: 'property', authorizationId: grant.bleCredential.authorizationId },
    ]);
  });

  it('end when the property confirms', async () => {
    const { api, revokeAccess, listRevocations } = await startWithNukiGrant();
    await revokeAccess();
    const [revocation] = await listRevocations();

    await api.platform.delete(`/platform/pending-revocations/${revocation.id}`);

    expect(await listRevocations()).toEqual([]);
  });

  it('include an authorization that a new grant replaces', async () => {
    const { grant, changeGrant, listRevocations } = await startWithNukiGrant();

    await changeGrant({ bleCredential: { ...grant.bleCredential, authorizationId: 99 } });

    expect(await listRevocations()).toMatchObject([
      { authorizationId: grant.bleCredential.authorizationId },
    ]);
  });

  it.each([
    [DAY_MS - 1, 0],
    [DAY_MS, 1],
  ])(
    'have, %i ms after a grant is shortened to one day, a count of %i',
    async (elapsedMs, expectedCount) => {
      const { api, changeGrant, listRevocations } = await startWithNukiGrant();
      await changeGrant({ validTo: new Date(api.clock.now() + DAY_MS) });

      await api.advanceTime(elapsedMs);

      expect(await listRevocations()).toHaveLength(expectedCount);
    },
  );

  it('do not include a grant that is only extended', async () => {
    const { api, changeGrant, listRevocations } = await startWithNukiGrant();

    await changeGrant({ validTo: new Date(api.clock.now() + 700 * DAY_MS) });

    expect(await listRevocations()).toEqual([]);
  });
});
