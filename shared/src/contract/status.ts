import { z } from 'zod';
import { circuitSchema, instantSchema, perCircuit } from './common.ts';
import { overrideSchema } from './schedule.ts';

export const modeSchema = z.enum([
  'off',
  'standby',
  'ignition',
  'work',
  'supervision',
  'extinguishing',
  'cleaning',
  'alarm',
  'other',
]);
export type Mode = z.infer<typeof modeSchema>;

export const MODE_WORDS = {
  off: 'Off',
  standby: 'Standby',
  ignition: 'Ignition',
  work: 'Work',
  supervision: 'Supervision',
  extinguishing: 'Extinguishing',
  cleaning: 'Cleaning',
  alarm: 'Alarm',
  other: 'Other',
} as const satisfies Record<Mode, string>;

/** Readers use this one, so that a mode from a newer controller or server shows as Other. */
export const lenientModeSchema = modeSchema.catch('other');

export const controlModeSchema = z.enum(['auto', 'manual', 'summer']);
export type ControlMode = z.infer<typeof controlModeSchema>;

export const outputSchema = z.enum(['feeder', 'fan', 'igniter', 'chPump', 'dhwPump', 'mixer']);
export type Output = z.infer<typeof outputSchema>;

/**
 * Temperatures that only some installations have. `mixer<n>` is the flow of heating circuit n.
 * The history stores them by their place in this list, so a new one goes at the end.
 */
export const sensorSchema = z.enum([
  'return',
  'bufferTop',
  'bufferBottom',
  'feeder',
  'flame',
  'mixer1',
  'mixer2',
  'mixer3',
  'mixer4',
  'mixer5',
  'mixer6',
]);
export type Sensor = z.infer<typeof sensorSchema>;

export const targetSourceSchema = z.enum(['manual', 'schedule', 'gap', 'override', 'boiler']);
export type TargetSource = z.infer<typeof targetSourceSchema>;

const temperature = z.number().min(-100).max(1500);
/** Null is "no such sensor, or no value". It is never shown as 0. */
export const measuredSchema = temperature.nullable();

/** What the boiler itself says. A driver produces this. */
export const readingSchema = z.object({
  boilerTempC: measuredSchema,
  dhwTempC: measuredSchema,
  flueTempC: measuredSchema,
  outdoorTempC: measuredSchema,
  roomTempC: measuredSchema,
  sensors: z.partialRecord(sensorSchema, temperature),
  powerPct: z.int().min(0).max(100).nullable(),
  mode: lenientModeSchema,
  /** The boiler's own word, where the mode is `other`. */
  modeText: z.string().max(120).nullable(),
  boilerOn: z.boolean(),
  /** An output that is left out is unknown, which is not off. */
  outputs: z.partialRecord(outputSchema, z.boolean()),
  /** The circuits on which the boiler's own weekly timer is switched on. */
  ownTimers: z.array(circuitSchema).max(2),
  /** A counter that starts again at midnight and after a reboot. */
  feederSecondsToday: z.number().min(0).max(1e7).nullable(),
  /** The same for a boiler that counts kilograms instead. */
  burntKgToday: z.number().min(0).max(1e5).nullable(),
  pelletLevelPct: z.int().min(0).max(100).nullable(),
});
export type Reading = z.infer<typeof readingSchema>;

/** A reading, with what the controller is holding the boiler to. */
export const operatingStateSchema = readingSchema.extend({
  controlMode: controlModeSchema,
  /** The owner's base values, which a schedule or an override leaves as they are. */
  boilerSetC: measuredSchema,
  dhwSetC: measuredSchema,
  /** The target in force; null while the circuit is off or asks for no heat. */
  activeSetC: measuredSchema,
  activeSource: targetSourceSchema.nullable(),
  activeUntil: instantSchema.nullable(),
  activeDhwSetC: measuredSchema,
  activeDhwSource: targetSourceSchema.nullable(),
  activeDhwUntil: instantSchema.nullable(),
  overrides: perCircuit(overrideSchema.nullable()),
});
export type OperatingState = z.infer<typeof operatingStateSchema>;

/** Inferred from the readings. A hint is never one of the controller's alarms. */
export const hintSchema = z.enum(['frostRisk', 'onButCold', 'manyIgnitions']);
export type Hint = z.infer<typeof hintSchema>;

export const statusSnapshotSchema = operatingStateSchema.extend({
  deviceId: z.uuid(),
  at: instantSchema,
  /** Null where the change into this mode was not seen. */
  modeSince: instantSchema.nullable(),
  hints: z.array(hintSchema),
});
export type StatusSnapshot = z.infer<typeof statusSnapshotSchema>;
