import {Command} from 'commander';
import {readSettings} from '../config';
import {formatCount} from '../operations/format-count';
import {parsePath} from './option-parsers';
import {printResult} from './print-result';

export const restoreBackupCommand = new Command('restore-backup')
  .description(
    'Restore a backup into DATA_DIR, which must be new or empty, and revoke every token.',
  )
  .requiredOption(
    '--input-directory <path>',
    'directory written by create-backup',
    parsePath,
  )
  .action(async ({inputDirectory}: {inputDirectory: string}) => {
    const {DATA_DIR} = readSettings(process.env, ['DATA_DIR']);
    const {restoreBackup} = await import('../backup/backups');
    const {observationCount, photoCount, warnings} = await restoreBackup(
      inputDirectory,
      DATA_DIR,
    );
    printResult(
      `Restored ${formatCount(observationCount, 'observation')} and ${formatCount(photoCount, 'photo')} to ${DATA_DIR}\n` +
        'Start the server with its original OWNER_ID_SECRET. After its user signs in again, each phone uploads what the backup lacks.',
      warnings,
    );
  });
