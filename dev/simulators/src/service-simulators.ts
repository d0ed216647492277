import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { type MqttBrokerSimulator, startMqttBroker } from './mqtt-broker-simulator';
import { PushGatewaySimulator } from './push-gateway-simulator';
import { SmtpSimulator } from './smtp-simulator';

export interface ServiceSimulators {
  broker: MqttBrokerSimulator;
  smtp: SmtpSimulator;
  pushGateway: PushGatewaySimulator;
  /** API configuration for these simulators, with random secrets and a temporary data directory. */
  environment: Record<string, string> & Record<'DATA_DIRECTORY' | 'PLATFORM_API_KEY', string>;
  stopSimulators(): Promise<void>;
}

/** Starts a stand-in for every service that the API connects to. */
export async function startServiceSimulators(): Promise<ServiceSimulators> {
  const broker = await startMqttBroker();
  const smtp = await new SmtpSimulator().startServer();
  const pushGateway = await new PushGatewaySimulator().startServer();
  const dataDirectory = await mkdtemp(join(tmpdir(), 'casita-'));
  return {
    broker,
    smtp,
    pushGateway,
    environment: {
      PUBLIC_URL: 'https://casita.example',
      DATA_DIRECTORY: dataDirectory,
      SESSION_SECRET: randomBytes(32).toString('hex'),
      PLATFORM_API_KEY: randomBytes(32).toString('hex'),
      ENCRYPTION_KEY: randomBytes(32).toString('base64'),
      MQTT_URL: broker.url,
      SMTP_URL: smtp.url,
      MAIL_FROM: 'Casita <hello@casita.example>',
      PUSH_GATEWAY_URL: pushGateway.url,
      IOS_BUNDLE_ID: 'app.casita.resident',
      TRUST_PROXY: '0',
    },
    async stopSimulators() {
      await Promise.all([broker.stopServer(), smtp.stopServer(), pushGateway.stopServer()]);
      await rm(dataDirectory, { recursive: true, force: true });
    },
  };
}
