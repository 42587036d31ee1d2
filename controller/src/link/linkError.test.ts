import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { WebSocket } from 'ws';
import { describeLinkError } from './linkError.ts';

test.each([
  ['ws', 308, 'leads on to another'],
  ['ws', 404, 'without a path'],
  ['ws', 502, 'its proxy does not reach it'],
  ['wss', 200, 'has no HTTPS'],
])('%s to a plain server that answers %i: %s', async (scheme, status, advice) => {
  const server = createServer((_request, response) => response.writeHead(status).end());
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());

  const { port } = server.address() as AddressInfo;
  const [error] = await once(new WebSocket(`${scheme}://127.0.0.1:${port}`), 'error');
  expect(describeLinkError(error)).toContain(advice);
});
