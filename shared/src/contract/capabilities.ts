import { z } from 'zod';
import { perCircuit } from './common.ts';

export const featureSchema = z.enum([
  'power',
  'boilerSet',
  'dhwSet',
  'summer',
  'chSchedule',
  'dhwSchedule',
  'clearAlarm',
  'wifiSetup',
]);
export type Feature = z.infer<typeof featureSchema>;

/** Why a feature is missing, in the words that the app, the API and `probe` all use. */
export const UNSUPPORTED_REASONS = {
  notFitted: 'This boiler does not have it fitted.',
  notOffered: 'This boiler does not let it be set from outside.',
  notEditableNow: 'The boiler does not allow it now. Weather control may be setting it.',
  hotWaterOff: 'Hot water is switched off at the boiler.',
  unconfirmed: 'No safe way to set it on this boiler is known. Use its own panel.',
  rangeOutsideLimits: 'The boiler’s own range lies outside the app’s limits. Use its own panel.',
  setpointNotRestorable:
    'The boiler’s present setpoint could not be put back afterwards. Change it under Control first.',
  clearAtBoiler: 'Clear this at the boiler.',
  hostNetwork: 'A gateway uses the network of the computer that it runs on.',
} as const;
export type UnsupportedReason = keyof typeof UNSUPPORTED_REASONS;

const rangeSchema = z
  .object({ min: z.int(), max: z.int() })
  .refine(({ min, max }) => min <= max, 'A range cannot end below its start');

export const capabilitiesSchema = z.object({
  /** The water temperatures in °C that each circuit can be told to hold; null where it cannot be told. */
  ranges: perCircuit(rangeSchema.nullable()),
  /** A feature that is not listed works. */
  unsupported: z.partialRecord(
    featureSchema,
    z.enum(Object.keys(UNSUPPORTED_REASONS) as UnsupportedReason[]),
  ),
});
export type Capabilities = z.infer<typeof capabilitiesSchema>;
