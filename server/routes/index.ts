import {z} from 'zod';
import type {ServerContext} from '../context';
import type {ApiServer} from '../http/types';
import {
  limitRequestsPerAddress,
  requireAdmin,
  requireSession,
} from '../http/access-control';
import {registerAccountRoutes} from './account-routes';
import {registerAdminRoutes} from './admin-routes';
import {registerAuthRoutes} from './auth-routes';
import {registerObservationRoutes} from './observation-routes';
import {registerPhotoRoutes} from './photo-routes';

/** Each nested scope inherits the access rules of its parent. */
export function registerRoutes(app: ApiServer, context: ServerContext): void {
  app.get(
    '/health',
    {
      schema: {
        summary: 'Check that the server is running',
        security: [],
        response: {200: z.object({status: z.string()})},
      },
    },
    async () => ({status: 'ok'}),
  );

  app.register(async (guestScope: ApiServer) => {
    limitRequestsPerAddress(guestScope, context);
    registerAuthRoutes(guestScope, context);
  });

  app.register(async (userScope: ApiServer) => {
    requireSession(userScope, context);
    registerAccountRoutes(userScope, context);
    registerObservationRoutes(userScope, context);
    userScope.register((photoScope: ApiServer) =>
      registerPhotoRoutes(photoScope, context),
    );
    userScope.register(async (adminScope: ApiServer) => {
      requireAdmin(adminScope);
      registerAdminRoutes(adminScope, context);
    });
  });
}
