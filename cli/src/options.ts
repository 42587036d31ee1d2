import { mkdirSync } from 'node:fs';
import { homedir } from 'node:os';
import { join, resolve } from 'node:path';
import { InvalidArgumentError, Option } from 'commander';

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

/** `pg` would take anything else as "use the defaults". Commander's own error would show the password. */
function parseDatabaseUrl(text: string): string {
  if (text === '' || /^postgres(ql)?:\/\/./.test(text)) return text;
  throw new Error('The database’s address must look like postgres://user:password@host/database.');
}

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

export const portOption = () =>
  new Option('--port <number>', 'port to listen on; 0 picks a free one')
    .env('PORT')
    .argParser(parsePort)
    .default(DEFAULT_PORT);

export const hostOption = () =>
  new Option('--host <address>', 'address to listen on')
    .env('HOST')
    .argParser(parseFilled)
    .default('127.0.0.1');

export const dataDirOption = () =>
  new Option('--data-dir <folder>', 'where data is kept')
    .env('DATA_DIR')
    .argParser((text) => resolve(parseFilled(text)))
    .default(join(homedir(), '.boiler-monitor'), '~/.boiler-monitor');

export const publicUrlOption = () =>
  new Option('--public-url <url>', 'the address at which phones reach the server')
    .env('PUBLIC_URL')
    .argParser(parseWebAddress);

export const databaseUrlOption = () =>
  new Option('--database-url <url>', 'a PostgreSQL database to use in place of SQLite')
    .env('DATABASE_URL')
    .argParser(parseDatabaseUrl);

export const smtpUrlOption = () =>
  new Option('--smtp-url <url>', 'the mail server for invitations, resets and alarms').env(
    'SMTP_URL',
  );

/** Each part has a folder of its own, so that a demo never touches a real server's data. */
export type Part = 'server' | 'gateway' | 'demo';

export const folderOf = (dataDir: string, part: Part) => join(dataDir, part);

/** Only its owner may read it: it holds secrets. */
export function makeFolder(dataDir: string, part: Part): string {
  const folder = folderOf(dataDir, part);
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  return folder;
}
