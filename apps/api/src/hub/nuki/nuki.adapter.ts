import { MINUTE_MS } from '@casita/contracts';
import { LOCK_ACTION_CODES } from '@casita/nuki';
import { Injectable } from '@nestjs/common';
import { AppClock } from '../../common/app-clock';
import type { HubNodeRow, NodeEndpoint } from '../hub.table';
import type { DeviceReading, HubCommand, ReportTiming } from '../hub.types';
import { getEndpointAddress, HubNodesService } from '../hub-nodes.service';
import { HubReports } from '../hub-reports';
import { HubsService } from '../hubs.service';
import {
  type HubMessage,
  InvalidMessageError,
  type OutgoingMessage,
  type ProtocolAdapter,
} from '../protocol-adapter';
import { parseNukiReport } from './nuki-payloads';

const MAX_LOCKS_PER_HUB = 16;
const SUBTOPIC_PATTERN = /^([0-9A-Fa-f]{1,8})\/(\w+)$/;

const NO_TIMESTAMP: ReportTiming = { hubTimestamp: null, mayBeQueued: false };

const LOCK_ENDPOINT: NodeEndpoint = {
  key: 'lock',
  profile: {
    type: 'lock',
    supportsPinProgramming: false,
    supportsBluetooth: true,
    requiresSerialCommands: true,
  },
  bindings: {},
};

@Injectable()
export class NukiAdapter implements ProtocolAdapter {
  constructor(
    private readonly hubs: HubsService,
    private readonly nodes: HubNodesService,
    private readonly reports: HubReports,
    private readonly clock: AppClock,
  ) {}

  handleMessage(message: HubMessage): void {
    const [, nukiId, topicName] = SUBTOPIC_PATTERN.exec(message.subtopic) ?? [];
    if (!nukiId || !topicName) throw new InvalidMessageError('topic must end in <nukiId>/<name>');

    const report = parseNukiReport(topicName, message.payload);
    if (!report) return;

    const storedNode = this.getOrCreateNode(message.unitId, nukiId);
    const isState = topicName === 'state';
    // On each reconnection, the bridge resends retained topics without the retain flag.
    const isReplay = message.isRetained || (isState && message.payload === storedNode.statePayload);
    const node = isState
      ? this.nodes.updateNode(storedNode, { statePayload: message.payload })
      : storedNode;
    const address = getEndpointAddress(node, LOCK_ENDPOINT);
    switch (report.type) {
      case 'availability':
        this.hubs.setNodeAvailability(node, report.isAvailable);
        return;
      case 'reading':
        if (!isReplay) this.completeOperation(node, report.reading);
        this.reports.emit('reading', {
          ...address,
          reading: report.reading,
          isReplay,
          ...NO_TIMESTAMP,
        });
        return;
      case 'commandResult':
        if (isReplay) return;
        this.reports.emit('commandResult', { ...address, outcome: report.outcome });
        return;
      case 'operation':
        if (isReplay) return;
        this.nodes.updateNode(node, {
          announcedOperation: { operation: report.operation, announcedAt: this.clock.now() },
        });
    }
  }

  encodeCommand(
    node: HubNodeRow,
    _endpoint: NodeEndpoint,
    command: HubCommand,
  ): OutgoingMessage | null {
    const write = command.type === 'write' ? command.writes[0] : undefined;
    if (write?.field !== 'lockState') return null;

    const actionCode = LOCK_ACTION_CODES[write.value === 'locked' ? 'lock' : 'unlock'];
    return { subtopic: `${node.topicName}/lockAction`, payload: String(actionCode) };
  }

  private getOrCreateNode(unitId: string, nukiId: string): HubNodeRow {
    const node = this.nodes.findNode(unitId, 'nuki', nukiId);
    if (node) return node;

    const locks = this.nodes.listNodes(unitId).filter(({ protocol }) => protocol === 'nuki');
    if (locks.length >= MAX_LOCKS_PER_HUB) {
      throw new InvalidMessageError(`a hub can have at most ${MAX_LOCKS_PER_HUB} Nuki locks`);
    }
    return this.nodes.insertNode({
      unitId,
      hardwareId: nukiId,
      protocol: 'nuki',
      topicName: nukiId,
      model: 'Nuki Smart Lock',
      isAvailable: false,
      endpoints: [LOCK_ENDPOINT],
    });
  }

  /** `lockActionEvent` precedes the movement, so it counts only when the matching state follows. */
  private completeOperation(node: HubNodeRow, reading: DeviceReading): void {
    if (!node.announcedOperation) return;

    const { operation, announcedAt } = node.announcedOperation;
    const isComplete = reading.lockState === (operation.action === 'lock' ? 'locked' : 'unlocked');
    if (!isComplete && !reading.jammed) return;

    this.nodes.updateNode(node, { announcedOperation: null });
    if (isComplete && this.clock.now() - announcedAt <= MINUTE_MS) {
      const address = getEndpointAddress(node, LOCK_ENDPOINT);
      this.reports.emit('lockOperation', { ...address, ...NO_TIMESTAMP, operation });
    }
  }
}
