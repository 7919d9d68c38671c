import {Command} from 'commander';
import {type Role, ROLES} from '../../models/roles';
import {createChoiceParser} from './option-parsers';

export const setRoleCommand = new Command('set-role')
  .description(
    'Set the role of an existing account. Reads DATA_DIR, and works while the server runs.',
  )
  .requiredOption('--email <address>', "the account's e-mail address")
  .requiredOption(
    '--role <role>',
    `the new role: ${ROLES.join(', ')}`,
    createChoiceParser(ROLES),
  )
  .action(async ({email, role}: {email: string; role: Role}) => {
    const {readSettings} = await import('../config');
    const {setAccountRole} = await import('../operations/set-account-role');
    const {DATA_DIR} = readSettings(process.env, ['DATA_DIR']);
    const previousRole = setAccountRole(DATA_DIR, email, role);
    console.log(`Changed the role from ${previousRole} to ${role}.`);
  });
