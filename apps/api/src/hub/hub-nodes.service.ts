import { Injectable } from '@nestjs/common';
import { and, eq, sql } from 'drizzle-orm';
import { bindColumn } from '../database/bind-column';
import { Database } from '../database/database';
import { RowCache } from '../database/row-cache';
import {
  type HubNodeRow,
  type HubProtocol,
  hubNodes,
  type NewHubNode,
  type NodeEndpoint,
} from './hub.table';
import type { EndpointAddress } from './hub.types';

export function getEndpointAddress(node: HubNodeRow, endpoint: NodeEndpoint): EndpointAddress {
  return { unitId: node.unitId, discoveryId: `${node.hardwareId}:${endpoint.key}` };
}

/** Stores the physical devices of each hub. */
@Injectable()
export class HubNodesService {
  private readonly statements;
  private readonly nodesByUnit: RowCache<HubNodeRow[]>;

  constructor(private readonly database: Database) {
    const { orm } = database;
    const isInUnit = eq(hubNodes.unitId, sql.placeholder('unitId'));
    const isNode = and(isInUnit, eq(hubNodes.hardwareId, sql.placeholder('hardwareId')));
    this.statements = {
      selectByUnit: orm.select().from(hubNodes).where(isInUnit).prepare(),
      deleteNode: orm.delete(hubNodes).where(isNode).prepare(),
      updateNode: orm
        .update(hubNodes)
        .set({
          topicName: bindColumn(hubNodes.topicName),
          model: bindColumn(hubNodes.model),
          isAvailable: bindColumn(hubNodes.isAvailable),
          isUnsupportedDetector: bindColumn(hubNodes.isUnsupportedDetector),
          endpoints: bindColumn(hubNodes.endpoints),
          statePayload: bindColumn(hubNodes.statePayload),
          announcedOperation: bindColumn(hubNodes.announcedOperation),
        })
        .where(isNode)
        .prepare(),
    };
    this.nodesByUnit = new RowCache(database, (unitId) =>
      this.statements.selectByUnit.all({ unitId }),
    );
  }

  listNodes(unitId: string): readonly HubNodeRow[] {
    return this.nodesByUnit.getValue(unitId);
  }

  findNode(unitId: string, protocol: HubProtocol, topicName: string): HubNodeRow | undefined {
    return this.listNodes(unitId).find(
      (node) => node.topicName === topicName && node.protocol === protocol,
    );
  }

  findEndpoint({
    unitId,
    discoveryId,
  }: EndpointAddress): { node: HubNodeRow; endpoint: NodeEndpoint } | undefined {
    const [hardwareId] = discoveryId.split(':');
    const node = this.listNodes(unitId).find((candidate) => candidate.hardwareId === hardwareId);
    const endpoint = node?.endpoints.find(
      (candidate) => getEndpointAddress(node, candidate).discoveryId === discoveryId,
    );
    return node && endpoint && { node, endpoint };
  }

  insertNode(node: NewHubNode): HubNodeRow {
    this.nodesByUnit.invalidateKey(node.unitId);
    return this.database.orm.insert(hubNodes).values(node).returning().get();
  }

  updateNode(node: HubNodeRow, changes: Partial<HubNodeRow>): HubNodeRow {
    const updatedNode = { ...node, ...changes };
    this.nodesByUnit.invalidateKey(node.unitId);
    this.statements.updateNode.run(updatedNode);
    return updatedNode;
  }

  deleteNode(node: HubNodeRow): void {
    this.nodesByUnit.invalidateKey(node.unitId);
    this.statements.deleteNode.run(node);
  }
}
