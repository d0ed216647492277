import { useEffect, useSyncExternalStore } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useReducedMotion as useReducedMotionAtLaunch } from 'react-native-reanimated';

let changedReducedMotion: boolean | undefined;

function subscribeToReducedMotion(onChange: () => void): () => void {
  const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', (isEnabled) => {
    changedReducedMotion = isEnabled;
    onChange();
  });
  return () => subscription.remove();
}

/** Unlike Reanimated's hook, this one follows a change while the app runs. */
export function useReducedMotion(): boolean {
  const valueAtLaunch = useReducedMotionAtLaunch();
  return useSyncExternalStore(
    subscribeToReducedMotion,
    () => changedReducedMotion ?? valueAtLaunch,
  );
}

/** Speaks `message` whenever it changes. `aria-live` would work on Android only. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
