import type {FastifyRequest} from 'fastify';
import {normalizeIP, type RateLimitOptions} from '@fastify/rate-limit';
import {ApiError} from '../../models/api-errors';
import type {ServerContext} from '../context';
import {authenticateToken} from '../services/session-service';
import {MINUTE_MS} from '../time';
import type {ApiServer} from './types';

const BEARER_PATTERN = /^Bearer +(\S+)$/i;
const RATE_LIMIT_KEY_CAPACITY = 50_000;

/** An IPv6 client is identified by its /64 prefix. */
export function getClientAddress(request: FastifyRequest): string {
  return normalizeIP(request.ip ?? '');
}

function addRateLimit(
  scope: ApiServer,
  subject: string,
  max: number,
  keyGenerator: (request: FastifyRequest) => string,
): void {
  const options: RateLimitOptions = {
    max,
    timeWindow: MINUTE_MS,
    cache: RATE_LIMIT_KEY_CAPACITY,
    keyGenerator,
  };
  const countRequest = scope.createRateLimit(options);
  scope.addHook('onRequest', async request => {
    const result = await countRequest(request);
    if (!result.isAllowed && result.isExceeded) {
      throw new ApiError(
        'rate_limited',
        `This ${subject} has exceeded the limit of ${max} requests per minute`,
        {retryAfterSeconds: result.ttlInSeconds},
      );
    }
  });
}

export function limitRequestsPerAddress(
  scope: ApiServer,
  {settings}: ServerContext,
): void {
  addRateLimit(
    scope,
    'IP address',
    settings.AUTH_RATE_LIMIT_PER_MINUTE,
    getClientAddress,
  );
}

/** Authenticates every route of `scope`, before its body is read. */
export function requireSession(scope: ApiServer, context: ServerContext): void {
  scope.decorateRequest('session');
  scope.addHook('onRequest', async request => {
    const token = BEARER_PATTERN.exec(request.headers.authorization ?? '')?.[1];
    request.session = authenticateToken(context, token ?? '');
  });
  addRateLimit(
    scope,
    'account',
    context.settings.RATE_LIMIT_PER_MINUTE,
    request => request.session.user.id,
  );
}

export function requireAdmin(scope: ApiServer): void {
  scope.addHook('onRequest', async request => {
    if (request.session.user.role !== 'admin') {
      throw new ApiError(
        'admin_required',
        'This route requires the role admin',
      );
    }
  });
}
