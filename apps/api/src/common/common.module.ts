import type { Clock } from '@casita/contracts';
import { type DynamicModule, Global, Module } from '@nestjs/common';
import type { Logger } from 'pino';
import { Database } from '../database/database';
import { AppClock } from './app-clock';
import { DomainEvents } from './domain-events';
import { LOGGER } from './logging';
import { SecretCipher } from './secret-cipher';

@Global()
@Module({
  providers: [Database, DomainEvents, SecretCipher],
  exports: [Database, DomainEvents, SecretCipher],
})
export class CommonModule {
  static register(clock: Clock, logger: Logger): DynamicModule {
    return {
      module: CommonModule,
      providers: [
        { provide: AppClock, useFactory: () => new AppClock(clock, logger) },
        { provide: LOGGER, useFactory: () => logger },
      ],
      exports: [AppClock, LOGGER],
    };
  }
}
