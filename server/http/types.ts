import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type {ZodTypeProvider} from 'fastify-type-provider-zod';
import type {BackgroundJob} from '../background-job';
import type {Session} from '../services/session-service';

export type ApiServer = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

declare module 'fastify' {
  interface FastifyInstance {
    mailJob: BackgroundJob;
    erasureJob: BackgroundJob;
  }

  interface FastifyRequest {
    /** Set in the scopes that call `requireSession`. */
    session: Session;
  }
}
