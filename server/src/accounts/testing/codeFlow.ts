import { createHash, randomBytes } from 'node:crypto';
import { OAUTH } from '@boiler/shared/contract/user';

// What the app and a browser do to sign in, over plain HTTP.

export const PASSWORD = 'a long enough password';

export const postForm = (url: string | URL, fields: Record<string, string>) =>
  fetch(url, { method: 'POST', body: new URLSearchParams(fields), redirect: 'manual' });

async function requestTokens(serverUrl: string, fields: Record<string, string>) {
  const form = { client_id: OAUTH.clientId, ...fields };
  const response = await postForm(serverUrl + OAUTH.tokenPath, form);
  const body = await response.json();
  return {
    status: response.status,
    error: body.error,
    accessToken: body.access_token as string,
    refreshToken: body.refresh_token as string,
  };
}

export const refresh = (serverUrl: string, refreshToken: string) =>
  requestTokens(serverUrl, { grant_type: 'refresh_token', refresh_token: refreshToken });

export const statusWith = async (serverUrl: string, accessToken: string) =>
  (await fetch(`${serverUrl}/me`, { headers: { authorization: `Bearer ${accessToken}` } })).status;

/** Starts a sign-in, and stops at the page that the browser is sent to. */
export async function beginFlow(serverUrl: string, changes: Record<string, string> = {}) {
  const verifier = randomBytes(32).toString('base64url');
  const request = {
    client_id: OAUTH.clientId,
    response_type: 'code',
    redirect_uri: OAUTH.nativeRedirectUri,
    scope: OAUTH.scopes.join(' '),
    state: 'the app’s state',
    code_challenge: createHash('sha256').update(verifier).digest('base64url'),
    code_challenge_method: 'S256',
    ...changes,
  };
  const authorizeUrl = `${serverUrl}${OAUTH.authorizePath}?${new URLSearchParams(request)}`;
  const { headers } = await fetch(authorizeUrl, { redirect: 'manual' });
  const page = new URL(headers.get('location')!, serverUrl);

  return {
    authorizeUrl,
    page,
    submit: (form: string, fields: Record<string, string> = {}) =>
      postForm(`${serverUrl}/auth/${form}${page.search}`, fields),
    /** Takes the address that the browser was sent back to. */
    exchange: (returnedTo: string, code_verifier = verifier) =>
      requestTokens(serverUrl, {
        grant_type: 'authorization_code',
        code: new URL(returnedTo).searchParams.get('code')!,
        redirect_uri: request.redirect_uri,
        code_verifier,
      }),
  };
}

/** The whole flow through one form. If the form is refused, `page` is what the person sees. */
export async function signInThrough(serverUrl: string, form: string, fields = {}) {
  const flow = await beginFlow(serverUrl);
  const response = await flow.submit(form, fields);
  const returnedTo = response.headers.get('location');
  return {
    page: await response.text(),
    tokens: returnedTo ? await flow.exchange(returnedTo) : undefined,
  };
}

export const signIn = (serverUrl: string, email: string, password = PASSWORD) =>
  signInThrough(serverUrl, 'sign-in', { email, password });

export const signUp = (serverUrl: string, email: string, invitation = '') =>
  signInThrough(serverUrl, 'sign-up', { name: 'Someone', email, password: PASSWORD, invitation });
