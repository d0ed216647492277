import {
  type LockActivity,
  lockActivitySchema,
  type PageQuery,
  pageQuerySchema,
} from '@casita/contracts';
import { Controller, Get, Param, Query } from '@nestjs/common';
import { type ActiveSession, CurrentSession, SuccessResponse } from '../common/route-decorators';
import { LockActivityService } from './lock-activity.service';

@Controller('lock/:id/activity')
export class LockActivityController {
  constructor(private readonly activity: LockActivityService) {}

  @Get()
  @SuccessResponse(200, lockActivitySchema.array())
  listActivity(
    @CurrentSession() session: ActiveSession,
    @Param('id') deviceId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): LockActivity[] {
    return this.activity.listActivity(session, deviceId, query);
  }
}
