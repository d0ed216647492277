import { execFileSync } from 'node:child_process';
import { copyFileSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { userInfo } from 'node:os';
import { join } from 'node:path';
import { findFreePort, LOOPBACK_HOST } from '@casita/simulators';
import { generate as generateCertificate } from 'selfsigned';
import { REPOSITORY_DIRECTORY, ServerProcess } from './server-process';

const MQTT_PASSWORD = 'test-password';
const API_USERNAME = 'casita.api';

export function createMqttUrl(username: string, port: number, scheme = 'mqtt') {
  return `${scheme}://${username}:${MQTT_PASSWORD}@${LOOPBACK_HOST}:${port}`;
}

/** Runs the configuration in `deploy/<role>`, with only paths, ports and placeholders replaced. */
async function startMosquitto(
  role: 'broker' | 'hub',
  directory: string,
  usernames: string[],
  replacements: Record<string, string>,
) {
  const sourceDirectory = join(REPOSITORY_DIRECTORY, 'deploy', role);
  const port = await findFreePort();
  let config = readFileSync(join(sourceDirectory, 'mosquitto.conf'), 'utf8')
    .replace(/ (\/mosquitto\/\w+|\/etc\/mosquitto|\/var\/lib\/mosquitto)\//g, ` ${directory}/`)
    .replace('listener 1883', `listener ${port} ${LOOPBACK_HOST}`);
  for (const [placeholder, value] of Object.entries(replacements))
    config = config.replaceAll(placeholder, value);

  const configPath = join(directory, 'mosquitto.conf');
  const passwordPath = join(directory, 'passwords');
  writeFileSync(configPath, `user ${userInfo().username}\n${config}`);
  copyFileSync(join(sourceDirectory, 'acl'), join(directory, 'acl'));
  writeFileSync(
    passwordPath,
    usernames.map((username) => `${username}:${MQTT_PASSWORD}\n`).join(''),
    { mode: 0o600 },
  );
  execFileSync('mosquitto_passwd', ['-U', passwordPath]);
  return new ServerProcess(['mosquitto', '-c', configPath], port).startProcess();
}

export async function startCentralBroker(parentDirectory: string, usernames: string[]) {
  const directory = join(parentDirectory, 'broker');
  const certificatePath = join(directory, 'fullchain.pem');
  const certificate = await generateCertificate([{ name: 'commonName', value: LOOPBACK_HOST }], {
    algorithm: 'sha256',
    extensions: [
      { name: 'basicConstraints', cA: true },
      { name: 'subjectAltName', altNames: [{ type: 7, ip: LOOPBACK_HOST }] },
    ],
  });
  mkdirSync(directory);
  writeFileSync(certificatePath, certificate.cert);
  writeFileSync(join(directory, 'privkey.pem'), certificate.private);

  const tlsPort = await findFreePort();
  const server = await startMosquitto('broker', directory, [API_USERNAME, ...usernames], {
    'listener 8883': `listener ${tlsPort} ${LOOPBACK_HOST}`,
  });
  return {
    server,
    directory,
    tlsPort,
    certificatePath,
    apiUrl: createMqttUrl(API_USERNAME, server.port),
  };
}

export function startHubBroker(
  parentDirectory: string,
  unitId: string,
  centralPort: number,
  certificatePath: string,
) {
  const directory = join(parentDirectory, unitId);
  mkdirSync(directory);
  return startMosquitto('hub', directory, ['zigbee2mqtt', 'nuki', 'bridge'], {
    UNIT_ID: unitId,
    HUB_PASSWORD: MQTT_PASSWORD,
    'casita.example.com:8883': `${LOOPBACK_HOST}:${centralPort}`,
    '/etc/ssl/certs/ca-certificates.crt': certificatePath,
  });
}
