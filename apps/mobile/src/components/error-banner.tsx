import { getErrorCode } from '@casita/client';
import { Banner } from '@casita/ui';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useLocale } from '../i18n/locale-context';

/** Renders nothing while `error` is null. */
export function ErrorBanner({
  error,
  children,
}: PropsWithChildren<{ error: Error | null }>): ReactNode {
  const { getErrorText } = useLocale();
  const message = error && getErrorText(getErrorCode(error));

  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <Banner tone="danger" icon="alert-circle-outline" message={message}>
      {children}
    </Banner>
  );
}
