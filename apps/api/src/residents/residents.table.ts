import type {
  Language,
  LocalePreference,
  TemperatureUnit,
  ThemePreference,
} from '@casita/contracts';
import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import { units } from '../units/units.table';

/** One tenancy of one person. The row remains after move-out, for tickets and 403 responses. */
export const residents = sqliteTable(
  'residents',
  {
    id: text().primaryKey(),
    unitId: text()
      .notNull()
      .references(() => units.id),
    email: text().notNull(),
    displayName: text().notNull(),
    locale: text().$type<LocalePreference>().notNull(),
    /** The e-mail language while `locale` is `system`: the invitation's, then the phone's. */
    systemLanguage: text().$type<Language>().notNull(),
    theme: text().$type<ThemePreference>().notNull(),
    tempUnit: text().$type<TemperatureUnit>().notNull(),
    notifyContact: integer({ mode: 'boolean' }).notNull().default(true),
    notifyFlood: integer({ mode: 'boolean' }).notNull().default(true),
    moveInAt: integer().notNull(),
    movedOutAt: integer(),
    createdAt: integer().notNull(),
  },
  (table) => [
    index('residents_unit').on(table.unitId),
    uniqueIndex('residents_current').on(table.email, table.unitId).where(sql`moved_out_at is null`),
  ],
);
export type ResidentRow = typeof residents.$inferSelect;
