import { type ChildProcess, spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { MINUTE_MS } from '@casita/contracts';
import { waitUntil } from '@casita/simulators';

const DEV_ENTRY_DIRECTORY = join(import.meta.dirname, '../../mobile');

interface MetroOptions {
  metroPort: number;
  phoneNetworkPort: number;
  phoneLinkPort: number;
}

export function startMetro({
  metroPort,
  phoneNetworkPort,
  phoneLinkPort,
}: MetroOptions): ChildProcess {
  const expoCliPath = createRequire(join(DEV_ENTRY_DIRECTORY, 'package.json')).resolve(
    'expo/bin/cli',
  );
  return spawn(process.execPath, [expoCliPath, 'start', '--port', String(metroPort)], {
    cwd: DEV_ENTRY_DIRECTORY,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_PUBLIC_PHONE_NETWORK_PORT: String(phoneNetworkPort),
      EXPO_PUBLIC_PHONE_LINK_PORT: String(phoneLinkPort),
    },
  });
}

export async function waitForMetro(metroPort: number): Promise<void> {
  await waitUntil(
    () => fetch(`http://localhost:${metroPort}/status`).catch(() => undefined),
    2 * MINUTE_MS,
  );
}
