import { useTickets } from '@casita/client';
import type { Ticket } from '@casita/contracts';
import { Button, Card, EmptyState, Row, spacing, Text, Touchable } from '@casita/ui';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { ListScreen } from '../components/list-screen';
import { UnitHeader } from '../components/unit-header';
import { joinDetails } from '../i18n/locale';
import { useLocale } from '../i18n/locale-context';
import { useNow } from '../services/use-now';
import { useSession } from '../session/session-context';
import { TicketStatusBadge } from './ticket-status-badge';

function TicketCard({ ticket }: { ticket: Ticket }): ReactNode {
  const { getText, formatDayAndTime } = useLocale();
  const now = useNow();
  const hasFailedMessage = useStore(useSession().outbox.messageStore, (messages) =>
    messages.some(
      ({ ticketId, deliveryState }) => ticketId === ticket.id && deliveryState === 'failed',
    ),
  );
  const { author, body, sentAt } = ticket.lastMessage;
  return (
    <Touchable onPress={() => router.push(`/ticket/${ticket.id}`)}>
      <Card style={{ gap: spacing.xs }}>
        <Row>
          <Text variant="subheading" numberOfLines={2} style={{ flex: 1 }}>
            {ticket.subject}
          </Text>
          <TicketStatusBadge status={ticket.status} />
        </Row>
        <Text variant="small" numberOfLines={2}>
          {`${getText(`tickets.authors.${author}`)}: ${body}`}
        </Text>
        <Text variant="caption" tone={hasFailedMessage ? 'danger' : 'muted'}>
          {hasFailedMessage
            ? getText('tickets.hasFailedMessage')
            : joinDetails(
                getText(`tickets.categories.${ticket.category}`),
                formatDayAndTime(sentAt, now),
              )}
        </Text>
      </Card>
    </Touchable>
  );
}

export function TicketListScreen(): ReactNode {
  const { getText } = useLocale();
  const tickets = useTickets();
  return (
    <ListScreen
      kind="tab"
      list={tickets}
      header={
        <>
          <UnitHeader title={getText('tabs.support')} subtitle={getText('tickets.subtitle')} />
          <Button
            label={getText('tickets.new')}
            icon="add"
            onPress={() => router.push('/new-ticket')}
          />
        </>
      }
      emptyState={
        <EmptyState
          icon="chatbubbles-outline"
          title={getText('tickets.empty')}
          message={getText('tickets.emptyHint')}
        />
      }
      renderItem={(ticket) => <TicketCard ticket={ticket} />}
    />
  );
}
