import { createAccountTables } from '../accounts/accounts.migration.ts';
import { createAlarmTables } from '../alarms/alarms.migration.ts';
import { createCommandTables } from '../commands/commands.migration.ts';
import { createDeviceTables } from '../devices/devices.migration.ts';
import { createEventTables } from '../events/events.migration.ts';
import { createHistoryTables } from '../history/history.migration.ts';
import { createJournalTables } from '../journal/journal.migration.ts';
import { createNotificationTables } from '../notifications/notifications.migration.ts';
import { createPairingTables } from '../pairing/pairing.migration.ts';
import { createPelletTables } from '../pellets/pellets.migration.ts';
import { createScheduleTables } from '../schedules/schedules.migration.ts';
import { createSharingTables } from '../sharing/sharing.migration.ts';
import { createStatusTables } from '../status/status.migration.ts';
import type { SchemaChange } from './columns.ts';

/** They run in the order of their names. A released one never changes: add another. */
export const MIGRATIONS: Record<string, SchemaChange> = {
  '001-accounts': createAccountTables,
  '002-devices': createDeviceTables,
  '003-pairing': createPairingTables,
  '004-status': createStatusTables,
  '005-commands': createCommandTables,
  '006-schedules': createScheduleTables,
  '007-alarms': createAlarmTables,
  '008-events': createEventTables,
  '010-journal': createJournalTables,
  '011-history': createHistoryTables,
  '012-pellets': createPelletTables,
  '020-sharing': createSharingTables,
  '021-notifications': createNotificationTables,
};
