import { once } from 'node:events';
import { createServer, isIPv6 } from 'node:net';
import { SECOND_MS } from '@boiler/shared/clock';
import { SERVER_TIME_HEADER } from '@boiler/shared/contract/common';
import { openMailer, type MailOptions } from '../mail/mailer.ts';
import { fail, fine, warn, type Check, type Finding } from './check.ts';

const ANSWER_WITHIN_MS = 5 * SECOND_MS;
const LOOPBACK = /^(localhost|127\.[\d.]+|\[?::1\]?)$/;

const USE_HTTPS = 'Put the server behind a proxy with HTTPS, and set PUBLIC_URL to that address.';

interface NetworkOptions extends MailOptions {
  host: string;
  port: number;
  publicUrl?: string;
}

/** What answers at an address: one of our servers, well or not, or else something other or nothing. */
const healthAt = (url: string) =>
  fetch(`${url.replace(/\/+$/, '')}/health`, {
    signal: AbortSignal.timeout(ANSWER_WITHIN_MS),
  }).then(
    ({ ok, headers }) => (headers.has(SERVER_TIME_HEADER) ? (ok ? 'ready' : 'unwell') : 'other'),
    () => 'nothing' as const,
  );

async function isFree(host: string, port: number): Promise<boolean> {
  const listener = createServer().listen(port, host);
  try {
    await once(listener, 'listening');
    await once(listener.close(), 'close');
    return true;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'EADDRINUSE') return false;
    throw error;
  }
}

async function checkServer({ host, port }: NetworkOptions): Promise<Finding> {
  if (await isFree(host, port)) {
    return warn(`not running, and port ${port} is free`, 'Start it with: boiler-monitor serve');
  }
  const url = `http://${isIPv6(host) ? `[${host}]` : host}:${port}`;
  const health = await healthAt(url);
  if (health === 'ready') return fine(`running at ${url}`);
  return health === 'unwell'
    ? fail(`running at ${url}, but not ready`, 'Its log says why.')
    : fail(`another program has port ${port}`, 'Stop it, or choose another with --port.');
}

async function checkPublicAddress({ host, publicUrl }: NetworkOptions): Promise<Finding> {
  if (!publicUrl) {
    const reach = LOOPBACK.test(host) ? 'only this computer can use the app' : 'there is no HTTPS';
    return warn(`not set, so ${reach}`, USE_HTTPS);
  }
  const { protocol, hostname } = new URL(publicUrl);
  if (protocol !== 'https:' && !LOOPBACK.test(hostname)) {
    return warn(`${publicUrl} is not HTTPS, so passwords travel in the open`, USE_HTTPS);
  }
  return (await healthAt(publicUrl)) === 'ready'
    ? fine(`${publicUrl} answers`)
    : warn(
        `${publicUrl} does not reach a server from here`,
        'If the server is running, check the proxy, its certificate and the name’s DNS.',
      );
}

async function checkMail(options: NetworkOptions): Promise<Finding> {
  const mailer = await openMailer(options, options.publicUrl ?? 'http://localhost');
  if (!mailer) {
    return warn('not set up', 'Set SMTP_URL to send alarms, invitations and resets by e-mail.');
  }
  await mailer.verify();
  return fine('the mail server answers and accepts the login');
}

export const networkChecks = (options: NetworkOptions): Check[] => [
  { name: 'Server', run: () => checkServer(options), hint: 'Check --host and --port.' },
  {
    name: 'Public address',
    run: () => checkPublicAddress(options),
    hint: 'PUBLIC_URL must look like https://boiler.example.com',
  },
  {
    name: 'Mail',
    run: () => checkMail(options),
    hint: 'Check the host, port and login in SMTP_URL. Port 465 takes smtps://, and 587 smtp://.',
  },
];
