import {
  idSchema,
  type Property,
  type PropertyRequest,
  propertyRequestSchema,
  propertySchema,
  type Unit,
  type UnitRequest,
  unitRequestSchema,
  unitSchema,
} from '@casita/contracts';
import { Body, Controller, Param, Put } from '@nestjs/common';
import { z } from 'zod';
import { Access, SuccessResponse } from '../common/route-decorators';
import { UnitsService } from './units.service';

const idParamsSchema = z.object({ id: idSchema });
type IdParams = z.infer<typeof idParamsSchema>;

@Controller('platform')
@Access('platform')
export class PlatformUnitsController {
  constructor(private readonly units: UnitsService) {}

  @Put('properties/:id')
  @SuccessResponse(200, propertySchema)
  saveProperty(
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Body({ schema: propertyRequestSchema }) request: PropertyRequest,
  ): Property {
    return this.units.saveProperty(id, request);
  }

  @Put('units/:id')
  @SuccessResponse(200, unitSchema)
  saveUnit(
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Body({ schema: unitRequestSchema }) request: UnitRequest,
  ): Unit {
    return this.units.saveUnit(id, request);
  }
}
