import { COMMAND_TIMEOUT_MS, DAY_MS } from '@casita/contracts';
import { SAFE_HUB_SETTINGS } from '@casita/simulators';
import { describe, expect, it } from 'vitest';
import { createTestResident, listSetPayloads, startOccupiedUnit } from '../../test/test-resident';

async function startUnansweredCommand() {
  const context = await startOccupiedUnit('outlet');
  context.outlet.behavior = 'never_respond';
  const command = await context.resident.runCommand(context.outlet, 'set_power', { on: true });
  return { ...context, command };
}

describe('command lifecycle', () => {
  it('changes the device over MQTT', async () => {
    const { resident, outlet } = await startOccupiedUnit('outlet');

    await resident.runCommand(outlet, 'set_power', { on: true });

    expect(outlet.state.state).toBe('ON');
  });

  it('streams sent and then confirmed', async () => {
    const { resident, outlet } = await startOccupiedUnit('outlet');
    const socket = await resident.subscribeSocket();

    await resident.runCommand(outlet, 'set_power', { on: true });

    const updates = await socket.listMessages('command.update');
    expect(updates.map(({ command }) => command.status)).toEqual(['sent', 'confirmed']);
  });

  it('streams the confirmed value and the cleared pending flag in one message', async () => {
    const { resident, outlet } = await startOccupiedUnit('outlet');
    const socket = await resident.subscribeSocket();

    await resident.runCommand(outlet, 'set_power', { on: true });

    const updates = await socket.listMessages('device.state');
    expect(updates.map(({ device }) => device.state)).toEqual([
      { on: false, pending: true },
      { on: true, pending: false },
    ]);
  });

  it('keeps the reported value in state while the command is open', async () => {
    const { resident, outlet } = await startUnansweredCommand();

    const device = await resident.fetchDevice(outlet);

    expect(device.state).toEqual({ on: false, pending: true });
  });

  it('stays sent after a non-matching report', async () => {
    const { resident, outlet, command } = await startUnansweredCommand();

    outlet.reportValues({ state: 'OFF' });

    expect((await resident.fetchCommand(command.id)).status).toBe('sent');
  });

  it('is not confirmed by a stored state that already matches', async () => {
    const { resident, outlet } = await startOccupiedUnit('outlet');
    outlet.behavior = 'never_respond';

    const command = await resident.runCommand(outlet, 'set_power', { on: false });

    expect(command.status).toBe('sent');
  });

  it('is confirmed by a read-back when the device applies a write without reporting it', async () => {
    const { api, resident, outlet, command } = await startUnansweredCommand();
    outlet.state.state = 'ON';
    outlet.behavior = 'respond';

    await api.advanceTime(1000);

    expect((await resident.fetchCommand(command.id)).status).toBe('confirmed');
  });

  it.each([
    [COMMAND_TIMEOUT_MS - 1, 'sent'],
    [COMMAND_TIMEOUT_MS, 'timeout'],
  ])('after %i ms without a report has status %s', async (elapsedMs, expectedStatus) => {
    const { api, resident, command } = await startUnansweredCommand();

    await api.advanceTime(elapsedMs);

    expect((await resident.fetchCommand(command.id)).status).toBe(expectedStatus);
  });

  it('applies a report that arrives after the timeout', async () => {
    const { api, resident, outlet } = await startUnansweredCommand();
    await api.advanceTime(COMMAND_TIMEOUT_MS);

    outlet.reportValues({ state: 'ON' });

    expect((await resident.fetchDevice(outlet)).state).toEqual({ on: true, pending: false });
  });

  it('fails when the hub logs a refusal', async () => {
    const { resident, outlet } = await startOccupiedUnit('outlet');
    outlet.behavior = 'refuse';

    const command = await resident.runCommand(outlet, 'set_power', { on: true });

    expect(command).toMatchObject({ status: 'failed', failureReason: 'refused' });
  });

  it("is superseded by a roommate's newer command", async () => {
    const { api, unit, resident, outlet, command } = await startUnansweredCommand();
    const roommate = await createTestResident(api, unit);

    await roommate.runCommand(outlet, 'set_power', { on: false });

    expect(await resident.fetchCommand(command.id)).toMatchObject({
      status: 'failed',
      failureReason: 'superseded',
    });
  });

  it('returns the stored command and sends nothing for a repeated id', async () => {
    const { api, unit, resident, outlet } = await startOccupiedUnit('outlet');
    const command = await resident.runCommand(outlet, 'set_power', { on: true });

    const response = await resident.postCommand(outlet, 'set_power', { on: false }, command.id);

    await api.waitForIdle();
    expect(response.body).toEqual(command);
    expect(listSetPayloads(unit)).toHaveLength(1);
  });

  it('is pruned after 7 days', async () => {
    const { api, resident, outlet } = await startOccupiedUnit('outlet');
    const command = await resident.runCommand(outlet, 'set_power', { on: true });

    await api.advanceTime(7 * DAY_MS + 1);

    expect((await resident.http.get(`/commands/${command.id}`)).status).toBe(404);
  });
});

describe('a command across an API restart', () => {
  it('is not sent again', async () => {
    const { api, unit } = await startUnansweredCommand();

    await api.restartServer();

    expect(listSetPayloads(unit)).toHaveLength(1);
  });

  it('still times out', async () => {
    const { api, resident, command } = await startUnansweredCommand();
    await api.restartServer();

    await api.advanceTime(COMMAND_TIMEOUT_MS);

    expect((await resident.fetchCommand(command.id)).status).toBe('timeout');
  });

  it('is not confirmed by the retained state that the broker replays', async () => {
    const { api, resident, nukiLock } = await startOccupiedUnit('nukiLock');
    await resident.grantAccess(nukiLock);
    nukiLock.behavior = 'never_respond';
    const command = await resident.runCommand(nukiLock, 'set_lock', { locked: true });

    await api.restartServer();

    expect((await resident.fetchCommand(command.id)).status).toBe('sent');
  });
});

describe('command rejection', () => {
  it.each([
    ['device', ({ outlet }) => outlet.setOnline(false)],
    ['hub', ({ hub }) => hub.disconnectHub()],
    [
      'Zigbee2MQTT process',
      ({ hub }) => hub.publishReport('zigbee2mqtt/bridge/state', { state: 'offline' }),
    ],
  ])('returns 409 when the %s is offline', async (_component, disconnectComponent) => {
    const context = await startOccupiedUnit('outlet');
    await disconnectComponent(context);
    await context.api.waitForIdle();

    const response = await context.resident.postCommand(context.outlet, 'set_power', { on: true });

    expect(response.body).toMatchObject({ statusCode: 409, code: 'device_offline' });
  });

  it('does not deliver a command that was posted while the broker was unreachable', async () => {
    const { api, unit, resident, outlet } = await startOccupiedUnit('outlet');
    await api.setBrokerReachable(false);
    await resident.postCommand(outlet, 'set_power', { on: true }).expect(409);

    await api.setBrokerReachable(true);

    await api.waitForIdle();
    expect(listSetPayloads(unit)).toEqual([]);
  });

  it('returns 409 when the hub would echo the request as a report', async () => {
    const { api, hub, resident, outlet } = await startOccupiedUnit('outlet');
    hub.publishSettings({ ...SAFE_HUB_SETTINGS, device_options: { qos: 1, optimistic: true } });
    await api.waitForIdle();

    const response = await resident.postCommand(outlet, 'set_power', { on: true });

    expect(response.body).toMatchObject({ statusCode: 409, code: 'hub_misconfigured' });
  });

  it.each([
    ['set_level', { levelPct: 101 }, 'payload.levelPct'],
    ['set_level', { levelPct: '60' }, 'payload.levelPct'],
    ['set_power', {}, 'payload.on'],
    ['set_lock', { locked: false }, 'action'],
    ['reboot', {}, 'action'],
  ])('returns 400 for %s %j on a dimmer, naming %s', async (action, payload, field) => {
    const { resident, dimmer } = await startOccupiedUnit('dimmer');

    const response = await resident.postCommand(dimmer, action, payload);

    expect(response.body).toMatchObject({
      code: 'validation_failed',
      message: expect.stringContaining(field),
    });
  });
});

describe('dimmer commands', () => {
  it('switches on at the requested level', async () => {
    const { resident, dimmer } = await startOccupiedUnit('dimmer');

    await resident.runCommand(dimmer, 'set_level', { levelPct: 60 });

    expect((await resident.fetchDevice(dimmer)).state).toEqual({
      on: true,
      levelPct: 60,
      pending: false,
    });
  });

  it('switches off at level 0', async () => {
    const { resident, dimmer } = await startOccupiedUnit('dimmer');
    await resident.runCommand(dimmer, 'set_level', { levelPct: 60 });

    await resident.runCommand(dimmer, 'set_level', { levelPct: 0 });

    expect((await resident.fetchDevice(dimmer)).state).toEqual({
      on: false,
      levelPct: 0,
      pending: false,
    });
  });

  it('restores the last level when switched on', async () => {
    const { resident, dimmer } = await startOccupiedUnit('dimmer');
    await resident.runCommand(dimmer, 'set_level', { levelPct: 35 });
    await resident.runCommand(dimmer, 'set_level', { levelPct: 0 });

    await resident.runCommand(dimmer, 'set_power', { on: true });

    expect((await resident.fetchDevice(dimmer)).state.levelPct).toBe(35);
  });
});
