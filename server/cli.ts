import {constants} from 'node:os';
import {Command, type Option} from 'commander';
import {createBackupCommand} from './commands/create-backup';
import {decryptLocationsCommand} from './commands/decrypt-locations';
import {exportObservationsCommand} from './commands/export-observations';
import {generateKeysCommand} from './commands/generate-keys';
import {generateReportCommand} from './commands/generate-report';
import {restoreBackupCommand} from './commands/restore-backup';
import {setRoleCommand} from './commands/set-role';
import {reportFatalError} from './operator-error';
import {version} from './package.json';

// A signal's default action skips the `exit` listeners that remove partial output.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
  process.on(signal, () => process.exit(128 + constants.signals[signal]));
}

// A command's file declares its options, and imports its implementation only
// when it runs, so that no command loads another's native modules or settings.
const COMMANDS = [
  generateKeysCommand,
  setRoleCommand,
  exportObservationsCommand,
  decryptLocationsCommand,
  generateReportCommand,
  createBackupCommand,
  restoreBackupCommand,
];

/** Without `--`, npm passes an option as a variable and not as an argument. */
function isConsumedByNpm(option: Option): boolean {
  return `npm_config_${option.name().replaceAll('-', '_')}` in process.env;
}

const program = new Command('honulog')
  .description('Operate a Honulog server and its dataset.')
  .version(version)
  .addHelpText(
    'after',
    '\nExit status: 0 complete, 1 failed with no output, 2 written with warnings.',
  );
for (const command of COMMANDS) {
  if (command.options.some(isConsumedByNpm)) {
    command.showHelpAfterError(
      `Put -- before the command: npm run cli -- ${command.name()} [options]`,
    );
  }
  program.addCommand(command);
}
program.parseAsync().catch(reportFatalError);
