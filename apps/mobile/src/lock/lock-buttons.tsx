import type { LockAction } from '@casita/contracts';
import { Button, type ButtonProps } from '@casita/ui';
import type { ReactNode } from 'react';
import { ConfirmButton } from '../components/confirm-button';
import { useLocale } from '../i18n/locale-context';
import type { LockControl } from './use-lock-control';

interface LockButtonProps extends Pick<ButtonProps, 'variant' | 'isCompact'> {
  control: LockControl;
  action: LockAction;
}

/** Unlocking asks for confirmation, because the resident may be far from the door. */
export function RemoteButton({ control, action, ...appearance }: LockButtonProps): ReactNode {
  const { getText } = useLocale();
  const label = getText(
    appearance.isCompact ? `lock.actions.${action}` : `lock.remoteActions.${action}`,
  );
  const buttonProps: ButtonProps = {
    ...appearance,
    label,
    accessibilityLabel: `${label}: ${control.lockName}`,
    isBusy: control.remoteAction === action,
    isDisabled: !control.canOperate || !control.isReachable,
    onPress: () => control.operateRemotely(action),
  };
  if (action === 'lock') return <Button {...buttonProps} />;
  return (
    <ConfirmButton
      {...buttonProps}
      confirmTitle={getText('lock.confirmTitle', { name: control.lockName })}
      confirmMessage={getText('lock.confirmMessage')}
      confirmVariant="filled"
      confirmLabel={getText('lock.confirmAction')}
    />
  );
}

export function NearbyButton({ control, action, ...appearance }: LockButtonProps): ReactNode {
  const { getText } = useLocale();
  const label = getText(`lock.nearbyActions.${action}`);
  return (
    <Button
      {...appearance}
      icon="bluetooth"
      label={label}
      accessibilityLabel={`${label}: ${control.lockName}`}
      isBusy={control.nearbyAction === action}
      isDisabled={!control.canOperate}
      onPress={() => control.operateNearby(action)}
    />
  );
}
