import { useCreateGuestPin } from '@casita/client';
import {
  guestNameSchema,
  type LockDevice,
  MAX_GUEST_NAME_LENGTH,
  toIsoString,
} from '@casita/contracts';
import { Banner, Button, ChipGroup } from '@casita/ui';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { ErrorBanner } from '../components/error-banner';
import { FormField } from '../components/form-field';
import { navigateBack, Screen } from '../components/screen';
import { ScreenHeader } from '../components/screen-header';
import { MissingDeviceScreen } from '../devices/missing-device-screen';
import { useRouteDevice } from '../devices/use-route-device';
import { useLocale } from '../i18n/locale-context';
import { useNow } from '../services/use-now';
import {
  GUEST_DURATIONS,
  GUEST_STARTS,
  type GuestDuration,
  type GuestStart,
  getGuestWindow,
} from './guest-window';
import { useLockAccess } from './use-lock-control';

const formSchema = z.object({ guestName: guestNameSchema });

function GuestPinForm({ lock }: { lock: LockDevice }): ReactNode {
  const { getText, formatDateTime, timezone } = useLocale();
  const access = useLockAccess(lock.id);
  const creation = useCreateGuestPin(lock.id);
  const [start, setStart] = useState<GuestStart>('now');
  const [duration, setDuration] = useState<GuestDuration>('fourHours');
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { guestName: '' },
  });

  const { startMs, endMs: requestedEndMs } = getGuestWindow(
    { start, duration },
    useNow(),
    timezone,
  );
  const endMs = Math.min(requestedEndMs, access ? Date.parse(access.validTo) : requestedEndMs);
  const startsInTime = startMs < endMs;
  const submitForm = handleSubmit(({ guestName }) =>
    creation.mutate(
      { guestName, validFrom: toIsoString(startMs), validTo: toIsoString(endMs) },
      { onSuccess: navigateBack },
    ),
  );

  return (
    <Screen kind="detail">
      <ScreenHeader
        overline={lock.name}
        title={getText('guestPins.newTitle')}
        subtitle={getText('guestPins.newSubtitle')}
      />
      <FormField
        control={control}
        name="guestName"
        label={getText('guestPins.name')}
        errorMessage={getText('guestPins.nameInvalid', { maxLength: MAX_GUEST_NAME_LENGTH })}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <ChipGroup
        label={getText('guestPins.start')}
        options={GUEST_STARTS.map((value) => ({
          value,
          label: getText(`guestPins.starts.${value}`),
        }))}
        selectedValue={start}
        onSelect={setStart}
      />
      <ChipGroup
        label={getText('guestPins.duration')}
        options={GUEST_DURATIONS.map((value) => ({
          value,
          label: getText(`guestPins.durations.${value}`),
        }))}
        selectedValue={duration}
        onSelect={setDuration}
      />
      <Banner
        tone={startsInTime ? 'info' : 'warning'}
        icon="time-outline"
        message={getText(startsInTime ? 'guestPins.window' : 'guestPins.afterAccess', {
          start: formatDateTime(startMs),
          end: formatDateTime(endMs),
        })}
      />
      <ErrorBanner error={creation.error} />
      <Button
        label={getText('guestPins.create')}
        isBusy={creation.isPending}
        isDisabled={!startsInTime}
        onPress={submitForm}
      />
    </Screen>
  );
}

export function NewGuestPinScreen(): ReactNode {
  const device = useRouteDevice();
  if (device.data?.type !== 'lock') return <MissingDeviceScreen resource={device} />;
  return <GuestPinForm lock={device.data} />;
}
