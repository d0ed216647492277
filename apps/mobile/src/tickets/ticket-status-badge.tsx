import type { TicketStatus } from '@casita/contracts';
import { Badge, type Tone } from '@casita/ui';
import type { ReactNode } from 'react';
import { useLocale } from '../i18n/locale-context';

const STATUS_TONES: Record<TicketStatus, Tone> = {
  open: 'info',
  in_progress: 'warning',
  closed: 'neutral',
};

export function TicketStatusBadge({ status }: { status: TicketStatus }): ReactNode {
  const { getText } = useLocale();
  return <Badge label={getText(`tickets.statuses.${status}`)} tone={STATUS_TONES[status]} />;
}
