import { perCircuit } from '@boiler/shared/contract/common';
import { ALARM_CODES, MAX_ALARM_TEXT_LENGTH } from '@boiler/shared/contract/limits';
import { modeSchema } from '@boiler/shared/contract/status';
import { z } from 'zod';

export const simulatedAlarmSchema = z.object({
  code: z.int().min(ALARM_CODES.min).max(ALARM_CODES.max),
  text: z.string().trim().min(1).max(MAX_ALARM_TEXT_LENGTH),
  advice: z.string().max(MAX_ALARM_TEXT_LENGTH).nullable().default(null),
  resettable: z.boolean().default(true),
});
export type SimulatedAlarm = z.infer<typeof simulatedAlarmSchema>;

export const IGNITION_FAILURE: SimulatedAlarm = {
  code: 8,
  text: 'Ignition failed',
  advice: 'Check that pellets reach the burner and that the grate is clean.',
  resettable: true,
};

/** The boiler with its house, tank and hopper, at one moment. */
export const plantSchema = z.object({
  on: z.boolean(),
  summer: z.boolean(),
  settingsC: perCircuit(z.number()),
  alarms: z.array(simulatedAlarmSchema.extend({ key: z.string() })),
  mode: modeSchema.exclude(['other']),
  secondsInMode: z.number(),
  secondsSinceCleaning: z.number(),
  chargingTank: z.boolean(),
  waterC: z.number(),
  tankC: z.number(),
  flueC: z.number(),
  roomC: z.number(),
  hopperKg: z.number(),
  feederSeconds: z.number(),
});
export type Plant = z.infer<typeof plantSchema>;
export type BurnerMode = Plant['mode'];

export const startingPlant = (): Plant => ({
  on: true,
  summer: false,
  settingsC: { ch: 65, dhw: 55 },
  alarms: [],
  mode: 'work',
  secondsInMode: 0,
  secondsSinceCleaning: 0,
  chargingTank: false,
  waterC: 61.8,
  tankC: 53,
  flueC: 138,
  roomC: 20.8,
  hopperKg: 130,
  feederSeconds: 0,
});
