import {
  type Authentication,
  loginBodySchema,
  preferencesBodySchema,
  type Profile,
  resetBodySchema,
  resetConfirmationBodySchema,
  signUpBodySchema,
} from '../../models/account';
import {ApiError} from '../../models/api-errors';
import {
  RESET_CODE_LENGTH,
  RESET_CODE_LIFETIME_MINUTES,
} from '../../models/limits';
import {
  createFieldError,
  parseRequestInput,
} from '../../models/request-validation';
import {formatStartOfDay} from '../../server/time';
import {requireAccount, type RouteTable} from './request';
import {
  type FakeAccount,
  type FakeApiState,
  findAccount,
  storeMail,
} from './state';

function issueToken({tokens, user}: FakeAccount): Authentication {
  const token = crypto.randomUUID();
  tokens.add(token);
  return {token, user};
}

function getProfile(state: FakeApiState, {user}: FakeAccount): Profile {
  const requests = state.scientistRequests.filter(
    ({userId}) => userId === user.id,
  );
  return {user, scientistRequest: requests.at(-1) ?? null};
}

function generateResetCode(): string {
  return crypto
    .getRandomValues(new Uint32Array(RESET_CODE_LENGTH))
    .map(value => value % 10)
    .join('');
}

export const accountRoutes: RouteTable = {
  'POST /auth/signup'({state, body, nowMs}) {
    const {language, ...credentials} = parseRequestInput(
      signUpBodySchema,
      body,
    );
    if (findAccount(state, credentials.email)) {
      throw new ApiError('email_taken', 'email already has an account');
    }
    const account: FakeAccount = {
      ...credentials,
      user: {
        id: crypto.randomUUID(),
        role: 'citizen',
        language,
        homeRegion: null,
        createdAt: formatStartOfDay(nowMs),
      },
      tokens: new Set(),
      resetCode: null,
      recordsById: new Map(),
      changeCount: 0,
    };
    state.accounts.push(account);
    return {status: 201, body: issueToken(account)};
  },

  'POST /auth/login'({state, body}) {
    const {email, password} = parseRequestInput(loginBodySchema, body);
    const account = findAccount(state, email);
    if (account?.password !== password) {
      throw new ApiError(
        'invalid_credentials',
        'email or password is incorrect',
      );
    }
    return {status: 200, body: issueToken(account)};
  },

  'POST /auth/logout'(request) {
    requireAccount(request).tokens.delete(request.token);
    return {status: 204};
  },

  'POST /auth/reset'({state, body, nowMs}) {
    const {email} = parseRequestInput(resetBodySchema, body);
    const account = findAccount(state, email);
    if (account) {
      const code = generateResetCode();
      account.resetCode = {
        code,
        expiresAtMs: nowMs + RESET_CODE_LIFETIME_MINUTES * 60_000,
      };
      storeMail(state, {
        to: email,
        subject: 'Password reset',
        text: `Your code is ${code}.`,
      });
    }
    return {status: 204};
  },

  'POST /auth/reset/confirm'({state, body, nowMs}) {
    const {email, code, password} = parseRequestInput(
      resetConfirmationBodySchema,
      body,
    );
    const account = findAccount(state, email);
    if (
      account?.resetCode?.code !== code ||
      account.resetCode.expiresAtMs <= nowMs
    ) {
      throw createFieldError('invalid_reset_code', {
        code: 'is incorrect, expired or already used',
      });
    }
    account.password = password;
    account.resetCode = null;
    account.tokens.clear();
    return {status: 204};
  },

  'GET /me': request => ({
    status: 200,
    body: getProfile(request.state, requireAccount(request)),
  }),

  'PATCH /me'(request) {
    const account = requireAccount(request);
    Object.assign(
      account.user,
      parseRequestInput(preferencesBodySchema, request.body),
    );
    return {status: 200, body: getProfile(request.state, account)};
  },

  'DELETE /me'(request) {
    const {state} = request;
    const {id} = requireAccount(request).user;
    state.accounts = state.accounts.filter(({user}) => user.id !== id);
    state.scientistRequests = state.scientistRequests.filter(
      ({userId}) => userId !== id,
    );
    return {status: 204};
  },
};
