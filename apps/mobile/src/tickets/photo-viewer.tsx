import { fixedColors, IconButton, spacing } from '@casita/ui';
import { Image, type ImageSource } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLocale } from '../i18n/locale-context';

export function PhotoViewer({
  source,
  onClose,
}: {
  source: ImageSource;
  onClose(): void;
}): ReactNode {
  const { getText } = useLocale();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <View style={[styles.viewer, { paddingTop: insets.top + spacing.md }]}>
        <Image
          source={source}
          cachePolicy="memory"
          contentFit="contain"
          alt={getText('photos.attached')}
          style={StyleSheet.absoluteFill}
        />
        <IconButton icon="close" accessibilityLabel={getText('photos.close')} onPress={onClose} />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: {
    flex: 1,
    alignItems: 'flex-end',
    paddingHorizontal: spacing.lg,
    backgroundColor: fixedColors.black,
  },
});
