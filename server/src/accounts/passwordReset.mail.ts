import type { Context } from '../context.ts';
import { PAGE_PATHS } from './pages/paths.ts';

/** Nothing waits for the mail server, or the wait would tell which addresses have an account. */
export function mailResetLink(context: Context, { email }: { email: string }, token: string): void {
  const text = [
    'Choose a new password for Boiler Monitoring here. The link works once, within an hour.',
    `${context.publicUrl}${PAGE_PATHS.newPassword}#${token}`,
    'If you did not ask for this, there is nothing to do: your password stays as it is.',
  ].join('\n\n');
  context.jobs.run('password reset mail', async () =>
    context.mailer?.send({ to: email, subject: 'Reset your password', text }),
  );
}
