/** Invitation links lead to the server's web app. On a phone they are pasted in. */
export const openedInvitation = {
  read: (): string => '',
  forget: (): void => {},
};
