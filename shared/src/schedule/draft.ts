import type { RevisedWeek, Week } from '../contract/schedule.ts';
import { changedDays, inTimeOrder, isSameWeek } from './edit.ts';
import { DAYS, intervalsOn, type Day } from './wallTime.ts';

const MAX_UNDO_STEPS = 100;

/** A week being edited. It is kept apart from the saved week, which may change underneath it. */
export interface Draft {
  /** The saved week that the edits started from. */
  base: RevisedWeek;
  days: Week;
  /** What has been sent since then, so that a save that lands late is known as one's own. */
  sent: Week[];
  past: Week[];
  future: Week[];
}

export function startDraft({ days, revision }: RevisedWeek): Draft {
  return { base: { days, revision }, days, sent: [], past: [], future: [] };
}

export const editedDays = ({ base, days }: Draft) => changedDays(base.days, days);

export function edited(draft: Draft, days: Week): Draft {
  if (isSameWeek(draft.days, days)) return draft;
  return { ...draft, days, past: [...draft.past, draft.days].slice(-MAX_UNDO_STEPS), future: [] };
}

export function undone(draft: Draft): Draft {
  const days = draft.past.at(-1);
  if (!days) return draft;
  return { ...draft, days, past: draft.past.slice(0, -1), future: [draft.days, ...draft.future] };
}

export function redone(draft: Draft): Draft {
  const [days, ...future] = draft.future;
  return days ? { ...draft, days, past: [...draft.past, draft.days], future } : draft;
}

export const toSave = ({ base, days }: Draft): RevisedWeek => ({
  days: days.map(inTimeOrder),
  revision: base.revision,
});

/** Moves the draft onto the saved week, unless that would hide what someone else changed. */
export function following(draft: Draft, saved: RevisedWeek): Draft {
  if (saved.revision === draft.base.revision) return draft;
  const known = [draft.base.days, draft.days, ...draft.sent];
  if (known.some((days) => isSameWeek(days, saved.days))) {
    return { ...draft, base: { days: saved.days, revision: saved.revision }, sent: [] };
  }
  return editedDays(draft).length === 0 ? startDraft(saved) : draft;
}

export interface Conflict {
  /** The days that the other save changed. */
  theirDays: Day[];
  /** Those of them that the draft changed too, and differently. */
  contested: Day[];
}

export function conflictWith(draft: Draft, saved: RevisedWeek): Conflict | null {
  if (following(draft, saved).base.revision === saved.revision) return null;
  const theirDays = changedDays(draft.base.days, saved.days);
  const [mine, differing] = [editedDays(draft), changedDays(draft.days, saved.days)];
  const contested = theirDays.filter((day) => mine.includes(day) && differing.includes(day));
  return { theirDays, contested };
}

/** Lays the draft's edited days over the saved week, except those `yielded` to the other save. */
export function merged(draft: Draft, saved: RevisedWeek, yielded: readonly Day[]): Draft {
  const kept = editedDays(draft).filter((day) => !yielded.includes(day));
  const days = DAYS.map((day) => intervalsOn(kept.includes(day) ? draft.days : saved.days, day));
  return edited(startDraft(saved), days);
}
