import { HOUR_MS } from '@casita/contracts';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import * as powerControl from '../../apps/mobile/src/lights/use-power-control';
import { backend } from './support/backend';
import { pressControl } from './support/interactions';
import { createTestPhone, startSignedIn } from './support/test-phone';

describe('Home', () => {
  it('groups the devices by type', async () => {
    await startSignedIn(['smoke', 'outlet', 'nukiLock', 'thermostat']);

    const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);

    expect(headings).toEqual(['Unit 4B', 'Climate', 'Access', 'Lights & Outlets', 'Sensors']);
  });

  it('shows a device as soon as it is assigned', async () => {
    await startSignedIn();

    await backend.assignDevice('outlet');

    expect(await screen.findByText('Coffee maker')).toBeOnTheScreen();
  });

  it('renders one of 50 cards for one state report', async () => {
    const phone = await createTestPhone();
    await backend.addSwitches(49);
    await backend.assignDevice('outlet');
    await phone.launchApp();
    await phone.acceptInvitation(await backend.inviteResident());
    await screen.findByText('Switch 49');
    const usePowerControl = jest.spyOn(powerControl, 'usePowerControl');

    await backend.callDevice('outlet', 'reportValues', { state: 'ON' });

    await screen.findByText('On');
    expect(usePowerControl.mock.calls.map(([device]) => device.name)).toEqual(['Coffee maker']);
  });

  it.each([
    ['device', () => backend.callDevice('outlet', 'setOnline', false), 1],
    ['hub', () => backend.setHubOnline(false), 2],
  ])(
    'disables a control while the %s is offline',
    async (_component, disconnectComponent, badgeCount) => {
      await startSignedIn(['outlet']);

      await disconnectComponent();

      expect(await screen.findByRole('switch', { disabled: true })).toBeOnTheScreen();
      expect(screen.getAllByText('Offline')).toHaveLength(badgeCount);
    },
  );
});

describe('Home without a connection', () => {
  it('is stale, with the time of the last update', async () => {
    const { phone } = await startSignedIn(['outlet']);
    await phone.setNetwork(false);

    await phone.advanceTime(HOUR_MS);

    expect(await screen.findByText('Stale')).toBeOnTheScreen();
    expect(screen.getByText(/Last updated: Today, 12:00\sPM/)).toBeOnTheScreen();
  });

  it('disables the controls', async () => {
    const { phone } = await startSignedIn(['outlet']);

    await phone.setNetwork(false);

    expect(await screen.findByRole('switch', { disabled: true })).toBeOnTheScreen();
  });

  it('shows the cache at a cold start before any request is answered', async () => {
    const { phone } = await startSignedIn(['outlet']);
    await phone.waitForStoredText('Coffee maker');
    await backend.setPhoneLinkState('stalled');

    await phone.relaunchApp();

    expect(await screen.findByText('Coffee maker')).toBeOnTheScreen();
  });

  it.each([
    ['the network returns', (phone) => phone.setConditions({ hasNetwork: true })],
    ['the app returns to the foreground', (phone) => phone.setAppState('active')],
    [
      'the resident pulls to refresh',
      () => fireEventAsync(screen.UNSAFE_getByType(RefreshControl), 'refresh'),
    ],
  ])('fetches a missed change when %s', async (_trigger, triggerReconnect) => {
    const { phone } = await startSignedIn(['outlet']);
    await phone.setNetwork(false);
    await backend.callDevice('outlet', 'reportValues', { state: 'ON' });
    await backend.setPhoneLinkState('up');

    await triggerReconnect(phone);

    expect(await screen.findByRole('switch', { checked: true, disabled: false })).toBeOnTheScreen();
  });
});

describe('the way back to Home', () => {
  it('is offered for an unknown link', async () => {
    const { phone } = await startSignedIn();
    await phone.quitApp();
    await phone.launchApp('casita://missing');

    await pressControl('Back to Home');

    expect(await screen.findByRole('heading', { name: 'Unit 4B' })).toBeOnTheScreen();
  });

  async function crashLightsScreen() {
    const { phone } = await startSignedIn(['outlet']);
    const recordCrash = jest.spyOn(phone.services.crashReporter, 'recordCrash');
    const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
    const usePowerControl = jest.spyOn(powerControl, 'usePowerControl').mockImplementation(() => {
      throw new Error('render failed');
    });
    await pressControl(/Coffee maker/);
    await screen.findByText('Something went wrong');
    usePowerControl.mockRestore();
    logError.mockRestore();
    return recordCrash;
  }

  it('is offered after a crash', async () => {
    await crashLightsScreen();

    await pressControl('Back to Home');

    expect(await screen.findByRole('heading', { name: 'Unit 4B' })).toBeOnTheScreen();
  });

  it('follows a crash report', async () => {
    const recordCrash = await crashLightsScreen();

    expect(recordCrash).toHaveBeenCalledWith(new Error('render failed'));
  });
});
