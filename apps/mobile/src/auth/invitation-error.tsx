import { getErrorCode, RequestError } from '@casita/client';
import { Button } from '@casita/ui';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ErrorBanner } from '../components/error-banner';
import { ContactButton } from '../components/system-buttons';
import { useLocale } from '../i18n/locale-context';

export function InvitationError({ error }: { error: Error | null }): ReactNode {
  const { getText } = useLocale();
  const contact = error instanceof RequestError ? error.propertyContact : undefined;
  return (
    <ErrorBanner error={error}>
      {getErrorCode(error) === 'invitation_used' && (
        <Button
          label={getText('signIn.submit')}
          isCompact
          onPress={() => router.push('/sign-in')}
        />
      )}
      {contact && (
        <ContactButton
          channel="email"
          address={contact.email}
          label={getText('invitation.emailProperty')}
          variant="outlined"
          isCompact
        />
      )}
      {contact?.phone !== undefined && (
        <ContactButton
          channel="phone"
          address={contact.phone}
          label={getText('invitation.callProperty')}
          variant="outlined"
          isCompact
        />
      )}
    </ErrorBanner>
  );
}
