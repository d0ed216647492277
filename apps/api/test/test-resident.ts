import { randomUUID } from 'node:crypto';
import { HOUR_MS, type InvitationRequest, toIsoString } from '@casita/contracts';
import {
  type GrantOptions,
  type SampleDevices,
  type SampleUnit,
  type SimulatedDevice,
  waitUntil,
} from '@casita/simulators';
import { startTestApi, type TestApi } from './test-api';
import { createTestImage } from './test-photo';
import { openTestSocket } from './test-socket';

/** One signed-in phone of a resident. */
export class TestResident {
  pushToken = randomUUID();

  constructor(
    private readonly api: TestApi,
    private readonly unit: SampleUnit,
    readonly id: string,
    readonly email: string,
    readonly token: string,
  ) {}

  get http() {
    return this.api.createAgent(this.token);
  }

  async fetchJson(path: string) {
    return (await this.http.get(path).expect(200)).body;
  }

  /** Returns the device once every report in transit is applied. */
  async fetchDevice({ id }: SimulatedDevice) {
    await this.api.waitForIdle();
    return (await this.fetchJson('/devices')).find((device) => device.id === id);
  }

  async fetchEventValues({ id }: SimulatedDevice) {
    await this.api.waitForIdle();
    return (await this.fetchJson(`/sensors/${id}/events`)).map((event) => event.value);
  }

  async fetchCommand(commandId: string) {
    await this.api.waitForIdle();
    return this.fetchJson(`/commands/${commandId}`);
  }

  postCommand(device: SimulatedDevice, action: string, payload: object, id: string = randomUUID()) {
    return this.http.post(`/devices/${device.id}/commands`).send({ id, action, payload });
  }

  /** Posts a command and returns it once the device has answered, if it does. */
  async runCommand(device: SimulatedDevice, action: string, payload: object) {
    const response = await this.postCommand(device, action, payload).expect(202);
    return this.fetchCommand(response.body.id);
  }

  async grantAccess(lock: SimulatedDevice, options: Partial<GrantOptions> = {}) {
    const grant = this.unit.createLockGrant(lock, { pin: '482913', ...options });
    await this.api.platform
      .put(`/platform/residents/${this.id}/lock-access/${lock.id}`)
      .send(grant)
      .expect(200);
    await this.api.waitForIdle();
    return grant;
  }

  async revokeAccess(lock: SimulatedDevice) {
    await this.api.platform
      .delete(`/platform/residents/${this.id}/lock-access/${lock.id}`)
      .expect(204);
    await this.api.waitForIdle();
  }

  postGuestPin(lock: SimulatedDevice, fields: object = {}) {
    const now = this.api.clock.now();
    const request = {
      guestName: 'Marta',
      validFrom: toIsoString(now),
      validTo: toIsoString(now + 4 * HOUR_MS),
    };
    return this.http.post(`/lock/${lock.id}/guest-pins`).send({ ...request, ...fields });
  }

  async createGuestPin(lock: SimulatedDevice, fields: object = {}) {
    const { body } = await this.postGuestPin(lock, fields).expect(201);
    await this.api.waitForIdle();
    return body;
  }

  postPhoto(bytes: Buffer) {
    return this.http.post('/photos').attach('photo', bytes, 'photo.jpg');
  }

  /** Returns the photo's url. */
  async uploadPhoto() {
    return (await this.postPhoto(await createTestImage().jpeg().toBuffer()).expect(201)).body.url;
  }

  async moveOut() {
    await this.api.platform.delete(`/platform/residents/${this.id}`).expect(204);
    await this.api.waitForIdle();
  }

  async registerPushToken(fields: object = {}) {
    const registration = {
      token: this.pushToken,
      platform: 'ios',
      systemLanguage: 'en-US',
      ...fields,
    };
    await this.http.put('/me/push-token').send(registration).expect(204);
  }

  /** Returns the pushes delivered to this phone once nothing more is due. */
  async listPushes() {
    await this.api.waitForIdle();
    return this.api.simulators.pushGateway.deliveries.filter(
      ({ tokens }) => tokens[0] === this.pushToken,
    );
  }

  async listPushTitles() {
    return (await this.listPushes()).map(({ title }) => title);
  }

  async subscribeSocket() {
    const socket = await openTestSocket(this.api.url);
    socket.sendMessage({ type: 'subscribe', unitId: this.unit.id, token: this.token });
    await socket.waitForMessage('subscribed');
    return socket;
  }

  postTicket(fields: object = {}) {
    const ticket = {
      id: randomUUID(),
      subject: 'Keypad is slow',
      category: 'lock',
      description: 'It lags.',
    };
    return this.http.post('/tickets').send({ ...ticket, ...fields });
  }

  async requestSignInCode() {
    const { smtp } = this.api.simulators;
    const mailCount = smtp.listMails(this.email).length;
    await this.api.anonymous.post('/auth/sign-in-codes').send({ email: this.email }).expect(202);
    return waitUntil(() => smtp.listMails(this.email)[mailCount]?.code);
  }

  async signInSecondPhone(phoneName?: string) {
    const request = { email: this.email, signInCode: await this.requestSignInCode(), phoneName };
    const { body } = await this.api.anonymous.post('/auth/sign-in').send(request).expect(200);
    return new TestResident(this.api, this.unit, this.id, this.email, body.token);
  }
}

export async function createTestInvitation(
  api: TestApi,
  unit: SampleUnit,
  fields: Partial<InvitationRequest> = {},
) {
  const request = {
    unitId: unit.id,
    email: `${randomUUID()}@example.com`,
    displayName: 'Ana',
    ...fields,
  };
  const invitation = await api.platformClient.createInvitation(request);
  const mail = api.simulators.smtp.listMails(request.email).at(-1);
  return { ...invitation, email: request.email, mail, code: mail.code };
}

export async function createTestResident(
  api: TestApi,
  unit: SampleUnit,
  fields: Partial<InvitationRequest> = {},
) {
  const { email, code } = await createTestInvitation(api, unit, fields);
  const { body } = await api.anonymous
    .post('/auth/sign-in')
    .send({ email, invitationCode: code })
    .expect(200);
  return new TestResident(api, unit, body.resident.id, email, body.token);
}

/** Starts an API with one unit, assigns the named sample devices, and signs one resident in. */
export async function startOccupiedUnit(...deviceKeys: Array<keyof SampleDevices>) {
  const api = await startTestApi();
  const unit = await api.createUnit();
  for (const key of deviceKeys) await unit.assignDevice(unit.devices[key]);
  const resident = await createTestResident(api, unit);
  await api.waitForIdle();
  unit.hub.receivedCommands.length = 0;
  return { api, unit, hub: unit.hub, resident, ...unit.devices };
}

export async function startUnitWithPush(...deviceKeys: Array<keyof SampleDevices>) {
  const context = await startOccupiedUnit(...deviceKeys);
  await context.resident.registerPushToken();
  return context;
}

export function listSetPayloads(unit: SampleUnit) {
  return unit.hub.receivedCommands
    .filter(({ topic }) => topic.endsWith('/set'))
    .map(({ payload }) => JSON.parse(payload));
}
