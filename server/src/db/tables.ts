import type { AlarmTables } from '../alarms/alarms.tables.ts';
import type { CommandTables } from '../commands/commands.tables.ts';
import type { DeviceTables } from '../devices/devices.tables.ts';
import type { EventTables } from '../events/events.tables.ts';
import type { PairingTables } from '../pairing/pairing.tables.ts';
import type { ScheduleTables } from '../schedules/schedules.tables.ts';
import type { StatusTables } from '../status/status.tables.ts';

interface AccountTables {
  users: { id: string; name: string; tempUnit: 'C' | 'F' };
}

/** Each feature describes its own tables, beside the migration that makes them. */
export type Tables = AccountTables &
  DeviceTables &
  PairingTables &
  StatusTables &
  CommandTables &
  ScheduleTables &
  AlarmTables &
  EventTables;
