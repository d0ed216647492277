import type { TicketCategory, TicketMessage, TicketStatus } from '@casita/contracts';
import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import { residents } from '../residents/residents.table';

export const tickets = sqliteTable(
  'tickets',
  {
    id: text().primaryKey(),
    residentId: text()
      .notNull()
      .references(() => residents.id),
    unitId: text().notNull(),
    subject: text().notNull(),
    category: text().$type<TicketCategory>().notNull(),
    status: text().$type<TicketStatus>().notNull(),
    /** No foreign key: the ticket outlives a device that is replaced. */
    deviceId: text(),
    createdAt: integer().notNull(),
    /** Unique across tickets, so that `updatedAfter` pages without gaps. */
    updatedAt: integer().notNull(),
    closedAt: integer(),
  },
  (table) => [
    index('tickets_resident').on(table.residentId),
    uniqueIndex('tickets_updated').on(table.updatedAt),
  ],
);
export type TicketRow = typeof tickets.$inferSelect;

export const ticketMessages = sqliteTable(
  'ticket_messages',
  {
    sequence: integer().primaryKey({ autoIncrement: true }),
    id: text().notNull(),
    ticketId: text()
      .notNull()
      .references(() => tickets.id),
    author: text().$type<TicketMessage['author']>().notNull(),
    body: text().notNull(),
    photoUrls: text({ mode: 'json' }).$type<string[]>().notNull(),
    sentAt: integer().notNull(),
  },
  (table) => [
    uniqueIndex('ticket_messages_id').on(table.ticketId, table.id),
    index('ticket_messages_ticket').on(table.ticketId),
  ],
);
export type TicketMessageRow = typeof ticketMessages.$inferSelect;
