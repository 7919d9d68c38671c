import type {Database} from 'better-sqlite3';
import {getStatement} from '../database/statements';

const MAX_TOKENS_PER_USER = 100;

/** Stores a token, and revokes the user's oldest beyond `MAX_TOKENS_PER_USER`. */
export function insertToken(
  database: Database,
  userId: string,
  tokenHash: Buffer,
): void {
  getStatement(
    database,
    `INSERT INTO tokens (token_hash, user_id, sequence_number)
     SELECT :tokenHash, :userId, coalesce(max(sequence_number), 0) + 1
     FROM tokens WHERE user_id = :userId`,
  ).run({tokenHash, userId});
  getStatement(
    database,
    `DELETE FROM tokens WHERE token_hash IN (
       SELECT token_hash FROM tokens WHERE user_id = ?
       ORDER BY sequence_number DESC LIMIT -1 OFFSET ?)`,
  ).run(userId, MAX_TOKENS_PER_USER);
}

export function deleteToken(database: Database, tokenHash: Buffer): void {
  getStatement(database, 'DELETE FROM tokens WHERE token_hash = ?').run(
    tokenHash,
  );
}

export function deleteUserTokens(database: Database, userId: string): void {
  getStatement(database, 'DELETE FROM tokens WHERE user_id = ?').run(userId);
}
