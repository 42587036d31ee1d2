import { homedir } from 'node:os';
import { join } from 'node:path';
import { Command } from 'commander';
import { expect, onTestFinished, test, vi } from 'vitest';
import { driverOption } from './boilerOptions.ts';
import { folderOf } from './dataFolder.ts';
import { withServerOptions } from './serving.ts';

vi.mock('node:os', { spy: true });

const parse = (...args: string[]) =>
  withServerOptions(new Command())
    .addOption(driverOption().makeOptionMandatory(false))
    .exitOverride()
    .configureOutput({ writeErr() {} })
    .parse(args, { from: 'user' })
    .opts();

test.each([
  [['--public-url', ' https://boiler.example.com/ '], { publicUrl: 'https://boiler.example.com' }],
  [['--driver', 'ecoNET300'], { driver: 'econet300' }],
  [['--driver', 'ÖkoFEN'], { driver: 'oekofen' }],
  [['--log-level', 'WARN'], { logLevel: 'warn' }],
  [['--host', '[::1]'], { host: '::1' }],
  [['--trust-proxy', '127.0.0.1 ::1'], { trustProxy: '127.0.0.1,::1' }],
  [['--mail-from', 'My Boiler <boiler@localhost>'], { mailFrom: 'boiler@localhost' }],
  [['--database-url', ' Postgres://h/Db?user=a@b'], { databaseUrl: 'postgres://h/Db?user=a@b' }],
  [['--smtp-url', 'smtp://a@b.c:p%23ss@h/'], { smtpUrl: 'smtp://a@b.c:p%23ss@h/' }],
  [['--open-sign-up'], { openSignUp: true }],
  [['--open-sign-up', 'false'], { openSignUp: false }],
])('%j gives %j', (args, options) => {
  expect(parse(...args)).toMatchObject(options);
});

test.each([
  ['--port', '80a', 'whole number'],
  ['--port', '65536', 'whole number'],
  ['--driver', 'ecomax', 'econet300 or oekofen'],
  ['--host', '', 'cannot be empty'],
  ['--data-dir', ' ', 'cannot be empty'],
  ['--public-url', 'boiler.example.com:8480', 'Write it like'],
  ['--host', '127.0.0.1:8480', 'the port in --port'],
  ['--public-url', 'https://example.com/boiler', 'cannot live under a path'],
  ['--trust-proxy', 'true', 'List addresses'],
  ['--mail-from', 'Boiler', 'Write it like'],
  ['--smtp-url', 'mail.example.com:465', 'SMTP_URL must look like'],
  ['--smtp-url', 'smtps://owner:12#secret@localhost', /^(?!.*secret).*# as %23/],
  ['--database-url', 'postgres://owner:a/secret@localhost/boiler', /^(?!.*secret).*\/ as %2F/],
  ['--database-url', 'mysql://owner:secret@localhost/boiler', /^(?!.*secret).*must look like/],
])('%s %j is refused', (flag, value, message) => {
  expect(() => parse(flag, value)).toThrow(message);
});

test('the data folder may begin with ~, and needs no home folder otherwise', () => {
  const serverFolder = (...args: string[]) => folderOf(parse(...args).dataDir, 'server');
  expect(serverFolder()).toBe(join(homedir(), '.boiler-monitor/server'));
  expect(serverFolder('--data-dir=~/my boiler')).toBe(join(homedir(), 'my boiler/server'));

  onTestFinished(() => void vi.mocked(homedir).mockReset());
  vi.mocked(homedir).mockImplementation(() => {
    throw new Error('This user has no home');
  });
  expect(serverFolder('--data-dir=/var/lib/boiler')).toBe('/var/lib/boiler/server');
});
