import { Module } from '@nestjs/common';
import { DevicesModule } from '../devices/devices.module';
import { SessionsModule } from '../sessions/sessions.module';
import { TicketsModule } from '../tickets/tickets.module';
import { UnitsModule } from '../units/units.module';
import { RealtimeBroadcaster } from './realtime-broadcaster';
import { RealtimeGateway } from './realtime-gateway';
import { Subscriptions } from './subscriptions';

@Module({
  imports: [DevicesModule, SessionsModule, TicketsModule, UnitsModule],
  providers: [RealtimeBroadcaster, RealtimeGateway, Subscriptions],
})
export class RealtimeModule {}
