import { Module } from '@nestjs/common';
import { DevicesModule } from '../devices/devices.module';
import { LockAccessModule } from '../lock-access/lock-access.module';
import { MailModule } from '../mail/mail.module';
import { ResidentsModule } from '../residents/residents.module';
import { UnitsModule } from '../units/units.module';
import { InvitationsController } from './invitations.controller';
import { InvitationsService } from './invitations.service';
import { PendingInvitationsService } from './pending-invitations.service';
import { PlatformInvitationsController } from './platform-invitations.controller';

@Module({
  imports: [DevicesModule, LockAccessModule, MailModule, ResidentsModule, UnitsModule],
  controllers: [InvitationsController, PlatformInvitationsController],
  providers: [InvitationsService, PendingInvitationsService],
  exports: [InvitationsService, PendingInvitationsService],
})
export class InvitationsModule {}
