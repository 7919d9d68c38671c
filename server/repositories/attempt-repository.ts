import type {Database} from 'better-sqlite3';
import {getStatement} from '../database/statements';

interface AttemptCounterKey {
  emailHash: Buffer;
  scope: string;
}

interface AttemptCounter {
  attemptCount: number;
  expiresAtMs: number;
}

export function findAttemptCounter(
  database: Database,
  {emailHash, scope}: AttemptCounterKey,
  nowMs: number,
): AttemptCounter | undefined {
  return getStatement<AttemptCounter>(
    database,
    `SELECT attempt_count AS attemptCount, expires_at_ms AS expiresAtMs
     FROM attempt_counters WHERE email_hash = ? AND scope = ? AND expires_at_ms > ?`,
  ).get(emailHash, scope, nowMs);
}

/** `expiresAtMs` applies only to a new counter. */
export function incrementAttemptCounter(
  database: Database,
  {emailHash, scope}: AttemptCounterKey,
  expiresAtMs: number,
): void {
  getStatement(
    database,
    `INSERT INTO attempt_counters (email_hash, scope, attempt_count, expires_at_ms)
     VALUES (?, ?, 1, ?) ON CONFLICT DO UPDATE SET attempt_count = attempt_count + 1`,
  ).run(emailHash, scope, expiresAtMs);
}

export function deleteExpiredAttemptCounters(
  database: Database,
  nowMs: number,
): void {
  getStatement(
    database,
    'DELETE FROM attempt_counters WHERE expires_at_ms <= ?',
  ).run(nowMs);
}

export function deleteAttemptCounters(
  database: Database,
  emailHash: Buffer,
): void {
  getStatement(
    database,
    'DELETE FROM attempt_counters WHERE email_hash = ?',
  ).run(emailHash);
}
