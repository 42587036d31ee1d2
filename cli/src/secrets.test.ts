import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import {
  ECONET_SECRETS,
  FakeEconet,
} from '@boiler/controller/drivers/econet300/testing/fakeEconet';
import {
  FakeOekofen,
  OEKOFEN_SECRETS,
} from '@boiler/controller/drivers/oekofen/testing/fakeOekofen';
import type { RealDriverName } from '@boiler/controller/drivers/realDrivers';
import type { FakeBoiler } from '@boiler/controller/drivers/testing/fakeBoiler';
import { eventually, FakeCloud } from '@boiler/controller/testing/fakeCloud';
import { temporaryFolder } from '@boiler/controller/testing/rig';
import { systemClock } from '@boiler/shared/clock';
import { ManualClock } from '@boiler/shared/testing/manualClock';
import { describe, expect, it, onTestFinished } from 'vitest';
import { WebSocketServer } from 'ws';
import { launch } from './testing/executable.ts';

const ECONET_LOGIN = `${ECONET_SECRETS.user}:${ECONET_SECRETS.password}`;
const SECRETS = [
  ...Object.values(ECONET_SECRETS),
  ...Object.values(OEKOFEN_SECRETS),
  btoa(ECONET_LOGIN),
];

/** The login goes in the address, which is the easier of the two to leak. */
const FAMILIES: Record<RealDriverName, [() => FakeBoiler, (url: string) => string]> = {
  econet300: [() => new FakeEconet(), (url) => url.replace('//', `//${ECONET_LOGIN}@`)],
  oekofen: [() => new FakeOekofen(systemClock), (url) => `${url}/${OEKOFEN_SECRETS.password}/all`],
};

const secretsIn = (output: unknown) => SECRETS.filter((s) => JSON.stringify(output).includes(s));
const errorPage = () => ({ body: `<html>${SECRETS.join(' ')}</html>` });

const contentsOf = (folder: string) =>
  readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map(({ parentPath, name }) => readFileSync(join(parentPath, name), 'utf8'));

/** Keeps frames as they were on the wire, before a schema drops what it does not know. */
async function startCloud() {
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  await once(server, 'listening');
  onTestFinished(() => server.close());
  const wire: string[] = [];
  server.on('connection', (socket) =>
    socket.on('message', (data: Buffer) => wire.push(String(data))),
  );
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return { url, wire, cloud: new FakeCloud(server, new ManualClock(Date.now())) };
}

describe.each(Object.entries(FAMILIES))(
  'the secrets of an %s',
  (driver, [makeBoiler, withLogin]) => {
    async function startBoiler() {
      const boiler = await makeBoiler().start();
      onTestFinished(() => boiler.stop());
      return { boiler, flags: ['--driver', driver, '--url', withLogin(boiler.url)] };
    }

    it.each(['', ' --json'])('are not in what probe%s prints', async (flag) => {
      const { flags } = await startBoiler();

      const output = await launch([...`probe${flag}`.split(' '), ...flags], {}).ended;

      expect(output.stdout).toContain('64.4');
      expect(secretsIn(output)).toEqual([]);
    });

    it('are not in the error when probe meets a page full of them', async () => {
      const { boiler, flags } = await startBoiler();
      boiler.mishap = errorPage;

      const output = await launch(['probe', ...flags], {}).ended;

      expect(output.stderr).toContain('What answers at this address');
      expect(secretsIn(output)).toEqual([]);
    });

    it('are in no log, frame or file of a gateway, working or failing', async () => {
      const { boiler, flags } = await startBoiler();
      const { url, wire, cloud } = await startCloud();
      const DATA_DIR = temporaryFolder();
      const gateway = launch(['gateway', ...flags, '--server', url], { DATA_DIR });

      await eventually(() => expect(cloud.state.boilerTempC).toBe(64.4));
      boiler.mishap = errorPage;
      expect(await cloud.run({ type: 'dhwSet', payload: { setC: 47 } })).toBe('wrongBoiler');
      const output = await gateway.stop();

      expect(output.stdout).toContain('The boiler cannot be read');
      expect(contentsOf(DATA_DIR).join()).toContain(cloud.hello.boiler.model);
      expect(secretsIn([output, wire, contentsOf(DATA_DIR)])).toEqual([]);
      expect(boiler.writes).toEqual([]);
    });
  },
);
