import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { startOccupiedUnit } from '../../../test/test-resident';
import { discoverEndpoints } from './discover-endpoints';
import { deviceListSchema, parsePayload } from './payload-schemas';

const fixtureDirectory = process.env.CASITA_FIXTURE_DIRECTORY;

function readDefinition(model: string) {
  const payload = readFileSync(join(fixtureDirectory, 'zigbee-devices.json'), 'utf8');
  return parsePayload(deviceListSchema, payload).find(
    ({ definition }) => definition.model === model,
  ).definition;
}

describe.runIf(fixtureDirectory)('real Zigbee2MQTT definitions', () => {
  it.each([
    ['Zen-01-W', ['thermostat']],
    ['3157100', ['thermostat']],
    ['FC600', ['thermostat']],
    ['YRD226HA2619', ['lock']],
    ['BE468', ['lock']],
    ['45857GE', ['dimmer']],
    ['45856GE', ['switch']],
    ['45853GE', ['outlet']],
    ['S31ZB', ['outlet']],
    ['TS0012', ['switch', 'switch']],
    ['MCCGQ11LM', ['contact']],
    ['SNZB-04', ['contact']],
    ['SJCGQ11LM', ['flood']],
    ['3RWS18BZ', ['flood']],
    ['HS1SA-E', ['smoke']],
    ['HS1CA-E', ['co']],
    ['SMSZB-120', ['smoke']],
    ['WXKG01LM', []],
    ['HALO', ['smoke', 'co']],
  ])('%s is discovered as %j', (model, expectedTypes) => {
    const endpoints = discoverEndpoints(readDefinition(model));

    expect(endpoints.map(({ profile }) => profile.sensorKind ?? profile.type)).toEqual(
      expectedTypes,
    );
  });

  it.each([
    [
      'Zen-01-W',
      { supportedModes: ['cool', 'heat', 'auto', 'off'], maxTargetC: 30, targetStepC: 0.5 },
    ],
    ['3157100', { supportedModes: ['cool', 'heat', 'off'], maxTargetC: 30, targetStepC: 1 }],
    ['FC600', { maxTargetC: 32, dualSetpointLimits: null }],
  ])('%s has the profile %j', (model, expectedProfile) => {
    expect(discoverEndpoints(readDefinition(model))[0].profile).toMatchObject(expectedProfile);
  });

  it.each([
    [
      'Zen-01-W',
      'set_thermostat',
      { mode: 'cool', targetC: 24 },
      { system_mode: 'cool', occupied_cooling_setpoint: 24 },
    ],
    [
      '3157100',
      'set_thermostat',
      { mode: 'heat', targetC: 21.5 },
      { system_mode: 'heat', occupied_heating_setpoint: 22 },
    ],
    [
      'FC600',
      'set_thermostat',
      { mode: 'cool', targetC: 24 },
      { system_mode: 'cool', occupied_heating_setpoint: 24 },
    ],
    ['45857GE', 'set_level', { levelPct: 60 }, { state: 'ON', brightness: 152 }],
    ['TS0012', 'set_power', { on: true }, { state_left: 'ON' }],
  ])('%s obeys %s %j', async (model, action, payload, expectedState) => {
    const { unit, hub, resident } = await startOccupiedUnit();
    const device = await unit.assignDevice(hub.addZigbeeDevice(model, readDefinition(model)));

    const command = await resident.runCommand(device, action, payload);

    expect({ status: command.status, state: device.state }).toEqual({
      status: 'confirmed',
      state: expectedState,
    });
  });
});
