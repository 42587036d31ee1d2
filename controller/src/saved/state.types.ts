import { perCircuit } from '@boiler/shared/contract/common';
import {
  boilerDescriptionSchema,
  commandAnswerSchema,
  pairingSchema,
  reportedAlarmSchema,
} from '@boiler/shared/contract/link';
import { emptyWeek, overrideSchema, revisedWeekSchema } from '@boiler/shared/contract/schedule';
import { controlModeSchema } from '@boiler/shared/contract/status';
import { z } from 'zod';

/** What the owner has asked the controller to run. */
const programSchema = z.object({
  controlMode: controlModeSchema,
  schedules: perCircuit(revisedWeekSchema),
  overrides: perCircuit(overrideSchema.nullable()),
});
export type Program = z.infer<typeof programSchema>;

/**
 * Exists while the boiler may be holding a value of ours. Without one, the boiler's own setting is
 * the base; with one, it never is.
 */
const holdSchema = z.object({
  baseC: z.number(),
  /** The stretch between two boundaries that was last acted on. */
  period: z.string(),
  /** A write that has not read back. */
  attempt: z
    .object({ fromC: z.number(), toC: z.number(), at: z.number(), triesLeft: z.int() })
    .nullable(),
});
export type Hold = z.infer<typeof holdSchema>;

const alarmRecordSchema = z.object({
  /** The driver's name for the occurrence. */
  key: z.string(),
  alarm: reportedAlarmSchema,
  /** Null for an old log entry with no believable date, which is remembered and never sent. */
  changedAt: z.number().nullable(),
});
export type AlarmRecord = z.infer<typeof alarmRecordSchema>;

export const savedStateSchema = z.object({
  pairing: pairingSchema.nullable(),
  /** Reset at the controller, and the server has not heard yet. */
  resetPending: z.boolean(),
  boiler: z
    .object({ description: boilerDescriptionSchema, fingerprint: z.string().nullable() })
    .nullable(),
  program: programSchema,
  holds: perCircuit(holdSchema.nullable()),
  writes: z.object({ date: z.string(), count: z.int() }),
  answers: z.array(commandAnswerSchema.extend({ noted: z.boolean() })),
  alarms: z.array(alarmRecordSchema),
  /** False until the boiler's log has been read once: what is in it by then is history. */
  watchingAlarms: z.boolean(),
});
export type SavedState = z.infer<typeof savedStateSchema>;

/** Nothing of the last owner's. Holds stay, so that the boiler still gets its base setpoints back. */
export const unownedState = () =>
  ({
    pairing: null,
    program: {
      controlMode: 'manual',
      schedules: {
        ch: { days: emptyWeek(), revision: 0 },
        dhw: { days: emptyWeek(), revision: 0 },
      },
      overrides: { ch: null, dhw: null },
    },
    answers: [],
    alarms: [],
    watchingAlarms: false,
  }) satisfies Partial<SavedState>;

export const initialState = (): SavedState => ({
  ...unownedState(),
  resetPending: false,
  boiler: null,
  holds: { ch: null, dhw: null },
  writes: { date: '', count: 0 },
});
