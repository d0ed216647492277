import { SECOND_MS } from '@casita/contracts';
import { RESPONSE_DELAY_MS } from '@casita/simulators';
import { describe, expect, it } from 'vitest';
import { startOccupiedUnit } from '../../test/test-resident';

describe.each(['zigbeeLock', 'nukiLock'] as const)('%s commands', (lockKey) => {
  async function startWithLock() {
    const context = await startOccupiedUnit(lockKey);
    return { ...context, lock: context[lockKey], now: context.api.clock.now() };
  }

  it('unlocks inside the access window', async () => {
    const { resident, lock } = await startWithLock();
    await resident.grantAccess(lock);

    await resident.runCommand(lock, 'set_lock', { locked: false });

    expect((await resident.fetchDevice(lock)).state).toMatchObject({
      lockState: 'unlocked',
      pending: false,
    });
  });

  it('returns 403 without a grant', async () => {
    const { resident, lock } = await startWithLock();

    const response = await resident.postCommand(lock, 'set_lock', { locked: false });

    expect(response.body).toMatchObject({ statusCode: 403, code: 'lock_access_inactive' });
  });

  it.each([
    [1, 1000, 403],
    [0, 1000, 202],
    [-1000, 0, 202],
    [-1000, -1, 403],
  ])(
    'with a window from %i to %i ms returns %i',
    async (startOffset, endOffset, expectedStatus) => {
      const { resident, lock, now } = await startWithLock();
      await resident.grantAccess(lock, { validFrom: now + startOffset, validTo: now + endOffset });

      const response = await resident.postCommand(lock, 'set_lock', { locked: false });

      expect(response.status).toBe(expectedStatus);
    },
  );

  it('reports a blocked bolt as unknown and jammed', async () => {
    const { resident, lock } = await startWithLock();
    await resident.grantAccess(lock);
    lock.isJammed = true;

    await resident.runCommand(lock, 'set_lock', { locked: true });

    expect((await resident.fetchDevice(lock)).state).toMatchObject({
      lockState: 'unknown',
      jammed: true,
    });
  });
});

describe('overlapping Nuki commands', () => {
  async function startOverlappingCommands() {
    const context = await startOccupiedUnit('nukiLock');
    const { resident, nukiLock } = context;
    await resident.grantAccess(nukiLock);
    nukiLock.behavior = 'respond_after_delay';
    await resident.runCommand(nukiLock, 'set_lock', { locked: true });
    const secondCommand = await resident.runCommand(nukiLock, 'set_lock', { locked: false });
    nukiLock.behavior = 'respond';
    return { ...context, secondCommand };
  }

  it('holds the second command while the first has no result', async () => {
    const { hub } = await startOverlappingCommands();

    expect(hub.receivedCommands.map(({ payload }) => payload)).toEqual(['2']);
  });

  it('sends the second command after the result of the first', async () => {
    const { api, resident, secondCommand } = await startOverlappingCommands();

    await api.advanceTime(RESPONSE_DELAY_MS);

    expect((await resident.fetchCommand(secondCommand.id)).status).toBe('confirmed');
  });

  it('drops the second command when access is revoked meanwhile', async () => {
    const { api, resident, nukiLock } = await startOverlappingCommands();
    await resident.revokeAccess(nukiLock);

    await api.advanceTime(RESPONSE_DELAY_MS);

    expect((await resident.fetchDevice(nukiLock)).state.lockState).toBe('locked');
  });

  it('sends the second command after 5 s when the first has no result', async () => {
    const { api, resident, nukiLock } = await startOccupiedUnit('nukiLock');
    await resident.grantAccess(nukiLock);
    nukiLock.behavior = 'never_respond';
    await resident.runCommand(nukiLock, 'set_lock', { locked: true });
    const secondCommand = await resident.runCommand(nukiLock, 'set_lock', { locked: false });
    nukiLock.behavior = 'respond';

    await api.advanceTime(5 * SECOND_MS);

    expect((await resident.fetchCommand(secondCommand.id)).status).toBe('confirmed');
  });
});

describe('a Lock command to a locked Nuki lock', () => {
  it.each([
    ['a state that the bridge resends', 'state', '1', 'sent'],
    ['a successful result', 'commandResponse', '0', 'confirmed'],
  ])('after %s (%s %s) is %s', async (_description, topicName, payload, expectedStatus) => {
    const { hub, resident, nukiLock } = await startOccupiedUnit('nukiLock');
    await resident.grantAccess(nukiLock);
    nukiLock.behavior = 'never_respond';
    const command = await resident.runCommand(nukiLock, 'set_lock', { locked: true });

    hub.publishReport(`nuki/${nukiLock.hardwareId}/${topicName}`, payload);

    expect((await resident.fetchCommand(command.id)).status).toBe(expectedStatus);
  });
});
