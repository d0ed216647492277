import { Module } from '@nestjs/common';
import { DevicesModule } from '../devices/devices.module';
import { HubModule } from '../hub/hub.module';
import { InvitationsModule } from '../invitations/invitations.module';
import { LockAccessModule } from '../lock-access/lock-access.module';
import { ResidentsModule } from '../residents/residents.module';
import { SessionsModule } from '../sessions/sessions.module';
import { UnitsModule } from '../units/units.module';
import { UnitManagementController } from './unit-management.controller';
import { UnitManagementService } from './unit-management.service';

@Module({
  imports: [
    DevicesModule,
    HubModule,
    InvitationsModule,
    LockAccessModule,
    ResidentsModule,
    SessionsModule,
    UnitsModule,
  ],
  controllers: [UnitManagementController],
  providers: [UnitManagementService],
})
export class UnitManagementModule {}
