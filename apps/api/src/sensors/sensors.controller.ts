import {
  type PageQuery,
  type PlatformAlert,
  pageQuerySchema,
  platformAlertSchema,
  type SensorEvent,
  sensorEventSchema,
} from '@casita/contracts';
import { Controller, Get, Param, Post, Query } from '@nestjs/common';
import { z } from 'zod';
import {
  Access,
  type ActiveSession,
  CurrentSession,
  SuccessResponse,
} from '../common/route-decorators';
import { SensorsService } from './sensors.service';

const platformAlertQuerySchema = z.object({ after: pageQuerySchema.shape.before });
type PlatformAlertQuery = z.infer<typeof platformAlertQuerySchema>;

@Controller()
export class SensorsController {
  constructor(private readonly sensors: SensorsService) {}

  @Get('sensors/:id/events')
  @SuccessResponse(200, sensorEventSchema.array())
  listEvents(
    @CurrentSession() session: ActiveSession,
    @Param('id') deviceId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): SensorEvent[] {
    return this.sensors.listEvents(session, deviceId, query);
  }

  @Get('alerts')
  @SuccessResponse(200, sensorEventSchema.array())
  listOpenAlerts(@CurrentSession() session: ActiveSession): SensorEvent[] {
    return this.sensors.listOpenAlerts(session);
  }

  @Get('events/:id')
  @SuccessResponse(200, sensorEventSchema)
  getEvent(@CurrentSession() session: ActiveSession, @Param('id') eventId: string): SensorEvent {
    return this.sensors.getEvent(session, eventId);
  }

  @Post('events/:id/ack')
  @SuccessResponse(200, sensorEventSchema)
  acknowledgeEvent(
    @CurrentSession() session: ActiveSession,
    @Param('id') eventId: string,
  ): SensorEvent {
    return this.sensors.acknowledgeEvent(session, eventId);
  }

  @Get('platform/alerts')
  @Access('platform')
  @SuccessResponse(200, platformAlertSchema.array())
  listPlatformAlerts(
    @Query({ schema: platformAlertQuerySchema }) query: PlatformAlertQuery,
  ): PlatformAlert[] {
    return this.sensors.listPlatformAlerts(query.after);
  }
}
