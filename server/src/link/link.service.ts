import type {
  BoilerDescription,
  Hello,
  Pairing,
  PairingWindow,
} from '@boiler/shared/contract/link';
import { tokenHash } from '../accounts/tokens.ts';
import { toFlag, toJson } from '../db/columns.ts';
import type { Db } from '../db/database.ts';
import type { Work } from '../db/transact.ts';
import {
  boilerColumnsOf,
  controllerColumnsOf,
  controllerSettingsOf,
  findDeviceBySerial,
  lockDevice,
} from '../devices/devices.queries.ts';
import { changeDevice, removeDevice } from '../devices/devices.service.ts';
import type { DeviceRow } from '../devices/devices.tables.ts';
import { settleWaitingClaims } from '../pairing/claims.ts';
import { changeController, findController, lockController } from '../pairing/pairing.queries.ts';
import { openWindow } from '../pairing/window.ts';
import { adoptSchedules } from '../schedules/schedules.service.ts';

/** What the tables say of a controller. */
interface Standing {
  linkId: string | null;
  pairing: Pairing | null;
  closedWindowId: string | null;
}

export async function standingOf(db: Db, serial: string): Promise<Standing> {
  const controller = await findController(db, serial);
  const device = await findDeviceBySerial(db, serial);
  return {
    linkId: controller?.linkId ?? null,
    pairing: device ? { deviceId: device.id, settings: controllerSettingsOf(device) } : null,
    closedWindowId: controller && !device && controller.code === null ? controller.windowId : null,
  };
}

async function lockDeviceOf(work: Work, serial: string): Promise<DeviceRow | undefined> {
  const device = await findDeviceBySerial(work.db, serial);
  return device && lockDevice(work, device.id);
}

/** Makes this link the controller's only one. Undefined if the serial belongs to another secret. */
async function takeOver(work: Work, { serial, secret, boiler }: Hello, linkId: string) {
  const secretHash = tokenHash(secret);
  const earlier = await lockController(work, serial);
  if (earlier && earlier.secretHash !== secretHash) return undefined;
  if (earlier?.linkId) work.signal({ type: 'controllerChanged', serial });

  const link = { linkId, greetedAt: work.now, boiler: toJson(boiler) };
  if (earlier) return changeController(work, serial, link);
  return work.db
    .insertInto('controllers')
    .values({ serial, secretHash, windowClosesAt: 0, wrongTries: 0, ...link })
    .returningAll()
    .executeTakeFirstOrThrow();
}

async function adoptHeld(work: Work, device: DeviceRow, hello: Hello): Promise<void> {
  const held = hello.held?.deviceId === device.id ? hello.held : undefined;
  await adoptSchedules(work, device.id, held?.schedules);
  await changeDevice(work, device, {
    ...boilerColumnsOf(hello.boiler),
    ...(held && controllerColumnsOf(held.settings)),
    boilerUnreachable: toFlag(hello.boilerUnreachable),
  });
}

/** Takes in all that a hello says. Undefined refuses it. */
export async function greet(
  work: Work,
  hello: Hello,
  linkId: string,
): Promise<Standing | undefined> {
  const { serial, window } = hello;
  const controller = await takeOver(work, hello, linkId);
  if (!controller) return undefined;

  const device = await lockDeviceOf(work, serial);
  // A reset is repeated until it is welcomed. Once its window is known, the device is the new owner's.
  const isReset = hello.reset && window?.id !== controller.windowId;
  if (device) await (isReset ? removeDevice(work, device) : adoptHeld(work, device, hello));

  await openWindow(work, controller, window);
  if (window) await settleWaitingClaims(work, serial);
  return standingOf(work.db, serial);
}

export async function takeWindow(work: Work, serial: string, window: PairingWindow): Promise<void> {
  const controller = await lockController(work, serial);
  if (controller) await openWindow(work, controller, window);
  await settleWaitingClaims(work, serial);
}

export async function takeDescription(work: Work, serial: string, boiler: BoilerDescription) {
  await changeController(work, serial, { boiler: toJson(boiler) });
  const device = await lockDeviceOf(work, serial);
  if (device) await changeDevice(work, device, boilerColumnsOf(boiler));
}

export async function takeReachability(work: Work, serial: string, boilerUnreachable: boolean) {
  const device = await lockDeviceOf(work, serial);
  if (device) await changeDevice(work, device, { boilerUnreachable: toFlag(boilerUnreachable) });
}

/** Notes that the link has gone, unless a newer one has taken over. */
export async function takeLeave(work: Work, serial: string, linkId: string): Promise<void> {
  const wasCurrent = await work.db
    .updateTable('controllers')
    .set({ linkId: null })
    .where((row) => row.and({ serial, linkId }))
    .returning('serial')
    .executeTakeFirst();
  // Only a connected controller can say that its boiler does not answer.
  if (wasCurrent) await takeReachability(work, serial, false);
}
