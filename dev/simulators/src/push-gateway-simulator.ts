import { EventEmitter, once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';
import { pushTargetSchema } from '@casita/contracts';
import { z } from 'zod';
import { LOOPBACK_HOST, startListening } from './listen';

const notificationSchema = z.looseObject({
  notif_id: z.string(),
  platform: z.literal([1, 2]),
  tokens: z.tuple([z.string()]),
  title: z.string(),
  message: z.string(),
  data: z.object({ body: pushTargetSchema }),
});
export type GatewayNotification = z.infer<typeof notificationSchema>;

const requestSchema = z.object({ notifications: z.tuple([notificationSchema]) });

export type GatewayBehavior =
  'deliver' | 'unavailable' | 'no_response' | 'logged_failure' | 'zero_count' | 'unregistered';

const LOGGED_ERRORS: Partial<Record<GatewayBehavior, string>> = {
  logged_failure: 'ServiceUnavailable',
  unregistered: 'Unregistered',
};

/** gorush's `POST /api/push` in synchronous mode. */
export class PushGatewaySimulator extends EventEmitter<{ delivered: [GatewayNotification] }> {
  url = '';
  lastAuthorizationHeader: string | undefined;
  /** Tokens without an entry are delivered. */
  readonly behaviorByToken = new Map<string, GatewayBehavior>();
  readonly attempts: GatewayNotification[] = [];
  readonly deliveries: GatewayNotification[] = [];

  private readonly server = createServer((request, response) => {
    this.handleRequest(request, response).catch((error: unknown) => {
      response.writeHead(400).end(JSON.stringify({ code: 400, message: String(error) }));
    });
  });

  async startServer(): Promise<this> {
    this.url = `http://${LOOPBACK_HOST}:${await startListening(this.server)}`;
    return this;
  }

  async stopServer(): Promise<void> {
    const closed = once(this.server.close(), 'close');
    this.server.closeAllConnections();
    await closed;
  }

  private async handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    if (request.url !== '/api/push')
      throw new Error(`url must be /api/push, received ${request.url}`);

    const [notification] = requestSchema.parse(await json(request)).notifications;
    const behavior = this.behaviorByToken.get(notification.tokens[0]) ?? 'deliver';
    this.lastAuthorizationHeader = request.headers.authorization;
    this.attempts.push(notification);
    if (behavior === 'no_response') return;
    if (behavior === 'unavailable') {
      response.destroy();
      return;
    }
    if (behavior === 'deliver') {
      this.deliveries.push(notification);
      this.emit('delivered', notification);
    }
    const error = LOGGED_ERRORS[behavior];
    const logs = error ? [{ notif_id: notification.notif_id, type: 'failed-push', error }] : [];
    response.end(
      JSON.stringify({ success: 'ok', counts: behavior === 'zero_count' ? 0 : 1, logs }),
    );
  }
}
