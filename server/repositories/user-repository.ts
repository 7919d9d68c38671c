import {hash} from 'node:crypto';
import type {Database} from 'better-sqlite3';
import type {User} from '../../models/account';
import {getStatement} from '../database/statements';
import {insertAccountDocument} from './document-repository';

/** A user with the columns that no response contains. */
interface Account {
  user: User;
  email: string;
  passwordHash: string;
}

type AccountRow = User & Omit<Account, 'user'>;
type UserRow = [
  id: string,
  role: User['role'],
  language: User['language'],
  homeRegion: User['homeRegion'],
  createdAt: string,
];

const USER_COLUMNS =
  'id, role, language, home_region AS homeRegion, created_at AS createdAt';
const SELECT_ACCOUNT = `SELECT ${USER_COLUMNS}, json ->> 'email' AS email,
  json ->> 'passwordHash' AS passwordHash FROM users JOIN account_documents USING (document_id)`;
const SELECT_USER_BY_TOKEN = `SELECT ${USER_COLUMNS} FROM tokens JOIN users ON id = user_id WHERE token_hash = ?`;

/** The lookup key: an index on the address itself could not be erased reliably. */
function hashEmail(email: string): Buffer {
  return hash('sha256', email, 'buffer');
}

function mapAccountRow({email, passwordHash, ...user}: AccountRow): Account {
  return {user, email, passwordHash};
}

export function findAccountByEmail(
  database: Database,
  email: string,
): Account | undefined {
  const row = getStatement<AccountRow>(
    database,
    `${SELECT_ACCOUNT} WHERE email_sha256 = ?`,
  ).get(hashEmail(email));
  return row && mapAccountRow(row);
}

export function findAccountById(
  database: Database,
  userId: string,
): Account | undefined {
  const row = getStatement<AccountRow>(
    database,
    `${SELECT_ACCOUNT} WHERE id = ?`,
  ).get(userId);
  return row && mapAccountRow(row);
}

export function findUserByTokenHash(
  database: Database,
  tokenHash: Buffer,
): User | undefined {
  // Runs twice per write, and the driver builds an array faster than an object.
  const row = getStatement<UserRow>(database, SELECT_USER_BY_TOKEN)
    .raw()
    .get(tokenHash);
  if (!row) {
    return undefined;
  }
  const [id, role, language, homeRegion, createdAt] = row;
  return {id, role, language, homeRegion, createdAt};
}

export function insertAccount(
  database: Database,
  {user, email, passwordHash}: Account,
): void {
  getStatement(
    database,
    `INSERT INTO users (id, email_sha256, document_id, role, language, home_region, created_at)
     VALUES (:id, :emailSha256, :documentId, :role, :language, :homeRegion, :createdAt)`,
  ).run({
    ...user,
    emailSha256: hashEmail(email),
    documentId: insertAccountDocument(database, {email, passwordHash}),
  });
}

export function updatePreferences(database: Database, user: User): void {
  getStatement(
    database,
    'UPDATE users SET language = ?, home_region = ? WHERE id = ?',
  ).run(user.language, user.homeRegion, user.id);
}

export function updateRole(
  database: Database,
  userId: string,
  role: User['role'],
): void {
  getStatement(database, 'UPDATE users SET role = ? WHERE id = ?').run(
    role,
    userId,
  );
}

export function updatePasswordHash(
  database: Database,
  {user, email}: Account,
  passwordHash: string,
): void {
  getStatement(database, 'UPDATE users SET document_id = ? WHERE id = ?').run(
    insertAccountDocument(database, {email, passwordHash}),
    user.id,
  );
}

/** Cascades to the tokens, reset code, scientist requests and unsent mail. */
export function deleteUser(database: Database, userId: string): void {
  getStatement(database, 'DELETE FROM users WHERE id = ?').run(userId);
}
