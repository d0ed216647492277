import { SECOND_MS } from '@casita/contracts';
import { Inject, Injectable } from '@nestjs/common';
import { asc, eq, getTableName, gt } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Logger } from 'pino';
import { AppClock } from '../common/app-clock';
import { LOGGER } from '../common/logging';
import { bindColumn } from '../database/bind-column';
import { Database } from '../database/database';
import { notificationCursors } from './notifications.table';

const BATCH_SIZE = 1000;

type SequencedTable = SQLiteTable & { sequence: SQLiteColumn };

/**
 * Passes each committed row of a table to a handler exactly once. The cursor advances in the
 * handler's transaction, so a crash between a commit and its notification loses nothing.
 */
@Injectable()
export class TableConsumer {
  private readonly consumers = new Map<SequencedTable, () => number>();
  private readonly scheduledTables = new Set<SequencedTable>();

  constructor(
    private readonly database: Database,
    private readonly clock: AppClock,
    @Inject(LOGGER) private readonly logger: Logger,
  ) {}

  consumeTable<Table extends SequencedTable>(
    table: Table,
    handleRow: (row: Table['$inferSelect']) => void,
  ): void {
    const { orm } = this.database;
    const source: SequencedTable = table;
    const tableName = getTableName(source);
    orm
      .insert(notificationCursors)
      .values({ tableName, lastSequence: 0 })
      .onConflictDoNothing()
      .run();

    const isCursor = eq(notificationCursors.tableName, tableName);
    const lastSequence = orm
      .select({ value: notificationCursors.lastSequence })
      .from(notificationCursors)
      .where(isCursor);
    const selectNewRows = orm
      .select()
      .from(source)
      .where(gt(source.sequence, lastSequence))
      .orderBy(asc(source.sequence))
      .limit(BATCH_SIZE)
      .prepare();
    const updateCursor = orm
      .update(notificationCursors)
      .set({ lastSequence: bindColumn(notificationCursors.lastSequence) })
      .where(isCursor)
      .prepare();

    this.consumers.set(table, () => {
      const rows = selectNewRows.all();
      for (const row of rows) handleRow(row);
      if (rows.length > 0) updateCursor.run({ lastSequence: rows.at(-1)?.sequence });
      return rows.length;
    });
    this.scheduleBatch(table);
    // Retries after a failed batch.
    this.clock.setInterval(() => this.scheduleBatch(table), SECOND_MS);
  }

  /** Calls made in one turn of the event loop share one transaction. */
  scheduleBatch(table: SequencedTable): void {
    if (this.scheduledTables.has(table)) return;
    this.scheduledTables.add(table);
    setImmediate(() => this.consumeBatch(table));
  }

  private consumeBatch(table: SequencedTable): void {
    this.scheduledTables.delete(table);
    const consumeRows = this.consumers.get(table);
    if (!consumeRows || !this.database.isOpen) return;
    try {
      if (this.database.runTransaction(consumeRows) === BATCH_SIZE) this.scheduleBatch(table);
    } catch (error) {
      this.logger.error({ err: error, table: getTableName(table) }, 'Notification batch failed');
    }
  }
}
