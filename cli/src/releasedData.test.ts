import { cpSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { Rig } from '@boiler/controller/testing/rig';
import { sqliteFileIn } from '@boiler/server/db/database';
import { freshFolder } from '@boiler/server/testing/testDatabase';
import { TestServer } from '@boiler/server/testing/testServer';
import { MINUTE_MS, toInstant } from '@boiler/shared/clock';
import { ManualClock } from '@boiler/shared/testing/manualClock';
import Sqlite from 'better-sqlite3';
import { describe, expect, test } from 'vitest';

// Each folder is what that release stored for a simulated household whose gateway lost its link
// and crashed two minutes later: a dump of the database, the gateway's files, and the API's answers.
const RELEASES = join(import.meta.dirname, 'testing/releases');

async function openRelease(release: string) {
  const read = (name: string) => readFileSync(join(RELEASES, release, name), 'utf8');
  const { at, deviceId, answers } = JSON.parse(read('answers.json'));
  const dataDir = freshFolder();
  new Sqlite(sqliteFileIn(dataDir)).exec(read('server.sql')).close();

  const server = await TestServer.start({ dataDir, clock: new ManualClock(Date.parse(at)) });
  return { server, owner: await server.signIn(), path: `/devices/${deviceId}`, answers };
}

describe.each(readdirSync(RELEASES))('what release %s stored', (release) => {
  test('gives the answers that it gave then', async () => {
    const { owner, answers } = await openRelease(release);
    const given = await Promise.all(
      Object.keys(answers).map(async (path) => [path, await owner.read(path)]),
    );
    expect(Object.fromEntries(given)).toMatchObject(answers);
  });

  test('lets the gateway carry on: paired, on its schedule, and with its backlog', async () => {
    const { server, owner, path } = await openRelease(release);
    const now = server.clock.now();
    const outage = `${path}/history?from=${toInstant(now - 1.9 * MINUTE_MS)}&to=${toInstant(now - 1)}`;
    expect((await owner.read(outage)).points).toHaveLength(0);

    const rig = new Rig(server.clock, server.url);
    cpSync(join(RELEASES, release, 'gateway'), rig.folder, { recursive: true });
    // The boiler still holds what it was last sent.
    rig.boiler.simulator.alter({ settingsC: { ch: 75, dhw: 45 } });
    await rig.start();

    expect(await owner.read(`${path}/status`)).toMatchObject({
      at: toInstant(now),
      activeSetC: 75,
      activeSource: 'schedule',
    });
    expect((await owner.read(outage)).points).toHaveLength(3);
    expect(rig.troubles).toEqual([]);
  });
});
