import { DAY_MS, HOUR_MS } from '@boiler/shared/clock';
import { LIVE_CLOSE, LIVE_HEARTBEAT_MS } from '@boiler/shared/contract/live';
import { OAUTH } from '@boiler/shared/contract/user';
import { afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { linkIn, openMailbox } from '../mail/testing/mailbox.ts';
import { openPushReceiver, PUSH_ON_LOOPBACK } from '../notifications/testing/pushReceiver.ts';
import { failDatabaseAfter } from '../testing/failingDatabase.ts';
import { TestClient } from '../testing/testClient.ts';
import { TestServer } from '../testing/testServer.ts';
import { addUser, resetUserPassword } from './administration.ts';
import { beginFlow, PASSWORD, postForm, refresh, signIn, statusWith } from './testing/codeFlow.ts';

const EMAIL = 'owner@example.com';
const NEW_PASSWORD = 'another long password';
const REFUSED = { status: 400, error: 'invalid_grant' };

afterEach(() => vi.useRealTimers());

const later = (durationMs: number) => vi.setSystemTime(Date.now() + durationMs);

/** A signed-in phone with an open socket and a push registration. */
async function openPhone(server: TestServer) {
  const tokens = await server.running.issueTokens(EMAIL);
  const client = new TestClient(server, tokens.accessToken);
  const pushes = await openPushReceiver();
  await client.post('/me/push-tokens', pushes.subscription);
  return { ...tokens, client, pushes, socket: await client.watch() };
}

async function sendTest(server: TestServer) {
  await (await server.signIn(EMAIL)).post('/notifications/test');
  await server.context.jobs.settled();
}

async function expectSignedOut(server: TestServer, phone: Awaited<ReturnType<typeof openPhone>>) {
  expect(await phone.socket.closed).toBe(LIVE_CLOSE.unauthorized);
  expect(await statusWith(server.url, phone.accessToken)).toBe(401);
  expect(await refresh(server.url, phone.refreshToken)).toMatchObject(REFUSED);
  await sendTest(server);
  expect(phone.pushes.requests).toEqual([]);
}

describe('refreshing', () => {
  async function signedIn(options = {}) {
    const server = await TestServer.start(options);
    return { server, first: await server.running.issueTokens(EMAIL) };
  }

  it('replaces an access token after its hour, for a phone that was away all summer', async () => {
    const { server, first } = await signedIn();
    later(HOUR_MS);
    expect(await statusWith(server.url, first.accessToken)).toBe(401);

    later(200 * DAY_MS);
    const second = await refresh(server.url, first.refreshToken);
    expect(second.refreshToken).not.toBe(first.refreshToken);
    expect(await statusWith(server.url, second.accessToken)).toBe(200);
  });

  it('repeats a lost answer, across a restart too', async () => {
    const { server, first } = await signedIn();
    const lost = await refresh(server.url, first.refreshToken);
    await server.restart();
    expect(await refresh(server.url, first.refreshToken)).toEqual(lost);
  });

  it('gives a working token however late and however often the retry comes', async () => {
    const { server, first } = await signedIn();
    for (let retry = 0; retry < 4; retry++) {
      const { accessToken } = await refresh(server.url, first.refreshToken);
      expect(await statusWith(server.url, accessToken)).toBe(200);
      later(DAY_MS);
    }
  });

  it('refuses a token whose successor was used, and signs nobody out for it', async () => {
    const { server, first } = await signedIn();
    const second = await refresh(server.url, first.refreshToken);
    const third = await refresh(server.url, second.refreshToken);
    expect(await refresh(server.url, first.refreshToken)).toMatchObject(REFUSED);
    expect(await refresh(server.url, third.refreshToken)).toMatchObject({ status: 200 });
  });

  it('gives simultaneous requests one answer, on PostgreSQL from two servers', async () => {
    const { server, first } = await signedIn();
    const other = server.options.databaseUrl ? await TestServer.start(server.options) : server;
    const urls = [server, other, server, other, server, other].map(({ url }) => url);
    const answers = await Promise.all(urls.map((url) => refresh(url, first.refreshToken)));
    expect(answers[0]!.status).toBe(200);
    expect(answers).toEqual(urls.map(() => answers[0]));
  });

  it('is never refused because the server died part-way', async () => {
    const { server, first } = await signedIn({ logLevel: 'silent' });
    let { refreshToken } = first;
    for (let step = 0, struck = true; struck; step++) {
      const outage = failDatabaseAfter(step);
      const { status } = await refresh(server.url, refreshToken);
      outage.end();
      ({ struck } = outage);
      expect(status, `step ${step}`).toBe(struck ? 500 : 200);

      const retry = await refresh(server.url, refreshToken);
      expect(retry.status, `retry after step ${step}`).toBe(200);
      ({ refreshToken } = retry);
    }
  });
});

describe('the end of a sign-in', () => {
  it('by signing out leaves the other phones as they are', async () => {
    const server = await TestServer.start(PUSH_ON_LOOPBACK);
    const [leaving, staying] = [await openPhone(server), await openPhone(server)];
    const renewed = await refresh(server.url, leaving.refreshToken);
    await new TestClient(server, renewed.accessToken).post(OAUTH.signOutPath);

    await expectSignedOut(server, leaving);
    expect(await refresh(server.url, renewed.refreshToken)).toMatchObject(REFUSED);
    expect(await staying.socket.next('notification:added')).toEqual(staying.pushes.accepted[0]);
    expect(await refresh(server.url, staying.refreshToken)).toMatchObject({ status: 200 });
  });

  it('by a year without use stops its pushes', async () => {
    const server = await TestServer.start(PUSH_ON_LOOPBACK);
    const phone = await openPhone(server);
    later(366 * DAY_MS);
    await server.advance(LIVE_HEARTBEAT_MS);
    await server.advance(HOUR_MS);
    await expectSignedOut(server, phone);
  });

  it('by a password reset covers every phone, code and link', async () => {
    const mailbox = await openMailbox();
    onTestFinished(mailbox.close);
    const server = await TestServer.start({ ...PUSH_ON_LOOPBACK, smtpUrl: mailbox.url });
    await addUser(server.options, { email: EMAIL, password: PASSWORD });
    const phone = await openPhone(server);
    const flow = await beginFlow(server.url);
    const withCode = await flow.submit('sign-in', { email: EMAIL, password: PASSWORD });

    for (const email of [EMAIL, 'nobody@example.com', EMAIL]) {
      expect(await flow.submit('forgot-password', { email })).toMatchObject({ status: 200 });
    }
    await server.context.jobs.settled();
    expect(mailbox.mails.map(({ to }) => to)).toEqual([[EMAIL], [EMAIL]]);
    const [link, spareLink] = mailbox.mails.map((mail) => new URL(linkIn(mail)));
    const reset = async (url: URL, password: string) =>
      (await postForm(url, { token: url.hash.slice(1), password })).text();

    expect(await reset(link!, 'short')).toContain('at least 8 characters');
    expect(await reset(link!, NEW_PASSWORD)).toContain('Password saved');
    expect(await reset(link!, PASSWORD)).toContain('no longer works');
    expect(await reset(spareLink!, PASSWORD)).toContain('no longer works');

    await expectSignedOut(server, phone);
    expect(await flow.exchange(withCode.headers.get('location')!)).toMatchObject({ status: 400 });
    expect((await signIn(server.url, EMAIL)).tokens).toBeUndefined();
    expect((await signIn(server.url, EMAIL, NEW_PASSWORD)).tokens).toMatchObject({ status: 200 });
  });

  it('by the administrator’s reset reaches a running server', async () => {
    const server = await TestServer.start(PUSH_ON_LOOPBACK);
    const phone = await openPhone(server);
    await resetUserPassword(server.options, { email: EMAIL, password: NEW_PASSWORD });
    await server.advance(LIVE_HEARTBEAT_MS);

    await expectSignedOut(server, phone);
    expect((await signIn(server.url, EMAIL, NEW_PASSWORD)).tokens).toMatchObject({ status: 200 });
  });
});
