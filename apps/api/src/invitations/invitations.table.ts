import type { Language } from '@casita/contracts';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { units } from '../units/units.table';

export const invitations = sqliteTable(
  'invitations',
  {
    id: text().primaryKey(),
    codeHash: text().notNull().unique('invitations_code_hash'),
    unitId: text()
      .notNull()
      .references(() => units.id),
    email: text().notNull(),
    displayName: text().notNull(),
    language: text().$type<Language>().notNull(),
    /** A pending invitation counts as expired from `expiresAt`. */
    status: text({ enum: ['pending', 'accepted', 'revoked'] }).notNull(),
    /** The lock grants as encrypted JSON, until the invitation is accepted or revoked. */
    lockAccessCipher: text(),
    moveInAt: integer().notNull(),
    expiresAt: integer().notNull(),
  },
  (table) => [index('invitations_recipient').on(table.unitId, table.email)],
);
export type InvitationRow = typeof invitations.$inferSelect;
