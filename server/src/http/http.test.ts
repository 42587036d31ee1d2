import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { MAX_MESSAGE_BYTES } from '@boiler/shared/contract/limits';
import { expect, it } from 'vitest';
import { freshFolder } from '../testing/testDatabase.ts';
import { startHousehold, TestServer } from '../testing/testServer.ts';
import { withoutNul } from './json.ts';
import { perMinute } from './rateLimits.ts';

it('answers every failure in one shape, with the server’s time', async () => {
  const { server, clock, owner, path } = await startHousehold();
  const headers = {
    authorization: `Bearer ${owner.accessToken}`,
    'content-type': 'application/json',
  };
  const failures: [string, RequestInit, number, string][] = [
    [path, {}, 401, 'unauthorized'],
    [path, { headers: { authorization: 'Bearer guess' } }, 401, 'unauthorized'],
    ['/nothing', {}, 404, 'notFound'],
    [
      '/stand-in/tokens',
      { method: 'POST', headers, body: '{"email":"a@example.com"}' },
      404,
      'notFound',
    ],
    ['/devices/%00', { headers }, 400, 'invalid'],
    [path, { method: 'PATCH', headers }, 400, 'invalid'],
    [path, { method: 'PATCH', headers, body: '{"name":' }, 400, 'invalid'],
    [path, { method: 'PATCH', headers, body: '{"__proto__":{}}' }, 400, 'invalid'],
    [path, { method: 'PATCH', headers, body: ' '.repeat(MAX_MESSAGE_BYTES + 1) }, 413, 'tooLarge'],
  ];
  for (const [route, request, status, code] of failures) {
    const response = await fetch(server.url + route, request);
    expect([response.status, await response.json()]).toEqual([
      status,
      { error: { code, message: expect.any(String) } },
    ]);
    expect(response.headers.get('server-time')).toBe(String(clock.now()));
  }
  expect((await owner.get('/devices/%E0%A4%A')).body.error.code).toBe('invalid');
  expect((await fetch(server.url + path, { method: 'DELETE', headers })).status).toBe(204);
});

it.each([
  ['/', ''],
  ['/events?kind=&page=&upTo=', '/events'],
  ['/history?from=&to=', '/history'],
  ['/consumption/?from=&to=', '/consumption'],
])('reads %j after a device’s address as %j', async (typed, clean) => {
  const { owner, path } = await startHousehold();
  const { status, body } = await owner.get(path + typed);
  expect([status, body]).toEqual([200, await owner.read(path + clean)]);
});

it('asks for JSON where a body comes as a form, as `curl -d` sends it', async () => {
  const { server, owner, path } = await startHousehold();
  const response = await fetch(server.url + path, {
    method: 'PATCH',
    headers: { authorization: `Bearer ${owner.accessToken}` },
    body: new URLSearchParams({ name: 'Cellar' }),
  });
  expect((await response.json()).error.message).toContain('content-type: application/json');
});

it('names what is wrong with a field that can take two forms', async () => {
  const { owner, device, path } = await startHousehold();
  const override = await owner.command(device.id, 'override', { circuit: 'ch', setC: 60 });
  const refill = await owner.post(`${path}/refills`, { id: device.id, kg: 15, at: '11.01.2027' });
  expect(override.body.error.message).toContain('until');
  expect(refill.body.error.message).toMatch(/^at: .*2027-01-11/);
});

it('limits each account by itself, and keeps the cause of its own failures from the caller', async () => {
  const server = await TestServer.start({
    logLevel: 'silent',
    standIn: {
      serial: 'AB12345678',
      demoEmail: 'demo@example.com',
      addRoutes(app) {
        app.get('/limited', { config: { rateLimit: perMinute(1) } }, () => ({}));
        app.get('/broken', () => Promise.reject(new Error('The table is missing')));
      },
    },
  });
  const [first, second] = [await server.signIn(), await server.signIn('second@example.com')];
  await first.get('/limited');
  expect(await first.get('/limited')).toMatchObject({
    status: 429,
    body: { error: { message: expect.stringContaining('limit is 1') } },
  });
  expect((await second.get('/limited')).status).toBe(200);
  expect((await first.read('/broken')).error).toEqual({
    code: 'internal',
    message: expect.not.stringContaining('table'),
  });
});

it('describes its routes in OpenAPI', async () => {
  const { anonymous } = await TestServer.start();
  expect(await anonymous.read('/health')).toEqual({ status: 'ok' });
  const { paths } = await anonymous.read('/openapi.json');
  const { security, requestBody, responses } = paths['/devices/{id}/commands'].post;
  expect(security).toEqual([{ bearer: [] }]);
  expect(JSON.stringify(requestBody)).toContain('boilerSet');
  expect(Object.keys(responses)).toEqual(['200', '4XX']);
  expect(Object.keys(paths).join()).not.toContain('stand-in');
});

it('serves the web app: its page for any screen, and hashed files compressed and for good', async () => {
  const folder = freshFolder();
  const webRoot = join(folder, 'web');
  const script = `index-${'0a'.repeat(16)}.js`;
  mkdirSync(webRoot);
  writeFileSync(join(folder, 'private.txt'), 'private');
  writeFileSync(join(webRoot, 'index.html'), 'page');
  writeFileSync(join(webRoot, script), 'plain');
  writeFileSync(join(webRoot, `${script}.br`), brotliCompressSync('compressed'));
  const { url } = await TestServer.start({ webRoot });
  async function get(path: string, headers = {}) {
    const response = await fetch(url + path, { headers });
    return response.ok
      ? [await response.text(), response.headers.get('cache-control')]
      : response.status;
  }

  expect(await get('/')).toEqual(['page', 'no-cache']);
  expect(await get('/boiler/1/status?from=list', { accept: 'text/html' })).toEqual([
    'page',
    'no-cache',
  ]);
  expect(await get(`/${script}`, { 'accept-encoding': 'br' })).toEqual([
    'compressed',
    expect.stringContaining('immutable'),
  ]);
  expect(await get(`/${script}`, { 'accept-encoding': 'identity' })).toEqual([
    'plain',
    expect.stringContaining('immutable'),
  ]);
  expect(await get('/missing.js')).toBe(404);
  expect(await get('/..%2Fprivate.txt')).toBeGreaterThanOrEqual(400);
  expect(await get('/devices', { accept: 'text/html' })).toBe(401);

  const { headers } = await fetch(url);
  expect(headers.get('content-security-policy')).toContain("script-src 'self' 'wasm-unsafe-eval'");
  expect(headers.has('cross-origin-opener-policy')).toBe(false);
});

it.each(['a\0b', '\0\0', '\\u0000', '\\\0\\\0'])('takes only NUL characters out of %j', (text) => {
  expect(JSON.parse(withoutNul(JSON.stringify(text)))).toBe(text.replaceAll('\0', ''));
});
