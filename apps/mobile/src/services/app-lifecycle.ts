import { AppState, type AppStateStatus, Platform } from 'react-native';
import type { Unsubscribe } from './services';

/** iOS is `inactive` under Face ID and the app switcher, and `background` only after leaving. */
export function subscribeToAppState(status: AppStateStatus, callback: () => unknown): Unsubscribe {
  const subscription = AppState.addEventListener('change', (nextStatus) => {
    if (nextStatus === status) callback();
  });
  return () => subscription.remove();
}

/** Fires when the app switcher, a system dialog or the notification shade covers the app. */
export function subscribeToAppBlur(callback: () => void): Unsubscribe {
  if (Platform.OS !== 'android') return subscribeToAppState('inactive', callback);

  const subscription = AppState.addEventListener('blur', callback);
  return () => subscription.remove();
}
