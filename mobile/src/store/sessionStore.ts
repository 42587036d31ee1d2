import { OAUTH } from '@boiler/shared/contract/user';
import { create } from 'zustand';
import { serverAddress } from '../services/address.service';
import { api } from '../services/api.service';
import { cache } from '../services/cache.service';
import { buildConfig } from '../services/config.service';
import { signInPage } from '../services/signIn.service';
import { tokens, type SignInGrant } from '../services/tokens.service';
import { asFailure, ownFailure, type Failure } from '../utils/failure';
import { forgetting } from './storeSignals';

interface Session {
  phase: 'starting' | 'signedOut' | 'signedIn';
  /** Why the last sign-in failed, or why it ended by itself. */
  failure?: Failure;
  server: string;
}

export const useSessionStore = create<Session>(() => ({ phase: 'starting', server: '' }));
const { getState, setState } = useSessionStore;

async function forgetEverything(failure?: Failure) {
  setState({ phase: 'signedOut', failure });
  forgetting.emit(() => true);
  await Promise.all([tokens.erase(), cache.wipe()]);
}

async function enterWith(obtainGrant: () => Promise<SignInGrant | null> | SignInGrant | null) {
  setState({ failure: undefined });
  try {
    const grant = await obtainGrant();
    if (!grant) return;
    await tokens.redeem(grant);
    // A late answer, or a tab that could not reach the cache, may have left the last person's data.
    forgetting.emit(() => true);
    void cache.wipe();
  } catch (error) {
    setState({ failure: asFailure(error) });
  }
  if (await tokens.exist()) setState({ phase: 'signedIn' });
}

/** Needs no network, so that a cold start in airplane mode still shows the cache. */
export async function restoreSession() {
  setState({ server: await serverAddress.read() });
  await enterWith(signInPage.resume);
  setState({ phase: (await tokens.exist()) ? 'signedIn' : 'signedOut' });
}

export const signIn = () => enterWith(signInPage.open);

/** Ends this phone's sign-in. It works offline too, where the tokens are simply thrown away. */
export async function signOut() {
  await api.call('POST', OAUTH.signOutPath).catch(asFailure);
  await leave();
}

/** The phone's half of signing out, for when the server has ended the sign-in already. */
export async function leave() {
  await forgetEverything();
  signInPage.forgetPlace();
}

export const appVersion = buildConfig.version ?? '';

export const canChangeServer = serverAddress.write !== undefined;

export async function changeServer(server: string) {
  await serverAddress.write?.(server);
  setState({ server, failure: undefined });
}

tokens.onRefused(() => {
  if (getState().phase === 'signedIn') void forgetEverything(ownFailure('unauthorized'));
});
