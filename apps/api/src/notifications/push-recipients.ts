import { resolveLanguage } from '@casita/contracts';
import { Injectable } from '@nestjs/common';
import { eq, type SQL, sql } from 'drizzle-orm';
import { Database } from '../database/database';
import { type ResidentRow, residents } from '../residents/residents.table';
import { type PushTokenRow, pushTokens, sessions } from '../sessions/sessions.table';
import { units } from '../units/units.table';
import type { TextPreferences } from './push-text';

/** A signed-in phone that has registered a push token. */
export interface PushRecipient {
  pushToken: PushTokenRow;
  resident: ResidentRow;
  timezone: string;
}

export function getTextPreferences({
  pushToken,
  resident,
  timezone,
}: PushRecipient): TextPreferences {
  const language = resolveLanguage(resident.locale, pushToken.systemLanguage);
  return { language, timezone, tempUnit: resident.tempUnit };
}

@Injectable()
export class PushRecipients {
  private readonly statements;

  constructor({ orm }: Database) {
    const prepareSelect = (filter: SQL) =>
      orm
        .select({ pushToken: pushTokens, resident: residents, timezone: units.timezone })
        .from(pushTokens)
        .innerJoin(sessions, eq(sessions.id, pushTokens.sessionId))
        .innerJoin(residents, eq(residents.id, sessions.residentId))
        .innerJoin(units, eq(units.id, residents.unitId))
        .where(filter)
        .prepare();
    this.statements = {
      selectByUnit: prepareSelect(eq(residents.unitId, sql.placeholder('unitId'))),
      selectBySession: prepareSelect(eq(pushTokens.sessionId, sql.placeholder('sessionId'))),
    };
  }

  findBySession(sessionId: string): PushRecipient | undefined {
    return this.statements.selectBySession.get({ sessionId });
  }

  listByUnit(unitId: string): PushRecipient[] {
    return this.statements.selectByUnit.all({ unitId });
  }

  /** Lists the phones of the unit's residents who had moved in at `epochMs`. */
  listMovedIn(unitId: string, epochMs: number): PushRecipient[] {
    return this.listByUnit(unitId).filter(({ resident }) => resident.moveInAt <= epochMs);
  }
}
