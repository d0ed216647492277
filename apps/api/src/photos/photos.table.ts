import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { residents } from '../residents/residents.table';

export const isUnattached = sql`is_attached = 0`;

/** The file of a photo is `<DATA_DIRECTORY>/photos/<id>`. */
export const photos = sqliteTable(
  'photos',
  {
    id: text().primaryKey(),
    residentId: text()
      .notNull()
      .references(() => residents.id),
    contentType: text().notNull(),
    isAttached: integer({ mode: 'boolean' }).notNull().default(false),
    createdAt: integer().notNull(),
  },
  (table) => [index('photos_unattached').on(table.residentId).where(isUnattached)],
);
export type PhotoRow = typeof photos.$inferSelect;
