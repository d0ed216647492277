import { MINUTE_MS, SECOND_MS } from '@casita/contracts';
import { Inject, Injectable, type OnApplicationShutdown, type OnModuleInit } from '@nestjs/common';
import { OnEvent } from '@nestjs/event-emitter';
import pLimit from 'p-limit';
import type { Logger } from 'pino';
import { AppClock } from '../common/app-clock';
import { BackgroundTasks } from '../common/background-tasks';
import { LOGGER } from '../common/logging';
import { PushTokensService } from '../sessions/push-tokens.service';
import type { PushDeliveryRow } from './notifications.table';
import { PushGatewayClient } from './push-gateway-client';
import { PushEnqueuedEvent, PushOutbox, type PushQueue } from './push-outbox';
import { getTextPreferences, PushRecipients } from './push-recipients';
import { renderPushText } from './push-text';

const MAX_CONCURRENT_ALARM_REQUESTS = 256;
const MAX_CONCURRENT_UPDATE_REQUESTS = 64;
const MAX_ALARM_RETRY_DELAY_MS = 30 * SECOND_MS;
const MAX_UPDATE_RETRY_DELAY_MS = 5 * MINUTE_MS;

function getRetryDelay({ attemptCount, isAlarm }: PushDeliveryRow): number {
  return Math.min(
    SECOND_MS * 2 ** attemptCount,
    isAlarm ? MAX_ALARM_RETRY_DELAY_MS : MAX_UPDATE_RETRY_DELAY_MS,
  );
}

/** Sends the outbox. A queue has one request in flight, so a slow phone delays only itself. */
@Injectable()
export class PushDispatcher implements OnModuleInit, OnApplicationShutdown {
  private readonly activeQueueKeys = new Set<string>();
  private readonly limitAlarms = pLimit(MAX_CONCURRENT_ALARM_REQUESTS);
  private readonly limitUpdates = pLimit(MAX_CONCURRENT_UPDATE_REQUESTS);
  private readonly tasks: BackgroundTasks;
  private isStopped = false;

  constructor(
    private readonly clock: AppClock,
    private readonly outbox: PushOutbox,
    private readonly recipients: PushRecipients,
    private readonly gateway: PushGatewayClient,
    private readonly pushTokens: PushTokensService,
    @Inject(LOGGER) private readonly logger: Logger,
  ) {
    this.tasks = new BackgroundTasks(logger, 'Push queue failed');
  }

  onModuleInit(): void {
    this.startDueQueues();
    this.clock.setInterval(() => this.startDueQueues(), SECOND_MS);
  }

  onApplicationShutdown(): Promise<void> {
    this.isStopped = true;
    return this.tasks.drainTasks();
  }

  @OnEvent(PushEnqueuedEvent.name)
  startQueue({ queue }: PushEnqueuedEvent): void {
    this.tasks.trackTask(this.drainQueue(queue));
  }

  private startDueQueues(): void {
    for (const queue of this.outbox.listDueQueues()) this.startQueue({ queue });
  }

  private async drainQueue(queue: PushQueue): Promise<void> {
    const queueKey = `${queue.sessionId} ${queue.isAlarm}`;
    if (this.activeQueueKeys.has(queueKey)) return;

    const limitConcurrency = queue.isAlarm ? this.limitAlarms : this.limitUpdates;
    this.activeQueueKeys.add(queueKey);
    try {
      do {
        await limitConcurrency(() => this.sendNextDelivery(queue));
      } while (!this.isStopped && this.outbox.findDueDelivery(queue));
    } finally {
      this.activeQueueKeys.delete(queueKey);
    }
  }

  private async sendNextDelivery(queue: PushQueue): Promise<void> {
    const delivery = this.isStopped ? undefined : this.outbox.findDueDelivery(queue);
    if (!delivery) return;

    const startedAt = this.clock.now();
    const recipient = this.recipients.findBySession(queue.sessionId);
    if (!recipient || delivery.expiresAt < startedAt) {
      this.logger.error({ deliveryId: delivery.sequence }, 'Push expired without being delivered');
      await this.outbox.deleteDelivery(delivery);
      return;
    }

    const result = await this.gateway.sendPush(recipient.pushToken, {
      ...renderPushText(delivery, getTextPreferences(recipient), startedAt),
      id: String(delivery.sequence),
      target: delivery.target,
      isAlarm: delivery.isAlarm,
    });
    if (result.status === 'failed') {
      await this.outbox.scheduleRetry(delivery, startedAt + getRetryDelay(delivery));
      this.logger.warn(
        { deliveryId: delivery.sequence, reason: result.reason },
        'Push attempt failed',
      );
    } else if (result.status === 'unregistered') {
      // This also deletes the phone's deliveries, unless it has registered a new token meanwhile.
      this.pushTokens.deleteToken(recipient.pushToken.token);
    } else {
      await this.outbox.deleteDelivery(delivery);
    }
  }
}
