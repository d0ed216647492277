import { getErrorCode } from '@casita/client';
import { Banner, fixedColors, playHaptic, radius, spacing } from '@casita/ui';
import type { ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastManager, { Toast } from 'toastify-react-native';
import { useLocale } from '../i18n/locale-context';

const TOAST_DURATION_MS = 6000;

function renderToast({ type, text1 }: { type: 'success' | 'error'; text1: string }): ReactNode {
  return (
    <View
      style={{
        alignSelf: 'stretch',
        marginHorizontal: spacing.lg,
        borderRadius: radius.md,
        boxShadow: `0 8px 20px -8px ${fixedColors.scrim}`,
      }}
    >
      {type === 'error' ? (
        <Banner tone="danger" icon="alert-circle" message={text1} />
      ) : (
        <Banner tone="success" icon="checkmark-circle" message={text1} />
      )}
    </View>
  );
}

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <ToastManager
      config={{ success: renderToast, error: renderToast }}
      duration={TOAST_DURATION_MS}
      showProgressBar={false}
      // Below the back button, which must stay reachable.
      topOffset={insets.top + spacing.hero}
      useModal={false}
    />
  );
}

export function showToast(type: 'success' | 'error', message: string): void {
  playHaptic(type);
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({ type, text1: message });
}

export function useErrorToast(): (error: unknown) => void {
  const { getErrorText } = useLocale();
  return (error) => showToast('error', getErrorText(getErrorCode(error)));
}
