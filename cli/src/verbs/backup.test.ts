import { randomUUID } from 'node:crypto';
import { chownSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { freshLocation } from '@boiler/server/testing/testDatabase';
import { startHousehold, TestServer } from '@boiler/server/testing/testServer';
import { SECOND_MS } from '@boiler/shared/clock';
import { expect, it } from 'vitest';
import { makeFolder } from '../dataFolder.ts';
import { launch } from '../testing/executable.ts';

async function installation() {
  const { dataDir, databaseUrl } = await freshLocation();
  const env = { DATA_DIR: dataDir, ...(databaseUrl && { DATABASE_URL: databaseUrl }) };
  return {
    location: { dataDir: makeFolder(dataDir, 'server'), databaseUrl },
    run: (...args: string[]) => launch(args, env).ended,
  };
}

it('restores a backup that was taken under load whole, on another machine', async () => {
  const [original, spare] = [await installation(), await installation()];
  const { owner, controller, clock, path } = await startHousehold(original.location);

  let rounds = 0;
  async function round() {
    clock.jump(SECOND_MS);
    await Promise.all([
      controller.report({ feederSecondsToday: 10 * (rounds + 1) }),
      owner.post(`${path}/refills`, { id: randomUUID(), kg: 1 }),
    ]);
    rounds += 1;
  }
  while (rounds < 10) await round();

  let copying = true;
  const backup = original.run('backup').finally(() => (copying = false));
  while (copying) await round();
  const file = (await backup).stdout.trim();

  const [refused, restored] = await Promise.all([
    original.run('restore', file),
    spare.run('restore', file),
  ]);
  expect(refused).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('is using') });
  expect(restored).toMatchObject({ exitCode: 0, stdout: expect.stringContaining('Restored') });

  const phone = await (await TestServer.start({ ...spare.location, clock })).signIn();
  const read = (part: string) => phone.read(`${path}/${part}`);
  const reports = (await read('status')).feederSecondsToday / 10;
  const refills = await read('refills');
  expect(reports).toBeGreaterThanOrEqual(10);
  expect(Math.abs(refills.length - reports)).toBeLessThanOrEqual(1);
  expect((await read('pellets')).consumedTodayKg).toBe(reports / 10);
  expect((await read('events?kind=refill'))[0].at).toBe(refills[0].at);
});

it.runIf(process.geteuid?.() === 0)(
  'under sudo leaves the data to the user who owns it',
  async () => {
    const SERVICE = 65_534;
    const { location, run } = await installation();
    await (await TestServer.start(location)).running.close();
    chownSync(location.dataDir, SERVICE, SERVICE);

    const file = (await run('backup')).stdout.trim();
    expect(await run('restore', file)).toMatchObject({ exitCode: 0 });
    const names = readdirSync(location.dataDir, { recursive: true, encoding: 'utf8' });
    const owners = names.map((name) => statSync(join(location.dataDir, name)).uid);
    expect(new Set(owners)).toEqual(new Set([SERVICE]));
  },
);
