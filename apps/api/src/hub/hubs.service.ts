import { MINUTE_MS } from '@casita/contracts';
import { Injectable } from '@nestjs/common';
import { eq, isNotNull, sql } from 'drizzle-orm';
import { ApiError } from '../common/api-error';
import { AppClock } from '../common/app-clock';
import { DomainEvents } from '../common/domain-events';
import { bindColumn } from '../database/bind-column';
import { Database } from '../database/database';
import { RowCache } from '../database/row-cache';
import { BrokerConnection } from './broker-connection';
import { HubStatusChangedEvent } from './hub.events';
import { type HubNodeRow, type HubRow, hubs } from './hub.table';
import type { Connectivity, DiscoveredEndpoint, EndpointAddress } from './hub.types';
import { getEndpointAddress, HubNodesService } from './hub-nodes.service';
import { HubReports } from './hub-reports';
import { type HubMessage, InvalidMessageError } from './protocol-adapter';

const LAST_SEEN_RESOLUTION_MS = MINUTE_MS;
/** How long after a reconnection a report can still come from a queue. */
const BACKLOG_WINDOW_MS = 5 * MINUTE_MS;

function getConnectivity(hub: HubRow | undefined, node: HubNodeRow): Connectivity {
  if (!hub?.isConnected) return 'hub_offline';
  if (node.protocol === 'zigbee2mqtt' && !hub.isZigbeeOnline) return 'hub_offline';
  return node.isAvailable ? 'online' : 'device_offline';
}

function describeEndpoints(hub: HubRow | undefined, node: HubNodeRow): DiscoveredEndpoint[] {
  return node.endpoints.map((endpoint) => ({
    ...getEndpointAddress(node, endpoint),
    hardwareId: node.hardwareId,
    model: node.model,
    profile: endpoint.profile,
    connectivity: getConnectivity(hub, node),
  }));
}

/** Tracks each hub's connection and settings, and derives the connectivity of its devices. */
@Injectable()
export class HubsService {
  private readonly statements;
  private readonly hubsByUnit: RowCache<HubRow | undefined>;

  constructor(
    private readonly database: Database,
    private readonly clock: AppClock,
    private readonly events: DomainEvents,
    private readonly reports: HubReports,
    private readonly nodes: HubNodesService,
    private readonly broker: BrokerConnection,
  ) {
    const isHub = eq(hubs.unitId, sql.placeholder('unitId'));
    this.statements = {
      selectHub: database.orm.select().from(hubs).where(isHub).prepare(),
      updateLastSeenAt: database.orm
        .update(hubs)
        .set({ lastSeenAt: bindColumn(hubs.lastSeenAt) })
        .where(isHub)
        .prepare(),
    };
    this.hubsByUnit = new RowCache(database, (unitId) => this.statements.selectHub.get({ unitId }));
  }

  findHub(unitId: string): HubRow | undefined {
    return this.hubsByUnit.getValue(unitId);
  }

  getHubStatus(unitId: string): { isOnline: boolean; lastSeenAt: number | null } {
    const hub = this.findHub(unitId);
    return {
      isOnline: this.broker.isSubscribed && hub?.isConnected === true,
      lastSeenAt: hub?.lastSeenAt ?? null,
    };
  }

  listUnreachableHubs(): HubRow[] {
    return this.database.orm.select().from(hubs).where(isNotNull(hubs.unreachableSince)).all();
  }

  findEndpoint(address: EndpointAddress): DiscoveredEndpoint | undefined {
    const node = this.nodes.findEndpoint(address)?.node;
    const endpoints = node ? describeEndpoints(this.findHub(address.unitId), node) : [];
    return endpoints.find(({ discoveryId }) => discoveryId === address.discoveryId);
  }

  listEndpoints(unitId: string): DiscoveredEndpoint[] {
    const hub = this.findHub(unitId);
    return this.nodes.listNodes(unitId).flatMap((node) => describeEndpoints(hub, node));
  }

  listUnsupportedDetectors(unitId: string): Array<{ hardwareId: string; model: string }> {
    return this.nodes
      .listNodes(unitId)
      .filter((node) => node.isUnsupportedDetector)
      .map(({ hardwareId, model }) => ({ hardwareId, model }));
  }

  /** Throws 409 when the hub's settings could make the endpoint report a state it does not have. */
  assertSafeConfig(address: EndpointAddress): void {
    const configErrors = this.findHub(address.unitId)?.configErrors ?? [
      'bridge/info has not been received',
    ];
    if (configErrors.length === 0) return;
    if (this.nodes.findEndpoint(address)?.node.protocol !== 'zigbee2mqtt') return;
    throw new ApiError(
      'hub_misconfigured',
      `Unsafe Zigbee2MQTT settings in unit ${address.unitId}: ${configErrors.join('; ')}`,
    );
  }

  handleConnectedMessage({ unitId, payload, isRetained }: HubMessage): void {
    if (payload !== '0' && payload !== '1') throw new InvalidMessageError('payload must be 0 or 1');

    const isConnected = payload === '1';
    // A retained copy of a known value is older than any device report that contradicted it.
    if (isRetained && this.findHub(unitId)?.isNotifiedConnected === isConnected) return;

    const now = this.clock.now();
    this.updateHub(unitId, {
      isConnected,
      isNotifiedConnected: isConnected,
      connectedAt: isConnected ? now : null,
      lastSeenAt: now,
    });
  }

  /**
   * Records that a live message arrived, which proves that the hub is connected even when its
   * last will was delivered after it reconnected.
   */
  recordActivity({ unitId, isRetained }: HubMessage): void {
    if (isRetained) return;

    const now = this.clock.now();
    const hub = this.findHub(unitId);
    if (!hub?.isConnected) {
      this.updateHub(unitId, { isConnected: true, connectedAt: now, lastSeenAt: now });
    } else if (now - (hub.lastSeenAt ?? 0) >= LAST_SEEN_RESOLUTION_MS) {
      this.hubsByUnit.invalidateKey(unitId);
      this.statements.updateLastSeenAt.run({ unitId, lastSeenAt: now });
    }
  }

  isInBacklogWindow({ unitId, isRetained }: HubMessage): boolean {
    const reconnectedAt = Math.max(this.findHub(unitId)?.connectedAt ?? 0, this.broker.connectedAt);
    return isRetained || this.clock.now() - reconnectedAt <= BACKLOG_WINDOW_MS;
  }

  updateHub(unitId: string, changes: Partial<HubRow>): void {
    const { orm } = this.database;
    const previous = this.findHub(unitId) ?? orm.insert(hubs).values({ unitId }).returning().get();
    const hub = { ...previous, ...changes };
    const isReachable = hub.isConnected && hub.isZigbeeOnline !== false;
    const unreachableSince = isReachable ? null : (previous.unreachableSince ?? this.clock.now());
    this.hubsByUnit.invalidateKey(unitId);
    orm
      .update(hubs)
      .set({ ...changes, unreachableSince })
      .where(eq(hubs.unitId, unitId))
      .run();

    if (hub.isConnected !== previous.isConnected) {
      this.events.emitAfterCommit(new HubStatusChangedEvent(unitId));
    }
    if (
      hub.isConnected !== previous.isConnected ||
      hub.isZigbeeOnline !== previous.isZigbeeOnline
    ) {
      for (const node of this.nodes.listNodes(unitId)) this.emitNodeChange(node);
    }
  }

  setNodeAvailability(node: HubNodeRow, isAvailable: boolean): void {
    if (node.isAvailable !== isAvailable) {
      this.emitNodeChange(this.nodes.updateNode(node, { isAvailable }));
    }
  }

  emitNodeChange(node: HubNodeRow): void {
    for (const endpoint of describeEndpoints(this.findHub(node.unitId), node)) {
      this.reports.emit('endpointChanged', endpoint);
    }
  }
}
