import {
  createFeature,
  createSensorDefinition,
  createThermostatDefinition,
} from '@casita/simulators';
import { describe, expect, it } from 'vitest';
import { discoverEndpoints, isUnsupportedDetector } from './discover-endpoints';
import { encodeZigbeeRequest } from './encode-command';
import { parseReading } from './parse-reading';

function discoverFromExposes(...exposes) {
  return discoverEndpoints({ model: 'TEST', description: '', exposes });
}

function createSwitchExpose(property: string, type = 'switch') {
  return {
    type,
    features: [createFeature('binary', 'state', 3, { property, value_on: 'ON', value_off: 'OFF' })],
  };
}

describe('discoverEndpoints', () => {
  it('addresses each gang of a switch by its own property', () => {
    const [, secondGang] = discoverFromExposes(
      createSwitchExpose('state_l1'),
      createSwitchExpose('state_l2'),
    );

    const request = encodeZigbeeRequest(secondGang.bindings, {
      type: 'write',
      writes: [{ field: 'on', value: true }],
    });

    expect(request.payload).toEqual({ state_l2: 'ON' });
  });

  it('does not read a property that is not gettable', () => {
    const [endpoint] = discoverFromExposes(createSwitchExpose('state'));

    expect(encodeZigbeeRequest(endpoint.bindings, { type: 'read' }).payload).toEqual({});
  });

  it.each([
    ['a setting of type switch', createSwitchExpose('window_detection')],
    ['a child lock', createSwitchExpose('child_lock', 'lock')],
  ])('ignores %s', (_description, expose) => {
    expect(discoverFromExposes(expose)).toEqual([]);
  });

  it('gives a smoke and CO alarm two endpoints', () => {
    const endpoints = discoverEndpoints(createSensorDefinition('smoke', 'carbon_monoxide'));

    expect(endpoints.map(({ profile }) => profile.sensorKind)).toEqual(['smoke', 'co']);
  });

  it('prefers the occupied setpoint to the current one', () => {
    const definition = createThermostatDefinition({
      setpoints: ['current_heating_setpoint', 'occupied_heating_setpoint'],
    });

    expect(discoverEndpoints(definition)[0].bindings.heatSetpointC.property).toBe(
      'occupied_heating_setpoint',
    );
  });

  it('hides Auto on a model that cannot cool', () => {
    const definition = createThermostatDefinition({ modes: ['off', 'heat', 'auto'] });

    expect(discoverEndpoints(definition)[0].profile.supportedModes).toEqual(['heat', 'off']);
  });

  it('flags a smoke detector whose alarm property is unknown', () => {
    const definition = { ...createSensorDefinition('alarm_1'), description: 'Smoke detector' };

    expect(isUnsupportedDetector(definition, discoverEndpoints(definition))).toBe(true);
  });
});

describe('parseReading', () => {
  it.each([
    ['contact', { value_on: false, value_off: true }, true, false],
    ['contact', { value_on: true, value_off: false }, true, false],
    ['contact', { value_on: 'ON', value_off: 'OFF' }, 'OFF', true],
    ['carbon_monoxide', { value_on: 'ON', value_off: 'OFF' }, 'ON', true],
    ['carbon_monoxide', { value_on: 'ON', value_off: 'OFF' }, 'OFF', false],
    ['smoke', { value_on: true, value_off: false }, null, undefined],
  ])('for %s declared as %j reads %j as isAlert %s', (name, attributes, value, expectedIsAlert) => {
    const [endpoint] = discoverFromExposes(createFeature('binary', name, 1, attributes));

    expect(parseReading(endpoint, { [name]: value }).reading.isAlert).toBe(expectedIsAlert);
  });

  it('reads a mode that the app has no name for as null', () => {
    const [endpoint] = discoverEndpoints(createThermostatDefinition());

    expect(parseReading(endpoint, { system_mode: 'fan_only' }).reading).toEqual({ mode: null });
  });

  it('rounds a fractional battery level', () => {
    const [endpoint] = discoverEndpoints(createSensorDefinition('smoke'));

    expect(parseReading(endpoint, { battery: 87.5 }).reading).toEqual({ batteryPct: 88 });
  });
});
