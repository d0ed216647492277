import { type HttpClient, registerPushToken } from '@casita/client';
import { type CancelTimer, MINUTE_MS } from '@casita/contracts';
import { createStore } from 'zustand';
import type { Services } from '../services/services';

interface PushStatus {
  isPermissionDenied: boolean;
  hasRegistrationFailed: boolean;
}

/** Registers this phone's push token, and tracks why pushes might not arrive. */
export class PushRegistration {
  readonly statusStore = createStore<PushStatus>(() => ({
    isPermissionDenied: false,
    hasRegistrationFailed: false,
  }));
  private cancelRetry: CancelTimer = () => {};
  private isStopped = false;

  constructor(
    private readonly services: Services,
    private readonly http: HttpClient,
  ) {}

  async checkPermission(): Promise<void> {
    try {
      const { isGranted } = await this.services.push.requestPermission();
      this.statusStore.setState({ isPermissionDenied: !isGranted });
    } catch {
      this.statusStore.setState({ hasRegistrationFailed: true });
    }
  }

  /** Registers even without permission, so that granting it in system settings works at once. */
  async registerToken(): Promise<void> {
    const { push, phone, clock } = this.services;
    try {
      const { allowsCriticalAlerts } = await push.requestPermission();
      const pushToken = await push.getToken();
      if (this.isStopped) return;

      await registerPushToken(this.http, {
        ...pushToken,
        allowsCriticalAlerts,
        systemLanguage: phone.getLanguageTag(),
      });
      this.statusStore.setState({ hasRegistrationFailed: false });
    } catch {
      this.statusStore.setState({ hasRegistrationFailed: true });
      this.cancelRetry();
      if (!this.isStopped)
        this.cancelRetry = clock.setTimeout(() => void this.registerToken(), MINUTE_MS);
    }
  }

  stopRegistration(): void {
    this.isStopped = true;
    this.cancelRetry();
  }
}
