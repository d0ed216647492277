import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { residents } from '../residents/residents.table';

export const signInCodes = sqliteTable(
  'sign_in_codes',
  {
    sequence: integer().primaryKey(),
    residentId: text()
      .notNull()
      .references(() => residents.id),
    codeHash: text().notNull(),
    /** Zero once the code is used or exhausted. The row remains for the hourly limit. */
    remainingAttempts: integer().notNull(),
    createdAt: integer().notNull(),
  },
  (table) => [index('sign_in_codes_resident').on(table.residentId)],
);
