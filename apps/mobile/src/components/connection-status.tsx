import { useConnectionStatus, useLastSyncedAt, useUnit } from '@casita/client';
import { Badge, Banner, type Tone } from '@casita/ui';
import type { ReactNode } from 'react';
import { useLocale } from '../i18n/locale-context';
import { useNow } from '../services/use-now';

type UnitConnection = 'online' | 'offline' | 'stale' | 'connecting';

const BADGE_TONES: Record<UnitConnection, Tone> = {
  online: 'success',
  offline: 'danger',
  stale: 'warning',
  connecting: 'neutral',
};

/** `stale`: the phone cannot reach the server. `offline`: the server cannot reach the hub. */
function useUnitConnection(): UnitConnection {
  const status = useConnectionStatus();
  const isHubOnline = useUnit().data?.hubOnline;
  if (status !== 'live') return status;
  return isHubOnline ? 'online' : 'offline';
}

export function ConnectionBadge(): ReactNode {
  const { getText } = useLocale();
  const connection = useUnitConnection();
  return <Badge label={getText(`connection.${connection}`)} tone={BADGE_TONES[connection]} />;
}

/** `hint` is appended to the message, to say what still works. */
export function ConnectionBanner({ hint }: { hint?: string }): ReactNode {
  const { getText, formatDayAndTime } = useLocale();
  const connection = useUnitConnection();
  const lastSyncedAt = useLastSyncedAt();
  const now = useNow();
  const appendHint = (message: string): string => (hint ? `${message} ${hint}` : message);

  if (connection === 'offline') {
    return (
      <Banner
        tone="warning"
        icon="home-outline"
        message={appendHint(getText('connection.hubOffline'))}
      />
    );
  }
  if (connection === 'stale' && lastSyncedAt !== undefined) {
    const message = getText('connection.lastUpdated', {
      time: formatDayAndTime(lastSyncedAt, now),
    });
    return <Banner tone="warning" icon="cloud-offline-outline" message={appendHint(message)} />;
  }
  return null;
}
