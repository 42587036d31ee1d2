import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@boiler/shared/clock';
import type { Pellets } from '@boiler/shared/contract/pellets';
import type { OperatingState } from '@boiler/shared/contract/status';
import { startHousehold } from '../../testing/testServer.ts';

/** A household at 13:00 on Monday 2027-01-11 in Warsaw. Each action comes a minute after the last. */
export async function startHopper() {
  const home = await startHousehold();
  const { server, owner, controller, clock, path } = home;

  function report(state: Partial<OperatingState>) {
    clock.jump(MINUTE_MS);
    return controller.report(state);
  }

  function refill(kg: number, more = {}) {
    clock.jump(MINUTE_MS);
    return owner.post(`${path}/refills`, { id: randomUUID(), kg, ...more });
  }

  return {
    ...home,
    report,
    refill,
    feed: (feederSecondsToday: number) => report({ feederSecondsToday }),
    pellets: (): Promise<Pellets> => owner.read(`${path}/pellets`),
    async kgByDay() {
      const days: { date: string; kg: number }[] = await owner.read(`${path}/consumption`);
      return Object.fromEntries(days.map(({ date, kg }) => [date, kg]));
    },
    /** Without asking for the pellets, as with the app closed. */
    async warningCount() {
      await server.context.jobs.settled();
      const notifications: { kind: string }[] = await owner.read('/notifications');
      return notifications.filter(({ kind }) => kind === 'lowPellets').length;
    },
  };
}
