import {ApiError} from '../../models/api-errors';
import type {ServerContext} from '../context';
import {MINUTE_MS, SECOND_MS} from '../time';
import {
  deleteAttemptCounters,
  deleteExpiredAttemptCounters,
  findAttemptCounter,
  incrementAttemptCounter,
} from '../repositories/attempt-repository';

/**
 * A limit per e-mail address. Its counter survives a restart, and treats known
 * and unknown addresses alike.
 */
export interface AttemptLimit {
  scope: string;
  /** What is counted, as a plural noun phrase for the error message. */
  description: string;
  maxAttemptCount: number;
  windowMs: number;
}

function hashEmail(context: ServerContext, email: string): Buffer {
  return context.computeKeyedHash('attempt-email', email);
}

export function assertBelowAttemptLimits(
  context: ServerContext,
  email: string,
  limits: AttemptLimit[],
): void {
  const emailHash = hashEmail(context, email);
  const nowMs = context.getNowMs();
  for (const {scope, description, maxAttemptCount, windowMs} of limits) {
    const counter = findAttemptCounter(
      context.database,
      {emailHash, scope},
      nowMs,
    );
    if (counter && counter.attemptCount >= maxAttemptCount) {
      throw new ApiError(
        'rate_limited',
        `This e-mail address has reached the limit of ${maxAttemptCount} ${description} in ${windowMs / MINUTE_MS} minutes`,
        {
          retryAfterSeconds: Math.ceil(
            (counter.expiresAtMs - nowMs) / SECOND_MS,
          ),
        },
      );
    }
  }
}

/** Must run inside a write that does not throw afterwards. */
export function recordAttempt(
  context: ServerContext,
  email: string,
  limits: AttemptLimit[],
): void {
  const emailHash = hashEmail(context, email);
  const nowMs = context.getNowMs();
  deleteExpiredAttemptCounters(context.database, nowMs);
  for (const {scope, windowMs} of limits) {
    incrementAttemptCounter(
      context.database,
      {emailHash, scope},
      nowMs + windowMs,
    );
  }
}

/** Must run inside a write. */
export function clearAttempts(context: ServerContext, email: string): void {
  deleteAttemptCounters(context.database, hashEmail(context, email));
}
