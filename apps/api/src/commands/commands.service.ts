import { COMMAND_TIMEOUT_MS, type CommandRequest, SECOND_MS } from '@casita/contracts';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { ApiError } from '../common/api-error';
import { AppClock } from '../common/app-clock';
import type { ActiveSession } from '../common/route-decorators';
import { Database } from '../database/database';
import { DevicePresenter } from '../devices/device-presenter';
import { type AppliedReport, DeviceReports } from '../devices/device-reports';
import { DevicesService } from '../devices/devices.service';
import type { DeviceRow } from '../devices/devices.table';
import type { CommandResultReport, ReadingReport } from '../hub/hub.types';
import { HubGateway } from '../hub/hub-gateway';
import { HubReports } from '../hub/hub-reports';
import { HubsService } from '../hub/hubs.service';
import { LockAccessService } from '../lock-access/lock-access.service';
import { CommandLog, type StatusChange } from './command-log';
import { isPlanConfirmed, planCommand } from './command-plan';
import type { CommandRow } from './commands.table';

const CHECK_INTERVAL_MS = 250;
/** Some devices apply a write without reporting it, so it is read back at these command ages. */
const READ_BACK_AGES_MS = [SECOND_MS, 5 * SECOND_MS];
/** How long a command waits for the result of its predecessor on a serial lock. */
const MAX_QUEUE_AGE_MS = 5 * SECOND_MS;

/** The command lifecycle: queued, sent, then confirmed, failed or timeout. */
@Injectable()
export class CommandsService implements OnModuleInit {
  /** Devices that may have an open command. `checkOpenCommands` removes those that do not. */
  private readonly monitoredDeviceIds = new Set<string>();
  private checkedAt: number;

  constructor(
    private readonly database: Database,
    private readonly clock: AppClock,
    private readonly hubs: HubsService,
    private readonly hubGateway: HubGateway,
    private readonly hubReports: HubReports,
    private readonly devices: DevicesService,
    private readonly deviceReports: DeviceReports,
    private readonly presenter: DevicePresenter,
    private readonly lockAccess: LockAccessService,
    private readonly log: CommandLog,
  ) {
    this.checkedAt = clock.now();
  }

  onModuleInit(): void {
    this.deviceReports.setConfirmationCheck((device, report) =>
      this.confirmsCommand(device, report),
    );
    this.deviceReports.on('applied', (appliedReport) => this.recordConfirmation(appliedReport));
    this.hubReports.on('commandResult', (report) => this.handleCommandResult(report));
    this.recoverOpenCommands();
    this.clock.setInterval(() => this.checkOpenCommands(), CHECK_INTERVAL_MS);
  }

  submitCommand(
    session: ActiveSession,
    deviceId: string,
    request: CommandRequest,
  ): Promise<CommandRow> {
    return this.database.scheduleTransaction(() => this.createCommand(session, deviceId, request));
  }

  private createCommand(
    session: ActiveSession,
    deviceId: string,
    { id, ...change }: CommandRequest,
  ): CommandRow {
    const device = this.devices.getVisibleDevice(session, deviceId);
    const storedCommand = this.log.findCommand(session.residentId, id);
    if (storedCommand) return storedCommand;

    const replaced = device.hasOpenCommand ? this.log.findOpenCommand(device.id) : undefined;
    const plan = planCommand(device, change, replaced?.plan);
    if (device.profile.type === 'lock')
      this.lockAccess.getActiveGrant(session.residentId, device.id);
    if (!this.presenter.isOnline(device))
      throw new ApiError('device_offline', `device ${device.id} is offline`);
    this.hubs.assertSafeConfig(device);

    const isSerial = device.profile.type === 'lock' && device.profile.requiresSerialCommands;
    this.monitoredDeviceIds.add(device.id);
    const status = replaced && isSerial ? 'queued' : 'sent';
    if (status === 'sent')
      this.hubGateway.sendCommand(device, { type: 'write', writes: plan.writes });
    if (replaced)
      this.log.updateStatus(device.unitId, replaced, {
        status: 'failed',
        failureReason: 'superseded',
      });
    else this.devices.updateDevice(device, { hasOpenCommand: true });

    const { residentId } = session;
    return this.log.insertCommand(device.unitId, {
      id,
      residentId,
      deviceId,
      plan,
      status,
      createdAt: this.clock.now(),
    });
  }

  /** Nothing is sent after a restart. A sent command can still be confirmed until its timeout. */
  private recoverOpenCommands(): void {
    this.database.runTransaction(() => {
      for (const command of this.log.listOpenCommands()) {
        if (command.status === 'sent' && !this.hasTimedOut(command))
          this.monitoredDeviceIds.add(command.deviceId);
        else this.closeCommand(command, { status: 'timeout' });
      }
    });
  }

  private confirmsCommand(device: DeviceRow, report: ReadingReport): boolean {
    const command = this.log.findOpenCommand(device.id);
    if (report.isReplay || command?.status !== 'sent' || this.hasTimedOut(command)) return false;
    return isPlanConfirmed(command.plan, device, report.reading);
  }

  private recordConfirmation({ device, isConfirmation }: AppliedReport): void {
    const command = isConfirmation && this.log.findOpenCommand(device.id);
    if (command) this.log.updateStatus(device.unitId, command, { status: 'confirmed' });
  }

  private handleCommandResult(report: CommandResultReport): void {
    const device = this.devices.findDeviceByAddress(report);
    const command = device && this.log.findOpenCommand(device.id);
    if (!command) return;

    // While a command is queued, the result belongs to the command that it replaced.
    if (command.status === 'queued') {
      this.sendQueuedCommand(command);
    } else if (report.outcome !== 'success') {
      this.closeCommand(command, { status: 'failed', failureReason: report.outcome });
    } else if (isPlanConfirmed(command.plan, device, device.reading)) {
      // A lock that already has the requested state reports success and no new state.
      this.closeCommand(command, { status: 'confirmed' });
    }
  }

  private checkOpenCommands(): void {
    const now = this.clock.now();
    this.database.runTransaction(() => {
      for (const deviceId of this.monitoredDeviceIds) {
        const command = this.log.findOpenCommand(deviceId);
        if (command) this.checkOpenCommand(command, now);
        else this.monitoredDeviceIds.delete(deviceId);
      }
    });
    this.checkedAt = now;
  }

  private checkOpenCommand(command: CommandRow, now: number): void {
    const ageMs = now - command.createdAt;
    const previousAgeMs = this.checkedAt - command.createdAt;
    if (this.hasTimedOut(command)) {
      this.closeCommand(command, { status: 'timeout' });
    } else if (command.status === 'queued') {
      if (ageMs >= MAX_QUEUE_AGE_MS) this.sendQueuedCommand(command);
    } else if (
      READ_BACK_AGES_MS.some((dueAgeMs) => previousAgeMs < dueAgeMs && dueAgeMs <= ageMs)
    ) {
      const fields = command.plan.writes.map(({ field }) => field);
      this.hubGateway.sendCommand(this.devices.getDevice(command.deviceId), {
        type: 'read',
        fields,
      });
    }
  }

  private sendQueuedCommand(command: CommandRow): void {
    const lock = this.devices.getDevice(command.deviceId);
    if (
      this.presenter.isOnline(lock) &&
      this.lockAccess.findActiveGrant(command.residentId, lock.id)
    ) {
      this.log.updateStatus(lock.unitId, command, { status: 'sent' });
      this.hubGateway.sendCommand(lock, { type: 'write', writes: command.plan.writes });
    } else {
      this.closeCommand(command, { status: 'failed', failureReason: 'refused' });
    }
  }

  private closeCommand(command: CommandRow, change: StatusChange): void {
    const device = this.devices.getDevice(command.deviceId);
    this.devices.updateDevice(device, { hasOpenCommand: false });
    this.log.updateStatus(device.unitId, command, change);
  }

  private hasTimedOut(command: CommandRow): boolean {
    return this.clock.now() - command.createdAt >= COMMAND_TIMEOUT_MS;
  }
}
