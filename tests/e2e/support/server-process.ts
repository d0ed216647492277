import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { connect } from 'node:net';
import { join } from 'node:path';
import { findFreePort, LOOPBACK_HOST, waitUntil } from '@casita/simulators';

export const REPOSITORY_DIRECTORY = join(import.meta.dirname, '../../..');

async function isPortOpen(port: number) {
  const socket = connect(port, LOOPBACK_HOST);
  const isOpen = await once(socket, 'connect').then(
    () => true,
    () => false,
  );
  socket.destroy();
  return isOpen;
}

/** A child process that listens on a loopback port, and can be stopped and started again. */
export class ServerProcess {
  private child: ChildProcess;
  private exited: Promise<unknown[]>;

  constructor(
    private readonly command: string[],
    readonly port: number,
    private readonly environment: Record<string, string> = {},
  ) {}

  get pid() {
    return this.child.pid;
  }

  get url() {
    return `http://${LOOPBACK_HOST}:${this.port}`;
  }

  async startProcess() {
    const [executable, ...args] = this.command;
    this.child = spawn(executable, args, {
      cwd: REPOSITORY_DIRECTORY,
      // Debian installs Mosquitto in /usr/sbin, which is not on an ordinary user's PATH.
      env: { PATH: `${process.env.PATH}:/usr/sbin`, ...this.environment },
      stdio: ['ignore', 'ignore', 'pipe'],
    });
    this.exited = once(this.child, 'close');
    let lastErrorOutput = '';
    this.child.stderr.on('data', (chunk) => {
      lastErrorOutput = chunk.toString();
    });
    await waitUntil(async () => {
      if (this.child.exitCode === null) return isPortOpen(this.port);
      await this.exited;
      throw new Error(`${executable} exited with code ${this.child.exitCode}: ${lastErrorOutput}`);
    }, 60_000);
    return this;
  }

  /** Returns the exit code. */
  async stopProcess(signal: NodeJS.Signals = 'SIGTERM') {
    this.child.kill(signal);
    return (await this.exited)[0];
  }
}

export function waitForHealth(server: ServerProcess) {
  return waitUntil(
    async () => (await fetch(`${server.url}/health`).catch(() => undefined))?.ok,
    120_000,
  );
}

/** Starts the bundle that `npm run build` wrote, as `npm start` does. */
export async function startProductionApi(environment: Record<string, string>) {
  const port = await findFreePort();
  const command = [process.execPath, 'apps/api/dist/main.js'];
  const api = await new ServerProcess(command, port, {
    ...environment,
    HOST: LOOPBACK_HOST,
    PORT: String(port),
  }).startProcess();
  await waitForHealth(api);
  return api;
}
