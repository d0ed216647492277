import { randomUUID } from 'node:crypto';
import type { DeviceAssignmentRequest, DeviceType, DiscoveredDevice } from '@casita/contracts';
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { ApiError, requireFound } from '../common/api-error';
import { DomainEvents } from '../common/domain-events';
import { Database } from '../database/database';
import type { DeviceProfile } from '../hub/hub.types';
import { HubGateway } from '../hub/hub-gateway';
import { HubsService } from '../hub/hubs.service';
import { UnitsService } from '../units/units.service';
import { DeviceReports, isSwitchOrOutlet } from './device-reports';
import { DeviceChangedEvent, DeviceListChangedEvent } from './devices.events';
import { DevicesService } from './devices.service';
import { type DeviceRow, devices } from './devices.table';
import { UnassignedReadingsService } from './unassigned-readings.service';

function applyRequestedType(profile: DeviceProfile, type: DeviceType | undefined): DeviceProfile {
  if (type === undefined || type === profile.type) return profile;
  if (isSwitchOrOutlet(type) && isSwitchOrOutlet(profile.type)) return { type };
  throw new ApiError(
    'validation_failed',
    `type: must be ${profile.type} for this device, received ${type}`,
  );
}

@Injectable()
export class DeviceAssignmentService {
  constructor(
    private readonly database: Database,
    private readonly events: DomainEvents,
    private readonly hubs: HubsService,
    private readonly hubGateway: HubGateway,
    private readonly units: UnitsService,
    private readonly devices: DevicesService,
    private readonly reports: DeviceReports,
    private readonly unassignedReadings: UnassignedReadingsService,
  ) {}

  listDiscoveredDevices(unitId: string): DiscoveredDevice[] {
    const unit = this.units.getUnit(unitId);
    return this.hubs.listEndpoints(unit.id).map(({ discoveryId, hardwareId, model, profile }) => ({
      discoveryId,
      hardwareId,
      model,
      type: profile.type,
      sensorKind: profile.type === 'sensor' ? profile.sensorKind : undefined,
    }));
  }

  assignDevice(unitId: string, { discoveryId, name, type }: DeviceAssignmentRequest): DeviceRow {
    const unit = this.units.getUnit(unitId);
    const endpoint = requireFound(
      this.hubs.findEndpoint({ unitId: unit.id, discoveryId }),
      'discoveryId',
      discoveryId,
    );
    this.hubs.assertSafeConfig(endpoint);
    const assignedDevice = this.devices.findDeviceByAddress(endpoint);
    if (assignedDevice) {
      throw new ApiError(
        'conflict',
        `discoveryId ${discoveryId} is already assigned as device ${assignedDevice.id}`,
      );
    }

    const id = randomUUID();
    const profile = applyRequestedType(endpoint.profile, type);
    this.database.runTransaction(() => {
      const stored = this.unassignedReadings.removeReading(endpoint);
      const device = this.database.orm
        .insert(devices)
        .values({ ...endpoint, id, name, profile, reading: {}, lastUpdateAt: stored?.reportedAt })
        .returning()
        .get();
      this.events.emitAfterCommit(new DeviceListChangedEvent(unitId));
      this.events.emitAfterCommit(new DeviceChangedEvent(device));
      if (stored) {
        const { reading, reportedAt } = stored;
        this.reports.applyReading({
          unitId,
          discoveryId,
          reading,
          hubTimestamp: reportedAt,
          mayBeQueued: true,
          isReplay: true,
        });
      }
      if (endpoint.connectivity === 'online')
        this.hubGateway.sendCommand(endpoint, { type: 'read' });
    });
    return this.devices.getDevice(id);
  }

  deleteDevice(device: DeviceRow): void {
    this.database.orm.delete(devices).where(eq(devices.id, device.id)).run();
    if (device.lastUpdateAt !== null) {
      this.unassignedReadings.mergeReading(device, device.reading, device.lastUpdateAt);
    }
    this.events.emitAfterCommit(new DeviceListChangedEvent(device.unitId));
  }
}
