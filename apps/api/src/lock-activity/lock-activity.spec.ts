import { COMMAND_TIMEOUT_MS, DAY_MS, MINUTE_MS, toIsoString } from '@casita/contracts';
import { describe, expect, it } from 'vitest';
import { createTestResident, startOccupiedUnit } from '../../test/test-resident';

async function startWithLocks() {
  const context = await startOccupiedUnit('zigbeeLock', 'nukiLock');
  const { api, hub, resident, zigbeeLock, nukiLock } = context;
  await resident.registerPushToken();
  await resident.grantAccess(zigbeeLock, { pin: '482913' });
  await resident.grantAccess(nukiLock);
  zigbeeLock.pinsBySlot.set(3, '999999');
  return {
    ...context,
    async fetchActivity(lock, viewer = resident) {
      await api.waitForIdle();
      return viewer.fetchJson(`/lock/${lock.id}/activity`);
    },
    reportNukiUnlock(lockActionEvent: string) {
      hub.publishReport(`nuki/${nukiLock.hardwareId}/lockActionEvent`, lockActionEvent);
      hub.publishReport(`nuki/${nukiLock.hardwareId}/state`, '3');
    },
  };
}

const unlocks = [
  {
    cause: 'the app on a Zigbee lock',
    lockKey: 'zigbeeLock',
    unlockDoor: ({ resident, zigbeeLock }) =>
      resident.runCommand(zigbeeLock, 'set_lock', { locked: false }),
    expectedEntry: { source: 'app', actorName: 'Ana' },
    expectedPushes: [],
  },
  {
    cause: 'the app on a Nuki lock',
    lockKey: 'nukiLock',
    unlockDoor: ({ resident, nukiLock }) =>
      resident.runCommand(nukiLock, 'set_lock', { locked: false }),
    expectedEntry: { source: 'app', actorName: 'Ana' },
    expectedPushes: [],
  },
  {
    cause: "the resident's PIN",
    lockKey: 'zigbeeLock',
    unlockDoor: ({ zigbeeLock }) => zigbeeLock.enterPin('482913'),
    expectedEntry: { source: 'keypad', actorName: 'Ana' },
    expectedPushes: [],
  },
  {
    cause: "the resident's Bluetooth authorization",
    lockKey: 'nukiLock',
    unlockDoor: ({ reportNukiUnlock }) => reportNukiUnlock('1,0,1,0,0'),
    expectedEntry: { source: 'bluetooth', actorName: 'Ana' },
    expectedPushes: [],
  },
  {
    cause: 'the thumb turn',
    lockKey: 'nukiLock',
    unlockDoor: ({ nukiLock }) => nukiLock.operateManually('unlock'),
    expectedEntry: { source: 'manual', actorName: null },
    expectedPushes: [],
  },
  {
    cause: 'a state report without an operation',
    lockKey: 'zigbeeLock',
    unlockDoor: ({ zigbeeLock }) => zigbeeLock.reportValues({ lock_state: 'unlocked' }),
    expectedEntry: { source: 'unknown', actorName: null },
    expectedPushes: [],
  },
  {
    cause: 'a guest PIN',
    lockKey: 'zigbeeLock',
    unlockDoor: async ({ resident, zigbeeLock }) =>
      zigbeeLock.enterPin((await resident.createGuestPin(zigbeeLock)).pin),
    expectedEntry: { source: 'keypad', actorName: 'Marta' },
    expectedPushes: [{ message: 'Marta unlocked Patio door with a guest PIN.' }],
  },
  {
    cause: "the property's code",
    lockKey: 'zigbeeLock',
    unlockDoor: ({ zigbeeLock }) => zigbeeLock.enterPin('999999'),
    expectedEntry: { source: 'keypad', actorName: null },
    expectedPushes: [{ title: 'Door unlocked' }],
  },
  {
    cause: 'an unknown Bluetooth authorization',
    lockKey: 'nukiLock',
    unlockDoor: ({ reportNukiUnlock }) => reportNukiUnlock('1,0,77,0,0'),
    expectedEntry: { source: 'bluetooth', actorName: null },
    expectedPushes: [{ title: 'Door unlocked' }],
  },
  {
    cause: 'the hub without a command',
    lockKey: 'nukiLock',
    unlockDoor: ({ reportNukiUnlock }) => reportNukiUnlock('1,172,0,0,0'),
    expectedEntry: { source: 'unknown', actorName: null },
    expectedPushes: [{ title: 'Door unlocked remotely' }],
  },
];

describe.each(unlocks)(
  'an unlock by $cause',
  ({ lockKey, unlockDoor, expectedEntry, expectedPushes }) => {
    it(`is one entry with source ${expectedEntry.source}`, async () => {
      const context = await startWithLocks();

      await unlockDoor(context);

      expect(await context.fetchActivity(context[lockKey])).toMatchObject([
        { action: 'unlock', ...expectedEntry },
      ]);
    });

    it(`sends ${expectedPushes.length} pushes`, async () => {
      const context = await startWithLocks();

      await unlockDoor(context);

      expect(await context.resident.listPushes()).toMatchObject(expectedPushes);
    });
  },
);

describe('door activity', () => {
  it('sends a push when a sleeping lock obeys after the timeout', async () => {
    const { api, resident, zigbeeLock } = await startWithLocks();
    zigbeeLock.behavior = 'never_respond';
    await resident.runCommand(zigbeeLock, 'set_lock', { locked: false });
    await api.advanceTime(COMMAND_TIMEOUT_MS);

    zigbeeLock.publishPayload({
      action: 'unlock',
      action_source_name: 'rf',
      lock_state: 'unlocked',
    });

    expect(await resident.listPushTitles()).toEqual(['Door unlocked remotely']);
  });

  it('does not repeat a push after a restart', async () => {
    const { api, resident, zigbeeLock } = await startWithLocks();
    zigbeeLock.enterPin('999999');
    await api.waitForIdle();

    await api.restartServer();

    expect(await resident.listPushes()).toHaveLength(1);
  });

  it('omits a wrong PIN', async () => {
    const { zigbeeLock, fetchActivity } = await startWithLocks();

    zigbeeLock.enterPin('000000');

    expect(await fetchActivity(zigbeeLock)).toEqual([]);
  });

  it('omits a Nuki action whose bolt is blocked', async () => {
    const { nukiLock, fetchActivity } = await startWithLocks();
    nukiLock.isJammed = true;

    nukiLock.operateManually('unlock');

    expect(await fetchActivity(nukiLock)).toEqual([]);
  });

  it('hides entries from before move-in', async () => {
    const { api, unit, zigbeeLock, fetchActivity } = await startWithLocks();
    zigbeeLock.operateManually('unlock');
    await api.waitForIdle();
    await api.advanceTime(1000);

    const newResident = await createTestResident(api, unit);

    expect(await fetchActivity(zigbeeLock, newResident)).toEqual([]);
  });

  it.each([
    [90 * DAY_MS, 1],
    [90 * DAY_MS + 1, 0],
  ])('after %i ms has %i entries', async (elapsedMs, expectedCount) => {
    const { api, zigbeeLock, fetchActivity } = await startWithLocks();
    zigbeeLock.operateManually('unlock');
    await api.waitForIdle();

    await api.advanceTime(elapsedMs);

    expect(await fetchActivity(zigbeeLock)).toHaveLength(expectedCount);
  });

  it('ignores an operation that the hub resends', async () => {
    const { api, resident, zigbeeLock, fetchActivity } = await startWithLocks();
    const operation = {
      action: 'unlock',
      action_source_name: 'rf',
      last_seen: toIsoString(api.clock.now()),
    };
    await resident.runCommand(zigbeeLock, 'set_lock', { locked: false });
    await api.advanceTime(MINUTE_MS);

    zigbeeLock.publishPayload(operation);

    expect(await fetchActivity(zigbeeLock)).toMatchObject([{ source: 'app' }]);
  });

  it('ignores a lock that restarts', async () => {
    const { hub, nukiLock, fetchActivity } = await startWithLocks();

    for (const stateCode of ['253', '1'])
      hub.publishReport(`nuki/${nukiLock.hardwareId}/state`, stateCode);

    expect(await fetchActivity(nukiLock)).toEqual([]);
  });

  it('continues from the entry named by before', async () => {
    const { resident, zigbeeLock, fetchActivity } = await startWithLocks();
    zigbeeLock.operateManually('unlock');
    zigbeeLock.operateManually('lock');
    const [newestEntry, oldestEntry] = await fetchActivity(zigbeeLock);

    const page = await resident.fetchJson(
      `/lock/${zigbeeLock.id}/activity?before=${newestEntry.id}`,
    );

    expect(page).toEqual([oldestEntry]);
  });
});
