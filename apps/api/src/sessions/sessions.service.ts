import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS, type SessionSummary, toIsoString } from '@casita/contracts';
import { Injectable, type OnModuleDestroy, type OnModuleInit } from '@nestjs/common';
import { and, eq, lt, notExists, sql } from 'drizzle-orm';
import { ApiError, requireFound } from '../common/api-error';
import { AppClock, PRUNE_INTERVAL_MS } from '../common/app-clock';
import { DomainEvents } from '../common/domain-events';
import type { ActiveSession, ResidentScope } from '../common/route-decorators';
import { bindColumn } from '../database/bind-column';
import { Database } from '../database/database';
import { residents } from '../residents/residents.table';
import { SessionCreatedEvent, SessionEndedEvent } from './sessions.events';
import { pushTokens, sessions } from './sessions.table';

const IDLE_TIMEOUT_MS = 180 * DAY_MS;
const LAST_USED_RESOLUTION_MS = MINUTE_MS;
const LAST_USED_FLUSH_INTERVAL_MS = 5000;

@Injectable()
export class SessionsService implements OnModuleInit, OnModuleDestroy {
  private readonly statements;
  /** Written in one periodic transaction, so that a read request never waits for a disk sync. */
  private readonly unflushedLastUsedAt = new Map<string, number>();

  constructor(
    private readonly database: Database,
    private readonly clock: AppClock,
    private readonly events: DomainEvents,
  ) {
    const isSession = eq(sessions.id, sql.placeholder('sessionId'));
    this.statements = {
      selectSession: database.orm
        .select({
          sessionId: sessions.id,
          residentId: residents.id,
          unitId: residents.unitId,
          moveInAt: residents.moveInAt,
          movedOutAt: residents.movedOutAt,
          lastUsedAt: sessions.lastUsedAt,
          pushPlatform: pushTokens.platform,
        })
        .from(sessions)
        .innerJoin(residents, eq(residents.id, sessions.residentId))
        .leftJoin(pushTokens, eq(pushTokens.sessionId, sessions.id))
        .where(isSession)
        .prepare(),
      updateLastUsedAt: database.orm
        .update(sessions)
        .set({ lastUsedAt: bindColumn(sessions.lastUsedAt) })
        .where(isSession)
        .prepare(),
    };
  }

  onModuleInit(): void {
    this.clock.setInterval(() => this.flushLastUsedAt(), LAST_USED_FLUSH_INTERVAL_MS);
    this.clock.setInterval(() => this.pruneSessions(), PRUNE_INTERVAL_MS);
  }

  onModuleDestroy(): void {
    this.flushLastUsedAt();
  }

  /** Returns the id of the new session. */
  createSession(scope: ResidentScope, phoneName: string | null): string {
    const id = randomUUID();
    this.database.orm
      .insert(sessions)
      .values({ id, residentId: scope.residentId, phoneName, lastUsedAt: this.clock.now() })
      .run();
    this.events.emitAfterCommit(new SessionCreatedEvent(scope));
    return id;
  }

  /** Records a use of the session. Throws 401 when it has ended and 403 after move-out. */
  authenticateSession(sessionId: string | undefined): ActiveSession {
    const row = sessionId && this.statements.selectSession.get({ sessionId });
    if (!row)
      throw new ApiError('unauthorized', 'The session token is missing, invalid or revoked');
    if (row.movedOutAt !== null) {
      throw new ApiError('unit_assignment_ended', `The assignment to unit ${row.unitId} has ended`);
    }

    const now = this.clock.now();
    const idleMs = now - (this.unflushedLastUsedAt.get(row.sessionId) ?? row.lastUsedAt);
    if (idleMs > IDLE_TIMEOUT_MS && row.pushPlatform === null) {
      throw new ApiError('unauthorized', 'The session expired after 180 days without use');
    }
    if (idleMs >= LAST_USED_RESOLUTION_MS) this.unflushedLastUsedAt.set(row.sessionId, now);
    return {
      sessionId: row.sessionId,
      residentId: row.residentId,
      unitId: row.unitId,
      moveInAt: row.moveInAt,
    };
  }

  listSessions(current: ActiveSession): SessionSummary[] {
    return this.database.orm
      .select()
      .from(sessions)
      .where(eq(sessions.residentId, current.residentId))
      .all()
      .map(({ id, phoneName, lastUsedAt }) => ({
        id,
        phoneName,
        lastUsedAt: toIsoString(this.unflushedLastUsedAt.get(id) ?? lastUsedAt),
        isCurrent: id === current.sessionId,
      }));
  }

  endSession(scope: ResidentScope, sessionId: string): void {
    const deletedSession = this.database.orm
      .delete(sessions)
      .where(and(eq(sessions.id, sessionId), eq(sessions.residentId, scope.residentId)))
      .returning()
      .get();
    requireFound(deletedSession, 'session', sessionId);
    this.events.emitAfterCommit(new SessionEndedEvent(scope, sessionId));
  }

  private flushLastUsedAt(): void {
    this.database.runTransaction(() => {
      for (const [sessionId, lastUsedAt] of this.unflushedLastUsedAt) {
        this.statements.updateLastUsedAt.run({ sessionId, lastUsedAt });
      }
    });
    this.unflushedLastUsedAt.clear();
  }

  private pruneSessions(): void {
    this.flushLastUsedAt();
    const { orm } = this.database;
    const pushToken = orm.select().from(pushTokens).where(eq(pushTokens.sessionId, sessions.id));
    orm
      .delete(sessions)
      .where(and(lt(sessions.lastUsedAt, this.clock.now() - IDLE_TIMEOUT_MS), notExists(pushToken)))
      .run();
  }
}
