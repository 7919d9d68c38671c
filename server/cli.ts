import {constants} from 'node:os';
import {Command} from 'commander';
import {createBackupCommand} from './commands/create-backup';
import {decryptLocationsCommand} from './commands/decrypt-locations';
import {exportObservationsCommand} from './commands/export-observations';
import {generateKeysCommand} from './commands/generate-keys';
import {generateReportCommand} from './commands/generate-report';
import {restoreBackupCommand} from './commands/restore-backup';
import {setRoleCommand} from './commands/set-role';
import {OperatorError, reportFatalError} from './operator-error';
import {version} from './package.json';
import {getSystemErrorCode} from './system-errors';

// A signal's default action skips the `exit` listeners that remove partial output.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
  process.on(signal, () => process.exit(128 + constants.signals[signal]));
}

// A command's file declares its options, and imports its implementation only
// when it runs, so that no command loads another's native modules or settings.
new Command('honulog')
  .description('Operate a Honulog server and its dataset.')
  .version(version)
  .addCommand(generateKeysCommand)
  .addCommand(setRoleCommand)
  .addCommand(exportObservationsCommand)
  .addCommand(decryptLocationsCommand)
  .addCommand(generateReportCommand)
  .addCommand(createBackupCommand)
  .addCommand(restoreBackupCommand)
  .addHelpText(
    'after',
    '\nExit status: 0 complete, 1 failed with no output, 2 written with warnings.',
  )
  .parseAsync()
  .catch((error: Error) =>
    reportFatalError(
      getSystemErrorCode(error).startsWith('SQLITE_')
        ? new OperatorError(`Database operation failed: ${error.message}`)
        : error,
    ),
  );
