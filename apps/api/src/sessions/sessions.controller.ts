import {
  type PushTokenRequest,
  pushTokenRequestSchema,
  type SessionSummary,
  sessionSummarySchema,
} from '@casita/contracts';
import { Body, Controller, Delete, Get, Param, Put } from '@nestjs/common';
import { type ActiveSession, CurrentSession, SuccessResponse } from '../common/route-decorators';
import { PushTokensService } from './push-tokens.service';
import { SessionsService } from './sessions.service';

@Controller('me')
export class SessionsController {
  constructor(
    private readonly sessions: SessionsService,
    private readonly pushTokens: PushTokensService,
  ) {}

  @Get('sessions')
  @SuccessResponse(200, sessionSummarySchema.array())
  listSessions(@CurrentSession() session: ActiveSession): SessionSummary[] {
    return this.sessions.listSessions(session);
  }

  @Delete('sessions/:id')
  @SuccessResponse(204)
  revokeSession(@CurrentSession() session: ActiveSession, @Param('id') sessionId: string): void {
    this.sessions.endSession(session, sessionId);
  }

  @Put('push-token')
  @SuccessResponse(204)
  registerPushToken(
    @CurrentSession() session: ActiveSession,
    @Body({ schema: pushTokenRequestSchema }) request: PushTokenRequest,
  ): void {
    this.pushTokens.registerToken(session, request);
  }
}
