import {randomUUID} from 'node:crypto';
import {authenticationSchema, profileSchema} from '../../models/account';
import {buildPayload} from '../support/observation-payloads';
import {
  describeContract,
  expectRefusal,
  expectStatus,
  listObservations,
} from './contract-backends';

describeContract('accounts', api => {
  test('GET /health needs no token', async () => {
    expect(await expectStatus(api.guest.get('/health'), 200)).toEqual({
      status: 'ok',
    });
  });

  test('an unknown route is 404', () =>
    expectRefusal(api.guest.get('/turtles'), 404, 'not_found'));

  test.each([
    'POST /auth/logout',
    'GET /me',
    'PATCH /me',
    'DELETE /me',
    'POST /observations',
    'PUT /observations/:id',
    'DELETE /observations/:id',
    'GET /observations?mine=1',
    'POST /photos',
    'GET /photos/:id',
    'POST /scientist-requests',
    'GET /admin/requests',
    'POST /admin/requests/:id/approve',
    'POST /admin/requests/:id/reject',
  ])('%s is 401 without a valid token', async route => {
    const [method, url] = route.replace(':id', randomUUID()).split(' ');
    for (const client of [api.guest, api.createClient('unknown-token')]) {
      await expectRefusal(
        client.request({method, url}),
        401,
        'unauthenticated',
      );
    }
  });

  test('sign-up creates a citizen, and login ignores the case and spaces of the address', async () => {
    const password = 'long enough';
    const signUp = await expectStatus(
      api.guest.post('/auth/signup', {
        email: 'Hina@Example.org',
        password,
        language: 'ty',
      }),
      201,
    );
    const login = await expectStatus(
      api.guest.post('/auth/login', {email: ' hina@example.ORG ', password}),
      200,
    );

    expect(authenticationSchema.parse(signUp).user).toMatchObject({
      role: 'citizen',
      language: 'ty',
      homeRegion: null,
      createdAt: expect.stringContaining('T00:00:00.000Z'),
    });
    expect(login.user).toEqual(signUp.user);
    expect(login.token).not.toBe(signUp.token);
  });

  test('sign-up refuses a taken address with 409 and invalid fields with 422', async () => {
    const {credentials} = await api.createUser();
    await expectRefusal(
      api.guest.post('/auth/signup', credentials),
      409,
      'email_taken',
    );

    const {error} = await expectRefusal(
      api.guest.post('/auth/signup', {
        email: 'hina',
        password: 'short',
        language: 'de',
      }),
      422,
      'validation_failed',
    );
    expect(Object.keys(error.fields).sort()).toEqual([
      'email',
      'language',
      'password',
    ]);
  });

  test('login gives the same 401 for a wrong password and an unknown address', async () => {
    const {credentials} = await api.createUser();
    const [first, second] = await Promise.all(
      [{password: 'wrong password'}, {email: 'unknown@example.org'}].map(
        changes =>
          expectRefusal(
            api.guest.post('/auth/login', {...credentials, ...changes}),
            401,
            'invalid_credentials',
          ),
      ),
    );
    expect(first).toEqual(second);
  });

  test('logout revokes only its own token', async () => {
    const {client, credentials} = await api.createUser();
    const {data} = await api.guest.post('/auth/login', credentials);

    await expectStatus(client.post('/auth/logout'), 204);

    await expectRefusal(client.get('/me'), 401, 'unauthenticated');
    await expectStatus(api.createClient(data.token).get('/me'), 200);
  });

  test('a reset request for an unknown address is 204', () =>
    expectStatus(
      api.guest.post('/auth/reset', {email: 'unknown@example.org'}),
      204,
    ));

  test('the mailed code sets the password once and revokes every token', async () => {
    const {client, credentials} = await api.createUser();
    const {email} = credentials;
    const password = 'replacement password';
    const confirmReset = (code: string) =>
      api.guest.post('/auth/reset/confirm', {email, code, password});

    await expectStatus(api.guest.post('/auth/reset', {email}), 204);
    const [mailedCode] = /\d{8}/.exec((await api.waitForMail(email)).text);
    const incorrectCode = mailedCode.replace(/\d/, digit =>
      String(9 - Number(digit)),
    );

    await expectRefusal(confirmReset(incorrectCode), 422, 'invalid_reset_code');
    await expectStatus(confirmReset(mailedCode), 204);
    await expectRefusal(confirmReset(mailedCode), 422, 'invalid_reset_code');
    await expectRefusal(client.get('/me'), 401, 'unauthenticated');
    await expectRefusal(
      api.guest.post('/auth/login', credentials),
      401,
      'invalid_credentials',
    );
    await expectStatus(api.guest.post('/auth/login', {email, password}), 200);
  });

  test('PATCH /me changes only the preferences that it names', async () => {
    const {client} = await api.createUser();
    await expectStatus(client.patch('/me', {homeRegion: 'S18W150'}), 200);
    const profile = await expectStatus(
      client.patch('/me', {language: 'fr'}),
      200,
    );

    expect(profileSchema.parse(profile)).toMatchObject({
      user: {language: 'fr', homeRegion: 'S18W150'},
      scientistRequest: null,
    });
    expect(await expectStatus(client.get('/me'), 200)).toEqual(profile);
  });

  test.each([{role: 'admin'}, {homeRegion: 'Moorea'}, {language: 'de'}])(
    'PATCH /me refuses %j',
    async body => {
      const {client} = await api.createUser();
      await expectRefusal(client.patch('/me', body), 422, 'validation_failed');
    },
  );

  test('DELETE /me removes the account and its records', async () => {
    const {client, credentials} = await api.createUser();
    const payload = buildPayload();
    await expectStatus(client.post('/observations', payload), 201);

    await expectStatus(client.delete('/me'), 204);

    await expectRefusal(client.get('/me'), 401, 'unauthenticated');
    const {token} = await expectStatus(
      api.guest.post('/auth/signup', credentials),
      201,
    );
    const newClient = api.createClient(token);
    expect(
      (await listObservations(newClient, {includeDeleted: 1})).items,
    ).toEqual([]);
    await expectStatus(newClient.post('/observations', payload), 201);
  });
});
