import type { PageQuery } from '@casita/contracts';
import { and, desc, eq, lt, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import { requireFound } from '../common/api-error';
import type { Orm } from './open-database';

export type SequencedTable = SQLiteTable & { id: SQLiteColumn; sequence: SQLiteColumn };

/**
 * Returns the rows that match `filter`, newest first, starting after the row `query.before`.
 * Ordering by `sequence` keeps pages exact when rows share a timestamp.
 */
export function selectPage<Table extends SequencedTable>(
  orm: Orm,
  table: Table,
  filter: SQL | undefined,
  { before, limit }: PageQuery,
): Array<Table['$inferSelect']> {
  const source: SequencedTable = table;
  let isOlder: SQL | undefined;
  if (before) {
    const cursorRow = orm
      .select({ sequence: source.sequence })
      .from(source)
      .where(and(filter, eq(source.id, before)))
      .get();
    isOlder = lt(source.sequence, requireFound(cursorRow, 'before', before).sequence);
  }
  return orm
    .select()
    .from(source)
    .where(and(filter, isOlder))
    .orderBy(desc(source.sequence))
    .limit(limit)
    .all();
}
