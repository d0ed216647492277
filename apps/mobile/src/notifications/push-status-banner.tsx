import { useConnectionStatus } from '@casita/client';
import { Banner } from '@casita/ui';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { OpenSettingsButton } from '../components/system-buttons';
import { useLocale } from '../i18n/locale-context';
import { useSession } from '../session/session-context';

export function PushStatusBanner(): ReactNode {
  const { getText } = useLocale();
  const { isPermissionDenied, hasRegistrationFailed } = useStore(
    useSession().pushRegistration.statusStore,
  );
  const isLive = useConnectionStatus() === 'live';

  if (isPermissionDenied) {
    return (
      <Banner
        tone="warning"
        icon="notifications-off-outline"
        title={getText('push.deniedTitle')}
        message={getText('push.denied')}
      >
        <OpenSettingsButton />
      </Banner>
    );
  }
  if (hasRegistrationFailed && isLive) {
    return (
      <Banner
        tone="warning"
        icon="notifications-off-outline"
        message={getText('push.registrationFailed')}
      />
    );
  }
  return null;
}
