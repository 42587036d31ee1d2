import { createHash, randomBytes } from 'node:crypto';

export const randomToken = () => randomBytes(32).toString('base64url');

/** Tables hold only this, so a copy of them opens nothing. better-auth hashes its tokens the same way. */
export const tokenHash = (token: string) => createHash('sha256').update(token).digest('base64url');

/** People paste a whole link as readily as the token in its fragment. */
export const tokenIn = (pasted: string) => pasted.slice(pasted.lastIndexOf('#') + 1).trim();
