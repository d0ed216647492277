import { isPersistedQuery, ResidentClient, type SessionEndReason } from '@casita/client';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import { LockVault } from '../lock/lock-vault';
import { loadNearbyLocks, type NearbyLocks } from '../lock/nearby-locks';
import { PushRegistration } from '../notifications/push-registration';
import { subscribeToAppState } from '../services/app-lifecycle';
import { createId } from '../services/create-id';
import type { Services, Unsubscribe } from '../services/services';
import { loadPreferenceSync, type PreferenceSync } from '../settings/preference-sync';
import { loadMessageOutbox, type MessageOutbox } from '../tickets/message-outbox';
import { loadTicketDrafts, type TicketDrafts } from '../tickets/ticket-drafts';
import { SessionStorage } from './session-storage';

/** Increment when the shape of a persisted query changes. The older cache is then refetched. */
const QUERY_CACHE_VERSION = '1';

export interface SessionCredentials {
  token: string;
  unitId: string;
}

/** Everything that lives from sign-in to sign-out, independent of the visible screen. */
export interface ResidentSession {
  client: ResidentClient;
  lockVault: LockVault;
  nearbyLocks: NearbyLocks;
  preferences: PreferenceSync;
  pushRegistration: PushRegistration;
  drafts: TicketDrafts;
  outbox: MessageOutbox;
  /** Stops all activity and all writes. It deletes nothing. */
  closeSession(): Promise<void>;
}

function subscribeToPhoneEvents(
  services: Services,
  client: ResidentClient,
  pushRegistration: PushRegistration,
): Unsubscribe[] {
  return [
    subscribeToAppState('background', () => client.enterBackground()),
    subscribeToAppState('active', () => client.enterForeground()),
    subscribeToAppState('active', () => pushRegistration.checkPermission()),
    services.push.onReceive(() => client.connection.openConnection()),
    services.network.onChange((isConnected) => {
      // The monitor is only a hint: retries continue, and our own requests decide the status.
      if (isConnected) client.connection.openConnection();
      else client.connection.reconnectWithBackoff();
    }),
  ];
}

/** Restores the stored state, then connects. It sends no request before it resolves. */
export async function openResidentSession(
  services: Services,
  credentials: SessionCredentials,
  onSessionEnded: (reason: SessionEndReason) => void,
): Promise<ResidentSession> {
  const storage = new SessionStorage();
  const client: ResidentClient = new ResidentClient({
    ...credentials,
    apiUrl: services.apiUrl,
    clock: services.clock,
    createId: () => createId(services.phone),
    onSessionEnded,
    onLockAccessChanged: () => void lockVault.synchronizeAccess(),
    onSynchronized: () => {
      void lockVault.synchronizeAccess();
      void preferences.sendUnsyncedChanges();
      void pushRegistration.registerToken();
    },
  });
  const lockVault = new LockVault(services, client);
  const pushRegistration = new PushRegistration(services, client.http);
  const [nearbyLocks, preferences, drafts, outbox] = await Promise.all([
    loadNearbyLocks(services, storage, client, lockVault),
    loadPreferenceSync(storage, client),
    loadTicketDrafts(storage),
    loadMessageOutbox(services, storage, client),
    lockVault.restoreAccess(),
  ]);
  const [stopPersisting, cacheRestored] = persistQueryClient({
    queryClient: client.queryClient,
    persister: createAsyncStoragePersister({ storage, key: 'query-cache' }),
    maxAge: Infinity,
    buster: QUERY_CACHE_VERSION,
    dehydrateOptions: { shouldDehydrateQuery: isPersistedQuery },
  });
  // The persister deletes a cache that it cannot read, and the next refetch replaces it.
  await cacheRestored.catch(() => {});

  const subscriptions = [
    stopPersisting,
    ...subscribeToPhoneEvents(services, client, pushRegistration),
  ];
  client.connection.openConnection();
  void pushRegistration.checkPermission();

  async function closeSession(): Promise<void> {
    for (const unsubscribe of subscriptions) unsubscribe();
    storage.closeStorage();
    pushRegistration.stopRegistration();
    client.closeClient();
    await lockVault.closeVault();
  }
  return {
    client,
    lockVault,
    nearbyLocks,
    preferences,
    pushRegistration,
    drafts,
    outbox,
    closeSession,
  };
}
