import { Module } from '@nestjs/common';
import { DevicesModule } from '../devices/devices.module';
import { SensorEventRecorder } from './sensor-event-recorder';
import { SensorsController } from './sensors.controller';
import { SensorsService } from './sensors.service';

@Module({
  imports: [DevicesModule],
  controllers: [SensorsController],
  providers: [SensorEventRecorder, SensorsService],
  exports: [SensorsService],
})
export class SensorsModule {}
