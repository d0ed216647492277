import { once } from 'node:events';
import { createServer, type Server } from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

/** Returns the bound port. Port 0 selects a free one. */
export async function startListening(
  server: Server,
  port: number = 0,
  host: string = LOOPBACK_HOST,
): Promise<number> {
  await once(server.listen(port, host), 'listening');
  const address = server.address();
  if (address === null || typeof address === 'string') {
    throw new Error(`server.address() must be a TCP address, received ${address}`);
  }
  return address.port;
}

export async function findFreePort(): Promise<number> {
  const server = createServer();
  const port = await startListening(server);
  await once(server.close(), 'close');
  return port;
}
