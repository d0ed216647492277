import { type PagedList, useTicketMessages } from '@casita/client';
import type { TicketMessage } from '@casita/contracts';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../services/services-context';
import { useSession } from '../session/session-context';

export interface ThreadMessage extends Omit<TicketMessage, 'photoUrls'> {
  /** Absolute URLs for a sent message, and local URIs for an unsent one. */
  photoUris: string[];
  errorCode?: string;
}

/** Returns the ticket's messages oldest first, followed by the unsent ones. */
export function useThread(ticketId: string): {
  messages: ThreadMessage[];
  pages: PagedList<TicketMessage>;
} {
  const { imagePicker } = useServices();
  const { client, outbox } = useSession();
  const pages = useTicketMessages(ticketId);
  const outboxMessages = useStore(outbox.messageStore).filter(
    (message) => message.ticketId === ticketId,
  );
  const storedIds = new Set(pages.data?.map(({ id }) => id));

  // The server can have stored a message whose acknowledgement was lost.
  const deliveredId = outboxMessages.find(({ id }) => storedIds.has(id))?.id;
  useEffect(() => {
    if (deliveredId) outbox.markDelivered(deliveredId);
  }, [deliveredId, outbox]);

  const storedMessages = (pages.data ?? []).map(
    (message): ThreadMessage => ({
      ...message,
      photoUris: message.photoUrls.map((url) => client.http.apiUrl + url),
    }),
  );
  const unsentMessages = outboxMessages
    .filter(({ id }) => !storedIds.has(id))
    .map(
      (message): ThreadMessage => ({
        ...message,
        author: 'resident',
        photoUris: message.photoKeys.map((photoKey) => imagePicker.getPhotoUri(photoKey)),
      }),
    );
  return { messages: [...storedMessages.reverse(), ...unsentMessages], pages };
}
