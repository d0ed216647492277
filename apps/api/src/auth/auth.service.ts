import type { SignInRequest, SignInResponse } from '@casita/contracts';
import { Injectable } from '@nestjs/common';
import { ApiError } from '../common/api-error';
import { Database } from '../database/database';
import { InvitationsService } from '../invitations/invitations.service';
import { toResident, toResidentScope } from '../residents/residents.service';
import type { ResidentRow } from '../residents/residents.table';
import { SessionTokens } from '../sessions/session-tokens';
import { SessionsService } from '../sessions/sessions.service';
import { SignInCodesService } from './sign-in-codes.service';

@Injectable()
export class AuthService {
  constructor(
    private readonly database: Database,
    private readonly invitations: InvitationsService,
    private readonly signInCodes: SignInCodesService,
    private readonly sessions: SessionsService,
    private readonly tokens: SessionTokens,
  ) {}

  async signIn(request: SignInRequest): Promise<SignInResponse> {
    // The error is thrown outside the transaction, so that a failed attempt is still counted.
    const result = this.database.runTransaction(() => {
      const resident = this.consumeCredential(request);
      if (!resident) return undefined;

      const sessionId = this.sessions.createSession(
        toResidentScope(resident),
        request.phoneName || null,
      );
      return { resident, sessionId };
    });
    if (!result) throw new ApiError('sign_in_failed', 'The code is not valid for this email');
    return {
      token: await this.tokens.signToken(result.sessionId),
      resident: toResident(result.resident),
    };
  }

  private consumeCredential({
    email,
    invitationCode,
    signInCode,
  }: SignInRequest): ResidentRow | undefined {
    if (invitationCode) return this.invitations.acceptInvitation(email, invitationCode);
    return signInCode ? this.signInCodes.consumeCode(email, signInCode) : undefined;
  }
}
