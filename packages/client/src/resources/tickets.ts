import {
  type Ticket,
  type TicketMessage,
  type TicketRequest,
  ticketMessageSchema,
  ticketSchema,
  uploadedPhotoSchema,
} from '@casita/contracts';
import { type UseMutationResult, useMutation } from '@tanstack/react-query';
import { applyTicket } from '../cache-updates';
import { useClient } from '../client-provider';
import type { HttpClient } from '../http-client';
import { queryKeys } from '../query-keys';
import type { ResidentClient } from '../resident-client';
import { type PagedList, type Resource, usePagedList, useResource } from './resource';

/** Returns the photo's url. */
export async function uploadPhoto(http: HttpClient, photo: Blob): Promise<string> {
  const form = new FormData();
  form.append('photo', photo);
  return (await http.fetchJson(uploadedPhotoSchema, 'POST', '/photos', form)).url;
}

export async function createTicket(
  { http, queryClient }: ResidentClient,
  request: TicketRequest,
): Promise<Ticket> {
  const ticket = await http.fetchJson(ticketSchema, 'POST', '/tickets', request);
  applyTicket(queryClient, ticket);
  return ticket;
}

export function useTickets(): Resource<Ticket[]> {
  return useResource(queryKeys.tickets, (http) =>
    http.fetchJson(ticketSchema.array(), 'GET', '/tickets'),
  );
}

/** Newest first. */
export function useTicketMessages(ticketId: string): PagedList<TicketMessage> {
  return usePagedList(
    [...queryKeys.ticketMessages, ticketId],
    ticketMessageSchema,
    `/tickets/${ticketId}/messages`,
  );
}

export function useReopenTicket(): UseMutationResult<Ticket, Error, string> {
  const { http, queryClient } = useClient();
  return useMutation({
    mutationFn: (ticketId) => http.fetchJson(ticketSchema, 'POST', `/tickets/${ticketId}/reopen`),
    onSuccess: (ticket) => applyTicket(queryClient, ticket),
  });
}
