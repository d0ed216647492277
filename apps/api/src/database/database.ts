import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import Sqlite from 'better-sqlite3';
import type { AppConfig } from '../config/app-config';
import { type Orm, openDatabase } from './open-database';

type TransactionRunner = <Result>(operation: () => Result) => Result;

interface ScheduledOperation {
  runOperation(): void;
  reject(error: unknown): void;
}

/**
 * Passes the error of one item of a batch to `onError`, so that the other items are committed.
 * A storage failure, such as a full disk, affects the whole batch and is rethrown.
 */
export function runBatchItem(operation: () => void, onError: (error: unknown) => void): void {
  try {
    operation();
  } catch (error) {
    if (error instanceof Sqlite.SqliteError && !error.code.startsWith('SQLITE_CONSTRAINT'))
      throw error;
    onError(error);
  }
}

/** Every `operation` must be synchronous. */
@Injectable()
export class Database implements OnApplicationShutdown {
  readonly orm: Orm;
  private readonly transactionRunner: TransactionRunner;
  private readonly hooks: Array<{ onCommit?(): void; onRollback?(): void }> = [];
  private readonly scheduledOperations: ScheduledOperation[] = [];

  constructor(config: ConfigService<AppConfig, true>) {
    this.orm = openDatabase(config.get('DATA_DIRECTORY'));
    this.transactionRunner = this.orm.$client.transaction((operation) => operation());
  }

  get isOpen(): boolean {
    return this.orm.$client.open;
  }

  /** A nested call uses a savepoint. */
  runTransaction<Result>(operation: () => Result): Result {
    const outerHookCount = this.hooks.length;
    let result: Result;
    try {
      result = this.transactionRunner(operation);
    } catch (error) {
      for (const hook of this.hooks.splice(outerHookCount)) hook.onRollback?.();
      throw error;
    }
    if (!this.orm.$client.inTransaction) {
      for (const hook of this.hooks.splice(0)) hook.onCommit?.();
    }
    return result;
  }

  /**
   * Group commit: operations scheduled in one turn of the event loop share one disk sync.
   * Resolves after the commit.
   */
  scheduleTransaction<Result>(operation: () => Result): Promise<Result> {
    return new Promise((resolve, reject) => {
      const runOperation = (): void => {
        const result = this.runTransaction(operation);
        this.runAfterCommit(() => resolve(result));
      };
      this.scheduledOperations.push({ runOperation, reject });
      if (this.scheduledOperations.length === 1)
        setImmediate(() => this.commitScheduledOperations());
    });
  }

  /** Runs `callback` immediately outside a transaction, and never after a rollback. */
  runAfterCommit(callback: () => void): void {
    if (this.orm.$client.inTransaction) this.hooks.push({ onCommit: callback });
    else callback();
  }

  runAfterRollback(callback: () => void): void {
    if (this.orm.$client.inTransaction) this.hooks.push({ onRollback: callback });
  }

  onApplicationShutdown(): void {
    while (this.scheduledOperations.length > 0) this.commitScheduledOperations();
    this.orm.$client.close();
  }

  private commitScheduledOperations(): void {
    const operations = this.scheduledOperations.splice(0);
    try {
      this.runTransaction(() => {
        for (const { runOperation, reject } of operations) runBatchItem(runOperation, reject);
      });
    } catch (error) {
      for (const { reject } of operations) reject(error);
    }
  }
}
