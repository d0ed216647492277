import { getErrorCode } from '@casita/client';
import { Banner, useAnnouncement } from '@casita/ui';
import type { PropsWithChildren, ReactNode } from 'react';
import { useLocale } from '../i18n/locale-context';

/** Renders nothing while `error` is null. */
export function ErrorBanner({
  error,
  children,
}: PropsWithChildren<{ error: Error | null }>): ReactNode {
  const { getErrorText } = useLocale();
  const message = error && getErrorText(getErrorCode(error));
  useAnnouncement(message);

  if (!message) return null;
  return (
    <Banner tone="danger" icon="alert-circle-outline" message={message}>
      {children}
    </Banner>
  );
}
