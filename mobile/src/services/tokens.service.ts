import { OAUTH } from '@boiler/shared/contract/user';
import { z } from 'zod';
import { ownFailure } from '../utils/failure';
import { readJson } from '../utils/json';
import { createSignal } from '../utils/signal';
import { serverAddress } from './address.service';
import { exchange, readAnswer } from './http.service';
import { secrets } from './secrets.service';

const KEY = 'tokens';

const tokensSchema = z.object({ access_token: z.string(), refresh_token: z.string() });
const refusalSchema = z.object({ error: z.string() });

export interface SignInGrant {
  code: string;
  code_verifier: string;
  redirect_uri: string;
}

const refused = createSignal();
let renewal: Promise<string> | undefined;

// Read each time, because another tab or the background check may have rotated them.
const stored = async () => readJson(await secrets.read(KEY), tokensSchema);

function signedOut(): never {
  refused.emit();
  throw ownFailure('unauthorized');
}

/** Null only where the server itself says no. Any other trouble throws, and signs nobody out. */
async function requestTokens(grant: Record<string, string>) {
  const answer = await exchange(`${await serverAddress.read()}${OAUTH.tokenPath}`, {
    method: 'POST',
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    body: new URLSearchParams({ client_id: OAUTH.clientId, ...grant }).toString(),
  });
  if (answer.ok) return readAnswer(answer, tokensSchema);
  if ([400, 401].includes(answer.status) && readJson(answer.text, refusalSchema)) return null;
  throw ownFailure('unreachable');
}

async function rotate(expired: string): Promise<string> {
  const { access_token, refresh_token } = (await stored()) ?? signedOut();
  if (access_token !== expired) return access_token;

  const renewed = await requestTokens({ grant_type: 'refresh_token', refresh_token });
  // A sign-out, or another tab's refresh, may have come first.
  const latest = (await stored()) ?? signedOut();
  if (latest.refresh_token !== refresh_token) return latest.access_token;
  if (!renewed) signedOut();

  await secrets.write(KEY, JSON.stringify(renewed));
  return renewed.access_token;
}

export const tokens = {
  exist: async () => (await stored()) !== undefined,
  access: async () => ((await stored()) ?? signedOut()).access_token,

  /** All who find the same token expired share one refresh. */
  renew: (expired: string) => (renewal ??= rotate(expired).finally(() => (renewal = undefined))),

  async redeem(grant: SignInGrant) {
    const issued = await requestTokens({ grant_type: 'authorization_code', ...grant });
    if (!issued) throw ownFailure('signIn');
    await secrets.write(KEY, JSON.stringify(issued));
  },

  erase: () => secrets.erase(KEY),
  onRefused: refused.on,
};
