import type { Database } from './database';

/** Caches query results for rows that are read with every report and rarely written. */
export class RowCache<Value> {
  private readonly values = new Map<string, Value>();

  constructor(
    private readonly database: Database,
    private readonly loadValue: (key: string) => Value,
  ) {}

  /** Callers must not mutate the value. */
  getValue(key: string): Value {
    const cachedValue = this.values.get(key);
    if (cachedValue !== undefined) return cachedValue;

    const value = this.loadValue(key);
    if (value !== undefined) this.values.set(key, value);
    return value;
  }

  /** Call with every write to the rows behind `key`. */
  invalidateKey(key: string): void {
    this.values.delete(key);
    // The written value can be read, and cached, before it is rolled back.
    this.database.runAfterRollback(() => this.values.delete(key));
  }
}
