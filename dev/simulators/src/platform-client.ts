import {
  type DiscoveredDevice,
  deviceSchema,
  discoveredDeviceSchema,
  type InvitationRequest,
  type InvitationSummary,
  invitationSummarySchema,
  type PlatformUnit,
  platformUnitSchema,
} from '@casita/contracts';

/** The managing platform's side of the `/platform` API. */
export class PlatformClient {
  constructor(
    public apiUrl: string,
    private readonly apiKey: string,
  ) {}

  fetchResponse(method: string, path: string, body?: unknown): Promise<Response> {
    return fetch(`${this.apiUrl}/platform${path}`, {
      method,
      headers: { Authorization: `Bearer ${this.apiKey}`, 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
  }

  /** Throws unless the status is 2xx. */
  async sendRequest(method: string, path: string, body?: unknown): Promise<unknown> {
    const response = await this.fetchResponse(method, path, body);
    const text = await response.text();
    if (!response.ok)
      throw new Error(`${method} /platform${path} returned ${response.status}: ${text}`);
    return text ? JSON.parse(text) : undefined;
  }

  async getUnit(unitId: string): Promise<PlatformUnit> {
    return platformUnitSchema.parse(await this.sendRequest('GET', `/units/${unitId}`));
  }

  async listDiscoveredDevices(unitId: string): Promise<DiscoveredDevice[]> {
    return discoveredDeviceSchema
      .array()
      .parse(await this.sendRequest('GET', `/units/${unitId}/discovered-devices`));
  }

  /** Returns the device id. */
  async assignDevice(unitId: string, discoveryId: string, name: string): Promise<string> {
    return deviceSchema.parse(
      await this.sendRequest('POST', `/units/${unitId}/devices`, { discoveryId, name }),
    ).id;
  }

  async createInvitation(request: InvitationRequest): Promise<InvitationSummary> {
    return invitationSummarySchema.parse(await this.sendRequest('POST', '/invitations', request));
  }
}
