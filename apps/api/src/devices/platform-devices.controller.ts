import {
  type Device,
  type DeviceAssignmentRequest,
  type DeviceRenameRequest,
  type DiscoveredDevice,
  deviceAssignmentRequestSchema,
  deviceRenameRequestSchema,
  deviceSchema,
  discoveredDeviceSchema,
  type PlatformDevice,
  platformDeviceSchema,
} from '@casita/contracts';
import { Body, Controller, Get, Param, Patch, Post } from '@nestjs/common';
import { Access, SuccessResponse } from '../common/route-decorators';
import { DeviceAssignmentService } from './device-assignment.service';
import { DevicePresenter } from './device-presenter';
import { DevicesService } from './devices.service';

@Controller('platform')
@Access('platform')
export class PlatformDevicesController {
  constructor(
    private readonly assignments: DeviceAssignmentService,
    private readonly devices: DevicesService,
    private readonly presenter: DevicePresenter,
  ) {}

  @Get('units/:id/discovered-devices')
  @SuccessResponse(200, discoveredDeviceSchema.array())
  listDiscoveredDevices(@Param('id') unitId: string): DiscoveredDevice[] {
    return this.assignments.listDiscoveredDevices(unitId);
  }

  @Post('units/:id/devices')
  @SuccessResponse(201, deviceSchema)
  assignDevice(
    @Param('id') unitId: string,
    @Body({ schema: deviceAssignmentRequestSchema }) request: DeviceAssignmentRequest,
  ): Device {
    return this.presenter.toDevice(this.assignments.assignDevice(unitId, request));
  }

  @Patch('devices/:id')
  @SuccessResponse(200, platformDeviceSchema)
  renameDevice(
    @Param('id') deviceId: string,
    @Body({ schema: deviceRenameRequestSchema }) { name }: DeviceRenameRequest,
  ): PlatformDevice {
    const device = this.devices.updateDevice(this.devices.getDevice(deviceId), { name });
    return this.presenter.toPlatformDevice(device);
  }
}
