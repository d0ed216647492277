import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { startOccupiedUnit } from '../../test/test-resident';
import { MIGRATIONS_DIRECTORY } from '../paths';
import { pushTokens } from '../sessions/sessions.table';
import { createBackup } from './create-backup';
import { Database } from './database';
import { openDatabase } from './open-database';

function createTemporaryDirectory() {
  const directory = mkdtempSync(join(tmpdir(), 'casita-test-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  return directory;
}

function createMigrationsWith(statements: string[]) {
  const directory = createTemporaryDirectory();
  cpSync(MIGRATIONS_DIRECTORY, directory, { recursive: true });
  const journalPath = join(directory, 'meta/_journal.json');
  const journal = JSON.parse(readFileSync(journalPath, 'utf8'));
  journal.entries.push({ tag: 'test', when: journal.entries.at(-1).when + 1 });
  writeFileSync(journalPath, JSON.stringify(journal));
  writeFileSync(join(directory, 'test.sql'), statements.join('--> statement-breakpoint'));
  return directory;
}

describe('the database', () => {
  it('opens with synchronous=FULL', async () => {
    const { api } = await startOccupiedUnit();

    expect(api.orm.$client.pragma('synchronous', { simple: true })).toBe(2);
  });

  it('drops the commit callbacks of a transaction that rolls back', async () => {
    const database = (await startOccupiedUnit()).api.app.get(Database);
    const callback = vi.fn();
    const runFailingTransaction = () =>
      database.runTransaction(() => {
        database.runAfterCommit(callback);
        throw new Error('rollback');
      });

    database.runTransaction(() => expect(runFailingTransaction).toThrow());

    expect(callback).not.toHaveBeenCalled();
  });

  it('keeps child rows when a migration rebuilds their parent table', async () => {
    const { api, resident } = await startOccupiedUnit();
    await resident.registerPushToken();
    const migrationsDirectory = createMigrationsWith([
      'create table new_sessions as select * from sessions',
      'drop table sessions',
      'alter table new_sessions rename to sessions',
    ]);

    openDatabase(api.simulators.environment.DATA_DIRECTORY, migrationsDirectory).$client.close();

    expect(await api.orm.$count(pushTokens)).toBe(1);
  });
});

describe('createBackup', () => {
  it('writes a directory that restores a session, its ticket and its photo', async () => {
    const { api, resident } = await startOccupiedUnit();
    const dataDirectory = api.simulators.environment.DATA_DIRECTORY;
    await resident.postTicket({ photoUrls: [await resident.uploadPhoto()] });
    const outputDirectory = createTemporaryDirectory();
    createBackup(dataDirectory, outputDirectory);

    await api.restartServer(() => {
      rmSync(dataDirectory, { recursive: true });
      cpSync(outputDirectory, dataDirectory, { recursive: true });
    });

    const [ticket] = await resident.fetchJson('/tickets');
    expect((await resident.http.get(ticket.lastMessage.photoUrls[0])).type).toBe('image/jpeg');
  });

  it('refuses an output directory that is not empty', async () => {
    const dataDirectory = (await startOccupiedUnit()).api.simulators.environment.DATA_DIRECTORY;

    expect(() => createBackup(dataDirectory, dataDirectory)).toThrow('is not empty');
  });
});
