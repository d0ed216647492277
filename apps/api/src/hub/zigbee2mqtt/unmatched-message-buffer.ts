import { HOUR_MS } from '@casita/contracts';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { and, desc, eq, lt, lte, sql } from 'drizzle-orm';
import { AppClock, PRUNE_INTERVAL_MS } from '../../common/app-clock';
import { SecretCipher } from '../../common/secret-cipher';
import { Database } from '../../database/database';
import { unmatchedMessages } from '../hub.table';
import { type HubMessage, InvalidMessageError } from '../protocol-adapter';

const MAX_MESSAGES_PER_HUB = 200;
const MAX_MESSAGE_LENGTH = 8192;
const RETENTION_MS = HOUR_MS;

/**
 * Holds messages that arrive before the device list that names their device. They are stored
 * because they are already acknowledged, and encrypted because a payload can hold a PIN.
 */
@Injectable()
export class UnmatchedMessageBuffer implements OnModuleInit {
  private readonly statements;

  constructor(
    private readonly database: Database,
    private readonly cipher: SecretCipher,
    private readonly clock: AppClock,
  ) {
    const { orm } = database;
    const unitId = sql.placeholder('unitId');
    const isInUnit = eq(unmatchedMessages.unitId, unitId);
    const newestExcessSequence = orm
      .select({ sequence: unmatchedMessages.sequence })
      .from(unmatchedMessages)
      .where(isInUnit)
      .orderBy(desc(unmatchedMessages.sequence))
      .limit(1)
      .offset(MAX_MESSAGES_PER_HUB);
    this.statements = {
      insertMessage: orm
        .insert(unmatchedMessages)
        .values({
          unitId,
          subtopic: sql.placeholder('subtopic'),
          payloadCipher: sql.placeholder('payloadCipher'),
          isRetained: sql.placeholder('isRetained'),
          receivedAt: sql.placeholder('receivedAt'),
        })
        .prepare(),
      deleteExcess: orm
        .delete(unmatchedMessages)
        .where(and(isInUnit, lte(unmatchedMessages.sequence, newestExcessSequence)))
        .prepare(),
      deleteByUnit: orm.delete(unmatchedMessages).where(isInUnit).returning().prepare(),
    };
  }

  onModuleInit(): void {
    this.clock.setInterval(() => this.pruneMessages(), PRUNE_INTERVAL_MS);
  }

  storeMessage(message: HubMessage): void {
    if (message.subtopic.length + message.payload.length > MAX_MESSAGE_LENGTH) {
      throw new InvalidMessageError(
        `a message for an unlisted device must be at most ${MAX_MESSAGE_LENGTH} characters`,
      );
    }
    this.statements.insertMessage.run({
      ...message,
      payloadCipher: this.cipher.encryptText(message.payload),
      receivedAt: this.clock.now(),
    });
    this.statements.deleteExcess.run({ unitId: message.unitId });
  }

  /** Removes the unit's messages and returns them oldest first. */
  drainMessages(unitId: string): HubMessage[] {
    return this.statements.deleteByUnit
      .all({ unitId })
      .sort((first, second) => first.sequence - second.sequence)
      .map(({ subtopic, payloadCipher, isRetained }) => ({
        unitId,
        subtopic,
        payload: this.cipher.decryptText(payloadCipher),
        isRetained,
      }));
  }

  private pruneMessages(): void {
    this.database.orm
      .delete(unmatchedMessages)
      .where(lt(unmatchedMessages.receivedAt, this.clock.now() - RETENTION_MS))
      .run();
  }
}
