import { createTicket } from '@casita/client';
import { type Device, ticketRequestSchema } from '@casita/contracts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { type Control, useForm } from 'react-hook-form';
import { z } from 'zod';
import type { Locale } from '../i18n/locale';
import { useLocale } from '../i18n/locale-context';
import { createId } from '../services/create-id';
import { useServices } from '../services/services-context';
import { useSession } from '../session/session-context';
import { uploadPhotos } from './upload-photos';

const formSchema = ticketRequestSchema
  .pick({ subject: true, category: true, description: true })
  .extend({ photoKeys: z.array(z.string()) });
type FormValues = z.infer<typeof formSchema>;

interface NewTicketForm {
  control: Control<FormValues>;
  error: Error | null;
  isSubmitting: boolean;
  submitForm(): void;
}

function getInitialValues({ getText }: Locale, device: Device | null): FormValues {
  const emptyValues = { description: '', photoKeys: [] };
  if (!device) return { ...emptyValues, subject: '', category: 'device' };
  return {
    ...emptyValues,
    subject: getText('newTicket.deviceSubject', { name: device.name }),
    category: device.type === 'lock' ? 'lock' : 'device',
  };
}

/** The form's state. Every edit is saved as a draft until the ticket is created. */
export function useNewTicket(device: Device | null): NewTicketForm {
  const locale = useLocale();
  const { phone, imagePicker } = useServices();
  const { client, drafts } = useSession();
  const draftStore = drafts.newTicketStore;
  const draftKey = device?.id ?? 'general';
  const { control, handleSubmit, subscribe } = useForm<FormValues>({
    resolver: zodResolver(formSchema),
    defaultValues: draftStore.getState()[draftKey] ?? getInitialValues(locale, device),
  });

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) =>
          draftStore.setState({ [draftKey]: { ...values, id: createId(phone) } }),
      }),
    [subscribe, draftStore, draftKey, phone],
  );

  const creation = useMutation({
    async mutationFn({ photoKeys, ...fields }: FormValues) {
      const id = draftStore.getState()[draftKey]?.id ?? createId(phone);
      const photoUrls = await uploadPhotos(client.http, imagePicker, photoKeys);
      return createTicket(client, { ...fields, id, photoUrls, deviceId: device?.id });
    },
    onSuccess(_ticket, { photoKeys }) {
      draftStore.setState({ [draftKey]: undefined });
      for (const photoKey of photoKeys) imagePicker.deletePhoto(photoKey);
    },
  });

  return {
    control,
    error: creation.error,
    isSubmitting: creation.isPending,
    submitForm: handleSubmit((values) =>
      creation.mutate(values, { onSuccess: ({ id }) => router.replace(`/ticket/${id}`) }),
    ),
  };
}
