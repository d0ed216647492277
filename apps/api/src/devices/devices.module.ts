import { Module } from '@nestjs/common';
import { HubModule } from '../hub/hub.module';
import { UnitsModule } from '../units/units.module';
import { DeviceAssignmentService } from './device-assignment.service';
import { DevicePresenter } from './device-presenter';
import { DeviceReports } from './device-reports';
import { DevicesController } from './devices.controller';
import { DevicesService } from './devices.service';
import { PlatformDevicesController } from './platform-devices.controller';
import { UnassignedReadingsService } from './unassigned-readings.service';

@Module({
  imports: [HubModule, UnitsModule],
  controllers: [DevicesController, PlatformDevicesController],
  providers: [
    DeviceAssignmentService,
    DevicePresenter,
    DeviceReports,
    DevicesService,
    UnassignedReadingsService,
  ],
  exports: [DeviceAssignmentService, DevicePresenter, DeviceReports, DevicesService],
})
export class DevicesModule {}
