import {
  authenticationSchema,
  loginBodySchema,
  resetBodySchema,
  resetConfirmationBodySchema,
  signUpBodySchema,
} from '../../models/account';
import type {ServerContext} from '../context';
import type {ApiServer} from '../http/types';
import {getClientAddress} from '../http/access-control';
import {describeRefusals, noContentSchema} from '../http/openapi';
import {logIn, signUp} from '../services/authentication-service';
import {
  confirmPasswordReset,
  requestPasswordReset,
} from '../services/password-reset-service';

export function registerAuthRoutes(
  app: ApiServer,
  context: ServerContext,
): void {
  app.post(
    '/auth/signup',
    {
      schema: {
        summary: 'Create an account',
        security: [],
        body: signUpBodySchema,
        response: {
          201: authenticationSchema,
          ...describeRefusals('email_taken', 'validation_failed'),
        },
      },
    },
    async (request, reply) =>
      reply.status(201).send(await signUp(context, request.body)),
  );

  app.post(
    '/auth/login',
    {
      schema: {
        summary: 'Get a bearer token',
        security: [],
        body: loginBodySchema,
        response: {
          200: authenticationSchema,
          ...describeRefusals('invalid_credentials', 'validation_failed'),
        },
      },
    },
    request => logIn(context, request.body, getClientAddress(request)),
  );

  app.post(
    '/auth/reset',
    {
      schema: {
        summary: 'Mail a reset code, if the address has an account',
        security: [],
        body: resetBodySchema,
        response: {
          204: noContentSchema,
          ...describeRefusals('validation_failed'),
        },
      },
    },
    async (request, reply) => {
      await requestPasswordReset(context, request.body.email);
      // Delivery starts after the response, whose timing must not reveal the account.
      reply.raw.once('close', () => app.mailJob.run());
      return reply.status(204).send();
    },
  );

  app.post(
    '/auth/reset/confirm',
    {
      schema: {
        summary: 'Set a new password and revoke every token',
        security: [],
        body: resetConfirmationBodySchema,
        response: {
          204: noContentSchema,
          ...describeRefusals('invalid_reset_code', 'validation_failed'),
        },
      },
    },
    async (request, reply) => {
      await confirmPasswordReset(context, request.body);
      return reply.status(204).send();
    },
  );
}
