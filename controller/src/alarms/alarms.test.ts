import { DAY_MS, MINUTE_MS } from '@boiler/shared/clock';
import { describe, expect, test } from 'vitest';
import type { BoilerAlarm } from '../drivers/driver.types.ts';
import { IGNITION_FAILURE } from '../drivers/simulator/simulator.types.ts';
import type { AlarmRecord } from '../saved/state.types.ts';
import { setUpPaired } from '../testing/fakeCloud.ts';
import { alarmsToReport, recordsAfter, type Sighting } from './alarmRecords.ts';

describe('the record', () => {
  const NOW = Date.parse('2027-01-11T13:00:00+01:00');
  const entry = (changes: Partial<BoilerAlarm> = {}): BoilerAlarm => ({
    ...IGNITION_FAILURE,
    key: 'first',
    active: true,
    raisedLocal: null,
    clearedLocal: null,
    ...changes,
  });
  const see = (records: AlarmRecord[], alarms: BoilerAlarm[], changes: Partial<Sighting> = {}) =>
    recordsAfter(records, {
      alarms,
      at: NOW,
      previousAt: NOW - MINUTE_MS,
      isFirst: false,
      timeZone: 'Europe/Warsaw',
      ...changes,
    });
  const atFirst = { isFirst: true, previousAt: null };
  const over = entry({
    active: false,
    raisedLocal: '2026-07-01T10:00:00',
    clearedLocal: '2026-07-01T10:30:15',
  });

  test('imports the old log as history, and an alarm that is still active as news', () => {
    const records = see([], [over, entry({ key: 'second' })], atFirst);
    expect(alarmsToReport(records, NOW)).toMatchObject([
      { imported: false, raisedAt: NOW, clearedAt: null },
      {
        imported: true,
        raisedAt: Date.parse('2026-07-01T08:00:00Z'),
        clearedAt: Date.parse('2026-07-01T08:30:15Z'),
      },
    ]);
  });

  test('stops repeating an old entry, and never takes it for a new one', () => {
    const at = NOW + 8 * DAY_MS;
    const later = see(see(see([], [over], atFirst), [over], { at }), [over], { at });
    expect(alarmsToReport(later, at)).toEqual([]);
    expect(see(later, [], { at })).toEqual([]);
  });

  test.each(['2132-01-11T12:59:30', '2000-01-01T00:00:07', '0000-00-00T00:00:00'])(
    'does not believe %s',
    (raisedLocal) => {
      const active = see([], [entry({ raisedLocal })], atFirst);
      expect(alarmsToReport(active, NOW)).toMatchObject([{ raisedAt: NOW }]);
      const imported = see([], [{ ...over, raisedLocal }], atFirst);
      expect(alarmsToReport(see(imported, [{ ...over, raisedLocal }]), NOW)).toEqual([]);
    },
  );

  test('believes a new alarm’s date only if it falls since the last read', () => {
    const raisedAt = (raisedLocal: string) => see([], [entry({ raisedLocal })])[0]!.alarm.raisedAt;
    expect(raisedAt('2027-01-11T12:59:30')).toBe(NOW - 30_000);
    expect(raisedAt('2027-01-11T11:59:30')).toBe(NOW);
    expect(raisedAt('2027-01-11T13:05:00')).toBe(NOW);
  });

  test('tells of an alarm that came and went between two reads', () => {
    expect(see([], [entry({ active: false })])).toMatchObject([
      { alarm: { imported: false, raisedAt: NOW, clearedAt: NOW } },
    ]);
  });

  test('gives an alarm that comes back a new id', () => {
    const again = see(see(see([], [entry()]), []), [entry()]);
    const [active, cleared] = alarmsToReport(see(again, [entry()]), NOW);
    expect([active?.clearedAt, cleared?.clearedAt]).toEqual([null, NOW]);
    expect(active?.id).not.toBe(cleared?.id);
  });
});

describe('on the link', () => {
  async function withAlarm(resettable = true) {
    const parts = await setUpPaired();
    parts.boiler.simulator.raiseAlarm({ ...IGNITION_FAILURE, resettable });
    await parts.rig.controller.flush();
    const { id } = parts.cloud.alarms[0]!;
    const clear = () => parts.cloud.run({ type: 'clearAlarm', payload: { alarmId: id } });
    return { ...parts, id, clear };
  }

  test('an alarm keeps its id across a crash, and Clear clears it', async () => {
    const { rig, clock, cloud, id, clear } = await withAlarm();
    await rig.crash();
    await rig.start();
    expect(await clear()).toBeNull();
    expect(cloud.alarms).toMatchObject([{ id, clearedAt: clock.now() }]);
  });

  test('one that is not resettable is not written to', async () => {
    const { boiler, clear } = await withAlarm(false);
    expect(await clear()).toBe('notResettable');
    expect(boiler.writes).toEqual([]);
  });

  test('a failed read is never "cleared"', async () => {
    const { cloud, boiler, id, passOffline } = await withAlarm();
    boiler.simulator.answering = false;
    await passOffline(MINUTE_MS);
    boiler.simulator.answering = true;
    boiler.disguise = (state) => ({ ...state, alarms: null });
    await passOffline(MINUTE_MS);
    boiler.disguise = (state) => state;
    await passOffline(MINUTE_MS);
    expect(cloud.alarms).toMatchObject([{ id, clearedAt: null }]);
  });
});
