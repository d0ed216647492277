import { once } from 'node:events';
import { createServer } from 'node:net';
import { Aedes } from 'aedes';
import { LOOPBACK_HOST, startListening } from './listen';

export interface MqttBrokerSimulator {
  port: number;
  url: string;
  stopServer(): Promise<void>;
}

export async function startMqttBroker(): Promise<MqttBrokerSimulator> {
  const broker = await Aedes.createBroker();
  const server = createServer({ noDelay: true }, (socket) => broker.handle(socket));
  const port = await startListening(server);
  return {
    port,
    url: `mqtt://${LOOPBACK_HOST}:${port}`,
    async stopServer() {
      broker.close();
      await once(server.close(), 'close');
    },
  };
}
