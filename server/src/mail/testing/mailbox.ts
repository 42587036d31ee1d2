import { once } from 'node:events';
import { createRequire } from 'node:module';
import type { Readable } from 'node:stream';

const { SMTPServer } = createRequire(import.meta.url)('smtp-server');

interface Session {
  envelope: { rcptTo: { address: string }[] };
}

interface ReceivedMail {
  to: string[];
  headers: string;
  text: string;
}

function decodeQuotedPrintable(body: string) {
  const bytes = body
    .replaceAll('=\r\n', '')
    .replace(/=([0-9A-F]{2})/g, (_, hex) => String.fromCharCode(parseInt(hex, 16)));
  return Buffer.from(bytes, 'latin1').toString();
}

/** A real SMTP server on loopback that keeps what it is given. */
export async function openMailbox() {
  const mailbox = { refusing: false, mails: [] as ReceivedMail[] };

  async function receive(stream: Readable, { envelope }: Session) {
    const message = Buffer.concat(await stream.toArray()).toString();
    if (mailbox.refusing) {
      throw Object.assign(new Error('Try again later'), { responseCode: 451 });
    }
    const [headers = '', ...paragraphs] = message.split('\r\n\r\n');
    const body = paragraphs.join('\r\n\r\n');
    mailbox.mails.push({
      to: envelope.rcptTo.map(({ address }) => address),
      headers,
      text: headers.includes('quoted-printable') ? decodeQuotedPrintable(body) : body,
    });
  }

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData: (stream: Readable, session: Session, done: (error?: unknown) => void) =>
      void receive(stream, session).then(() => done(), done),
  });
  // A server that a test kills leaves its connection half-way.
  smtp.on('error', () => {});
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  return Object.assign(mailbox, {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    close: () => new Promise<void>((resolve) => smtp.close(resolve)),
  });
}

export const linkIn = ({ text }: ReceivedMail) => /http\S+/.exec(text)![0];
