import { DAY_MS } from '@casita/contracts';
import { Injectable } from '@nestjs/common';
import { and, asc, eq, lte, sql } from 'drizzle-orm';
import { AppClock } from '../common/app-clock';
import { DomainEvents } from '../common/domain-events';
import { bindColumn } from '../database/bind-column';
import { Database } from '../database/database';
import { isAlarm, type Notification } from './notification-content';
import { type PushDeliveryRow, pushDeliveries } from './notifications.table';
import type { PushRecipient } from './push-recipients';

const DELIVERY_LIFETIME_MS = DAY_MS;

/** Each phone has one queue for alarms and one for everything else. */
export type PushQueue = Pick<PushDeliveryRow, 'sessionId' | 'isAlarm'>;

export class PushEnqueuedEvent {
  constructor(readonly queue: PushQueue) {}
}

/** Stores notifications until they are delivered. */
@Injectable()
export class PushOutbox {
  private readonly statements;

  constructor(
    private readonly database: Database,
    private readonly clock: AppClock,
    private readonly events: DomainEvents,
  ) {
    const { orm } = database;
    const isDue = lte(pushDeliveries.nextAttemptAt, sql.placeholder('now'));
    this.statements = {
      insertDelivery: orm
        .insert(pushDeliveries)
        .values({
          sessionId: sql.placeholder('sessionId'),
          content: sql.placeholder('content'),
          target: sql.placeholder('target'),
          collapseKey: sql.placeholder('collapseKey'),
          isAlarm: sql.placeholder('isAlarm'),
          occurredAt: sql.placeholder('occurredAt'),
          nextAttemptAt: sql.placeholder('nextAttemptAt'),
          expiresAt: sql.placeholder('expiresAt'),
        })
        .onConflictDoNothing()
        .prepare(),
      selectDueDeliveries: orm
        .select()
        .from(pushDeliveries)
        .where(
          and(
            eq(pushDeliveries.sessionId, bindColumn(pushDeliveries.sessionId)),
            eq(pushDeliveries.isAlarm, bindColumn(pushDeliveries.isAlarm)),
            isDue,
          ),
        )
        .orderBy(asc(pushDeliveries.sequence))
        .prepare(),
      selectDueQueues: orm
        .selectDistinct({ sessionId: pushDeliveries.sessionId, isAlarm: pushDeliveries.isAlarm })
        .from(pushDeliveries)
        .where(isDue)
        .prepare(),
      deleteDelivery: orm
        .delete(pushDeliveries)
        .where(eq(pushDeliveries.sequence, sql.placeholder('sequence')))
        .prepare(),
      deleteByCollapseKey: orm
        .delete(pushDeliveries)
        .where(eq(pushDeliveries.collapseKey, sql.placeholder('collapseKey')))
        .prepare(),
    };
  }

  enqueueNotification(recipients: PushRecipient[], notification: Notification): void {
    const now = this.clock.now();
    for (const { pushToken } of recipients) {
      const queue = { sessionId: pushToken.sessionId, isAlarm: isAlarm(notification.content) };
      this.statements.insertDelivery.run({
        ...notification,
        ...queue,
        collapseKey: notification.collapseKey ?? null,
        nextAttemptAt: now,
        expiresAt: now + DELIVERY_LIFETIME_MS,
      });
      this.events.emitAfterCommit(new PushEnqueuedEvent(queue));
    }
  }

  cancelNotification(collapseKey: string): void {
    this.statements.deleteByCollapseKey.run({ collapseKey });
  }

  listDueQueues(): PushQueue[] {
    return this.statements.selectDueQueues.all({ now: this.clock.now() });
  }

  findDueDelivery(queue: PushQueue): PushDeliveryRow | undefined {
    return this.statements.selectDueDeliveries.get({ ...queue, now: this.clock.now() });
  }

  async deleteDelivery({ sequence }: PushDeliveryRow): Promise<void> {
    await this.database.scheduleTransaction(() => this.statements.deleteDelivery.run({ sequence }));
  }

  async scheduleRetry(delivery: PushDeliveryRow, nextAttemptAt: number): Promise<void> {
    await this.database.scheduleTransaction(() =>
      this.database.orm
        .update(pushDeliveries)
        .set({ attemptCount: delivery.attemptCount + 1, nextAttemptAt })
        .where(eq(pushDeliveries.sequence, delivery.sequence))
        .run(),
    );
  }
}
