import {
  fetchGuestPinDigits,
  type GuestPinSummary,
  useClient,
  useRevokeGuestPin,
} from '@casita/client';
import { getAccessStatus, type LockDevice } from '@casita/contracts';
import { Badge, Button, Card, ListRow, Row } from '@casita/ui';
import type { ReactNode } from 'react';
import { ConfirmButton } from '../components/confirm-button';
import { showToast, useErrorToast } from '../components/toast';
import { useLocale } from '../i18n/locale-context';
import { useServices } from '../services/services-context';
import { useNow } from '../services/use-now';
import { PinRow } from './pin-row';
import { useProtectedPin } from './use-protected-pin';

const STATUS_TONES = {
  scheduled: 'info',
  pending: 'warning',
  ready: 'success',
  failed: 'danger',
} as const;

function getGuestPinStatus(guestPin: GuestPinSummary, nowMs: number): keyof typeof STATUS_TONES {
  if (guestPin.pinStatus === 'active') return 'ready';
  if (guestPin.pinStatus === 'failed') return 'failed';
  return getAccessStatus(guestPin, nowMs) === 'upcoming' ? 'scheduled' : 'pending';
}

export function GuestPinCard({
  lock,
  guestPin,
}: {
  lock: LockDevice;
  guestPin: GuestPinSummary;
}): ReactNode {
  const { getText, formatDayAndTime, formatDateTime } = useLocale();
  const { http } = useClient();
  const { phone } = useServices();
  const now = useNow();
  const showError = useErrorToast();
  const revocation = useRevokeGuestPin(lock.id);
  const protectedPin = useProtectedPin(() => fetchGuestPinDigits(http, lock.id, guestPin.id));
  const { guestName, validFrom, validTo } = guestPin;
  const status = getGuestPinStatus(guestPin, now);

  function sharePin(pin: string): Promise<void> {
    const window = { start: formatDateTime(validFrom), end: formatDateTime(validTo) };
    return phone.shareText(getText('guestPins.shareMessage', { pin, door: lock.name, ...window }));
  }

  async function revokePin(): Promise<void> {
    await revocation.mutateAsync(guestPin.id);
    if (!lock.online) showToast('error', getText('guestPins.removalDelayed'));
  }

  return (
    <Card>
      <ListRow
        icon="person-outline"
        title={guestName}
        subtitle={`${formatDayAndTime(validFrom, now)} – ${formatDayAndTime(validTo, now)}`}
        badge={
          <Badge label={getText(`guestPins.statuses.${status}`)} tone={STATUS_TONES[status]} />
        }
      />
      {status !== 'failed' && (
        <PinRow label={getText('guestPins.pinLabel')} protectedPin={protectedPin} />
      )}
      <Row gap="sm" style={{ flexWrap: 'wrap', justifyContent: 'space-between' }}>
        <ConfirmButton
          label={getText('guestPins.remove')}
          variant="plain"
          isCompact
          isBusy={revocation.isPending}
          confirmTitle={getText('guestPins.removeTitle', { name: guestName })}
          confirmMessage={getText('guestPins.removeMessage')}
          confirmLabel={getText('guestPins.removeAction')}
          onPress={() => revokePin().catch(showError)}
        />
        <Button
          label={getText('guestPins.share')}
          icon="share-outline"
          variant="tonal"
          isCompact
          isDisabled={status === 'failed'}
          onPress={() => protectedPin.accessPin(sharePin)}
        />
      </Row>
    </Card>
  );
}
