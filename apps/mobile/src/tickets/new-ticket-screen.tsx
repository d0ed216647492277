import { useDevice } from '@casita/client';
import {
  type Device,
  MAX_MESSAGE_LENGTH,
  MAX_PHOTOS_PER_MESSAGE,
  MAX_SUBJECT_LENGTH,
  MIN_SUBJECT_LENGTH,
  ticketCategorySchema,
} from '@casita/contracts';
import { Button, ChipGroup, Column, Text } from '@casita/ui';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { ErrorBanner } from '../components/error-banner';
import { FormField } from '../components/form-field';
import { Screen } from '../components/screen';
import { ScreenHeader } from '../components/screen-header';
import { useLocale } from '../i18n/locale-context';
import { PhotoAttachments, useIsPickingPhotos } from './photo-attachments';
import { useNewTicket } from './use-new-ticket';

function NewTicketFields({ device }: { device: Device | null }): ReactNode {
  const { getText, formatNumber } = useLocale();
  const { control, error, isSubmitting, submitForm } = useNewTicket(device);
  const isPickingPhotos = useIsPickingPhotos();
  const categoryField = useController({ control, name: 'category' }).field;
  const photosField = useController({ control, name: 'photoKeys' }).field;
  return (
    <>
      <FormField
        control={control}
        name="subject"
        label={getText('newTicket.subject')}
        errorMessage={getText('newTicket.subjectInvalid', {
          minLength: MIN_SUBJECT_LENGTH,
          maxLength: MAX_SUBJECT_LENGTH,
        })}
        readOnly={isSubmitting}
        returnKeyType="done"
      />
      <ChipGroup
        label={getText('newTicket.category')}
        options={ticketCategorySchema.options.map((value) => ({
          value,
          label: getText(`tickets.categories.${value}`),
        }))}
        selectedValue={categoryField.value}
        onSelect={categoryField.onChange}
      />
      <FormField
        control={control}
        name="description"
        label={getText('newTicket.description')}
        errorMessage={getText('newTicket.descriptionInvalid', {
          maxLength: formatNumber(MAX_MESSAGE_LENGTH),
        })}
        placeholder={getText('newTicket.descriptionHint')}
        readOnly={isSubmitting}
        multiline
        style={{ minHeight: 120, maxHeight: 220 }}
      />
      <Column gap="sm">
        <Text variant="label">
          {getText('newTicket.photos', { maxCount: MAX_PHOTOS_PER_MESSAGE })}
        </Text>
        <PhotoAttachments
          photoKeys={photosField.value}
          onChange={photosField.onChange}
          isDisabled={isSubmitting}
        />
      </Column>
      <ErrorBanner error={error} />
      <Button
        label={getText('newTicket.submit')}
        isBusy={isSubmitting}
        isDisabled={isPickingPhotos}
        onPress={submitForm}
      />
    </>
  );
}

export function NewTicketScreen(): ReactNode {
  const { getText } = useLocale();
  const device = useDevice(useLocalSearchParams<{ deviceId?: string }>().deviceId).data ?? null;
  return (
    <Screen kind="detail">
      <ScreenHeader
        overline={getText('tabs.support')}
        title={getText('tickets.new')}
        subtitle={
          device
            ? getText('newTicket.deviceSubtitle', { name: device.name })
            : getText('newTicket.subtitle')
        }
      />
      <NewTicketFields key={device?.id} device={device} />
    </Screen>
  );
}
