import { Wire } from '@boiler/cli/testing/wire';
import { freshFolder, TEST_DATABASE_URL } from '@boiler/server/testing/testDatabase';
import { expect, onTestFinished, vi } from 'vitest';
import { ControllerProgram } from './controllerProgram.ts';
import { LinkTap } from './linkTap.ts';
import { Owner } from './owner.ts';
import { Phone } from './phone.ts';
import { PostgresProgram } from './postgresProgram.ts';
import { ServerProgram } from './serverProgram.ts';

/** Past a command's 30 s, with room for a busy machine. */
export const PATIENCE = { timeout: 90_000, interval: 20 };

export type Site = Awaited<ReturnType<typeof startSite>>;

/**
 * phone → server ← tap ← wire ← controller ← boiler, paired and under load. Where the tests run on
 * PostgreSQL, two servers share one that is started here, with the phone and the controller apart.
 */
export async function startSite() {
  const postgres = TEST_DATABASE_URL ? await PostgresProgram.create() : undefined;
  const newServer = () => new ServerProgram({ dataDir: freshFolder(), databaseUrl: postgres?.url });
  const servers = Array.from({ length: postgres ? 2 : 1 }, newServer);
  await Promise.all(servers.map((server) => server.start()));

  const tap = await LinkTap.before(servers);
  const wire = await Wire.to(tap);
  const controller = new ControllerProgram(wire.url);
  const [phone] = await Promise.all([Phone.signUp(servers), controller.start()]);
  const device = await vi.waitFor(
    async () => {
      const request = { ...controller.label, timeZone: 'Europe/Warsaw' };
      const { status, body } = await phone.ask('POST', '/devices/pair', request);
      expect(status).toBe(201);
      return body;
    },
    { ...PATIENCE, interval: 300 },
  );

  const path = `/devices/${device.id}`;
  const owner = new Owner(phone, path);
  controller.onSetpoint = (setC) => owner.noteSetpoint(setC);
  owner.begin();
  onTestFinished(() => void owner.finish());
  return { postgres, servers, tap, wire, controller, phone, owner, path };
}

/** Resolves once reports and commands get through again, with nobody's help. */
export async function recovery({ tap, owner }: Site): Promise<void> {
  const accepted = () => owner.commands.filter(({ outcome }) => outcome?.state === 'accepted');
  const before = { reports: tap.acknowledged.size, commands: accepted().length };
  await vi.waitFor(() => {
    expect(tap.acknowledged.size, 'acknowledged reports').toBeGreaterThan(before.reports);
    expect(accepted().length, 'accepted commands').toBeGreaterThan(before.commands);
  }, PATIENCE);
}
