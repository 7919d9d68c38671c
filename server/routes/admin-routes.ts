import {z} from 'zod';
import {
  pendingRequestListSchema,
  scientistRequestSchema,
} from '../../models/account';
import type {ServerContext} from '../context';
import type {ApiServer} from '../http/types';
import {describeRefusals} from '../http/openapi';
import {listPendingRequests} from '../repositories/scientist-request-repository';
import {decideScientistRequest} from '../services/scientist-request-service';

const STATUS_BY_ACTION = {approve: 'approved', reject: 'rejected'} as const;

export function registerAdminRoutes(
  app: ApiServer,
  context: ServerContext,
): void {
  app.get(
    '/admin/requests',
    {
      schema: {
        summary: 'List the pending scientist requests, oldest first',
        response: {
          200: pendingRequestListSchema,
          ...describeRefusals('admin_required'),
        },
      },
    },
    async () => ({items: listPendingRequests(context.database)}),
  );

  for (const [action, status] of Object.entries(STATUS_BY_ACTION)) {
    app.post(
      `/admin/requests/:id/${action}`,
      {
        schema: {
          summary: `Mark a request as ${status} and mail the applicant`,
          params: z.object({id: z.string()}),
          response: {
            200: scientistRequestSchema,
            ...describeRefusals(
              'admin_required',
              'not_found',
              'request_decided',
            ),
          },
        },
      },
      async ({session, params}) => {
        const decidedRequest = await decideScientistRequest(
          context,
          session,
          params.id,
          status,
        );
        app.mailJob.run();
        return decidedRequest;
      },
    );
  }
}
