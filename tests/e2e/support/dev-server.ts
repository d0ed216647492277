import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { waitUntil } from '@casita/simulators';
import { test as baseTest } from '@playwright/test';

import { REPOSITORY_DIRECTORY } from './server-process';

const FIRST_PORT = 14_000;
const PORTS_PER_WORKER = 10;
const START_TIMEOUT_MS = 180_000;

/** A running `npm run dev`, known only through what it prints. */
export class DevServer {
  constructor(private readonly output: string) {}

  get appUrl() {
    return this.output.match(/browser preview\s+(\S+)/)[1];
  }

  get consoleUrl() {
    return this.output.match(/Property console\s+(\S+)/)[1];
  }

  findLogin(description: string) {
    const [, code, email] = this.output.match(new RegExp(`${description}\\s+(\\S+)\\s+(\\S+)`));
    return { code, email };
  }

  async callConsole(method: string, path: string, body?: object) {
    const headers = { 'Content-Type': 'application/json' };
    const response = await fetch(this.consoleUrl + path, {
      method,
      headers,
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    return text && JSON.parse(text);
  }
}

export const test = baseTest.extend<object, { devServer: DevServer }>({
  devServer: [
    // biome-ignore lint/correctness/noEmptyPattern: Playwright reads fixture dependencies from this pattern.
    async ({}, provideFixture, { parallelIndex }) => {
      const port = FIRST_PORT + parallelIndex * PORTS_PER_WORKER;
      const child = spawn('npm', ['run', 'dev'], {
        cwd: REPOSITORY_DIRECTORY,
        env: { ...process.env, CASITA_DEV_PORT: String(port), CASITA_METRO_PORT: String(port + 5) },
        stdio: ['ignore', 'pipe', 'inherit'],
        detached: true,
      });
      const closed = once(child, 'close');
      let output = '';
      child.stdout.on('data', (chunk) => {
        output += chunk;
      });
      try {
        await waitUntil(() => output.includes('Expired invitation'), START_TIMEOUT_MS);
        await provideFixture(new DevServer(output));
      } finally {
        // Ctrl-C sends SIGINT to the whole process group.
        process.kill(-child.pid, 'SIGINT');
        await closed;
      }
    },
    { scope: 'worker', timeout: START_TIMEOUT_MS },
  ],
});
