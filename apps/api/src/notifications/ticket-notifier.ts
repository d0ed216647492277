import { Injectable, type OnApplicationBootstrap } from '@nestjs/common';
import { OnEvent } from '@nestjs/event-emitter';
import { TicketStore } from '../tickets/ticket-store';
import { TicketMessageAddedEvent } from '../tickets/tickets.events';
import { type TicketMessageRow, ticketMessages } from '../tickets/tickets.table';
import { PushOutbox } from './push-outbox';
import { PushRecipients } from './push-recipients';
import { TableConsumer } from './table-consumer';

/** Notifies a ticket's owner of each reply by an agent. */
@Injectable()
export class TicketNotifier implements OnApplicationBootstrap {
  constructor(
    private readonly consumer: TableConsumer,
    private readonly tickets: TicketStore,
    private readonly recipients: PushRecipients,
    private readonly outbox: PushOutbox,
  ) {}

  onApplicationBootstrap(): void {
    this.consumer.consumeTable(ticketMessages, (message) => this.handleMessage(message));
  }

  @OnEvent(TicketMessageAddedEvent.name)
  scheduleBatch({ message }: TicketMessageAddedEvent): void {
    if (message.author === 'agent') this.consumer.scheduleBatch(ticketMessages);
  }

  private handleMessage(message: TicketMessageRow): void {
    const ticket = message.author === 'agent' && this.tickets.findTicket(message.ticketId);
    if (!ticket) return;

    const ownerPhones = this.recipients
      .listByUnit(ticket.unitId)
      .filter(({ resident }) => resident.id === ticket.residentId);
    this.outbox.enqueueNotification(ownerPhones, {
      content: { type: 'ticket_reply', subject: ticket.subject, body: message.body },
      target: { ticketId: ticket.id },
      occurredAt: message.sentAt,
    });
  }
}
