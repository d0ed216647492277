import { type ResidentClient, savePreferences } from '@casita/client';
import { type DisplayPreferences, displayPreferencesSchema } from '@casita/contracts';
import type { StoreApi } from 'zustand';
import { SerialQueue } from '../session/serial-queue';
import type { SessionStorage } from '../session/session-storage';

/** Applies display preferences at once, and keeps each change until the server has it. */
export class PreferenceSync {
  private readonly requestQueue = new SerialQueue();

  constructor(
    private readonly client: ResidentClient,
    readonly unsyncedStore: StoreApi<Partial<DisplayPreferences>>,
  ) {}

  changePreferences(changes: Partial<DisplayPreferences>): void {
    this.unsyncedStore.setState(changes);
    void this.sendUnsyncedChanges();
  }

  sendUnsyncedChanges(): Promise<void> {
    return this.requestQueue.runTask(async () => {
      const changes = this.unsyncedStore.getState();
      if (Object.keys(changes).length === 0) return;
      try {
        await savePreferences(this.client, changes);
        if (this.unsyncedStore.getState() === changes) this.unsyncedStore.setState({}, true);
      } catch {
        // The changes stay stored, and the next synchronization sends them again.
      }
    });
  }
}

export async function loadPreferenceSync(
  storage: SessionStorage,
  client: ResidentClient,
): Promise<PreferenceSync> {
  return new PreferenceSync(
    client,
    await storage.loadStore('unsynced-preferences', displayPreferencesSchema.partial(), {}),
  );
}
