import { Card, Text } from '@casita/ui';
import type { ReactNode } from 'react';
import { useLocale } from '../i18n/locale-context';
import { useSession } from '../session/session-context';
import type { AccessSummary } from './lock-vault';
import { PinRow } from './pin-row';
import { useProtectedPin } from './use-protected-pin';

export function PinCard({ access }: { access: AccessSummary }): ReactNode {
  const { getText } = useLocale();
  const { lockVault } = useSession();
  const protectedPin = useProtectedPin(
    async () => (await lockVault.readActiveAccess(access.deviceId))?.pin,
  );
  const { pinStatus } = access;
  return (
    <Card>
      <PinRow label={getText('pin.yours')} protectedPin={protectedPin} />
      {(pinStatus === 'pending' || pinStatus === 'failed') && (
        <Text variant="small" tone={pinStatus === 'failed' ? 'danger' : 'warning'}>
          {getText(`pin.statuses.${pinStatus}`)}
        </Text>
      )}
    </Card>
  );
}
