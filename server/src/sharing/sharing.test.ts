import { DAY_MS } from '@boiler/shared/clock';
import { MAX_SHARES_A_DEVICE } from '@boiler/shared/contract/limits';
import { describe, expect, it, onTestFinished } from 'vitest';
import { linkIn, openMailbox } from '../mail/testing/mailbox.ts';
import type { TestClient } from '../testing/testClient.ts';
import { startHousehold } from '../testing/testServer.ts';
import { addGuest, inviteGuest } from './testing/guests.ts';

const GUEST = 'guest@example.com';

const accept = async (client: TestClient, invitation: string) =>
  (await client.post('/invitations/accept', { invitation })).status;

async function householdWithMail() {
  const mailbox = await openMailbox();
  onTestFinished(mailbox.close);
  const options = { smtpUrl: mailbox.url, mailFrom: 'boiler@example.com' };
  return { mailbox, ...(await startHousehold(options)) };
}

describe('inviting', () => {
  it('mails a link that gives access', async () => {
    const { server, owner, path, mailbox } = await householdWithMail();
    await owner.patch('/me', { displayName: 'Owner\r\nBcc: other@example.com' });
    await owner.patch(path, { name: 'Kotłownia <b>' });
    const { body } = await owner.post(`${path}/shares`, { email: ' Guest@Example.com' });
    expect(body).toMatchObject({ email: GUEST, state: 'invited', mailed: true });

    const [mail] = mailbox.mails;
    expect(mail).toMatchObject({ to: [GUEST], text: expect.stringContaining('Kotłownia <b>') });
    expect(mail!.headers).toContain('From: Boiler Monitoring <boiler@example.com>');
    expect(mail!.headers).not.toMatch(/^Bcc:|text\/html/m);
    expect(linkIn(mail!)).toBe(body.link);

    expect(await accept(await server.signIn(GUEST), body.link)).toBe(200);
    expect(await owner.read(`${path}/shares`)).toMatchObject([{ email: GUEST, state: 'active' }]);
  });

  it('still gives the link when the mail server refuses', async () => {
    const { server, owner, path, mailbox } = await householdWithMail();
    mailbox.refusing = true;
    const { body } = await owner.post(`${path}/shares`, { email: GUEST });
    expect(body.mailed).toBe(false);
    expect(await accept(await server.signIn(GUEST), body.invitation)).toBe(200);
  });

  it('refuses the owner’s own address, a present guest and a 21st share', async () => {
    const household = await startHousehold();
    const { owner, path } = household;
    const invite = async (email: string) => (await owner.post(`${path}/shares`, { email })).body;
    await addGuest(household);
    expect((await invite('owner@example.com')).error.code).toBe('invalid');
    expect((await invite(GUEST)).error.code).toBe('conflict');

    for (let guest = 2; guest <= MAX_SHARES_A_DEVICE; guest++) await invite(`${guest}@example.com`);
    expect((await invite('late@example.com')).error.message).toContain('at most 20');
    expect((await invite('2@example.com')).state).toBe('invited');
    await owner.delete(`${path}/shares`, { email: GUEST });
    expect((await invite('late@example.com')).state).toBe('invited');
  });
});

describe('an invitation', () => {
  it('grants nothing to the address alone, and lists whoever accepted', async () => {
    const household = await startHousehold();
    const { server, owner, path } = household;
    const invitation = await inviteGuest(household);
    expect(await (await server.signIn(GUEST)).get(path)).toMatchObject({ status: 404 });

    expect(await accept(owner, invitation)).toBe(409);
    expect(await accept(await server.signIn('work@example.com'), invitation)).toBe(200);
    expect(await owner.read(`${path}/shares`)).toMatchObject([
      { email: 'work@example.com', state: 'active' },
    ]);
  });

  it('works once, also for people who accept at the same moment', async () => {
    const household = await startHousehold();
    const invitation = await inviteGuest(household);
    const people = await Promise.all(
      ['a', 'b', 'c'].map((name) => household.server.signIn(`${name}@example.com`)),
    );
    const statuses = await Promise.all(people.map((person) => accept(person, invitation)));
    expect(statuses.sort()).toEqual([200, 404, 404]);
  });

  it('ends when it is replaced, withdrawn or seven days old', async () => {
    const household = await startHousehold();
    const { server, owner, clock, path } = household;
    const guest = await server.signIn(GUEST);
    const [replaced, withdrawn] = [await inviteGuest(household), await inviteGuest(household)];
    expect(await accept(guest, replaced)).toBe(404);
    await owner.delete(`${path}/shares?email=${GUEST}`);
    expect(await accept(guest, withdrawn)).toBe(404);

    const expiring = await inviteGuest(household);
    clock.jump(7 * DAY_MS);
    expect(await accept(guest, expiring)).toBe(404);
    clock.jump(-1);
    expect(await accept(guest, expiring)).toBe(200);
  });
});

describe('the end of a share', () => {
  it('comes when the guest leaves, who cannot end another’s', async () => {
    const household = await startHousehold();
    const { owner, path } = household;
    const guest = await addGuest(household);
    await addGuest(household, 'other@example.com');
    const end = async (email: string) => (await guest.delete(`${path}/shares`, { email })).status;

    expect([await end('other@example.com'), await end(GUEST)]).toEqual([403, 204]);
    expect(await guest.read('/devices')).toEqual([]);
    expect(await owner.read(`${path}/shares`)).toMatchObject([
      { email: GUEST, state: 'revoked' },
      { email: 'other@example.com', state: 'active' },
    ]);
  });

  it('can be asked for twice, and undone by a new invitation', async () => {
    const household = await startHousehold();
    const { owner, path } = household;
    await addGuest(household);
    const revoke = async (body?: object) => (await owner.delete(`${path}/shares`, body)).status;

    expect([await revoke({ email: GUEST }), await revoke({ email: GUEST })]).toEqual([204, 204]);
    expect([await revoke(), await revoke({ email: 'nobody@example.com' })]).toEqual([400, 404]);
    expect(await (await addGuest(household)).get(path)).toMatchObject({ status: 200 });
  });
});
