import { expect } from 'vitest';
import type { TestClient } from '../../testing/testClient.ts';
import type { TestServer } from '../../testing/testServer.ts';

interface Household {
  server: TestServer;
  owner: TestClient;
  path: string;
}

export async function inviteGuest({ owner, path }: Household, email = 'guest@example.com') {
  const { status, body } = await owner.post(`${path}/shares`, { email });
  expect(status).toBe(201);
  return body.invitation as string;
}

/** Someone who was invited and has accepted. */
export async function addGuest(household: Household, email = 'guest@example.com') {
  const guest = await household.server.signIn(email);
  const invitation = await inviteGuest(household, email);
  expect(await guest.post('/invitations/accept', { invitation })).toMatchObject({ status: 200 });
  return guest;
}
