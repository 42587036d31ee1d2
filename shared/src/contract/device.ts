import { z } from 'zod';
import { capabilitiesSchema } from './capabilities.ts';
import { instantSchema, timeZoneSchema } from './common.ts';
import {
  BAG_RANGE_KG,
  FEEDER_RATE_RANGE_GPS,
  HOPPER_RANGE_KG,
  LOW_PELLET_RANGE_PCT,
  type Range,
} from './limits.ts';
import { nameSchema } from './user.ts';

export const roleSchema = z.enum(['owner', 'shared']);
export type Role = z.infer<typeof roleSchema>;

export const reportIntervalSchema = z.literal([10, 30, 60], 'Reports come every 10, 30 or 60 s');
export type ReportIntervalS = z.infer<typeof reportIntervalSchema>;

/** The settings that the controller holds. A Device shows a change once the controller accepts it. */
export const controllerSettingsSchema = z.object({
  timeZone: timeZoneSchema,
  reportIntervalS: reportIntervalSchema,
  cloudEnabled: z.boolean(),
});
export type ControllerSettings = z.infer<typeof controllerSettingsSchema>;

function amountSchema({ min, max }: Range, unit: string) {
  const error = `Must be from ${min} to ${max} ${unit}`;
  return z.number({ error }).min(min, { error }).max(max, { error });
}

export const pelletSettingsSchema = z.object({
  hopperCapacityKg: amountSchema(HOPPER_RANGE_KG, 'kg'),
  bagSizeKg: amountSchema(BAG_RANGE_KG, 'kg'),
  lowPelletPct: amountSchema(LOW_PELLET_RANGE_PCT, '%').int('Must be a whole number'),
  feederRateGps: amountSchema(FEEDER_RATE_RANGE_GPS, 'g/s'),
  ignoreLevelSensor: z.boolean(),
});
export type PelletSettings = z.infer<typeof pelletSettingsSchema>;

export const DEFAULT_REPORT_INTERVAL_S: ReportIntervalS = 30;
export const DEFAULT_PELLET_SETTINGS: PelletSettings = {
  hopperCapacityKg: 200,
  bagSizeKg: 15,
  lowPelletPct: 20,
  feederRateGps: 10,
  ignoreLevelSensor: false,
};

export const deviceSchema = z.object({
  id: z.uuid(),
  serial: z.string(),
  name: z.string(),
  ownerId: z.string(),
  role: roleSchema,
  online: z.boolean(),
  /** When the boiler was last read. Heartbeats alone do not move it. */
  lastSeenAt: instantSchema.nullable(),
  /** The controller is connected, and says that its boiler does not answer. */
  boilerUnreachable: z.boolean(),
  model: z.string(),
  firmware: z.string(),
  capabilities: capabilitiesSchema,
  ...controllerSettingsSchema.shape,
  // Checked when it was set. Checking again would make every answer pay for a zone look-up.
  timeZone: z.string(),
  ...pelletSettingsSchema.shape,
  feederCalibrated: z.boolean(),
});
export type Device = z.infer<typeof deviceSchema>;

export const deviceChangesSchema = z
  .strictObject({
    name: nameSchema,
    ...pelletSettingsSchema.shape,
    ...controllerSettingsSchema.shape,
  })
  .partial();
export type DeviceChanges = z.infer<typeof deviceChangesSchema>;

/** The answer to `PATCH /devices/{id}`. `commandId` names the `settings` command, where one was sent. */
export const changedDeviceSchema = deviceSchema.extend({ commandId: z.uuid().optional() });
