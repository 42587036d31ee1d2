import type { CommandType } from '../contract/command.ts';
import type { Role } from '../contract/device.ts';

export type Permission = CommandType | 'view' | 'refill' | 'share' | 'remove' | 'leave';

/** The server enforces this table, and the app disables its controls by it. */
const ALLOWED_ROLES: Record<Permission, readonly Role[]> = {
  view: ['owner', 'shared'],
  boilerSet: ['owner', 'shared'],
  dhwSet: ['owner', 'shared'],
  power: ['owner'],
  controlMode: ['owner'],
  clearAlarm: ['owner'],
  schedule: ['owner'],
  override: ['owner'],
  settings: ['owner'],
  refill: ['owner'],
  share: ['owner'],
  remove: ['owner'],
  leave: ['shared'],
};

export const may = (role: Role, permission: Permission) => ALLOWED_ROLES[permission].includes(role);
