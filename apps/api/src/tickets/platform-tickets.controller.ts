import {
  type AgentMessageRequest,
  agentMessageRequestSchema,
  type PageQuery,
  type PlatformTicket,
  pageQuerySchema,
  platformTicketSchema,
  type Ticket,
  type TicketMessage,
  type TicketStatusRequest,
  ticketMessageSchema,
  ticketSchema,
  ticketStatusRequestSchema,
  timestampSchema,
} from '@casita/contracts';
import { Body, Controller, Get, Param, Patch, Post, Query } from '@nestjs/common';
import { z } from 'zod';
import { Access, SuccessResponse } from '../common/route-decorators';
import { PlatformTicketsService } from './platform-tickets.service';
import { TicketStore } from './ticket-store';

const ticketQuerySchema = z.object({ updatedAfter: timestampSchema.or(z.literal('')).optional() });
type TicketQuery = z.infer<typeof ticketQuerySchema>;

@Controller('platform/tickets')
@Access('platform')
export class PlatformTicketsController {
  constructor(
    private readonly tickets: PlatformTicketsService,
    private readonly store: TicketStore,
  ) {}

  @Get()
  @SuccessResponse(200, platformTicketSchema.array())
  listTickets(
    @Query({ schema: ticketQuerySchema }) { updatedAfter }: TicketQuery,
  ): PlatformTicket[] {
    return this.tickets.listTickets(updatedAfter ? Date.parse(updatedAfter) : 0);
  }

  @Get(':id/messages')
  @SuccessResponse(200, ticketMessageSchema.array())
  listMessages(
    @Param('id') ticketId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): TicketMessage[] {
    return this.store.listMessages(this.tickets.getTicket(ticketId), query);
  }

  @Post(':id/messages')
  @SuccessResponse(201, ticketMessageSchema)
  sendReply(
    @Param('id') ticketId: string,
    @Body({ schema: agentMessageRequestSchema }) { body }: AgentMessageRequest,
  ): TicketMessage {
    return this.tickets.sendReply(ticketId, body);
  }

  @Patch(':id')
  @SuccessResponse(200, ticketSchema)
  setStatus(
    @Param('id') ticketId: string,
    @Body({ schema: ticketStatusRequestSchema }) { status }: TicketStatusRequest,
  ): Ticket {
    return this.store.setStatus(this.tickets.getTicket(ticketId), status);
  }
}
