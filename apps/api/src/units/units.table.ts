import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const properties = sqliteTable('properties', {
  id: text().primaryKey(),
  name: text().notNull(),
  phone: text().notNull(),
  email: text().notNull(),
  emergencyPhone: text().notNull(),
});

export const units = sqliteTable(
  'units',
  {
    id: text().primaryKey(),
    propertyId: text()
      .notNull()
      .references(() => properties.id),
    label: text().notNull(),
    timezone: text().notNull(),
  },
  (table) => [index('units_property').on(table.propertyId)],
);
