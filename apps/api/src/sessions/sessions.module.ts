import { Module } from '@nestjs/common';
import { ResidentsModule } from '../residents/residents.module';
import { PushTokensService } from './push-tokens.service';
import { SessionTokens } from './session-tokens';
import { SessionsController } from './sessions.controller';
import { SessionsService } from './sessions.service';

@Module({
  imports: [ResidentsModule],
  controllers: [SessionsController],
  providers: [PushTokensService, SessionsService, SessionTokens],
  exports: [PushTokensService, SessionsService, SessionTokens],
})
export class SessionsModule {}
