import { waitUntil } from '@casita/simulators';
import { HttpResponse } from 'msw';
import { describe, expect, it } from 'vitest';
import { createErrorResponse, createTestClient } from '../test/test-client';

const COMMAND_PATH = '/devices/device-1/commands';
const turnOn = { action: 'set_power', payload: { on: true } };

async function createTracker() {
  const { client, clock, mockRoute } = await createTestClient();
  const postedCommands = [];
  mockRoute('post', COMMAND_PATH, async ({ request }) => {
    postedCommands.push({
      ...(await request.json()),
      deviceId: 'device-1',
      status: 'sent',
      createdAt: new Date().toISOString(),
    });
    return HttpResponse.json(postedCommands.at(-1));
  });
  const tracker = client.commands;
  return {
    tracker,
    clock,
    mockRoute,
    postedCommands,
    getProgress: () => tracker.progressStore.getState()['device-1'],
  };
}

describe('CommandTracker', () => {
  it('sends changes within the debounce time as one command', async () => {
    const { tracker, clock, postedCommands } = await createTracker();
    tracker.requestChange(
      'device-1',
      { action: 'set_thermostat', payload: { mode: 'heat' } },
      1500,
    );
    clock.advanceTime(1499);
    tracker.requestChange('device-1', { action: 'set_thermostat', payload: { targetC: 21 } }, 1500);

    clock.advanceTime(1500);

    await expect
      .poll(() => postedCommands)
      .toMatchObject([{ payload: { mode: 'heat', targetC: 21 } }]);
  });

  it.each([
    [14_999, { phase: 'pending' }],
    [15_000, { phase: 'failed', errorCode: 'timeout' }],
  ])('after %i ms without a message from the server is %j', async (elapsedMs, expectedProgress) => {
    const { tracker, clock, getProgress } = await createTracker();
    tracker.requestChange('device-1', turnOn);

    clock.advanceTime(elapsedMs);

    expect(getProgress()).toMatchObject(expectedProgress);
  });

  it("fails with the server's error code", async () => {
    const { tracker, mockRoute, getProgress } = await createTracker();
    mockRoute('post', COMMAND_PATH, () => createErrorResponse(409, 'device_offline'));

    tracker.requestChange('device-1', turnOn);

    await expect.poll(getProgress).toEqual({ phase: 'failed', errorCode: 'device_offline' });
  });

  it('ignores the confirmation of a command that a newer change replaced', async () => {
    const { tracker, postedCommands, getProgress } = await createTracker();
    tracker.requestChange('device-1', turnOn);
    const firstCommand = await waitUntil(() => postedCommands[0]);
    tracker.requestChange('device-1', { action: 'set_power', payload: { on: false } }, 1500);

    tracker.applyCommand({ ...firstCommand, status: 'confirmed' });

    expect(getProgress().phase).toBe('pending');
  });
});
