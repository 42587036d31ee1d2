import { SECOND_MS } from '@boiler/shared/clock';

/** An invitation's answer waits for the mail server, and the app gives up after 15 s. */
const SMTP_TIMEOUT_MS = 10 * SECOND_MS;

/** Plain text only, so that nothing a user typed can become markup. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
  /** Connects and logs in, and sends nothing. */
  verify(): Promise<unknown>;
}

export interface MailOptions {
  /** Such as `smtps://user:password@mail.example.com`. Without one, no mail is sent. */
  smtpUrl?: string;
  /** The sender's address. */
  mailFrom?: string;
}

/** Mail providers accept only the account's own address as the sender, so that is the default. */
function defaultSender(smtpUrl: string, publicUrl: string): string {
  const login = decodeURIComponent(new URL(smtpUrl).username);
  return login.includes('@') ? login : `boiler-monitoring@${new URL(publicUrl).hostname}`;
}

export async function openMailer(
  { smtpUrl, mailFrom }: MailOptions,
  publicUrl: string,
): Promise<Mailer | undefined> {
  if (!smtpUrl) return undefined;
  if (!/^smtps?:\/\//i.test(smtpUrl) || !URL.canParse(smtpUrl)) {
    throw new Error('The mail server’s address must look like smtps://user:password@host:port.');
  }
  const { createTransport } = await import('nodemailer');
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  const from = {
    name: 'Boiler Monitoring',
    address: mailFrom ?? defaultSender(smtpUrl, publicUrl),
  };
  return {
    async send(mail) {
      await transport.sendMail({ ...mail, from, headers: { 'Auto-Submitted': 'auto-generated' } });
    },
    verify: () => transport.verify(),
  };
}
