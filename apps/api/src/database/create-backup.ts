import { copyFileSync, existsSync, mkdirSync, readdirSync, renameSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { eq } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/better-sqlite3';
import { getDatabasePath, getPhotoDirectory } from '../paths';
import { photos } from '../photos/photos.table';

/** Writes a consistent copy of a live `dataDirectory` to the new or empty `outputDirectory`. */
export function createBackup(
  dataDirectory: string,
  outputDirectory: string,
): { photoCount: number } {
  if (!existsSync(getDatabasePath(dataDirectory))) {
    throw new Error(`DATA_DIRECTORY ${dataDirectory} contains no database`);
  }
  if (existsSync(outputDirectory) && readdirSync(outputDirectory).length > 0) {
    throw new Error(`output directory ${outputDirectory} is not empty`);
  }
  mkdirSync(getPhotoDirectory(outputDirectory), { recursive: true, mode: 0o700 });

  // The snapshot gets its final name last, so an interrupted backup cannot pass as complete.
  const partialPath = `${getDatabasePath(outputDirectory)}.partial`;
  const source = new Sqlite(getDatabasePath(dataDirectory), { readonly: true });
  source.prepare('VACUUM INTO ?').run(partialPath);
  source.close();

  const snapshot = drizzle(new Sqlite(partialPath), { casing: 'snake_case' });
  let photoCount = 0;
  for (const photo of snapshot.select().from(photos).all()) {
    const sourcePath = join(getPhotoDirectory(dataDirectory), photo.id);
    const isPrunedSinceSnapshot = !photo.isAttached && !existsSync(sourcePath);
    if (isPrunedSinceSnapshot) {
      snapshot.delete(photos).where(eq(photos.id, photo.id)).run();
    } else {
      copyFileSync(sourcePath, join(getPhotoDirectory(outputDirectory), photo.id));
      photoCount += 1;
    }
  }
  snapshot.$client.close();
  renameSync(partialPath, getDatabasePath(outputDirectory));
  return { photoCount };
}
