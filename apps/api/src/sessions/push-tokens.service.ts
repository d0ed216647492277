import { isDeepStrictEqual } from 'node:util';
import { type PushTokenRequest, resolveLanguage } from '@casita/contracts';
import { Injectable } from '@nestjs/common';
import { and, eq, inArray, ne, sql } from 'drizzle-orm';
import type { ActiveSession } from '../common/route-decorators';
import { Database } from '../database/database';
import { ResidentsService } from '../residents/residents.service';
import { type PushTokenRow, pushTokens, sessions } from './sessions.table';

@Injectable()
export class PushTokensService {
  private readonly selectTokenStatement;

  constructor(
    private readonly database: Database,
    private readonly residents: ResidentsService,
  ) {
    this.selectTokenStatement = database.orm
      .select()
      .from(pushTokens)
      .where(eq(pushTokens.sessionId, sql.placeholder('sessionId')))
      .prepare();
  }

  findToken(sessionId: string): PushTokenRow | undefined {
    return this.selectTokenStatement.get({ sessionId });
  }

  /** A token belongs to one session, so registering it removes it from any other. */
  registerToken({ sessionId, residentId }: ActiveSession, request: PushTokenRequest): void {
    const row = {
      ...request,
      sessionId,
      allowsCriticalAlerts: request.allowsCriticalAlerts ?? false,
    };
    // Every phone registers again on each reconnection.
    if (isDeepStrictEqual(this.findToken(sessionId), row)) return;

    const { orm } = this.database;
    this.database.runTransaction(() => {
      orm
        .delete(pushTokens)
        .where(and(eq(pushTokens.token, request.token), ne(pushTokens.sessionId, sessionId)))
        .run();
      orm
        .insert(pushTokens)
        .values(row)
        .onConflictDoUpdate({ target: pushTokens.sessionId, set: row })
        .run();
      this.residents.setSystemLanguage(
        residentId,
        resolveLanguage('system', request.systemLanguage),
      );
    });
  }

  deleteToken(token: string): void {
    this.database.orm.delete(pushTokens).where(eq(pushTokens.token, token)).run();
  }

  deleteResidentTokens(residentId: string): void {
    const { orm } = this.database;
    const sessionIds = orm
      .select({ id: sessions.id })
      .from(sessions)
      .where(eq(sessions.residentId, residentId));
    orm.delete(pushTokens).where(inArray(pushTokens.sessionId, sessionIds)).run();
  }
}
