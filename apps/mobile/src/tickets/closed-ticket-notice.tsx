import { useReopenTicket } from '@casita/client';
import { canReopenTicket, type Ticket } from '@casita/contracts';
import { Button, Text } from '@casita/ui';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ErrorBanner } from '../components/error-banner';
import { useLocale } from '../i18n/locale-context';
import { useNow } from '../services/use-now';

export function ClosedTicketNotice({ ticket }: { ticket: Ticket }): ReactNode {
  const { getText } = useLocale();
  const reopening = useReopenTicket();
  const canReopen = canReopenTicket(ticket, useNow());
  return (
    <>
      <Text variant="small" tone="muted" isCentered>
        {getText(canReopen ? 'thread.closedRecently' : 'errors.reopen_window_expired')}
      </Text>
      <ErrorBanner error={reopening.error} />
      {canReopen ? (
        <Button
          label={getText('thread.reopen')}
          isBusy={reopening.isPending}
          onPress={() => reopening.mutate(ticket.id)}
        />
      ) : (
        <Button
          label={getText('tickets.new')}
          variant="outlined"
          onPress={() => router.push('/new-ticket')}
        />
      )}
    </>
  );
}
