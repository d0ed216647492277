import { z } from 'zod';
import { createSingleLineSchema, idSchema, timestampSchema } from './fields';
import {
  MAX_MESSAGE_LENGTH,
  MAX_PHOTOS_PER_MESSAGE,
  MAX_SUBJECT_LENGTH,
  MIN_SUBJECT_LENGTH,
  TICKET_REOPEN_WINDOW_MS,
} from './limits';

export const ticketCategorySchema = z.enum(['device', 'lock', 'app', 'other']);
export type TicketCategory = z.infer<typeof ticketCategorySchema>;

export const ticketStatusSchema = z.enum(['open', 'in_progress', 'closed']);
export type TicketStatus = z.infer<typeof ticketStatusSchema>;

export const messageBodySchema = z
  .string()
  .overwrite((text) => text.replace(/\r\n?/g, '\n'))
  .normalize()
  .trim()
  .min(1)
  .max(MAX_MESSAGE_LENGTH);

const photoUrlsSchema = z
  .array(z.string().regex(/^\/photos\/[A-Za-z0-9_-]{1,64}$/, 'must be a url from POST /photos'))
  .max(MAX_PHOTOS_PER_MESSAGE)
  .default([]);

export const uploadedPhotoSchema = z.object({ url: z.string() });
export type UploadedPhoto = z.infer<typeof uploadedPhotoSchema>;

export const ticketRequestSchema = z.object({
  id: idSchema,
  subject: createSingleLineSchema(MIN_SUBJECT_LENGTH, MAX_SUBJECT_LENGTH),
  category: ticketCategorySchema,
  description: messageBodySchema,
  photoUrls: photoUrlsSchema,
  deviceId: idSchema.optional(),
});
export type TicketRequest = z.infer<typeof ticketRequestSchema>;

export const messageRequestSchema = z.object({
  id: idSchema,
  ticketId: idSchema,
  body: messageBodySchema,
  photoUrls: photoUrlsSchema,
});
export type MessageRequest = z.infer<typeof messageRequestSchema>;

export const ticketMessageSchema = z.object({
  id: z.string(),
  ticketId: z.string(),
  author: z.enum(['resident', 'agent']),
  body: z.string(),
  photoUrls: z.array(z.string()),
  sentAt: timestampSchema,
  deliveryState: z.enum(['sending', 'sent', 'failed']),
});
export type TicketMessage = z.infer<typeof ticketMessageSchema>;

export const ticketSchema = z.object({
  id: z.string(),
  residentId: z.string(),
  subject: z.string(),
  category: ticketCategorySchema,
  status: ticketStatusSchema,
  deviceId: z.string().nullable(),
  lastMessage: ticketMessageSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  closedAt: timestampSchema.nullable(),
});
export type Ticket = z.infer<typeof ticketSchema>;

export function canReopenTicket(ticket: Pick<Ticket, 'closedAt'>, nowMs: number): boolean {
  return ticket.closedAt !== null && nowMs - Date.parse(ticket.closedAt) <= TICKET_REOPEN_WINDOW_MS;
}
