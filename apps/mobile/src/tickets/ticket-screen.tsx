import { useTickets } from '@casita/client';
import type { Ticket } from '@casita/contracts';
import { Column, EmptyState, spacing, usePalette } from '@casita/ui';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ResourcePlaceholder } from '../components/resource-placeholder';
import { Screen, ScreenFrame } from '../components/screen';
import { ScreenHeader } from '../components/screen-header';
import { joinDetails } from '../i18n/locale';
import { useLocale } from '../i18n/locale-context';
import { ClosedTicketNotice } from './closed-ticket-notice';
import { MessageComposer } from './message-composer';
import { MessageList } from './message-list';
import { TicketStatusBadge } from './ticket-status-badge';
import { useKeyboardVisibility } from './use-keyboard-visibility';

function TicketThread({ ticket }: { ticket: Ticket }): ReactNode {
  const { getText } = useLocale();
  const { surface, border } = usePalette();
  const isKeyboardVisible = useKeyboardVisibility();
  const overline = joinDetails(
    getText('tabs.support'),
    getText(`tickets.categories.${ticket.category}`),
  );
  return (
    <ScreenFrame kind="detail">
      {/* On a small phone, the header and the keyboard together leave no room for messages. */}
      {!isKeyboardVisible && (
        <Column style={{ paddingHorizontal: spacing.xl, paddingBottom: spacing.sm }}>
          <ScreenHeader overline={overline} title={ticket.subject}>
            <TicketStatusBadge status={ticket.status} />
          </ScreenHeader>
        </Column>
      )}
      <MessageList ticketId={ticket.id} />
      <Column
        gap="md"
        style={{
          padding: spacing.md,
          borderTopWidth: 1,
          borderColor: border,
          backgroundColor: surface,
        }}
      >
        {ticket.status === 'closed' ? (
          <ClosedTicketNotice ticket={ticket} />
        ) : (
          <MessageComposer ticketId={ticket.id} />
        )}
      </Column>
    </ScreenFrame>
  );
}

export function TicketScreen(): ReactNode {
  const { getText } = useLocale();
  const ticketId = useLocalSearchParams<{ id: string }>().id;
  const tickets = useTickets();
  const ticket = tickets.data?.find(({ id }) => id === ticketId);
  if (ticket) return <TicketThread ticket={ticket} />;
  return (
    <Screen kind="detail">
      {tickets.data && !tickets.error ? (
        <EmptyState icon="help-circle-outline" title={getText('errors.not_found')} />
      ) : (
        <ResourcePlaceholder resource={tickets} />
      )}
    </Screen>
  );
}
