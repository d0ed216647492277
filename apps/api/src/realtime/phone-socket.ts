import type { Duplex } from 'node:stream';
import type { ServerMessage } from '@casita/contracts';
import { WebSocket } from 'ws';

const MAX_BUFFERED_BYTES = 1024 * 1024;

export class PhoneSocket extends WebSocket {
  /** The TCP stream below the WebSocket. */
  stream: Duplex | undefined;

  sendMessage(message: ServerMessage): void {
    if (this.readyState !== this.OPEN) return;
    // A phone that stopped reading is dropped. It refetches everything when it reconnects.
    if (this.bufferedAmount > MAX_BUFFERED_BYTES) {
      this.terminate();
      return;
    }
    // The messages of one commit leave in one TCP write.
    this.stream?.cork();
    this.send(JSON.stringify(message));
    process.nextTick(() => this.stream?.uncork());
  }
}
