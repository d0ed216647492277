import { hash } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type { HubNodeRow, NodeEndpoint } from '../hub.table';
import { HubNodesService } from '../hub-nodes.service';
import { HubsService } from '../hubs.service';
import type { HubMessage } from '../protocol-adapter';
import { discoverEndpoints, isUnsupportedDetector } from './discover-endpoints';
import { deviceListSchema, parsePayload } from './payload-schemas';

/** Increment when `discoverEndpoints` changes, so that unchanged lists are mapped again. */
const DISCOVERY_VERSION = 1;

/** Keeps a hub's Zigbee nodes equal to its `bridge/devices` list. */
@Injectable()
export class DeviceListService {
  constructor(
    private readonly hubs: HubsService,
    private readonly nodes: HubNodesService,
  ) {}

  /** Returns false when the list equals the stored one, as it does after every reconnection. */
  applyDeviceList({ unitId, payload }: HubMessage): boolean {
    const deviceListDigest = `${DISCOVERY_VERSION}:${hash('sha256', payload, 'base64')}`;
    if (this.hubs.findHub(unitId)?.deviceListDigest === deviceListDigest) return false;

    const entries = parsePayload(deviceListSchema, payload);
    this.hubs.updateHub(unitId, { deviceListDigest });
    const unlistedNodes = new Map(
      this.nodes
        .listNodes(unitId)
        .filter((node) => node.protocol === 'zigbee2mqtt')
        .map((node) => [node.hardwareId, node]),
    );

    for (const { ieee_address: hardwareId, friendly_name, definition, disabled } of entries) {
      if (!definition) continue;

      // A disabled device keeps its node, so that it keeps its availability.
      const endpoints = disabled ? [] : discoverEndpoints(definition);
      const fields = {
        topicName: friendly_name,
        model: definition.model,
        endpoints,
        isUnsupportedDetector: !disabled && isUnsupportedDetector(definition, endpoints),
      };
      const storedNode = unlistedNodes.get(hardwareId);
      unlistedNodes.delete(hardwareId);
      if (storedNode) this.markRemovedEndpointsOffline(storedNode, endpoints);
      this.hubs.emitNodeChange(
        storedNode
          ? this.nodes.updateNode(storedNode, fields)
          : this.nodes.insertNode({
              ...fields,
              unitId,
              hardwareId,
              protocol: 'zigbee2mqtt',
              isAvailable: true,
            }),
      );
    }

    for (const node of unlistedNodes.values()) {
      this.nodes.deleteNode(node);
      this.markRemovedEndpointsOffline(node, []);
    }
    return true;
  }

  private markRemovedEndpointsOffline(node: HubNodeRow, remainingEndpoints: NodeEndpoint[]): void {
    const endpoints = node.endpoints.filter(
      ({ key }) => !remainingEndpoints.some((endpoint) => endpoint.key === key),
    );
    this.hubs.emitNodeChange({ ...node, endpoints, isAvailable: false });
  }
}
