import { z } from 'zod';
import { alarmSchema } from './alarm.ts';
import { commandSchema } from './command.ts';
import { epochMsSchema, frameSchema } from './common.ts';
import { deviceSchema } from './device.ts';
import { userNotificationSchema } from './notification.ts';
import { pelletsSchema } from './pellets.ts';
import { scheduleSchema } from './schedule.ts';
import { statusSnapshotSchema } from './status.ts';

/** The server tells the app what changed. It only speeds things up: REST holds the same facts. */
export const LIVE_PATH = '/live';
export const LIVE_PROTOCOL = 1;
/** The server sends a heartbeat this often, and the app answers each. */
export const LIVE_HEARTBEAT_MS = 15_000;

export const LIVE_CLOSE = { badFrame: 4400, unauthorized: 4401, protocol: 4426 } as const;

export const liveRequestSchema = z.discriminatedUnion('type', [
  // The first frame. A browser cannot put the token in a header, and a URL would end up in logs.
  frameSchema('live:hello', z.object({ protocol: z.int(), accessToken: z.string().max(500) })),
  frameSchema('live:heartbeat', z.object({})),
]);
export type LiveRequest = z.infer<typeof liveRequestSchema>;

const ofDevice = z.object({ deviceId: z.uuid() });

export const liveUpdateSchema = z.discriminatedUnion('type', [
  frameSchema('live:welcome', z.object({ protocol: z.int(), now: epochMsSchema })),
  frameSchema('live:heartbeat', z.object({ now: epochMsSchema })),
  // Also announces a device that was just paired or shared.
  frameSchema('device:changed', deviceSchema),
  frameSchema('device:removed', ofDevice),
  // Its `at` is also the device's new `lastSeenAt`.
  frameSchema('status:changed', statusSnapshotSchema),
  frameSchema('command:changed', commandSchema),
  frameSchema('alarms:changed', ofDevice.extend({ active: z.array(alarmSchema) })),
  frameSchema('schedule:changed', scheduleSchema),
  frameSchema('pellets:changed', ofDevice.extend({ pellets: pelletsSchema })),
  frameSchema('events:changed', ofDevice),
  // Readings from an outage arrived, so a chart on screen has a gap to fill.
  frameSchema('history:filled', ofDevice),
  frameSchema('notification:added', userNotificationSchema),
]);
export type LiveUpdate = z.infer<typeof liveUpdateSchema>;
