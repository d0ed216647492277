import { HOUR_MS } from '@casita/contracts';
import { QueryClientProvider } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';
import { backend } from './support/backend';
import {
  enterText,
  openLockScreen,
  pressControl,
  waitForAbsence,
  waitForValue,
} from './support/interactions';
import { RESIDENT_PIN, startSignedIn } from './support/test-phone';

const REVEAL_BUTTON = 'Reveal: Your PIN';

async function openKeypadLock() {
  const context = await startSignedIn(['zigbeeLock', 'nukiLock']);
  await openLockScreen('Patio door');
  return context;
}

async function revealPin() {
  const context = await openKeypadLock();
  await pressControl(REVEAL_BUTTON);
  await screen.findByText(RESIDENT_PIN);
  return context;
}

async function createGuestPin() {
  const context = await openKeypadLock();
  await pressControl('Add a guest PIN');
  await enterText("Guest's name", 'Marta');
  await pressControl('Create PIN');
  await screen.findByText('Ready');
  await pressControl('Share');
  const [guestPin] = (await context.phone.waitForNotification()).message.match(/\d{8}/);
  await context.phone.tapNotification();
  return { ...context, guestPin };
}

describe('acceptance check 8: PIN reveal', () => {
  it.each([
    [29_999, 1],
    [30_000, 0],
  ])('after %i ms shows the PIN %i times', async (elapsedMs, expectedCount) => {
    const { phone } = await revealPin();

    await phone.advanceTime(elapsedMs);

    expect(screen.queryAllByText(RESIDENT_PIN)).toHaveLength(expectedCount);
  });

  it.each([
    ['failed', /couldn't confirm it's you/],
    ['no_passcode', /Set a passcode on this phone/],
  ])('stays hidden after the biometric result %s', async (result, expectedMessage) => {
    const { phone } = await openKeypadLock();
    jest.spyOn(phone.services.biometrics, 'authenticateUser').mockResolvedValue(result);

    await pressControl(REVEAL_BUTTON);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.queryByText(RESIDENT_PIN)).toBeNull();
  });

  it.each(['inactive', 'background'])('hides when the app becomes %s', async (appState) => {
    const { phone } = await revealPin();

    await phone.setAppState(appState);

    expect(screen.queryByText(RESIDENT_PIN)).toBeNull();
  });

  it('hides when the screen loses focus', async () => {
    await revealPin();

    await pressControl(/Report a problem/);

    expect(screen.queryByText(RESIDENT_PIN, { includeHiddenElements: true })).toBeNull();
  });
});

describe('lock secrets on the phone', () => {
  it('are in neither AsyncStorage nor the query cache', async () => {
    const { phone, lockAccess, guestPin } = await createGuestPin();
    await phone.waitForStoredText('Front door');
    const queryClient = screen.UNSAFE_getByType(QueryClientProvider).props.client;
    const cacheEntries = [
      ...queryClient.getQueryCache().getAll(),
      ...queryClient.getMutationCache().getAll(),
    ];

    const plainData =
      (await phone.readPlainStorage()) + JSON.stringify(cacheEntries.map(({ state }) => state));

    expect(plainData).toContain('Marta');
    expect(
      [RESIDENT_PIN, guestPin, lockAccess[1].bleCredential.sharedKey].filter((secret) =>
        plainData.includes(secret),
      ),
    ).toEqual([]);
  });

  async function revokeWhileHubAndPhoneAreOffline() {
    const { phone, residentId, deviceIds } = await startSignedIn(['zigbeeLock']);
    await openLockScreen('Patio door');
    await waitForValue(backend.listKeypadPins, [RESIDENT_PIN]);
    await backend.setHubOnline(false);
    await phone.setNetwork(false);
    await backend.callPlatform(
      'DELETE',
      `/residents/${residentId}/lock-access/${deviceIds.zigbeeLock}`,
    );
    return phone;
  }

  it('are deleted at the first sync after a revocation', async () => {
    const phone = await revokeWhileHubAndPhoneAreOffline();

    await phone.setNetwork(true);

    await waitForAbsence('Your PIN');
    await waitForValue(() => [...phone.secureItems.values()].join().includes(RESIDENT_PIN), false);
  });

  it('stop opening the lock when its hub returns after a revocation', async () => {
    await revokeWhileHubAndPhoneAreOffline();

    await backend.setHubOnline(true);

    await waitForValue(backend.listKeypadPins, []);
  });
});

describe('a guest PIN', () => {
  it('sends a push that names the guest when it opens the lock', async () => {
    const { phone, guestPin } = await createGuestPin();

    await backend.callDevice('zigbeeLock', 'enterPin', guestPin);

    expect((await phone.waitForNotification()).message).toBe(
      'Marta unlocked Patio door with a guest PIN.',
    );
  });

  it('adds a door activity entry that names the guest', async () => {
    const { guestPin } = await createGuestPin();

    await backend.callDevice('zigbeeLock', 'enterPin', guestPin);

    expect(await screen.findByText('Unlocked by Marta')).toBeOnTheScreen();
  });

  async function removeGuestPin() {
    await pressControl('Remove');
    await pressControl('Yes, remove');
  }

  describe.each([
    ['expiry', ({ phone }) => phone.advanceTime(4 * HOUR_MS + 1)],
    ['revocation', removeGuestPin],
    ['move-out', ({ residentId }) => backend.callPlatform('DELETE', `/residents/${residentId}`)],
  ])('after %s', (_cause, endAccess) => {
    it('no longer opens the lock', async () => {
      const context = await createGuestPin();

      await endAccess(context);

      await waitForValue(
        () => backend.callDevice('zigbeeLock', 'enterPin', context.guestPin),
        false,
      );
    });

    it('no longer opens the lock when the API restarted in between', async () => {
      const context = await createGuestPin();
      await backend.restartApi();

      await endAccess(context);

      await waitForValue(
        () => backend.callDevice('zigbeeLock', 'enterPin', context.guestPin),
        false,
      );
    });
  });

  it.each([
    ['Now', 'never_respond', 'Setting up'],
    ['Tomorrow', 'respond', 'Scheduled'],
  ])('that starts %s on a lock set to %s reads "%s"', async (start, behavior, expectedStatus) => {
    await openKeypadLock();
    await backend.configureDevice('zigbeeLock', { behavior });
    await pressControl('Add a guest PIN');
    await enterText("Guest's name", 'Marta');
    await pressControl(start, 'radio');

    await pressControl('Create PIN');

    expect(await screen.findByText(expectedStatus)).toBeOnTheScreen();
  });

  it('is not offered on a lock that the property programs', async () => {
    await startSignedIn(['nukiLock']);

    await openLockScreen('Front door');

    expect(screen.queryByText('Guest PINs')).toBeNull();
  });
});

describe('the Door activity screen', () => {
  it('lists more entries than the Lock screen previews', async () => {
    await openKeypadLock();
    for (const action of ['unlock', 'lock', 'unlock', 'lock'])
      await backend.callDevice('zigbeeLock', 'operateManually', action);

    await pressControl('See all activity');

    await waitForValue(() => screen.getAllByText(/By hand/).length, 4);
  });
});
