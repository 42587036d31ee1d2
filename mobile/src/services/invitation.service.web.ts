import { INVITATION_PATH } from '@boiler/shared/contract/share';

/** The server's sign-up page reads this key too, so that a newcomer need not paste the link. */
const KEY = 'invitation';

// Taken at start, because the navigator rewrites the address without its fragment.
if (location.pathname === INVITATION_PATH && location.hash) {
  sessionStorage.setItem(KEY, location.hash.slice(1));
}

export const openedInvitation = {
  read: () => sessionStorage.getItem(KEY) ?? '',
  forget: () => sessionStorage.removeItem(KEY),
};
