import { createServer } from 'node:http';
import { getAdvertisedName } from '@casita/nuki';
import { type SimulatedDevice, SimulatedNukiLock, startListening } from '@casita/simulators';
import {
  PHONE_BLUETOOTH_PATH,
  type PhoneConditions,
  type PhoneEvent,
} from '@casita/simulators/phone-protocol';
import { type WebSocket, WebSocketServer } from 'ws';

/** Connects the app's fake services to the simulators: pushes, phone conditions and Bluetooth. */
export class PhoneLinkServer {
  port = 0;
  readonly conditionChanges: Partial<PhoneConditions> = {};
  private readonly httpServer = createServer();
  private readonly socketServer = new WebSocketServer({ noServer: true });
  private readonly eventSockets = new Set<WebSocket>();

  constructor(private readonly listDevices: () => SimulatedDevice[]) {}

  get bluetoothConnectionCount(): number {
    return this.socketServer.clients.size - this.eventSockets.size;
  }

  async startServer(port: number, host: string): Promise<void> {
    this.httpServer.on('upgrade', (request, stream, head) => {
      const { pathname, searchParams } = new URL(request.url ?? '', 'ws://localhost');
      this.socketServer.handleUpgrade(request, stream, head, (socket) => {
        socket.on('error', () => socket.terminate());
        if (pathname === PHONE_BLUETOOTH_PATH)
          this.acceptBluetoothSocket(socket, searchParams.get('name'));
        else this.acceptEventSocket(socket);
      });
    });
    this.port = await startListening(this.httpServer, port, host);
  }

  broadcastEvent(event: PhoneEvent): void {
    if (event.type === 'conditions') Object.assign(this.conditionChanges, event.changes);
    for (const socket of this.eventSockets) socket.send(JSON.stringify(event));
  }

  stopServer(): void {
    for (const socket of this.socketServer.clients) socket.terminate();
    this.httpServer.close();
  }

  private acceptEventSocket(socket: WebSocket): void {
    this.eventSockets.add(socket);
    socket.on('close', () => this.eventSockets.delete(socket));
    this.broadcastEvent({ type: 'conditions', changes: this.conditionChanges });
  }

  private acceptBluetoothSocket(socket: WebSocket, localName: string | null): void {
    const lock = this.listDevices()
      .filter((device) => device instanceof SimulatedNukiLock)
      .find(({ hardwareId }) => getAdvertisedName(hardwareId) === localName);
    if (!lock) {
      socket.close();
      return;
    }
    const session = lock.openBluetoothSession((fragment) => socket.send(fragment));
    socket.on('message', (frame: Buffer) => session.receiveFrame(new Uint8Array(frame)));
  }
}
