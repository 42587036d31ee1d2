import { everyDay } from '@boiler/shared/schedule/testing/weeks';
import type { TestClient } from '@boiler/server/testing/testClient';
import { TestServer } from '@boiler/server/testing/testServer';
import { SECOND_MS } from '@boiler/shared/clock';
import { expect, vi } from 'vitest';

/** For each route or kind of frame. */
export const FUZZ_RUNS = Number(process.env.FUZZ_RUNS ?? 40);

// For the tests of the file that imports this one.
vi.setConfig({ testTimeout: FUZZ_RUNS * 4 * SECOND_MS });

export const KNOWN = {
  email: ['guest@example.com', 'Guest@Example.com '],
  timeZone: ['UTC', 'Pacific/Kiritimati', 'Etc/GMT+12', 'america/sao paulo'],
  serial: ['AB12345678'],
  cloudEnabled: [true],
  kg: [5e-324, 0.05, 15, 200],
  'query:page': [1, 2, 1_000_000],
  'query:kind': ['', 'alarm', 'refill'],
  'query:email': ['guest@example.com'],
  alarmId: ['alarm-1'],
  days: [everyDay('00:00-24:00@85'), everyDay('00:00-00:15@5')],
  revision: [0, 1, 2, 2 ** 31, 2 ** 53 - 1],
};

const VIEWS = ['', '/status', '/history', '/today', '/alarms', '/events', '/pellets', '/refills'];

/** A server that remembers the errors that it logs, since a failed job shows nowhere else. */
export async function startTarget(options = {}) {
  const server = await TestServer.start({ logLevel: 'silent', ...options });
  const logged = vi.spyOn(server.context.log, 'error');
  return { server, errors: logged.mock.calls };
}

/** What was stored must not spoil what is read later. */
export async function expectReadable(owner: TestClient, path: string, after: unknown) {
  const ofDevice = [...VIEWS, '/consumption', '/schedules/ch', '/shares'].map(
    (view) => path + view,
  );
  for (const view of [...ofDevice, '/devices', '/me', '/notifications']) {
    const { status } = await owner.get(view);
    expect.soft(status, `${view} after ${JSON.stringify(after)}`).toBeLessThan(500);
  }
}
