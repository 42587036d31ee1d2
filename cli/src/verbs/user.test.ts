import { PASSWORD, signIn, statusWith } from '@boiler/server/accounts/testing/codeFlow';
import { freshLocation } from '@boiler/server/testing/testDatabase';
import { TestServer } from '@boiler/server/testing/testServer';
import { describe, expect, it } from 'vitest';
import { folderOf } from '../dataFolder.ts';
import { launch } from '../testing/executable.ts';

const EMAIL = 'owner@example.com';

async function freshInstallation() {
  const { dataDir, databaseUrl } = await freshLocation();
  const env = { DATA_DIR: dataDir, ...(databaseUrl && { DATABASE_URL: databaseUrl }) };
  return {
    serve: () => TestServer.start({ dataDir: folderOf(dataDir, 'server'), databaseUrl }),
    user(args: string[], piped: string) {
      const { stdin, ended } = launch(['user', ...args], env);
      stdin.end(piped);
      return ended;
    },
  };
}

describe('boiler-monitor user', () => {
  it('adds an account before the first start, and resets it while the server runs', async () => {
    const { user, serve } = await freshInstallation();
    expect(await user(['add', 'Owner@Example.com'], `\uFEFF${PASSWORD}\r\n`)).toMatchObject({
      exitCode: 0,
      stdout: expect.stringContaining('to a new server'),
    });
    const { url, running } = await serve();
    expect(running.setUpLink).toBeUndefined();
    const { tokens } = await signIn(url, EMAIL);
    expect(await statusWith(url, tokens!.accessToken)).toBe(200);

    expect((await user(['reset', 'other@example.com'], PASSWORD)).stderr).toContain('no account');
    expect(await user(['reset', EMAIL], ' spaces count ')).toMatchObject({ exitCode: 0 });
    expect(await statusWith(url, tokens!.accessToken)).toBe(401);
    expect((await signIn(url, EMAIL, ' spaces count ')).tokens).toMatchObject({ status: 200 });
  });

  it.each([
    ['add', 'short\n', 'at least 8 characters'],
    ['add', '', 'No password was given'],
    ['add', 'U\0T\0F\0-\x001\x006\0', 'UTF-8'],
    ['reset', PASSWORD, 'DATABASE_URL'],
  ])('%s with %j fails, saying why', async (verb, piped, reason) => {
    const { user } = await freshInstallation();
    const stderr = expect.stringContaining(reason);
    expect(await user([verb, EMAIL], piped)).toMatchObject({ exitCode: 1, stderr });
  });
});
