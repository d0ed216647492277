import { DAY_MS, HOUR_MS, SECOND_MS } from '@casita/contracts';
import Sqlite from 'better-sqlite3';
import { describe, expect, it } from 'vitest';
import { startTestApi } from '../../test/test-api';
import { createTestResident, startOccupiedUnit, startUnitWithPush } from '../../test/test-resident';
import { getDatabasePath } from '../paths';
import { pushTokens } from '../sessions/sessions.table';
import { pushDeliveries } from './notifications.table';

async function raiseAlarmWithGateway(behavior: string) {
  const context = await startUnitWithPush('smoke');
  const gateway = context.api.simulators.pushGateway;
  gateway.behaviorByToken.set(context.resident.pushToken, behavior);
  context.smoke.reportValues({ smoke: true });
  context.smoke.reportValues({ smoke: false });
  await context.api.waitForIdle();
  return { ...context, gateway };
}

describe('the gateway request for an alarm', () => {
  async function captureAlarm(registration: object) {
    const { resident, smoke } = await startOccupiedUnit('smoke');
    await resident.registerPushToken(registration);
    smoke.reportValues({ smoke: true });
    const [push] = await resident.listPushes();
    return { push, resident };
  }

  it('names the event that a tap opens', async () => {
    const { push, resident } = await captureAlarm({});

    expect(push.data.body).toEqual({ eventId: (await resident.fetchJson('/alerts'))[0].id });
  });

  it('is time-sensitive on iOS', async () => {
    const { push } = await captureAlarm({ platform: 'ios' });

    expect(push).toMatchObject({
      platform: 1,
      topic: 'app.casita.resident',
      priority: 'high',
      interruption_level: 'time-sensitive',
    });
  });

  it('is critical on an iPhone that allows it', async () => {
    const { push } = await captureAlarm({ platform: 'ios', allowsCriticalAlerts: true });

    expect(push).toMatchObject({ interruption_level: 'critical', sound: { critical: 1 } });
  });

  it('uses the alarm channel on Android', async () => {
    const { push } = await captureAlarm({ platform: 'android' });

    expect(push.android).toMatchObject({
      priority: 'high',
      notification: { channel_id: 'alarms' },
    });
  });

  it('has no topic on Android', async () => {
    const { push } = await captureAlarm({ platform: 'android' });

    expect(push).not.toHaveProperty('topic');
  });

  it('carries PUSH_GATEWAY_TOKEN', async () => {
    const api = await startTestApi({ PUSH_GATEWAY_TOKEN: 'gateway-token' });
    const resident = await createTestResident(api, await api.createUnit());
    await resident.registerPushToken();

    await resident.http.post('/me/test-alert');

    await api.waitForIdle();
    expect(api.simulators.pushGateway.lastAuthorizationHeader).toBe('Bearer gateway-token');
  });
});

describe('alarm delivery', () => {
  it('stores and pushes an alarm that was raised while the API was stopped', async () => {
    const { api, hub, resident, smoke } = await startUnitWithPush('smoke');

    await api.restartServer(() => {
      smoke.reportValues({ smoke: true });
      return hub.flushReports();
    });

    expect([await resident.fetchEventValues(smoke), await resident.listPushTitles()]).toEqual([
      ['alarm'],
      ['Smoke detected'],
    ]);
  });

  it('pushes an event that was committed but never enqueued', async () => {
    const { api, gateway, resident } = await raiseAlarmWithGateway('unavailable');
    gateway.behaviorByToken.clear();

    await api.restartServer(() => {
      new Sqlite(getDatabasePath(api.simulators.environment.DATA_DIRECTORY))
        .exec('delete from push_deliveries; update notification_cursors set last_sequence = 0')
        .close();
    });

    expect(await resident.listPushTitles()).toEqual(['Smoke detected']);
  });

  it.each(['unavailable', 'logged_failure', 'zero_count'])(
    'retries after the gateway result %s',
    async (behavior) => {
      const { api, gateway, resident } = await raiseAlarmWithGateway(behavior);
      gateway.behaviorByToken.clear();

      await api.advanceTime(SECOND_MS);

      expect(await resident.listPushTitles()).toEqual(['Smoke detected']);
    },
  );

  it('doubles the delay between attempts', async () => {
    const { api, gateway } = await raiseAlarmWithGateway('unavailable');
    const attemptCounts = [];

    for (let second = 1; second <= 7; second += 1) {
      await api.advanceTime(SECOND_MS);
      attemptCounts.push(gateway.attempts.length);
    }

    expect(attemptCounts).toEqual([2, 2, 3, 3, 3, 3, 4]);
  });

  it('retries after a restart', async () => {
    const { api, gateway, resident } = await raiseAlarmWithGateway('unavailable');
    gateway.behaviorByToken.clear();

    await api.restartServer(() => api.clock.advanceTime(SECOND_MS));

    expect(await resident.listPushes()).toHaveLength(1);
  });

  it("states the event time, in the unit's timezone, in a late push", async () => {
    const { api, gateway, resident } = await raiseAlarmWithGateway('unavailable');
    gateway.behaviorByToken.clear();

    await api.advanceTime(3 * HOUR_MS);

    expect((await resident.listPushes())[0].message).toMatch(/^Mar 1, 12:00\sPM · Hallway/);
  });

  it('stops retrying after 24 hours', async () => {
    const { api } = await raiseAlarmWithGateway('unavailable');

    await api.advanceTime(DAY_MS + 1);

    expect(await api.orm.$count(pushDeliveries)).toBe(0);
  });

  it('drops a waiting push at sign-out', async () => {
    const { api, gateway, resident } = await raiseAlarmWithGateway('unavailable');
    await resident.http.post('/auth/sign-out');
    gateway.behaviorByToken.clear();

    await api.advanceTime(SECOND_MS);

    expect(await resident.listPushes()).toEqual([]);
  });

  it('removes an unregistered token', async () => {
    const { api } = await raiseAlarmWithGateway('unregistered');

    expect(await api.orm.$count(pushTokens)).toBe(0);
  });

  it('reaches one phone while the request for another hangs', async () => {
    const { api, unit, resident, smoke } = await startUnitWithPush('smoke');
    const roommate = await createTestResident(api, unit);
    await roommate.registerPushToken();
    api.simulators.pushGateway.behaviorByToken.set(resident.pushToken, 'no_response');

    smoke.reportValues({ smoke: true });

    await expect
      .poll(() => api.simulators.pushGateway.deliveries)
      .toMatchObject([{ tokens: [roommate.pushToken] }]);
  });
});

describe('POST /me/test-alert', () => {
  it('sends a labelled push to this phone only, by the alarm path', async () => {
    const { api, resident } = await startUnitWithPush();
    await (await resident.signInSecondPhone()).registerPushToken();

    await resident.http.post('/me/test-alert').expect(202);

    await api.waitForIdle();
    expect(api.simulators.pushGateway.deliveries).toMatchObject([
      { tokens: [resident.pushToken], title: 'Test alert', interruption_level: 'time-sensitive' },
    ]);
  });

  it('returns 409 without a push token', async () => {
    const { resident } = await startOccupiedUnit();

    expect((await resident.http.post('/me/test-alert')).body.code).toBe('push_token_missing');
  });
});
