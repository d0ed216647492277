import type { DeviceType } from '@casita/contracts';
import { Injectable } from '@nestjs/common';
import { and, eq, sql } from 'drizzle-orm';
import { requireFound } from '../common/api-error';
import { AppClock } from '../common/app-clock';
import { DomainEvents } from '../common/domain-events';
import type { ActiveSession } from '../common/route-decorators';
import { bindColumn } from '../database/bind-column';
import { Database } from '../database/database';
import type { EndpointAddress } from '../hub/hub.types';
import { DeviceChangedEvent } from './devices.events';
import { type DeviceRow, devices } from './devices.table';

@Injectable()
export class DevicesService {
  private readonly statements;

  constructor(
    { orm }: Database,
    private readonly clock: AppClock,
    private readonly events: DomainEvents,
  ) {
    const isDevice = eq(devices.id, sql.placeholder('id'));
    const isInUnit = eq(devices.unitId, sql.placeholder('unitId'));
    this.statements = {
      selectById: orm.select().from(devices).where(isDevice).prepare(),
      selectByUnit: orm.select().from(devices).where(isInUnit).orderBy(sql`rowid`).prepare(),
      selectByAddress: orm
        .select()
        .from(devices)
        .where(and(isInUnit, eq(devices.discoveryId, sql.placeholder('discoveryId'))))
        .prepare(),
      updateDevice: orm
        .update(devices)
        .set({
          name: bindColumn(devices.name),
          profile: bindColumn(devices.profile),
          reading: bindColumn(devices.reading),
          connectivity: bindColumn(devices.connectivity),
          hasOpenCommand: bindColumn(devices.hasOpenCommand),
          stateVersion: bindColumn(devices.stateVersion),
          lastUpdateAt: bindColumn(devices.lastUpdateAt),
          hubTimestamp: bindColumn(devices.hubTimestamp),
          lockStateReportedAt: bindColumn(devices.lockStateReportedAt),
        })
        .where(isDevice)
        .prepare(),
    };
  }

  findDevice(id: string): DeviceRow | undefined {
    return this.statements.selectById.get({ id });
  }

  getDevice(id: string): DeviceRow {
    return requireFound(this.findDevice(id), 'device', id);
  }

  findDeviceByAddress({ unitId, discoveryId }: EndpointAddress): DeviceRow | undefined {
    return this.statements.selectByAddress.get({ unitId, discoveryId });
  }

  listDevices(unitId: string): DeviceRow[] {
    return this.statements.selectByUnit.all({ unitId });
  }

  listVisibleDevices(session: ActiveSession): DeviceRow[] {
    return this.hasMovedIn(session) ? this.listDevices(session.unitId) : [];
  }

  /** Throws 404 for another unit's device, for another `type`, and before move-in. */
  getVisibleDevice(session: ActiveSession, id: string, type?: DeviceType): DeviceRow {
    const device = this.findDevice(id);
    const isVisible = device?.unitId === session.unitId && this.hasMovedIn(session);
    const hasType = type === undefined || device?.profile.type === type;
    return requireFound(isVisible && hasType ? device : undefined, type ?? 'device', id);
  }

  /** `device` must be the current row. Every update increments `stateVersion`. */
  updateDevice(device: DeviceRow, changes: Partial<DeviceRow>): DeviceRow {
    const updatedDevice = { ...device, ...changes, stateVersion: device.stateVersion + 1 };
    this.statements.updateDevice.run(updatedDevice);
    this.events.emitAfterCommit(new DeviceChangedEvent(updatedDevice));
    return updatedDevice;
  }

  private hasMovedIn(session: ActiveSession): boolean {
    return session.moveInAt <= this.clock.now();
  }
}
