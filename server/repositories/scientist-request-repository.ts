import type {Database} from 'better-sqlite3';
import type {PendingRequest, ScientistRequest} from '../../models/account';
import {getStatement} from '../database/statements';
import {insertAccountDocument} from './document-repository';

const REQUEST_COLUMNS = `request.id, user_id AS userId,
  document.json ->> 'institution' AS institution,
  document.json ->> 'justification' AS justification,
  status, request.created_at AS createdAt, decided_at AS decidedAt`;
const REQUEST_TABLES =
  'scientist_requests AS request JOIN account_documents AS document USING (document_id)';

export function findRequestById(
  database: Database,
  id: string,
): ScientistRequest | undefined {
  return getStatement<ScientistRequest>(
    database,
    `SELECT ${REQUEST_COLUMNS} FROM ${REQUEST_TABLES} WHERE id = ?`,
  ).get(id);
}

export function findLatestRequest(
  database: Database,
  userId: string,
): ScientistRequest | undefined {
  return getStatement<ScientistRequest>(
    database,
    `SELECT ${REQUEST_COLUMNS} FROM ${REQUEST_TABLES}
     WHERE user_id = ? ORDER BY row_id DESC LIMIT 1`,
  ).get(userId);
}

/** Oldest first. */
export function listPendingRequests(database: Database): PendingRequest[] {
  return getStatement<PendingRequest>(
    database,
    `SELECT ${REQUEST_COLUMNS}, credentials.json ->> 'email' AS email
     FROM ${REQUEST_TABLES} JOIN users ON users.id = user_id
     JOIN account_documents AS credentials ON credentials.document_id = users.document_id
     WHERE status = 'pending' ORDER BY row_id`,
  ).all();
}

export function insertRequest(
  database: Database,
  {institution, justification, ...request}: ScientistRequest,
): void {
  getStatement(
    database,
    `INSERT INTO scientist_requests (id, user_id, document_id, status, created_at)
     VALUES (:id, :userId, :documentId, :status, :createdAt)`,
  ).run({
    ...request,
    documentId: insertAccountDocument(database, {institution, justification}),
  });
}

export function updateRequestDecision(
  database: Database,
  request: ScientistRequest,
): void {
  getStatement(
    database,
    'UPDATE scientist_requests SET status = :status, decided_at = :decidedAt WHERE id = :id',
  ).run(request);
}
