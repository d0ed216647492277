import { Button, type ButtonProps } from '@casita/ui';
import type { ReactNode } from 'react';
import { useLocale } from '../i18n/locale-context';
import { useServices } from '../services/services-context';
import { toDialUrl } from './dial-url';
import { showToast, useErrorToast } from './toast';

export function OpenSettingsButton(): ReactNode {
  const { getText } = useLocale();
  const { phone } = useServices();
  const showError = useErrorToast();
  return (
    <Button
      label={getText('common.openSettings')}
      variant="outlined"
      isCompact
      onPress={() => phone.openSettings().catch(showError)}
    />
  );
}

interface ContactButtonProps extends Omit<ButtonProps, 'onPress'> {
  channel: 'phone' | 'email';
  address: string;
}

/** Opens the dialer or the mail app. Where there is none, shows `address` instead. */
export function ContactButton({ channel, address, ...buttonProps }: ContactButtonProps): ReactNode {
  const { getText } = useLocale();
  const { phone } = useServices();
  const url = channel === 'phone' ? toDialUrl(address) : `mailto:${address}`;
  return (
    <Button
      icon={channel === 'phone' ? 'call' : 'mail'}
      onPress={() =>
        phone
          .openUrl(url)
          .catch(() => showToast('error', getText('common.contactFailed', { address })))
      }
      {...buttonProps}
    />
  );
}
