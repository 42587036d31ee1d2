import type { IncomingMessage, Server, ServerResponse } from 'node:http';
import type { FastifyBaseLogger, FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';

export type App = FastifyInstance<
  Server,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export interface Caller {
  userId: string;
  /** Names one phone's sign-in, and stays the same across its refreshes. */
  signInId: string;
}

/** Undefined for a token that is unknown, expired or revoked. */
export type Authenticate = (accessToken: string) => Promise<Caller | undefined>;

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on every route that is not public. */
    caller: Caller;
  }
  interface FastifyContextConfig {
    /** Routes need a bearer token unless they say this. */
    public?: boolean;
  }
}
