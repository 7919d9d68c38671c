import {randomUUID} from 'node:crypto';
import {
  pendingRequestListSchema,
  scientistRequestSchema,
} from '../../models/account';
import {SCIENTIST_REQUEST_BODY} from '../server/api-client';
import {
  describeContract,
  expectRefusal,
  expectStatus,
} from './contract-backends';

describeContract('scientist requests', api => {
  async function createApplicant() {
    const {client, credentials} = await api.createUser();
    const request = await expectStatus(
      client.post('/scientist-requests', SCIENTIST_REQUEST_BODY),
      201,
    );
    return {client, email: credentials.email, request};
  }

  test('a request makes the user pending and appears in the list for admins', async () => {
    const {client, email, request} = await createApplicant();
    const {client: admin} = await api.createUser('admin');

    const {items} = pendingRequestListSchema.parse(
      await expectStatus(admin.get('/admin/requests'), 200),
    );

    expect(scientistRequestSchema.parse(request)).toMatchObject({
      ...SCIENTIST_REQUEST_BODY,
      status: 'pending',
      createdAt: expect.stringContaining('T00:00:00.000Z'),
      decidedAt: null,
    });
    expect(items.at(-1)).toEqual({...request, email});
    expect((await client.get('/me')).data).toMatchObject({
      user: {role: 'scientist_pending'},
      scientistRequest: request,
    });
  });

  test('a request from a pending user, a scientist or an admin is 409', async () => {
    for (const {client} of [
      await createApplicant(),
      await api.createUser('scientist'),
      await api.createUser('admin'),
    ]) {
      await expectRefusal(
        client.post('/scientist-requests', SCIENTIST_REQUEST_BODY),
        409,
        'request_exists',
      );
    }
  });

  test.each([
    ['a blank institution', {institution: ' '}, 'validation_failed'],
    ['19 characters', {justification: 'x'.repeat(19)}, 'validation_failed'],
    ['501 characters', {justification: 'x'.repeat(501)}, 'validation_failed'],
    [
      'a position',
      {justification: 'I monitor the nests at -17.5388, -149.8295'},
      'plaintext_coordinates',
    ],
  ])(
    'a request with %s is 422',
    async (_description, changes, expectedCode) => {
      const {client} = await api.createUser();
      await expectRefusal(
        client.post('/scientist-requests', {
          ...SCIENTIST_REQUEST_BODY,
          ...changes,
        }),
        422,
        expectedCode,
      );
    },
  );

  test.each([
    ['approve', 'approved', 'scientist'],
    ['reject', 'rejected', 'citizen'],
  ])(
    '%s sets the role, mails the applicant and is final',
    async (action, status, role) => {
      const {client, email, request} = await createApplicant();
      const {client: admin} = await api.createUser('admin');

      const decided = await expectStatus(
        admin.post(`/admin/requests/${request.id}/${action}`),
        200,
      );

      expect(decided).toEqual({
        ...request,
        status,
        decidedAt: expect.any(String),
      });
      expect((await client.get('/me')).data).toMatchObject({
        user: {role},
        scientistRequest: decided,
      });
      expect((await api.waitForMail(email)).subject).toMatch(/scientist/i);
      expect(
        (await admin.get('/admin/requests')).data.items,
      ).not.toContainEqual(expect.objectContaining({id: request.id}));
      await expectRefusal(
        admin.post(`/admin/requests/${request.id}/${action}`),
        409,
        'request_decided',
      );
      await expectRefusal(
        admin.post(`/admin/requests/${randomUUID()}/${action}`),
        404,
        'not_found',
      );
    },
  );

  test('a rejected user can send a new request', async () => {
    const {client, request} = await createApplicant();
    const {client: admin} = await api.createUser('admin');
    await admin.post(`/admin/requests/${request.id}/reject`);

    const newRequest = await expectStatus(
      client.post('/scientist-requests', SCIENTIST_REQUEST_BODY),
      201,
    );

    expect((await client.get('/me')).data.scientistRequest).toEqual(newRequest);
  });

  test('the admin routes are 403 for every other role', async () => {
    const applicant = await createApplicant();
    const url = `/admin/requests/${applicant.request.id}`;

    for (const {client} of [
      applicant,
      await api.createUser(),
      await api.createUser('scientist'),
    ]) {
      await expectRefusal(client.get('/admin/requests'), 403, 'admin_required');
      await expectRefusal(client.post(`${url}/approve`), 403, 'admin_required');
      await expectRefusal(client.post(`${url}/reject`), 403, 'admin_required');
    }
  });
});
