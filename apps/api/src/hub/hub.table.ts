import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { DeviceProfile, LockOperation } from './hub.types';
import type { PropertyBindings } from './zigbee2mqtt/property-bindings';

export interface NodeEndpoint {
  /** Unique within the node. */
  key: string;
  profile: DeviceProfile;
  bindings: PropertyBindings;
}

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
    endpoints: text({ mode: 'json' }).$type<NodeEndpoint[]>().notNull(),
    /** An operation that the lock announced before its motor moved. */
    announcedOperation: text({ mode: 'json' }).$type<{
      operation: LockOperation;
      announcedAt: number;
    }>(),
  },
  (table) => [
    primaryKey({ columns: [table.unitId, table.hardwareId] }),
    index('hub_nodes_topic').on(table.unitId, table.topicName),
  ],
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

export const packetReceipts = sqliteTable('packet_receipts', {
  sequence: integer().primaryKey(),
  messageId: integer().notNull(),
  checksum: integer().notNull(),
});

/** One row. The client id names this database's persistent session at the broker. */
export const brokerSessions = sqliteTable('broker_sessions', { clientId: text().primaryKey() });
