import type { LockAction, LockDevice, LockState } from '@casita/contracts';
import { Card, Column, IconCircle, spacing, Text } from '@casita/ui';
import type { ReactNode } from 'react';
import { DeviceStatusBadge } from '../devices/device-status-badge';
import { useLocale } from '../i18n/locale-context';
import { NearbyButton, RemoteButton } from './lock-buttons';
import { NearbyGuidance } from './nearby-guidance';
import type { LockControl } from './use-lock-control';

const REMOTE_ACTIONS: Record<LockState, LockAction[]> = {
  locked: ['unlock'],
  unlocked: ['lock'],
  unknown: ['lock', 'unlock'],
};

export function LockSummaryCard({
  lock,
  control,
}: {
  lock: LockDevice;
  control: LockControl;
}): ReactNode {
  const { getText } = useLocale();
  const prefersNearby = control.hasBluetooth && !control.isReachable;
  // A moving bolt reports `unknown`, which must not add a button while the action is in progress.
  const activeAction = control.remoteAction ?? control.nearbyAction;
  const remoteActions = activeAction ? [activeAction] : REMOTE_ACTIONS[control.lockState];
  return (
    <Card style={{ padding: spacing.xl }}>
      <Column gap="sm" style={{ alignItems: 'center' }}>
        <IconCircle name={control.icon} tone={control.tone} size={96} />
        <Text variant="title" isCentered>
          {control.stateText}
        </Text>
        <DeviceStatusBadge device={lock} />
      </Column>
      <NearbyGuidance
        failure={control.nearbyFailure ?? (control.isJammed ? 'jammed' : undefined)}
      />
      {remoteActions.map((action, index) => (
        <RemoteButton
          key={action}
          control={control}
          action={action}
          variant={prefersNearby || index > 0 ? 'outlined' : 'filled'}
        />
      ))}
      {control.hasBluetooth && (
        <Column gap="sm">
          <Text variant="badge" tone="muted" isCentered>
            {getText('lock.nearby')}
          </Text>
          {/* Both actions are offered, because the cached state can be wrong. */}
          <NearbyButton
            control={control}
            action="unlock"
            variant={prefersNearby ? 'filled' : 'outlined'}
          />
          <NearbyButton control={control} action="lock" variant="outlined" />
        </Column>
      )}
    </Card>
  );
}
