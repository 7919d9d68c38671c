import {hash, randomBytes} from 'node:crypto';
import type {User} from '../../models/account';
import {ApiError} from '../../models/api-errors';
import type {ServerContext, WriteContext} from '../context';
import {deleteToken, insertToken} from '../repositories/token-repository';
import {findUserByTokenHash} from '../repositories/user-repository';

export interface Session {
  user: User;
  tokenHash: Buffer;
  /** The user's pseudonym in the dataset. It must reach no response or log. */
  ownerId: Buffer;
}

/** A token has 256 random bits, so a fast unsalted hash protects it. */
function hashToken(token: string): Buffer {
  return hash('sha256', token, 'buffer');
}

function requireUser({database}: WriteContext, tokenHash: Buffer): User {
  const user = findUserByTokenHash(database, tokenHash);
  if (!user) {
    throw new ApiError(
      'unauthenticated',
      'The bearer token is missing, unknown or revoked',
    );
  }
  return user;
}

function getOwnerId(
  {ownerIdCache, computeKeyedHash}: ServerContext,
  userId: string,
): Buffer {
  let ownerId = ownerIdCache.get(userId);
  if (!ownerId) {
    ownerId = computeKeyedHash('owner-id', userId);
    ownerIdCache.set(userId, ownerId);
  }
  return ownerId;
}

export function authenticateToken(
  context: ServerContext,
  token: string,
): Session {
  const tokenHash = hashToken(token);
  const user = requireUser(context, tokenHash);
  return {user, tokenHash, ownerId: getOwnerId(context, user.id)};
}

/** Must run inside a write. */
export function issueToken({database}: ServerContext, userId: string): string {
  const token = randomBytes(32).toString('base64url');
  insertToken(database, userId, hashToken(token));
  return token;
}

export function revokeSession(
  {database, writeQueue}: ServerContext,
  session: Session,
): Promise<void> {
  return writeQueue.commit(() => deleteToken(database, session.tokenHash));
}

/**
 * Commits a write for a session. The token is checked again in the transaction,
 * because the account can be deleted while the request body is in transit.
 */
export function commitAsUser<Result>(
  context: WriteContext,
  session: Session,
  operation: (currentUser: User) => Result,
  task?: object,
): Promise<Result> {
  return context.writeQueue.commit(
    () => operation(requireUser(context, session.tokenHash)),
    task,
  );
}
