import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS, toInstant } from '@boiler/shared/clock';
import { describe, expect, it } from 'vitest';
import { startHopper } from './testing/hopper.ts';

describe('refills', () => {
  it('stores one id once, with one event that names who acted', async () => {
    const { owner, path, device, clock, pellets } = await startHopper();
    const request = { id: randomUUID(), kg: 45 };
    const post = (changes = {}) => owner.post(`${path}/refills`, { ...request, ...changes });
    const answers = [...(await Promise.all([post(), post()])), await post({ kg: 99 })];

    const at = toInstant(clock.now());
    const body = { ...request, deviceId: device.id, at, setsLevel: false, byUserId: owner.userId };
    for (const answer of answers) expect(answer).toMatchObject({ status: 201, body });
    expect(await owner.read(`${path}/refills`)).toEqual([body]);
    expect(await owner.read(`${path}/events?kind=refill`)).toMatchObject([
      { by: { id: owner.userId }, detail: { change: 'added', kg: 45 } },
    ]);
    expect((await pellets()).stockKg).toBe(45);
  });

  it('refuses a wrong amount or date, says why, and stores nothing', async () => {
    const { refill, owner, path } = await startHopper();
    for (const [kg, more, message] of [
      [0, {}, 'kg: Must be more than 0'],
      [-1, { setsLevel: true }, 'kg: Must be 0 or more'],
      [200.1, {}, 'kg: The hopper holds at most 200 kg'],
      [15, { at: '2027-01-12' }, 'at: Must not be in the future, in Europe/Warsaw'],
      [15, { date: '2027-01-04' }, 'body: Unrecognized key: "date"'],
    ] as const) {
      expect(await refill(kg, more)).toMatchObject({ status: 400, body: { error: { message } } });
    }
    expect(await owner.read(`${path}/refills`)).toEqual([]);
  });

  it('replays one that is dated back from its noon', async () => {
    const { refill, feed, pellets, clock } = await startHopper();
    await refill(190, { at: '2027-01-11T11:00:00Z', setsLevel: true });
    await feed(4000);
    clock.jump(DAY_MS);
    expect((await refill(30, { at: '2027-01-11' })).body.at).toBe('2027-01-11T11:00:00.000Z');
    expect((await pellets()).stockKg).toBe(160);
  });

  it('splits an hour that was booked already', async () => {
    const { refill, feed, pellets, clock } = await startHopper();
    const began = clock.now();
    for (const seconds of [100, 200, 300, 400]) await feed(seconds);
    await refill(100, { at: toInstant(began + MINUTE_MS) });
    expect(await pellets()).toMatchObject({ stockKg: 97, consumedTodayKg: 4 });
  });

  it('deletes one by path, query or body, until the level is unknown again', async () => {
    const { refill, pellets, owner, path } = await startHopper();
    const ids = [];
    for (const kg of [10, 20, 40]) ids.push((await refill(kg)).body.id);

    expect((await owner.delete(`${path}/refills/${ids[1]}`)).status).toBe(204);
    expect((await pellets()).stockKg).toBe(50);
    expect((await owner.delete(`${path}/refills/${ids[1]}`)).status).toBe(404);
    expect((await owner.delete(`${path}/refills`)).status).toBe(400);
    expect((await owner.delete(`${path}/refills?id=${ids[0]}`)).status).toBe(204);
    expect((await owner.delete(`${path}/refills`, { id: ids[2] })).status).toBe(204);

    expect((await pellets()).stockKg).toBeNull();
    const [latest] = await owner.read(`${path}/events?kind=refill`);
    expect(latest.detail).toMatchObject({ change: 'deleted', kg: 40 });
  });
});

describe('consumption', () => {
  it('lists the days asked for, without those that were not observed', async () => {
    const { feed, clock, owner, path } = await startHopper();
    await feed(3000);
    clock.jump(2 * DAY_MS);
    await feed(1000);

    const days = (query: string) => owner.read(`${path}/consumption?${query}`);
    expect(await days('from=2027-01-12')).toMatchObject([{ date: '2027-01-13', kg: 10 }]);
    expect(await days('to=2027-01-11')).toMatchObject([{ date: '2027-01-11', kg: 30 }]);
    expect(await days('from=0001-01-01&to=9999-12-31')).toHaveLength(2);
    expect((await days('from=2027-01-13&to=2027-01-11')).error.code).toBe('invalid');
  });
});
