import { Module } from '@nestjs/common';
import { DevicesModule } from '../devices/devices.module';
import { HubModule } from '../hub/hub.module';
import { SensorsModule } from '../sensors/sensors.module';
import { SessionsModule } from '../sessions/sessions.module';
import { TicketsModule } from '../tickets/tickets.module';
import { DoorNotifier } from './door-notifier';
import { HealthIncidentsService } from './health-incidents.service';
import { HealthNotifier } from './health-notifier';
import { NotificationsController } from './notifications.controller';
import { PushDispatcher } from './push-dispatcher';
import { PushGatewayClient } from './push-gateway-client';
import { PushOutbox } from './push-outbox';
import { PushRecipients } from './push-recipients';
import { SensorNotifier } from './sensor-notifier';
import { TableConsumer } from './table-consumer';
import { TicketNotifier } from './ticket-notifier';

@Module({
  imports: [DevicesModule, HubModule, SensorsModule, SessionsModule, TicketsModule],
  controllers: [NotificationsController],
  providers: [
    DoorNotifier,
    HealthIncidentsService,
    HealthNotifier,
    PushDispatcher,
    PushGatewayClient,
    PushOutbox,
    PushRecipients,
    SensorNotifier,
    TableConsumer,
    TicketNotifier,
  ],
})
export class NotificationsModule {}
