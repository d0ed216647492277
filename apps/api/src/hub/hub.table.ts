import { customType, index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { LRUCache } from 'lru-cache';
import type { DeviceProfile, LockOperation } from './hub.types';
import type { PropertyBindings } from './zigbee2mqtt/property-bindings';

export interface NodeEndpoint {
  /** Unique within the node. */
  key: string;
  profile: DeviceProfile;
  bindings: PropertyBindings;
}

const endpointsByJson = new LRUCache<string, NodeEndpoint[]>({
  max: 2000,
  memoMethod: (json) => JSON.parse(json),
});

/** A JSON column. All nodes of one model share one parsed value, which keeps the node cache small. */
const createEndpointsColumn = customType<{ data: NodeEndpoint[]; driverData: string }>({
  dataType: () => 'text',
  toDriver: (endpoints) => JSON.stringify(endpoints),
  fromDriver: (json) => endpointsByJson.memo(json),
});

// No foreign key to units: a hub can publish its retained topics before its unit is created.
export const hubs = sqliteTable('hubs', {
  unitId: text().primaryKey(),
  isConnected: integer({ mode: 'boolean' }).notNull().default(false),
  /** The last `hub/connected` value, which a later device report can contradict. */
  isNotifiedConnected: integer({ mode: 'boolean' }),
  /** Null until the first `bridge/state`. */
  isZigbeeOnline: integer({ mode: 'boolean' }),
  /** Null until the first `bridge/info`. */
  configErrors: text({ mode: 'json' }).$type<string[]>(),
  deviceListDigest: text(),
  connectedAt: integer(),
  /** Since when the hub, or Zigbee2MQTT on it, has been unable to deliver alerts. */
  unreachableSince: integer(),
  lastSeenAt: integer(),
});
export type HubRow = typeof hubs.$inferSelect;

/** The physical devices that each hub has announced. */
export const hubNodes = sqliteTable(
  'hub_nodes',
  {
    unitId: text().notNull(),
    hardwareId: text().notNull(),
    protocol: text({ enum: ['zigbee2mqtt', 'nuki'] }).notNull(),
    topicName: text().notNull(),
    model: text().notNull(),
    isAvailable: integer({ mode: 'boolean' }).notNull(),
    isUnsupportedDetector: integer({ mode: 'boolean' }).notNull().default(false),
    endpoints: createEndpointsColumn().notNull(),
    /** A Nuki lock's latest `state` payload. */
    statePayload: text(),
    /** An operation that the lock announced before its motor moved. */
    announcedOperation: text({ mode: 'json' }).$type<{
      operation: LockOperation;
      announcedAt: number;
    }>(),
  },
  (table) => [primaryKey({ columns: [table.unitId, table.hardwareId] })],
);
export type HubNodeRow = typeof hubNodes.$inferSelect;
export type NewHubNode = typeof hubNodes.$inferInsert;
export type HubProtocol = HubNodeRow['protocol'];

/** Messages whose device is not in the hub's device list yet. */
export const unmatchedMessages = sqliteTable(
  'unmatched_messages',
  {
    sequence: integer().primaryKey(),
    unitId: text().notNull(),
    subtopic: text().notNull(),
    payloadCipher: text().notNull(),
    isRetained: integer({ mode: 'boolean' }).notNull(),
    receivedAt: integer().notNull(),
  },
  (table) => [index('unmatched_messages_unit').on(table.unitId)],
);

/** One row per committed batch of MQTT packets. */
export const packetReceipts = sqliteTable('packet_receipts', {
  /** The number of packets in this batch and all earlier ones. */
  totalPacketCount: integer().primaryKey(),
  fingerprints: text({ mode: 'json' }).$type<string[]>().notNull(),
});

/** One row. The client id names this database's persistent session at the broker. */
export const brokerSessions = sqliteTable('broker_sessions', { clientId: text().primaryKey() });
