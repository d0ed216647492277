import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

const NOTIFICATION_TYPES = {
  success: NotificationFeedbackType.Success,
  error: NotificationFeedbackType.Error,
};

export function playHaptic(kind: 'selection' | 'success' | 'error'): void {
  const feedback =
    kind === 'selection' ? selectionAsync() : notificationAsync(NOTIFICATION_TYPES[kind]);
  // A phone without a vibration motor rejects, which must not affect the action.
  feedback.catch(() => {});
}
