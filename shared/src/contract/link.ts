import { z } from 'zod';
import { capabilitiesSchema } from './capabilities.ts';
import { commandErrorSchema, commandRequestSchema } from './command.ts';
import { epochMsSchema, frameSchema, perCircuit } from './common.ts';
import { controllerSettingsSchema } from './device.ts';
import {
  ALARM_CODES,
  MAX_ALARM_TEXT_LENGTH,
  MAX_ALARMS_A_REPORT,
  PAIRING_WINDOW_MS,
} from './limits.ts';
import { pairingCodeSchema, serialSchema } from './pairing.ts';
import { revisedWeekSchema } from './schedule.ts';
import { operatingStateSchema } from './status.ts';

/** The controller's connection to the server. The server handles one link's frames in order. */
export const LINK_PATH = '/link';
export const LINK_PROTOCOL = 1;
/** The controller sends a heartbeat this often, and the server answers each. */
export const LINK_HEARTBEAT_MS = 10_000;
/** Either end gives the link up after this long without a frame. */
export const LINK_SILENCE_MS = 25_000;

export const LINK_CLOSE = {
  badFrame: 4400,
  unauthorized: 4401,
  replaced: 4409,
  protocol: 4426,
} as const;

const bootIdSchema = z.string().min(8).max(40);

/** A moment on the controller's monotonic clock, which no clock change can move. */
export const bootTimeSchema = z.object({ bootId: bootIdSchema, uptimeMs: z.number().min(0) });
export type BootTime = z.infer<typeof bootTimeSchema>;

export const reportedAlarmSchema = z.object({
  id: z.string().min(1).max(100),
  code: z.int().min(ALARM_CODES.min).max(ALARM_CODES.max),
  text: z.string().max(MAX_ALARM_TEXT_LENGTH),
  advice: z.string().max(MAX_ALARM_TEXT_LENGTH).nullable(),
  raisedAt: epochMsSchema,
  clearedAt: epochMsSchema.nullable(),
  resettable: z.boolean(),
  /** Found already cleared in the boiler's log at first contact: history, and no news. */
  imported: z.boolean(),
});
export type ReportedAlarm = z.infer<typeof reportedAlarmSchema>;

export const reportKeySchema = z.object({ bootId: bootIdSchema, seq: z.int().min(0) });
export type ReportKey = z.infer<typeof reportKeySchema>;

export const reportSchema = reportKeySchema.extend({
  /** On the server's clock, which the controller learns from the welcome and the heartbeats. */
  at: epochMsSchema,
  /** It waited out an outage. It fills the history and never shows as the live state. */
  backlog: z.boolean(),
  state: operatingStateSchema,
  /**
   * All active alarms, and those cleared lately. It is sent in a link's first live report and
   * after each change; left out, it means "no news" and never "no alarms".
   */
  alarms: z.array(reportedAlarmSchema).max(MAX_ALARMS_A_REPORT).optional(),
});
export type Report = z.infer<typeof reportSchema>;

export const pairingWindowSchema = z.object({
  /** New for each opening. Wrong tries are counted against it, across reconnections. */
  id: z.string().min(8).max(40),
  code: pairingCodeSchema,
  closesInMs: z.number().min(0).max(PAIRING_WINDOW_MS),
});
export type PairingWindow = z.infer<typeof pairingWindowSchema>;

export const boilerDescriptionSchema = z.object({
  model: z.string().max(60),
  firmware: z.string().max(60),
  capabilities: capabilitiesSchema,
});
export type BoilerDescription = z.infer<typeof boilerDescriptionSchema>;

export const pairingSchema = z.object({ deviceId: z.uuid(), settings: controllerSettingsSchema });
export type Pairing = z.infer<typeof pairingSchema>;

const heartbeatSchema = bootTimeSchema.extend({ boilerUnreachable: z.boolean() });

export const helloSchema = heartbeatSchema.extend({
  protocol: z.int(),
  /** Derived from the secret (`rules/serial.ts`), so that nobody can claim another's. */
  serial: serialSchema,
  secret: z.string().min(32).max(128),
  boiler: boilerDescriptionSchema,
  /** What the controller holds. For the same device it wins over the server's copy. */
  held: pairingSchema.extend({ schedules: perCircuit(revisedWeekSchema) }).nullable(),
  window: pairingWindowSchema.nullable(),
  /** Someone at the controller reset it: the server deletes its device and frees the serial. */
  reset: z.boolean(),
});
export type Hello = z.infer<typeof helloSchema>;

/** `error` is null when the command was carried out. */
export const commandAnswerSchema = z.object({ id: z.uuid(), error: commandErrorSchema.nullable() });
export type CommandAnswer = z.infer<typeof commandAnswerSchema>;

export const controllerFrameSchema = z.discriminatedUnion('type', [
  frameSchema('link:hello', helloSchema),
  frameSchema('link:heartbeat', heartbeatSchema),
  frameSchema('pairing:opened', pairingWindowSchema),
  frameSchema('boiler:described', boilerDescriptionSchema),
  frameSchema('report:store', reportSchema),
  // Follows the report that shows its effect, and is repeated on each link until it is noted.
  frameSchema('command:answered', commandAnswerSchema),
]);
export type ControllerFrame = z.infer<typeof controllerFrameSchema>;

export const cloudFrameSchema = z.discriminatedUnion('type', [
  frameSchema(
    'link:welcome',
    z.object({ protocol: z.int(), now: epochMsSchema, pairing: pairingSchema.nullable() }),
  ),
  frameSchema('link:heartbeat', z.object({ now: epochMsSchema })),
  frameSchema('pairing:completed', pairingSchema),
  // Too many wrong codes.
  frameSchema('pairing:closed', z.object({ windowId: z.string() })),
  // The owner removed the device.
  frameSchema('pairing:ended', z.object({})),
  // Sent after the commit, and for an invalid report too, so that it blocks nothing.
  frameSchema('report:stored', reportKeySchema),
  // May arrive twice; the controller runs an id once and repeats its answer.
  frameSchema('command:run', z.object({ command: commandRequestSchema, deadline: bootTimeSchema })),
  frameSchema('command:noted', z.object({ id: z.uuid() })),
]);
export type CloudFrame = z.infer<typeof cloudFrameSchema>;
