import { once } from 'node:events';
import { readdirSync, statSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { join } from 'node:path';
import {
  ECONET_SECRETS,
  FakeEconet,
} from '@boiler/controller/drivers/econet300/testing/fakeEconet';
import { eventually } from '@boiler/controller/testing/fakeCloud';
import { temporaryFolder } from '@boiler/controller/testing/rig';
import { TestClient } from '@boiler/server/testing/testClient';
import { expect, onTestFinished, test } from 'vitest';
import { STAND_IN, STAND_IN_PATHS } from './standIn/script.types.ts';
import { launch } from './testing/executable.ts';

const READY = /ready at (http:\S+)/;

async function start(args: string[], env = {}) {
  const DATA_DIR = temporaryFolder();
  const process = launch(args, { DATA_DIR, PORT: '0', ...env });
  const url = await eventually(() => READY.exec(process.printed.stdout)![1]!);
  return { ...process, DATA_DIR, url, anyone: new TestClient({ url }) };
}

test('serve has nothing of the stand-in, keeps its folder private, and stops in order', async () => {
  const { anyone, printed, stop, DATA_DIR } = await start(['serve']);
  expect(printed.stdout).toContain('Make the first account at');
  expect(statSync(join(DATA_DIR, 'server')).mode & 0o077).toBe(0);

  const body = { email: 'owner@example.com', code: STAND_IN.code };
  for (const path of [STAND_IN_PATHS.tokens, STAND_IN_PATHS.controller, '/setup/scan']) {
    expect((await anyone.post(path, body)).status).toBe(404);
  }
  expect((await anyone.get(STAND_IN_PATHS.page)).status).toBe(404);
  expect(await stop()).toMatchObject({ exitCode: 0, stderr: '' });
});

test('a second server on one SQLite folder is refused, and a closed terminal frees it', async () => {
  const { stop, DATA_DIR } = await start(['serve']);
  const second = await launch(['serve'], { DATA_DIR, PORT: '0' }).ended;
  expect(second).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('Stop it first') });

  expect(await stop('SIGHUP')).toMatchObject({ exitCode: 0 });
  await start(['serve'], { DATA_DIR });
});

test('settings saved on Windows, some of them blank, mean what they say', async () => {
  const folder = temporaryFolder();
  const settings = { DATA_DIR: folder, HOST: '127.0.0.1', METRICS_TOKEN: 'secret', PUBLIC_URL: '' };
  const saved = Object.entries(settings).map(([name, value]) => [name, `${value}\r`]);
  const { url } = await start(['serve'], Object.fromEntries(saved));
  expect((await new TestClient({ url }, 'secret').get('/metrics')).status).toBe(200);
  expect(readdirSync(folder)).toEqual(['server']);
});

test('demo prints its address, serial and code, and serves its page', async () => {
  const { anyone, printed, stop } = await start(['demo', '--scripted']);
  expect(printed.stdout).toContain('serial AB12345678 and pairing code 482913');
  expect(await anyone.read(STAND_IN_PATHS.page)).toContain('Ignition failure');
  expect(await stop()).toMatchObject({ exitCode: 0, stderr: '' });
});

test('household shows a code, links its gateway to its server, and writes nothing', async () => {
  const boiler = await new FakeEconet().start();
  onTestFinished(() => boiler.stop());
  const { printed, stop } = await start(
    ['household', '--driver', 'econet300', '--url', boiler.url],
    {
      BOILER_USER: ECONET_SECRETS.user,
      BOILER_PASSWORD: ECONET_SECRETS.password,
    },
  );

  expect(printed.stdout).toMatch(/serial +\w{16}\n +pairing code +\d{6}\n/);
  await eventually(() => expect(printed.stdout).toContain('Connected to the server.'));
  expect(await stop()).toMatchObject({ exitCode: 0, stderr: '' });
  expect(boiler.writes).toEqual([]);
});

test('a port that is taken is explained, without a stack trace', async () => {
  const taken = createServer().listen(0, '127.0.0.1');
  await once(taken, 'listening');
  onTestFinished(() => void taken.close());
  const PORT = String((taken.address() as AddressInfo).port);

  const { exitCode, stderr } = await launch(['serve'], { PORT, DATA_DIR: temporaryFolder() }).ended;
  expect(exitCode).toBe(1);
  expect(stderr).toContain('choose another with --port');
  expect(stderr).not.toMatch(/^\s+at /m);
});

test('a database that hangs up is named, and its password is not', async () => {
  const stranger = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  await once(stranger, 'listening');
  onTestFinished(() => void stranger.close());
  const { port } = stranger.address() as AddressInfo;
  const DATABASE_URL = `postgres://owner:secret@127.0.0.1:${port}/boiler`;

  const { exitCode, stderr } = await launch(['backup'], {
    DATABASE_URL,
    DATA_DIR: temporaryFolder(),
  }).ended;
  expect(exitCode).toBe(1);
  expect(stderr).toMatch(/No connection to PostgreSQL: .+\n.*DATABASE_URL/);
  expect(stderr).not.toContain('secret');
});
