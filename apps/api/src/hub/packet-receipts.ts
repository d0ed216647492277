import { crc32 } from 'node:zlib';
import { Injectable } from '@nestjs/common';
import { and, eq, lte, sql } from 'drizzle-orm';
import type { IPublishPacket } from 'mqtt';
import { Database } from '../database/database';
import { packetReceipts } from './hub.table';

// Above the broker's in-flight limit, and far below 65,535, where message ids wrap.
const RETAINED_RECEIPT_COUNT = 10_000;
const PRUNE_BATCH_SIZE = 1000;

/** Turns MQTT's at-least-once delivery into exactly-once storage. */
@Injectable()
export class PacketReceipts {
  private readonly statements;

  constructor({ orm }: Database) {
    const messageId = sql.placeholder('messageId');
    const checksum = sql.placeholder('checksum');
    this.statements = {
      insertReceipt: orm.insert(packetReceipts).values({ messageId, checksum }).prepare(),
      selectReceipt: orm
        .select()
        .from(packetReceipts)
        .where(and(eq(packetReceipts.messageId, messageId), eq(packetReceipts.checksum, checksum)))
        .prepare(),
      deleteReceipts: orm
        .delete(packetReceipts)
        .where(lte(packetReceipts.sequence, sql.placeholder('maxSequence')))
        .prepare(),
    };
  }

  /** Returns false when `packet` is a redelivery of a packet that is already committed. */
  recordPacket(packet: IPublishPacket): boolean {
    if (packet.qos === 0) return true;

    const receipt = {
      messageId: packet.messageId,
      checksum: crc32(packet.payload, crc32(packet.topic)),
    };
    if (packet.dup && this.statements.selectReceipt.get(receipt)) return false;

    const sequence = Number(this.statements.insertReceipt.run(receipt).lastInsertRowid);
    if (sequence % PRUNE_BATCH_SIZE === 0) {
      this.statements.deleteReceipts.run({ maxSequence: sequence - RETAINED_RECEIPT_COUNT });
    }
    return true;
  }
}
