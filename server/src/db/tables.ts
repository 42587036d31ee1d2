import type { AccountTables } from '../accounts/accounts.tables.ts';
import type { AlarmTables } from '../alarms/alarms.tables.ts';
import type { CommandTables } from '../commands/commands.tables.ts';
import type { DeviceTables } from '../devices/devices.tables.ts';
import type { EventTables } from '../events/events.tables.ts';
import type { HistoryTables } from '../history/history.tables.ts';
import type { JournalTables } from '../journal/journal.tables.ts';
import type { NotificationTables } from '../notifications/notifications.tables.ts';
import type { PairingTables } from '../pairing/pairing.tables.ts';
import type { PelletTables } from '../pellets/pellets.tables.ts';
import type { ScheduleTables } from '../schedules/schedules.tables.ts';
import type { SharingTables } from '../sharing/sharing.tables.ts';
import type { StatusTables } from '../status/status.tables.ts';

/** Each feature describes its own tables, beside the migration that makes them. */
export type Tables = AccountTables &
  DeviceTables &
  PairingTables &
  StatusTables &
  CommandTables &
  ScheduleTables &
  JournalTables &
  HistoryTables &
  PelletTables &
  SharingTables &
  NotificationTables &
  AlarmTables &
  EventTables;
