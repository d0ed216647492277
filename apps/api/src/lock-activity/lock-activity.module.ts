import { Module } from '@nestjs/common';
import { CommandsModule } from '../commands/commands.module';
import { DevicesModule } from '../devices/devices.module';
import { HubModule } from '../hub/hub.module';
import { LockAccessModule } from '../lock-access/lock-access.module';
import { LockActivityController } from './lock-activity.controller';
import { LockActivityService } from './lock-activity.service';
import { LockActorResolver } from './lock-actor-resolver';

@Module({
  imports: [CommandsModule, DevicesModule, HubModule, LockAccessModule],
  controllers: [LockActivityController],
  providers: [LockActivityService, LockActorResolver],
})
export class LockActivityModule {}
