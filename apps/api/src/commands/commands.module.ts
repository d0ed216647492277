import { Module } from '@nestjs/common';
import { DevicesModule } from '../devices/devices.module';
import { HubModule } from '../hub/hub.module';
import { LockAccessModule } from '../lock-access/lock-access.module';
import { CommandLog } from './command-log';
import { CommandsController } from './commands.controller';
import { CommandsService } from './commands.service';

@Module({
  imports: [DevicesModule, HubModule, LockAccessModule],
  controllers: [CommandsController],
  providers: [CommandLog, CommandsService],
  exports: [CommandLog],
})
export class CommandsModule {}
