import { once } from 'node:events';
import { createServer } from 'node:http';
import { type ClientMessage, clientMessageSchema, REALTIME_PATH } from '@casita/contracts';
import { WebSocketServer } from 'ws';
import { LOOPBACK_HOST, startListening } from './listen';

/** A `/realtime` server that answers each `subscribe` by replaying `script`. */
export class ScriptedSocketServer {
  origin = '';
  script: unknown[] = [{ type: 'subscribed' }];
  readonly receivedMessages: ClientMessage[] = [];
  private readonly httpServer = createServer();
  private readonly socketServer = new WebSocketServer({
    server: this.httpServer,
    path: REALTIME_PATH,
  });

  async startServer(): Promise<this> {
    this.socketServer.on('connection', (socket) => {
      socket.on('message', (data) => {
        const message = clientMessageSchema.parse(JSON.parse(data.toString()));
        this.receivedMessages.push(message);
        if (message.type === 'subscribe')
          for (const event of this.script) socket.send(JSON.stringify(event));
      });
    });
    this.origin = `http://${LOOPBACK_HOST}:${await startListening(this.httpServer)}`;
    return this;
  }

  broadcastMessage(message: unknown): void {
    for (const socket of this.socketServer.clients) socket.send(JSON.stringify(message));
  }

  closeSockets(closeCode: number): void {
    for (const socket of this.socketServer.clients) socket.close(closeCode);
  }

  async stopServer(): Promise<void> {
    const closed = once(this.httpServer.close(), 'close');
    this.socketServer.close();
    for (const socket of this.socketServer.clients) socket.terminate();
    this.httpServer.closeAllConnections();
    await closed;
  }
}
