import { DAY_MS, HOUR_MS, MAX_PAGE_SIZE, MINUTE_MS, toIsoString } from '@casita/contracts';
import { createSensorDefinition } from '@casita/simulators';
import { describe, expect, it } from 'vitest';
import { createTestResident, startOccupiedUnit } from '../../test/test-resident';

async function startWithSmokeAlarm() {
  const context = await startOccupiedUnit('smoke', 'contact');
  context.smoke.reportValues({ smoke: true });
  await context.api.waitForIdle();
  const [event] = await context.resident.fetchJson('/alerts');
  return { ...context, event };
}

describe('sensor history', () => {
  it('records every change of value, newest first', async () => {
    const { resident, contact } = await startOccupiedUnit('contact');

    for (const isClosed of [false, true, false]) contact.reportValues({ contact: isClosed });

    expect(await resident.fetchEventValues(contact)).toEqual(['open', 'closed', 'open']);
  });

  it('streams sensor.event', async () => {
    const { resident, flood } = await startOccupiedUnit('flood');
    const socket = await resident.subscribeSocket();

    flood.reportValues({ water_leak: true });

    expect((await socket.waitForMessage('sensor.event')).event).toMatchObject({
      kind: 'flood',
      value: 'wet',
    });
  });

  it.each([
    [false, []],
    [true, ['alarm']],
  ])('records a first report of smoke: %s as %j', async (hasSmoke, expectedValues) => {
    const { unit, hub, resident } = await startOccupiedUnit();
    const sensor = await unit.assignDevice(
      hub.addZigbeeDevice('Attic', createSensorDefinition('smoke')),
    );

    sensor.reportValues({ smoke: hasSmoke });

    expect(await resident.fetchEventValues(sensor)).toEqual(expectedValues);
  });

  it.each([
    [MINUTE_MS, 1],
    [MINUTE_MS + 1, 2],
  ])('with an alarm repeated after %i ms has %i events', async (elapsedMs, expectedCount) => {
    const { api, resident, smoke } = await startWithSmokeAlarm();
    await api.advanceTime(elapsedMs);

    smoke.reportValues({ smoke: true });

    expect(await resident.fetchEventValues(smoke)).toHaveLength(expectedCount);
  });

  it('merges a repeated open after any time', async () => {
    const { api, resident, contact } = await startOccupiedUnit('contact');
    contact.reportValues({ contact: false });
    await api.waitForIdle();
    await api.advanceTime(HOUR_MS);

    contact.reportValues({ contact: false });

    expect(await resident.fetchEventValues(contact)).toEqual(['open']);
  });

  it('records a real alarm that directly follows a self-test', async () => {
    const { resident, smoke } = await startOccupiedUnit('smoke');
    smoke.reportValues({ smoke: true, test: true });

    smoke.reportValues({ smoke: true, test: false });

    expect(await resident.fetchEventValues(smoke)).toEqual(['alarm', 'alarm']);
  });

  it.each([
    ['a battery report', ({ smoke }) => smoke.setBatteryLevel(80)],
    ['a hub restart', ({ hub }) => hub.publishRetainedTopics()],
    ['an API restart', ({ api }) => api.restartServer()],
    [
      'a resent report',
      ({ smoke, event }) => smoke.publishPayload({ smoke: true, last_seen: event.occurredAt }),
    ],
    [
      'a rename',
      ({ hub, smoke }) => {
        hub.publishReport(`zigbee2mqtt/${smoke.friendlyName}`, '', { retain: true });
        smoke.friendlyName = 'corridor';
        hub.publishDeviceList();
      },
    ],
  ])('gets no event from %s during an alarm', async (_cause, applyCause) => {
    const context = await startWithSmokeAlarm();
    await context.api.advanceTime(HOUR_MS);

    await applyCause(context);

    expect(await context.resident.fetchEventValues(context.smoke)).toEqual(['alarm']);
  });

  it('pages without gaps or repeats when events share a timestamp', async () => {
    const { api, resident, contact } = await startOccupiedUnit('contact');
    for (let index = 0; index < 70; index += 1) contact.reportValues({ contact: index % 2 === 1 });
    await api.waitForIdle();

    const firstPage = await resident.fetchJson(`/sensors/${contact.id}/events?before=&limit=50`);
    const secondPage = await resident.fetchJson(
      `/sensors/${contact.id}/events?before=${firstPage.at(-1).id}`,
    );

    const distinctIds = new Set([...firstPage, ...secondPage].map(({ id }) => id));
    expect([firstPage.length, secondPage.length, distinctIds.size]).toEqual([50, 20, 70]);
  });

  it('merges a resent copy of a report that was itself merged', async () => {
    const { api, resident, smoke } = await startWithSmokeAlarm();
    await api.advanceTime(MINUTE_MS / 2);
    const repeatedAlarm = { smoke: true, last_seen: toIsoString(api.clock.now()) };
    smoke.publishPayload(repeatedAlarm);
    await api.waitForIdle();
    await api.advanceTime(HOUR_MS);

    smoke.publishPayload(repeatedAlarm);

    expect(await resident.fetchEventValues(smoke)).toEqual(['alarm']);
  });
});

describe('the time of a sensor event', () => {
  async function fetchOccurredAt({ api, resident }) {
    await api.waitForIdle();
    return Date.parse((await resident.fetchJson('/alerts'))[0].occurredAt);
  }

  it("is the hub's time for a report that was queued during an outage", async () => {
    const context = await startOccupiedUnit('smoke');
    await context.hub.disconnectHub();
    await context.api.advanceTime(MINUTE_MS);
    const alarmAt = context.api.clock.now();
    context.smoke.reportValues({ smoke: true });
    await context.api.advanceTime(HOUR_MS);

    await context.hub.connectHub();

    expect(await fetchOccurredAt(context)).toBe(alarmAt);
  });

  it.each([-400 * DAY_MS, DAY_MS])(
    "is the arrival time when the hub's clock jumped by %i ms",
    async (offsetMs) => {
      const context = await startOccupiedUnit('smoke');

      context.smoke.publishPayload({
        smoke: true,
        last_seen: toIsoString(context.api.clock.now() + offsetMs),
      });

      expect(await fetchOccurredAt(context)).toBe(context.api.clock.now());
    },
  );

  it('is the arrival time for a live report from a hub whose clock is slow', async () => {
    const context = await startOccupiedUnit('smoke');
    await context.api.advanceTime(DAY_MS);

    context.smoke.publishPayload({
      smoke: true,
      last_seen: toIsoString(context.api.clock.now() - HOUR_MS),
    });

    expect(await fetchOccurredAt(context)).toBe(context.api.clock.now());
  });
});

describe('alerts', () => {
  it('stay listed after the sensor clears', async () => {
    const { api, resident, smoke, event } = await startWithSmokeAlarm();

    smoke.reportValues({ smoke: false });

    await api.waitForIdle();
    expect(await resident.fetchJson('/alerts')).toEqual([event]);
  });

  it('are acknowledged for a roommate too', async () => {
    const { api, unit, resident, event } = await startWithSmokeAlarm();
    const roommate = await createTestResident(api, unit);

    await roommate.http.post(`/events/${event.id}/ack`).expect(200);

    expect(await resident.fetchJson('/alerts')).toEqual([]);
  });

  it('keep their first acknowledgement time', async () => {
    const { api, resident, event } = await startWithSmokeAlarm();
    const firstResponse = await resident.http.post(`/events/${event.id}/ack`);
    await api.advanceTime(MINUTE_MS);

    const secondResponse = await resident.http.post(`/events/${event.id}/ack`);

    expect(secondResponse.body).toEqual(firstResponse.body);
  });

  it("leave the sensor's state unchanged when acknowledged", async () => {
    const { resident, smoke, event } = await startWithSmokeAlarm();

    await resident.http.post(`/events/${event.id}/ack`);

    expect((await resident.fetchDevice(smoke)).state.state).toBe('alert');
  });

  it('of a previous resident are hidden from a new one', async () => {
    const { api, unit, smoke, event } = await startWithSmokeAlarm();
    await api.advanceTime(DAY_MS);

    const newResident = await createTestResident(api, unit);

    expect({
      alerts: await newResident.fetchJson('/alerts'),
      history: await newResident.fetchEventValues(smoke),
      eventStatus: (await newResident.http.get(`/events/${event.id}`)).status,
    }).toEqual({ alerts: [], history: [], eventStatus: 404 });
  });

  it('include a smoke alarm that is older than a full page of leaks', async () => {
    const { api, resident, smoke, flood } = await startOccupiedUnit('smoke', 'flood');
    smoke.reportValues({ smoke: true });

    for (let index = 0; index < 2 * MAX_PAGE_SIZE; index += 1)
      flood.reportValues({ water_leak: index % 2 === 0 });

    await api.waitForIdle();
    expect((await resident.fetchJson('/alerts')).at(-1).kind).toBe('smoke');
  });
});

describe('GET /platform/alerts', () => {
  it('lists the hazard events after the given one, without contact events', async () => {
    const { api, unit, smoke, contact, event } = await startWithSmokeAlarm();
    contact.reportValues({ contact: false });
    smoke.reportValues({ smoke: false });
    await api.waitForIdle();

    const response = await api.platform.get('/platform/alerts').query({ after: event.id });

    expect(response.body).toMatchObject([{ unitId: unit.id, kind: 'smoke', value: 'clear' }]);
  });

  it('keeps the events of a removed detector', async () => {
    const { api, smoke, event } = await startWithSmokeAlarm();

    await api.platform.delete(`/platform/devices/${smoke.id}`).expect(204);

    expect((await api.platform.get('/platform/alerts')).body).toMatchObject([{ id: event.id }]);
  });
});
