import { randomUUID } from 'node:crypto';
import {
  DEFAULT_DISPLAY_PREFERENCES,
  type PreferencesRequest,
  type Resident,
  toIsoString,
} from '@casita/contracts';
import { Injectable } from '@nestjs/common';
import { and, asc, eq, isNull, sql } from 'drizzle-orm';
import { requireFound } from '../common/api-error';
import { AppClock } from '../common/app-clock';
import { DomainEvents } from '../common/domain-events';
import type { ResidentScope } from '../common/route-decorators';
import { Database } from '../database/database';
import { PreferencesChangedEvent, ResidentMovedOutEvent } from './residents.events';
import { type ResidentRow, residents } from './residents.table';

type NewResident = Pick<
  ResidentRow,
  'unitId' | 'email' | 'displayName' | 'systemLanguage' | 'moveInAt'
>;

const isCurrent = isNull(residents.movedOutAt);

export function toResident(row: ResidentRow): Resident {
  return {
    id: row.id,
    // Casita is its own sign-in service, so the two ids are equal.
    authUserId: row.id,
    email: row.email,
    displayName: row.displayName,
    unitId: row.unitId,
    locale: row.locale,
    theme: row.theme,
    tempUnit: row.tempUnit,
    notifications: { contact: row.notifyContact, flood: row.notifyFlood, smoke: true, co: true },
    moveInAt: toIsoString(row.moveInAt),
    createdAt: toIsoString(row.createdAt),
  };
}

export function toResidentScope(resident: ResidentRow): ResidentScope {
  return { residentId: resident.id, unitId: resident.unitId };
}

/** Every query excludes residents who have moved out. */
@Injectable()
export class ResidentsService {
  private readonly selectResidentStatement;

  constructor(
    private readonly database: Database,
    private readonly clock: AppClock,
    private readonly events: DomainEvents,
  ) {
    this.selectResidentStatement = database.orm
      .select()
      .from(residents)
      .where(and(eq(residents.id, sql.placeholder('residentId')), isCurrent))
      .prepare();
  }

  getResident(residentId: string): ResidentRow {
    return requireFound(this.selectResidentStatement.get({ residentId }), 'resident', residentId);
  }

  listResidents(unitId: string): ResidentRow[] {
    return this.database.orm
      .select()
      .from(residents)
      .where(and(eq(residents.unitId, unitId), isCurrent))
      .all();
  }

  /** During a transfer between units, returns the tenancy that started most recently. */
  findResidentByEmail(email: string): ResidentRow | undefined {
    const tenancies = this.database.orm
      .select()
      .from(residents)
      .where(and(eq(residents.email, email), isCurrent))
      .orderBy(asc(residents.moveInAt))
      .all();
    return tenancies.findLast(({ moveInAt }) => moveInAt <= this.clock.now()) ?? tenancies[0];
  }

  findUnitResident(unitId: string, email: string): ResidentRow | undefined {
    return this.listResidents(unitId).find((resident) => resident.email === email);
  }

  getOrCreateResident(resident: NewResident): ResidentRow {
    const existing = this.findUnitResident(resident.unitId, resident.email);
    if (existing) return existing;

    return this.database.orm
      .insert(residents)
      .values({
        ...DEFAULT_DISPLAY_PREFERENCES,
        ...resident,
        id: randomUUID(),
        createdAt: this.clock.now(),
      })
      .returning()
      .get();
  }

  updatePreferences(scope: ResidentScope, request: PreferencesRequest): ResidentRow {
    const resident = this.getResident(scope.residentId);
    const preferences = {
      locale: request.locale ?? resident.locale,
      theme: request.theme ?? resident.theme,
      tempUnit: request.tempUnit ?? resident.tempUnit,
      notifyContact: request.notifications?.contact ?? resident.notifyContact,
      notifyFlood: request.notifications?.flood ?? resident.notifyFlood,
    };
    this.updateResident(resident.id, preferences);
    this.events.emitAfterCommit(new PreferencesChangedEvent(scope));
    return { ...resident, ...preferences };
  }

  setSystemLanguage(residentId: string, systemLanguage: ResidentRow['systemLanguage']): void {
    if (this.getResident(residentId).systemLanguage !== systemLanguage) {
      this.updateResident(residentId, { systemLanguage });
    }
  }

  markMovedOut(resident: ResidentRow): void {
    this.updateResident(resident.id, { movedOutAt: this.clock.now() });
    this.events.emitAfterCommit(new ResidentMovedOutEvent(toResidentScope(resident)));
  }

  private updateResident(residentId: string, changes: Partial<ResidentRow>): void {
    this.database.orm.update(residents).set(changes).where(eq(residents.id, residentId)).run();
  }
}
