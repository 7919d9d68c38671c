import {DAY_MS, MINUTE_MS} from '../../server/time';
import {buildPayload} from '../support/observation-payloads';
import {fastPasswordHasher, startTestServer} from '../support/test-server';
import {ApiClient, signUpUser, TEST_PASSWORD} from './api-client';

const NEW_PASSWORD = 'another long password';
const UNKNOWN_EMAIL = 'unknown@example.org';

let nowMs;
let passwordHasher;
let server;
let guest;
let user;

function logIn(email, password, forwardedFor = '192.0.2.1') {
  return guest.sendRequest(
    'POST',
    '/auth/login',
    {email, password},
    {'x-forwarded-for': forwardedFor},
  );
}

function confirmReset(code, email = user.email) {
  return guest.sendRequest('POST', '/auth/reset/confirm', {
    email,
    code,
    password: NEW_PASSWORD,
  });
}

async function requestResetCode() {
  await guest.sendRequest('POST', '/auth/reset', {email: user.email});
  return (await server.inbox.waitForMail(user.email)).text.match(/\d{8}/)[0];
}

async function countStatuses(requestCount, sendRequest) {
  const responses = await Promise.all(
    Array.from({length: requestCount}, (_, index) => sendRequest(index)),
  );
  return responses.reduce(
    (counts, {status}) => ({...counts, [status]: (counts[status] ?? 0) + 1}),
    {},
  );
}

beforeEach(async () => {
  nowMs = Date.UTC(2026, 0, 15, 8, 30);
  passwordHasher = {
    hashPassword: jest.fn(fastPasswordHasher.hashPassword),
    verifyPassword: jest.fn(fastPasswordHasher.verifyPassword),
  };
  server = await startTestServer({
    passwordHasher,
    getNowMs: () => nowMs,
    environment: {
      TRUST_PROXY: 'true',
      RATE_LIMIT_PER_MINUTE: undefined,
      AUTH_RATE_LIMIT_PER_MINUTE: undefined,
    },
  });
  guest = new ApiClient(server);
  user = await signUpUser(server);
});

afterEach(() => server.stop());

test.each([
  ['/auth/login', {password: 'incorrect'}],
  ['/auth/reset', {}],
  ['/auth/reset/confirm', {code: '12345678', password: NEW_PASSWORD}],
])(
  'POST %s gives an unknown address the same answer and hashing work',
  async (path, body) => {
    const measureRequest = async email => {
      jest.clearAllMocks();
      const {status, content} = await guest.sendRequest('POST', path, {
        ...body,
        email,
      });
      return [
        status,
        content,
        Object.values(passwordHasher).map(({mock}) => mock.calls.length),
      ];
    };

    expect(await measureRequest(UNKNOWN_EMAIL)).toEqual(
      await measureRequest(user.email),
    );
  },
);

describe('login', () => {
  test('evaluates only 10 parallel guesses, for known and unknown addresses', async () => {
    for (const email of [user.email, UNKNOWN_EMAIL]) {
      expect(
        await countStatuses(25, index => logIn(email, `guess ${index}`)),
      ).toEqual({401: 10, 429: 15});
    }
  });

  test('blocks the guessing IP address for 15 minutes, but not the user elsewhere', async () => {
    await countStatuses(10, () => logIn(user.email, 'incorrect'));

    const response = await logIn(
      user.email,
      TEST_PASSWORD,
      '198.51.100.7, 192.0.2.1',
    );
    expect(response.errorCode).toBe('rate_limited');
    expect(response.headers.get('retry-after')).toBe('900');
    expect((await logIn(user.email, TEST_PASSWORD, '192.0.2.2')).status).toBe(
      200,
    );

    nowMs += 15 * MINUTE_MS;
    expect((await logIn(user.email, TEST_PASSWORD)).status).toBe(200);
  });

  test('limits guesses from many IP addresses to 100 an hour', async () => {
    expect(
      await countStatuses(105, index =>
        logIn(user.email, 'incorrect', `192.0.2.${index}`),
      ),
    ).toEqual({401: 100, 429: 5});
  });

  test('ignores X-Forwarded-For without TRUST_PROXY', async () => {
    await server.restart({TRUST_PROXY: undefined});

    expect(
      await countStatuses(11, index =>
        logIn(user.email, 'incorrect', `192.0.2.${index}`),
      ),
    ).toEqual({401: 10, 429: 1});
  });

  test('issues no token for a password that is reset during verification', async () => {
    const code = await requestResetCode();
    passwordHasher.verifyPassword.mockImplementationOnce(async () => {
      await confirmReset(code);
      return true;
    });

    expect((await logIn(user.email, TEST_PASSWORD)).status).toBe(401);
  });

  test('revokes the oldest of 101 tokens', async () => {
    await countStatuses(99, () => logIn(user.email, TEST_PASSWORD));
    expect((await user.sendRequest('GET', '/me')).status).toBe(200);

    await logIn(user.email, TEST_PASSWORD);
    expect((await user.sendRequest('GET', '/me')).status).toBe(401);
  });
});

describe('a reset code', () => {
  test('works once, revokes every token and lifts the login limit', async () => {
    await countStatuses(10, () => logIn(user.email, 'incorrect'));
    const code = await requestResetCode();
    nowMs += 15 * MINUTE_MS - 1;

    expect(await countStatuses(2, () => confirmReset(code))).toEqual({
      204: 1,
      422: 1,
    });
    expect((await user.sendRequest('GET', '/me')).status).toBe(401);
    expect((await logIn(user.email, TEST_PASSWORD)).status).toBe(401);
    expect((await logIn(user.email, NEW_PASSWORD)).status).toBe(200);
  });

  test('fails for another account, after a newer code, and after 15 minutes', async () => {
    const firstCode = await requestResetCode();
    const secondCode = await requestResetCode();

    expect(
      (await confirmReset(secondCode, (await signUpUser(server)).email))
        .errorCode,
    ).toBe('invalid_reset_code');
    expect((await confirmReset(firstCode)).errorCode).toBe(
      'invalid_reset_code',
    );
    nowMs += 15 * MINUTE_MS;
    expect((await confirmReset(secondCode)).errorCode).toBe(
      'invalid_reset_code',
    );
  });

  test('has a daily failure limit that survives new codes and a restart', async () => {
    for (let minute = 0; minute < 2; minute++) {
      const incorrectCode =
        (await requestResetCode()) === '00000000' ? '00000001' : '00000000';
      expect(await countStatuses(5, () => confirmReset(incorrectCode))).toEqual(
        {422: 5},
      );
      nowMs += MINUTE_MS;
    }
    await server.restart();

    expect((await confirmReset(await requestResetCode())).errorCode).toBe(
      'rate_limited',
    );
    nowMs += DAY_MS;
    expect((await confirmReset(await requestResetCode())).status).toBe(204);
  });

  test('can be requested 10 times an hour, for known and unknown addresses', async () => {
    for (const email of [user.email, UNKNOWN_EMAIL]) {
      expect(
        await countStatuses(11, () =>
          guest.sendRequest('POST', '/auth/reset', {email}),
        ),
      ).toEqual({204: 10, 429: 1});
    }
  });
});

describe('the per-minute limits', () => {
  test('let 30 volunteers on one IP address sign up, mistype twice and sign in', async () => {
    const statusCounts = await countStatuses(30, async () => {
      const {email} = await signUpUser(server);
      await countStatuses(2, () => logIn(email, 'mistyped', '127.0.0.1'));
      return logIn(email, TEST_PASSWORD, '127.0.0.1');
    });

    expect(statusCounts).toEqual({200: 30});
  });

  test('let one phone upload 2,000 records', async () => {
    const headers = {authorization: `Bearer ${user.token}`};
    await Promise.all(
      Array.from({length: 2000}, () =>
        server.app.inject({
          method: 'POST',
          url: '/observations',
          headers,
          payload: buildPayload(),
        }),
      ),
    );

    expect(await user.listObservations()).toHaveLength(2000);
  });

  test('count per account, and per IP address on the public routes', async () => {
    await server.restart({
      RATE_LIMIT_PER_MINUTE: '3',
      AUTH_RATE_LIMIT_PER_MINUTE: '2',
    });
    const otherUser = await signUpUser(server);
    await countStatuses(3, () => user.sendRequest('GET', '/me'));

    const response = await user.sendRequest('GET', '/me');
    expect(response.body.error).toEqual({
      code: 'rate_limited',
      message: expect.stringContaining('3 requests per minute'),
    });
    expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(0);
    expect((await otherUser.sendRequest('GET', '/me')).status).toBe(200);
    expect(
      await countStatuses(2, () =>
        logIn(user.email, TEST_PASSWORD, '127.0.0.1'),
      ),
    ).toEqual({200: 1, 429: 1});
    expect((await logIn(user.email, TEST_PASSWORD)).status).toBe(200);
  });
});
