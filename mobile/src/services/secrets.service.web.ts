import type { secrets as phoneSecrets } from './secrets.service';

/** A browser has no keychain. Its storage is at least closed to other sites, and shared by tabs. */
export const secrets: typeof phoneSecrets = {
  read: (key) => Promise.resolve(localStorage.getItem(key)),
  write: (key, value) => Promise.resolve(localStorage.setItem(key, value)),
  erase: (key) => Promise.resolve(localStorage.removeItem(key)),
};
