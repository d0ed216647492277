import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { LOOPBACK_HOST, startListening } from './listen';

/** `cut` resets every connection. `stalled` keeps them open and holds their data until `up`. */
export type LinkState = 'up' | 'cut' | 'stalled';

/** A network link to a loopback port that can fail. */
export class TcpProxy {
  port = 0;
  private linkState: LinkState = 'up';
  private readonly heldWrites: Array<() => void> = [];
  private readonly sockets = new Set<Socket>();
  private readonly server = createServer({ noDelay: true }, (socket) =>
    this.acceptConnection(socket),
  );

  constructor(private readonly targetPort: number) {}

  async startProxy(port?: number, host?: string): Promise<this> {
    this.port = await startListening(this.server, port, host);
    return this;
  }

  setLinkState(linkState: LinkState): void {
    this.linkState = linkState;
    if (linkState === 'cut') for (const socket of this.sockets) socket.destroy();
    if (linkState === 'up') for (const writeChunk of this.heldWrites.splice(0)) writeChunk();
  }

  async stopProxy(): Promise<void> {
    this.setLinkState('cut');
    await once(this.server.close(), 'close');
  }

  private acceptConnection(client: Socket): void {
    if (this.linkState === 'cut') {
      client.resetAndDestroy();
      return;
    }
    const target = connect({ port: this.targetPort, host: LOOPBACK_HOST, noDelay: true });
    this.forwardData(client, target);
    this.forwardData(target, client);
  }

  private forwardData(source: Socket, destination: Socket): void {
    this.sockets.add(source);
    source.on('data', (chunk) => {
      if (this.linkState === 'stalled') this.heldWrites.push(() => destination.write(chunk));
      else destination.write(chunk);
    });
    source.on('error', () => destination.destroy());
    source.on('close', () => {
      this.sockets.delete(source);
      destination.end();
    });
  }
}
