import { createServer } from 'node:http';
import { networkInterfaces } from 'node:os';
import { systemClock } from '@casita/contracts';
import { startListening } from '@casita/simulators';
import { createConsoleApp } from './console-app';
import { startDevBackend } from './dev-backend';
import { startMetro, waitForMetro } from './metro';
import { seedBackend } from './seed';

const apiPort = Number(process.env.CASITA_DEV_PORT ?? 4000);
const ports = {
  apiPort,
  consolePort: apiPort + 1,
  phoneNetworkPort: apiPort + 2,
  phoneLinkPort: apiPort + 3,
  metroPort: Number(process.env.CASITA_METRO_PORT ?? 8081),
};
const lanHost =
  Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address ?? 'localhost';
const publicUrl = `http://${lanHost}:${apiPort}`;

const backend = await startDevBackend({ ...ports, clock: systemClock, host: '0.0.0.0', publicUrl });
const testLogins = await seedBackend(backend);
await startListening(createServer(createConsoleApp(backend)), ports.consolePort);

const metro = startMetro(ports);
metro.once('exit', async (exitCode) => {
  await backend.stopBackend();
  process.exit(exitCode ?? 0);
});
process.on('SIGINT', () => metro.kill());
process.on('SIGTERM', () => metro.kill());
process.on('exit', () => metro.kill());
await waitForMetro(ports.metroPort);

console.log(`
Casita is running. Press Ctrl-C to stop; all data is then deleted.

  App, browser preview  http://localhost:${ports.metroPort}
  App, in Expo Go       exp://${lanHost}:${ports.metroPort}
  Property console      http://localhost:${ports.consolePort}
  API                   ${publicUrl}

Test logins. Tap "I have an invitation", enter the code, then the address:

${testLogins.map(({ description, email, code }) => `  ${description.padEnd(22)}${code}  ${email}`).join('\n')}
`);
