import { describe, expect, it } from 'vitest';
import { refillKgProblem, refillTime } from './refill.ts';

describe('the amount of a refill', () => {
  it.each([
    [0.1, false, null],
    [200, false, null],
    [0, false, 'notPositive'],
    [-5, false, 'notPositive'],
    [200.1, false, 'overCapacity'],
    [0, true, null],
    [-1, true, 'negative'],
    [201, true, 'overCapacity'],
  ])('%s kg, setting the level %s: %s', (kg, setsLevel, problem) => {
    expect(refillKgProblem({ kg, setsLevel }, { hopperCapacityKg: 200 })).toBe(problem);
  });
});

describe('the time of a refill', () => {
  const now = '2027-01-10T23:30:00Z';
  const timeOf = (at: string | undefined, timeZone = 'Europe/Warsaw') =>
    refillTime(at, { timeZone }, Date.parse(now));

  it.each([
    [undefined, now],
    ['2027-01-11', now],
    ['2027-01-10', '2027-01-10T11:00:00Z'],
    ['2026-07-01', '2026-07-01T10:00:00Z'],
    ['2027-01-09T08:15:00+01:00', '2027-01-09T07:15:00Z'],
    ['2026-07-01T08:15:30', '2026-07-01T06:15:30Z'],
    ['2027-01-10T23:30:20Z', now],
  ])('%s counts from %s', (at, from) => {
    expect(timeOf(at)).toEqual({ ok: true, value: Date.parse(from) });
  });

  it.each([
    ['2027-01-11', 'Europe/Lisbon', 'inFuture'],
    ['2027-01-12', 'Europe/Warsaw', 'inFuture'],
    ['2027-01-10T23:35:00Z', 'Europe/Warsaw', 'inFuture'],
    ['0027-01-10', 'Europe/Warsaw', 'tooLongAgo'],
  ])('%s in %s is %s', (at, timeZone, problem) => {
    expect(timeOf(at, timeZone)).toEqual({ ok: false, problem });
  });
});
