import { TEST_DATABASE_URL } from '@boiler/server/testing/testDatabase';
import { MINUTE_MS } from '@boiler/shared/clock';
import { expect, test } from 'vitest';
import { audit } from './testing/audit.ts';
import { recovery, startSite } from './testing/site.ts';

// SQLite is part of the server's process, and cannot freeze apart from it.
test.runIf(TEST_DATABASE_URL)(
  'with PostgreSQL frozen, one server says so and recovers, another stops, and nothing is lost',
  { timeout: 3 * MINUTE_MS },
  async () => {
    const site = await startSite();
    const { postgres, servers, phone, path } = site;
    const [withController] = servers;
    await recovery(site);

    await postgres!.whileFrozen(async () => {
      const [answer, health] = await Promise.all([
        phone.ask('GET', `${path}/status`),
        phone.ask('GET', '/health'),
        withController!.kill('SIGTERM'),
      ]);
      expect([answer.status, health.status]).toEqual([503, 503]);
      expect(answer.body.error.message).toContain('database does not answer');
      expect(withController!.exitCode).toBe(0);
    });

    await recovery(site);
    await withController!.start();
    await audit(site);
  },
);
