import { DAY_MS, toIsoString } from '@casita/contracts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { backend } from './support/backend';
import { enterText, openTab, pressControl, waitForValue } from './support/interactions';
import { createTestPhone, startSignedIn } from './support/test-phone';

async function launchWithInvitation(getFields = (_nowMs: number) => ({})) {
  const phone = await createTestPhone();
  const invitation = await backend.inviteResident(getFields(phone.clock.now()));
  await phone.launchApp();
  return { phone, invitation };
}

async function signOut() {
  await openTab('Settings');
  await pressControl('Sign out');
  await pressControl('Yes, sign out');
  await screen.findByText('I have an invitation');
}

describe('acceptance check 1: invitation sign-in', () => {
  it('opens Home with the unit name and the empty message', async () => {
    const { phone, invitation } = await launchWithInvitation();

    await phone.acceptInvitation(invitation);

    expect(await screen.findByRole('heading', { name: 'Unit 4B' })).toBeOnTheScreen();
    expect(
      await screen.findByText('No devices assigned yet — your property will add them.'),
    ).toBeOnTheScreen();
  });

  it('marks the invitation as accepted', async () => {
    const { phone, invitation } = await launchWithInvitation();

    await phone.acceptInvitation({
      code: ` ${invitation.code.toLowerCase()} `,
      email: `${invitation.email.toUpperCase()} `,
    });

    expect(await backend.callPlatform('GET', `/invitations/${invitation.id}`)).toMatchObject({
      status: 'accepted',
    });
  });
});

describe('acceptance check 2: expired invitation', () => {
  async function enterExpiredCode() {
    const { phone, invitation } = await launchWithInvitation((nowMs) => ({
      expiresAt: toIsoString(nowMs - DAY_MS),
    }));
    await phone.enterInvitationCode(invitation.code);
    return phone;
  }

  it('states that it expired and offers no sign-in', async () => {
    await enterExpiredCode();

    expect(await screen.findByText(/This invitation has expired/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Sign in' })).toBeNull();
  });

  it('offers to call the property', async () => {
    const phone = await enterExpiredCode();

    await pressControl('Call your property');

    expect((await phone.waitForNotification()).message).toBe('tel:+15035550142');
  });
});

describe('signing in', () => {
  it('takes the code from a deep link', async () => {
    const phone = await createTestPhone();
    const { code } = await backend.inviteResident({ email: 'ana@example.com' });

    await phone.launchApp(`casita://invitation?code=${code}`);

    expect(await screen.findByText(/was sent to: a•••@example.com/)).toBeOnTheScreen();
  });

  it('shows an error for another address', async () => {
    const { phone, invitation } = await launchWithInvitation();
    await phone.enterInvitationCode(invitation.code);
    await enterText('E-mail', 'other@example.com');

    await pressControl('Sign in');

    expect(await screen.findByText(/That e-mail and code don't match/)).toBeOnTheScreen();
  });

  it('leads from a used invitation to sign-in with an e-mailed code', async () => {
    const { phone, invitation } = await launchWithInvitation();
    await phone.callApi('POST', '/auth/sign-in', {
      email: invitation.email,
      invitationCode: invitation.code,
    });
    await phone.enterInvitationCode(invitation.code);
    await pressControl('Sign in');
    await enterText('E-mail', invitation.email);
    await pressControl('E-mail me a code');
    await waitForValue(async () => (await backend.listMailCodes(invitation.email)).length, 2);
    await enterText('Sign-in code', (await backend.listMailCodes(invitation.email))[1]);

    await pressControl('Sign in');

    expect(await screen.findByRole('heading', { name: 'Unit 4B' })).toBeOnTheScreen();
  });

  it('shows the date before move-in', async () => {
    const { phone, invitation } = await launchWithInvitation((nowMs) => ({
      moveInAt: toIsoString(nowMs + 3 * DAY_MS),
    }));

    await phone.acceptInvitation(invitation);

    expect(await screen.findByText('You move in on Mar 4, 2027')).toBeOnTheScreen();
  });
});

describe('ending a session', () => {
  it('deletes every cache and secret at sign-out', async () => {
    const { phone } = await startSignedIn(['nukiLock']);
    await phone.waitForStoredText('Front door');

    await signOut();

    await waitForValue(
      async () => [await phone.readPlainStorage(), ...phone.secureItems.keys()],
      [''],
    );
  });

  it('keeps only the token after an offline sign-out', async () => {
    const { phone } = await startSignedIn(['nukiLock']);
    const { sessionToken } = phone;
    await phone.setNetwork(false);

    await signOut();

    await waitForValue(() => [...phone.secureItems.values()], [JSON.stringify([sessionToken])]);
  });

  it('sends an offline sign-out once the network returns', async () => {
    const { phone } = await startSignedIn();
    await phone.setNetwork(false);
    await signOut();
    await phone.relaunchApp();

    await phone.setNetwork(true);

    await waitForValue(backend.countPushTokens, 0);
  });

  it('shows a notice after move-out', async () => {
    const { residentId } = await startSignedIn();

    await backend.callPlatform('DELETE', `/residents/${residentId}`);

    expect(await screen.findByText(/Your access to this unit has ended/)).toBeOnTheScreen();
  });

  it('shows a notice after the session is revoked', async () => {
    const { phone } = await startSignedIn();

    await phone.callApi('POST', '/auth/sign-out');

    expect(await screen.findByText(/This phone was signed out/)).toBeOnTheScreen();
  });

  it('starts signed out after a reinstall that left the keychain', async () => {
    const { phone } = await startSignedIn();
    await phone.quitApp();
    await AsyncStorage.clear();

    await phone.launchApp();

    expect(await screen.findByText('I have an invitation')).toBeOnTheScreen();
  });

  it('retries the deletion of secrets that failed at sign-out', async () => {
    const { phone } = await startSignedIn(['nukiLock']);
    jest
      .spyOn(phone.services.secureStorage, 'removeItem')
      .mockRejectedValueOnce(new Error('locked'));
    await signOut();

    await phone.setAppState('active');

    await waitForValue(() => phone.secureItems.size, 0);
  });

  it('can sign out when the stored secrets cannot be decrypted', async () => {
    const { phone } = await startSignedIn(['nukiLock']);
    jest.spyOn(phone.services.secureStorage, 'getItem').mockImplementation(async (key) => {
      if (phone.secureItems.has(key)) throw new Error('Could not decrypt the value');
      return null;
    });
    await phone.relaunchApp();

    await pressControl('Sign out');

    expect(await screen.findByText('I have an invitation')).toBeOnTheScreen();
  });

  it('keeps the session when the keychain is locked at launch', async () => {
    const { phone } = await startSignedIn();
    const getItem = jest
      .spyOn(phone.services.secureStorage, 'getItem')
      .mockRejectedValue(new Error('locked'));
    await phone.relaunchApp();
    await screen.findByText('Unlock your phone to continue');
    getItem.mockRestore();

    await phone.setAppState('active');

    expect(await screen.findByRole('heading', { name: 'Unit 4B' })).toBeOnTheScreen();
  });
});
