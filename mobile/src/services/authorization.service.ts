import { OAUTH } from '@boiler/shared/contract/user';
import { AuthRequest } from 'expo-auth-session';
import { ownFailure } from '../utils/failure';
import { serverAddress } from './address.service';
import { exchange } from './http.service';

/** A code-flow request with PKCE, and the `proof` that later redeems its code. */
export async function prepareAuthorization(redirectUri: string) {
  const address = await serverAddress.read();
  // A dead server should be an error beside the button, not a blank page in a browser.
  const health = await exchange(`${address}/health`, {});
  if (!health.ok) throw ownFailure('unreachable');

  const request = new AuthRequest({
    clientId: OAUTH.clientId,
    scopes: [...OAUTH.scopes],
    redirectUri,
  });
  const discovery = { authorizationEndpoint: `${address}${OAUTH.authorizePath}` };
  const url = await request.makeAuthUrlAsync(discovery);
  const proof = { code_verifier: request.codeVerifier ?? '', redirect_uri: redirectUri };
  return { request, discovery, url, proof };
}
