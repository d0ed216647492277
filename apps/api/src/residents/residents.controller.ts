import {
  type PreferencesRequest,
  preferencesRequestSchema,
  type Resident,
  residentSchema,
} from '@casita/contracts';
import { Body, Controller, Get, Put } from '@nestjs/common';
import { type ActiveSession, CurrentSession, SuccessResponse } from '../common/route-decorators';
import { ResidentsService, toResident } from './residents.service';

@Controller('me')
export class ResidentsController {
  constructor(private readonly residents: ResidentsService) {}

  @Get()
  @SuccessResponse(200, residentSchema)
  getResident(@CurrentSession() session: ActiveSession): Resident {
    return toResident(this.residents.getResident(session.residentId));
  }

  @Put('prefs')
  @SuccessResponse(200, residentSchema)
  updatePreferences(
    @CurrentSession() session: ActiveSession,
    @Body({ schema: preferencesRequestSchema }) request: PreferencesRequest,
  ): Resident {
    return toResident(this.residents.updatePreferences(session, request));
  }
}
