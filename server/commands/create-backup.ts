import {Command} from 'commander';
import {readSettings} from '../config';
import {formatCount} from '../operations/format-count';
import {parsePath} from './option-parsers';
import {printResult} from './print-result';

export const createBackupCommand = new Command('create-backup')
  .description(
    'Copy the database and the photos. Reads DATA_DIR, and works while the server runs.',
  )
  .requiredOption(
    '--output-directory <path>',
    'new or empty directory that becomes the backup',
    parsePath,
  )
  .action(async ({outputDirectory}: {outputDirectory: string}) => {
    const {DATA_DIR} = readSettings(process.env, ['DATA_DIR']);
    const {createBackup} = await import('../backup/backups');
    const {observationCount, photoCount, warnings} = await createBackup(
      DATA_DIR,
      outputDirectory,
    );
    printResult(
      `Backed up ${formatCount(observationCount, 'observation')} and ${formatCount(photoCount, 'photo')} to ${outputDirectory}`,
      warnings,
    );
  });
