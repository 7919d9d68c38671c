import swagger from '@fastify/swagger';
import {
  jsonSchemaTransform,
  jsonSchemaTransformObject,
} from 'fastify-type-provider-zod';
import {z} from 'zod';
import {
  type ApiErrorCode,
  errorResponseSchema,
  STATUS_BY_ERROR_CODE,
} from '../../models/api-errors';
import {storedObservationSchema} from '../../models/observation-api';
import {version} from '../package.json';
import type {ApiServer} from './types';

z.globalRegistry.add(errorResponseSchema, {id: 'ErrorResponse'});
z.globalRegistry.add(storedObservationSchema, {id: 'StoredObservation'});

export const noContentSchema = z.undefined().describe('No content');

/** Builds the `response` entries of a route's refusals, grouped by status. */
export function describeRefusals(...codes: ApiErrorCode[]): object {
  return Object.fromEntries(
    codes.map(code => [
      STATUS_BY_ERROR_CODE[code],
      {
        description: codes
          .filter(
            other => STATUS_BY_ERROR_CODE[other] === STATUS_BY_ERROR_CODE[code],
          )
          .join(', '),
        content: {'application/json': {schema: errorResponseSchema}},
      },
    ]),
  );
}

/** Makes `app.swagger()` describe the routes registered later. It adds no route. */
export async function registerOpenApi(app: ApiServer): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {
        title: 'Honulog API',
        version,
        description:
          'Each operation lists its own refusals. docs/api.md lists those that any route can return.',
      },
      components: {
        securitySchemes: {bearerToken: {type: 'http', scheme: 'bearer'}},
      },
      security: [{bearerToken: []}],
    },
    transform: jsonSchemaTransform,
    transformObject: jsonSchemaTransformObject,
  });
}
