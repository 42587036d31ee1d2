import { INTERVAL_RANGE_C } from '@boiler/shared/contract/limits';
import type { Interval } from '@boiler/shared/contract/schedule';
import type { TempUnit } from '@boiler/shared/contract/user';
import {
  parseSetpoint,
  parseTimeOfDay,
  type SetpointProblem,
  type TimeProblem,
  type Typed,
} from '@boiler/shared/rules/typedInput';
import { toWallTime } from '@boiler/shared/schedule/wallTime';
import { useEffect, useEffectEvent, useState } from 'react';

export type Part = keyof Interval;
export const PARTS: Part[] = ['start', 'end', 'setC'];

type Problem = SetpointProblem | TimeProblem;

interface Entry {
  text: string;
  problem?: Problem;
  /** What the part held when typing began. */
  before: Partial<Interval>;
}

/** Text that no further digit could turn into something else. "1" may yet become "16:30". */
const WHOLE_TIME = /\d{4}|\d\D\d\d/;
const LOOKS_WHOLE: Record<Part, RegExp> = { start: WHOLE_TIME, end: WHOLE_TIME, setC: /\d\d/ };

function understand(part: Part, text: string, unit: TempUnit): Typed<Partial<Interval>, Problem> {
  const typed =
    part === 'setC' ? parseSetpoint(text, unit, INTERVAL_RANGE_C) : parseTimeOfDay(text, part);
  if (!typed.ok) return typed;
  return { ok: true, value: { [part]: part === 'setC' ? typed.value : toWallTime(typed.value) } };
}

/**
 * What is being typed into the open interval's fields. It reaches the draft as soon as it is whole,
 * and otherwise when it is settled: on leaving the field or the screen, and before any other edit.
 */
export function useTypedEntry(
  unit: TempUnit,
  open: Interval | undefined,
  apply: (changes: Partial<Interval>) => void,
) {
  const [fields, setFields] = useState<Partial<Record<Part, Entry>>>({});

  function type(part: Part, text: string) {
    if (!open) return;
    const before = fields[part]?.before ?? { [part]: open[part] };
    const typed = understand(part, text, unit);
    const isWhole = LOOKS_WHOLE[part].test(text);
    // A refused "100" must not leave behind the "10" that it was a keystroke ago.
    apply(isWhole && typed.ok ? typed.value : before);
    // "15" is too low in °F, but may be on its way to 158.
    const isWrong = isWhole && !typed.ok && (part !== 'setC' || unit === 'C' || text.length > 2);
    setFields({
      ...fields,
      [part]: { text, before, problem: isWrong ? typed.problem : undefined },
    });
  }

  /** Gives whether all was understood. What was not stays in its field, with its problem. */
  function settle(): boolean {
    const remaining: typeof fields = {};
    for (const part of PARTS) {
      const entry = fields[part];
      if (!entry?.text.trim()) continue;
      const typed = understand(part, entry.text, unit);
      if (typed.ok) apply(typed.value);
      else remaining[part] = { ...entry, problem: typed.problem };
    }
    setFields(remaining);
    return Object.keys(remaining).length === 0;
  }

  // A phone's field does not lose its focus when the screen is left.
  const settleOnLeaving = useEffectEvent(settle);
  useEffect(() => () => void settleOnLeaving(), []);

  return {
    fields,
    isPending: PARTS.some((part) => fields[part]),
    hasProblem: PARTS.some((part) => fields[part]?.problem),
    type,
    settle,
    /** Keeps what can be understood, and lets go of the rest. */
    close() {
      settle();
      setFields({});
    },
  };
}
