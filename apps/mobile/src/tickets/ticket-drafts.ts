import { ticketCategorySchema } from '@casita/contracts';
import { z } from 'zod';
import type { StoreApi } from 'zustand';
import type { SessionStorage } from '../session/session-storage';

const newTicketDraftSchema = z.object({
  /** Replaced at every edit, so that only an unchanged retry is treated as a duplicate. */
  id: z.string(),
  subject: z.string(),
  category: ticketCategorySchema,
  description: z.string(),
  photoKeys: z.array(z.string()),
});
type NewTicketDraft = z.infer<typeof newTicketDraftSchema>;

const replyDraftSchema = z.object({ body: z.string(), photoKeys: z.array(z.string()) });
export type ReplyDraft = z.infer<typeof replyDraftSchema>;

export interface TicketDrafts {
  /** Keyed by the id of the reported device, or by `general`. */
  newTicketStore: StoreApi<Record<string, NewTicketDraft | undefined>>;
  /** Keyed by ticket id. */
  replyStore: StoreApi<Record<string, ReplyDraft | undefined>>;
}

export async function loadTicketDrafts(storage: SessionStorage): Promise<TicketDrafts> {
  return {
    newTicketStore: await storage.loadStore(
      'ticket-drafts',
      z.record(z.string(), newTicketDraftSchema.optional()),
      {},
    ),
    replyStore: await storage.loadStore(
      'reply-drafts',
      z.record(z.string(), replyDraftSchema.optional()),
      {},
    ),
  };
}
