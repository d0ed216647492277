import {
  formatInvitationCode,
  type InvitationCodeRequest,
  type InvitationPreview,
  invitationCodeRequestSchema,
  invitationPreviewSchema,
} from '@casita/contracts';
import { Body, Controller, Get, Post, Query, Redirect } from '@nestjs/common';
import { Access, SuccessResponse } from '../common/route-decorators';
import { InvitationsService } from './invitations.service';

@Controller('invitations')
@Access('public')
export class InvitationsController {
  constructor(private readonly invitations: InvitationsService) {}

  @Post('validate')
  @SuccessResponse(200, invitationPreviewSchema)
  validateInvitation(
    @Body({ schema: invitationCodeRequestSchema }) request: InvitationCodeRequest,
  ): InvitationPreview {
    return this.invitations.validateCode(request.code);
  }

  /** Mail clients do not link custom URL schemes, so the e-mail links to this redirect. */
  @Get('open')
  @Redirect()
  @SuccessResponse(302)
  openInvitation(@Query({ schema: invitationCodeRequestSchema }) query: InvitationCodeRequest): {
    url: string;
  } {
    return {
      url: `casita://invitation?${new URLSearchParams({ code: formatInvitationCode(query.code) })}`,
    };
  }
}
