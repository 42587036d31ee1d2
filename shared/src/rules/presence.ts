import { SECOND_MS } from '../clock.ts';
import type { Device } from '../contract/device.ts';

const MISSED_REPORTS = 3;

export type Presence = 'online' | 'controllerOffline' | 'boilerUnreachable' | 'cloudOff';

type PresenceFacts = Pick<Device, 'reportIntervalS' | 'cloudEnabled' | 'boilerUnreachable'>;

/** How old a reading may get before it counts as stale. */
export const staleAfterMs = (reportIntervalS: number) =>
  MISSED_REPORTS * reportIntervalS * SECOND_MS;

/** `lastSeenAt` and `now` are epoch ms on the server's clock. */
export function presenceOf(
  device: PresenceFacts,
  lastSeenAt: number | null,
  now: number,
): Presence {
  if (!device.cloudEnabled) return 'cloudOff';
  if (lastSeenAt !== null && now - lastSeenAt <= staleAfterMs(device.reportIntervalS)) {
    return 'online';
  }
  return device.boilerUnreachable ? 'boilerUnreachable' : 'controllerOffline';
}
