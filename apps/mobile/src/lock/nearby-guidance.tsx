import { Banner } from '@casita/ui';
import type { ReactNode } from 'react';
import { OpenSettingsButton } from '../components/system-buttons';
import { useLocale } from '../i18n/locale-context';
import type { LockControl } from './use-lock-control';

export function NearbyGuidance({ failure }: { failure: LockControl['nearbyFailure'] }): ReactNode {
  const { getText } = useLocale();
  if (!failure) return null;
  return (
    <Banner
      tone="danger"
      icon="alert-circle-outline"
      title={getText(`nearby.${failure}.title`)}
      message={getText(`nearby.${failure}.message`)}
    >
      {failure === 'permission_denied' && <OpenSettingsButton />}
    </Banner>
  );
}
