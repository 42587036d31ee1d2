import type { serverAddress as phoneAddress } from './address.service';

/** The web app belongs to the server that served it. */
export const serverAddress: typeof phoneAddress = {
  read: () => Promise.resolve(location.origin),
};
