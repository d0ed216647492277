import { fireEventAsync, screen } from '@testing-library/react-native';
import { backend } from './support/backend';
import { openTab, pressControl, waitForAbsence, waitForValue } from './support/interactions';
import { startSignedIn } from './support/test-phone';

const SMOKE_ADVICE = 'Leave now. From outside, call emergency services, then your property.';

const raiseSmokeAlarm = () => backend.callDevice('smoke', 'reportValues', { smoke: true });

async function openSmokeAlert() {
  const context = await startSignedIn(['smoke']);
  await raiseSmokeAlarm();
  await context.phone.tapNotification();
  await screen.findByText(SMOKE_ADVICE);
  return context;
}

describe('acceptance check 9: smoke alert', () => {
  it('opens the emergency banner from the background with smoke toggled off', async () => {
    const { phone } = await startSignedIn(['smoke']);
    await phone.callApi('PUT', '/me/prefs', { notifications: { smoke: false } });
    await phone.setAppState('background');
    await raiseSmokeAlarm();

    await phone.tapNotification();
    await phone.setAppState('active');

    expect(await screen.findByText(SMOKE_ADVICE)).toBeOnTheScreen();
  });

  it('opens the emergency banner from a cold start', async () => {
    const { phone } = await startSignedIn(['smoke']);
    await phone.quitApp();
    await raiseSmokeAlarm();

    await phone.tapNotification();
    await phone.launchApp();

    expect(await screen.findByText(SMOKE_ADVICE)).toBeOnTheScreen();
  });

  it('offers the emergency call when the event cannot be fetched', async () => {
    const { phone } = await startSignedIn(['smoke']);
    await phone.setNetwork(false);
    await raiseSmokeAlarm();

    await phone.tapNotification();

    await screen.findByText("We couldn't load this");
    expect(screen.getByRole('button', { name: 'Call 911' })).toBeEnabled();
  });
});

describe('an alarm while Home is open', () => {
  it('has a banner and no toast', async () => {
    await startSignedIn(['smoke']);

    await raiseSmokeAlarm();

    await screen.findByRole('button', { name: /^Smoke detected/ });
    expect(screen.queryByText('Smoke detected · Hallway')).toBeNull();
  });
});

describe('an alarm while another screen is open', () => {
  it('is shown without a push', async () => {
    const { phone } = await startSignedIn(['smoke']);
    await phone.setConditions({ isPushPermitted: false });
    await openTab('Settings');

    await raiseSmokeAlarm();

    expect(await screen.findByText('Smoke detected · Hallway')).toBeOnTheScreen();
  });

  it('closes an open modal when its push is tapped', async () => {
    const { phone } = await startSignedIn(['smoke', 'nukiLock']);
    await pressControl('Unlock: Front door');
    await raiseSmokeAlarm();

    await phone.tapNotification();

    await screen.findByText(SMOKE_ADVICE);
    expect(screen.queryByText('Yes, unlock', { includeHiddenElements: true })).toBeNull();
  });
});

describe('Alert detail', () => {
  it('gives no emergency advice for an opened window that cannot be fetched', async () => {
    const { phone } = await startSignedIn(['contact']);
    await phone.setNetwork(false);
    await backend.callDevice('contact', 'reportValues', { contact: false });

    await phone.tapNotification();

    await screen.findByText("We couldn't load this");
    expect(screen.queryByText('Call 911')).toBeNull();
  });

  it.each([
    ['Call 911', 'tel:911'],
    ['Call Alder Court', 'tel:+15035550199'],
  ])('"%s" opens %s', async (buttonName, expectedUrl) => {
    const { phone } = await openSmokeAlert();

    await pressControl(buttonName);

    expect((await phone.waitForNotification()).message).toBe(expectedUrl);
  });

  it("removes Home's banner when acknowledged", async () => {
    await openSmokeAlert();
    await pressControl('Acknowledge');
    await screen.findByText('Acknowledged');

    await pressControl('Back');

    await screen.findByRole('heading', { name: 'Unit 4B' });
    expect(screen.queryByText('Smoke detected')).toBeNull();
  });

  it.each([
    ['flood', { water_leak: true }, /Water leak detected/, /Shut off the water/],
    ['co', { carbon_monoxide: true }, /Carbon monoxide detected/, /Get everyone to fresh air/],
  ])(
    "gives %s advice from Home's banner",
    async (deviceKey, values, bannerName, expectedAdvice) => {
      await startSignedIn([deviceKey]);
      await backend.callDevice(deviceKey, 'reportValues', values);

      await pressControl(bannerName);

      expect(await screen.findByText(expectedAdvice)).toBeOnTheScreen();
    },
  );
});

describe('the Sensors tab', () => {
  it('shows state, battery and last report', async () => {
    await startSignedIn(['smoke']);

    await openTab('Sensors');

    expect(await screen.findByRole('button', { name: /Hallway/ })).toHaveTextContent(
      /Normal.*Battery 90%\s*Last report a few seconds ago/,
    );
  });

  it('never shows an offline sensor as normal', async () => {
    await startSignedIn(['smoke']);
    await openTab('Sensors');

    await backend.callDevice('smoke', 'setOnline', false);

    expect(await screen.findByText('Offline')).toBeOnTheScreen();
    expect(screen.queryByText('Normal')).toBeNull();
  });

  it('never shows a sensor that has not reported as normal', async () => {
    await startSignedIn();
    await openTab('Sensors');

    await backend.addSilentSmokeSensor();

    expect(await screen.findByText('No report yet')).toBeOnTheScreen();
  });

  it('loads history 50 events at a time', async () => {
    const { phone, deviceIds } = await startSignedIn(['contact']);
    for (let index = 0; index < 60; index += 1)
      await backend.callDevice('contact', 'reportValues', { contact: index % 2 === 1 });
    await waitForValue(
      async () =>
        (await phone.callApi('GET', `/sensors/${deviceIds.contact}/events?limit=100`)).length,
      60,
    );
    await pressControl(/Bedroom window/);
    const findList = () => screen.UNSAFE_root.findAll((node) => node.props.onEndReached)[0];
    await waitForValue(() => findList().props.data?.length, 50);

    await fireEventAsync(findList(), 'endReached');

    await waitForValue(() => findList().props.data.length, 60);
  });
});

describe('the notification permission banner', () => {
  async function startWithDeniedPermission() {
    const { phone } = await startSignedIn();
    await phone.setConditions({ isPushPermitted: false });
    await phone.relaunchApp();
    await screen.findByText('Notifications are off');
    return phone;
  }

  it('links to system settings', async () => {
    const phone = await startWithDeniedPermission();

    await pressControl('Open phone settings');

    expect((await phone.waitForNotification()).title).toBe('System settings');
  });

  it('clears on return from system settings', async () => {
    const phone = await startWithDeniedPermission();
    await phone.setConditions({ isPushPermitted: true });

    await phone.setAppState('active');

    await waitForAbsence('Notifications are off');
  });
});
