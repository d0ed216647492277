import { isDeepStrictEqual } from 'node:util';
import { Injectable } from '@nestjs/common';
import { Database } from '../../database/database';
import type { HubNodeRow, NodeEndpoint } from '../hub.table';
import type { EndpointAddress, HubCommand, ReportTiming } from '../hub.types';
import { getEndpointAddress, HubNodesService } from '../hub-nodes.service';
import { HubReports } from '../hub-reports';
import { HubsService } from '../hubs.service';
import {
  type HubMessage,
  InvalidMessageError,
  type OutgoingMessage,
  type ProtocolAdapter,
} from '../protocol-adapter';
import { DeviceListService } from './device-list.service';
import { encodeZigbeeRequest } from './encode-command';
import { bridgeInfoSchema, listConfigErrors } from './hub-settings';
import { parseLockOperation, parsePinSlots } from './parse-lock-report';
import { parseReading } from './parse-reading';
import {
  logLineSchema,
  onlineStateSchema,
  parsePayload,
  type StatePayload,
  statePayloadSchema,
} from './payload-schemas';
import { getCommandProperty } from './property-bindings';
import { UnmatchedMessageBuffer } from './unmatched-message-buffer';

const AVAILABILITY_SUFFIX = '/availability';
const UNUSED_SUBTOPIC_PATTERN = /^bridge\/|\/(set|get)(\/|$)/;
const FAILED_SET_PATTERN = /'set' '([^']{1,128})' to '(.{1,256}?)' failed/;

function parseLastSeen(payload: StatePayload): number | null {
  const lastSeen =
    typeof payload.last_seen === 'string' ? Date.parse(payload.last_seen) : Number.NaN;
  return Number.isNaN(lastSeen) ? null : lastSeen;
}

/** The log names a property without its endpoint suffix: `state` for `state_l2`. */
function hasCommandProperty(endpoint: NodeEndpoint, loggedProperty: string): boolean {
  return Object.values(endpoint.bindings)
    .map(getCommandProperty)
    .some((property) => property === loggedProperty || property.startsWith(`${loggedProperty}_`));
}

@Injectable()
export class Zigbee2MqttAdapter implements ProtocolAdapter {
  constructor(
    private readonly database: Database,
    private readonly hubs: HubsService,
    private readonly nodes: HubNodesService,
    private readonly deviceList: DeviceListService,
    private readonly unmatchedMessages: UnmatchedMessageBuffer,
    private readonly reports: HubReports,
  ) {}

  handleMessage(message: HubMessage): void {
    switch (message.subtopic) {
      case 'bridge/state':
        this.handleBridgeState(message);
        break;
      case 'bridge/info':
        this.handleBridgeInfo(message);
        break;
      case 'bridge/devices':
        // A list that fails halfway must change nothing.
        this.database.runTransaction(() => this.handleDeviceList(message));
        break;
      case 'bridge/logging':
        this.handleLogLine(message);
        break;
      default:
        this.handleDeviceMessage(message);
    }
  }

  encodeCommand(
    node: HubNodeRow,
    endpoint: NodeEndpoint,
    command: HubCommand,
  ): OutgoingMessage | null {
    const { method, payload } = encodeZigbeeRequest(endpoint.bindings, command);
    if (Object.keys(payload).length === 0) return null;
    return { subtopic: `${node.hardwareId}/${method}`, payload: JSON.stringify(payload) };
  }

  private handleBridgeState({ unitId, payload }: HubMessage): void {
    const isZigbeeOnline = parsePayload(onlineStateSchema, payload).state === 'online';
    if (this.hubs.findHub(unitId)?.isZigbeeOnline !== isZigbeeOnline) {
      this.hubs.updateHub(unitId, { isZigbeeOnline });
    }
  }

  private handleBridgeInfo({ unitId, payload }: HubMessage): void {
    const configErrors = listConfigErrors(parsePayload(bridgeInfoSchema, payload).config);
    if (!isDeepStrictEqual(this.hubs.findHub(unitId)?.configErrors, configErrors)) {
      this.hubs.updateHub(unitId, { configErrors });
    }
  }

  private handleDeviceList(message: HubMessage): void {
    if (!this.deviceList.applyDeviceList(message)) return;
    for (const bufferedMessage of this.unmatchedMessages.drainMessages(message.unitId)) {
      try {
        this.handleDeviceMessage(bufferedMessage);
      } catch (error) {
        // An invalid buffered message must not roll back the device list.
        if (!(error instanceof InvalidMessageError)) throw error;
      }
    }
  }

  private handleLogLine({ unitId, payload, isRetained }: HubMessage): void {
    const logLine = parsePayload(logLineSchema, payload);
    if (logLine.level !== 'error' || isRetained) return;

    const [, property, topicName] = FAILED_SET_PATTERN.exec(logLine.message) ?? [];
    const node = topicName && this.nodes.findNode(unitId, 'zigbee2mqtt', topicName);
    if (!property || !node) return;

    for (const endpoint of node.endpoints) {
      if (!hasCommandProperty(endpoint, property)) continue;
      this.reports.emit('commandResult', {
        ...getEndpointAddress(node, endpoint),
        outcome: 'refused',
      });
    }
  }

  private handleDeviceMessage(message: HubMessage): void {
    const { unitId, subtopic, payload } = message;
    // A name can contain slashes, so the whole subtopic is tried as a name first.
    const reportingNode = this.nodes.findNode(unitId, 'zigbee2mqtt', subtopic);
    if (reportingNode) {
      this.handleState(reportingNode, message);
    } else if (subtopic.endsWith(AVAILABILITY_SUFFIX)) {
      const isAvailable = parsePayload(onlineStateSchema, payload).state === 'online';
      const node = this.nodes.findNode(
        unitId,
        'zigbee2mqtt',
        subtopic.slice(0, -AVAILABILITY_SUFFIX.length),
      );
      if (node) this.hubs.setNodeAvailability(node, isAvailable);
      else this.unmatchedMessages.storeMessage(message);
    } else if (!UNUSED_SUBTOPIC_PATTERN.test(subtopic)) {
      parsePayload(statePayloadSchema, payload);
      this.unmatchedMessages.storeMessage(message);
    }
  }

  private handleState(node: HubNodeRow, message: HubMessage): void {
    const payload = parsePayload(statePayloadSchema, message.payload);
    const results = node.endpoints.map((endpoint) => ({
      endpoint,
      ...parseReading(endpoint, payload),
    }));
    const validResults = results.filter(({ reading }) => Object.keys(reading).length > 0);
    const invalidProperties = results.flatMap((result) => result.invalidProperties);
    if (validResults.length === 0 && invalidProperties.length > 0) {
      throw new InvalidMessageError(
        `payload has invalid values for ${invalidProperties.join(', ')}`,
      );
    }

    const mayBeQueued = this.hubs.isInBacklogWindow(message);
    const hubTimestamp = parseLastSeen(payload);
    const lock = node.endpoints.find(({ profile }) => profile.type === 'lock');
    if (lock && !message.isRetained) {
      this.emitLockReports(getEndpointAddress(node, lock), payload, { hubTimestamp, mayBeQueued });
    }
    for (const { endpoint, reading } of validResults) {
      this.reports.emit('reading', {
        reading,
        isReplay: message.isRetained,

        hubTimestamp,
        mayBeQueued,
        ...getEndpointAddress(node, endpoint),
      });
    }
  }

  private emitLockReports(
    address: EndpointAddress,
    payload: StatePayload,
    timing: ReportTiming,
  ): void {
    const operation = parseLockOperation(payload);
    if (operation) this.reports.emit('lockOperation', { ...address, ...timing, operation });
    for (const slot of parsePinSlots(payload))
      this.reports.emit('pinSlot', { ...address, ...slot });
  }
}
