import {
  type PageQuery,
  type Ticket,
  type TicketMessage,
  type TicketStatus,
  toIsoString,
} from '@casita/contracts';
import { Injectable } from '@nestjs/common';
import { and, desc, eq, max, sql } from 'drizzle-orm';
import { ApiError, requireFound } from '../common/api-error';
import { AppClock } from '../common/app-clock';
import { DomainEvents } from '../common/domain-events';
import { Database } from '../database/database';
import { selectPage } from '../database/select-page';
import { TicketChangedEvent, TicketMessageAddedEvent } from './tickets.events';
import { type TicketMessageRow, type TicketRow, ticketMessages, tickets } from './tickets.table';

type NewTicket = Pick<
  TicketRow,
  'id' | 'residentId' | 'unitId' | 'subject' | 'category' | 'deviceId'
>;
type NewMessage = Pick<TicketMessageRow, 'id' | 'author' | 'body' | 'photoUrls'>;

function toMessage({
  id,
  ticketId,
  author,
  body,
  photoUrls,
  sentAt,
}: TicketMessageRow): TicketMessage {
  return {
    id,
    ticketId,
    author,
    body,
    photoUrls,
    sentAt: toIsoString(sentAt),
    deliveryState: 'sent',
  };
}

/** Ticket storage for the resident and platform services. It announces every change. */
@Injectable()
export class TicketStore {
  private readonly selectMessagesStatement;

  constructor(
    private readonly database: Database,
    private readonly clock: AppClock,
    private readonly events: DomainEvents,
  ) {
    this.selectMessagesStatement = database.orm
      .select()
      .from(ticketMessages)
      .where(eq(ticketMessages.ticketId, sql.placeholder('ticketId')))
      .orderBy(desc(ticketMessages.sequence))
      .prepare();
  }

  findTicket(ticketId: string): TicketRow | undefined {
    return this.database.orm.select().from(tickets).where(eq(tickets.id, ticketId)).get();
  }

  findMessage(ticket: TicketRow, messageId: string): TicketMessage | undefined {
    const row = this.database.orm
      .select()
      .from(ticketMessages)
      .where(and(eq(ticketMessages.ticketId, ticket.id), eq(ticketMessages.id, messageId)))
      .get();
    return row && toMessage(row);
  }

  listMessages(ticket: TicketRow, query: PageQuery): TicketMessage[] {
    return selectPage(
      this.database.orm,
      ticketMessages,
      eq(ticketMessages.ticketId, ticket.id),
      query,
    ).map(toMessage);
  }

  insertTicket(ticket: NewTicket): TicketRow {
    return this.database.orm
      .insert(tickets)
      .values({
        ...ticket,
        status: 'open',
        createdAt: this.clock.now(),
        updatedAt: this.getNextUpdatedAt(),
      })
      .returning()
      .get();
  }

  /** Throws 409 when the ticket is closed. */
  appendMessage(ticket: TicketRow, fields: NewMessage): Ticket {
    if (ticket.status === 'closed')
      throw new ApiError('ticket_closed', `ticket ${ticket.id} is closed`);

    return this.database.runTransaction(() => {
      const row = this.database.orm
        .insert(ticketMessages)
        .values({ ...fields, ticketId: ticket.id, sentAt: this.clock.now() })
        .returning()
        .get();
      this.events.emitAfterCommit(new TicketMessageAddedEvent(ticket, toMessage(row)));
      return this.updateTicket(ticket, {});
    });
  }

  setStatus(ticket: TicketRow, status: TicketStatus): Ticket {
    if (status === ticket.status) return this.toTicket(ticket);
    return this.updateTicket(ticket, {
      status,
      closedAt: status === 'closed' ? this.clock.now() : null,
    });
  }

  toTicket(row: TicketRow): Ticket {
    const lastMessage = this.selectMessagesStatement.get({ ticketId: row.id });
    return {
      id: row.id,
      residentId: row.residentId,
      subject: row.subject,
      category: row.category,
      status: row.status,
      deviceId: row.deviceId,
      lastMessage: toMessage(requireFound(lastMessage, 'first message of ticket', row.id)),
      createdAt: toIsoString(row.createdAt),
      updatedAt: toIsoString(row.updatedAt),
      closedAt: toIsoString(row.closedAt),
    };
  }

  private updateTicket(row: TicketRow, changes: Partial<TicketRow>): Ticket {
    const fields = { ...changes, updatedAt: this.getNextUpdatedAt() };
    this.database.orm.update(tickets).set(fields).where(eq(tickets.id, row.id)).run();
    const ticket = this.toTicket({ ...row, ...fields });
    this.events.emitAfterCommit(new TicketChangedEvent(row, ticket));
    return ticket;
  }

  private getNextUpdatedAt(): number {
    const latest = this.database.orm
      .select({ updatedAt: max(tickets.updatedAt) })
      .from(tickets)
      .get();
    return Math.max(this.clock.now(), (latest?.updatedAt ?? 0) + 1);
  }
}
