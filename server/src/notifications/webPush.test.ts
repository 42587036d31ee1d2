import { createPublicKey, verify } from 'node:crypto';
import { MINUTE_MS } from '@boiler/shared/clock';
import { describe, expect, it } from 'vitest';
import { TestServer } from '../testing/testServer.ts';
import { openPushReceiver, PUSH_ON_LOOPBACK } from './testing/pushReceiver.ts';
import { WebPush } from './webPush.ts';

async function startWithPhone() {
  const server = await TestServer.start(PUSH_ON_LOOPBACK);
  const [owner, phone] = [await server.signIn(), await openPushReceiver()];
  expect(await owner.post('/me/push-tokens', phone.subscription)).toMatchObject({ status: 204 });
  async function sendTest() {
    await owner.post('/notifications/test');
    await server.context.jobs.settled();
  }
  return { server, owner, phone, sendTest };
}

function isSignedBy(token: string, publicKey: string): boolean {
  const point = Buffer.from(publicKey, 'base64url');
  const [x, y] = [point.subarray(1, 33), point.subarray(33)].map((half) =>
    half.toString('base64url'),
  );
  const key = createPublicKey({ format: 'jwk', key: { kty: 'EC', crv: 'P-256', x, y } });
  const [header, claims, signature] = token.split('.');
  const signed = Buffer.from(`${header}.${claims}`);
  return verify(
    'sha256',
    signed,
    { key, dsaEncoding: 'ieee-p1363' },
    Buffer.from(signature!, 'base64url'),
  );
}

describe('a push', () => {
  it('is urgent, and signed with the key that the phone subscribed to before a restart', async () => {
    const { server, owner, phone, sendTest } = await startWithPhone();
    const channels = await owner.read('/notifications/channels');
    expect(channels.mail).toBe(false);
    await server.restart();
    await sendTest();

    const { authorization, urgency } = phone.requests[0]!;
    const [, token, key] = /^vapid t=(.+), k=(.+)$/.exec(authorization!)!;
    expect([urgency, key]).toEqual(['high', channels.vapidPublicKey]);
    expect(isSignedBy(token!, key!)).toBe(true);
  });

  it('goes once to a phone that registered twice, until only its user unregisters it', async () => {
    const { server, owner, phone, sendTest } = await startWithPhone();
    await owner.post('/me/push-tokens', phone.subscription);
    await (await server.signIn('other@example.com')).delete('/me/push-tokens', phone.subscription);
    await sendTest();
    await owner.delete('/me/push-tokens', phone.subscription);
    await sendTest();
    expect(phone.accepted).toHaveLength(1);
  });

  it('stops when the service says that the subscription is gone', async () => {
    const { server, phone, sendTest } = await startWithPhone();
    phone.answer = 410;
    await sendTest();
    await sendTest();
    await server.advance(MINUTE_MS);
    expect(phone.requests).toHaveLength(1);
  });

  it('does not reach the next person who uses the phone', async () => {
    const { server, phone, sendTest } = await startWithPhone();
    phone.answer = 503;
    await sendTest();
    await (await server.signIn('next@example.com')).post('/me/push-tokens', phone.subscription);
    await sendTest();
    await server.advance(MINUTE_MS);
    expect(phone.requests).toHaveLength(1);
  });

  it('goes to an account’s twenty newest phones', async () => {
    const { server, owner, phone, sendTest } = await startWithPhone();
    const { subscription, accepted } = await openPushReceiver();
    for (let index = 0; index < 20; index++) {
      server.clock.jump(1);
      await owner.post('/me/push-tokens', {
        ...subscription,
        endpoint: subscription.endpoint + index,
      });
    }
    await sendTest();
    expect([phone.accepted.length, accepted.length]).toEqual([0, 20]);
  });

  it('needs keys that can encrypt', async () => {
    const { owner, phone } = await startWithPhone();
    const { keys, endpoint } = phone.subscription;
    for (const wrong of [{ p256dh: `B${'A'.repeat(86)}` }, { auth: 'short' }]) {
      const { body } = await owner.post('/me/push-tokens', {
        endpoint,
        keys: { ...keys, ...wrong },
      });
      expect(body.error).toMatchObject({
        code: 'invalid',
        message: expect.stringMatching(/^keys/),
      });
    }
  });
});

describe('the server’s own network', () => {
  const spellingsOf = ({ port }: URL) =>
    ['http', 'https'].flatMap((scheme) =>
      ['127.0.0.1', 'localhost', '[::ffff:127.0.0.1]'].map(
        (host) => `${scheme}://${host}:${port}/`,
      ),
    );

  it('cannot be registered', async () => {
    const owner = await (await TestServer.start()).signIn();
    const { subscription } = await openPushReceiver();
    for (const endpoint of spellingsOf(new URL(subscription.endpoint))) {
      const { body } = await owner.post('/me/push-tokens', { ...subscription, endpoint });
      expect(body.error.message, endpoint).toContain('public https address');
    }
  });

  it('is not called, by address or by a name that resolves to it', async () => {
    const webPush = await WebPush.open((await TestServer.start()).context, []);
    const receiver = await openPushReceiver();
    for (const endpoint of spellingsOf(new URL(receiver.subscription.endpoint))) {
      const sending = webPush.send({ ...receiver.subscription, endpoint }, {});
      await expect(sending, endpoint).rejects.toThrow('is not allowed');
    }
    expect(receiver.connections).toBe(0);
  });

  it('is not reached by a redirect', async () => {
    const { phone, sendTest } = await startWithPhone();
    phone.answer = 307;
    await sendTest();
    expect(phone.requests).toHaveLength(1);
  });
});
