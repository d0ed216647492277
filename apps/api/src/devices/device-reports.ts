import { EventEmitter } from 'node:events';
import { isDeepStrictEqual } from 'node:util';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { AppClock } from '../common/app-clock';
import type {
  DeviceProfile,
  DiscoveredEndpoint,
  ReadingReport,
  ReportTiming,
} from '../hub/hub.types';
import { HubGateway } from '../hub/hub-gateway';
import { HubReports } from '../hub/hub-reports';
import { DevicesService } from './devices.service';
import type { DeviceRow } from './devices.table';
import { UnassignedReadingsService } from './unassigned-readings.service';

export interface AppliedReport {
  report: ReadingReport;
  previousDevice: DeviceRow;
  device: DeviceRow;
  occurredAt: number;
  isConfirmation: boolean;
}

/** Returns true when `report` confirms the open command of `device`, which includes the report. */
type ConfirmationCheck = (device: DeviceRow, report: ReadingReport) => boolean;

/** A hub's clock can jump, so `hubTimestamp` counts only between the previous report and now. */
export function getOccurredAt(
  { lastUpdateAt }: DeviceRow,
  { hubTimestamp, mayBeQueued }: ReportTiming,
  now: number,
): number {
  if (!mayBeQueued || hubTimestamp === null || lastUpdateAt === null) return now;
  return hubTimestamp >= lastUpdateAt && hubTimestamp <= now ? hubTimestamp : now;
}

export function isSwitchOrOutlet(type: DeviceProfile['type']): type is 'switch' | 'outlet' {
  return type === 'switch' || type === 'outlet';
}

/** Applies hub reports to devices. Listeners run inside the transaction of the report. */
@Injectable()
export class DeviceReports
  extends EventEmitter<{ applied: [AppliedReport] }>
  implements OnModuleInit
{
  private confirmsCommand: ConfirmationCheck = () => false;

  constructor(
    private readonly clock: AppClock,
    private readonly hubReports: HubReports,
    private readonly hubGateway: HubGateway,
    private readonly devices: DevicesService,
    private readonly unassignedReadings: UnassignedReadingsService,
  ) {
    super();
  }

  onModuleInit(): void {
    this.hubReports.on('reading', (report) => this.applyReading(report));
    this.hubReports.on('endpointChanged', (endpoint) => this.applyEndpointChange(endpoint));
  }

  /** Lets one update carry both the confirmed values and the cleared `hasOpenCommand`. */
  setConfirmationCheck(confirmsCommand: ConfirmationCheck): void {
    this.confirmsCommand = confirmsCommand;
  }

  applyReading(report: ReadingReport): void {
    const now = this.clock.now();
    const previousDevice = this.devices.findDeviceByAddress(report);
    if (!previousDevice) {
      this.unassignedReadings.mergeReading(report, report.reading, now);
      return;
    }
    const reading = { ...previousDevice.reading, ...report.reading };
    if (report.isReplay && isDeepStrictEqual(reading, previousDevice.reading)) return;

    const occurredAt = getOccurredAt(previousDevice, report, now);
    const isConfirmation =
      previousDevice.hasOpenCommand && this.confirmsCommand({ ...previousDevice, reading }, report);
    const device = this.devices.updateDevice(previousDevice, {
      reading,
      lastUpdateAt: occurredAt,
      hubTimestamp: report.hubTimestamp,
      lockStateReportedAt: report.reading.lockState
        ? occurredAt
        : previousDevice.lockStateReportedAt,
      hasOpenCommand: previousDevice.hasOpenCommand && !isConfirmation,
    });
    this.emit('applied', { report, previousDevice, device, occurredAt, isConfirmation });
  }

  private applyEndpointChange(endpoint: DiscoveredEndpoint): void {
    const device = this.devices.findDeviceByAddress(endpoint);
    if (!device) return;

    const { connectivity } = endpoint;
    // The platform, not the hub, decides between switch and outlet.
    const keepsAssignedType =
      isSwitchOrOutlet(device.profile.type) && isSwitchOrOutlet(endpoint.profile.type);
    const profile = keepsAssignedType ? device.profile : endpoint.profile;
    if (connectivity === device.connectivity && isDeepStrictEqual(profile, device.profile)) return;

    this.devices.updateDevice(device, { connectivity, profile });
    // The device may have changed while it was unable to report.
    if (connectivity === 'online') this.hubGateway.sendCommand(device, { type: 'read' });
  }
}
