import { MINUTE_MS } from '@casita/contracts';
import { palettes } from '@casita/ui';
import { fireEventAsync, screen, within } from '@testing-library/react-native';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { backend } from './support/backend';
import { openTab, pressControl, waitForAbsence, waitForValue } from './support/interactions';
import { startSignedIn } from './support/test-phone';

jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));

const findUnitHeading = () => screen.findByRole('heading', { name: 'Unit 4B' });

describe('acceptance check 11: Spanish and dark theme', () => {
  /** It is 20:00 in the unit and 13:00 on the phone. */
  async function launchInSpanishAtNight() {
    const { phone } = await startSignedIn(['thermostat', 'nukiLock', 'dimmer', 'flood'], {
      startTime: '2027-03-01T20:00:00-08:00',
    });
    await phone.waitForStoredText('America/Los_Angeles');
    await phone.quitApp();
    jest.spyOn(phone.services.phone, 'getLanguageTag').mockReturnValue('es-MX');
    setBackgroundColorAsync.mockClear();
    await phone.launchApp();
    await screen.findByText('En línea');
  }

  it('shows every label of Home in Spanish', async () => {
    await launchInSpanishAtNight();

    const visibleTexts = screen.getAllByText(/\p{L}/u).map((element) => element.props.children);

    expect(visibleTexts.join('|')).toBe(
      [
        'Alder Court|En línea|Unit 4B',
        'Clima|Thermostat · Frío',
        'Acceso|Front door|Con seguro|Abrir',
        'Luces y enchufes|Living room|Apagado',
        'Sensores|Seco|Under the sink|Fuga de agua',
        'Inicio|Sensores|Soporte|Ajustes',
      ].join('|'),
    );
  });

  it('uses the dark theme', async () => {
    await launchInSpanishAtNight();

    expect(await findUnitHeading()).toHaveStyle({ color: palettes.dark.text });
  });

  it('never applies the light theme during launch', async () => {
    await launchInSpanishAtNight();

    expect(setBackgroundColorAsync.mock.calls).toEqual([[palettes.dark.background]]);
  });
});

describe('display settings', () => {
  it('turn dark at 19:00 while the app is open', async () => {
    const { phone } = await startSignedIn([], { startTime: '2027-03-01T18:59:00-08:00' });

    await phone.advanceTime(MINUTE_MS);

    expect(await findUnitHeading()).toHaveStyle({ color: palettes.dark.text });
  });

  it.each([
    ['Light', '2027-03-01T22:00:00-08:00', 'light'],
    ['System', '2027-03-01T22:00:00-08:00', 'light'],
    ['Dark', '2027-03-01T12:00:00-08:00', 'dark'],
  ])(
    'with the theme %s at %s on a light phone are %s',
    async (themeName, startTime, expectedScheme) => {
      await startSignedIn([], { startTime });
      await openTab('Settings');

      await fireEventAsync.press(
        within(screen.getByLabelText('Theme')).getByRole('radio', { name: themeName }),
      );

      expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
        color: palettes[expectedScheme].text,
      });
    },
  );

  it('are followed by the app version', async () => {
    await startSignedIn();

    await openTab('Settings');

    expect(screen.getByText('Casita version 1.0.0-dev')).toBeOnTheScreen();
  });

  async function selectSpanishOffline() {
    const { phone } = await startSignedIn();
    await phone.setNetwork(false);
    await openTab('Settings');
    await pressControl('Español', 'radio');
    return phone;
  }

  it('apply at once without a network', async () => {
    await selectSpanishOffline();

    expect(screen.getByRole('heading', { name: 'Ajustes' })).toBeOnTheScreen();
  });

  it('reach the server after a restart, once the network returns', async () => {
    const phone = await selectSpanishOffline();
    await phone.relaunchApp();
    await screen.findByText('Sin actualizar');

    await phone.setNetwork(true);

    await waitForValue(async () => (await phone.callApi('GET', '/me')).locale, 'es');
  });

  it('follow a change on another phone', async () => {
    const { phone } = await startSignedIn();

    await phone.callApi('PUT', '/me/prefs', { locale: 'es' });

    expect(await screen.findByText('En línea')).toBeOnTheScreen();
  });
});

describe('notification settings', () => {
  async function openSettings() {
    const context = await startSignedIn();
    await openTab('Settings');
    return context;
  }

  it('save a muted type on the server', async () => {
    const { phone } = await openSettings();

    await pressControl('Water leak', 'switch');

    await screen.findByRole('switch', { name: 'Water leak', checked: false });
    expect((await phone.callApi('GET', '/me')).notifications.flood).toBe(false);
  });

  it('do not move a toggle before the server answers', async () => {
    await openSettings();
    await backend.setPhoneLinkState('stalled');

    await pressControl('Water leak', 'switch');

    expect(screen.getByRole('switch', { name: 'Water leak' })).toBeChecked();
  });

  it.each(['Smoke', 'Carbon monoxide'])('do not let %s be muted', async (name) => {
    await openSettings();

    expect(screen.getByRole('switch', { name, checked: true })).toBeDisabled();
  });

  it('are disabled offline', async () => {
    const { phone } = await openSettings();

    await phone.setNetwork(false);

    expect(screen.getByRole('switch', { name: 'Water leak' })).toBeDisabled();
  });

  it('send a test alert to this phone', async () => {
    const { phone } = await openSettings();

    await pressControl('Send a test alert');

    expect((await phone.waitForNotification()).title).toBe('Test alert');
  });
});

describe('Signed-in phones', () => {
  it('signs a lost phone out', async () => {
    const { phone, email } = await startSignedIn();
    const { code } = await backend.inviteResident({ email });
    const lostPhone = await phone.callApi('POST', '/auth/sign-in', {
      email,
      invitationCode: code,
      phoneName: 'Pixel 9',
    });
    await openTab('Settings');
    await pressControl(/Signed-in phones/);
    await pressControl('Sign out: Pixel 9');

    await pressControl('Yes, sign out');

    await waitForAbsence('Pixel 9');
    expect(await phone.callApi('GET', '/me', undefined, lostPhone.token)).toMatchObject({
      statusCode: 401,
    });
  });
});
