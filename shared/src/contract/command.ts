import { z } from 'zod';
import { circuitSchema, instantSchema, typedInstantSchema, wholeDegreesSchema } from './common.ts';
import { controllerSettingsSchema } from './device.ts';
import { BOILER_SET_RANGE_C, DHW_SET_RANGE_C } from './limits.ts';
import { overrideSchema, revisedWeekSchema } from './schedule.ts';
import { controlModeSchema } from './status.ts';

const action = <Type extends string, Payload extends z.ZodType>(type: Type, payload: Payload) =>
  z.object({ type: z.literal(type), payload });

/** What a command asks for. */
export const commandActionSchema = z.discriminatedUnion('type', [
  action('power', z.object({ on: z.boolean() })),
  action('boilerSet', z.object({ setC: wholeDegreesSchema(BOILER_SET_RANGE_C) })),
  action('dhwSet', z.object({ setC: wholeDegreesSchema(DHW_SET_RANGE_C) })),
  action('controlMode', z.object({ mode: controlModeSchema })),
  action('clearAlarm', z.object({ alarmId: z.string().min(1).max(100) })),
  // `revision` is the one that the edit started from.
  action('schedule', revisedWeekSchema.extend({ circuit: circuitSchema })),
  action(
    'override',
    z.union(
      [
        z.object({ circuit: circuitSchema, cancel: z.literal(true) }),
        overrideSchema.extend({ circuit: circuitSchema, until: typedInstantSchema }),
      ],
      'Give a circuit (ch or dhw), with setC and until, or with cancel: true',
    ),
  ),
  action('settings', controllerSettingsSchema.partial()),
]);
export type CommandAction = z.infer<typeof commandActionSchema>;
export type CommandType = CommandAction['type'];

/** The sender chooses the id, so that posting it again is safe. */
export const commandRequestSchema = z.object({ id: z.uuid() }).and(commandActionSchema);
export type CommandRequest = z.infer<typeof commandRequestSchema>;

export const commandStateSchema = z.enum(['pending', 'sent', 'accepted', 'rejected', 'timeout']);
export type CommandState = z.infer<typeof commandStateSchema>;

/** Why a command was rejected, in the words that the app and the event history both use. */
export const COMMAND_ERRORS = {
  superseded: 'A newer change replaced it.',
  expired: 'It reached the controller too late.',
  refused: 'The controller refused it.',
  unsupported: 'This boiler cannot do that.',
  outOfRange: 'The value is outside the boiler’s range.',
  notResettable: 'This alarm cannot be cleared from here.',
  staleRevision: 'Someone else saved the schedule first.',
  notConfirmed: 'The boiler did not take the new value.',
  boilerUnreachable: 'The boiler does not answer.',
  wrongBoiler: 'Another boiler now answers at the gateway’s address.',
  dailyLimit: 'The boiler has had its limit of changes for today.',
  interrupted: 'The controller restarted part-way. Check the value before you try again.',
} as const;
export type CommandError = keyof typeof COMMAND_ERRORS;
export const commandErrorSchema = z.enum(Object.keys(COMMAND_ERRORS) as CommandError[]);

export const commandSchema = z
  .object({
    id: z.uuid(),
    deviceId: z.uuid(),
    state: commandStateSchema,
    createdAt: instantSchema,
    resolvedAt: instantSchema.nullable(),
    error: commandErrorSchema.nullable(),
  })
  .and(commandActionSchema);
export type Command = z.infer<typeof commandSchema>;
