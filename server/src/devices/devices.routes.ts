import { randomUUID } from 'node:crypto';
import {
  changedDeviceSchema,
  deviceChangesSchema,
  deviceSchema,
  type ControllerSettings,
  type DeviceChanges,
} from '@boiler/shared/contract/device';
import { z } from 'zod';
import { openCommandsOf } from '../commands/commands.queries.ts';
import { COMMAND_RATE_LIMIT } from '../commands/commands.routes.ts';
import { queueCommand } from '../commands/commands.service.ts';
import type { Context } from '../context.ts';
import { toFlag } from '../db/columns.ts';
import { transact, type Work } from '../db/transact.ts';
import type { App } from '../http/http.types.ts';
import { deviceFor, deviceParamsSchema, lockedDeviceFor } from './access.ts';
import {
  controllerSettingsOf,
  selectMemberDevices,
  toDevice,
  type MemberDevice,
} from './devices.queries.ts';
import { changeDevice, removeDevice } from './devices.service.ts';

/** Sends the controller those of its settings that would change, and gives the command's id. */
async function sendSettings(work: Work, device: MemberDevice, asked: Partial<ControllerSettings>) {
  const held: Record<string, unknown> = controllerSettingsOf(device);
  // While an earlier change is on its way, a value equal to the stored one takes that change back.
  const unsure = (await openCommandsOf(work.db, device.id)).some(({ slot }) => slot === 'settings');
  const changes = Object.entries(asked).filter(
    ([name, value]) => value !== undefined && (unsure || value !== held[name]),
  );
  if (changes.length === 0) return undefined;

  const payload = Object.fromEntries(changes);
  return (await queueCommand(work, device, { id: randomUUID(), type: 'settings', payload })).id;
}

async function applyChanges(work: Work, device: MemberDevice, changes: DeviceChanges) {
  const { timeZone, reportIntervalS, cloudEnabled, ignoreLevelSensor, ...plain } = changes;
  const commandId = await sendSettings(work, device, { timeZone, reportIntervalS, cloudEnabled });
  const isNewRate =
    plain.feederRateGps !== undefined && plain.feederRateGps !== device.feederRateGps;
  const changed = await changeDevice(work, device, {
    ...plain,
    ...(isNewRate && { feederCalibrated: 1 }),
    ...(ignoreLevelSensor !== undefined && { ignoreLevelSensor: toFlag(ignoreLevelSensor) }),
  });
  return { ...toDevice({ ...device, ...changed }, work.now), commandId };
}

export function registerDevices(app: App, context: Context): void {
  const { db, clock } = context;
  const params = deviceParamsSchema;

  app.get(
    '/devices',
    { schema: { summary: 'Own and shared controllers', response: { 200: deviceSchema.array() } } },
    async ({ caller }) => {
      const devices = await selectMemberDevices(db)
        .where('deviceMembers.userId', '=', caller.userId)
        .orderBy('devices.pairedAt')
        .orderBy('devices.id')
        .execute();
      return devices.map((device) => toDevice(device, clock.now()));
    },
  );

  app.get(
    '/devices/:id',
    { schema: { summary: 'One controller', params, response: { 200: deviceSchema } } },
    async (request) => toDevice(await deviceFor(db, request, 'view'), clock.now()),
  );

  app.patch(
    '/devices/:id',
    {
      config: { rateLimit: COMMAND_RATE_LIMIT },
      schema: {
        summary: 'Change settings. The controller’s own go to it as a `settings` command',
        params,
        body: deviceChangesSchema,
        response: { 200: changedDeviceSchema },
      },
    },
    (request) =>
      transact(context, async (work) =>
        applyChanges(work, await lockedDeviceFor(work, request, 'settings'), request.body),
      ),
  );

  app.delete(
    '/devices/:id',
    {
      schema: {
        summary: 'Remove a controller with all its data',
        params,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await transact(context, async (work) =>
        removeDevice(work, await lockedDeviceFor(work, request, 'remove')),
      );
      return reply.status(204).send();
    },
  );
}
