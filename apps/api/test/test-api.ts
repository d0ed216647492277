import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { setImmediate } from 'node:timers/promises';
import { crc32 } from 'node:zlib';
import {
  LOOPBACK_HOST,
  ManualClock,
  PlatformClient,
  SampleUnit,
  type ServiceSimulators,
  startServiceSimulators,
  TcpProxy,
  waitUntil,
} from '@casita/simulators';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { like } from 'drizzle-orm';
import { levels } from 'pino';
import supertest from 'supertest';
import { onTestFinished } from 'vitest';
import { createApp, parseConfig } from '../src';
import { Database } from '../src/database/database';
import { BrokerConnection } from '../src/hub/broker-connection';
import { packetReceipts } from '../src/hub/hub.table';
import { PushOutbox } from '../src/notifications/push-outbox';
import { getDatabasePath } from '../src/paths';

const START_TIME = Date.parse('2027-03-01T20:00:00Z');

/** The real API on a real SQLite file, connected to the simulators, with a manual clock. */
export class TestApi {
  readonly clock = new ManualClock(START_TIME);
  readonly logLines: string[] = [];
  readonly units: SampleUnit[] = [];
  readonly platformClient: PlatformClient;
  app!: NestExpressApplication;
  url = '';

  constructor(
    readonly simulators: ServiceSimulators,
    /** The link between the API and the broker. */
    readonly brokerLink: TcpProxy,
    private readonly environment: Record<string, string>,
  ) {
    this.platformClient = new PlatformClient('', simulators.environment.PLATFORM_API_KEY);
  }

  get anonymous() {
    return supertest.agent(this.url);
  }

  get platform() {
    return this.createAgent(this.simulators.environment.PLATFORM_API_KEY);
  }

  get orm() {
    return this.app.get(Database).orm;
  }

  createAgent(token: string) {
    return supertest.agent(this.url).auth(token, { type: 'bearer' });
  }

  async startServer() {
    const config = parseConfig({
      ...this.simulators.environment,
      MQTT_URL: `mqtt://${LOOPBACK_HOST}:${this.brokerLink.port}`,
      LOG_LEVEL: 'trace',
      ...this.environment,
    });
    this.app = await createApp(config, this.clock, { write: (line) => this.logLines.push(line) });
    await this.app.listen(0, LOOPBACK_HOST);
    this.url = await this.app.getUrl();
    this.platformClient.apiUrl = this.url;
    await this.waitForSubscription(true);
  }

  async stopServer() {
    await this.app.close();
  }

  async restartServer(actWhileStopped?: () => unknown) {
    await this.stopServer();
    await actWhileStopped?.();
    await this.startServer();
    await this.waitForIdle();
  }

  async setBrokerReachable(isReachable: boolean) {
    this.brokerLink.setLinkState(isReachable ? 'up' : 'cut');
    await this.waitForSubscription(isReachable);
  }

  async createUnit() {
    const hubOptions = {
      unitId: `unit-${this.units.length + 1}`,
      brokerUrl: this.simulators.broker.url,
      clock: this.clock,
    };
    const unit = new SampleUnit(this.platformClient, hubOptions);
    this.units.push(unit);
    await unit.provisionUnit();
    await this.waitForReports();
    return unit;
  }

  async advanceTime(durationMs: number) {
    this.clock.advanceTime(durationMs);
    await this.waitForIdle();
  }

  /** Resolves when no MQTT message is in transit and no push is due. */
  async waitForIdle() {
    await this.waitForReports();
    await setImmediate();
    await waitUntil(() => this.app.get(PushOutbox).listDueQueues().length === 0);
  }

  /** Repeats a marker round trip with every hub until one passes without any other message. */
  async waitForReports() {
    for (const unit of this.units) {
      let commandCount: number;
      do {
        commandCount = unit.hub.receivedCommands.length;
        await this.sendMarkerToApi(unit);
        await this.sendMarkerToHub(unit);
      } while (unit.hub.receivedCommands.length !== commandCount);
    }
  }

  listErrorLogs() {
    return this.logLines.filter((line) => JSON.parse(line).level >= levels.values.error);
  }

  waitForSubscription(isSubscribed: boolean) {
    return waitUntil(() => this.app.get(BrokerConnection).isSubscribed === isSubscribed);
  }

  private async sendMarkerToApi({ id, hub }: SampleUnit) {
    if (!hub.isConnected) {
      await waitUntil(async () => !(await this.platformClient.getUnit(id)).hubOnline);
      return;
    }
    const marker = randomUUID();
    hub.publishReport('test/marker', marker);
    await hub.flushReports();
    const checksum = crc32(marker, crc32(`units/${id}/test/marker`));
    await waitUntil(() =>
      this.orm
        .select()
        .from(packetReceipts)
        .where(like(packetReceipts.fingerprints, `%:${checksum}"%`))
        .get(),
    );
  }

  private async sendMarkerToHub({ id, hub }: SampleUnit) {
    if (!hub.isConnected) return;

    const topic = 'zigbee2mqtt/marker/get';
    const findMarkerIndex = () =>
      hub.receivedCommands.findIndex((command) => command.topic === topic);
    this.app.get(BrokerConnection).publishMessage(`commands/${id}/${topic}`, '{}');
    await waitUntil(() => findMarkerIndex() >= 0);
    hub.receivedCommands.splice(findMarkerIndex(), 1);
  }
}

/** Returns the database files and the log as one Latin-1 string, to search for secrets. */
export function readStoredBytes(api: TestApi) {
  const databasePath = getDatabasePath(api.simulators.environment.DATA_DIRECTORY);
  const files = [databasePath, `${databasePath}-wal`].map((path) => readFileSync(path, 'latin1'));
  return [...files, ...api.logLines].join('\n');
}

/** Everything that it starts is stopped when the current test ends. */
export async function startTestApi(environment: Record<string, string> = {}) {
  const simulators = await startServiceSimulators();
  const brokerLink = await new TcpProxy(simulators.broker.port).startProxy();
  const api = new TestApi(simulators, brokerLink, environment);
  await api.startServer();
  onTestFinished(async () => {
    await simulators.pushGateway.stopServer();
    await api.stopServer();
    await Promise.all(api.units.map(({ hub }) => hub.disconnectHub()));
    await brokerLink.stopProxy();
    await simulators.stopSimulators();
  });
  return api;
}
