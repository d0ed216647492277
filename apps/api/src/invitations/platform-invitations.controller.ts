import {
  type InvitationRequest,
  type InvitationSummary,
  invitationRequestSchema,
  invitationSummarySchema,
} from '@casita/contracts';
import { Body, Controller, Delete, Get, Param, Post } from '@nestjs/common';
import { Access, SuccessResponse } from '../common/route-decorators';
import { InvitationsService } from './invitations.service';

@Controller('platform/invitations')
@Access('platform')
export class PlatformInvitationsController {
  constructor(private readonly invitations: InvitationsService) {}

  @Post()
  @SuccessResponse(201, invitationSummarySchema)
  createInvitation(
    @Body({ schema: invitationRequestSchema }) request: InvitationRequest,
  ): Promise<InvitationSummary> {
    return this.invitations.createInvitation(request);
  }

  @Get(':id')
  @SuccessResponse(200, invitationSummarySchema)
  getInvitation(@Param('id') invitationId: string): InvitationSummary {
    return this.invitations.getSummary(invitationId);
  }

  @Delete(':id')
  @SuccessResponse(204)
  revokeInvitation(@Param('id') invitationId: string): void {
    this.invitations.revokeInvitation(invitationId);
  }
}
