import { toInstant } from '@boiler/shared/clock';
import type { ControllerSettings, Device, Role } from '@boiler/shared/contract/device';
import type { BoilerDescription } from '@boiler/shared/contract/link';
import { presenceOf } from '@boiler/shared/rules/presence';
import { fromJson, toFlag, toJson } from '../db/columns.ts';
import type { Db } from '../db/database.ts';
import type { Work } from '../db/transact.ts';
import type { DeviceRow } from './devices.tables.ts';

/** A device as one of its members sees it. */
export interface MemberDevice extends DeviceRow {
  userId: string;
  role: Role;
  lastSeenAt: number | null;
}

export const selectMemberDevices = (db: Db) =>
  db
    .selectFrom('deviceMembers')
    .innerJoin('devices', 'devices.id', 'deviceMembers.deviceId')
    .leftJoin('statuses', 'statuses.deviceId', 'devices.id')
    .selectAll('devices')
    .select(['deviceMembers.userId', 'deviceMembers.role', 'statuses.lastSeenAt']);

/**
 * Every transaction that writes a device's data starts here. It then has that device to itself on
 * all servers, and what they remember of the device is read again.
 */
export const lockDevice = ({ db }: Work, deviceId: string): Promise<DeviceRow | undefined> =>
  db
    .updateTable('devices')
    .set((row) => ({ version: row('version', '+', 1) }))
    .where('id', '=', deviceId)
    .returningAll()
    .executeTakeFirst();

export const findDeviceBySerial = (db: Db, serial: string) =>
  db.selectFrom('devices').selectAll().where('serial', '=', serial).executeTakeFirst();

export const controllerSettingsOf = (device: DeviceRow) => ({
  timeZone: device.timeZone,
  reportIntervalS: device.reportIntervalS,
  cloudEnabled: device.cloudEnabled === 1,
});

export const controllerColumnsOf = ({ cloudEnabled, ...others }: Partial<ControllerSettings>) => ({
  ...others,
  cloudEnabled: cloudEnabled === undefined ? undefined : toFlag(cloudEnabled),
});

export const boilerColumnsOf = ({ model, firmware, capabilities }: BoilerDescription) => ({
  model,
  firmware,
  capabilities: toJson(capabilities),
});

export const presenceOfDevice = (device: DeviceRow & { lastSeenAt: number | null }, now: number) =>
  presenceOf(
    { ...controllerSettingsOf(device), boilerUnreachable: device.boilerUnreachable === 1 },
    device.lastSeenAt,
    now,
  );

export const toDevice = (device: MemberDevice, now: number): Device => ({
  id: device.id,
  serial: device.serial,
  name: device.name,
  ownerId: device.ownerId,
  role: device.role,
  online: presenceOfDevice(device, now) === 'online',
  lastSeenAt: device.lastSeenAt === null ? null : toInstant(device.lastSeenAt),
  boilerUnreachable: device.boilerUnreachable === 1,
  model: device.model,
  firmware: device.firmware,
  capabilities: fromJson(device.capabilities),
  ...controllerSettingsOf(device),
  hopperCapacityKg: device.hopperCapacityKg,
  bagSizeKg: device.bagSizeKg,
  lowPelletPct: device.lowPelletPct,
  feederRateGps: device.feederRateGps,
  feederCalibrated: device.feederCalibrated === 1,
  ignoreLevelSensor: device.ignoreLevelSensor === 1,
});
