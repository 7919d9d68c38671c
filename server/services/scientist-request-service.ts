import {randomUUID} from 'node:crypto';
import type {Database} from 'better-sqlite3';
import type {
  ScientistRequest,
  ScientistRequestBody,
} from '../../models/account';
import {ApiError} from '../../models/api-errors';
import {assertNoCoordinatesInText} from '../../models/request-validation';
import type {Role} from '../../models/roles';
import type {ServerContext} from '../context';
import {insertOutboxEntry} from '../repositories/outbox-repository';
import {
  findLatestRequest,
  findRequestById,
  insertRequest,
  updateRequestDecision,
} from '../repositories/scientist-request-repository';
import {updateRole} from '../repositories/user-repository';
import {DAY_MS, formatStartOfDay} from '../time';
import {commitAsUser, type Session} from './session-service';

const DECISION_MAIL_LIFETIME_MS = 30 * DAY_MS;

export function submitScientistRequest(
  context: ServerContext,
  session: Session,
  body: ScientistRequestBody,
): Promise<ScientistRequest> {
  const {database} = context;
  assertNoCoordinatesInText(body);
  return commitAsUser(context, session, user => {
    if (
      user.role === 'scientist' ||
      user.role === 'admin' ||
      findLatestRequest(database, user.id)?.status === 'pending'
    ) {
      throw new ApiError(
        'request_exists',
        `A user with the role ${user.role} cannot submit a scientist request`,
      );
    }
    const request: ScientistRequest = {
      id: randomUUID(),
      userId: user.id,
      ...body,
      status: 'pending',
      createdAt: formatStartOfDay(context.getNowMs()),
      decidedAt: null,
    };
    insertRequest(database, request);
    updateRole(database, user.id, 'scientist_pending');
    return request;
  });
}

/** Sets the applicant's role and queues their mail in the same transaction. */
export function decideScientistRequest(
  context: ServerContext,
  session: Session,
  requestId: string,
  status: 'approved' | 'rejected',
): Promise<ScientistRequest> {
  const {database} = context;
  return commitAsUser(context, session, () => {
    const request = findRequestById(database, requestId);
    if (!request) {
      throw new ApiError('not_found', 'No scientist request has this id');
    }
    if (request.status !== 'pending') {
      throw new ApiError(
        'request_decided',
        `The request is already ${request.status}`,
      );
    }
    const nowMs = context.getNowMs();
    const decidedAt = new Date(nowMs).toISOString();
    assignRole(
      database,
      request.userId,
      status === 'approved' ? 'scientist' : 'citizen',
      decidedAt,
    );
    insertOutboxEntry(database, {
      userId: request.userId,
      kind: `request_${status}`,
      expiresAtMs: nowMs + DECISION_MAIL_LIFETIME_MS,
    });
    return {...request, status, decidedAt};
  });
}

/**
 * Sets a role and closes the user's pending request, whose later decision would
 * overwrite that role. Must run inside a transaction.
 */
export function assignRole(
  database: Database,
  userId: string,
  role: Role,
  decidedAt: string,
): void {
  updateRole(database, userId, role);
  const request = findLatestRequest(database, userId);
  if (request?.status === 'pending' && role !== 'scientist_pending') {
    const status = role === 'scientist' ? 'approved' : 'rejected';
    updateRequestDecision(database, {...request, status, decidedAt});
  }
}
