import type { Server } from 'node:http';
import { type Clock, SECOND_MS } from '@casita/contracts';
import {
  type BeforeApplicationShutdown,
  type DynamicModule,
  Module,
  StandardSchemaValidationPipe,
} from '@nestjs/common';
import { ConfigModule } from '@nestjs/config';
import { APP_FILTER, APP_GUARD, APP_PIPE, HttpAdapterHost } from '@nestjs/core';
import { EventEmitterModule } from '@nestjs/event-emitter';
import { ThrottlerGuard, ThrottlerModule } from '@nestjs/throttler';
import type { Logger } from 'pino';
import { AccessGuard } from './auth/access.guard';
import { AuthModule } from './auth/auth.module';
import { createThrottlerOptions } from './auth/throttler-options';
import { CommandsModule } from './commands/commands.module';
import { ApiExceptionFilter } from './common/api-exception.filter';
import { AppClock } from './common/app-clock';
import { CommonModule } from './common/common.module';
import type { AppConfig } from './config/app-config';
import { HealthModule } from './health/health.module';
import { LockActivityModule } from './lock-activity/lock-activity.module';
import { NotificationsModule } from './notifications/notifications.module';
import { RealtimeModule } from './realtime/realtime.module';
import { SensorsModule } from './sensors/sensors.module';
import { SessionsModule } from './sessions/sessions.module';
import { TicketsModule } from './tickets/tickets.module';
import { UnitManagementModule } from './unit-management/unit-management.module';

const SHUTDOWN_TIMEOUT_MS = 5 * SECOND_MS;

@Module({
  imports: [
    // Express tries routes in order, and a command is the most latency-sensitive request.
    CommandsModule,
    AuthModule,
    HealthModule,
    LockActivityModule,
    NotificationsModule,
    RealtimeModule,
    SensorsModule,
    SessionsModule,
    TicketsModule,
    UnitManagementModule,
  ],
  providers: [
    // AccessGuard runs first, because the rate limit of a resident route is per session.
    { provide: APP_GUARD, useClass: AccessGuard },
    { provide: APP_GUARD, useClass: ThrottlerGuard },
    { provide: APP_PIPE, useValue: new StandardSchemaValidationPipe() },
    { provide: APP_FILTER, useClass: ApiExceptionFilter },
  ],
})
export class AppModule implements BeforeApplicationShutdown {
  constructor(private readonly adapterHost: HttpAdapterHost) {}

  /** Reports are not processed during shutdown, so a stalled request must not prolong it. */
  beforeApplicationShutdown(): void {
    const server: Server = this.adapterHost.httpAdapter.getHttpServer();
    setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref();
  }

  static register(config: AppConfig, clock: Clock, logger: Logger): DynamicModule {
    return {
      module: AppModule,
      imports: [
        ConfigModule.forRoot({
          isGlobal: true,
          ignoreEnvFile: true,
          skipProcessEnv: true,
          load: [() => config],
        }),
        EventEmitterModule.forRoot(),
        CommonModule.register(clock, logger),
        ThrottlerModule.forRootAsync({ inject: [AppClock], useFactory: createThrottlerOptions }),
      ],
    };
  }
}
