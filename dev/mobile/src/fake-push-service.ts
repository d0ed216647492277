import type { PushTarget } from '@casita/contracts';
import type { PushPermission, PushService, PushToken, Unsubscribe } from '@casita/mobile/services';
import type { PhoneConditions, PhonePush } from '@casita/simulators/phone-protocol';
import { Platform } from 'react-native';
import { createStore, type StoreApi } from 'zustand';

type TargetListener = (target: PushTarget) => void;

interface TrayNotification {
  title: string;
  message: string;
  target?: PushTarget;
}

/** Shows what the simulated push gateway delivers, or what a script passes to `deliverPush`. */
export class FakePushService implements PushService {
  /** The newest notification that has been neither tapped nor dismissed. */
  readonly trayStore = createStore<TrayNotification | null>(() => null);
  private receiveListener: TargetListener | undefined;
  private openListener: TargetListener | undefined;
  private launchTarget: PushTarget | undefined;

  constructor(
    readonly token: string,
    private readonly conditionsStore: StoreApi<PhoneConditions>,
  ) {}

  async requestPermission(): Promise<PushPermission> {
    return {
      isGranted: this.conditionsStore.getState().isPushPermitted,
      allowsCriticalAlerts: false,
    };
  }

  async getToken(): Promise<PushToken> {
    return { token: this.token, platform: Platform.OS === 'android' ? 'android' : 'ios' };
  }

  onReceive(callback: TargetListener): Unsubscribe {
    this.receiveListener = callback;
    return () => {
      this.receiveListener = undefined;
    };
  }

  onOpen(callback: TargetListener): Unsubscribe {
    this.openListener = callback;
    if (this.launchTarget) callback(this.launchTarget);
    this.launchTarget = undefined;
    return () => {
      this.openListener = undefined;
    };
  }

  deliverPush({ token, ...notification }: PhonePush): void {
    if (token !== this.token || !this.conditionsStore.getState().isPushPermitted) return;
    this.showNotification(notification);
    this.receiveListener?.(notification.target);
  }

  showNotification(notification: TrayNotification | null): void {
    this.trayStore.setState(notification, true);
  }

  /** While the app is not running, the tap is delivered at its next launch. */
  tapNotification(): void {
    const target = this.trayStore.getState()?.target;
    this.showNotification(null);
    if (target && this.openListener) this.openListener(target);
    else this.launchTarget = target;
  }
}
