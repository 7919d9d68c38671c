import type {Database} from 'better-sqlite3';
import {getStatement} from '../database/statements';

interface ResetCode {
  userId: string;
  codeHash: Buffer;
}

/** Replaces the user's code. Does nothing if the user has been deleted. */
export function replaceResetCode(
  database: Database,
  {userId, codeHash}: ResetCode,
  expiresAtMs: number,
): void {
  getStatement(
    database,
    `REPLACE INTO reset_codes (user_id, code_hash, expires_at_ms)
     SELECT id, ?, ? FROM users WHERE id = ?`,
  ).run(codeHash, expiresAtMs, userId);
}

/** Deletes the code if it matches and has not expired, and returns whether it did. */
export function consumeResetCode(
  database: Database,
  {userId, codeHash}: ResetCode,
  nowMs: number,
): boolean {
  const {changes} = getStatement(
    database,
    'DELETE FROM reset_codes WHERE user_id = ? AND code_hash = ? AND expires_at_ms > ?',
  ).run(userId, codeHash, nowMs);
  return changes > 0;
}
