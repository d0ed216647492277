import { useConnectionStatus, useGuestPins } from '@casita/client';
import { getAccessStatus, type LockDevice, MAX_GUEST_PINS_PER_RESIDENT } from '@casita/contracts';
import { Button, Text } from '@casita/ui';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Section } from '../components/section';
import type { TextKey } from '../i18n/locale';
import { useLocale } from '../i18n/locale-context';
import { useNow } from '../services/use-now';
import { GuestPinCard } from './guest-pin-card';

export function GuestPinsSection({ lock }: { lock: LockDevice }): ReactNode {
  const { getText } = useLocale();
  const { data, error } = useGuestPins(lock.id);
  const isLive = useConnectionStatus() === 'live';
  const now = useNow();
  const guestPins = data?.filter((guestPin) => getAccessStatus(guestPin, now) !== 'expired') ?? [];
  const isAtLimit = guestPins.length >= MAX_GUEST_PINS_PER_RESIDENT;

  function getHintKey(): TextKey | null {
    if (!data) return error ? 'common.availableOnline' : 'common.loading';
    if (guestPins.length === 0) return 'guestPins.empty';
    return isAtLimit ? 'errors.guest_pin_limit_reached' : null;
  }
  const hintKey = getHintKey();

  return (
    <Section title={getText('guestPins.title')}>
      {guestPins.map((guestPin) => (
        <GuestPinCard key={guestPin.id} lock={lock} guestPin={guestPin} />
      ))}
      {hintKey && (
        <Text variant="small" tone="muted">
          {getText(hintKey)}
        </Text>
      )}
      <Button
        label={getText('guestPins.add')}
        icon="person-add-outline"
        variant="outlined"
        isDisabled={!isLive || isAtLimit}
        onPress={() => router.push(`/lock/${lock.id}/new-guest-pin`)}
      />
    </Section>
  );
}
