import {randomInt} from 'node:crypto';
import type {ResetConfirmation} from '../../models/account';
import {
  RESET_CODE_LENGTH,
  RESET_CODE_LIFETIME_MINUTES,
} from '../../models/limits';
import {createFieldError} from '../../models/request-validation';
import type {ServerContext} from '../context';
import {insertOutboxEntry} from '../repositories/outbox-repository';
import {
  consumeResetCode,
  replaceResetCode,
} from '../repositories/reset-code-repository';
import {deleteUserTokens} from '../repositories/token-repository';
import {
  findAccountByEmail,
  updatePasswordHash,
} from '../repositories/user-repository';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../time';
import {
  assertBelowAttemptLimits,
  type AttemptLimit,
  clearAttempts,
  recordAttempt,
} from './attempt-limit-service';

const REQUEST_LIMITS: AttemptLimit[] = [
  {
    scope: 'reset-request',
    description: 'reset requests',
    maxAttemptCount: 10,
    windowMs: HOUR_MS,
  },
];

/** Counts per address, not per code, so a new code grants no new guesses. */
const FAILURE_LIMITS: AttemptLimit[] = [
  {
    scope: 'reset-failure',
    description: 'incorrect reset codes',
    maxAttemptCount: 10,
    windowMs: DAY_MS,
  },
];

/** Keyed, because an unkeyed hash of 8 digits can be reversed by enumeration. */
function hashResetCode(
  context: ServerContext,
  userId: string,
  code: string,
): Buffer {
  return context.computeKeyedHash('reset-code', `${userId} ${code}`);
}

/** Queues the reset mail. An unknown address costs the same durable commit. */
export function requestPasswordReset(
  context: ServerContext,
  email: string,
): Promise<void> {
  const {database, writeQueue} = context;
  return writeQueue.commit(() => {
    assertBelowAttemptLimits(context, email, REQUEST_LIMITS);
    recordAttempt(context, email, REQUEST_LIMITS);
    const account = findAccountByEmail(database, email);
    if (account) {
      insertOutboxEntry(database, {
        userId: account.user.id,
        kind: 'password_reset',
        expiresAtMs: context.getNowMs() + DAY_MS,
      });
    }
  });
}

/**
 * Replaces the user's code. It is called at delivery, so the outbox never holds
 * a code, and a mail that SMTP delayed still has the code's whole lifetime.
 */
export async function issueResetCode(
  context: ServerContext,
  userId: string,
): Promise<string> {
  const code = String(randomInt(10 ** RESET_CODE_LENGTH)).padStart(
    RESET_CODE_LENGTH,
    '0',
  );
  await context.writeQueue.commit(() =>
    replaceResetCode(
      context.database,
      {userId, codeHash: hashResetCode(context, userId, code)},
      context.getNowMs() + RESET_CODE_LIFETIME_MINUTES * MINUTE_MS,
    ),
  );
  return code;
}

/** Sets the password and revokes every token. */
export async function confirmPasswordReset(
  context: ServerContext,
  {email, code, password}: ResetConfirmation,
): Promise<void> {
  const {database, passwordHasher, writeQueue} = context;
  const passwordHash = await passwordHasher.hashPassword(password);
  const isConfirmed = await writeQueue.commit(() => {
    assertBelowAttemptLimits(context, email, FAILURE_LIMITS);
    const account = findAccountByEmail(database, email);
    const userId = account?.user.id ?? '';
    const codeHash = hashResetCode(context, userId, code);
    if (
      !consumeResetCode(database, {userId, codeHash}, context.getNowMs()) ||
      !account
    ) {
      recordAttempt(context, email, FAILURE_LIMITS);
      return false;
    }
    updatePasswordHash(database, account, passwordHash);
    deleteUserTokens(database, userId);
    clearAttempts(context, email);
    return true;
  });
  if (!isConfirmed) {
    throw createFieldError('invalid_reset_code', {
      code: 'is incorrect, expired or already used',
    });
  }
}
