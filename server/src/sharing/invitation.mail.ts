import type { Context } from '../context.ts';
import { INVITATION_LIFE_DAYS } from './invitations.service.ts';

interface Invitation {
  to: string;
  owner: { name: string; email: string };
  deviceName: string;
  link: string;
}

/** False if it did not go. The invitation stands all the same, and its owner can pass the link on. */
export async function mailInvitation({ mailer, log }: Context, invitation: Invitation) {
  if (!mailer) return false;
  const { to, owner, deviceName, link } = invitation;
  const text = [
    `${owner.name} (${owner.email}) invites you to “${deviceName}” in Boiler Monitoring. ` +
      'You can see the boiler, change its temperatures and get its alarms.',
    link,
    `The link works once, within ${INVITATION_LIFE_DAYS} days. It also lets you create an account.`,
  ].join('\n\n');

  try {
    await mailer.send({ to, subject: `${owner.name} shared a boiler with you`, text });
    return true;
  } catch (error) {
    log.warn({ reason: String(error) }, 'The mail server did not take an invitation');
    return false;
  }
}
