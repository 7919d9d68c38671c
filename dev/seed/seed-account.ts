import type {AxiosInstance} from 'axios';
import type {
  Authentication,
  Credentials,
  ScientistRequestBody,
} from '../../models/account';
import {STATUS_BY_ERROR_CODE} from '../../models/api-errors';
import type {Role} from '../../models/roles';

const SCIENTIST_REQUEST: ScientistRequestBody = {
  institution: 'Moorea Turtle Monitoring Group',
  justification:
    'I have patrolled Temae beach for three seasons and am trained to excavate hatched nests.',
};

/** The real server or the fake API, with the operator's ability to set roles. */
interface SeedBackend {
  client: AxiosInstance;
  setRole(email: string, role: Role): void;
}

/** Creates an account with `role`, and a request if it is pending. An existing account is unchanged. */
export async function seedAccount(
  {client, setRole}: SeedBackend,
  {email, password, role}: Credentials & {role: Role},
): Promise<void> {
  const {status, data} = await client.post<Authentication>(
    '/auth/signup',
    {email, password},
    {
      validateStatus: code =>
        code === 201 || code === STATUS_BY_ERROR_CODE.email_taken,
    },
  );
  if (status === STATUS_BY_ERROR_CODE.email_taken) {
    return;
  }
  if (role === 'scientist_pending') {
    await client.post('/scientist-requests', SCIENTIST_REQUEST, {
      headers: {Authorization: `Bearer ${data.token}`},
    });
  } else if (role !== data.user.role) {
    setRole(email, role);
  }
}
