import type { Capabilities } from '@boiler/shared/contract/capabilities';
import type { ReportIntervalS, Role } from '@boiler/shared/contract/device';
import type { Flag, Json } from '../db/columns.ts';

export interface DeviceRow {
  id: string;
  serial: string;
  ownerId: string;
  name: string;
  pairedAt: number;
  /** Goes up each time the device is locked, so a copy with the same version is still true. */
  version: number;
  model: string;
  firmware: string;
  capabilities: Json<Capabilities>;
  boilerUnreachable: Flag;
  timeZone: string;
  reportIntervalS: ReportIntervalS;
  cloudEnabled: Flag;
  hopperCapacityKg: number;
  bagSizeKg: number;
  lowPelletPct: number;
  feederRateGps: number;
  feederCalibrated: Flag;
  ignoreLevelSensor: Flag;
}

export interface DeviceTables {
  devices: DeviceRow;
  /** Everyone who can see a device, its owner included. */
  deviceMembers: { deviceId: string; userId: string; role: Role };
}
