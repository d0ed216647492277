import { crc32 } from 'node:zlib';
import { Injectable } from '@nestjs/common';
import { lte, sql } from 'drizzle-orm';
import type { IPublishPacket } from 'mqtt';
import { Database } from '../database/database';
import { packetReceipts } from './hub.table';

// Above the number of unacknowledged packets, and far below 65,535, where message ids wrap.
const RETAINED_PACKET_COUNT = 10_000;
const PRUNE_INTERVAL_PACKETS = 1000;

function getFingerprint({ messageId, topic, payload }: IPublishPacket): string {
  return `${messageId}:${crc32(payload, crc32(topic))}`;
}

/** Turns MQTT's at-least-once delivery into exactly-once storage. */
@Injectable()
export class PacketReceipts {
  private readonly statements;

  constructor({ orm }: Database) {
    const { totalPacketCount } = packetReceipts;
    const previousTotal = sql`(select coalesce(max(${totalPacketCount}), 0) from ${packetReceipts})`;
    this.statements = {
      selectReceipts: orm.select().from(packetReceipts).prepare(),
      insertReceipt: orm
        .insert(packetReceipts)
        .values({
          totalPacketCount: sql`${previousTotal} + ${sql.placeholder('packetCount')}`,
          fingerprints: sql.placeholder('fingerprints'),
        })
        .prepare(),
      deleteReceipts: orm
        .delete(packetReceipts)
        .where(lte(totalPacketCount, sql.placeholder('maxTotal')))
        .prepare(),
    };
  }

  /** Returns `packets` without the redeliveries of packets that are already committed. */
  recordPackets(packets: IPublishPacket[]): IPublishPacket[] {
    const receipts = packets.some(({ dup }) => dup) ? this.statements.selectReceipts.all() : [];
    const committedFingerprints = new Set(receipts.flatMap(({ fingerprints }) => fingerprints));
    const newPackets = packets.filter(
      (packet) => !packet.dup || !committedFingerprints.has(getFingerprint(packet)),
    );

    const fingerprints = newPackets.filter(({ qos }) => qos > 0).map(getFingerprint);
    if (fingerprints.length > 0) this.insertReceipt(fingerprints);
    return newPackets;
  }

  private insertReceipt(fingerprints: string[]): void {
    const packetCount = fingerprints.length;
    const total = Number(
      this.statements.insertReceipt.run({ fingerprints, packetCount }).lastInsertRowid,
    );
    const hasPassedInterval = total % PRUNE_INTERVAL_PACKETS < packetCount;
    if (hasPassedInterval)
      this.statements.deleteReceipts.run({ maxTotal: total - RETAINED_PACKET_COUNT });
  }
}
