import {
  type CancelTimer,
  CLOSE_CODE_INVALID_SESSION,
  CLOSE_CODE_WRONG_UNIT,
  type ClientMessage,
  type Clock,
  HEARTBEAT_INTERVAL_MS,
  type MessageRequest,
  REALTIME_PATH,
  SECOND_MS,
  type ServerMessage,
  serverMessageSchema,
} from '@casita/contracts';
import { createStore } from 'zustand';
import { parseJson, REQUEST_TIMEOUT_MS, RequestError } from './http-client';

const HEARTBEAT_TIMEOUT_MS = HEARTBEAT_INTERVAL_MS + REQUEST_TIMEOUT_MS;
const MAX_RECONNECT_DELAY_MS = 30 * SECOND_MS;

/** `live` means subscribed and refetched. Automatic retries keep the status `stale`. */
export type ConnectionStatus = 'connecting' | 'live' | 'stale';

interface RealtimeOptions {
  apiUrl: string;
  clock: Clock;
  token: string;
  unitId: string;
  /** Refetches over REST. The status becomes `live` when it resolves. */
  onSubscribed(): Promise<void>;
  onMessage(message: ServerMessage): void;
  onAuthorizationClose(): void;
}

/** One WebSocket that reconnects with backoff. */
export class RealtimeConnection {
  readonly statusStore = createStore<ConnectionStatus>(() => 'connecting');
  private socket: WebSocket | undefined;
  /** The silence timeout while a socket exists, and the reconnect delay while none does. */
  private cancelTimer: CancelTimer = () => {};
  private failedAttemptCount = 0;
  private isStopped = false;
  private readonly acknowledgementHandlers = new Map<string, (error?: RequestError) => void>();

  constructor(private readonly options: RealtimeOptions) {}

  /** Connects now, unless a connection is live or a first attempt is in progress. */
  openConnection(): void {
    if (this.isStopped || (this.socket && this.statusStore.getState() !== 'stale')) return;
    this.discardSocket();
    this.failedAttemptCount = 0;
    this.statusStore.setState('connecting');
    this.openSocket();
  }

  closeConnection(): void {
    this.discardSocket();
    this.statusStore.setState('stale');
  }

  /** Closes for good, so that a message that is still queued cannot reconnect after sign-out. */
  stopConnection(): void {
    this.isStopped = true;
    this.closeConnection();
  }

  /** Treats the current socket as dropped. */
  reconnectWithBackoff(): void {
    if (!this.socket) return;
    this.closeConnection();
    const maxDelayMs = Math.min(SECOND_MS * 2 ** this.failedAttemptCount, MAX_RECONNECT_DELAY_MS);
    this.failedAttemptCount += 1;
    // Jitter spreads the reconnections of all phones after a server restart.
    this.restartTimer(() => this.openSocket(), maxDelayMs * (1 - Math.random() / 2));
  }

  /** Connects if necessary, and rejects when that attempt fails. */
  private waitUntilLive(): Promise<void> {
    this.openConnection();
    if (this.statusStore.getState() === 'live') return Promise.resolve();
    return new Promise((resolve, reject) => {
      const unsubscribe = this.statusStore.subscribe((status) => {
        unsubscribe();
        if (status === 'live') resolve();
        else reject(new RequestError('unreachable', 'The socket did not connect'));
      });
    });
  }

  /** Resolves when the server acknowledges `request.id`. */
  async sendTicketMessage(request: MessageRequest): Promise<void> {
    await this.waitUntilLive();
    return new Promise((resolve, reject) => {
      const cancelTimeout = this.options.clock.setTimeout(
        () => this.reconnectWithBackoff(),
        REQUEST_TIMEOUT_MS,
      );
      this.acknowledgementHandlers.set(request.id, (error) => {
        cancelTimeout();
        this.acknowledgementHandlers.delete(request.id);
        if (error) reject(error);
        else resolve();
      });
      this.sendMessage({ type: 'ticket.send', ...request });
    });
  }

  private openSocket(): void {
    const { apiUrl, unitId, token } = this.options;
    const socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}${REALTIME_PATH}`);
    this.socket = socket;
    this.restartTimer(() => this.reconnectWithBackoff(), REQUEST_TIMEOUT_MS);
    socket.onopen = () => this.sendMessage({ type: 'subscribe', unitId, token });
    socket.onmessage = ({ data }) => this.handleData(socket, String(data));
    // A close event follows every error event.
    socket.onerror = () => {};
    socket.onclose = ({ code }) => {
      this.reconnectWithBackoff();
      if (code === CLOSE_CODE_INVALID_SESSION || code === CLOSE_CODE_WRONG_UNIT)
        this.options.onAuthorizationClose();
    };
  }

  private handleData(socket: WebSocket, data: string): void {
    this.restartTimer(() => this.reconnectWithBackoff(), HEARTBEAT_TIMEOUT_MS);
    // A later server can send message types that this version does not know.
    const message = parseJson(serverMessageSchema, data);
    if (!message) return;

    this.options.onMessage(message);
    if (message.type === 'subscribed') void this.completeSubscription(socket);
    if (message.type === 'ticket.message') this.acknowledgementHandlers.get(message.message.id)?.();
    if (message.type === 'error' && message.messageId) {
      this.acknowledgementHandlers.get(message.messageId)?.(
        new RequestError(message.code, message.message ?? message.code),
      );
    }
  }

  private async completeSubscription(socket: WebSocket): Promise<void> {
    try {
      await this.options.onSubscribed();
      if (this.socket !== socket) return;
      this.failedAttemptCount = 0;
      this.statusStore.setState('live');
    } catch {
      if (this.socket === socket) this.reconnectWithBackoff();
    }
  }

  private sendMessage(message: ClientMessage): void {
    this.socket?.send(JSON.stringify(message));
  }

  private discardSocket(): void {
    this.cancelTimer();
    if (this.socket) {
      this.socket.onopen = null;
      this.socket.onmessage = null;
      this.socket.onclose = null;
      this.socket.close();
      this.socket = undefined;
    }
    for (const [messageId, handleAcknowledgement] of this.acknowledgementHandlers) {
      handleAcknowledgement(
        new RequestError(
          'unreachable',
          `The socket closed before message ${messageId} was acknowledged`,
        ),
      );
    }
  }

  private restartTimer(callback: () => void, delayMs: number): void {
    this.cancelTimer();
    this.cancelTimer = this.options.clock.setTimeout(callback, delayMs);
  }
}
