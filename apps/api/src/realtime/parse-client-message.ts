import { type ClientMessage, clientMessageSchema, idSchema } from '@casita/contracts';
import { z } from 'zod';
import { ApiError } from '../common/api-error';

const messageIdSchema = z.object({ id: idSchema });

export type ParsedFrame = { messageId?: string } & (
  | { message: ClientMessage }
  | { error: ApiError }
);

/** `messageId` is set even for an invalid message, so that the client can match the error to it. */
export function parseClientMessage(text: string): ParsedFrame {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    return { error: new ApiError('validation_failed', 'The message is not valid JSON') };
  }
  const messageId = messageIdSchema.safeParse(json).data?.id;
  const result = clientMessageSchema.safeParse(json);
  if (result.success) return { messageId, message: result.data };

  const [issue] = result.error.issues;
  return {
    messageId,
    error: new ApiError('validation_failed', `${issue?.path.join('.')}: ${issue?.message}`),
  };
}
