import { HttpClient, requestSignIn, type SessionEndReason } from '@casita/client';
import { MINUTE_MS, type SignInRequest } from '@casita/contracts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand';
import { deleteLockSecrets, LOCK_INDEX_KEY } from '../lock/lock-vault';
import { subscribeToAppState } from '../services/app-lifecycle';
import type { Services, Unsubscribe } from '../services/services';
import { PendingSignOuts } from './pending-sign-outs';
import {
  openResidentSession,
  type ResidentSession,
  type SessionCredentials,
} from './resident-session';
import { SerialQueue } from './serial-queue';
import { clearSessionStorage } from './session-storage';

const TOKEN_KEY = 'session-token';
// The iOS keychain outlives an uninstall and AsyncStorage does not, so a session needs both keys.
const UNIT_ID_KEY = 'casita.unit-id';

export type SessionState =
  | { status: 'restoring' | 'storage_unavailable' }
  | { status: 'signed_out'; reason?: SessionEndReason }
  | { status: 'signed_in'; session: ResidentSession };

/** Restores, starts and ends the resident's session. */
export class SessionManager {
  readonly stateStore = createStore<SessionState>(() => ({ status: 'restoring' }));
  readonly publicHttp: HttpClient;
  private readonly pendingSignOuts: PendingSignOuts;
  private readonly transitions = new SerialQueue();

  constructor(private readonly services: Services) {
    this.publicHttp = new HttpClient(services);
    this.pendingSignOuts = new PendingSignOuts(services);
  }

  /** Returns the function that stops the manager. */
  startManager(): Unsubscribe {
    const sendSignOuts = (): void => void this.pendingSignOuts.sendSignOuts();
    const subscriptions = [
      subscribeToAppState('active', () => this.restoreSession()),
      subscribeToAppState('active', sendSignOuts),
      this.services.network.onChange(sendSignOuts),
      this.services.clock.setInterval(sendSignOuts, MINUTE_MS),
    ];
    void this.restoreSession().then(sendSignOuts);
    return () => {
      for (const unsubscribe of subscriptions) unsubscribe();
      void this.transitions.runTask(() => this.replaceState({ status: 'restoring' }));
    };
  }

  restoreSession(): Promise<void> {
    return this.transitions.runTask(async () => {
      const { status } = this.stateStore.getState();
      if (status === 'signed_in') return;
      if (status === 'signed_out') return this.completeSignOut();
      try {
        const token = await this.services.secureStorage.getItem(TOKEN_KEY);
        const unitId = await AsyncStorage.getItem(UNIT_ID_KEY);
        if (token && unitId) return await this.openSession({ token, unitId });

        await this.deleteSessionData();
        await this.replaceState({ status: 'signed_out' });
      } catch {
        // The keychain rejects while the phone is locked. That is not a sign-out.
        await this.replaceState({ status: 'storage_unavailable' });
      }
    });
  }

  async signIn(request: SignInRequest): Promise<void> {
    const phoneName = this.services.phone.getPhoneName();
    const { token, resident } = await requestSignIn(this.publicHttp, { ...request, phoneName });
    await this.transitions.runTask(async () => {
      await this.deleteSessionData();
      await this.services.secureStorage.setItem(TOKEN_KEY, token);
      await AsyncStorage.setItem(UNIT_ID_KEY, resident.unitId);
      await this.openSession({ token, unitId: resident.unitId });
    });
  }

  /** Does nothing when `session` has already ended, so a late 401 cannot end its successor. */
  signOut(session: ResidentSession, reason?: SessionEndReason): Promise<void> {
    return this.transitions.runTask(async () => {
      const state = this.stateStore.getState();
      if (state.status !== 'signed_in' || state.session !== session) return;

      // Removed first: if a later step is interrupted, the next launch completes the sign-out.
      await AsyncStorage.removeItem(UNIT_ID_KEY);
      await this.replaceState({ status: 'signed_out', reason });
      await this.completeSignOut();
    });
  }

  /** For secure storage that stays unreadable: deletes its entries without reading them. */
  async discardSession(): Promise<void> {
    const { secureStorage } = this.services;
    await AsyncStorage.removeItem(UNIT_ID_KEY);
    await this.completeSignOut();
    await Promise.allSettled(
      [TOKEN_KEY, LOCK_INDEX_KEY].map((key) => secureStorage.removeItem(key)),
    );
    await this.restoreSession();
  }

  /** Never rejects. It runs again at each return to the foreground, which retries a failed step. */
  private async completeSignOut(): Promise<void> {
    await this.deleteSessionData().catch(() => {});
    void this.pendingSignOuts.sendSignOuts();
  }

  private async openSession(credentials: SessionCredentials): Promise<void> {
    const session = await openResidentSession(this.services, credentials, (reason) => {
      void this.signOut(session, reason);
    });
    await this.replaceState({ status: 'signed_in', session });
  }

  private async replaceState(nextState: SessionState): Promise<void> {
    const previousState = this.stateStore.getState();
    this.stateStore.setState(nextState, true);
    if (previousState.status === 'signed_in') await previousState.session.closeSession();
  }

  private async deleteSessionData(): Promise<void> {
    const { secureStorage, imagePicker } = this.services;
    await clearSessionStorage();
    await deleteLockSecrets(secureStorage);
    const token = await secureStorage.getItem(TOKEN_KEY);
    if (token) await this.pendingSignOuts.addToken(token);
    await secureStorage.removeItem(TOKEN_KEY);
    imagePicker.deleteAllPhotos();
  }
}
