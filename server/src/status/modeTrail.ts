import type { Report } from '@boiler/shared/contract/link';
import type { Mode } from '@boiler/shared/contract/status';

/** Where one series of reports has got to. Live reports and backlog each leave their own. */
export interface ModeTrail {
  mode: Mode;
  modeText: string | null;
  /** Null where the change into this mode was not seen. */
  since: number | null;
  at: number;
}

/** Whether nothing can have happened unseen between the trail's end and a later moment. */
export const reaches = (trail: ModeTrail, at: number, maxGapMs: number) =>
  // A live report may be dated a little before the last, when its clock has just been corrected.
  Math.abs(at - trail.at) <= maxGapMs;

export const isSameMode = (trail: ModeTrail, state: Pick<ModeTrail, 'mode' | 'modeText'>) =>
  trail.mode === state.mode && (state.mode !== 'other' || trail.modeText === state.modeText);

/** `changed` is true only for a change that was seen: across a gap, its moment is unknown. */
export function extendTrail(trail: ModeTrail | null, { state, at }: Report, maxGapMs: number) {
  const unbroken = trail !== null && reaches(trail, at, maxGapMs);
  const changed = unbroken && !isSameMode(trail, state);
  const since = changed ? at : unbroken ? trail.since : null;
  return { changed, trail: { mode: state.mode, modeText: state.modeText, since, at } };
}
