import { DAY_MS, HOUR_MS } from '@casita/contracts';
import { LockStateCode } from '@casita/nuki';
import { screen } from '@testing-library/react-native';
import { backend } from './support/backend';
import { openLockScreen, pressControl, waitForValue } from './support/interactions';
import { START_TIME_MS, startSignedIn } from './support/test-phone';

const NEARBY_UNLOCK = 'Nearby Unlock: Front door';

const fetchBoltCode = async () => (await backend.getDeviceState('nukiLock')).state;

async function startOfflineAtDoor(options = {}) {
  const context = await startSignedIn(['nukiLock'], options);
  await context.phone.setNetwork(false);
  return context;
}

describe('acceptance check 6: unlock with the phone offline', () => {
  it('opens the lock from the Lock screen', async () => {
    await startOfflineAtDoor();
    await openLockScreen('Front door');

    await pressControl(NEARBY_UNLOCK);

    expect(await screen.findByText('Unlocked')).toBeOnTheScreen();
    expect(await fetchBoltCode()).toBe(LockStateCode.unlocked);
  });

  it('opens the lock in one tap from Home after a cold start', async () => {
    const { phone } = await startOfflineAtDoor();
    await phone.waitForStoredText('Front door');
    await phone.relaunchApp();

    await pressControl(NEARBY_UNLOCK);

    expect(await screen.findByText('Unlocked')).toBeOnTheScreen();
    expect(await fetchBoltCode()).toBe(LockStateCode.unlocked);
  });
});

describe('acceptance check 7: inactive lock access', () => {
  const expiredGrant = { validFrom: START_TIME_MS - 9 * DAY_MS, validTo: START_TIME_MS - DAY_MS };

  it.each([
    ['expired', expiredGrant],
    ['not yet active', { validFrom: START_TIME_MS + DAY_MS }],
  ])('leaves no lock action enabled when it is %s', async (_status, grant) => {
    await startSignedIn(['nukiLock'], { grant });

    await openLockScreen('Front door');

    expect(screen.getAllByRole('button', { name: /: Front door/, disabled: true })).toHaveLength(3);
    expect(
      screen.queryAllByRole('button', { name: /: Front door|Reveal/, disabled: false }),
    ).toHaveLength(0);
  });

  it("shows the dates in the unit's timezone", async () => {
    await startSignedIn(['nukiLock'], { grant: expiredGrant });

    await openLockScreen('Front door');

    expect(
      screen.getByText(/From Feb 20, 2027, 12:00\sPM to Feb 28, 2027, 12:00\sPM/),
    ).toBeOnTheScreen();
  });

  it('disables Nearby when the window closes while the phone is offline', async () => {
    const { phone } = await startOfflineAtDoor({ grant: { validTo: START_TIME_MS + HOUR_MS } });

    await phone.advanceTime(HOUR_MS + 1);

    expect(screen.getByRole('button', { name: NEARBY_UNLOCK })).toBeDisabled();
  });
});

describe('a failed Nearby action', () => {
  it.each([
    ['Allow Bluetooth for Casita', (phone) => phone.setConditions({ isBluetoothPermitted: false })],
    ['Turn on Bluetooth', (phone) => phone.setConditions({ isBluetoothOn: false })],
    ['Access refused', () => backend.removeNukiAuthorizations()],
    ['The bolt is blocked', () => backend.configureDevice('nukiLock', { isJammed: true })],
  ])('shows "%s" and leaves no connection open', async (expectedGuidance, causeFailure) => {
    const { phone } = await startOfflineAtDoor();
    await causeFailure(phone);

    await pressControl(NEARBY_UNLOCK);

    expect(await screen.findByText(expectedGuidance)).toBeOnTheScreen();
    await waitForValue(backend.countBluetoothConnections, 0);
  });

  it('shows "Move closer to the door" after 10 s out of range', async () => {
    const { phone } = await startOfflineAtDoor();
    await phone.setConditions({ isNearDoor: false });
    await pressControl(NEARBY_UNLOCK);
    await phone.advanceTime(9999);
    await screen.findByText('Looking for the lock…');

    await phone.advanceTime(1);

    expect(await screen.findByText('Move closer to the door')).toBeOnTheScreen();
  });

  it.each(['Connection to the lock was lost', 'Unknown'])(
    'shows "%s" when the lock stops answering',
    async (expectedText) => {
      const { phone } = await startOfflineAtDoor();
      await backend.configureDevice('nukiLock', { behavior: 'never_respond' });
      await pressControl(NEARBY_UNLOCK);
      await screen.findByText('Unlocking…');

      await phone.advanceTime(20_000);

      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    },
  );
});

describe('the lock state', () => {
  it("follows the server's newer report after a Nearby action", async () => {
    const { phone } = await startOfflineAtDoor();
    await pressControl(NEARBY_UNLOCK);
    await screen.findByText('Unlocked');
    await phone.advanceTime(1000);
    await backend.callDevice('nukiLock', 'operateManually', 'lock');

    await phone.setNetwork(true);

    expect(await screen.findByText('Locked')).toBeOnTheScreen();
  });

  it('is shown with the battery and the end of access', async () => {
    await startSignedIn(['nukiLock']);

    await openLockScreen('Front door');

    expect(screen.getByText('Battery 82% · Access until Feb 29, 2028')).toBeOnTheScreen();
  });

  it('does not prevent Nearby Lock when it is outdated', async () => {
    await startOfflineAtDoor();
    await backend.callDevice('nukiLock', 'operateManually', 'unlock');
    await openLockScreen('Front door');

    await pressControl('Nearby Lock: Front door');

    await waitForValue(fetchBoltCode, LockStateCode.locked);
  });

  it('offers Nearby Unlock on Home while the hub is offline', async () => {
    await startSignedIn(['nukiLock']);

    await backend.setHubOnline(false);

    expect(await screen.findByRole('button', { name: NEARBY_UNLOCK })).toBeEnabled();
  });
});

describe('remote operation', () => {
  it('unlocks after confirmation', async () => {
    await startSignedIn(['nukiLock']);
    await pressControl('Unlock: Front door');

    await pressControl('Yes, unlock');

    expect(await screen.findByText('Unlocked')).toBeOnTheScreen();
  });

  it('does not unlock when the confirmation is cancelled', async () => {
    const { phone } = await startSignedIn(['nukiLock']);
    await pressControl('Unlock: Front door');

    await pressControl('Cancel');

    await phone.waitForResponses();
    expect(await fetchBoltCode()).toBe(LockStateCode.locked);
  });

  it('locks in one tap', async () => {
    await startSignedIn(['zigbeeLock']);
    await backend.callDevice('zigbeeLock', 'operateManually', 'unlock');

    await pressControl('Lock: Patio door');

    expect(await screen.findByText('Locked')).toBeOnTheScreen();
  });
});
