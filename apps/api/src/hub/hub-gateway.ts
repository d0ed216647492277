import { Inject, Injectable, type OnApplicationBootstrap } from '@nestjs/common';
import type { IPublishPacket } from 'mqtt';
import type { Logger } from 'pino';
import { AppClock } from '../common/app-clock';
import { LOGGER } from '../common/logging';
import { RateCounter } from '../common/rate-counter';
import { Database, runBatchItem } from '../database/database';
import { BrokerConnection } from './broker-connection';
import type { HubProtocol } from './hub.table';
import type { EndpointAddress, HubCommand } from './hub.types';
import { HubNodesService } from './hub-nodes.service';
import { HubsService } from './hubs.service';
import { NukiAdapter } from './nuki/nuki.adapter';
import { PacketReceipts } from './packet-receipts';
import { InvalidMessageError, type ProtocolAdapter } from './protocol-adapter';
import { Zigbee2MqttAdapter } from './zigbee2mqtt/zigbee2mqtt.adapter';

const MAX_PAYLOAD_BYTES = 2 * 1024 * 1024;
const MAX_LOGGED_TOPIC_LENGTH = 200;
const MAX_LOG_LINES_PER_UNIT_PER_MINUTE = 20;
const REPORT_TOPIC_PATTERN = /^units\/([A-Za-z0-9_-]{1,64})\/([^/]+)\/(.+)$/;

/** Routes reports and commands between the broker and the protocol adapters. */
@Injectable()
export class HubGateway implements OnApplicationBootstrap {
  private readonly adapters: Map<string, ProtocolAdapter>;
  private readonly logLineCounter: RateCounter;

  constructor(
    private readonly broker: BrokerConnection,
    private readonly database: Database,
    private readonly receipts: PacketReceipts,
    private readonly hubs: HubsService,
    private readonly nodes: HubNodesService,
    @Inject(LOGGER) private readonly logger: Logger,
    clock: AppClock,
    zigbeeAdapter: Zigbee2MqttAdapter,
    nukiAdapter: NukiAdapter,
  ) {
    this.adapters = new Map<HubProtocol, ProtocolAdapter>([
      ['zigbee2mqtt', zigbeeAdapter],
      ['nuki', nukiAdapter],
    ]);
    this.logLineCounter = new RateCounter(clock);
  }

  onApplicationBootstrap(): void {
    this.broker.openConnection((packets) => this.handleBatch(packets));
  }

  /** Publishes `command` after the current transaction commits. Delivery is not guaranteed. */
  sendCommand(address: EndpointAddress, command: HubCommand): void {
    const target = this.nodes.findEndpoint(address);
    if (!target) return;

    const { node, endpoint } = target;
    const message = this.adapters.get(node.protocol)?.encodeCommand(node, endpoint, command);
    if (!message) return;

    const topic = `commands/${node.unitId}/${node.protocol}/${message.subtopic}`;
    this.database.runAfterCommit(() => this.broker.publishMessage(topic, message.payload));
  }

  private handleBatch(packets: IPublishPacket[]): void {
    for (const packet of this.receipts.recordPackets(packets)) {
      runBatchItem(
        () => this.routePacket(packet),
        (error) => this.logRejectedPacket(packet, error),
      );
    }
  }

  private routePacket(packet: IPublishPacket): void {
    const [, unitId, protocol, subtopic] = REPORT_TOPIC_PATTERN.exec(packet.topic) ?? [];
    if (!unitId || !protocol || !subtopic) {
      throw new InvalidMessageError('topic must match units/<unitId>/<protocol>/<subtopic>');
    }
    if (packet.payload.length > MAX_PAYLOAD_BYTES) {
      throw new InvalidMessageError(
        `payload must be at most ${MAX_PAYLOAD_BYTES} bytes, received ${packet.payload.length}`,
      );
    }
    // An empty payload only clears a retained topic.
    if (packet.payload.length === 0) return;

    const message = {
      unitId,
      subtopic,
      payload: packet.payload.toString().trim(),
      isRetained: packet.retain,
    };
    const adapter = this.adapters.get(protocol);
    if (adapter) {
      this.hubs.recordActivity(message);
      adapter.handleMessage(message);
    } else if (protocol === 'hub' && subtopic === 'connected') {
      this.hubs.handleConnectedMessage(message);
    }
  }

  private logRejectedPacket(packet: IPublishPacket, error: unknown): void {
    const topic = packet.topic.slice(0, MAX_LOGGED_TOPIC_LENGTH);
    const unitId = topic.split('/')[1] ?? '';
    if (this.logLineCounter.recordHit(unitId).hitCount > MAX_LOG_LINES_PER_UNIT_PER_MINUTE) return;

    if (error instanceof InvalidMessageError) {
      this.logger.warn({ topic, reason: error.message }, 'Invalid hub message ignored');
    } else {
      this.logger.error({ topic, err: error }, 'Hub message handler failed');
    }
  }
}
