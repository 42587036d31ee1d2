import { OAUTH } from '@boiler/shared/contract/user';
import { ownFailure } from '../utils/failure';
import { prepareAuthorization } from './authorization.service';
import type { SignInGrant } from './tokens.service';

interface SignInPage {
  /** Null where the person backed out, or where the answer will come through `resume`. */
  open: () => Promise<SignInGrant | null>;
  /** The answer that the app was started with, if any. */
  resume: () => SignInGrant | null;
  /** Makes the next sign-in start at the Device list. */
  forgetPlace: () => void;
}

/** The server's own page, in the system's browser sheet, so that the app never sees a password. */
export const signInPage: SignInPage = {
  async open() {
    const { request, discovery, proof } = await prepareAuthorization(OAUTH.nativeRedirectUri);
    const result = await request.promptAsync(discovery).catch((error: unknown) => {
      throw ownFailure('signIn', error);
    });
    if (result.type === 'error') throw ownFailure('signIn', result.error);
    const code = result.type === 'success' && result.params.code;
    return code ? { code, ...proof } : null;
  },
  resume: () => null,
  forgetPlace() {},
};
