import { type Command, DAY_MS, isCommandOpen, toIsoString } from '@casita/contracts';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { and, desc, eq, gte, inArray, lt, or, sql } from 'drizzle-orm';
import { AppClock, PRUNE_INTERVAL_MS } from '../common/app-clock';
import { DomainEvents } from '../common/domain-events';
import { bindColumn } from '../database/bind-column';
import { Database } from '../database/database';
import { CommandChangedEvent } from './commands.events';
import { type CommandRow, commands } from './commands.table';

const RETENTION_MS = 7 * DAY_MS;

export type StatusChange = Pick<CommandRow, 'status'> & Partial<Pick<CommandRow, 'failureReason'>>;

export function toCommand(row: CommandRow): Command {
  return {
    id: row.id,
    deviceId: row.deviceId,
    status: row.status,
    failureReason: row.failureReason ?? undefined,
    createdAt: toIsoString(row.createdAt),
    ...row.plan.change,
  };
}

/** Stores commands and announces each status to the resident who sent the command. */
@Injectable()
export class CommandLog implements OnModuleInit {
  private readonly statements;

  constructor(
    private readonly database: Database,
    private readonly clock: AppClock,
    private readonly events: DomainEvents,
  ) {
    const { orm } = database;
    const id = sql.placeholder('id');
    const residentId = sql.placeholder('residentId');
    const deviceId = sql.placeholder('deviceId');
    this.statements = {
      selectById: orm
        .select()
        .from(commands)
        .where(and(eq(commands.residentId, residentId), eq(commands.id, id)))
        .prepare(),
      selectNewestFirst: orm
        .select()
        .from(commands)
        .where(eq(commands.deviceId, deviceId))
        .orderBy(desc(commands.sequence))
        .prepare(),
      insertCommand: orm
        .insert(commands)
        .values({
          id,
          residentId,
          deviceId,
          plan: sql.placeholder('plan'),
          status: sql.placeholder('status'),
          createdAt: sql.placeholder('createdAt'),
        })
        .prepare(),
      updateStatus: orm
        .update(commands)
        .set({
          status: bindColumn(commands.status),
          failureReason: bindColumn(commands.failureReason),
        })
        .where(eq(commands.sequence, sql.placeholder('sequence')))
        .prepare(),
    };
  }

  onModuleInit(): void {
    this.clock.setInterval(() => this.pruneCommands(), PRUNE_INTERVAL_MS);
  }

  findCommand(residentId: string, id: string): CommandRow | undefined {
    return this.statements.selectById.get({ residentId, id });
  }

  /** Only a device's newest command can be open. */
  findOpenCommand(deviceId: string): CommandRow | undefined {
    const newestCommand = this.statements.selectNewestFirst.get({ deviceId });
    return newestCommand && isCommandOpen(newestCommand.status) ? newestCommand : undefined;
  }

  findLastFailedCommand(deviceId: string): CommandRow | undefined {
    const hasFailed = or(
      eq(commands.status, 'timeout'),
      inArray(commands.failureReason, ['refused', 'jammed']),
    );
    return this.database.orm
      .select()
      .from(commands)
      .where(and(eq(commands.deviceId, deviceId), hasFailed))
      .orderBy(desc(commands.sequence))
      .get();
  }

  listOpenCommands(): CommandRow[] {
    return this.database.orm
      .select()
      .from(commands)
      .where(inArray(commands.status, ['queued', 'sent']))
      .all();
  }

  /** Newest first. */
  listCommandsSince(deviceId: string, startMs: number): CommandRow[] {
    return this.database.orm
      .select()
      .from(commands)
      .where(and(eq(commands.deviceId, deviceId), gte(commands.createdAt, startMs)))
      .orderBy(desc(commands.sequence))
      .all();
  }

  insertCommand(
    unitId: string,
    fields: Omit<CommandRow, 'sequence' | 'failureReason'>,
  ): CommandRow {
    const sequence = Number(this.statements.insertCommand.run(fields).lastInsertRowid);
    const command = { sequence, failureReason: null, ...fields };
    this.emitChange(unitId, command);
    return command;
  }

  updateStatus(unitId: string, command: CommandRow, change: StatusChange): void {
    const updatedCommand = { ...command, ...change };
    this.statements.updateStatus.run(updatedCommand);
    this.emitChange(unitId, updatedCommand);
  }

  private emitChange(unitId: string, command: CommandRow): void {
    const scope = { unitId, residentId: command.residentId };
    this.events.emitAfterCommit(new CommandChangedEvent(scope, toCommand(command)));
  }

  private pruneCommands(): void {
    const { orm } = this.database;
    // Rows are in creation order, so this needs no index on createdAt.
    const oldestRetained = orm
      .select()
      .from(commands)
      .where(gte(commands.createdAt, this.clock.now() - RETENTION_MS))
      .orderBy(commands.sequence)
      .get();
    orm
      .delete(commands)
      .where(lt(commands.sequence, oldestRetained?.sequence ?? Number.MAX_SAFE_INTEGER))
      .run();
  }
}
