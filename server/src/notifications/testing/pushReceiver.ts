import { createECDH, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import { createRequire } from 'node:module';
import type { AddressInfo } from 'node:net';
import type { UserNotification } from '@boiler/shared/contract/notification';
import { onTestFinished } from 'vitest';

const { decrypt } = createRequire(import.meta.url)('http_ece');

/** The server options that let it call such a receiver. */
export const PUSH_ON_LOOPBACK = { pushNetworks: ['127.0.0.1'] };

/** A push service and a phone in one: it listens on loopback and decrypts what arrives. */
export async function openPushReceiver() {
  const key = createECDH('prime256v1');
  const p256dh = key.generateKeys().toString('base64url');
  const auth = randomBytes(16).toString('base64url');

  const receiver = {
    subscription: { endpoint: '', keys: { p256dh, auth } },
    /** The status to answer with. `never` holds the request open. */
    answer: 201 as number | 'never',
    connections: 0,
    requests: [] as IncomingHttpHeaders[],
    accepted: [] as UserNotification[],
  };

  const server = createServer((request, response) => {
    void request.toArray().then((chunks) => {
      receiver.requests.push(request.headers);
      if (receiver.answer === 'never') return;
      const secrets = { version: 'aes128gcm', privateKey: key, authSecret: auth };
      const notification = JSON.parse(decrypt(Buffer.concat(chunks), secrets).toString());
      if (receiver.answer === 201) receiver.accepted.push(notification);
      response.writeHead(receiver.answer, { location: '/message' }).end();
    });
  });
  server.on('connection', () => (receiver.connections += 1));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close().closeAllConnections());

  const { port } = server.address() as AddressInfo;
  receiver.subscription.endpoint = `http://127.0.0.1:${port}/push`;
  return receiver;
}
