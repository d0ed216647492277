import { parseJson } from '@casita/client';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ZodType } from 'zod';
import { createStore, type StoreApi } from 'zustand';

const KEY_PREFIX = 'casita.session.';

/** One session's data in AsyncStorage, which is unencrypted and must hold no secret. */
export class SessionStorage {
  private isClosed = false;

  getItem(key: string): Promise<string | null> {
    return AsyncStorage.getItem(KEY_PREFIX + key);
  }

  async setItem(key: string, value: string): Promise<void> {
    if (!this.isClosed) await AsyncStorage.setItem(KEY_PREFIX + key, value);
  }

  removeItem(key: string): Promise<void> {
    return AsyncStorage.removeItem(KEY_PREFIX + key);
  }

  /** Returns a store that starts from the saved state and saves every change. */
  async loadStore<State>(
    key: string,
    schema: ZodType<State>,
    defaultState: State,
  ): Promise<StoreApi<State>> {
    const savedState = parseJson(schema, await this.getItem(key));
    const store = createStore(() => savedState ?? defaultState);
    store.subscribe((state) => void this.setItem(key, JSON.stringify(state)));
    return store;
  }

  /** Ignores later writes, so that a throttled save cannot restore data after sign-out. */
  closeStorage(): void {
    this.isClosed = true;
  }
}

export async function clearSessionStorage(): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  await Promise.all(keys.map((key) => AsyncStorage.removeItem(key)));
}
