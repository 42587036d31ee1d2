import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Device } from '@boiler/shared/contract/device';

export const SERIAL = 'AB12345678';
export const CODE = '482913';

const CLI = join(import.meta.dirname, '../../dist/cli.js');
const ASK_AGAIN_MS = 50;

/** Calls a route and gives its JSON. Any answer but a success throws. */
export type Api = <Answer = unknown>(
  method: string,
  path: string,
  body?: unknown,
) => Promise<Answer>;

function apiAt(url: string, accessToken?: string): Api {
  return async <Answer>(method: string, path: string, body?: unknown) => {
    const response = await fetch(`${url}${path}`, {
      method,
      headers: {
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
    return (text ? JSON.parse(text) : undefined) as Answer;
  };
}

async function launch(flags: string[], dataDir: string, port: string) {
  const child = spawn(process.execPath, [CLI, 'demo', ...flags], {
    env: { PATH: process.env.PATH, PORT: port, DATA_DIR: dataDir },
  });
  const exited = once(child, 'exit');
  let output = '';
  const url = await new Promise<string>((resolve, reject) => {
    child.stderr.on('data', (chunk) => (output += String(chunk)));
    child.stdout.on('data', (chunk) => {
      output += String(chunk);
      const [address] = /http:\/\/127\.0\.0\.1:\d+/.exec(output) ?? [];
      if (address) resolve(address);
    });
    void exited.then(() => reject(new Error(`The demo ended before it was ready:\n${output}`)));
  });
  return { url, stop: () => (child.kill(), exited) };
}

/** The built `demo` on a port and a data folder of its own. */
export async function startStandIn({ scripted = true } = {}) {
  const flags = scripted ? ['--scripted'] : [];
  const dataDir = await mkdtemp(join(tmpdir(), 'boiler-e2e-'));
  let running = await launch(flags, dataDir, '0');
  const { url } = running;
  const anonymous = apiAt(url);

  return {
    url,
    /** Tells the simulated controller what to do, as in `{ acknowledge: 'never' }`. */
    script: (changes: object) => anonymous('POST', `/stand-in/controllers/${SERIAL}`, changes),

    /** The API as this person, whose account is made if need be. */
    async apiAs(email: string) {
      const token = await anonymous<{ accessToken: string }>('POST', '/stand-in/tokens', { email });
      return apiAt(url, token.accessToken);
    },

    stop: () => running.stop(),
    /** Starts it again after `stop`, at the same address and with the same data. */
    restart: async () => void (running = await launch(flags, dataDir, new URL(url).port)),

    async remove() {
      await running.stop();
      await rm(dataDir, { recursive: true });
    },
  };
}

export type StandIn = Awaited<ReturnType<typeof startStandIn>>;

/** Pairs the simulated controller without the app, and waits for its first reading. */
export async function pairThroughApi(api: Api): Promise<Device> {
  await api('POST', '/devices/pair', { serial: SERIAL, code: CODE, timeZone: 'Europe/Warsaw' });
  for (;;) {
    const [device] = await api<Device[]>('GET', '/devices');
    if (device?.online) return device;
    await sleep(ASK_AGAIN_MS);
  }
}
