import {Command} from 'commander';
import {generateKeysCommand} from './commands/generate-keys';
import {setRoleCommand} from './commands/set-role';
import {reportFatalError} from './operator-error';
import {version} from './package.json';

// A command's file declares its options, and imports its implementation only
// when it runs, so that no command loads another's native modules or settings.
new Command('honulog')
  .description('Operate a Honulog server and its dataset.')
  .version(version)
  .addCommand(generateKeysCommand)
  .addCommand(setRoleCommand)
  .parseAsync()
  .catch(reportFatalError);
