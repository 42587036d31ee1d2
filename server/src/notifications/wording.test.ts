import { expect, it } from 'vitest';
import type { Notice } from './notice.ts';
import { wordingOf } from './wording.ts';

const READER = { tempUnit: 'F', timeZone: 'Europe/Lisbon' } as const;

const pellets = (daysLeft: number | null): Notice => ({
  kind: 'lowPellets',
  levelPct: 19,
  stockKg: 38.4,
  daysLeft,
});

const silence = (changes: object): Notice => ({
  kind: 'noContact',
  lastSeenAt: Date.parse('2027-07-11T12:05:00Z'),
  boilerUnreachable: false,
  boilerOn: true,
  activeSetC: 70,
  ...changes,
});

it.each<[Notice, string]>([
  [pellets(null), '19 % is left, about 38 kg.'],
  [pellets(0), 'That is less than a day’s use.'],
  [pellets(1), 'That lasts about 1 day.'],
  [pellets(4), 'That lasts about 4 days.'],
  [silence({}), 'last read at 13:05. It was left with a target of 158 °F.'],
  [silence({ activeSetC: null }), 'It was on, with no heating target.'],
  [silence({ boilerOn: false }), 'It was switched off.'],
  [silence({ boilerUnreachable: true }), 'The gateway is online'],
  [{ kind: 'backOnline', boilerTempC: 0 }, 'The water is at 32.0 °F.'],
])('says of %j: %s', (notice, words) => {
  expect(wordingOf(notice, READER).body).toContain(words);
});

it('leaves out a temperature that is unknown', () => {
  const { body } = wordingOf({ kind: 'backOnline', boilerTempC: null }, READER);
  expect(body).toBe('Readings are arriving again.');
});
