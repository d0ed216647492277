import { Module } from '@nestjs/common';
import { CommandsModule } from '../commands/commands.module';
import { DevicesModule } from '../devices/devices.module';
import { PhotosModule } from '../photos/photos.module';
import { PlatformTicketsController } from './platform-tickets.controller';
import { PlatformTicketsService } from './platform-tickets.service';
import { TicketStore } from './ticket-store';
import { TicketsController } from './tickets.controller';
import { TicketsService } from './tickets.service';

@Module({
  imports: [CommandsModule, DevicesModule, PhotosModule],
  controllers: [TicketsController, PlatformTicketsController],
  providers: [PlatformTicketsService, TicketStore, TicketsService],
  exports: [TicketStore, TicketsService],
})
export class TicketsModule {}
