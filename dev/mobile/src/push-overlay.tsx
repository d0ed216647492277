import { type ReactNode, useEffect } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';
import { useStore } from 'zustand';
import type { FakePushService } from './fake-push-service';

const DISPLAY_DURATION_MS = 8000;

/** Draws the banner that the operating system would show for a push. */
export function PushOverlay({ pushService }: { pushService: FakePushService }): ReactNode {
  const notification = useStore(pushService.trayStore);

  useEffect(() => {
    if (!notification) return;
    const timer = setTimeout(() => pushService.showNotification(null), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notification, pushService]);

  if (!notification) return null;
  return (
    <Pressable
      role="button"
      testID="push-banner"
      onPress={() => pushService.tapNotification()}
      style={styles.banner}
    >
      <Text style={[styles.text, styles.title]}>{notification.title}</Text>
      <Text style={styles.text}>{notification.message}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    top: 52,
    left: 12,
    right: 12,
    padding: 16,
    borderRadius: 20,
    backgroundColor: '#374151',
  },
  text: { color: '#FFFFFF' },
  title: { fontWeight: '700' },
});
