import { FadeIn, Icon, spacing, Touchable, usePalette } from '@casita/ui';
import { router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLocale } from '../i18n/locale-context';
import { useRefreshControl } from './use-refresh-control';

interface ScreenFrameProps extends PropsWithChildren {
  /** A `tab` ends at the tab bar. A `detail` has a back button. A `standalone` has neither. */
  kind: 'tab' | 'detail' | 'standalone';
}

export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Keeps `children` clear of the system bars and the keyboard. They must scroll themselves. */
export function ScreenFrame({ kind, children }: ScreenFrameProps): ReactNode {
  const { getText } = useLocale();
  const { background } = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={{
        flex: 1,
        backgroundColor: background,
        paddingTop: insets.top,
        paddingBottom: kind === 'tab' ? 0 : insets.bottom,
      }}
    >
      {/* Android draws edge to edge and no longer resizes the window, so it needs padding too. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {kind === 'detail' && (
          <Touchable
            aria-label={getText('common.back')}
            onPress={navigateBack}
            containerStyle={styles.backButton}
            style={styles.backIcon}
          >
            <Icon name="chevron-back" size={26} />
          </Touchable>
        )}
        <FadeIn style={styles.fill}>{children}</FadeIn>
      </KeyboardAvoidingView>
    </View>
  );
}

export function getContentPadding(kind: ScreenFrameProps['kind']): {
  padding: number;
  paddingTop: number;
} {
  return { padding: spacing.xl, paddingTop: kind === 'detail' ? 0 : spacing.xl };
}

export function Screen({
  kind,
  onRefresh,
  children,
}: ScreenFrameProps & { onRefresh?(): unknown }): ReactNode {
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScreenFrame kind={kind}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, getContentPadding(kind)]}
        refreshControl={refreshControl}
      >
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  backButton: { alignSelf: 'flex-start', marginLeft: spacing.xs, marginTop: spacing.xs },
  backIcon: { alignItems: 'center' },
  content: { flexGrow: 1, gap: spacing.lg },
});
