import type { LockDevice } from '@casita/contracts';
import { Text } from '@casita/ui';
import type { ReactNode } from 'react';
import { joinDetails } from '../i18n/locale';
import { useLocale } from '../i18n/locale-context';
import { NearbyButton, RemoteButton } from '../lock/lock-buttons';
import { NearbyGuidance } from '../lock/nearby-guidance';
import { useLockControl } from '../lock/use-lock-control';
import { QuickActionCard } from './quick-action-card';

export function LockCard({ lock }: { lock: LockDevice }): ReactNode {
  const { getText } = useLocale();
  const control = useLockControl(lock);
  const isAccessInactive = control.accessStatus !== 'active' && control.accessStatus !== 'unknown';
  return (
    <QuickActionCard
      device={lock}
      icon={control.icon}
      tone={control.tone}
      action={
        control.hasBluetooth && !control.isReachable ? (
          <NearbyButton control={control} action="unlock" isCompact />
        ) : (
          <RemoteButton
            control={control}
            action={control.lockState === 'locked' ? 'unlock' : 'lock'}
            isCompact
          />
        )
      }
      footer={<NearbyGuidance failure={control.nearbyFailure} />}
    >
      <Text variant="label">{lock.name}</Text>
      <Text variant="caption" tone="muted">
        {joinDetails(
          control.stateText,
          isAccessInactive && getText('lock.noAccess'),
          lock.batteryLow && getText('device.lowBattery'),
        )}
      </Text>
    </QuickActionCard>
  );
}
