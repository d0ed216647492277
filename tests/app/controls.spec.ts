import { COMMAND_TIMEOUT_MS } from '@casita/contracts';
import Slider from '@react-native-community/slider';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { backend } from './support/backend';
import { openTab, pressControl, waitForAbsence, waitForValue } from './support/interactions';
import { startSignedIn } from './support/test-phone';

const DEBOUNCE_MS = 1500;
const DEVICE_DELAY_MS = 3000;

const waitForSetCount = (count: number) =>
  waitForValue(async () => (await backend.listSetPayloads()).length, count);

/** The thermostat starts in Cool at 24 °C, which is 75 °F. */
async function openThermostat(behavior = 'respond') {
  const context = await startSignedIn(['thermostat']);
  await backend.configureDevice('thermostat', { behavior });
  await pressControl(/Thermostat/);
  await screen.findByText('Cool to');
  return context;
}

describe('acceptance check 3: thermostat mode and target', () => {
  async function requestHeatAt70() {
    const { phone } = await openThermostat('respond_after_delay');
    await pressControl('Heat', 'radio');
    for (let step = 0; step < 5; step += 1) await pressControl('Lower the temperature');
    await phone.advanceTime(DEBOUNCE_MS);
    await waitForSetCount(1);
    return phone;
  }

  it('shows pending until the device confirms', async () => {
    await requestHeatAt70();

    expect(screen.getByLabelText('Heat to 70°')).toHaveTextContent(/Pending/);
  });

  it('shows set once the device holds Heat at 21 °C', async () => {
    const phone = await requestHeatAt70();

    await phone.advanceTime(DEVICE_DELAY_MS);

    expect(await screen.findByText('Set')).toBeOnTheScreen();
    expect(await backend.getDeviceState('thermostat')).toMatchObject({
      system_mode: 'heat',
      occupied_heating_setpoint: 21,
    });
  });
});

describe('acceptance check 4: thermostat timeout', () => {
  it('reverts the display and shows an error after 15 s', async () => {
    const { phone } = await openThermostat('never_respond');
    await pressControl('Raise the temperature');
    await phone.advanceTime(DEBOUNCE_MS);
    await waitForSetCount(1);
    await phone.waitForResponses();
    await screen.findByText('76°');

    await phone.advanceTime(COMMAND_TIMEOUT_MS);

    expect(await screen.findByText("Thermostat didn't respond. Try again.")).toBeOnTheScreen();
    expect(screen.getByText('75°')).toBeOnTheScreen();
  });
});

describe('acceptance check 5: dimmer', () => {
  async function dragSliderTo60() {
    const { phone } = await startSignedIn(['dimmer']);
    await pressControl(/Living room/);
    await screen.findByLabelText('Living room brightness');
    const slider = screen.UNSAFE_getByType(Slider);
    await fireEventAsync(slider, 'slidingStart', 0);
    await fireEventAsync(slider, 'valueChange', 60);
    return { phone, slider };
  }

  it('reads 60 % and on after confirmation', async () => {
    const { slider } = await dragSliderTo60();

    await fireEventAsync(slider, 'slidingComplete', 60);

    expect(await screen.findByText('Set')).toBeOnTheScreen();
    expect(await screen.findByText('On · 60%')).toBeOnTheScreen();
  });

  it('reverts the slider when the dimmer refuses', async () => {
    const { slider } = await dragSliderTo60();
    await backend.configureDevice('dimmer', { behavior: 'refuse' });

    await fireEventAsync(slider, 'slidingComplete', 60);

    await screen.findByText('Failed');
    expect(slider.props.value).toBe(0);
  });

  it('reads off at 0 %', async () => {
    const { slider } = await dragSliderTo60();
    await fireEventAsync(slider, 'slidingComplete', 60);
    await screen.findByText('Set');

    await fireEventAsync(slider, 'slidingComplete', 0);

    await waitForValue(async () => (await backend.getDeviceState('dimmer')).state, 'OFF');
    expect(await screen.findByText('Off')).toBeOnTheScreen();
  });

  it('can be adjusted with a screen reader', async () => {
    await dragSliderTo60();

    await fireEventAsync(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    await waitForValue(backend.listSetPayloads, [{ state: 'ON', brightness: 25 }]);
  });

  it('sends nothing before the slider is released', async () => {
    const { phone } = await dragSliderTo60();

    await phone.waitForResponses();

    expect(await backend.listSetPayloads()).toEqual([]);
  });
});

describe('the thermostat', () => {
  it('shows the room temperature and humidity', async () => {
    await openThermostat();

    expect(screen.getByText('Inside 72°F · Humidity 41%')).toBeOnTheScreen();
  });

  it('sends a debounced change at once when the screen is left', async () => {
    await openThermostat();
    await pressControl('Raise the temperature');

    await pressControl('Back');

    await waitForValue(backend.listSetPayloads, [{ occupied_cooling_setpoint: 24.5 }]);
  });

  it('hides the modes that the device lacks', async () => {
    await startSignedIn();
    await backend.addThermostat(['off', 'heat']);

    await pressControl(/Radiator/);

    const modeOptions = await screen.findAllByRole('radio');
    expect(modeOptions.map(({ props }) => props.accessibilityLabel)).toEqual(['Heat', 'Off']);
  });

  it('disables the stepper in Off', async () => {
    await openThermostat();

    await pressControl('Off', 'radio');

    expect(screen.getByRole('button', { name: 'Raise the temperature' })).toBeDisabled();
  });

  it('changes to °C without a command', async () => {
    const { phone } = await startSignedIn(['thermostat']);
    await openTab('Settings');

    await pressControl('°C', 'radio');

    await openTab('Home');
    await phone.advanceTime(DEBOUNCE_MS);
    expect(await screen.findByLabelText('Cool to 24°')).toBeOnTheScreen();
    expect(await backend.listSetPayloads()).toEqual([]);
  });
});

describe('a toggle on Home', () => {
  async function toggleOutlet(behavior: string) {
    const context = await startSignedIn(['outlet']);
    await backend.configureDevice('outlet', { behavior });
    await pressControl('Coffee maker', 'switch');
    await waitForSetCount(1);
    return context;
  }

  it('announces pending and then set', async () => {
    AccessibilityInfo.announceForAccessibility.mockClear();

    await toggleOutlet('respond');

    await waitForValue(
      () => AccessibilityInfo.announceForAccessibility.mock.calls.flat(),
      ['Coffee maker: Pending', 'Coffee maker: Set'],
    );
  });

  it('reverts with an error when the device refuses', async () => {
    await toggleOutlet('refuse');

    expect(await screen.findByText(/Coffee maker didn't accept the change/)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Coffee maker' })).not.toBeChecked();
  });

  it('shows no error when another phone supersedes the command', async () => {
    const { phone, deviceIds } = await toggleOutlet('never_respond');

    await phone.callApi('POST', `/devices/${deviceIds.outlet}/commands`, {
      id: 'other',
      action: 'set_power',
      payload: { on: false },
    });

    await waitForAbsence('Pending');
    expect(screen.queryByText('Failed')).toBeNull();
  });

  it('shows set for a confirmation that arrived while the app was in the background', async () => {
    const { phone } = await toggleOutlet('respond_after_delay');
    await phone.waitForResponses();
    await phone.setAppState('background');
    await phone.advanceTime(DEVICE_DELAY_MS);
    await waitForValue(async () => (await phone.callApi('GET', '/devices'))[0].state.on, true);
    await phone.advanceTime(COMMAND_TIMEOUT_MS);

    await phone.setAppState('active');

    expect(await screen.findByText('Set')).toBeOnTheScreen();
  });
});
