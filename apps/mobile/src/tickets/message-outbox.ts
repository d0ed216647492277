import { getErrorCode, type ResidentClient } from '@casita/client';
import { toIsoString } from '@casita/contracts';
import { z } from 'zod';
import type { StoreApi } from 'zustand';
import { createId } from '../services/create-id';
import type { Services } from '../services/services';
import { SerialQueue } from '../session/serial-queue';
import type { SessionStorage } from '../session/session-storage';
import type { ReplyDraft } from './ticket-drafts';
import { uploadPhotos } from './upload-photos';

const unsentMessageSchema = z.object({
  id: z.string(),
  ticketId: z.string(),
  body: z.string(),
  photoKeys: z.array(z.string()),
  sentAt: z.string(),
  deliveryState: z.enum(['sending', 'failed']),
  errorCode: z.string().optional(),
});
type UnsentMessage = z.infer<typeof unsentMessageSchema>;

/** Holds each ticket message until the server acknowledges it. A retry reuses the message id. */
export class MessageOutbox {
  private readonly sendQueue = new SerialQueue();

  constructor(
    private readonly services: Services,
    private readonly client: ResidentClient,
    readonly messageStore: StoreApi<UnsentMessage[]>,
  ) {}

  sendMessage(ticketId: string, draft: ReplyDraft): void {
    const { phone, clock } = this.services;
    const message: UnsentMessage = {
      ...draft,
      id: createId(phone),
      ticketId,
      sentAt: toIsoString(clock.now()),
      deliveryState: 'sending',
    };
    this.messageStore.setState((messages) => [...messages, message], true);
    void this.sendQueue.runTask(() => this.deliverMessage(message));
  }

  retryMessage(messageId: string): void {
    const message = this.findMessage(messageId);
    if (message?.deliveryState !== 'failed') return;
    this.updateMessage(messageId, { deliveryState: 'sending', errorCode: undefined });
    void this.sendQueue.runTask(() => this.deliverMessage(message));
  }

  /** Removes the message and returns it. Its photos remain on the phone. */
  withdrawMessage(messageId: string): UnsentMessage | undefined {
    const message = this.findMessage(messageId);
    this.messageStore.setState((messages) => messages.filter(({ id }) => id !== messageId), true);
    return message;
  }

  markDelivered(messageId: string): void {
    const photoKeys = this.withdrawMessage(messageId)?.photoKeys ?? [];
    for (const photoKey of photoKeys) this.services.imagePicker.deletePhoto(photoKey);
  }

  private async deliverMessage({ id, ticketId, body, photoKeys }: UnsentMessage): Promise<void> {
    try {
      const photoUrls = await uploadPhotos(this.client.http, this.services.imagePicker, photoKeys);
      await this.client.connection.sendTicketMessage({ id, ticketId, body, photoUrls });
      this.markDelivered(id);
    } catch (error) {
      this.updateMessage(id, { deliveryState: 'failed', errorCode: getErrorCode(error) });
    }
  }

  private findMessage(messageId: string): UnsentMessage | undefined {
    return this.messageStore.getState().find(({ id }) => id === messageId);
  }

  private updateMessage(messageId: string, changes: Partial<UnsentMessage>): void {
    this.messageStore.setState(
      (messages) =>
        messages.map((message) =>
          message.id === messageId ? { ...message, ...changes } : message,
        ),
      true,
    );
  }
}

export async function loadMessageOutbox(
  services: Services,
  storage: SessionStorage,
  client: ResidentClient,
): Promise<MessageOutbox> {
  const store = await storage.loadStore('unsent-messages', unsentMessageSchema.array(), []);
  // A message that was being sent when the app stopped has no acknowledgement.
  store.setState(
    (messages) => messages.map((message) => ({ ...message, deliveryState: 'failed' })),
    true,
  );
  return new MessageOutbox(services, client, store);
}
