import { AppState, type AppStateStatus } from 'react-native';
import type { Unsubscribe } from './services';

/** iOS is `inactive` under Face ID and the app switcher, and `background` only after leaving. */
export function subscribeToAppState(status: AppStateStatus, callback: () => unknown): Unsubscribe {
  const subscription = AppState.addEventListener('change', (nextStatus) => {
    if (nextStatus === status) callback();
  });
  return () => subscription.remove();
}
