import {
  type GuestPin,
  type GuestPinRequest,
  guestPinRequestSchema,
  guestPinSchema,
  type LockAccess,
  lockAccessSchema,
} from '@casita/contracts';
import { Body, Controller, Delete, Get, Param, Post } from '@nestjs/common';
import { type ActiveSession, CurrentSession, SuccessResponse } from '../common/route-decorators';
import { GuestPinsService } from './guest-pins.service';
import { LockAccessService } from './lock-access.service';

@Controller('lock/:id')
export class LockAccessController {
  constructor(
    private readonly lockAccess: LockAccessService,
    private readonly guestPins: GuestPinsService,
  ) {}

  @Get('access')
  @SuccessResponse(200, lockAccessSchema)
  getAccess(@CurrentSession() session: ActiveSession, @Param('id') deviceId: string): LockAccess {
    return this.lockAccess.getAccess(session, deviceId);
  }

  @Get('guest-pins')
  @SuccessResponse(200, guestPinSchema.array())
  listGuestPins(
    @CurrentSession() session: ActiveSession,
    @Param('id') deviceId: string,
  ): GuestPin[] {
    return this.guestPins.listGuestPins(session, deviceId);
  }

  @Post('guest-pins')
  @SuccessResponse(201, guestPinSchema)
  createGuestPin(
    @CurrentSession() session: ActiveSession,
    @Param('id') deviceId: string,
    @Body({ schema: guestPinRequestSchema }) request: GuestPinRequest,
  ): GuestPin {
    return this.guestPins.createGuestPin(session, deviceId, request);
  }

  @Delete('guest-pins/:guestPinId')
  @SuccessResponse(204)
  revokeGuestPin(
    @CurrentSession() session: ActiveSession,
    @Param('id') deviceId: string,
    @Param('guestPinId') guestPinId: string,
  ): void {
    this.guestPins.revokeGuestPin(session, deviceId, guestPinId);
  }
}
