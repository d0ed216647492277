import type { PushTarget } from '@casita/contracts';
import { Injectable } from '@nestjs/common';
import { and, eq, sql } from 'drizzle-orm';
import { AppClock } from '../common/app-clock';
import { Database } from '../database/database';
import type { NotificationContent } from './notification-content';
import { type HealthIncident, healthIncidents } from './notifications.table';
import { PushOutbox } from './push-outbox';
import { PushRecipients } from './push-recipients';

function getCollapseKey({ type, unitId, hardwareId }: HealthIncident): string {
  return `${type} ${unitId} ${hardwareId}`;
}

/** Stores open incidents, so that each notifies once, also across restarts. */
@Injectable()
export class HealthIncidentsService {
  private readonly statements;

  constructor(
    private readonly database: Database,
    private readonly clock: AppClock,
    private readonly recipients: PushRecipients,
    private readonly outbox: PushOutbox,
  ) {
    const isIncident = and(
      eq(healthIncidents.type, sql.placeholder('type')),
      eq(healthIncidents.unitId, sql.placeholder('unitId')),
      eq(healthIncidents.hardwareId, sql.placeholder('hardwareId')),
    );
    this.statements = {
      selectIncident: database.orm.select().from(healthIncidents).where(isIncident).prepare(),
      deleteIncident: database.orm.delete(healthIncidents).where(isIncident).prepare(),
    };
  }

  listIncidents(type: HealthIncident['type']): HealthIncident[] {
    return this.database.orm
      .select()
      .from(healthIncidents)
      .where(eq(healthIncidents.type, type))
      .all();
  }

  /** Does nothing when the incident is already open, or while the unit has no phone to notify. */
  openIncident(incident: HealthIncident, content: NotificationContent, target: PushTarget): void {
    if (this.statements.selectIncident.get(incident)) return;
    if (this.recipients.listMovedIn(incident.unitId, this.clock.now()).length === 0) return;

    this.database.runTransaction(() => {
      this.database.orm.insert(healthIncidents).values(incident).run();
      this.notifyUnit(incident, content, target);
    });
  }

  /** Does nothing when the incident is not open. */
  closeIncident(incident: HealthIncident, recoveryContent?: NotificationContent): void {
    if (!this.statements.selectIncident.get(incident)) return;
    this.database.runTransaction(() => {
      this.statements.deleteIncident.run(incident);
      if (recoveryContent) this.notifyUnit(incident, recoveryContent, {});
      else this.outbox.cancelNotification(getCollapseKey(incident));
    });
  }

  /** Replaces any undelivered notification of `incident`, which would arrive out of order. */
  private notifyUnit(
    incident: HealthIncident,
    content: NotificationContent,
    target: PushTarget,
  ): void {
    const now = this.clock.now();
    const collapseKey = getCollapseKey(incident);
    this.outbox.cancelNotification(collapseKey);
    this.outbox.enqueueNotification(this.recipients.listMovedIn(incident.unitId, now), {
      collapseKey,
      content,
      target,
      occurredAt: now,
    });
  }
}
