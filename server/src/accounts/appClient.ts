import { OAUTH } from '@boiler/shared/contract/user';
import type { Context } from '../context.ts';

/** A native client may come back to a loopback address on any port (RFC 8252, section 7.3). */
const LOOPBACK_ORIGINS = ['http://localhost', 'http://127.0.0.1', 'http://[::1]'];

/** The app is the provider's only client. Its row is written at each start, as the address may change. */
export async function registerAppClient({ db, publicUrl }: Context): Promise<void> {
  const webRedirects = [publicUrl, ...LOOPBACK_ORIGINS].map((url) => url + OAUTH.webRedirectPath);
  const client = {
    id: OAUTH.clientId,
    clientId: OAUTH.clientId,
    redirectUris: JSON.stringify([OAUTH.nativeRedirectUri, ...webRedirects]),
    grantTypes: JSON.stringify(['authorization_code', 'refresh_token']),
    responseTypes: JSON.stringify(['code']),
    tokenEndpointAuthMethod: 'none',
    applicationType: 'native',
    skipConsent: 1,
    requirePKCE: 1,
  };
  // An upsert names one unique column, and servers that start together can collide on the other.
  await db
    .insertInto('oauthClient')
    .values(client)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await db.updateTable('oauthClient').set(client).where('id', '=', client.id).execute();
}
