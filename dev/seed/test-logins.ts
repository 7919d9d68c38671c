import type {Credentials} from '../../models/account';
import type {Role} from '../../models/roles';

interface TestLogin extends Credentials {
  role: Role;
  label: string;
  hasSeason: boolean;
}

export const TEST_PASSWORD = 'honu-dev-password';

export const TEST_LOGINS: readonly TestLogin[] = (
  [
    {
      label: 'Citizen',
      role: 'citizen',
      email: 'citizen@example.org',
      hasSeason: true,
    },
    {
      label: 'Scientist',
      role: 'scientist',
      email: 'scientist@example.org',
      hasSeason: true,
    },
    {
      label: 'Pending scientist',
      role: 'scientist_pending',
      email: 'pending@example.org',
      hasSeason: false,
    },
    {
      label: 'Admin',
      role: 'admin',
      email: 'admin@example.org',
      hasSeason: false,
    },
  ] as const
).map(login => ({...login, password: TEST_PASSWORD}));
