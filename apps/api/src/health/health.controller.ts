import { Controller, Get } from '@nestjs/common';
import { SkipThrottle } from '@nestjs/throttler';
import { z } from 'zod';
import { ApiError } from '../common/api-error';
import { Access, SuccessResponse } from '../common/route-decorators';
import { Database } from '../database/database';
import { BrokerConnection } from '../hub/broker-connection';

@Controller('health')
@Access('public')
@SkipThrottle()
export class HealthController {
  constructor(
    private readonly database: Database,
    private readonly broker: BrokerConnection,
  ) {}

  @Get()
  @SuccessResponse(200, z.object({ status: z.literal('ok') }))
  getHealth(): { status: 'ok' } {
    if (!this.database.isOpen) throw new ApiError('service_unavailable', 'The database is closed');
    if (!this.broker.isSubscribed) {
      throw new ApiError('service_unavailable', 'The MQTT subscription is not active');
    }
    return { status: 'ok' };
  }
}
