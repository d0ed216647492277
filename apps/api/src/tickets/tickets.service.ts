import { randomUUID } from 'node:crypto';
import {
  canReopenTicket,
  type MessageRequest,
  type Ticket,
  type TicketMessage,
  type TicketRequest,
} from '@casita/contracts';
import { Injectable } from '@nestjs/common';
import { desc, eq, sql } from 'drizzle-orm';
import { ApiError, requireFound } from '../common/api-error';
import { AppClock } from '../common/app-clock';
import type { ActiveSession } from '../common/route-decorators';
import { Database } from '../database/database';
import { DevicesService } from '../devices/devices.service';
import { PhotosService } from '../photos/photos.service';
import { TicketStore } from './ticket-store';
import { type TicketRow, tickets } from './tickets.table';

/** What a resident can do with their own tickets. */
@Injectable()
export class TicketsService {
  private readonly selectTicketsStatement;

  constructor(
    private readonly database: Database,
    private readonly clock: AppClock,
    private readonly devices: DevicesService,
    private readonly photos: PhotosService,
    private readonly store: TicketStore,
  ) {
    this.selectTicketsStatement = database.orm
      .select()
      .from(tickets)
      .where(eq(tickets.residentId, sql.placeholder('residentId')))
      .orderBy(desc(tickets.updatedAt))
      .prepare();
  }

  listTickets({ residentId }: ActiveSession): Ticket[] {
    return this.selectTicketsStatement.all({ residentId }).map((row) => this.store.toTicket(row));
  }

  /** Throws 404 for another resident's ticket, including a roommate's. */
  getOwnTicket(session: ActiveSession, ticketId: string): TicketRow {
    const ticket = this.store.findTicket(ticketId);
    return requireFound(
      ticket?.residentId === session.residentId ? ticket : undefined,
      'ticket',
      ticketId,
    );
  }

  createTicket(session: ActiveSession, request: TicketRequest): Ticket {
    const { id, subject, category, description, photoUrls } = request;
    if (this.store.findTicket(id)) return this.store.toTicket(this.getOwnTicket(session, id));

    const { residentId, unitId } = session;
    const deviceId = request.deviceId
      ? this.devices.getVisibleDevice(session, request.deviceId).id
      : null;
    return this.database.runTransaction(() => {
      this.photos.attachPhotos(residentId, photoUrls);
      const ticket = this.store.insertTicket({
        id,
        residentId,
        unitId,
        subject,
        category,
        deviceId,
      });
      return this.store.appendMessage(ticket, {
        id: randomUUID(),
        author: 'resident',
        body: description,
        photoUrls,
      });
    });
  }

  /** `isRepeat` is true when `request.id` was already stored, in which case no event is emitted. */
  sendMessage(
    session: ActiveSession,
    request: MessageRequest,
  ): { message: TicketMessage; isRepeat: boolean } {
    const { id, body, photoUrls } = request;
    const ticket = this.getOwnTicket(session, request.ticketId);
    const storedMessage = this.store.findMessage(ticket, id);
    if (storedMessage) return { message: storedMessage, isRepeat: true };

    const { lastMessage } = this.database.runTransaction(() => {
      this.photos.attachPhotos(session.residentId, photoUrls);
      return this.store.appendMessage(ticket, { id, author: 'resident', body, photoUrls });
    });
    return { message: lastMessage, isRepeat: false };
  }

  reopenTicket(session: ActiveSession, ticketId: string): Ticket {
    const row = this.getOwnTicket(session, ticketId);
    const ticket = this.store.toTicket(row);
    if (ticket.status !== 'closed') return ticket;
    if (!canReopenTicket(ticket, this.clock.now())) {
      throw new ApiError(
        'reopen_window_expired',
        `ticket ${ticketId} was closed at ${ticket.closedAt}, over 7 days ago`,
      );
    }
    return this.store.setStatus(row, 'open');
  }
}
