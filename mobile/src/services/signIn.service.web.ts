import { OAUTH } from '@boiler/shared/contract/user';
import { z } from 'zod';
import { ownFailure } from '../utils/failure';
import { readJson } from '../utils/json';
import { prepareAuthorization } from './authorization.service';
import type { signInPage as phoneSignInPage } from './signIn.service';

/** The server's sign-in pages read this key too. */
const KEY = 'signInUnderWay';

const underWaySchema = z.object({
  state: z.string(),
  returnTo: z.string(),
  proof: z.object({ code_verifier: z.string(), redirect_uri: z.string() }),
});

/** A whole-page redirect, because pop-ups get blocked and an installed web app has none. */
export const signInPage: typeof phoneSignInPage = {
  async open() {
    if (!isSecureContext) throw ownFailure('insecure');
    const redirectUri = `${location.origin}${OAUTH.webRedirectPath}`;
    const { request, url, proof } = await prepareAuthorization(redirectUri);
    const underWay = { state: request.state, returnTo: location.href, proof };
    sessionStorage.setItem(KEY, JSON.stringify(underWay));
    location.assign(url);
    return null;
  },

  resume() {
    if (location.pathname !== OAUTH.webRedirectPath) return null;
    const answer = new URLSearchParams(location.search);
    const underWay = readJson(sessionStorage.getItem(KEY), underWaySchema);
    sessionStorage.removeItem(KEY);
    history.replaceState(null, '', underWay?.returnTo ?? '/');

    const code = answer.get('code');
    if (!code || answer.get('state') !== underWay?.state) throw ownFailure('signIn');
    return { code, ...underWay.proof };
  },

  forgetPlace: () => history.replaceState(null, '', '/'),
};
