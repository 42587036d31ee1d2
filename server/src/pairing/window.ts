import { randomUUID } from 'node:crypto';
import { DEFAULT_PELLET_SETTINGS, DEFAULT_REPORT_INTERVAL_S } from '@boiler/shared/contract/device';
import { MAX_PAIRING_TRIES } from '@boiler/shared/contract/limits';
import type { PairingWindow } from '@boiler/shared/contract/link';
import { fromJson, toFlag } from '../db/columns.ts';
import type { Work } from '../db/transact.ts';
import { hasRoomForDevice } from '../devices/accountLimit.ts';
import { boilerColumnsOf, findDeviceBySerial } from '../devices/devices.queries.ts';
import { addMember } from '../devices/devices.service.ts';
import { createSchedules } from '../schedules/schedules.service.ts';
import { changeController, lockController } from './pairing.queries.ts';
import type { ClaimRow, ControllerRow } from './pairing.tables.ts';

const DEFAULT_DEVICE_NAME = 'Boiler';

export type TryOutcome =
  'paired' | 'wrongCode' | 'alreadyPaired' | 'pairingClosed' | 'limitReached';

async function createDevice(work: Work, controller: ControllerRow, claim: ClaimRow): Promise<void> {
  const id = randomUUID();
  await work.db
    .insertInto('devices')
    .values({
      id,
      serial: controller.serial,
      ownerId: claim.userId,
      name: DEFAULT_DEVICE_NAME,
      pairedAt: work.now,
      version: 0,
      ...boilerColumnsOf(fromJson(controller.boiler)),
      boilerUnreachable: 0,
      timeZone: claim.timeZone,
      reportIntervalS: DEFAULT_REPORT_INTERVAL_S,
      cloudEnabled: 1,
      ...DEFAULT_PELLET_SETTINGS,
      ignoreLevelSensor: toFlag(DEFAULT_PELLET_SETTINGS.ignoreLevelSensor),
      feederCalibrated: 0,
    })
    .execute();
  await createSchedules(work, id);
  await addMember(work, id, claim.userId, 'owner');
}

/** One try at a connected controller's code. A wrong one is counted, so the caller must commit. */
export async function tryCode(work: Work, claim: ClaimRow): Promise<TryOutcome> {
  const { serial } = claim;
  const controller = await lockController(work, serial);
  if (await findDeviceBySerial(work.db, serial)) return 'alreadyPaired';
  if (!controller?.code || controller.windowClosesAt <= work.now) return 'pairingClosed';
  if (!(await hasRoomForDevice(work, claim.userId))) return 'limitReached';

  const isRight = claim.code === controller.code;
  const wrongTries = controller.wrongTries + (isRight ? 0 : 1);
  const closes = isRight || wrongTries >= MAX_PAIRING_TRIES;
  await changeController(work, serial, { wrongTries, code: closes ? null : controller.code });
  if (isRight) await createDevice(work, controller, claim);
  if (closes) work.signal({ type: 'controllerChanged', serial });
  return isRight ? 'paired' : 'wrongCode';
}

/** A window that is known keeps its tries and its end, so reconnecting opens nothing anew. */
export async function openWindow(
  work: Work,
  controller: ControllerRow,
  window: PairingWindow | null,
) {
  const { serial, windowId, code } = controller;
  if (!window) {
    if (code !== null) await changeController(work, serial, { code: null });
  } else if (window.id !== windowId) {
    await changeController(work, serial, {
      windowId: window.id,
      code: window.code,
      windowClosesAt: work.now + Math.round(window.closesInMs),
      wrongTries: 0,
    });
    await work.db
      .deleteFrom('pairingClaims')
      .where('serial', '=', serial)
      .where('state', '=', 'wrong')
      .execute();
  }
}
