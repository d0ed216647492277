import type { Ticket, TicketMessage } from '@casita/contracts';
import type { ResidentScope } from '../common/route-decorators';

export class TicketChangedEvent {
  constructor(
    readonly scope: ResidentScope,
    readonly ticket: Ticket,
  ) {}
}

export class TicketMessageAddedEvent {
  constructor(
    readonly scope: ResidentScope,
    readonly message: TicketMessage,
  ) {}
}
