import { OAUTH } from '@boiler/shared/contract/user';
import { sampleDevice, sampleUser } from '@boiler/shared/testing/samples';
import { act, fireEvent, screen } from '@testing-library/react-native';
import * as WebBrowser from 'expo-web-browser';
import { createHash } from 'node:crypto';
import { fakePhone } from '../testing/fakePhone';
import { noAnswer, refusal, Reply, server, type SeenRequest } from '../testing/fakeServer';
import { cachedKeys } from '../testing/fakeSqlite';
import { givenHousehold, pass, renderApp } from '../testing/renderApp';
import { signOut } from './sessionStore';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    getRandomValues: (bytes: Uint8Array) => crypto.getRandomValues(bytes),
    digestStringAsync: async (_: string, text: string) =>
      crypto.createHash('sha256').update(text).digest('base64'),
  };
});

const TOKEN_ROUTE = `POST ${OAUTH.tokenPath}`;
const RENEWED = { access_token: 'access-2', refresh_token: 'refresh-2' };
const browser = jest.mocked(WebBrowser.openAuthSessionAsync);

const storedTokens = () => JSON.parse(fakePhone.keychain.get('tokens') ?? 'null');
const signInButton = () => screen.queryByRole('button', { name: 'Continue with account' });

async function press(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await pass();
  await pass();
}

describe('signing in', () => {
  const answerWith = (state?: string) =>
    browser.mockImplementation(async (url) => {
      const asked = new URL(url).searchParams;
      const query = `code=one-time&state=${state ?? asked.get('state')}`;
      return { type: 'success', url: `${asked.get('redirect_uri')}?${query}` };
    });

  beforeEach(() => {
    server.on('GET /health', {});
    server.on(TOKEN_ROUTE, RENEWED);
    server.on('GET /devices', []);
    answerWith();
  });

  test('proves the code with PKCE and keeps both tokens in secure storage', async () => {
    await renderApp();
    await press('Continue with account');

    const challenge = new URL(browser.mock.calls[0]![0]).searchParams.get('code_challenge');
    const { body } = server.seen(TOKEN_ROUTE)[0]!;
    expect(body).toMatchObject({ code: 'one-time', redirect_uri: OAUTH.nativeRedirectUri });
    const verifier = String(body.code_verifier);
    expect(createHash('sha256').update(verifier).digest('base64url')).toBe(challenge);
    expect(storedTokens()).toEqual(RENEWED);
    expect(await screen.findByText('No controllers yet')).toBeOnTheScreen();
    expect(server.seen('GET /devices')[0]!.headers.authorization).toBe('Bearer access-2');
  });

  test('refuses an answer to another request', async () => {
    answerWith('another-state');
    await renderApp();
    await press('Continue with account');
    expect(screen.getByRole('alert')).toHaveTextContent(/did not finish/);
    expect(server.seen(TOKEN_ROUTE)).toEqual([]);
  });

  test('shows a dead server inline, with a Retry that works', async () => {
    server.on('GET /health', noAnswer);
    await renderApp();
    await press('Continue with account');
    expect(screen.getByRole('alert')).toHaveTextContent(/cannot be reached/);

    server.on('GET /health', {});
    await press('Retry');
    expect(await screen.findByText('No controllers yet')).toBeOnTheScreen();
  });

  test('goes to the server that was typed', async () => {
    await renderApp();
    await press(/^Server:/);
    fireEvent.changeText(screen.getByLabelText('Server address'), ' Boiler.example.com/ ');
    await press('Save');
    await press('Continue with account');
    expect(new URL(browser.mock.calls[0]![0]).origin).toBe('https://boiler.example.com');
  });
});

describe('with an expired token', () => {
  const onlyRenewed = (answer: object) => (request: SeenRequest) =>
    request.headers.authorization === 'Bearer access-2' ? answer : refusal('unauthorized');

  beforeEach(() => {
    givenHousehold();
    server.on('GET /devices', onlyRenewed([sampleDevice()]));
    server.on('GET /me', onlyRenewed(sampleUser()));
    server.on('GET /notifications', onlyRenewed([]));
  });

  test('concurrent requests share one refresh', async () => {
    server.on(TOKEN_ROUTE, () => new Promise((resolve) => setTimeout(resolve, 100, RENEWED)));
    await renderApp();
    await pass(100);
    expect(await screen.findByText('Home')).toBeOnTheScreen();
    expect(server.seen(TOKEN_ROUTE)).toMatchObject([{ body: { refresh_token: 'refresh-1' } }]);
  });

  test('a refused refresh leads to Sign-in, and says why', async () => {
    server.on(TOKEN_ROUTE, new Reply(400, { error: 'invalid_grant' }));
    await renderApp();
    expect(signInButton()).toBeOnTheScreen();
    expect(screen.getByRole('alert')).toHaveTextContent(/sign-in has ended/);
    expect(storedTokens()).toBeNull();
  });

  test.each([
    ['a lost answer', noAnswer],
    ['a server error', refusal('internal')],
    ['a rate limit', refusal('tooManyRequests')],
    ['a proxy’s own page', new Reply(400, '<html>')],
  ])('%s signs nobody out, and the refresh is tried again', async (_, answer) => {
    server.on(TOKEN_ROUTE, answer);
    await renderApp();
    expect(signInButton()).toBeNull();

    server.on(TOKEN_ROUTE, RENEWED);
    await pass(5000);
    expect(await screen.findByText('Home')).toBeOnTheScreen();
  });
});

test('a socket that is refused its token renews it and reconnects', async () => {
  givenHousehold();
  server.on(TOKEN_ROUTE, RENEWED);
  await renderApp();
  act(() => server.closeSockets(4401));
  await pass(1000);
  expect(storedTokens()).toEqual(RENEWED);
  expect(server.socketCount()).toBe(1);
});

test.each([true, false])('signing out leaves nothing on the phone (online: %s)', async (online) => {
  givenHousehold();
  server.on(`POST ${OAUTH.signOutPath}`, new Reply(204));
  await renderApp();
  expect(cachedKeys()).toContain('devices');

  act(() => fakePhone.setOnline(online));
  await act(signOut);
  await pass(60_000);
  expect(signInButton()).toBeOnTheScreen();
  expect(server.seen(`POST ${OAUTH.signOutPath}`)).toHaveLength(online ? 1 : 0);
  expect(storedTokens()).toBeNull();
  expect(cachedKeys()).toEqual([]);
  expect(server.socketCount()).toBe(0);
});
