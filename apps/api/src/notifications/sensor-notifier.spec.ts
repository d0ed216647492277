import { MINUTE_MS, toIsoString } from '@casita/contracts';
import { describe, expect, it } from 'vitest';
import { createTestResident, startUnitWithPush } from '../../test/test-resident';

const REMINDER_INTERVAL_MS = 2 * MINUTE_MS;

const sensors = {
  contact: { alert: { contact: false }, normal: { contact: true } },
  flood: { alert: { water_leak: true }, normal: { water_leak: false } },
  smoke: { alert: { smoke: true }, normal: { smoke: false } },
  co: { alert: { carbon_monoxide: true }, normal: { carbon_monoxide: false } },
};

describe('sensor notifications', () => {
  it.each([
    ['contact', 'Door or window opened'],
    ['flood', 'Water leak detected'],
    ['smoke', 'Smoke detected'],
    ['co', 'Carbon monoxide detected'],
  ])('announce only the alert value of a %s sensor', async (kind, expectedTitle) => {
    const context = await startUnitWithPush(kind);

    context[kind].reportValues(sensors[kind].alert);
    context[kind].reportValues(sensors[kind].normal);

    expect(await context.resident.listPushTitles()).toEqual([expectedTitle]);
  });

  it.each([
    ['contact', 0],
    ['flood', 0],
    ['smoke', 1],
    ['co', 1],
  ])('with %s toggled off produce %i pushes', async (kind, expectedCount) => {
    const context = await startUnitWithPush(kind);
    await context.resident.http
      .put('/me/prefs')
      .send({ notifications: { contact: false, flood: false, [kind]: false } });

    context[kind].reportValues(sensors[kind].alert);

    expect(await context.resident.listPushes()).toHaveLength(expectedCount);
  });

  it.each([
    ['contact', MINUTE_MS, 1],
    ['contact', MINUTE_MS + 1, 2],
    ['flood', MINUTE_MS, 1],
    ['smoke', 1000, 2],
    ['co', 1000, 2],
  ])('for two %s alerts %i ms apart produce %i pushes', async (kind, elapsedMs, expectedCount) => {
    const context = await startUnitWithPush(kind);
    context[kind].reportValues(sensors[kind].alert);
    context[kind].reportValues(sensors[kind].normal);
    await context.api.waitForIdle();
    await context.api.advanceTime(elapsedMs);

    context[kind].reportValues(sensors[kind].alert);

    expect(await context.resident.listPushes()).toHaveLength(expectedCount);
  });

  it('reach every phone of every resident of the unit, and no other', async () => {
    const { api, unit, resident, smoke } = await startUnitWithPush('smoke');
    const unitPhones = [
      resident,
      await resident.signInSecondPhone(),
      await createTestResident(api, unit),
    ];
    const neighbor = await createTestResident(api, await api.createUnit());
    for (const phone of [...unitPhones, neighbor]) await phone.registerPushToken();

    smoke.reportValues({ smoke: true });

    await api.waitForIdle();
    const notifiedTokens = api.simulators.pushGateway.deliveries.flatMap(({ tokens }) => tokens);
    expect(notifiedTokens.sort()).toEqual(unitPhones.map(({ pushToken }) => pushToken).sort());
  });

  it.each([
    ['sign-out', ({ resident }) => resident.http.post('/auth/sign-out')],
    ['move-out', ({ resident }) => resident.moveOut()],
    [
      'a resident of another unit registers the same token',
      async ({ api, resident }) => {
        const neighbor = await createTestResident(api, await api.createUnit());
        await neighbor.registerPushToken({ token: resident.pushToken });
      },
    ],
  ])('stop after %s', async (_cause, applyCause) => {
    const context = await startUnitWithPush('smoke');
    await applyCause(context);

    context.smoke.reportValues({ smoke: true });

    expect(await context.resident.listPushes()).toEqual([]);
  });

  it.each([
    ['system', 'es-MX', 'Hallway: sal de inmediato y llama a emergencias.'],
    ['system', 'fr-FR', 'Hallway: leave now, then call emergency services.'],
    ['es', 'en-US', 'Hallway: sal de inmediato y llama a emergencias.'],
  ])('with locale %s on a %s phone read "%s"', async (locale, systemLanguage, expectedMessage) => {
    const { resident, smoke } = await startUnitWithPush('smoke');
    await resident.http.put('/me/prefs').send({ locale });
    await resident.registerPushToken({ systemLanguage });

    smoke.reportValues({ smoke: true });

    expect(await resident.listPushes()).toMatchObject([{ message: expectedMessage }]);
  });

  it("reach a new resident when the hub's clock dates an alarm before move-in", async () => {
    const { api, unit, smoke } = await startUnitWithPush('smoke');
    const hubTime = toIsoString(api.clock.now() + 1);
    await api.advanceTime(MINUTE_MS);
    const newResident = await createTestResident(api, unit);
    await newResident.registerPushToken();

    smoke.publishPayload({ smoke: true, last_seen: hubTime });

    expect(await newResident.listPushTitles()).toEqual(['Smoke detected']);
  });

  it('label a self-test, also one from before the assignment', async () => {
    const { api, unit, resident, smoke } = await startUnitWithPush();
    smoke.reportValues({ smoke: true, test: true });
    await api.waitForIdle();

    await unit.assignDevice(smoke);

    expect(await resident.listPushTitles()).toEqual(['Smoke detected (detector test)']);
  });
});

describe('alert reminders', () => {
  async function startWithNotifiedAlarm() {
    const context = await startUnitWithPush('smoke');
    context.smoke.reportValues({ smoke: true });
    const [push] = await context.resident.listPushes();
    return { ...context, eventId: push.data.body.eventId };
  }

  it('repeat every 2 minutes for 30 minutes', async () => {
    const { api, resident } = await startWithNotifiedAlarm();

    for (let minute = 0; minute < 40; minute += 1) await api.advanceTime(MINUTE_MS);

    expect(await resident.listPushTitles()).toEqual([
      'Smoke detected',
      ...Array(15).fill('Still active: Smoke detected'),
    ]);
  });

  it('continue after a restart', async () => {
    const { api, resident } = await startWithNotifiedAlarm();
    await api.restartServer();

    await api.advanceTime(REMINDER_INTERVAL_MS);

    expect(await resident.listPushes()).toHaveLength(2);
  });

  it.each([
    ['acknowledgement', ({ resident, eventId }) => resident.http.post(`/events/${eventId}/ack`)],
    ['a clear report', ({ smoke }) => smoke.reportValues({ smoke: false })],
  ])('stop at %s', async (_cause, applyCause) => {
    const context = await startWithNotifiedAlarm();
    await applyCause(context);
    await context.api.waitForIdle();

    await context.api.advanceTime(REMINDER_INTERVAL_MS);

    expect(await context.resident.listPushes()).toHaveLength(1);
  });
});
