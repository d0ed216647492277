import { Module } from '@nestjs/common';
import { DevicesModule } from '../devices/devices.module';
import { HubModule } from '../hub/hub.module';
import { AccessWindowMonitor } from './access-window-monitor';
import { CredentialsService } from './credentials.service';
import { GuestPinsService } from './guest-pins.service';
import { LockAccessController } from './lock-access.controller';
import { LockAccessService } from './lock-access.service';
import { PinReconciler } from './pin-reconciler';
import { PinSlotsService } from './pin-slots.service';
import { RevocationsService } from './revocations.service';

@Module({
  imports: [DevicesModule, HubModule],
  controllers: [LockAccessController],
  providers: [
    AccessWindowMonitor,
    CredentialsService,
    GuestPinsService,
    LockAccessService,
    PinReconciler,
    PinSlotsService,
    RevocationsService,
  ],
  exports: [CredentialsService, LockAccessService, PinSlotsService, RevocationsService],
})
export class LockAccessModule {}
