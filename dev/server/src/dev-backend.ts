import { createApp, parseConfig } from '@casita/api';
import type { Clock, InvitationRequest } from '@casita/contracts';
import {
  LOOPBACK_HOST,
  PlatformClient,
  SampleUnit,
  type ServiceSimulators,
  startServiceSimulators,
  TcpProxy,
} from '@casita/simulators';
import { PhoneLinkServer } from './phone-link-server';

export interface DevBackendOptions {
  clock: Clock;
  /** The interface on which the phone-facing ports listen. */
  host: string;
  publicUrl: string;
  apiPort: number;
  /** The dev entry reaches the API through a proxy on this port, so that its network can be cut. */
  phoneNetworkPort: number;
  phoneLinkPort: number;
}

/** The real API with a simulator for everything around it. */
export class DevBackend {
  readonly units = new Map<string, SampleUnit>();
  readonly phoneLink = new PhoneLinkServer(() =>
    [...this.units.values()].flatMap(({ hub }) => hub.devices),
  );
  readonly phoneNetwork: TcpProxy;
  readonly platform: PlatformClient;
  private api: Awaited<ReturnType<typeof createApp>> | undefined;

  constructor(
    private readonly options: DevBackendOptions,
    readonly simulators: ServiceSimulators,
  ) {
    this.phoneNetwork = new TcpProxy(options.apiPort);
    this.platform = new PlatformClient(
      `http://${LOOPBACK_HOST}:${options.apiPort}`,
      simulators.environment.PLATFORM_API_KEY,
    );
    simulators.pushGateway.on('delivered', ({ tokens: [token], title, message, data }) => {
      this.phoneLink.broadcastEvent({
        type: 'push',
        push: { token, title, message, target: data.body },
      });
    });
  }

  async startApi(): Promise<void> {
    const { clock, host, apiPort, publicUrl } = this.options;
    this.api = await createApp(
      parseConfig({ ...this.simulators.environment, PUBLIC_URL: publicUrl, LOG_LEVEL: 'warn' }),
      clock,
    );
    // Only the browser preview needs CORS.
    this.api.enableCors();
    await this.api.listen(apiPort, host);
  }

  async stopApi(): Promise<void> {
    await this.api?.close();
  }

  async createUnit(unitId: string, label?: string, timezone?: string): Promise<SampleUnit> {
    const unit = new SampleUnit(this.platform, {
      unitId,
      brokerUrl: this.simulators.broker.url,
      clock: this.options.clock,
    });
    this.units.set(unitId, unit);
    return unit.provisionUnit(label, timezone);
  }

  getUnit(unitId: string): SampleUnit {
    const unit = this.units.get(unitId);
    if (!unit) throw new Error(`unitId ${unitId} has no simulated hub`);
    return unit;
  }

  /** Returns the invitation's id, and its code as read from the mailbox. */
  async inviteResident(
    request: InvitationRequest,
  ): Promise<{ id: string; code: string | undefined }> {
    const { id } = await this.platform.createInvitation(request);
    return { id, code: this.simulators.smtp.listMails(request.email).at(-1)?.code };
  }

  async stopBackend(): Promise<void> {
    this.phoneLink.stopServer();
    await this.phoneNetwork.stopProxy();
    await this.stopApi();
    await Promise.all([...this.units.values()].map(({ hub }) => hub.disconnectHub()));
    await this.simulators.stopSimulators();
  }
}

export async function startDevBackend(options: DevBackendOptions): Promise<DevBackend> {
  const backend = new DevBackend(options, await startServiceSimulators());
  await backend.startApi();
  await backend.phoneNetwork.startProxy(options.phoneNetworkPort, options.host);
  await backend.phoneLink.startServer(options.phoneLinkPort, options.host);
  return backend;
}
