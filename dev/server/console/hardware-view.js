import { createButton, createCheckbox, createElement, createRow } from './dom.js';
import { sendAction } from './requests.js';

const BEHAVIOR_LABELS = {
  respond: 'Answers at once',
  respond_after_delay: 'Answers after 3 s',
  never_respond: 'Never answers',
  refuse: 'Refuses',
};
const ALERT_VALUE_BY_PROPERTY = {
  contact: false,
  water_leak: true,
  smoke: true,
  carbon_monoxide: true,
};

function createSensorControls(property, applyAction) {
  const alertValue = ALERT_VALUE_BY_PROPERTY[property];
  return [
    createButton('Trigger', () => applyAction({ reportedValues: { [property]: alertValue } })),
    createButton('Clear', () => applyAction({ reportedValues: { [property]: !alertValue } })),
  ];
}

function createBehaviorSelect(behavior, applyAction) {
  return createElement(
    'select',
    { ariaLabel: 'Behavior', onchange: (event) => applyAction({ behavior: event.target.value }) },
    Object.entries(BEHAVIOR_LABELS).map(
      ([value, label]) => new Option(label, value, false, value === behavior),
    ),
  );
}

function createLockControls({ isJammed, state }, applyAction) {
  return [
    createCheckbox('Jammed', isJammed, (checked) => applyAction({ isJammed: checked })),
    createButton('Lock by hand', () => applyAction({ manualAction: 'lock' })),
    createButton('Unlock by hand', () => applyAction({ manualAction: 'unlock' })),
    state.lock_state &&
      createButton('Type a PIN', () => applyAction({ keypadPin: prompt('PIN') ?? '' })),
  ];
}

function createDeviceRow(unit, device) {
  const path = `/units/${unit.id}/hardware/${device.hardwareId}`;
  const applyAction = (action) => sendAction('POST', path, action);
  const { state } = device;
  const isAssigned = unit.devices.some(({ hardwareId }) => hardwareId === device.hardwareId);
  const sensorProperty = Object.keys(ALERT_VALUE_BY_PROPERTY).find((property) => property in state);
  const batteryPct = state.battery ?? state.batteryChargeState;

  return createRow(
    device.name,
    Object.entries(state)
      .map(([property, value]) => `${property}: ${value}`)
      .join(' · '),
    !isAssigned && createButton('Assign to unit', () => sendAction('POST', `${path}/assignment`)),
    createCheckbox('Online', device.isOnline, (isOnline) => applyAction({ isOnline })),
    batteryPct &&
      createCheckbox('Drained battery', batteryPct <= 15, (checked) =>
        applyAction({ batteryPct: checked ? 10 : 100 }),
      ),
    state.local_temperature &&
      createCheckbox('Freezing room', state.local_temperature < 7, (checked) =>
        applyAction({ reportedValues: { local_temperature: checked ? 5 : 22 } }),
      ),
    sensorProperty
      ? createSensorControls(sensorProperty, applyAction)
      : createBehaviorSelect(device.behavior, applyAction),
    'isJammed' in device && createLockControls(device, applyAction),
  );
}

export function createHardwareRows(unit) {
  const setHubOnline = (isOnline) => sendAction('POST', `/units/${unit.id}/hub`, { isOnline });
  return [
    createRow(
      'Hub',
      'Queues reports while it is offline.',
      createCheckbox('Online', unit.hubOnline, setHubOnline),
    ),
    ...unit.hardware.map((device) => createDeviceRow(unit, device)),
  ];
}
