import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ECONET_SECRETS } from '@boiler/controller/drivers/econet300/testing/fakeEconet';
import { expect } from '@playwright/test';

const CLI = join(import.meta.dirname, '../../dist/cli.js');
const PAIRING_DETAILS = /serial +(\w+)\s+pairing code +(\d{6})/;

/** The built `gateway` on an ecoNET300, with a data folder of its own. */
export async function startEconetGateway(boilerUrl: string, serverUrl: string) {
  const dataDir = await mkdtemp(join(tmpdir(), 'boiler-e2e-gateway-'));
  const flags = ['--driver', 'econet300', '--url', boilerUrl, '--server', serverUrl];
  const child = spawn(process.execPath, [CLI, 'gateway', ...flags], {
    env: {
      PATH: process.env.PATH,
      DATA_DIR: dataDir,
      BOILER_USER: ECONET_SECRETS.user,
      BOILER_PASSWORD: ECONET_SECRETS.password,
    },
  });
  const exited = once(child, 'exit');
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (chunk) => (output += String(chunk)));
  }

  return {
    async pairingDetails() {
      await expect.poll(() => output).toMatch(PAIRING_DETAILS);
      await expect.poll(() => output).toContain('Connected to the server');
      const [, serial, code] = PAIRING_DETAILS.exec(output)!;
      return { serial: serial!, code: code! };
    },
    async stop() {
      child.kill();
      await exited;
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}
