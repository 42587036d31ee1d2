import { DAY_MS, HOUR_MS } from '@boiler/shared/clock';
import { OAUTH } from '@boiler/shared/contract/user';
import { getAuthTables } from 'better-auth/db';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { inviteGuest } from '../sharing/testing/guests.ts';
import { TestClient } from '../testing/testClient.ts';
import { startHousehold, TestServer } from '../testing/testServer.ts';
import { createAuth } from './oauthProvider.ts';
import {
  beginFlow,
  PASSWORD,
  signIn,
  signInThrough,
  signUp,
  statusWith,
} from './testing/codeFlow.ts';

const EMAIL = 'owner@example.com';
const CREDENTIALS = { email: EMAIL, password: PASSWORD };

afterEach(() => vi.useRealTimers());

async function serverWithAccount(options = {}) {
  const server = await TestServer.start({ openSignUp: true, ...options });
  await signUp(server.url, EMAIL);
  return server;
}

describe('the code flow', () => {
  it('returns to the app with a code that buys tokens once', async () => {
    const server = await serverWithAccount();
    const flow = await beginFlow(server.url);
    const { headers } = await flow.submit('sign-in', {
      ...CREDENTIALS,
      email: ' Owner@Example.com ',
    });
    const returnedTo = headers.get('location')!;
    expect(returnedTo).toMatch(`${OAUTH.nativeRedirectUri}?`);
    expect(new URL(returnedTo).searchParams.get('state')).toBe('the app’s state');
    expect(headers.get('set-cookie')).toBeNull();

    const { accessToken } = await flow.exchange(returnedTo);
    expect(await new TestClient(server, accessToken).read('/me')).toMatchObject({ email: EMAIL });
    expect(await flow.exchange(returnedTo)).toMatchObject({ status: 400, error: 'invalid_grant' });
  });

  it('gives nothing for a code without its verifier', async () => {
    const server = await serverWithAccount();
    const flow = await beginFlow(server.url);
    const returnedTo = (await flow.submit('sign-in', CREDENTIALS)).headers.get('location')!;
    expect(await flow.exchange(returnedTo, 'x'.repeat(43))).toMatchObject({
      error: 'invalid_grant',
    });

    const withoutPkce = await beginFlow(server.url, {
      code_challenge: '',
      code_challenge_method: '',
    });
    expect(withoutPkce.page.searchParams.get('error')).toBe('invalid_request');
  });

  it('returns only to the app, at the public address or on loopback', async () => {
    const server = await TestServer.start({ publicUrl: 'https://boiler.example.com' });
    const pageFor = async (redirect_uri: string) =>
      (await beginFlow(server.url, { redirect_uri })).page.pathname;

    for (const origin of ['https://boiler.example.com', 'http://localhost:8480', server.url]) {
      expect(await pageFor(`${origin}/signed-in`)).toBe('/auth/sign-in');
    }
    for (const address of [
      'https://other.example.com/signed-in',
      `${server.url}/other`,
      'other://signed-in',
    ]) {
      expect(await pageFor(address)).toBe('/auth/refused');
    }
  });

  it('says the same of a wrong password and of an unknown address', async () => {
    const server = await serverWithAccount();
    for (const email of [EMAIL, 'nobody@example.com']) {
      const { page, tokens } = await signIn(server.url, email, 'not the password');
      expect(tokens).toBeUndefined();
      expect(page).toContain('The e-mail or the password is wrong');
      expect(page).not.toContain('not the password');
    }
  });

  it('says to start again when the page stood open too long', async () => {
    const server = await serverWithAccount();
    const flow = await beginFlow(server.url);
    vi.setSystemTime(Date.now() + 2 * HOUR_MS);
    expect(await (await flow.submit('sign-in', CREDENTIALS)).text()).toContain('has expired');
  });

  it('can begin on one server and end on another', async () => {
    const first = await serverWithAccount();
    const flow = await beginFlow(first.url);
    const second = await TestServer.start(first.options);
    const signedIn = await fetch(`${second.url}/auth/sign-in${flow.page.search}`, {
      method: 'POST',
      body: new URLSearchParams(CREDENTIALS),
      redirect: 'manual',
    });
    const { accessToken } = await flow.exchange(signedIn.headers.get('location')!);
    expect(await statusWith(second.url, accessToken)).toBe(200);
  });

  it('limits the tries from one address, and says so on a page', async () => {
    const server = await TestServer.start();
    const flow = await beginFlow(server.url);
    const answers = await Promise.all(Array.from({ length: 31 }, () => flow.submit('sign-in')));
    const refused = answers.filter(({ status }) => status === 429);
    expect(refused).toHaveLength(1);
    expect(await refused[0]!.text()).toContain('<p>The limit is 30');
  });

  it('exposes none of the library’s other routes', async () => {
    const { anonymous } = await TestServer.start();
    for (const route of [
      'sign-up/email',
      'sign-in/email',
      'oauth2/create-client',
      'oauth2/revoke',
    ]) {
      expect(await anonymous.post(`/auth/${route}`, CREDENTIALS)).toMatchObject({ status: 404 });
    }
  });

  it('has every table and column that the library expects', async () => {
    const { context } = await TestServer.start();
    const tables = await context.db.introspection.getTables();
    const { options } = await createAuth(context);
    for (const { modelName, fields } of Object.values(getAuthTables(options))) {
      const columns = tables
        .find(({ name }) => name === modelName)
        ?.columns.map(({ name }) => name);
      expect(columns, modelName).toEqual(expect.arrayContaining(Object.keys(fields)));
    }
  });
});

describe('sign-up', () => {
  it('needs the set-up link for the first account, and the link works once', async () => {
    const server = await TestServer.start();
    const link = server.running.setUpLink!;
    expect((await signUp(server.url, EMAIL)).page).toContain('by invitation');
    expect((await signUp(server.url, EMAIL, 'a guess')).page).toContain('unknown, used or expired');

    await server.restart();
    const attempts = await Promise.all(
      [EMAIL, 'other@example.com'].map((email) => signUp(server.url, email, link)),
    );
    expect(attempts.filter(({ tokens }) => tokens)).toHaveLength(1);
    await server.restart();
    expect(server.running.setUpLink).toBeUndefined();
  });

  it('takes an invited newcomer to an account, and on to the boiler', async () => {
    const household = await startHousehold();
    const { server, device } = household;
    const invitation = await inviteGuest(household);

    expect((await signUp(server.url, EMAIL, invitation)).page).toContain('has an account already');
    const { tokens } = await signUp(server.url, 'guest@example.com', invitation);
    expect((await signUp(server.url, 'friend@example.com', invitation)).tokens).toBeUndefined();

    const guest = new TestClient(server, tokens!.accessToken);
    expect(await guest.read('/devices')).toEqual([]);
    const { body } = await guest.post('/invitations/accept', { invitation });
    expect(body).toMatchObject({ id: device.id, role: 'shared' });
  });

  it('keeps the name as it was typed, but for what a database cannot hold', async () => {
    const server = await TestServer.start({ openSignUp: true });
    const fields = { ...CREDENTIALS, name: ' Właściciel & <syn>\0 ' };
    const { tokens } = await signInThrough(server.url, 'sign-up', fields);
    const { displayName } = await new TestClient(server, tokens!.accessToken).read('/me');
    expect(displayName).toBe('Właściciel & <syn>');
  });

  it('refuses an invitation that has expired', async () => {
    const household = await startHousehold();
    const invitation = await inviteGuest(household);
    household.clock.jump(7 * DAY_MS);
    const { page } = await signUp(household.server.url, 'guest@example.com', invitation);
    expect(page).toContain('unknown, used or expired');
  });
});

describe('the demo account', () => {
  it('is one press away on the stand-in, also after someone deleted it', async () => {
    const standIn = { serial: 'AB12345678', demoEmail: 'demo@example.com', addRoutes() {} };
    const server = await TestServer.start({ standIn });
    for (let visit = 0; visit < 2; visit++) {
      const { tokens } = await signInThrough(server.url, 'demo');
      const demo = new TestClient(server, tokens!.accessToken);
      expect(await demo.read('/me')).toMatchObject({ email: 'demo@example.com' });
      await demo.delete('/me');
    }
  });

  it('does not exist on a real server', async () => {
    const { url } = await TestServer.start({ openSignUp: true });
    const flow = await beginFlow(url);
    expect(await (await fetch(flow.page)).text()).not.toContain('demo');
    expect((await flow.submit('demo')).status).toBe(404);
  });
});
