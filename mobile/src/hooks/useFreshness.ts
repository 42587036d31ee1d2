import { presenceOf, type Presence } from '@boiler/shared/rules/presence';
import { useSyncExternalStore } from 'react';
import { useClockStore } from '../store/clockStore';
import { useConnectionStore } from '../store/connectionStore';
import { deviceStore, getDevice } from '../store/deviceStore';
import { statusStore } from '../store/statusStore';
import { cancelAll } from '../utils/signal';

/** The five links between a person and their boiler, of which the nearest broken one is named. */
export type Outage = 'phoneOffline' | 'serverUnreachable' | Exclude<Presence, 'online'>;

interface Freshness {
  /** `connecting`: what is held is too old to trust, and the server has yet to say why. */
  state: 'live' | 'connecting' | Outage;
  live: boolean;
  /** Epoch ms of the last reading. Null while live, and where there has been none. */
  since: number | null;
}

const SOURCES = [useClockStore, useConnectionStore, deviceStore, statusStore];
const subscribe = (listener: () => void) =>
  cancelAll(...SOURCES.map((source) => source.subscribe(listener)));

function lastReadingAt(deviceId: string): number | null {
  const instants = [getDevice(deviceId)?.lastSeenAt, statusStore.get(deviceId)?.at];
  const known = instants.flatMap((instant) => (instant ? [Date.parse(instant)] : []));
  return known.length > 0 ? Math.max(...known) : null;
}

function ownOutage() {
  const { phoneOnline, serverAnswers } = useConnectionStore.getState();
  if (!phoneOnline) return 'phoneOffline';
  const { failure } = deviceStore.entry();
  const cannotList = failure !== undefined && !failure.unanswered;
  return serverAnswers && !cannotList ? null : 'serverUnreachable';
}

function stateOf(deviceId: string): Freshness['state'] {
  const outage = ownOutage();
  const device = getDevice(deviceId);
  if (outage || !device) return outage ?? 'connecting';

  const { now } = useClockStore.getState();
  const presence = presenceOf(device, lastReadingAt(deviceId), now);
  if (presence === 'online') return 'live';
  // An old cache is no evidence against the controller.
  return deviceStore.entry().confirmed ? presence : 'connecting';
}

/** Redraws when the answer changes, and not with each tick or report. */
export function useFreshness(deviceId: string): Freshness {
  const state = useSyncExternalStore(subscribe, () => stateOf(deviceId));
  const live = state === 'live';
  const since = useSyncExternalStore(subscribe, () => (live ? null : lastReadingAt(deviceId)));
  return { state, live, since };
}

/** For screens that belong to no boiler: why the server cannot be reached, or null. */
export const useOwnOutage = () => useSyncExternalStore(subscribe, ownOutage);

export const useLastReadingAt = (deviceId: string) =>
  useSyncExternalStore(subscribe, () => lastReadingAt(deviceId));
