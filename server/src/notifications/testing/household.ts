import { onTestFinished } from 'vitest';
import { openMailbox } from '../../mail/testing/mailbox.ts';
import { addGuest } from '../../sharing/testing/guests.ts';
import type { TestClient } from '../../testing/testClient.ts';
import { startHousehold } from '../../testing/testServer.ts';
import { openPushReceiver, PUSH_ON_LOOPBACK } from './pushReceiver.ts';

async function registerPhone(client: TestClient) {
  const phone = await openPushReceiver();
  await client.post('/me/push-tokens', phone.subscription);
  return phone;
}

/** An owner and a guest who can both be reached by push and by e-mail. */
export async function startReachableHousehold(options = {}) {
  const mailbox = await openMailbox();
  onTestFinished(mailbox.close);
  const household = await startHousehold({ ...PUSH_ON_LOOPBACK, smtpUrl: mailbox.url, ...options });
  await household.owner.patch(household.path, { name: 'Home' });
  const guest = await addGuest(household);
  mailbox.mails.length = 0;

  const [ownerPhone, guestPhone] = [
    await registerPhone(household.owner),
    await registerPhone(guest),
  ];
  return { ...household, guest, mailbox, ownerPhone, guestPhone };
}
