import { Module } from '@nestjs/common';
import { HubModule } from '../hub/hub.module';
import { PlatformUnitsController } from './platform-units.controller';
import { UnitsController } from './units.controller';
import { UnitsService } from './units.service';

@Module({
  imports: [HubModule],
  controllers: [UnitsController, PlatformUnitsController],
  providers: [UnitsService],
  exports: [UnitsService],
})
export class UnitsModule {}
