import {
  preferencesBodySchema,
  profileSchema,
  scientistRequestBodySchema,
  scientistRequestSchema,
} from '../../models/account';
import type {ServerContext} from '../context';
import type {ApiServer} from '../http/types';
import {describeRefusals, noContentSchema} from '../http/openapi';
import {deleteAccount} from '../services/erasure-service';
import {getProfile, updateProfile} from '../services/profile-service';
import {submitScientistRequest} from '../services/scientist-request-service';
import {revokeSession} from '../services/session-service';

export function registerAccountRoutes(
  app: ApiServer,
  context: ServerContext,
): void {
  app.post(
    '/auth/logout',
    {
      schema: {
        summary: 'Revoke the bearer token',
        response: {204: noContentSchema},
      },
    },
    async (request, reply) => {
      await revokeSession(context, request.session);
      return reply.status(204).send();
    },
  );

  app.get(
    '/me',
    {
      schema: {
        summary: 'Get the user and their latest scientist request',
        response: {200: profileSchema},
      },
    },
    async request => getProfile(context, request.session.user),
  );

  app.patch(
    '/me',
    {
      schema: {
        summary: 'Change the language or the home region',
        body: preferencesBodySchema,
        response: {
          200: profileSchema,
          ...describeRefusals('validation_failed'),
        },
      },
    },
    request => updateProfile(context, request.session, request.body),
  );

  app.delete(
    '/me',
    {
      schema: {
        summary: 'Delete the account with its records and photos',
        response: {204: noContentSchema},
      },
    },
    async (request, reply) => {
      await deleteAccount(context, request.session);
      return reply.status(204).send();
    },
  );

  app.post(
    '/scientist-requests',
    {
      schema: {
        summary: 'Request the scientist role',
        body: scientistRequestBodySchema,
        response: {
          201: scientistRequestSchema,
          ...describeRefusals(
            'request_exists',
            'validation_failed',
            'plaintext_coordinates',
          ),
        },
      },
    },
    async (request, reply) =>
      reply
        .status(201)
        .send(
          await submitScientistRequest(context, request.session, request.body),
        ),
  );
}
