import { DAY_MS, HOUR_MS, MINUTE_MS, toInstant } from '@boiler/shared/clock';
import type { History } from '@boiler/shared/contract/history';
import { describe, expect, it } from 'vitest';
import { reportedAlarm } from '../testing/testController.ts';
import { startHousehold } from '../testing/testServer.ts';
import { backlogOf } from './testing/series.ts';

async function household() {
  const home = await startHousehold();
  const { owner, path, clock } = home;
  const history = (agoMs: number, untilAgoMs = 0): Promise<History> => {
    const [from, to] = [agoMs, untilAgoMs].map((ms) => toInstant(clock.now() - ms));
    return owner.read(`${path}/history?from=${from}&to=${to}`);
  };
  return { ...home, history };
}

describe('the history', () => {
  it('gives each recent reading, with its target, mode and alarm', async () => {
    const { controller, clock, owner, path } = await household();
    clock.jump(MINUTE_MS);
    const at = toInstant(clock.now());
    await controller.report(
      { boilerTempC: 91.5, roomTempC: null, sensors: { return: 48 }, mode: 'alarm' },
      { alarms: [reportedAlarm({ raisedAt: clock.now() })] },
    );

    const { points, gaps, modes, alarms } = await owner.read(`${path}/history`);
    expect(points).toHaveLength(2);
    expect(points[1]).toMatchObject({ at, boilerTempC: 91.5, roomTempC: null, activeSetC: 70 });
    expect(points[1].sensors).toEqual({ return: 48 });
    expect(gaps).toEqual([]);
    expect(modes).toMatchObject([{ mode: 'work', to: at }, { mode: 'alarm' }]);
    expect(alarms).toEqual([{ at, code: 8, text: 'Ignition failed' }]);
  });

  it('takes dates in the boiler’s zone, and an offset whose plus was not encoded', async () => {
    const { owner, path, clock } = await household();
    const date = toInstant(clock.now()).slice(0, 10);
    const countOf = async (query: string) =>
      (await owner.read(`${path}/history?${query}`)).points.length;

    expect(await countOf(`from=${date}&to=${date}`)).toBe(1);
    expect(await countOf(`from=${date}T00:00:00+01:00`)).toBe(1);
    expect(await countOf('from=2020-01-01&to=2020-01-01')).toBe(0);
  });

  it('takes a time as people write it, and one without an offset in the boiler’s zone', async () => {
    const { owner, path } = await household();
    for (const time of [
      '2027-01-11T12:00Z',
      '2027-01-11t12:00:00.000z',
      '2027-01-11T13:00+01:00',
      '2027-01-11T07:00:00-0500',
      '2027-01-11T13:00',
      '2027-01-11 13:00:00',
    ]) {
      const { points } = await owner.read(`${path}/history?from=${time}&to=${time}`);
      expect(points, time).toMatchObject([{ at: '2027-01-11T12:00:00.000Z' }]);
    }
    for (const time of ['2027-01-11T25:00', '2027-02-30', '11.1.2027', '1799668800000']) {
      const { error } = await owner.read(`${path}/history?from=${time}`);
      expect(error.message, time).toContain('from: Must be a date such as');
    }
  });

  it('shows an outage as a gap, until the backlog fills it', async () => {
    const { controller, clock, owner, history, device } = await household();
    const phone = await owner.watch();
    const began = clock.now();
    const backlog = backlogOf(controller, {
      from: began + MINUTE_MS,
      everyMs: MINUTE_MS,
      count: 59,
    });
    clock.jump(HOUR_MS);
    await controller.report();

    const gap = { from: toInstant(began), to: toInstant(clock.now()) };
    for (const rangeMs of [2 * HOUR_MS, 7 * DAY_MS, 30 * DAY_MS]) {
      expect((await history(rangeMs)).gaps).toEqual([gap]);
    }

    await controller.send(...backlog);
    expect(await phone.next('history:filled')).toEqual({ deviceId: device.id });
    expect((await history(2 * HOUR_MS)).points).toHaveLength(61);
    for (const rangeMs of [2 * HOUR_MS, 7 * DAY_MS, 30 * DAY_MS]) {
      expect(await history(rangeMs)).toMatchObject({ gaps: [], modes: [{ ...gap, mode: 'work' }] });
    }
  });

  it('keeps a peak of one reading at every range and age', async () => {
    const { controller, clock, history } = await household();
    const day = { from: clock.now() - DAY_MS, everyMs: MINUTE_MS, count: 1440 };
    await controller.send(
      ...backlogOf(controller, day, (i) => ({
        flueTempC: i === 777 ? 412 : 140,
        outdoorTempC: i === 778 ? -31 : -3,
      })),
    );

    for (const ageMs of [0, 3 * DAY_MS, 100 * DAY_MS]) {
      clock.jump(ageMs);
      await controller.report();
      const sinceMs = clock.now() - day.from;
      const ranges = [history(sinceMs, sinceMs - DAY_MS), history(sinceMs + 900 * DAY_MS)];
      for (const { points } of await Promise.all(ranges)) {
        expect(points.length).toBeLessThanOrEqual(500);
        expect(points.filter(({ flueTempC }) => flueTempC === 412)).toHaveLength(1);
        expect(points.filter(({ outdoorTempC }) => outdoorTempC === -31)).toHaveLength(1);
      }
    }
  });

  it('drops single readings after 48 hours', async () => {
    const { server, controller, clock, history } = await household();
    clock.jump(49 * HOUR_MS);
    await controller.report();
    expect((await history(50 * HOUR_MS)).points).toHaveLength(2);

    const rows = await server.context.db.selectFrom('recentReadings').select('at').execute();
    expect(rows).toEqual([{ at: clock.now() }]);
  });

  it('holds a repeated report once, and an undigested one across a restart', async () => {
    const { server, controller, clock, history } = await household();
    await server.context.jobs.settled();
    clock.jump(MINUTE_MS);
    const report = await controller.report();
    await controller.send(report);
    await server.restart();
    await controller.connect();
    await controller.send({ ...report, backlog: true });

    expect((await history(HOUR_MS)).points).toHaveLength(2);
  });

  it('goes on for other boilers when one is removed with readings still in the journal', async () => {
    const { server, controller, owner, path } = await household();
    const other = await server.pair(owner);
    await server.context.jobs.settled();
    await Promise.all([controller.report(), other.controller.report()]);
    await owner.delete(other.path);

    expect((await owner.read(`${path}/history`)).points).toHaveLength(2);
    expect(await server.context.db.selectFrom('journal').select('id').execute()).toEqual([]);
  });

  it('is empty before the first reading, and refuses a period that runs backwards', async () => {
    const { owner, path, history } = await household();
    expect(await history(2 * HOUR_MS, HOUR_MS)).toEqual({
      points: [],
      gaps: [],
      modes: [],
      alarms: [],
    });
    const backwards = 'from=2027-01-02T00:00:00Z&to=2027-01-01T00:00:00Z';
    expect(await owner.get(`${path}/history?${backwards}`)).toMatchObject({
      status: 400,
      body: { error: { message: 'from: Must not be after to' } },
    });
  });
});

describe('today in figures', () => {
  it('counts from the boiler’s midnight, over the time that was observed', async () => {
    const { controller, owner, path } = await household();
    expect(await owner.read(`${path}/today`)).toEqual({
      burnerHours: 0,
      ignitions: 0,
      averagePowerPct: null,
    });

    const stretches = [
      ['23:00', 58, { mode: 'work', powerPct: 100 }],
      ['23:58', 5, { mode: 'ignition' }],
      ['00:03', 60, { mode: 'work', powerPct: 90 }],
      ['01:03', 1, { mode: 'standby' }],
      ['06:00', 4, { mode: 'ignition' }],
      ['06:04', 31, { mode: 'work', powerPct: 30 }],
    ] as const;
    for (const [time, count, state] of stretches) {
      const from = Date.parse(`2027-01-${time >= '23' ? 10 : 11}T${time}:00+01:00`);
      await controller.send(
        ...backlogOf(controller, { from, everyMs: MINUTE_MS, count }, () => state),
      );
    }
    expect(await owner.read(`${path}/today`)).toEqual({
      burnerHours: 1.5,
      ignitions: 1,
      averagePowerPct: 70,
    });
  });
});
