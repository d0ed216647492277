import { DAY_MS, toIsoString } from '@casita/contracts';
import type { ScreenRecorder } from './screen-recorder';

async function captureSignIn(app: ScreenRecorder) {
  const { text } = app;
  await app.openPath('/');
  await app.captureScreen('welcome', text.welcome.tagline);
  await app.pressButton(text.signIn.submit);
  await app.fillField(text.signIn.email, 'ana@example');
  await app.pressButton(text.signIn.sendCode);
  await app.captureScreen('sign-in-invalid', text.signIn.emailInvalid);
  await app.fillField(text.signIn.email, 'ana@example.com');
  await app.pressButton(text.signIn.sendCode);
  await app.fillField(text.signIn.code, '1234 5678');
  await app.pressButton(text.signIn.submit);
  await app.captureScreen('sign-in-code-error', text.errors.sign_in_failed);
  await app.openPath(`/invitation?code=${app.devServer.findLogin('Expired invitation').code}`);
  await app.captureScreen('invitation-expired', text.errors.invitation_expired);
  await app.openPath(`/invitation?code=${(await app.inviteResident()).code}`);
  await app.captureScreen('sign-in-invited', text.signIn.invitedTitle);
  await app.openPath('/missing');
  await app.captureScreen('not-found', text.notices.notFound.title);
}

async function captureEmptyStates(app: ScreenRecorder) {
  const { text, page } = app;
  await app.signIn(
    await app.inviteResident('unit-2a', { moveInAt: toIsoString(Date.now() + 7 * DAY_MS) }),
  );
  await app.captureScreen('home-before-move-in', text.home.moveInHint);
  await app.findControl(text.tabs.settings, 'tab').click();
  await app.pressButton(text.settings.signOut);
  await app.captureScreen('sign-out-confirmation', text.settings.signOutTitle);
  await app.pressButton(text.settings.signOutAction);
  await app.findText(text.welcome.tagline).waitFor();

  await app.signIn(await app.inviteResident('unit-2a'));
  await app.captureScreen('home-empty', text.home.empty);
  await app.findControl(text.tabs.sensors, 'tab').click();
  await app.captureScreen('sensors-empty', text.sensors.empty);
  const heldRoute = new Promise((resolve) => page.route('**/tickets', resolve, { times: 1 }));
  await app.findControl(text.tabs.support, 'tab').click();
  await app.captureScreen('support-loading', text.tickets.subtitle);
  await (await heldRoute).fulfill({
    status: 500,
    json: { statusCode: 500, code: 'internal_error', message: '', requestId: '' },
  });
  await app.captureScreen('support-error', text.common.loadFailed);
  await app.pressButton(text.common.tryAgain);
  await app.captureScreen('support-empty', text.tickets.empty);
}

async function captureControls(app: ScreenRecorder) {
  const { text } = app;
  await app.controlDevice('Living room', { reportedValues: { state: 'ON', brightness: 152 } });
  await app.controlDevice('Thermostat', {
    behavior: 'never_respond',
    reportedValues: { system_mode: 'heat', occupied_heating_setpoint: 21, local_temperature: 20 },
  });
  await app.signIn(await app.inviteResident());
  await app.captureScreen('home', text.home.climate);
  await app.captureScrolled('home-scrolled', 'Furnace closet');
  await app.pressButton(/Thermostat/);
  await app.captureScreen('thermostat', text.thermostat.captions.heat);
  await app.pressButton(text.thermostat.raise);
  await app.captureScrolled('thermostat-pending', text.thermostat.mode);
  await app.controlDevice('Thermostat', { behavior: 'refuse' });
  await app.pressButton(text.thermostat.raise);
  await app.captureScreen('thermostat-failed', text.device.failed);
  await app.controlDevice('Kitchen', { isOnline: false });
  await app.openPath('/lights');
  await app.findControl('Coffee maker', 'switch').click();
  await app.captureScreen('lights', text.device.set);
  await app.pressButton(text.device.reportProblem);
  await app.captureScreen('lights-report-problem', text.lights.whichDevice);
  await app.controlDevice('Kitchen', { isOnline: true });
}

async function captureOfflineStates(app: ScreenRecorder) {
  const { text } = app;
  await app.setPhoneConditions({ isPushPermitted: false });
  await app.signIn(await app.inviteResident());
  await app.setHubOnline(false);
  await app.captureScreen('home-hub-offline', text.connection.hubOffline);
  await app.captureScrolled('home-hub-offline-scrolled', 'Bedroom window');
  await app.setHubOnline(true);
  await app.findText(text.connection.online).waitFor();
  await app.setPhoneConditions({ hasNetwork: false, isBluetoothOn: false });
  await app.captureScrolled('home-stale', text.connection.stale);
  await app.pressButton(/^Front door/);
  await app.captureScreen('lock-stale', text.lock.nearby);
  await app.pressButton(`${text.lock.nearbyActions.unlock}: Front door`);
  await app.captureScreen('lock-bluetooth-off', text.nearby.bluetooth_off.title);
  await app.setPhoneConditions({ hasNetwork: true, isBluetoothOn: true, isPushPermitted: true });
}

async function captureLocks(app: ScreenRecorder) {
  const { text } = app;
  const login = await app.inviteResident();
  await app.signIn(login);
  await app.pressButton(/^Front door/);
  await app.captureScreen('lock', text.pin.yours);
  await app.pressButton(`${text.lock.remoteActions.unlock}: Front door`);
  await app.captureScreen('lock-confirmation', text.lock.confirmMessage);
  await app.pressButton(text.common.cancel);
  await app.pressButton(`${text.pin.reveal}: ${text.pin.yours}`);
  await app.captureScrolled('lock-pin-revealed', text.pin.hide);
  const resident = (await app.fetchUnit()).residents.find(({ email }) => email === login.email);
  await app.controlDevice('Front door', { residentId: resident.id, isExpired: true }, '/grants');
  await app.captureScrolled('lock-expired', text.lock.accessStatuses.expired);

  await app.pressButton(text.common.back);
  await app.pressButton(/^Patio door/);
  await app.pressButton(text.guestPins.add);
  await app.fillField(text.guestPins.name, 'Marta');
  await app.captureScreen('guest-pin-new', text.guestPins.newTitle);
  await app.pressButton(text.guestPins.create);
  for (const manualAction of ['unlock', 'lock', 'unlock', 'lock'])
    await app.controlDevice('Patio door', { manualAction });
  await app.captureScrolled('guest-pins', text.guestPins.share);
  await app.pressButton(text.activity.seeAll);
  await app.captureScreen('lock-activity', text.activity.subtitle);
}

async function captureSensors(app: ScreenRecorder) {
  const { text } = app;
  await app.signIn(await app.inviteResident());
  await app.controlDevice('Hallway', { reportedValues: { smoke: true } });
  await app.captureScreen('home-alert', text.sensors.events.smoke.alert);
  await app.findControl(text.tabs.sensors, 'tab').click();
  await app.captureScreen('sensors', text.sensors.subtitle);
  await app.pressButton(new RegExp(text.sensors.events.smoke.alert));
  await app.captureScreen('alert', text.alert.advice.smoke);
  await app.pressButton(text.alert.acknowledge);
  await app.controlDevice('Hallway', { reportedValues: { smoke: false } });
  await app.captureScreen('alert-acknowledged', text.alert.acknowledged);
  await app.pressButton(text.common.back);
  await app.pressButton(/^Hallway/);
  await app.captureScreen('sensor-history', text.sensors.events.smoke.normal);
  await app.pressButton(text.common.back);
  await app.pressButton(/^Furnace closet/);
  await app.captureScreen('sensor-history-empty', text.sensors.noEvents);
}

async function captureSupport(app: ScreenRecorder) {
  const { text, devServer, page } = app;
  await app.signIn(await app.inviteResident());
  await app.findControl(text.tabs.support, 'tab').click();
  await app.pressButton(text.tickets.new);
  await app.fillField(text.newTicket.subject, 'Keypad is slow');
  await app.findControl(text.tickets.categories.lock, 'radio').click();
  await app.fillField(text.newTicket.description, 'The keypad takes a few tries to wake up.');
  await app.attachPhoto();
  await app.captureScreen('ticket-new', text.newTicket.submit);
  await app.pressButton(text.newTicket.submit);
  await page.waitForURL('**/ticket/*');
  const ticketPath = `/platform/tickets/${page.url().split('/').at(-1)}`;
  await devServer.callConsole('POST', `${ticketPath}/messages`, {
    body: 'Thanks! We can swap the batteries today. Does 2 PM work?',
  });
  await app.captureScreen('ticket', /swap the batteries/);
  await app.pressButton(text.photos.open.replace('%{number}', '1'));
  await app.captureScreen('ticket-photo', 'Keypad is slow');
  await app.pressButton(text.photos.close);

  await app.setPhoneConditions({ hasNetwork: false });
  await app.fillField(text.thread.message, 'Yes, 2 PM is fine.');
  await app.pressButton(text.thread.send);
  await app.captureScreen('ticket-failed-message', text.thread.deliveryStates.failed);
  await app.setPhoneConditions({ hasNetwork: true });
  await devServer.callConsole('PATCH', ticketPath, { status: 'closed' });
  await app.captureScreen('ticket-closed', text.thread.closedRecently);
  await app.pressButton(text.common.back);
  await app.captureScreen('support', text.tickets.subtitle);
}

async function captureSettings(app: ScreenRecorder) {
  const { text } = app;
  await app.signIn(await app.inviteResident());
  await app.findControl(text.tabs.settings, 'tab').click();
  await app.captureScreen('settings', text.settings.language);
  await app.captureScrolled('settings-scrolled', text.settings.testAlert);
  await app.pressButton(text.phones.title);
  await app.captureScreen('phones', text.phones.current);
}

/** Each scenario starts signed out and leaves the simulated devices usable for the next. */
export const SCENARIOS = [
  captureSignIn,
  captureEmptyStates,
  captureControls,
  captureOfflineStates,
  captureLocks,
  captureSensors,
  captureSupport,
  captureSettings,
];
