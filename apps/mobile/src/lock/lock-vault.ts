import { fetchLockAccess, parseJson, type ResidentClient } from '@casita/client';
import {
  type CancelTimer,
  getAccessStatus,
  type LockAccess,
  lockAccessSchema,
  SECOND_MS,
} from '@casita/contracts';
import { z } from 'zod';
import { createStore } from 'zustand';
import type { SecureStorage, Services } from '../services/services';
import { SerialQueue } from '../session/serial-queue';

// Secure storage cannot list its keys, so this entry lists the locks that may have one.
export const LOCK_INDEX_KEY = 'lock-ids';
const RETRY_DELAY_MS = 15 * SECOND_MS;

export type AccessSummary = Omit<LockAccess, 'pin' | 'bleCredential'>;

function getAccessKey(lockId: string): string {
  return `lock-access.${lockId}`;
}

async function readLockIds(storage: SecureStorage): Promise<string[]> {
  return parseJson(z.string().array(), await storage.getItem(LOCK_INDEX_KEY)) ?? [];
}

async function readAccess(storage: SecureStorage, lockId: string): Promise<LockAccess | null> {
  return parseJson(lockAccessSchema, await storage.getItem(getAccessKey(lockId))) ?? null;
}

export async function deleteLockSecrets(storage: SecureStorage): Promise<void> {
  for (const lockId of await readLockIds(storage)) await storage.removeItem(getAccessKey(lockId));
  await storage.removeItem(LOCK_INDEX_KEY);
}

/** Keeps each lock's PIN, window and Bluetooth key in secure storage, for use without a network. */
export class LockVault {
  /** Null means no access; a missing entry means that the lock has not been synchronized yet. */
  readonly summaryStore = createStore<Record<string, AccessSummary | null>>(() => ({}));
  private readonly writeQueue = new SerialQueue();
  private latestSyncNumber = 0;
  private cancelRetry: CancelTimer = () => {};
  private isClosed = false;

  constructor(
    private readonly services: Services,
    private readonly client: ResidentClient,
  ) {}

  async restoreAccess(): Promise<void> {
    const { secureStorage } = this.services;
    for (const lockId of await readLockIds(secureStorage))
      this.setSummary(lockId, await readAccess(secureStorage, lockId));
  }

  /** Returns null unless the access window is open now. */
  async readActiveAccess(lockId: string): Promise<LockAccess | null> {
    const summary = this.summaryStore.getState()[lockId];
    if (!summary || getAccessStatus(summary, this.services.clock.now()) !== 'active') return null;
    return readAccess(this.services.secureStorage, lockId);
  }

  /** Never rejects. After a failure, the stored access remains and the call is repeated. */
  async synchronizeAccess(): Promise<void> {
    this.cancelRetry();
    this.latestSyncNumber += 1;
    const syncNumber = this.latestSyncNumber;
    const isCurrent = (): boolean => !this.isClosed && syncNumber === this.latestSyncNumber;
    const locks = this.client.listCachedDevices().filter(({ type }) => type === 'lock');
    try {
      // A stored lock is fetched too, so only the server's 404 deletes its secrets.
      const lockIds = new Set([
        ...(await readLockIds(this.services.secureStorage)),
        ...locks.map(({ id }) => id),
      ]);
      const entries = await Promise.all(
        [...lockIds].map(async (lockId) => ({
          lockId,
          access: await fetchLockAccess(this.client.http, lockId),
        })),
      );
      if (isCurrent()) await this.writeQueue.runTask(() => this.storeEntries(entries));
    } catch {
      if (isCurrent())
        this.cancelRetry = this.services.clock.setTimeout(
          () => void this.synchronizeAccess(),
          RETRY_DELAY_MS,
        );
    }
  }

  /** Resolves when no write is in progress and none will follow. */
  closeVault(): Promise<void> {
    this.isClosed = true;
    this.cancelRetry();
    return this.writeQueue.runTask(async () => {});
  }

  private async storeEntries(
    entries: Array<{ lockId: string; access: LockAccess | null }>,
  ): Promise<void> {
    const { secureStorage } = this.services;
    const writeIndex = (indexed: typeof entries): Promise<void> =>
      secureStorage.setItem(LOCK_INDEX_KEY, JSON.stringify(indexed.map(({ lockId }) => lockId)));

    // Updated first, so that a revocation takes effect even when secure storage rejects.
    for (const { lockId, access } of entries) this.setSummary(lockId, access);
    await writeIndex(entries);
    for (const { lockId, access } of entries) {
      if (access) await secureStorage.setItem(getAccessKey(lockId), JSON.stringify(access));
      else await secureStorage.removeItem(getAccessKey(lockId));
    }
    await writeIndex(entries.filter(({ access }) => access !== null));
  }

  private setSummary(lockId: string, access: LockAccess | null): void {
    const summary = access && {
      deviceId: access.deviceId,
      validFrom: access.validFrom,
      validTo: access.validTo,
      pinStatus: access.pinStatus,
      bleCapable: access.bleCapable,
    };
    this.summaryStore.setState({ [lockId]: summary });
  }
}
