import { describe, expect, it } from 'vitest';
import { HOUR_MS } from '../clock.ts';
import { DEFAULT_PELLET_SETTINGS } from '../contract/device.ts';
import { averageDailyKg, pelletFigures, type PelletFacts } from './figures.ts';

const UNKNOWN = { estimateKg: null, sensorPct: null, consumedTodayKg: null, averageDailyKg: null };

const shown = (facts: Partial<PelletFacts>, settings = {}) =>
  pelletFigures({ ...UNKNOWN, ...facts }, { ...DEFAULT_PELLET_SETTINGS, ...settings }).pellets;

const hourly = (kg: number, hours: number) =>
  Array.from({ length: hours }, () => ({ kg: kg / hours, observedMs: HOUR_MS }));

describe('the level', () => {
  it.each([
    [120, 60, false],
    [165, 82, false],
    [58, 29, false],
    [40, 20, false],
    [40.3 - 0.1 - 0.2, 20, false],
    [39.99, 19, true],
  ])('of %s kg is %s per cent, low: %s', (estimateKg, levelPct, low) => {
    expect(shown({ estimateKg })).toMatchObject({ levelPct, low, source: 'estimate' });
  });

  it('is unknown, and not low, without a refill or a sensor', () => {
    expect(shown({})).toMatchObject({ stockKg: null, levelPct: null, source: null, low: false });
  });

  it('comes from the sensor, unless the owner ignores it', () => {
    const facts = { estimateKg: 120, sensorPct: 0, averageDailyKg: 30 };
    expect(shown(facts)).toMatchObject({ stockKg: 0, daysLeft: 0, source: 'sensor', low: true });
    expect(shown(facts, { ignoreLevelSensor: true })).toMatchObject({ stockKg: 120, daysLeft: 4 });
  });
});

describe('days left at 120 kg', () => {
  it.each([
    [175, 168, 4],
    [45, 36, 4],
    [20, 23, null],
    [0, 168, null],
  ])('after %s kg in %s h: %s', (kg, hours, daysLeft) => {
    const facts = { estimateKg: 120, averageDailyKg: averageDailyKg(hourly(kg, hours)) };
    expect(shown(facts).daysLeft).toBe(daysLeft);
  });

  it('goes by the last 168 hours alone', () => {
    const older = { kg: 100, observedMs: 10 * HOUR_MS };
    expect(averageDailyKg([...hourly(130, 167), older, ...hourly(900, 50)])).toBe(20);
  });
});
