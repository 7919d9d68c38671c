import axios, {type AxiosAdapter, type InternalAxiosRequestConfig} from 'axios';
import {ApiError} from '../../models/api-errors';
import {MAX_JSON_BODY_BYTES} from '../../models/limits';
import type {Role} from '../../models/roles';
import {
  applyNetworkMode,
  type NetworkMode,
  settleResponse,
} from '../network-conditions';
import {accountRoutes} from './account-routes';
import {findPlaintextCoordinates} from './leak-check';
import {observationRoutes} from './observation-routes';
import {
  type FakeResponse,
  type PhotoSanitizer,
  rejectNotFound,
  type RouteTable,
} from './request';
import {scientistRequestRoutes} from './scientist-request-routes';
import {createEmptyState, type FakeApiState, findAccount} from './state';

interface FakeApi {
  adapter: AxiosAdapter;
  state: FakeApiState;
  setNetworkMode(mode: NetworkMode): void;
  setRole(email: string, role: Role): void;
  /** Throws if a request since the last call held a position, even one that was refused. */
  assertNoPlaintextCoordinates(): void;
}

const routeTable: RouteTable = {
  'GET /health': () => ({status: 200, body: {status: 'ok'}}),
  ...accountRoutes,
  ...scientistRequestRoutes,
  ...observationRoutes,
};

const routes = Object.entries(routeTable).map(([route, handleRoute]) => ({
  pattern: new RegExp(`^${route.replace(/:\w+/, '([^/]+)')}$`),
  handleRoute,
}));

function parseBody(data: unknown): unknown {
  if (data instanceof FormData) {
    return Object.fromEntries(data);
  }
  if (typeof data !== 'string') {
    return undefined;
  }
  if (new Blob([data]).size > MAX_JSON_BODY_BYTES) {
    throw new ApiError(
      'body_too_large',
      `The body exceeds ${MAX_JSON_BODY_BYTES} bytes`,
    );
  }
  try {
    return JSON.parse(data);
  } catch {
    throw new ApiError('malformed_request', 'The body is not valid JSON');
  }
}

function convertRefusal(error: unknown): FakeResponse {
  if (error instanceof ApiError) {
    return {status: error.status, body: error.toResponseBody()};
  }
  throw error;
}

/** An in-memory implementation of the HTTP API, without rate limits or quotas. */
export function createFakeApi(
  sanitizePhoto: PhotoSanitizer,
  {state = createEmptyState(), getNowMs = Date.now} = {},
): FakeApi {
  const leaks: string[] = [];
  let networkMode: NetworkMode = 'online';

  async function handleRequest(
    config: InternalAxiosRequestConfig,
  ): Promise<FakeResponse> {
    const [path, queryString] = axios
      .getUri({...config, baseURL: ''})
      .split('?');
    const requestLine = `${config.method?.toUpperCase()} ${path}`;
    const query = Object.fromEntries(new URLSearchParams(queryString));
    const body = parseBody(config.data);
    leaks.push(
      ...(await findPlaintextCoordinates(
        {path, query, body},
        `${requestLine} request`,
      )),
    );
    const token = String(config.headers.get('Authorization')).replace(
      'Bearer ',
      '',
    );
    for (const {pattern, handleRoute} of routes) {
      const match = pattern.exec(requestLine);
      if (match) {
        return handleRoute({
          state,
          sanitizePhoto,
          nowMs: getNowMs(),
          token,
          parameter: match[1] ?? '',
          query,
          body,
        });
      }
    }
    return rejectNotFound('route');
  }

  const adapter: AxiosAdapter = async config => {
    const {status, body} = await handleRequest(config).catch(convertRefusal);
    return body instanceof Uint8Array
      ? settleResponse(config, status, body.slice().buffer, 'image/jpeg')
      : settleResponse(config, status, body ? JSON.stringify(body) : '');
  };

  return {
    adapter: applyNetworkMode(adapter, () => networkMode),
    state,
    setNetworkMode(mode) {
      networkMode = mode;
    },
    setRole(email, role) {
      const {user} = findAccount(state, email) ?? rejectNotFound('account');
      user.role = role;
    },
    assertNoPlaintextCoordinates() {
      if (leaks.length > 0) {
        throw new Error(
          `Plaintext coordinates in ${leaks.splice(0).join(', ')}`,
        );
      }
    },
  };
}
