import { t } from 'i18next';
import { z } from 'zod';

const HOME_NETWORK =
  /^(localhost|.+\.local|(10|127)(\.\d+){3}|(192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+){2})$/;

function parseUrl(text: string): URL | null {
  try {
    return new URL(text);
  } catch {
    return null;
  }
}

/** An address as people type or paste it, reduced to the server's origin. */
export const serverAddressSchema = z
  .string()
  .trim()
  .transform((typed, context) => {
    const url = parseUrl(typed.includes('://') ? typed : `https://${typed}`);
    const isWeb = url && /^https?:$/.test(url.protocol) && !url.username && !/\s/.test(typed);
    if (!isWeb) {
      context.addIssue(t('signIn.notAnAddress'));
    } else if (url.protocol === 'http:' && !HOME_NETWORK.test(url.hostname)) {
      context.addIssue(t('signIn.needsHttps'));
    }
    return url?.origin ?? z.NEVER;
  });
