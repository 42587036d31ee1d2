import { HOUR_MS, SECOND_MS, toInstant } from '@boiler/shared/clock';
import { DEFAULT_PELLET_SETTINGS } from '@boiler/shared/contract/device';
import { COMMAND_DEADLINE_MS } from '@boiler/shared/contract/limits';
import type { ConsumptionDay, Refill } from '@boiler/shared/contract/pellets';
import { expect, vi } from 'vitest';
import { numberOf } from './controllerProgram.ts';
import { MAX_SKEW_HOURS } from './mishaps.ts';
import { PATIENCE, type Site } from './site.ts';

/** Short enough that the history gives every reading of it, and thins none. */
const WINDOW_MS = 2 * SECOND_MS;

/** Stops the load and the burner, and waits until all that was sent is acknowledged. */
async function settle({ owner, controller, tap, servers }: Site) {
  await vi.waitFor(() => owner.finish(), PATIENCE);
  controller.isBurning = false;
  await vi.waitFor(() => {
    const stored = [...tap.acknowledged].map((name) => tap.reports.get(name)!.report.state);
    expect(stored.map(numberOf)).toContain(controller.readings);
  }, PATIENCE);
  // The history ends at the present, which must lie after all that any clock has shown.
  for (const server of servers) server.setSkew((MAX_SKEW_HOURS + 1) * HOUR_MS);
}

async function lostReports({ tap, phone, path }: Site) {
  const promised = [...tap.acknowledged].map((name) => tap.reports.get(name)!);
  // A report from the future is stored under the time at which it came.
  const instants = promised.flatMap(({ report, sentAt }) => [report.at, ...sentAt]);
  const windows = instants.map((at) => Math.floor(at / WINDOW_MS)).flatMap((n) => [n, n + 1]);

  const stored = new Set<number>();
  for (const window of new Set(windows)) {
    const [from, to] = [window, window + 1].map((n) => toInstant(n * WINDOW_MS));
    const { points } = await phone.read(`${path}/history?from=${from}&to=${to}`);
    for (const point of points) stored.add(numberOf(point));
  }
  return promised.map(({ report }) => numberOf(report.state)).filter((n) => !stored.has(n));
}

async function auditPellets({ phone, path, owner, controller }: Site) {
  const refills: Refill[] = await phone.read(`${path}/refills`);
  expect.soft(refills.map(({ id }) => id).sort(), 'refills').toEqual(owner.refills.toSorted());

  const days: ConsumptionDay[] = await phone.read(`${path}/consumption`);
  const fedKg = (controller.readings * DEFAULT_PELLET_SETTINGS.feederRateGps) / 1000;
  const countedKg = days.reduce((total, { kg }) => total + kg, 0);
  expect.soft(countedKg, 'kilograms').toBeCloseTo(fedKg, 1);
}

function auditCommands({ owner }: Site) {
  const breaches = owner.commands.filter(({ setC, takenAt, ranAt, outcome }) => {
    if (takenAt === undefined) return ranAt.length > 0;
    const ranLate = ranAt.some((at) => at > takenAt + COMMAND_DEADLINE_MS);
    const neverRan = setC !== undefined && outcome?.state === 'accepted' && ranAt.length === 0;
    return !outcome || ranAt.length > 1 || ranLate || neverRan;
  });
  expect.soft(breaches, 'commands that ran twice, late or unasked, or are open').toEqual([]);
}

/** Holds what the servers now say against all that they promised. */
export async function audit(site: Site): Promise<void> {
  const { phone, path, owner, servers, controller } = site;
  await settle(site);

  expect.soft(await lostReports(site), 'lost reports').toEqual([]);
  await auditPellets(site);
  auditCommands(site);
  const { revision, days } = await phone.read(`${path}/schedules/ch`);
  owner.checkWeek(revision, days);
  expect.soft(owner.complaints).toEqual([]);
  for (const { crashes, output } of [...servers, controller]) {
    expect.soft(crashes, output.slice(-2000)).toBe(0);
  }
}
