import { createThermostatDefinition, type ThermostatOptions } from '@casita/simulators';
import { describe, expect, it } from 'vitest';
import { listSetPayloads, startOccupiedUnit } from '../../test/test-resident';

const HEAT = 'occupied_heating_setpoint';
const COOL = 'occupied_cooling_setpoint';

async function startThermostat(mode: string, options: ThermostatOptions = {}) {
  const { api, unit, hub, resident } = await startOccupiedUnit();
  const initialState = { system_mode: mode, [HEAT]: 20, [COOL]: 24 };
  const thermostat = await unit.assignDevice(
    hub.addZigbeeDevice('Hall', createThermostatDefinition(options), initialState),
  );
  await api.waitForIdle();
  return {
    resident,
    thermostat,
    postChange: (payload: object) => resident.postCommand(thermostat, 'set_thermostat', payload),
    runChange: (payload: object) => resident.runCommand(thermostat, 'set_thermostat', payload),
    fetchState: async () => (await resident.fetchDevice(thermostat)).state,
    listLastWrites: () => Object.entries(listSetPayloads(unit).at(-1)),
  };
}

describe('thermostat commands', () => {
  it('is confirmed by fields that arrive in separate reports', async () => {
    const { runChange } = await startThermostat('cool');

    const command = await runChange({ mode: 'heat', targetC: 21 });

    expect(command.status).toBe('confirmed');
  });

  it('stays sent while only one of two fields is reported', async () => {
    const { resident, thermostat, runChange } = await startThermostat('cool');
    thermostat.behavior = 'never_respond';
    const command = await runChange({ mode: 'heat', targetC: 21 });

    thermostat.reportValues({ system_mode: 'heat' });

    expect((await resident.fetchCommand(command.id)).status).toBe('sent');
  });

  it("compares a report at the device's step", async () => {
    const { resident, thermostat, runChange } = await startThermostat('heat');
    thermostat.behavior = 'never_respond';
    const command = await runChange({ targetC: 21 });

    thermostat.reportValues({ [HEAT]: 21.11 });

    expect((await resident.fetchCommand(command.id)).status).toBe('confirmed');
  });

  it('inherits the unconfirmed mode of the command that it replaces', async () => {
    const { thermostat, runChange } = await startThermostat('cool');
    thermostat.behavior = 'never_respond';
    await runChange({ mode: 'heat' });

    const command = await runChange({ targetC: 21 });

    expect(command.payload).toEqual({ mode: 'heat', targetC: 21 });
  });

  it.each([
    [21.11, 0.5, 21],
    [32.22, 0.5, 32],
    [9.8, 0.5, 10],
    [21.6, 1, 22],
  ])('rounds %f °C at a step of %f to %f', async (targetC, stepC, expectedC) => {
    const { runChange, fetchState } = await startThermostat('heat', { stepC });

    await runChange({ targetC });

    expect((await fetchState()).targetC).toBe(expectedC);
  });

  it.each([9.5, 32.5, 45])('returns 400 for %f °C', async (targetC) => {
    const { postChange } = await startThermostat('heat');

    const response = await postChange({ targetC });

    expect(response.body.message).toBe(
      `payload.targetC: must be between 10 and 32, received ${targetC}`,
    );
  });

  it("narrows the range to the device's", async () => {
    const { fetchState } = await startThermostat('heat', { minC: 16, maxC: 30 });

    expect(await fetchState()).toMatchObject({ minTargetC: 16, maxTargetC: 30 });
  });

  it('returns 400 for a mode that the device lacks', async () => {
    const { postChange } = await startThermostat('heat', { modes: ['off', 'heat', 'cool'] });

    expect((await postChange({ mode: 'auto' })).status).toBe(400);
  });

  it('returns 400 for a target while the mode is off', async () => {
    const { postChange } = await startThermostat('off');

    expect((await postChange({ targetC: 21 })).status).toBe(400);
  });

  it('writes the only setpoint of a single-setpoint model in Cool', async () => {
    const { runChange, listLastWrites } = await startThermostat('cool', { setpoints: [HEAT] });

    await runChange({ targetC: 25 });

    expect(listLastWrites()).toEqual([[HEAT, 25]]);
  });
});

describe('a thermostat with two setpoints', () => {
  it.each([
    ['heat', 21, { [HEAT]: 21 }],
    ['heat', 23, { [COOL]: 26, [HEAT]: 23 }],
    ['cool', 23, { [COOL]: 23 }],
    ['cool', 21, { [HEAT]: 18, [COOL]: 21 }],
    ['auto', 26, { [COOL]: 27.5, [HEAT]: 24.5 }],
    ['auto', 18, { [HEAT]: 16.5, [COOL]: 19.5 }],
  ])('in %s with target %f writes, in order, %j', async (mode, targetC, expectedWrites) => {
    const { runChange, listLastWrites } = await startThermostat(mode);

    await runChange({ targetC });

    expect(listLastWrites()).toEqual(Object.entries(expectedWrites));
  });

  it("keeps the opposite setpoint within the device's range", async () => {
    const { thermostat, runChange } = await startThermostat('heat', { maxC: 30 });

    await runChange({ targetC: 29 });

    expect(thermostat.state[COOL]).toBe(30);
  });

  it('shows the midpoint in Auto', async () => {
    const { fetchState } = await startThermostat('auto');

    expect((await fetchState()).targetC).toBe(22);
  });

  it('narrows the range by 1.5 °C at each end in Auto', async () => {
    const { fetchState } = await startThermostat('auto');

    expect(await fetchState()).toMatchObject({ minTargetC: 11.5, maxTargetC: 30.5 });
  });

  it('keeps the target when it enters Auto', async () => {
    const { runChange, fetchState } = await startThermostat('cool');

    await runChange({ mode: 'auto' });

    expect(await fetchState()).toMatchObject({ mode: 'auto', targetC: 24 });
  });

  it('keeps the gap to a setpoint that an unconfirmed command wrote', async () => {
    const { thermostat, runChange, listLastWrites } = await startThermostat('cool');
    thermostat.behavior = 'never_respond';
    await runChange({ targetC: 21 });

    await runChange({ mode: 'heat' });

    expect(listLastWrites()).toEqual([
      ['system_mode', 'heat'],
      [COOL, 24],
      [HEAT, 21],
    ]);
  });
});
