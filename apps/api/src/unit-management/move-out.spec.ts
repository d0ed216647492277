import { describe, expect, it } from 'vitest';
import {
  createTestInvitation,
  createTestResident,
  startOccupiedUnit,
} from '../../test/test-resident';

describe('move-out', () => {
  it('closes the socket with 4403', async () => {
    const { resident } = await startOccupiedUnit();
    const socket = await resident.subscribeSocket();

    await resident.moveOut();

    expect(await socket.waitForCloseCode()).toBe(4403);
  });

  it('removes the PIN from the lock', async () => {
    const { resident, zigbeeLock } = await startOccupiedUnit('zigbeeLock');
    const { pin } = await resident.grantAccess(zigbeeLock);

    await resident.moveOut();

    expect(zigbeeLock.enterPin(pin)).toBe(false);
  });

  it("leaves a roommate's PIN in the lock", async () => {
    const { api, unit, resident, zigbeeLock } = await startOccupiedUnit('zigbeeLock');
    await resident.grantAccess(zigbeeLock);
    await (await createTestResident(api, unit)).grantAccess(zigbeeLock, { pin: '550011' });

    await resident.moveOut();

    expect(zigbeeLock.enterPin('550011')).toBe(true);
  });

  it('revokes a second invitation that is still pending', async () => {
    const { api, unit, resident } = await startOccupiedUnit();
    const { email, code } = await createTestInvitation(api, unit, { email: resident.email });

    await resident.moveOut();

    expect(
      (await api.anonymous.post('/auth/sign-in').send({ email, invitationCode: code })).status,
    ).toBe(401);
  });

  it('lets the same address join another unit', async () => {
    const { api, resident } = await startOccupiedUnit();
    const otherUnit = await api.createUnit();
    await resident.moveOut();

    const newTenancy = await createTestResident(api, otherUnit, { email: resident.email });

    expect((await newTenancy.fetchJson('/unit')).id).toBe(otherUnit.id);
  });

  it('keeps the old token invalid after the address returns to the unit', async () => {
    const { api, unit, resident } = await startOccupiedUnit();
    await resident.moveOut();

    await createTestResident(api, unit, { email: resident.email });

    expect((await resident.http.get('/me')).body.code).toBe('unit_assignment_ended');
  });
});
