import {
  type LockGrantRequest,
  type LockGrantSummary,
  lockGrantRequestSchema,
  lockGrantSummarySchema,
  type PlatformUnit,
  platformUnitSchema,
} from '@casita/contracts';
import { Body, Controller, Delete, Get, Param, Put } from '@nestjs/common';
import { Access, SuccessResponse } from '../common/route-decorators';
import { RevocationsService } from '../lock-access/revocations.service';
import { UnitManagementService } from './unit-management.service';

@Controller('platform')
@Access('platform')
export class UnitManagementController {
  constructor(
    private readonly management: UnitManagementService,
    private readonly revocations: RevocationsService,
  ) {}

  @Get('units/:id')
  @SuccessResponse(200, platformUnitSchema)
  describeUnit(@Param('id') unitId: string): PlatformUnit {
    return this.management.describeUnit(unitId);
  }

  @Put('residents/:id/lock-access/:deviceId')
  @SuccessResponse(200, lockGrantSummarySchema)
  grantLockAccess(
    @Param('id') residentId: string,
    @Param('deviceId') deviceId: string,
    @Body({ schema: lockGrantRequestSchema }) request: LockGrantRequest,
  ): LockGrantSummary {
    return this.management.grantLockAccess(residentId, deviceId, request);
  }

  @Delete('residents/:id/lock-access/:deviceId')
  @SuccessResponse(204)
  revokeLockAccess(@Param('id') residentId: string, @Param('deviceId') deviceId: string): void {
    this.management.revokeLockAccess(residentId, deviceId);
  }

  @Delete('residents/:id')
  @SuccessResponse(204)
  moveResidentOut(@Param('id') residentId: string): void {
    this.management.moveResidentOut(residentId);
  }

  @Delete('devices/:id')
  @SuccessResponse(204)
  removeDevice(@Param('id') deviceId: string): void {
    this.management.removeDevice(deviceId);
  }

  @Delete('pending-revocations/:id')
  @SuccessResponse(204)
  confirmRevocation(@Param('id') revocationId: string): void {
    this.revocations.confirmRevocation(revocationId);
  }
}
