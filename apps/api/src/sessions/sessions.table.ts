import type { PushPlatform } from '@casita/contracts';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { residents } from '../residents/residents.table';

export const sessions = sqliteTable(
  'sessions',
  {
    id: text().primaryKey(),
    residentId: text()
      .notNull()
      .references(() => residents.id),
    phoneName: text(),
    lastUsedAt: integer().notNull(),
  },
  (table) => [
    index('sessions_resident').on(table.residentId),
    index('sessions_last_used').on(table.lastUsedAt),
  ],
);

export const pushTokens = sqliteTable('push_tokens', {
  sessionId: text()
    .primaryKey()
    .references(() => sessions.id, { onDelete: 'cascade' }),
  token: text().notNull().unique('push_tokens_token'),
  platform: text().$type<PushPlatform>().notNull(),
  systemLanguage: text().notNull(),
  allowsCriticalAlerts: integer({ mode: 'boolean' }).notNull(),
});
export type PushTokenRow = typeof pushTokens.$inferSelect;
