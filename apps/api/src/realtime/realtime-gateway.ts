import type { Server } from 'node:http';
import {
  type CancelTimer,
  CLOSE_CODE_INVALID_SESSION,
  CLOSE_CODE_WRONG_UNIT,
  HEARTBEAT_INTERVAL_MS,
  MAX_JSON_BYTES,
  REALTIME_PATH,
  SECOND_MS,
} from '@casita/contracts';
import { Inject, Injectable, type OnModuleDestroy, type OnModuleInit } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import type { Logger } from 'pino';
import { WebSocketServer } from 'ws';
import { ApiError } from '../common/api-error';
import { AppClock } from '../common/app-clock';
import { LOGGER } from '../common/logging';
import { RateCounter } from '../common/rate-counter';
import type { ActiveSession } from '../common/route-decorators';
import { SessionTokens } from '../sessions/session-tokens';
import { SessionsService } from '../sessions/sessions.service';
import { TicketsService } from '../tickets/tickets.service';
import { type ParsedFrame, parseClientMessage } from './parse-client-message';
import { PhoneSocket } from './phone-socket';
import { type Subscription, Subscriptions } from './subscriptions';

const SUBSCRIBE_TIMEOUT_MS = 5 * SECOND_MS;
const MAX_MESSAGES_PER_MINUTE = 600;
const CLOSE_CODE_GOING_AWAY = 1001;
const CLOSE_CODE_TRY_AGAIN_LATER = 1013;

/** Accepts WebSocket connections, authenticates them and handles their messages. */
@Injectable()
export class RealtimeGateway implements OnModuleInit, OnModuleDestroy {
  private readonly server = new WebSocketServer({
    WebSocket: PhoneSocket,
    noServer: true,
    path: REALTIME_PATH,
    maxPayload: MAX_JSON_BYTES,
  });
  private readonly messageCounter: RateCounter;

  constructor(
    private readonly adapterHost: HttpAdapterHost,
    private readonly clock: AppClock,
    private readonly tokens: SessionTokens,
    private readonly sessions: SessionsService,
    private readonly tickets: TicketsService,
    private readonly subscriptions: Subscriptions,
    @Inject(LOGGER) private readonly logger: Logger,
  ) {
    this.messageCounter = new RateCounter(clock);
  }

  onModuleInit(): void {
    const httpServer: Server = this.adapterHost.httpAdapter.getHttpServer();
    httpServer.on('upgrade', (request, stream, head) => {
      this.server.handleUpgrade(request, stream, head, (socket) => {
        socket.stream = stream;
        this.acceptSocket(socket);
      });
    });
  }

  onModuleDestroy(): void {
    this.server.close();
    for (const socket of this.server.clients) {
      // The close frame is written synchronously, so shutdown need not wait for the reply.
      socket.close(CLOSE_CODE_GOING_AWAY);
      socket.terminate();
    }
  }

  private acceptSocket(socket: PhoneSocket): void {
    // ws closes the socket itself after a protocol error or an oversized message.
    socket.on('error', (error) => this.logger.warn({ reason: error.message }, 'WebSocket error'));
    const cancelTimeout = this.clock.setTimeout(
      () => socket.close(CLOSE_CODE_INVALID_SESSION),
      SUBSCRIBE_TIMEOUT_MS,
    );
    socket.once('close', cancelTimeout);

    socket.once('message', (firstData) => {
      cancelTimeout();
      const pendingSession = this.subscribeSocket(socket, parseClientMessage(firstData.toString()));
      socket.on('message', async (data) => {
        const session = await pendingSession;
        if (session) this.handleFrame({ socket, session }, parseClientMessage(data.toString()));
      });
    });
  }

  /** Returns undefined when the socket is closed instead. */
  private async subscribeSocket(
    socket: PhoneSocket,
    frame: ParsedFrame,
  ): Promise<ActiveSession | undefined> {
    try {
      if ('error' in frame || frame.message.type !== 'subscribe') {
        throw new ApiError('unauthorized', 'The first message must be subscribe {unitId, token}');
      }
      const session = this.sessions.authenticateSession(
        await this.tokens.verifyToken(frame.message.token),
      );
      this.countMessage(session);
      if (frame.message.unitId !== session.unitId) socket.close(CLOSE_CODE_WRONG_UNIT);
      if (socket.readyState !== socket.OPEN) return undefined;

      this.subscriptions.addSubscription({ socket, session });
      socket.once('close', this.startHeartbeat({ socket, session }));
      socket.sendMessage({ type: 'subscribed' });
      return session;
    } catch (error) {
      this.sendError(socket, error, frame.messageId);
      socket.close(CLOSE_CODE_TRY_AGAIN_LATER);
      return undefined;
    }
  }

  private startHeartbeat({ socket, session }: Subscription): CancelTimer {
    let hasMovedIn = session.moveInAt <= this.clock.now();
    return this.clock.setInterval(() => {
      socket.sendMessage({ type: 'heartbeat' });
      if (!hasMovedIn && session.moveInAt <= this.clock.now()) {
        hasMovedIn = true;
        socket.sendMessage({ type: 'invalidate', resource: 'devices' });
      }
    }, HEARTBEAT_INTERVAL_MS);
  }

  private handleFrame({ socket, session }: Subscription, frame: ParsedFrame): void {
    try {
      this.countMessage(session);
      // A client can ignore the close frame of a revoked session and keep sending.
      this.sessions.authenticateSession(session.sessionId);
      if ('error' in frame) throw frame.error;
      if (frame.message.type === 'subscribe') {
        throw new ApiError('validation_failed', 'type: the socket is already subscribed');
      }
      const { message, isRepeat } = this.tickets.sendMessage(session, frame.message);
      if (isRepeat) socket.sendMessage({ type: 'ticket.message', message });
    } catch (error) {
      this.sendError(socket, error, frame.messageId);
    }
  }

  private countMessage(session: ActiveSession): void {
    if (this.messageCounter.recordHit(session.sessionId).hitCount > MAX_MESSAGES_PER_MINUTE) {
      throw new ApiError(
        'rate_limited',
        `The limit of ${MAX_MESSAGES_PER_MINUTE} messages a minute was exceeded`,
      );
    }
  }

  private sendError(socket: PhoneSocket, error: unknown, messageId: string | undefined): void {
    if (!(error instanceof ApiError)) {
      this.logger.error({ err: error }, 'Socket message handler failed');
      socket.sendMessage({ type: 'error', code: 'internal_error', messageId });
      return;
    }
    socket.sendMessage({ type: 'error', code: error.code, message: error.message, messageId });
    if (error.code === 'unauthorized') socket.close(CLOSE_CODE_INVALID_SESSION);
    if (error.code === 'unit_assignment_ended') socket.close(CLOSE_CODE_WRONG_UNIT);
  }
}
