import type { ResidentClient } from '@casita/client';
import { type LockAction, lockStateSchema } from '@casita/contracts';
import {
  type BoltState,
  type NearbyFailure,
  NearbyLockError,
  performLockAction,
} from '@casita/nuki';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import type { Services } from '../services/services';
import type { SessionStorage } from '../session/session-storage';
import type { LockVault } from './lock-vault';

const MAX_STORED_NONCES = 2000;
/** Failures in which the lock answered that it did not start its motor. */
const REFUSALS: NearbyFailure[] = ['access_refused', 'busy'];

const nearbyReportSchema = z.object({
  lockState: lockStateSchema,
  jammed: z.boolean(),
  receivedAt: z.number(),
  /** The `reportedAt` of the cached server state that this report replaced. */
  serverReportedAt: z.string().nullable(),
});
export type NearbyReport = z.infer<typeof nearbyReportSchema>;

const historySchema = z.object({
  /** What each lock last reported over Bluetooth. */
  reports: z.record(z.string(), nearbyReportSchema),
  seenNonces: z.array(z.string()),
});
type NearbyHistory = z.infer<typeof historySchema>;

export type NearbyOutcome = 'success' | NearbyFailure | 'key_missing';

interface NearbyAttempt {
  lockId: string;
  action: LockAction;
  isConnected: boolean;
}

/** Operates locks over Bluetooth, one at a time, without the server. */
export class NearbyLocks {
  readonly attemptStore = createStore<NearbyAttempt | null>(() => null);

  constructor(
    private readonly services: Services,
    private readonly client: ResidentClient,
    private readonly vault: LockVault,
    readonly historyStore: StoreApi<NearbyHistory>,
  ) {}

  async operateLock(lockId: string, action: LockAction): Promise<NearbyOutcome> {
    if (this.attemptStore.getState()) return 'busy';

    const seenNonces = new Set(this.historyStore.getState().seenNonces);
    this.attemptStore.setState({ lockId, action, isConnected: false });
    try {
      const access = await this.vault.readActiveAccess(lockId);
      if (!access) return 'access_refused';
      if (!access.bleCredential) return 'key_missing';

      const boltState = await performLockAction({
        transport: this.services.bleTransport,
        clock: this.services.clock,
        credential: access.bleCredential,
        action,
        seenNonces,
        getRandomBytes: (byteCount) => this.services.phone.getRandomBytes(byteCount),
        onConnected: () => this.attemptStore.setState({ isConnected: true }),
      });
      this.recordReport(lockId, boltState);
      return 'success';
    } catch (error) {
      const failure = error instanceof NearbyLockError ? error.failure : 'lock_error';
      const mayHaveMoved = this.attemptStore.getState()?.isConnected && !REFUSALS.includes(failure);
      if (mayHaveMoved)
        this.recordReport(lockId, { lockState: 'unknown', jammed: failure === 'jammed' });
      return failure;
    } finally {
      this.historyStore.setState({ seenNonces: [...seenNonces].slice(-MAX_STORED_NONCES) });
      this.attemptStore.setState(null);
    }
  }

  private recordReport(lockId: string, boltState: BoltState): void {
    const lock = this.client.listCachedDevices().find(({ id }) => id === lockId);
    const serverReportedAt = lock?.type === 'lock' ? lock.state.reportedAt : null;
    this.historyStore.setState(({ reports }) => ({
      reports: {
        ...reports,
        [lockId]: { ...boltState, serverReportedAt, receivedAt: this.services.clock.now() },
      },
    }));
  }
}

export async function loadNearbyLocks(
  services: Services,
  storage: SessionStorage,
  client: ResidentClient,
  vault: LockVault,
): Promise<NearbyLocks> {
  const historyStore = await storage.loadStore('nearby-locks', historySchema, {
    reports: {},
    seenNonces: [],
  });
  return new NearbyLocks(services, client, vault, historyStore);
}
