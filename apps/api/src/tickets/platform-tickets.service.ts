import { randomUUID } from 'node:crypto';
import { MAX_PAGE_SIZE, type PlatformTicket, type TicketMessage } from '@casita/contracts';
import { Injectable } from '@nestjs/common';
import { asc, eq, gt } from 'drizzle-orm';
import { CommandLog, toCommand } from '../commands/command-log';
import { requireFound } from '../common/api-error';
import { Database } from '../database/database';
import { DevicePresenter } from '../devices/device-presenter';
import { DevicesService } from '../devices/devices.service';
import { residents } from '../residents/residents.table';
import { TicketStore } from './ticket-store';
import { type TicketRow, tickets } from './tickets.table';

/** What a support agent can do with any ticket. */
@Injectable()
export class PlatformTicketsService {
  constructor(
    private readonly database: Database,
    private readonly devices: DevicesService,
    private readonly presenter: DevicePresenter,
    private readonly commands: CommandLog,
    private readonly store: TicketStore,
  ) {}

  getTicket(ticketId: string): TicketRow {
    return requireFound(this.store.findTicket(ticketId), 'ticket', ticketId);
  }

  /** Least recently updated first. */
  listTickets(updatedAfterMs: number): PlatformTicket[] {
    return this.database.orm
      .select({ row: tickets, residentName: residents.displayName })
      .from(tickets)
      .innerJoin(residents, eq(residents.id, tickets.residentId))
      .where(gt(tickets.updatedAt, updatedAfterMs))
      .orderBy(asc(tickets.updatedAt))
      .limit(MAX_PAGE_SIZE)
      .all()
      .map(({ row, residentName }) => ({
        ...this.store.toTicket(row),
        unitId: row.unitId,
        residentName,
        device: this.describeDevice(row.deviceId),
      }));
  }

  sendReply(ticketId: string, body: string): TicketMessage {
    const reply = { id: randomUUID(), author: 'agent' as const, body, photoUrls: [] };
    return this.store.appendMessage(this.getTicket(ticketId), reply).lastMessage;
  }

  private describeDevice(deviceId: string | null): PlatformTicket['device'] {
    const device = deviceId && this.devices.findDevice(deviceId);
    if (!device) return null;

    const failedCommand = this.commands.findLastFailedCommand(device.id);
    return {
      ...this.presenter.toPlatformDevice(device),
      lastFailedCommand: failedCommand ? toCommand(failedCommand) : null,
    };
  }
}
