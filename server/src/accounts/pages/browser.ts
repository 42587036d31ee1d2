import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { ApiError } from '../../http/apiError.ts';
import { perMinute } from '../../http/rateLimits.ts';
import type { Html } from './html.ts';
import type { PageState } from './pages.ts';

export const PAGE_ROUTE = { config: { public: true }, schema: { hide: true } };
/** For each address: far more than a household types, and far fewer than guessing needs. */
export const FORM_ROUTE = { ...PAGE_ROUTE, config: { public: true, rateLimit: perMinute(30) } };

/** As it came, because its signature covers it. */
export const queryOf = ({ url }: FastifyRequest) => /\?(.*)/.exec(url)?.[1] ?? '';

export const sendPage = (reply: FastifyReply, page: Html) =>
  reply.type('text/html; charset=utf-8').header('cache-control', 'no-store').send(page.markup);

/** What is wrong with a posted form, by field name. */
export class FormProblems extends ApiError {
  constructor(readonly problems: Record<string, string>) {
    super('invalid', Object.values(problems).join('. '));
  }
}

const typedSchema = z.record(z.string(), z.string()).catch({});

/** A handler that checks the form and acts on it, or shows it again with its problems. */
export function formHandler<Schema extends z.ZodType>(
  schema: Schema,
  show: (state: PageState) => Html,
  act: (values: z.output<Schema>, flow: string, reply: FastifyReply) => Promise<unknown>,
) {
  return async (request: FastifyRequest, reply: FastifyReply) => {
    const [flow, typed] = [queryOf(request), typedSchema.parse(request.body)];
    try {
      return await act(check(schema, typed), flow, reply);
    } catch (error) {
      if (!(error instanceof FormProblems)) throw error;
      return sendPage(reply.status(400), show({ flow, typed, problems: error.problems }));
    }
  };
}

function check<Schema extends z.ZodType>(schema: Schema, typed: unknown): z.output<Schema> {
  const { success, data, error } = schema.safeParse(typed);
  if (success) return data;
  const problems = error.issues.map(({ path, message }) => [String(path[0]), message] as const);
  throw new FormProblems(Object.fromEntries(problems));
}
