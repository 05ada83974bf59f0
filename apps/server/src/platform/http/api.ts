import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Viewer } from '../viewer';

/** Fastify, with request and reply types taken from each route's zod schemas. */
export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on every route that is not public. */
    viewer: Viewer;
  }
  interface FastifyContextConfig {
    /** Who may call the route. Without this, a member who has finished onboarding. */
    access?: 'public' | 'signedIn' | 'moderator';
  }
}

/** The `response` of a route that ends with `reply.code(204).send()`. */
export const noContent = { 204: z.undefined() };
