import http from 'node:http';
import https from 'node:https';
import { text } from 'node:stream/consumers';
import type { PushChannel, PushTarget } from '@casita/contracts';
import { Injectable } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { z } from 'zod';
import { AppClock } from '../common/app-clock';
import type { AppConfig } from '../config/app-config';
import type { PushTokenRow } from '../sessions/sessions.table';
import type { PushText } from './push-translations';

const REQUEST_TIMEOUT_MS = 10_000;
const GorushPlatform = { ios: 1, android: 2 };
// BadDeviceToken is absent on purpose: it also means that gorush uses the wrong APNs environment.
const UNREGISTERED_ERROR_PATTERN = /Unregistered|NotRegistered|Requested entity was not found/i;

const gatewayResponseSchema = z.object({
  counts: z.number(),
  logs: z.array(z.object({ type: z.string().optional(), error: z.string().default('') })).nullish(),
});

interface PushMessage extends PushText {
  id: string;
  target: PushTarget;
  isAlarm: boolean;
}

type PushResult = { status: 'delivered' | 'unregistered' } | { status: 'failed'; reason: string };

function createIosFields(
  { isAlarm }: PushMessage,
  recipient: PushTokenRow,
  bundleId: string,
): object {
  const fields = { topic: bundleId, push_type: 'alert', priority: 'high', sound: 'default' };
  if (!isAlarm) return fields;
  if (!recipient.allowsCriticalAlerts) return { ...fields, interruption_level: 'time-sensitive' };
  return {
    ...fields,
    interruption_level: 'critical',
    sound: { critical: 1, name: 'default', volume: 1 },
  };
}

// No `topic`: on Android, gorush would also broadcast to the FCM topic of that name.
function createAndroidFields({ isAlarm }: PushMessage): object {
  const channel: PushChannel = isAlarm ? 'alarms' : 'updates';
  return { android: { priority: 'high', notification: { channel_id: channel, sound: 'default' } } };
}

/** gorush answers 200 even when it did not deliver, so the body decides. */
function interpretResponse({ counts, logs }: z.infer<typeof gatewayResponseSchema>): PushResult {
  const failure = logs?.find((entry) => entry.type !== 'succeeded-push');
  if (failure && UNREGISTERED_ERROR_PATTERN.test(failure.error)) return { status: 'unregistered' };
  if (failure) return { status: 'failed', reason: failure.error };
  if (counts < 1)
    return { status: 'failed', reason: 'counts is 0; the platform may be disabled in gorush' };
  return { status: 'delivered' };
}

@Injectable()
export class PushGatewayClient {
  constructor(
    private readonly config: ConfigService<AppConfig, true>,
    private readonly clock: AppClock,
  ) {}

  /** Sends one notification per request, because a synchronous gorush waits for its slowest one. */
  async sendPush(recipient: PushTokenRow, message: PushMessage): Promise<PushResult> {
    const notification = {
      notif_id: message.id,
      platform: GorushPlatform[recipient.platform],
      tokens: [recipient.token],
      title: message.title,
      message: message.message,
      data: { body: message.target },
      ...(recipient.platform === 'ios'
        ? createIosFields(message, recipient, this.config.get('IOS_BUNDLE_ID'))
        : createAndroidFields(message)),
    };
    try {
      return interpretResponse(
        gatewayResponseSchema.parse(await this.postJson({ notifications: [notification] })),
      );
    } catch (error) {
      return { status: 'failed', reason: String(error) };
    }
  }

  // node:http takes a fraction of the CPU time of fetch, which matters in a burst of pushes.
  private async postJson(body: object): Promise<unknown> {
    const url = new URL(`${this.config.get('PUSH_GATEWAY_URL')}/api/push`);
    const bearerToken = this.config.get<string | undefined>('PUSH_GATEWAY_TOKEN');
    const request = (url.protocol === 'https:' ? https : http).request(url, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        ...(bearerToken && { Authorization: `Bearer ${bearerToken}` }),
      },
    });
    const cancelTimeout = this.clock.setTimeout(
      () => request.destroy(new Error(`No response within ${REQUEST_TIMEOUT_MS} ms`)),
      REQUEST_TIMEOUT_MS,
    );
    try {
      const response = await new Promise<http.IncomingMessage>((resolve, reject) => {
        request.on('response', resolve).on('error', reject).end(JSON.stringify(body));
      });
      const responseText = await text(response);
      if (response.statusCode !== 200)
        throw new Error(`status must be 200, received ${response.statusCode}`);
      return JSON.parse(responseText);
    } finally {
      cancelTimeout();
    }
  }
}
