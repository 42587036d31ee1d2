import { Command } from 'commander';
import { expect, test } from 'vitest';
import { driverOption } from './boilerOptions.ts';
import { withServerOptions } from './serving.ts';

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
  ['--database-url', 'mysql://owner:secret@localhost/boiler', /^(?!.*secret).*must look like/],
])('%s %j is refused', (flag, value, message) => {
  expect(() => parse(flag, value)).toThrow(message);
});
