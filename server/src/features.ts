import { registerAlarms } from './alarms/alarms.routes.ts';
import { registerCommands } from './commands/commands.routes.ts';
import type { Context } from './context.ts';
import { registerDevices } from './devices/devices.routes.ts';
import { registerEvents } from './events/events.routes.ts';
import { registerHistory } from './history/history.routes.ts';
import { registerHealth } from './http/health.routes.ts';
import type { App } from './http/http.types.ts';
import { registerDigestion } from './journal/digestion.ts';
import { registerNotifications } from './notifications/notifications.ts';
import { registerPairing } from './pairing/pairing.routes.ts';
import { registerPellets } from './pellets/pellets.routes.ts';
import { registerSchedules } from './schedules/schedules.routes.ts';
import { registerSharing } from './sharing/sharing.routes.ts';
import { registerStatus } from './status/status.routes.ts';

/** Each adds its routes, its jobs and its part in other features' transactions. */
export async function registerFeatures(app: App, context: Context, pushNetworks: string[]) {
  registerHealth(app, context);
  registerDevices(app, context);
  registerPairing(app, context);
  registerStatus(app, context);
  registerCommands(app, context);
  registerSchedules(app, context);
  registerAlarms(app, context);
  registerEvents(app, context);
  registerDigestion(app, context);
  registerHistory(app, context);
  registerPellets(app, context);
  registerSharing(app, context);
  await registerNotifications(app, context, pushNetworks);
}
