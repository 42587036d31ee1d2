import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import type { Week } from '../contract/schedule.ts';
import {
  conflictWith,
  edited,
  editedDays,
  following,
  merged,
  redone,
  startDraft,
  toSave,
  undone,
} from './draft.ts';
import { addInterval, changeInterval, copyDay, removeInterval } from './edit.ts';
import { fixesFor } from './fixes.ts';
import { anyDay, anyInterval, anyValidWeek, weekWith } from './testing/weeks.ts';
import { faultsOf } from './validate.ts';

const anyEdit = fc
  .tuple(fc.nat(4), anyDay, fc.nat(5), anyInterval, fc.uniqueArray(anyDay))
  .map(([kind, day, index, interval, others]) => (week: Week) => {
    const [fault] = faultsOf(week);
    return [
      addInterval(week, day, interval),
      changeInterval(week, day, index, interval),
      removeInterval(week, day, index),
      copyDay(week, day, others),
      fault ? fixesFor(week, fault)[0]!.week : week,
    ][kind]!;
  });

test('undo restores each earlier week exactly, and redo each later one', () => {
  fc.assert(
    fc.property(anyValidWeek, fc.array(anyEdit, { maxLength: 20 }), (days, edits) => {
      let draft = startDraft({ days, revision: 3 });
      const seen = [JSON.stringify(days)];
      for (const edit of edits) {
        const next = edited(draft, edit(draft.days));
        if (next !== draft) seen.push(JSON.stringify(next.days));
        draft = next;
      }

      for (const week of [...seen].reverse()) {
        expect(JSON.stringify(draft.days)).toBe(week);
        draft = undone(draft);
      }
      for (const week of seen) {
        expect(JSON.stringify(draft.days)).toBe(week);
        draft = redone(draft);
      }
    }),
  );
});

const base = { days: weekWith({ 0: '06:00-08:00' }), revision: 1 };
const mine = weekWith({ 0: '06:00-09:00', 1: '16:00-22:00 06:00-08:00' });
const draft = edited(startDraft(base), mine);

test('an edit after an undo leaves nothing to redo', () => {
  expect(edited(undone(draft), weekWith({})).future).toEqual([]);
});

test('a save is in time order, and carries the revision that it started from', () => {
  expect(toSave(draft)).toEqual({
    days: weekWith({ 0: '06:00-09:00', 1: '06:00-08:00 16:00-22:00' }),
    revision: 1,
  });
});

describe('when the saved week changes', () => {
  const theirs = { days: weekWith({ 0: '05:00-07:00', 5: '09:00-21:00' }), revision: 2 };

  test('a draft without edits takes it over', () => {
    expect(following(startDraft(base), theirs)).toEqual(startDraft(theirs));
  });

  test('one’s own save is no conflict, and edits made since it was sent remain', () => {
    const editedOn = edited({ ...draft, sent: [mine] }, copyDay(mine, 1, [2]));
    const saved = { ...toSave(draft), revision: 2 };
    expect(conflictWith(editedOn, saved)).toBeNull();
    expect(editedDays(following(editedOn, saved))).toEqual([2]);
  });

  test('another’s save leaves the draft alone, and the conflict names the days', () => {
    expect(following(draft, theirs)).toBe(draft);
    expect(conflictWith(draft, theirs)).toEqual({ theirDays: [0, 5], contested: [0] });
  });

  test('a day that both changed alike is not contested', () => {
    const alike = { days: weekWith({ 0: '06:00-09:00' }), revision: 2 };
    expect(conflictWith(draft, alike)).toEqual({ theirDays: [0], contested: [] });
  });

  test.each([
    [[], '06:00-09:00'],
    [[0], '05:00-07:00'],
  ] as const)('merging keeps both sides’ days, yielding %j', (yielded, monday) => {
    expect(toSave(merged(draft, theirs, yielded))).toEqual({
      days: weekWith({ 0: monday, 1: '06:00-08:00 16:00-22:00', 5: '09:00-21:00' }),
      revision: 2,
    });
  });
});
