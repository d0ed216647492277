import { randomInt } from 'node:crypto';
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

// Below the ephemeral range, from which the kernel could give a released port to another socket.
const MAX_CANDIDATE_PORT = 32_000;
let candidatePort = randomInt(20_000, 30_000);

/** For a server that starts later or restarts on the same port. */
export async function findFreePort(): Promise<number> {
  while (candidatePort < MAX_CANDIDATE_PORT) {
    candidatePort += 1;
    const server = createServer();
    const port = await startListening(server, candidatePort).catch(() => null);
    if (port === null) continue;

    await once(server.close(), 'close');
    return port;
  }
  throw new Error(`No port up to ${MAX_CANDIDATE_PORT} is free`);
}
