import type { PropsWithChildren, ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fixedColors, spacing } from '../tokens';
import { Button } from './button';
import { Card } from './card';
import { Text } from './text';

interface ActionSheetProps extends PropsWithChildren {
  title: string;
  message?: string;
  cancelLabel: string;
  onCancel(): void;
}

/** A modal choice. `children` are its buttons. Android's back button cancels it. */
export function ActionSheet({
  title,
  message,
  cancelLabel,
  onCancel,
  children,
}: ActionSheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onCancel}
    >
      <View
        style={[
          styles.backdrop,
          { paddingTop: insets.top, paddingBottom: insets.bottom + spacing.md },
        ]}
      >
        <Pressable accessible={false} style={StyleSheet.absoluteFill} onPress={onCancel} />
        <Card aria-modal style={styles.sheet}>
          <ScrollView bounces={false} contentContainerStyle={styles.content}>
            <Text variant="heading" role="heading">
              {title}
            </Text>
            {message !== undefined && <Text tone="muted">{message}</Text>}
            {children}
            <Button label={cancelLabel} variant="tonal" onPress={onCancel} />
          </ScrollView>
        </Card>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.md,
    backgroundColor: fixedColors.scrim,
  },
  sheet: { flexShrink: 1, padding: spacing.xl },
  content: { gap: spacing.md },
});
