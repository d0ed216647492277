import {
  type PageQuery,
  pageQuerySchema,
  type Ticket,
  type TicketMessage,
  type TicketRequest,
  ticketMessageSchema,
  ticketRequestSchema,
  ticketSchema,
} from '@casita/contracts';
import { Body, Controller, Get, Param, Post, Query } from '@nestjs/common';
import { type ActiveSession, CurrentSession, SuccessResponse } from '../common/route-decorators';
import { TicketStore } from './ticket-store';
import { TicketsService } from './tickets.service';

@Controller('tickets')
export class TicketsController {
  constructor(
    private readonly tickets: TicketsService,
    private readonly store: TicketStore,
  ) {}

  @Post()
  @SuccessResponse(201, ticketSchema)
  createTicket(
    @CurrentSession() session: ActiveSession,
    @Body({ schema: ticketRequestSchema }) request: TicketRequest,
  ): Ticket {
    return this.tickets.createTicket(session, request);
  }

  @Get()
  @SuccessResponse(200, ticketSchema.array())
  listTickets(@CurrentSession() session: ActiveSession): Ticket[] {
    return this.tickets.listTickets(session);
  }

  @Get(':id')
  @SuccessResponse(200, ticketSchema)
  getTicket(@CurrentSession() session: ActiveSession, @Param('id') ticketId: string): Ticket {
    return this.store.toTicket(this.tickets.getOwnTicket(session, ticketId));
  }

  @Get(':id/messages')
  @SuccessResponse(200, ticketMessageSchema.array())
  listMessages(
    @CurrentSession() session: ActiveSession,
    @Param('id') ticketId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): TicketMessage[] {
    return this.store.listMessages(this.tickets.getOwnTicket(session, ticketId), query);
  }

  @Post(':id/reopen')
  @SuccessResponse(200, ticketSchema)
  reopenTicket(@CurrentSession() session: ActiveSession, @Param('id') ticketId: string): Ticket {
    return this.tickets.reopenTicket(session, ticketId);
  }
}
