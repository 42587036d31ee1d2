import { unescape } from 'node:querystring';
import type { Clock } from '@boiler/shared/clock';
import { BoilerError } from '../boilerError.ts';

export interface ConnectionOptions {
  /** As the owner typed it. It can hold a login, so it is never printed. */
  url: string;
  user?: string;
  password?: string;
  clock: Clock;
}

interface BoilerAddress {
  host: string;
  port: number;
  /** The segments of the path, still percent-encoded. */
  path: string[];
  user: string;
  password: string;
}

const SCHEME = /^([a-z][a-z\d+.-]*):\/\//i;

/** Takes an address with or without a scheme, port, path or login. A login given apart wins. */
export function parseBoilerAddress(
  { url, user, password }: Omit<ConnectionOptions, 'clock'>,
  defaultPort: number,
): BoilerAddress {
  const typed = url.trim();
  if ((SCHEME.exec(typed)?.[1] ?? 'http').toLowerCase() !== 'http') {
    throw new BoilerError(
      'unreachable',
      'The boiler speaks plain HTTP on the home network. Start its address with http://.',
    );
  }

  // Under `http:` the parser would drop a typed port 80, which is not every boiler's default.
  const address = URL.parse(`boiler://${typed.replace(SCHEME, '')}`);
  if (!address?.hostname) {
    throw new BoilerError(
      'unreachable',
      'The boiler’s address cannot be read. It looks like 192.168.1.50 or http://boiler.local:8080.',
    );
  }
  return {
    host: address.hostname.replace(/^\[|\]$/g, ''),
    port: address.port ? Number(address.port) : defaultPort,
    path: address.pathname.split('/').filter(Boolean),
    user: user || unescape(address.username),
    password: password || unescape(address.password),
  };
}
