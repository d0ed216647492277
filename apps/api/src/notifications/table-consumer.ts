import { SECOND_MS } from '@casita/contracts';
import { Inject, Injectable } from '@nestjs/common';
import { asc, eq, getTableName, gt } from 'drizzle-orm';
import type { Logger } from 'pino';
import { AppClock } from '../common/app-clock';
import { LOGGER } from '../common/logging';
import { bindColumn } from '../database/bind-column';
import { Database, runBatchItem } from '../database/database';
import type { SequencedTable } from '../database/select-page';
import { notificationCursors } from './notifications.table';

const BATCH_SIZE = 1000;

/**
 * Passes each row of a table to a handler exactly once. The cursor advances in the handler's
 * transaction, so a crash between a commit and its notification loses nothing.
 */
@Injectable()
export class TableConsumer {
  private readonly batchHandlers = new Map<SequencedTable, () => void>();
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

    this.batchHandlers.set(table, () => {
      const rows = selectNewRows.all();
      for (const row of rows) {
        runBatchItem(
          () => handleRow(row),
          (error) =>
            this.logger.error({ err: error, tableName, id: row.id }, 'Notification handler failed'),
        );
      }
      if (rows.length > 0) updateCursor.run({ lastSequence: rows.at(-1)?.sequence });
      if (rows.length === BATCH_SIZE) this.scheduleBatch(table);
    });
    this.scheduleBatch(table);
    // Retries after a failed commit.
    this.clock.setInterval(() => this.scheduleBatch(table), SECOND_MS);
  }

  scheduleBatch(table: SequencedTable): void {
    if (this.scheduledTables.has(table)) return;
    this.scheduledTables.add(table);
    this.database
      .scheduleTransaction(() => {
        this.scheduledTables.delete(table);
        this.batchHandlers.get(table)?.();
      })
      .catch((error: unknown) => {
        this.scheduledTables.delete(table);
        this.logger.error(
          { err: error, tableName: getTableName(table) },
          'Notification batch failed',
        );
      });
  }
}
