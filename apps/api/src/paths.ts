import { join } from 'node:path';

// src/ and dist/ are at the same depth, so this path holds in the production bundle too.
export const MIGRATIONS_DIRECTORY = join(import.meta.dirname, '../migrations');

export function getDatabasePath(dataDirectory: string): string {
  return join(dataDirectory, 'casita.sqlite');
}

export function getPhotoDirectory(dataDirectory: string): string {
  return join(dataDirectory, 'photos');
}
