import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';
import type { Unsubscribe } from '../services/services';

function subscribeToKeyboard(onChange: () => void): Unsubscribe {
  const showSubscription = Keyboard.addListener('keyboardDidShow', onChange);
  const hideSubscription = Keyboard.addListener('keyboardDidHide', onChange);
  return () => {
    showSubscription.remove();
    hideSubscription.remove();
  };
}

export function useKeyboardVisibility(): boolean {
  return useSyncExternalStore(subscribeToKeyboard, () => Keyboard.isVisible());
}
