import { existsSync } from 'node:fs';
import { isIPv6 } from 'node:net';
import { resolve } from 'node:path';
import { InvalidArgumentError, Option } from 'commander';
import { IN_HOME } from './dataFolder.ts';

const DEFAULT_PORT = 8480;
const HIGHEST_PORT = 65_535;

function parsePort(text: string): number {
  if (/^\d+$/.test(text.trim()) && Number(text) <= HIGHEST_PORT) return Number(text);
  throw new InvalidArgumentError(`A port is a whole number from 0 to ${HIGHEST_PORT}.`);
}

/** An empty host would mean every address, and an empty folder the current one. */
function parseFilled(text: string): string {
  if (text.trim() === '') throw new InvalidArgumentError('It cannot be empty.');
  return text;
}

function parseHost(text: string): string {
  const host = parseFilled(text)
    .trim()
    .replace(/^\[(.+)\]$/, '$1');
  if (isIPv6(host) || !/[:/]/.test(host)) return host;
  throw new InvalidArgumentError(
    'Give the address alone, such as 127.0.0.1, and the port in --port.',
  );
}

/** No shell reads a file of settings, so `~` can arrive as typed. `folderOf` replaces it. */
const parseFolder = (text: string) =>
  IN_HOME.test(text) && !existsSync(text) ? text : resolve(parseFilled(text));

/** One of `/?#` ends the host, so a password that has one would be taken for a host and a path. */
const LOGIN_CUT_SHORT = /\/\/[^/?#]*[/?#][^=]*@/;

/** Its errors are plain ones, because Commander's own would show the password. */
const parseAddressWithLogin = (name: string, scheme: RegExp, example: string) => (text: string) => {
  const address = text.trim().replace(/^\w+:/, (typed) => typed.toLowerCase());
  if (address !== '' && !scheme.test(address))
    throw new Error(`${name} must look like ${example}.`);
  if (!LOGIN_CUT_SHORT.test(address)) return address;
  throw new Error(`In the password in ${name}, write / as %2F, ? as %3F, # as %23 and % as %25.`);
};

/** `pg` would take anything else as "use the defaults". */
const parseDatabaseUrl = parseAddressWithLogin(
  'DATABASE_URL',
  /^postgres(ql)?:\/\/./,
  'postgres://user:password@host/database',
);
const parseSmtpUrl = parseAddressWithLogin(
  'SMTP_URL',
  /^smtps?:\/\/./,
  'smtps://user:password@host:port',
);

/** For a switch that is also a variable, where merely being set must not mean yes. */
export function parseYesOrNo(text: string): boolean {
  if (/^(yes|true|on|1)$/i.test(text.trim())) return true;
  if (/^(no|false|off|0|)$/i.test(text.trim())) return false;
  throw new InvalidArgumentError('Say yes or no.');
}

export function parseWebAddress(text: string): string {
  const url = URL.parse(text.trim());
  const isPlain = url && !url.username && !url.password && !url.search && !url.hash;
  if (isPlain && /^https?:$/.test(url.protocol)) return url.href.replace(/\/+$/, '');
  throw new InvalidArgumentError('Write it like https://boiler.example.com.');
}

function parsePublicUrl(text: string): string {
  const address = parseWebAddress(text);
  if (address === new URL(address).origin) return address;
  throw new InvalidArgumentError(
    'The app cannot live under a path. Give it a host name of its own.',
  );
}

export const portOption = () =>
  new Option('--port <number>', 'port to listen on; 0 picks a free one')
    .env('PORT')
    .argParser(parsePort)
    .default(DEFAULT_PORT);

export const hostOption = () =>
  new Option('--host <address>', 'address to listen on')
    .env('HOST')
    .argParser(parseHost)
    .default('127.0.0.1');

export const dataDirOption = () =>
  new Option('--data-dir <folder>', 'where data is kept')
    .env('DATA_DIR')
    .argParser(parseFolder)
    .default('~/.boiler-monitor');

export const publicUrlOption = () =>
  new Option('--public-url <url>', 'the address at which phones reach the server')
    .env('PUBLIC_URL')
    .argParser(parsePublicUrl);

export const databaseUrlOption = () =>
  new Option('--database-url <url>', 'a PostgreSQL database to use in place of SQLite')
    .env('DATABASE_URL')
    .argParser(parseDatabaseUrl);

export const smtpUrlOption = () =>
  new Option('--smtp-url <url>', 'the mail server for invitations, resets and alarms')
    .env('SMTP_URL')
    .argParser(parseSmtpUrl);
