import { type Device, deviceSchema } from '@casita/contracts';
import { Controller, Get } from '@nestjs/common';
import { type ActiveSession, CurrentSession, SuccessResponse } from '../common/route-decorators';
import { DevicePresenter } from './device-presenter';
import { DevicesService } from './devices.service';

@Controller('devices')
export class DevicesController {
  constructor(
    private readonly devices: DevicesService,
    private readonly presenter: DevicePresenter,
  ) {}

  @Get()
  @SuccessResponse(200, deviceSchema.array())
  listDevices(@CurrentSession() session: ActiveSession): Device[] {
    return this.devices.listVisibleDevices(session).map((row) => this.presenter.toDevice(row));
  }
}
