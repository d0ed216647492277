import { type Column, type SQL, sql } from 'drizzle-orm';

/** A placeholder for a prepared statement, named after `column` and encoded with its type. */
export function bindColumn(column: Column): SQL {
  return sql`${sql.param(sql.placeholder(column.name), column)}`;
}
