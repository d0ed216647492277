import { once } from 'node:events';
import { waitUntil } from '@casita/simulators';
import { WebSocket } from 'ws';

export class TestSocket {
  readonly messages = [];
  readonly socket: WebSocket;
  closeCode: number | undefined;

  constructor(apiUrl: string) {
    this.socket = new WebSocket(`${apiUrl}/realtime`);
    this.socket.on('message', (data) => this.messages.push(JSON.parse(data.toString())));
    this.socket.on('close', (code) => {
      this.closeCode = code;
    });
  }

  sendMessage(message: unknown) {
    this.socket.send(typeof message === 'string' ? message : JSON.stringify(message));
  }

  waitForMessage(type: string) {
    return waitUntil(() => this.messages.find((message) => message.type === type));
  }

  waitForCloseCode() {
    return waitUntil(() => this.closeCode);
  }

  /** Lists every message of `type` that the server sent before this call. */
  async listMessages(type: string) {
    this.socket.ping();
    await once(this.socket, 'pong');
    return this.messages.filter((message) => message.type === type);
  }
}

export async function openTestSocket(apiUrl: string) {
  const testSocket = new TestSocket(apiUrl);
  await once(testSocket.socket, 'open');
  return testSocket;
}
