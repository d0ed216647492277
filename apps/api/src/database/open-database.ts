import { mkdirSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { type BetterSQLite3Database, drizzle } from 'drizzle-orm/better-sqlite3';
import { migrate } from 'drizzle-orm/better-sqlite3/migrator';
import { getDatabasePath, MIGRATIONS_DIRECTORY } from '../paths';

const PAGE_CACHE_KIB = 64 * 1024;
const CHECKPOINT_INTERVAL_PAGES = 4000;

export type Orm = BetterSQLite3Database & { $client: Sqlite.Database };

export function openDatabase(
  dataDirectory: string,
  migrationsDirectory: string = MIGRATIONS_DIRECTORY,
): Orm {
  mkdirSync(dataDirectory, { recursive: true, mode: 0o700 });
  const connection = new Sqlite(getDatabasePath(dataDirectory));
  connection.pragma('journal_mode = WAL');
  connection.pragma('synchronous = FULL');
  connection.pragma('temp_store = MEMORY');
  connection.pragma(`cache_size = -${PAGE_CACHE_KIB}`);
  connection.pragma(`wal_autocheckpoint = ${CHECKPOINT_INTERVAL_PAGES}`);
  const orm = drizzle(connection, { casing: 'snake_case' });

  // With foreign keys on, a migration that rebuilds a table cascade-deletes its child rows.
  connection.pragma('foreign_keys = OFF');
  migrate(orm, { migrationsFolder: migrationsDirectory });
  connection.pragma('foreign_keys = ON');
  return orm;
}
