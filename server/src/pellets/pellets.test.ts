import { DAY_MS, HOUR_MS, MINUTE_MS } from '@boiler/shared/clock';
import { describe, expect, it } from 'vitest';
import { backlogOf } from '../history/testing/series.ts';
import { startHopper } from './testing/hopper.ts';

describe('the estimate', () => {
  it('acceptance check 7: 150 kg less 3000 s at 10 g/s is 120 kg and 60 %', async () => {
    const { refill, feed, pellets, kgByDay } = await startHopper();
    expect(await pellets()).toMatchObject({ stockKg: null, levelPct: null, consumedTodayKg: 0 });

    await refill(150);
    await feed(3000);
    expect(await pellets()).toEqual({
      stockKg: 120,
      levelPct: 60,
      daysLeft: null,
      consumedTodayKg: 30,
      averageDailyKg: null,
      source: 'estimate',
      low: false,
    });
    expect(await kgByDay()).toEqual({ '2027-01-11': 30 });
  });

  it('splits an hour at its refills, so that the hopper neither overflows nor owes', async () => {
    const { refill, feed, pellets } = await startHopper();
    await refill(10);
    await feed(2500);
    await refill(15);
    expect((await pellets()).stockKg).toBe(15);

    await refill(180, { setsLevel: true });
    await refill(45);
    await feed(5500);
    expect(await pellets()).toMatchObject({ stockKg: 170, consumedTodayKg: 55 });
  });

  it('recalculates only today for a new feeder rate, late reports included', async () => {
    const { refill, feed, pellets, kgByDay, clock, owner, path, controller } = await startHopper();
    await refill(150);
    await feed(2000);
    const late = controller.makeReport({ feederSecondsToday: 3000 }, { backlog: true });
    clock.jump(DAY_MS);
    await feed(1000);
    await pellets();

    await owner.patch(path, { feederRateGps: 5 });
    await owner.patch(path, { feederRateGps: 8 });
    await controller.send(late);
    expect((await pellets()).stockKg).toBe(112);
    expect(await kgByDay()).toEqual({ '2027-01-11': 30, '2027-01-12': 8 });
  });

  it('follows a new capacity', async () => {
    const { refill, pellets, owner, path } = await startHopper();
    await refill(150);
    await refill(150);
    await owner.patch(path, { hopperCapacityKg: 400 });
    expect(await pellets()).toMatchObject({ stockKg: 300, levelPct: 75 });
  });

  it('counts an outage once, on its own days and on the right side of a refill', async () => {
    const { refill, feed, pellets, kgByDay, clock, controller } = await startHopper();
    await refill(100);
    // 1 kg an hour, from 14:00 on Monday to 13:00 on Wednesday.
    const outage = { from: Date.parse('2027-01-11T14:00+01:00'), everyMs: HOUR_MS, count: 48 };
    const backlog = backlogOf(controller, outage, (i) => ({
      feederSecondsToday: 100 * (i < 10 ? i + 1 : ((i - 10) % 24) + 1),
    }));
    clock.jump(2 * DAY_MS);
    await refill(50, { at: '2027-01-12', setsLevel: true });
    await feed(1400);
    expect((await pellets()).stockKg).toBe(36);

    await controller.send(...backlog.slice(0, 20));
    await pellets();
    await controller.send(...backlog);
    expect(await kgByDay()).toEqual({ '2027-01-11': 10, '2027-01-12': 24, '2027-01-13': 14 });
    expect(await pellets()).toMatchObject({ stockKg: 24, averageDailyKg: 24, daysLeft: 1 });
  });

  it('ends its days at midnight in a zone that is half an hour off', async () => {
    const { feed, kgByDay, clock, server, device } = await startHopper();
    await server.context.jobs.settled();
    await server.context.db
      .updateTable('devices')
      .set({ timeZone: 'Asia/Kolkata' })
      .where('id', '=', device.id)
      .execute();
    clock.jump(Date.parse('2027-01-11T23:58:30+05:30') - clock.now());
    await feed(3000);
    await feed(40);
    expect(await kgByDay()).toEqual({ '2027-01-11': 30, '2027-01-12': 0.4 });
  });

  it('tells open apps when a figure changes, and not otherwise', async () => {
    const { refill, feed, pellets, owner, server } = await startHopper();
    await refill(151);
    const phone = await owner.watch();
    await feed(1);
    await pellets();
    await feed(100);
    await server.context.jobs.settled();
    await phone.flush();
    expect(phone.all('pellets:changed')).toMatchObject([{ pellets: { stockKg: 150 } }]);
  });
});

describe('the low-pellet warning', () => {
  it('acceptance check 8: comes once from 21 % to 19 %, and again only after a refill', async () => {
    const { refill, feed, warningCount, server, controller } = await startHopper();
    await refill(42);
    await feed(200);
    expect(await warningCount()).toBe(0);
    await feed(400);
    expect(await warningCount()).toBe(1);

    await server.restart();
    await controller.connect();
    await feed(1200);
    await refill(30);
    expect(await warningCount()).toBe(1);
    await feed(3201);
    expect(await warningCount()).toBe(2);
  });

  it('waits two points after a refill that leaves the level low', async () => {
    const { refill, feed, warningCount } = await startHopper();
    await refill(25);
    await feed(300);
    expect(await warningCount()).toBe(0);
    await feed(400);
    expect(await warningCount()).toBe(1);
  });

  it('is silent while the level is unknown, and follows a raised threshold', async () => {
    const { refill, feed, warningCount, owner, path } = await startHopper();
    await feed(9000);
    await refill(60);
    expect(await warningCount()).toBe(0);
    await owner.patch(path, { lowPelletPct: 35 });
    expect(await warningCount()).toBe(1);
  });
});

describe('a level sensor', () => {
  it('takes priority until it is ignored or gone', async () => {
    const { refill, report, pellets, owner, path } = await startHopper();
    await refill(120);
    await report({ pelletLevelPct: 0 });
    expect(await pellets()).toMatchObject({ stockKg: 0, levelPct: 0, source: 'sensor' });
    await owner.patch(path, { ignoreLevelSensor: true });
    expect(await pellets()).toMatchObject({ stockKg: 120, source: 'estimate' });
    await owner.patch(path, { ignoreLevelSensor: false });
    await report({ pelletLevelPct: null });
    expect(await pellets()).toMatchObject({ stockKg: 120, source: 'estimate' });
  });

  it('does not warn again when a refill is logged before it shows one', async () => {
    const { report, refill, warningCount } = await startHopper();
    await report({ pelletLevelPct: 0 });
    await refill(15);
    await report({ pelletLevelPct: 0 });
    await report({ pelletLevelPct: 7 });
    expect(await warningCount()).toBe(1);
    await report({ pelletLevelPct: 5 });
    expect(await warningCount()).toBe(2);
  });

  it('is not set back by backlog', async () => {
    const { report, pellets, controller } = await startHopper();
    const old = controller.makeReport({ pelletLevelPct: 90 }, { backlog: true });
    await report({ pelletLevelPct: 40 });
    await pellets();
    await controller.send(old);
    expect((await pellets()).levelPct).toBe(40);
  });

  it('logs a lasting rise as a refill, which re-arms the warning', async () => {
    const { report, warningCount, owner, path } = await startHopper();
    for (const [pelletLevelPct, warnings] of [
      [15, 1],
      [75, 1],
      [75, 1],
      [19, 2],
    ]) {
      await report({ pelletLevelPct });
      expect(await warningCount()).toBe(warnings);
    }
    expect(await owner.read(`${path}/refills`)).toMatchObject([{ kg: 120, byUserId: null }]);
    const events = await owner.read(`${path}/events?kind=refill`);
    expect(events).toMatchObject([{ detail: { change: 'sensed', kg: 120 } }]);
  });

  it('does not log again what the owner has logged', async () => {
    const { report, refill, owner, path, clock } = await startHopper();
    await report({ pelletLevelPct: 30 });
    await refill(90);
    clock.jump(5 * MINUTE_MS);
    await report({ pelletLevelPct: 75 });
    await report({ pelletLevelPct: 75 });
    expect(await owner.read(`${path}/refills`)).toMatchObject([{ byUserId: owner.userId }]);
  });
});
