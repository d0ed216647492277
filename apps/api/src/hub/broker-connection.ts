import { randomBytes } from 'node:crypto';
import { Socket } from 'node:net';
import { Inject, Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { connect, type IPublishPacket, type MqttClient } from 'mqtt';
import type { Logger } from 'pino';
import { AppClock } from '../common/app-clock';
import { DomainEvents } from '../common/domain-events';
import { LOGGER } from '../common/logging';
import type { AppConfig } from '../config/app-config';
import { Database } from '../database/database';
import { BrokerStatusChangedEvent } from './hub.events';
import { brokerSessions } from './hub.table';

const REPORT_TOPIC_FILTER = 'units/+/#';
/** Bounds how late a command can reach the broker over a stalled link. */
const KEEPALIVE_SECONDS = 5;
const MAX_BATCH_SIZE = 500;

type BatchHandler = (packets: IPublishPacket[]) => void;

/** The API's MQTT session. It acknowledges a packet only after its batch is committed. */
@Injectable()
export class BrokerConnection implements OnApplicationShutdown {
  /** Null while the subscription is inactive. */
  subscribedAt: number | null = null;
  /** When the latest connection opened, after which the broker sends what it queued. */
  connectedAt = 0;
  private readonly client: MqttClient;
  private batch: IPublishPacket[] = [];
  private batchCommit: Promise<void> | undefined;

  constructor(
    config: ConfigService<AppConfig, true>,
    private readonly database: Database,
    private readonly clock: AppClock,
    private readonly events: DomainEvents,
    @Inject(LOGGER) private readonly logger: Logger,
  ) {
    this.client = connect(config.get<string>('MQTT_URL'), {
      manualConnect: true,
      clientId: this.getOrCreateClientId(),
      clean: false,
      keepalive: KEEPALIVE_SECONDS,
      resubscribe: false,
      reconnectOnConnackError: true,
      // A command must fail rather than wait in this process for the broker to return.
      queueQoSZero: false,
    });
  }

  get isSubscribed(): boolean {
    return this.subscribedAt !== null;
  }

  /** `handleBatch` runs inside a transaction. */
  openConnection(handleBatch: BatchHandler): void {
    this.client.on('connect', () => this.subscribeToReports());
    this.client.on('close', () => this.setSubscribedAt(null));
    this.client.on('error', (error) => this.logger.warn({ reason: error.message }, 'MQTT error'));
    this.client.handleMessage = (packet, acknowledgePacket) => {
      void this.receivePacket(packet, acknowledgePacket, handleBatch);
    };
    this.client.connect();
  }

  publishMessage(topic: string, payload: string): void {
    // QoS 0: the broker must not queue an unlock for an offline hub.
    if (this.isSubscribed) this.client.publish(topic, payload, { qos: 0, retain: false });
  }

  async onApplicationShutdown(): Promise<void> {
    this.subscribedAt = null;
    // A graceful end would flush the acknowledgements of an uncommitted batch.
    await this.client.endAsync(true);
  }

  private getOrCreateClientId(): string {
    const { orm } = this.database;
    const storedSession = orm.select().from(brokerSessions).get();
    if (storedSession) return storedSession.clientId;

    // A unit id cannot contain ".", so no hub's client id can equal this one.
    const clientId = `casita.api.${randomBytes(6).toString('hex')}`;
    orm.insert(brokerSessions).values({ clientId }).run();
    return clientId;
  }

  private subscribeToReports(): void {
    const { stream } = this.client;
    if (stream instanceof Socket) stream.setNoDelay(true);
    this.connectedAt = this.clock.now();
    // Subscribing on every connection fetches the retained QoS 0 topics, which are not queued.
    this.client.subscribe(REPORT_TOPIC_FILTER, { qos: 1 }, (error) => {
      if (error) {
        this.logger.error({ reason: error.message }, 'MQTT subscription failed');
        stream.destroy();
      } else {
        this.setSubscribedAt(this.clock.now());
      }
    });
  }

  private setSubscribedAt(subscribedAt: number | null): void {
    if (subscribedAt === this.subscribedAt) return;
    this.subscribedAt = subscribedAt;
    this.logger.info({ isSubscribed: this.isSubscribed }, 'MQTT subscription status changed');
    this.events.emitAfterCommit(new BrokerStatusChangedEvent(this.isSubscribed));
  }

  /** mqtt.js writes the PUBACK and reads the next packet when `acknowledgePacket` is called. */
  private async receivePacket(
    packet: IPublishPacket,
    acknowledgePacket: () => void,
    handleBatch: BatchHandler,
  ): Promise<void> {
    // A bounded batch lets requests and sockets run between the commits of a long backlog.
    if (this.batch.length >= MAX_BATCH_SIZE) await this.batchCommit;
    // After a failed commit, storing this packet would put it ahead of the redelivered ones.
    if (this.client.stream.destroyed) return;

    if (this.batch.length === 0) this.batchCommit = this.commitBatch(handleBatch);
    this.batch.push(packet);
    acknowledgePacket();
  }

  private async commitBatch(handleBatch: BatchHandler): Promise<void> {
    const { stream } = this.client;
    const packets = this.batch;
    // The corked stream holds every PUBACK until the commit.
    stream.cork();
    try {
      await this.database.scheduleTransaction(() => {
        this.batch = [];
        handleBatch(packets);
      });
      stream.uncork();
      // A PINGRESP waits behind a backlog, and acknowledged traffic already proves the link.
      if (packets.some(({ qos }) => qos > 0)) this.client.reschedulePing();
    } catch (error) {
      this.logger.error({ err: error, packetCount: packets.length }, 'Batch commit failed');
      // This discards the acknowledgements, so the broker redelivers the packets.
      stream.destroy();
      this.batch = [];
    }
  }
}
