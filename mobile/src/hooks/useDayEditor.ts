import type { Interval, Week } from '@boiler/shared/contract/schedule';
import type { Draft } from '@boiler/shared/schedule/draft';
import {
  addInterval,
  changedDays,
  changeInterval,
  proposedInterval,
  proposedValue,
  removeInterval,
} from '@boiler/shared/schedule/edit';
import { intervalOf, intervalsOn, type Day, type Span } from '@boiler/shared/schedule/wallTime';
import { useState } from 'react';
import { changeDraft, draftedWeek, editWeek } from '../store/draftStore';
import { useTypedEntry } from './useTypedEntry';
import type { WeekEditor } from './useWeekEditor';

/** One day of the draft, its open interval, and every way of changing them. */
export function useDayEditor(week: WeekEditor, day: Day, onShowDay: (day: Day) => void) {
  const { key, readOnly, startingC } = week;
  const intervals = intervalsOn(week.draft.days, day);
  const [chosen, setChosen] = useState<number | null>(null);
  const [isOnTimeline, setOnTimeline] = useState(false);
  const selected = !readOnly && chosen !== null && chosen < intervals.length ? chosen : null;
  const open = selected === null ? undefined : intervals[selected];
  const proposed = proposedInterval(intervals, startingC);
  const newC = proposedValue(intervals, startingC);

  const typing = useTypedEntry(week.scale.unit, open, (changes) => {
    if (selected !== null) editWeek(key, (days) => changeInterval(days, day, selected, changes));
  });

  function select(index: number | null) {
    typing.close();
    setChosen(index);
    setOnTimeline(false);
  }

  function edit(change: (days: Week) => Week, thenSelect: number | null = null) {
    select(thenSelect);
    editWeek(key, change);
  }

  function showDay(other: Day) {
    select(null);
    onShowDay(other);
  }

  const add = (interval: Interval) =>
    edit((days) => addInterval(days, day, interval), intervals.length);

  return {
    week,
    day,
    intervals,
    faults: week.faults.filter((fault) => fault.day === day),
    selected,
    /** The selection was made by a tap or a drag on the timeline. */
    isOnTimeline,
    typing,
    /** What Add would add. */
    proposed,
    /** The value of an interval that is drawn by hand. */
    newC,
    select,
    showDay,
    edit,
    add,
    remove: (index: number) => edit((days) => removeInterval(days, day, index)),

    /** `change` is given the interval with whatever was being typed already in it. */
    adjust: (index: number, change: (interval: Interval) => Partial<Interval>) =>
      edit((days) => {
        const interval = intervalsOn(days, day)[index];
        return interval ? changeInterval(days, day, index, change(interval)) : days;
      }, index),

    pick: (index: number | null) => {
      select(index);
      setOnTimeline(true);
    },

    /** Ends a drag. A place past the list's end makes a new interval. */
    drop(index: number, span: Span) {
      const dropped = intervalOf(span, newC);
      const { start, end } = dropped;
      if (index >= intervals.length) add(dropped);
      else edit((days) => changeInterval(days, day, index, { start, end }), index);
      setOnTimeline(true);
    },

    /** Undoes or redoes, and turns to the day that it changed so that the effect is seen. */
    travel(step: (draft: Draft) => Draft) {
      typing.close();
      const before = draftedWeek(key);
      changeDraft(key, step);
      const after = draftedWeek(key);

      const changed = changedDays(before, after);
      const shown = changed.includes(day) ? day : (changed[0] ?? day);
      if (shown !== day || intervalsOn(after, day).length !== intervals.length) setChosen(null);
      if (shown !== day) onShowDay(shown);
    },
  };
}

export type DayEditor = ReturnType<typeof useDayEditor>;
