import { SECOND_MS, systemClock, type Cancel } from '@boiler/shared/clock';
import { z } from 'zod';
import { create } from 'zustand';
import { cache } from '../services/cache.service';
import { serverContact } from '../services/contact.service';
import { cancelAll } from '../utils/signal';

const CACHE_KEY = 'clockOffsetMs';
/** A smaller difference is the answer's travel time, and would only make ages stutter. */
const TOLERANCE_MS = SECOND_MS;

let offsetMs: number | undefined;

/** Epoch ms on the server's clock, whatever the phone's says. */
export const serverNow = () => systemClock.now() + (offsetMs ?? 0);

export const useClockStore = create(() => ({ now: serverNow() }));

export const tick = () => useClockStore.setState({ now: serverNow() });

function setClock(serverTime: number | null) {
  if (serverTime === null) return;
  if (offsetMs !== undefined && Math.abs(serverTime - serverNow()) < TOLERANCE_MS) return;
  offsetMs = serverTime - systemClock.now();
  void cache.write(CACHE_KEY, offsetMs);
  tick();
}

export function startClock(): Cancel {
  offsetMs = undefined;
  void cache.read(CACHE_KEY, z.number()).then((remembered) => {
    offsetMs ??= remembered;
    tick();
  });
  tick();
  return cancelAll(serverContact.on(setClock), systemClock.every(SECOND_MS, tick));
}
