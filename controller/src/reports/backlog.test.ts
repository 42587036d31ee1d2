import { appendFileSync, readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { DAY_MS, HOUR_MS } from '@boiler/shared/clock';
import { sampleState } from '@boiler/shared/testing/samples';
import { expect, test } from 'vitest';
import { temporaryFolder } from '../testing/rig.ts';
import { Backlog, nameOf } from './backlog.ts';

const report = (seq: number, at = seq) => ({
  bootId: 'first-boot',
  seq,
  at,
  backlog: false,
  state: sampleState(),
});
const oldest = (backlog: Backlog, ...except: number[]) =>
  backlog.oldestExcept(new Set(except.map((seq) => nameOf(report(seq))))).map(({ seq }) => seq);

test('it gives what waits, an hour at a time, and leaves no file once all is stored', () => {
  const folder = temporaryFolder();
  const backlog = new Backlog(folder);
  const reports = [report(0), report(1), report(2), report(3, HOUR_MS)];
  for (const each of reports) backlog.add(each);
  backlog.remove(report(1));

  expect(oldest(backlog)).toEqual([0, 2]);
  expect(oldest(backlog, 0, 2)).toEqual([3]);
  for (const each of reports) backlog.remove(each);
  expect(readdirSync(folder)).toEqual([]);
});

test('a line torn by a power cut costs only its own report', () => {
  const folder = temporaryFolder();
  new Backlog(folder).add(report(0));
  appendFileSync(join(folder, '0.jsonl'), '\n{"bootId":"first-boot","seq":1,"a');
  new Backlog(folder).add(report(2));

  expect(oldest(new Backlog(folder))).toEqual([0, 2]);
});

test('a file that someone deleted blocks nothing', () => {
  const folder = temporaryFolder();
  const backlog = new Backlog(folder);
  backlog.add(report(0));
  backlog.add(report(1, HOUR_MS));
  rmSync(join(folder, '0.jsonl'));

  expect(oldest(backlog)).toEqual([1]);
});

test('past about seven days, the oldest hours go', () => {
  const backlog = new Backlog(temporaryFolder());
  const hours = (10 * DAY_MS) / HOUR_MS;
  for (let hour = 0; hour < hours; hour++) backlog.add(report(hour, hour * HOUR_MS));

  expect((hours - oldest(backlog)[0]!) / 24).toBeCloseTo(7, 0);
});
