import { PAGE_PATHS } from '@boiler/server/accounts/pages/paths';
import { beginFlow, PASSWORD, postForm } from '@boiler/server/accounts/testing/codeFlow';
import type { TestAnswer } from '@boiler/server/testing/testClient';
import { reportedAlarm } from '@boiler/server/testing/testController';
import type { TestServer } from '@boiler/server/testing/testServer';
import { ERROR_STATUS, errorBodySchema } from '@boiler/shared/contract/error';
import { OAUTH } from '@boiler/shared/contract/user';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { oddText, samplesOf, type JsonSchema } from './testing/fromSchema.ts';
import { expectReadable, FUZZ_RUNS, KNOWN, startTarget } from './testing/fuzzTarget.ts';

interface Operation {
  parameters?: { in: string; name: string; required: boolean; schema: JsonSchema }[];
  requestBody?: { content: Record<string, { schema: JsonSchema }> };
}

/** These answer as OAuth prescribes, and have a test of their own. */
const OAUTH_PATHS: string[] = [OAUTH.authorizePath, OAUTH.tokenPath];

/** As it goes in an address, where half a surrogate pair becomes a replacement character. */
const escaped = (value: unknown) => encodeURIComponent(Buffer.from(String(value)).toString());

/** A whole request as one schema. The device's `id` is named apart from a body's. */
function requestSchemaOf({ parameters = [], requestBody }: Operation): JsonSchema {
  const nameOf = ({ name, in: place }: (typeof parameters)[0]) => `${place}:${name}`;
  const body = requestBody?.content['application/json']?.schema;
  return {
    type: 'object',
    properties: {
      ...Object.fromEntries(parameters.map((one) => [nameOf(one), one.schema])),
      ...(body && { body }),
    },
    required: [
      ...parameters.filter(({ required }) => required).map(nameOf),
      ...(body ? ['body'] : []),
    ],
  };
}

function addressOf(route: string, fields: Record<string, unknown>): string {
  const query = Object.entries(fields)
    .filter(([name]) => name.startsWith('query:'))
    .map(([name, value]) => `${name.slice('query:'.length)}=${escaped(value)}`);
  const path = route.replace(/{(\w+)}/g, (_, name) => escaped(fields[`path:${name}`]));
  return `${path}?${query.join('&')}`;
}

function isAsDocumented({ status, body }: TestAnswer): boolean {
  const code = errorBodySchema.safeParse(body).data?.error.code;
  return status < 400 || (status < 500 && code !== undefined && ERROR_STATUS[code] === status);
}

/** Each route has an owner of its own, since some delete what the others need. */
async function fuzzRoute(server: TestServer, method: string, route: string, operation: Operation) {
  const owner = await server.signIn(`${method}${route.replace(/\W/g, '')}@example.com`);
  const { controller, device, path } = await server.pair(owner);
  await controller.report({ feederSecondsToday: 60 }, { alarms: [reportedAlarm()] });
  controller.link.onFrame = ({ type, payload }) => {
    if (type !== 'command:run') return;
    controller.link.send('command:answered', { id: payload.command.id, error: null });
  };

  const known = { ...KNOWN, 'path:id': [device.id], code: ['482913'] };
  for (const sample of samplesOf(requestSchemaOf(operation), known, FUZZ_RUNS)) {
    const fields = Object(sample);
    const address = addressOf(route, fields);
    const answer = await owner.request(method, address, fields.body);
    const request = `${method} ${address} ${JSON.stringify(fields.body)}`;
    expect.soft(isAsDocumented(answer), `${answer.status} for ${request}`).toBe(true);
  }
  if (method !== 'GET') await expectReadable(owner, path, `${method} ${route}`);
}

test('no request to a documented route fails inside the server, or in another shape', async () => {
  const { server, errors } = await startTarget();
  const paths: Record<string, Record<string, Operation>> = (
    await server.anonymous.read('/openapi.json')
  ).paths;
  const routes = Object.entries(paths).filter(([route]) => !OAUTH_PATHS.includes(route));
  expect(routes.map(([route]) => route)).toContain('/devices/{id}/commands');

  for (const [route, operations] of routes) {
    for (const [method, operation] of Object.entries(operations)) {
      await fuzzRoute(server, method.toUpperCase(), route, operation);
    }
  }
  expect(errors).toEqual([]);
});

/** The fields with one or two of them made odd. */
function spoilt(fields: Record<string, string>, count: number) {
  const changes = fc.dictionary(fc.constantFrom(...Object.keys(fields)), oddText, {
    minKeys: 1,
    maxKeys: 2,
  });
  return fc.sample(fc.noBias(changes), count).map((change) => ({ ...fields, ...change }));
}

test('no sign-in request or form fails inside the server', async () => {
  const { server, errors } = await startTarget({ openSignUp: true });
  const { authorizeUrl, page } = await beginFlow(server.url);
  const check = async (response: Promise<Response>, fields: object) =>
    expect.soft((await response).status, JSON.stringify(fields)).toBeLessThan(500);

  const request = Object.fromEntries(new URL(authorizeUrl).searchParams);
  for (const fields of spoilt({ ...request, prompt: 'login', max_age: '0' }, FUZZ_RUNS)) {
    const address = `${server.url}${OAUTH.authorizePath}?${new URLSearchParams(fields)}`;
    await check(fetch(address, { redirect: 'manual' }), fields);
  }
  for (const grant_type of ['authorization_code', 'refresh_token', 'client_credentials']) {
    const grant = { ...request, grant_type, code: 'a', code_verifier: 'b', refresh_token: 'c' };
    for (const fields of spoilt(grant, FUZZ_RUNS)) {
      await check(postForm(server.url + OAUTH.tokenPath, fields), fields);
    }
  }

  const typed = {
    name: 'A',
    email: 'a@example.com',
    password: PASSWORD,
    invitation: '',
    token: 'a',
  };
  const { signUp, signIn, forgotPassword, newPassword } = PAGE_PATHS;
  for (const form of [signUp, signIn, forgotPassword, newPassword]) {
    // Each password takes a while to hash.
    for (const fields of spoilt(typed, FUZZ_RUNS / 4)) {
      await check(postForm(server.url + form + page.search, fields), { form, ...fields });
    }
  }
  expect(errors).toEqual([]);
});
