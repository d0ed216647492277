import { getErrorCode, HttpClient, parseJson, requestSignOut } from '@casita/client';
import { z } from 'zod';
import type { Services } from '../services/services';
import { SerialQueue } from './serial-queue';

const STORAGE_KEY = 'pending-sign-outs';
const ALREADY_ENDED_CODES = ['unauthorized', 'unit_assignment_ended'];

/** Keeps the token of an ended session until the server confirms, so that its pushes stop. */
export class PendingSignOuts {
  private readonly writeQueue = new SerialQueue();

  constructor(private readonly services: Services) {}

  addToken(token: string): Promise<void> {
    return this.updateTokens((tokens) => [...tokens, token]);
  }

  /** Never rejects. A token that cannot be read or sent remains for the next call. */
  async sendSignOuts(): Promise<void> {
    const tokens = await this.readTokens().catch(() => []);
    await Promise.allSettled(tokens.map((token) => this.sendSignOut(token)));
  }

  private async sendSignOut(token: string): Promise<void> {
    try {
      await requestSignOut(new HttpClient({ ...this.services, token }));
    } catch (error) {
      if (!ALREADY_ENDED_CODES.includes(getErrorCode(error))) throw error;
    }
    await this.updateTokens((tokens) => tokens.filter((candidate) => candidate !== token));
  }

  private async readTokens(): Promise<string[]> {
    return (
      parseJson(z.string().array(), await this.services.secureStorage.getItem(STORAGE_KEY)) ?? []
    );
  }

  private updateTokens(getNextTokens: (tokens: string[]) => string[]): Promise<void> {
    return this.writeQueue.runTask(async () => {
      const tokens = getNextTokens(await this.readTokens());
      if (tokens.length === 0) await this.services.secureStorage.removeItem(STORAGE_KEY);
      else await this.services.secureStorage.setItem(STORAGE_KEY, JSON.stringify(tokens));
    });
  }
}
