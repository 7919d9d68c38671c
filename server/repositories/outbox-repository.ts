import type {Database} from 'better-sqlite3';
import {getStatement} from '../database/statements';

export type MailKind =
  'password_reset' | 'request_approved' | 'request_rejected';

/** Holds no address, text or reset code: those are produced at delivery. */
export interface OutboxEntry {
  id: number;
  userId: string;
  kind: MailKind;
  attemptCount: number;
  expiresAtMs: number;
}

/** Replaces the user's unsent mail of the same kind. */
export function insertOutboxEntry(
  database: Database,
  entry: Pick<OutboxEntry, 'userId' | 'kind' | 'expiresAtMs'>,
): void {
  getStatement(
    database,
    'REPLACE INTO mail_outbox (user_id, kind, expires_at_ms) VALUES (:userId, :kind, :expiresAtMs)',
  ).run(entry);
}

/** New entries precede retries. */
export function findDueOutboxEntry(
  database: Database,
  nowMs: number,
): OutboxEntry | undefined {
  return getStatement<OutboxEntry>(
    database,
    `SELECT id, user_id AS userId, kind, attempt_count AS attemptCount, expires_at_ms AS expiresAtMs
     FROM mail_outbox WHERE next_attempt_at_ms <= ? ORDER BY next_attempt_at_ms, id LIMIT 1`,
  ).get(nowMs);
}

export function postponeOutboxEntry(
  database: Database,
  id: number,
  nextAttemptAtMs: number,
): void {
  getStatement(
    database,
    'UPDATE mail_outbox SET attempt_count = attempt_count + 1, next_attempt_at_ms = ? WHERE id = ?',
  ).run(nextAttemptAtMs, id);
}

export function deleteOutboxEntry(database: Database, id: number): void {
  getStatement(database, 'DELETE FROM mail_outbox WHERE id = ?').run(id);
}
