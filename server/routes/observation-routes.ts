import type {FastifyRequest} from 'fastify';
import {z} from 'zod';
import {idSchema} from '../../models/observation';
import {
  observationPageSchema,
  observationPayloadSchema,
  observationQuerySchema,
  observationUpdateSchema,
  storedObservationSchema,
  tombstoneSchema,
} from '../../models/observation-api';
import {
  assertIdMatchesPath,
  assertRoleCanWrite,
} from '../../models/observation-rules';
import type {ServerContext} from '../context';
import type {ApiServer} from '../http/types';
import {describeRefusals} from '../http/openapi';
import {
  createObservation,
  deleteObservation,
  listObservations,
  replaceObservation,
} from '../services/observation-service';

const paramsSchema = z.object({id: idSchema});
const WRITE_REFUSALS = describeRefusals(
  'scientist_required',
  'not_found',
  'observation_deleted',
  'validation_failed',
  'plaintext_coordinates',
  'observed_in_future',
);

async function authorizeBody({session, body}: FastifyRequest): Promise<void> {
  assertRoleCanWrite(session.user.role, body);
}

export function registerObservationRoutes(
  app: ApiServer,
  context: ServerContext,
): void {
  app.post(
    '/observations',
    {
      preValidation: authorizeBody,
      schema: {
        summary: 'Store an observation; a known id returns the stored one',
        body: observationPayloadSchema,
        response: {
          200: storedObservationSchema,
          201: storedObservationSchema,
          ...WRITE_REFUSALS,
          ...describeRefusals('quota_exceeded'),
        },
      },
    },
    async ({session, body}, reply) => {
      const {observation, isCreated} = await createObservation(
        context,
        session,
        body,
      );
      reply.status(isCreated ? 201 : 200);
      return observation;
    },
  );

  app.put(
    '/observations/:id',
    {
      preValidation: authorizeBody,
      schema: {
        summary: 'Replace an observation',
        params: paramsSchema,
        body: observationUpdateSchema,
        response: {
          200: storedObservationSchema,
          ...WRITE_REFUSALS,
          ...describeRefusals('revision_conflict'),
        },
      },
    },
    async ({session, params, body}) => {
      assertIdMatchesPath(body.id, params.id);
      return replaceObservation(context, session, body);
    },
  );

  app.delete(
    '/observations/:id',
    {
      schema: {
        summary: 'Erase an observation and keep a tombstone',
        params: paramsSchema,
        response: {
          200: tombstoneSchema,
          ...describeRefusals('not_found', 'validation_failed'),
        },
      },
    },
    ({session, params}) => deleteObservation(context, session, params.id),
  );

  app.get(
    '/observations',
    {
      schema: {
        summary: "List the user's observations in order of change",
        querystring: observationQuerySchema,
        response: {
          200: observationPageSchema,
          ...describeRefusals('validation_failed'),
        },
      },
    },
    async ({session, query}) => listObservations(context, session, query),
  );
}
