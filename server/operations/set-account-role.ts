import {emailSchema} from '../../models/account';
import type {Role} from '../../models/roles';
import {openExistingDatabase} from '../database/open-database';
import {OperatorError} from '../operator-error';
import {findAccountByEmail} from '../repositories/user-repository';
import {assignRole} from '../services/scientist-request-service';

/** Returns the previous role. A pending scientist request is closed without a mail. */
export function setAccountRole(
  dataDirectory: string,
  email: string,
  role: Role,
): Role {
  const database = openExistingDatabase(dataDirectory, {readonly: false});
  try {
    return database
      .transaction(() => {
        const account = findAccountByEmail(
          database,
          emailSchema.safeParse(email).data ?? email,
        );
        if (!account) {
          throw new OperatorError(
            `No account has the e-mail address ${JSON.stringify(email)}; sign up in the app first`,
          );
        }
        assignRole(database, account.user.id, role, new Date().toISOString());
        return account.user.role;
      })
      .immediate();
  } finally {
    database.close();
  }
}
