import {
  type LockGrantRequest,
  type LockGrantSummary,
  type PinStatus,
  type PlatformUnit,
  toIsoString,
} from '@casita/contracts';
import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import { DeviceAssignmentService } from '../devices/device-assignment.service';
import { DevicePresenter } from '../devices/device-presenter';
import { DevicesService } from '../devices/devices.service';
import { HubsService } from '../hub/hubs.service';
import { PendingInvitationsService } from '../invitations/pending-invitations.service';
import { LockAccessService } from '../lock-access/lock-access.service';
import { RevocationsService } from '../lock-access/revocations.service';
import { ResidentsService } from '../residents/residents.service';
import type { ResidentRow } from '../residents/residents.table';
import { PushTokensService } from '../sessions/push-tokens.service';
import { UnitsService } from '../units/units.service';

const PIN_STATUSES_BY_SEVERITY: PinStatus[] = ['failed', 'pending', 'active', 'external'];

/** Platform operations that span several features, each in one transaction. */
@Injectable()
export class UnitManagementService {
  constructor(
    private readonly database: Database,
    private readonly hubs: HubsService,
    private readonly units: UnitsService,
    private readonly residents: ResidentsService,
    private readonly pushTokens: PushTokensService,
    private readonly devices: DevicesService,
    private readonly presenter: DevicePresenter,
    private readonly assignments: DeviceAssignmentService,
    private readonly lockAccess: LockAccessService,
    private readonly revocations: RevocationsService,
    private readonly pendingInvitations: PendingInvitationsService,
  ) {}

  describeUnit(unitId: string): PlatformUnit {
    return {
      ...this.units.getUnit(unitId),
      residents: this.residents
        .listResidents(unitId)
        .map((resident) => this.describeResident(resident)),
      devices: this.devices
        .listDevices(unitId)
        .map((device) => this.presenter.toPlatformDevice(device)),
      hubConfigErrors: this.hubs.findHub(unitId)?.configErrors ?? [],
      unsupportedDetectors: this.hubs.listUnsupportedDetectors(unitId),
      pendingRevocations: this.revocations.listPendingRevocations(unitId),
    };
  }

  grantLockAccess(
    residentId: string,
    deviceId: string,
    request: LockGrantRequest,
  ): LockGrantSummary {
    const resident = this.residents.getResident(residentId);
    const lock = this.lockAccess.getGrantableLock(resident.unitId, deviceId, request);
    this.lockAccess.assertPinIsUnshared(lock, request.pin, resident.id);
    this.pendingInvitations.assertPinIsUnreserved(lock, request.pin, resident.email);
    return this.database.runTransaction(() => {
      this.pendingInvitations.removeGrants(resident, deviceId);
      return this.lockAccess.grantAccess(resident, deviceId, request);
    });
  }

  revokeLockAccess(residentId: string, deviceId: string): void {
    const resident = this.residents.getResident(residentId);
    const lock = this.devices.getDevice(deviceId);
    this.database.runTransaction(() => {
      this.pendingInvitations.removeGrants(resident, lock.id);
      this.lockAccess.revokeResidentAccess(resident.id, lock.id);
    });
  }

  moveResidentOut(residentId: string): void {
    const resident = this.residents.getResident(residentId);
    this.database.runTransaction(() => {
      this.residents.markMovedOut(resident);
      this.pushTokens.deleteResidentTokens(resident.id);
      this.pendingInvitations.revokeInvitations(resident);
      this.lockAccess.revokeResidentAccess(resident.id);
    });
  }

  removeDevice(deviceId: string): void {
    const device = this.devices.getDevice(deviceId);
    this.database.runTransaction(() => {
      this.lockAccess.revokeAllAccess(device);
      this.assignments.deleteDevice(device);
    });
  }

  private describeResident({
    id,
    email,
    displayName,
    moveInAt,
  }: ResidentRow): PlatformUnit['residents'][number] {
    const lockAccess = this.lockAccess.listGrantSummaries(id);
    const pinStatus = PIN_STATUSES_BY_SEVERITY.find((status) =>
      lockAccess.some((grant) => grant.pinStatus === status),
    );
    return {
      id,
      email,
      displayName,
      moveInAt: toIsoString(moveInAt),
      pinStatus: pinStatus ?? null,
      lockAccess,
    };
  }
}
