import { type Unit, unitSchema } from '@casita/contracts';
import { Controller, Get } from '@nestjs/common';
import { type ActiveSession, CurrentSession, SuccessResponse } from '../common/route-decorators';
import { UnitsService } from './units.service';

@Controller('unit')
export class UnitsController {
  constructor(private readonly units: UnitsService) {}

  @Get()
  @SuccessResponse(200, unitSchema)
  getUnit(@CurrentSession() session: ActiveSession): Unit {
    return this.units.getUnit(session.unitId);
  }
}
