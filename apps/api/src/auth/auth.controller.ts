import {
  type SignInCodeRequest,
  type SignInRequest,
  type SignInResponse,
  signInCodeRequestSchema,
  signInRequestSchema,
  signInResponseSchema,
} from '@casita/contracts';
import { Body, Controller, Post } from '@nestjs/common';
import {
  Access,
  type ActiveSession,
  CurrentSession,
  SuccessResponse,
} from '../common/route-decorators';
import { SessionsService } from '../sessions/sessions.service';
import { AuthService } from './auth.service';
import { SignInCodesService } from './sign-in-codes.service';

@Controller('auth')
export class AuthController {
  constructor(
    private readonly auth: AuthService,
    private readonly signInCodes: SignInCodesService,
    private readonly sessions: SessionsService,
  ) {}

  @Post('sign-in-codes')
  @Access('public')
  @SuccessResponse(202)
  requestSignInCode(@Body({ schema: signInCodeRequestSchema }) request: SignInCodeRequest): void {
    this.signInCodes.requestCode(request.email);
  }

  @Post('sign-in')
  @Access('public')
  @SuccessResponse(200, signInResponseSchema)
  signIn(@Body({ schema: signInRequestSchema }) request: SignInRequest): Promise<SignInResponse> {
    return this.auth.signIn(request);
  }

  @Post('sign-out')
  @SuccessResponse(204)
  signOut(@CurrentSession() session: ActiveSession): void {
    this.sessions.endSession(session, session.sessionId);
  }
}
