import { type CancelTimer, getAccessStatus, SECOND_MS } from '@casita/contracts';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { OnEvent } from '@nestjs/event-emitter';
import { AppClock } from '../common/app-clock';
import { SecretCipher } from '../common/secret-cipher';
import { DevicesService } from '../devices/devices.service';
import { BrokerConnection } from '../hub/broker-connection';
import { BrokerStatusChangedEvent } from '../hub/hub.events';
import type { EndpointAddress, PinSlotReport } from '../hub/hub.types';
import { HubGateway } from '../hub/hub-gateway';
import { HubReports } from '../hub/hub-reports';
import { HubsService } from '../hub/hubs.service';
import { CredentialsService } from './credentials.service';
import type { CredentialRow, PinSlotRow } from './lock-access.table';
import {
  findCredentialWithoutSlot,
  hasWriteAttemptsLeft,
  LAST_MANAGED_SLOT,
  listPinOperations,
  MAX_REJECTED_WRITES,
  type PinOperation,
} from './pin-operations';
import { PinSlotsService, supportsPinProgramming } from './pin-slots.service';

/** Longer than the radio's 10 s timeout. */
const OPERATION_TIMEOUT_MS = 15 * SECOND_MS;

/** The volatile state of one lock's reconciliation. Losing it only repeats some reads. */
interface LockProgress {
  inFlight?: PinOperation & { cancelTimeout: CancelTimer };
  /** Slots that hold a code that we did not write. */
  foreignSlots: Set<number>;
  /** Tried last, so that one unanswered slot does not block the others. */
  timedOutSlots: Set<number>;
}

function getLockKey({ unitId, discoveryId }: EndpointAddress): string {
  return `${unitId}/${discoveryId}`;
}

/** Makes each lock's keypad slots equal its active credentials, one operation at a time. */
@Injectable()
export class PinReconciler implements OnModuleInit {
  private readonly progressByLock = new Map<string, LockProgress>();

  constructor(
    private readonly clock: AppClock,
    private readonly cipher: SecretCipher,
    private readonly broker: BrokerConnection,
    private readonly hubs: HubsService,
    private readonly hubGateway: HubGateway,
    private readonly hubReports: HubReports,
    private readonly devices: DevicesService,
    private readonly credentials: CredentialsService,
    private readonly slots: PinSlotsService,
  ) {}

  onModuleInit(): void {
    this.hubReports.on('pinSlot', (report) => this.handleSlotReport(report));
    this.hubReports.on('endpointChanged', (endpoint) => {
      if (endpoint.profile.type === 'lock') this.verifyLock(endpoint);
    });
  }

  @OnEvent(BrokerStatusChangedEvent.name)
  reconcileAllLocks(): void {
    for (const address of this.slots.listUnreconciledLocks(this.clock.now()))
      this.reconcileLock(address);
  }

  /** Also reads the confirmed slots again, because a reset erases a lock's codes. */
  verifyLock(address: EndpointAddress): void {
    this.reconcileLock(address);
    if (!this.isOnline(address)) return;

    for (const { slot, isConfirmed, revokedAt } of this.slots.listSlots(address)) {
      if (isConfirmed && revokedAt === null)
        this.hubGateway.sendCommand(address, { type: 'read_pin_slot', slot });
    }
  }

  /** Marks the slots of inactive credentials as revoked, then starts the next operation. */
  reconcileLock(address: EndpointAddress): void {
    const activeCredentials = this.listActiveCredentials(address);
    for (const row of this.slots.listSlots(address)) {
      const isActive = activeCredentials.some(({ id }) => id === row.credentialId);
      if (!isActive && row.revokedAt === null)
        this.slots.updateSlot(row, { revokedAt: this.clock.now() });
    }

    const progress = this.getOrCreateProgress(address);
    const operations = listPinOperations(
      activeCredentials,
      this.slots.listSlots(address),
      progress.foreignSlots,
    );
    if (operations.every(({ slot }) => progress.timedOutSlots.has(slot)))
      progress.timedOutSlots.clear();
    const nextOperation = operations.find(({ slot }) => !progress.timedOutSlots.has(slot));

    if (!nextOperation || !this.isOnline(address)) {
      this.completeOperation(address);
      this.progressByLock.delete(getLockKey(address));
    } else if (!progress.inFlight) {
      if (nextOperation.type === 'delete') {
        this.hubGateway.sendCommand(address, {
          type: 'write_pin_slot',
          slot: nextOperation.slot,
          pin: null,
        });
      }
      this.startOperation(address, nextOperation);
    }
  }

  private handleSlotReport(report: PinSlotReport): void {
    const inFlight = this.progressByLock.get(getLockKey(report))?.inFlight;
    const answeredType = inFlight?.slot === report.slot ? inFlight.type : undefined;
    // A lock can answer the read before it applies the change, so a retry waits for the timeout.
    if (answeredType === 'delete' && report.status !== 'available') return;
    if (answeredType === 'write' && report.status !== 'enabled') return;
    if (answeredType) this.completeOperation(report);

    const holdsRevokedPin =
      report.status === 'enabled' && this.slots.reopenDeletion(report, report.slot);
    const row = this.slots.findSlot(report, report.slot);
    if (answeredType === 'probe' && !holdsRevokedPin) this.handleProbeAnswer(report);
    else if (row && answeredType === 'delete') this.handleSlotCleared(row);
    else if (row?.revokedAt === null) this.handleReservedSlotReport(row, report, answeredType);
    this.reconcileLock(report);
  }

  private handleProbeAnswer(report: PinSlotReport): void {
    const credential = findCredentialWithoutSlot(
      this.listActiveCredentials(report),
      this.slots.listSlots(report),
    );
    if (!credential) return;

    if (report.status === 'available') {
      this.slots.reserveSlot(report, report.slot, credential);
      this.writePin(report, credential);
    } else if (report.status === 'unsupported' || report.slot >= LAST_MANAGED_SLOT) {
      // The lock has no empty slot.
      this.credentials.saveCredential({ ...credential, rejectedWriteCount: MAX_REJECTED_WRITES });
    } else {
      this.getOrCreateProgress(report).foreignSlots.add(report.slot);
    }
  }

  private handleSlotCleared(row: PinSlotRow): void {
    this.slots.updateSlot(row, { isCleared: true });
    // The deletion may have removed the cause of a rejection, such as a full lock.
    for (const credential of this.listActiveCredentials(row)) {
      if (credential.rejectedWriteCount > 0)
        this.credentials.saveCredential({ ...credential, rejectedWriteCount: 0 });
    }
  }

  private handleReservedSlotReport(
    row: PinSlotRow,
    report: PinSlotReport,
    answeredType: PinOperation['type'] | undefined,
  ): void {
    const credential = this.listActiveCredentials(row).find(({ id }) => id === row.credentialId);
    if (!credential) return;

    const isConfirmed = report.status === 'enabled';
    if (isConfirmed !== row.isConfirmed) {
      this.slots.updateSlot(row, { isConfirmed });
      this.credentials.saveCredential({ ...credential, rejectedWriteCount: 0 });
    } else if (answeredType === 'verify') {
      const rejectedCredential = this.credentials.saveCredential({
        ...credential,
        rejectedWriteCount: credential.rejectedWriteCount + 1,
      });
      if (report.status === 'available' && hasWriteAttemptsLeft(rejectedCredential))
        this.writePin(report, credential);
    }
  }

  /** A read returns no digits, so only a slot that was just read as available proves a write. */
  private writePin(availableSlot: PinSlotReport, credential: CredentialRow): void {
    const { slot } = availableSlot;
    const pin = this.cipher.decryptText(credential.pinCipher);
    this.hubGateway.sendCommand(availableSlot, { type: 'write_pin_slot', slot, pin });
    this.startOperation(availableSlot, { type: 'write', slot });
  }

  private startOperation(address: EndpointAddress, operation: PinOperation): void {
    const progress = this.getOrCreateProgress(address);
    const cancelTimeout = this.clock.setTimeout(() => {
      progress.timedOutSlots.add(operation.slot);
      this.completeOperation(address);
      this.reconcileLock(address);
    }, OPERATION_TIMEOUT_MS);
    progress.inFlight = { ...operation, cancelTimeout };
    this.hubGateway.sendCommand(address, { type: 'read_pin_slot', slot: operation.slot });
  }

  private completeOperation(address: EndpointAddress): void {
    const progress = this.getOrCreateProgress(address);
    progress.inFlight?.cancelTimeout();
    progress.inFlight = undefined;
  }

  private getOrCreateProgress(address: EndpointAddress): LockProgress {
    const key = getLockKey(address);
    const progress = this.progressByLock.get(key) ?? {
      foreignSlots: new Set(),
      timedOutSlots: new Set(),
    };
    this.progressByLock.set(key, progress);
    return progress;
  }

  private isOnline(address: EndpointAddress): boolean {
    return this.broker.isSubscribed && this.hubs.findEndpoint(address)?.connectivity === 'online';
  }

  private listActiveCredentials(address: EndpointAddress): CredentialRow[] {
    const lock = this.devices.findDeviceByAddress(address);
    if (!lock || !supportsPinProgramming(lock)) return [];
    return this.credentials
      .listLockCredentials(lock.id)
      .filter((credential) => getAccessStatus(credential, this.clock.now()) === 'active');
  }
}
