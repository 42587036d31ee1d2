import { createHash } from 'node:crypto';

/** Crockford's alphabet has no I, L, O or U to misread. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
/** 80 bits: finding a secret for someone else's serial is out of reach. */
const SERIAL_LENGTH = 16;

/** A controller's serial follows from its secret. The controller and the server use this, never the app. */
export function serialOf(secret: string): string {
  const digest = createHash('sha256').update(`serial:${secret}`).digest();
  return Array.from(digest.subarray(0, SERIAL_LENGTH), (byte) => ALPHABET[byte % 32]).join('');
}
