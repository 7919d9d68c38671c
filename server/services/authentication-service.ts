import {randomUUID} from 'node:crypto';
import type {
  Authentication,
  Credentials,
  SignUpBody,
  User,
} from '../../models/account';
import {ApiError} from '../../models/api-errors';
import type {ServerContext} from '../context';
import {formatStartOfDay, HOUR_MS, MINUTE_MS} from '../time';
import {
  findAccountByEmail,
  insertAccount,
} from '../repositories/user-repository';
import {
  assertBelowAttemptLimits,
  type AttemptLimit,
  recordAttempt,
} from './attempt-limit-service';
import {issueToken} from './session-service';

export async function signUp(
  context: ServerContext,
  {email, password, language}: SignUpBody,
): Promise<Authentication> {
  const {database, passwordHasher, writeQueue} = context;
  const passwordHash = await passwordHasher.hashPassword(password);
  const user: User = {
    id: randomUUID(),
    role: 'citizen',
    language,
    homeRegion: null,
    createdAt: formatStartOfDay(context.getNowMs()),
  };
  return writeQueue.commit(() => {
    if (findAccountByEmail(database, email)) {
      throw new ApiError('email_taken', 'email already has an account');
    }
    insertAccount(database, {user, email, passwordHash});
    return {token: issueToken(context, user.id), user};
  });
}

/**
 * One client cannot reach the second limit, so it cannot lock out a user who
 * signs in from another address.
 */
function createLoginLimits(
  context: ServerContext,
  email: string,
  clientAddress: string,
): AttemptLimit[] {
  const clientHash = context.computeKeyedHash(
    'attempt-client',
    `${email} ${clientAddress}`,
  );
  return [
    {
      scope: `login:${clientHash.toString('hex')}`,
      description: 'failed logins from one IP address',
      maxAttemptCount: 10,
      windowMs: 15 * MINUTE_MS,
    },
    {
      scope: 'login',
      description: 'failed logins',
      maxAttemptCount: 100,
      windowMs: HOUR_MS,
    },
  ];
}

export async function logIn(
  context: ServerContext,
  {email, password}: Credentials,
  clientAddress: string,
): Promise<Authentication> {
  const {database, passwordHasher, writeQueue} = context;
  const limits = createLoginLimits(context, email, clientAddress);
  assertBelowAttemptLimits(context, email, limits);
  const passwordHash =
    findAccountByEmail(database, email)?.passwordHash ??
    context.dummyPasswordHash;
  const isPasswordValid = await passwordHasher.verifyPassword(
    passwordHash,
    password,
  );

  const authentication = await writeQueue.commit(() => {
    // Parallel guesses, a password reset or a deletion can commit during hashing.
    assertBelowAttemptLimits(context, email, limits);
    const account = findAccountByEmail(database, email);
    if (!isPasswordValid || account?.passwordHash !== passwordHash) {
      recordAttempt(context, email, limits);
      return null;
    }
    return {token: issueToken(context, account.user.id), user: account.user};
  });
  if (!authentication) {
    throw new ApiError('invalid_credentials', 'email or password is incorrect');
  }
  return authentication;
}
