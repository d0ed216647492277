import { Injectable } from '@nestjs/common';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import { Database } from '../database/database';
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

function matchNode(node: HubNodeRow): SQL | undefined {
  return and(eq(hubNodes.unitId, node.unitId), eq(hubNodes.hardwareId, node.hardwareId));
}

/** Stores the physical devices of each hub. */
@Injectable()
export class HubNodesService {
  private readonly statements;

  constructor(private readonly database: Database) {
    const { orm } = database;
    const isInUnit = eq(hubNodes.unitId, sql.placeholder('unitId'));
    this.statements = {
      selectByUnit: orm.select().from(hubNodes).where(isInUnit).prepare(),
      selectByHardwareId: orm
        .select()
        .from(hubNodes)
        .where(and(isInUnit, eq(hubNodes.hardwareId, sql.placeholder('hardwareId'))))
        .prepare(),
      selectByTopicName: orm
        .select()
        .from(hubNodes)
        .where(
          and(
            isInUnit,
            eq(hubNodes.topicName, sql.placeholder('topicName')),
            eq(hubNodes.protocol, sql.placeholder('protocol')),
          ),
        )
        .prepare(),
    };
  }

  listNodes(unitId: string): HubNodeRow[] {
    return this.statements.selectByUnit.all({ unitId });
  }

  findNode(unitId: string, protocol: HubProtocol, topicName: string): HubNodeRow | undefined {
    return this.statements.selectByTopicName.get({ unitId, protocol, topicName });
  }

  findEndpoint({
    unitId,
    discoveryId,
  }: EndpointAddress): { node: HubNodeRow; endpoint: NodeEndpoint } | undefined {
    const [hardwareId] = discoveryId.split(':');
    const node = this.statements.selectByHardwareId.get({ unitId, hardwareId });
    const endpoint = node?.endpoints.find(
      (candidate) => getEndpointAddress(node, candidate).discoveryId === discoveryId,
    );
    return node && endpoint && { node, endpoint };
  }

  insertNode(node: NewHubNode): HubNodeRow {
    return this.database.orm.insert(hubNodes).values(node).returning().get();
  }

  updateNode(node: HubNodeRow, changes: Partial<HubNodeRow>): HubNodeRow {
    this.database.orm.update(hubNodes).set(changes).where(matchNode(node)).run();
    return { ...node, ...changes };
  }

  deleteNode(node: HubNodeRow): void {
    this.database.orm.delete(hubNodes).where(matchNode(node)).run();
  }
}
