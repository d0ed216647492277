import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import type { AppConfig } from '../config/app-config';
import { type Orm, openDatabase } from './open-database';

type TransactionRunner = <Result>(operation: () => Result) => Result;

@Injectable()
export class Database implements OnApplicationShutdown {
  readonly orm: Orm;
  private readonly transactionRunner: TransactionRunner;
  private readonly commitCallbacks: Array<() => void> = [];

  constructor(config: ConfigService<AppConfig, true>) {
    this.orm = openDatabase(config.get('DATA_DIRECTORY'));
    this.transactionRunner = this.orm.$client.transaction((operation) => operation());
  }

  get isOpen(): boolean {
    return this.orm.$client.open;
  }

  /** `operation` must be synchronous. A nested call uses a savepoint. */
  runTransaction<Result>(operation: () => Result): Result {
    const outerCallbackCount = this.commitCallbacks.length;
    let result: Result;
    try {
      result = this.transactionRunner(operation);
    } catch (error) {
      this.commitCallbacks.length = outerCallbackCount;
      throw error;
    }
    if (!this.orm.$client.inTransaction) {
      for (const callback of this.commitCallbacks.splice(0)) callback();
    }
    return result;
  }

  /** Runs `callback` immediately outside a transaction, and never after a rollback. */
  runAfterCommit(callback: () => void): void {
    if (this.orm.$client.inTransaction) this.commitCallbacks.push(callback);
    else callback();
  }

  onApplicationShutdown(): void {
    this.orm.$client.close();
  }
}
