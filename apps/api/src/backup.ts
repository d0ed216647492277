import { createBackup } from './database/create-backup';

const dataDirectory = process.env.DATA_DIRECTORY;
const outputDirectory = process.argv[2];

if (!dataDirectory || !outputDirectory) {
  console.error('Usage: DATA_DIRECTORY=<directory> npm run backup -- <output directory>');
  process.exit(1);
}

try {
  const { photoCount } = createBackup(dataDirectory, outputDirectory);
  console.log(`Copied the database and ${photoCount} photo(s) to ${outputDirectory}`);
} catch (error) {
  console.error(`Backup failed: ${error instanceof Error ? error.message : error}`);
  process.exit(1);
}
