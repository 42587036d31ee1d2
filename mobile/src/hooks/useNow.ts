import { SECOND_MS } from '@boiler/shared/clock';
import { useClockStore } from '../store/clockStore';

/** Epoch ms on the server's clock, rounded down to `stepMs`, which is how often it redraws. */
export const useNow = (stepMs = SECOND_MS) =>
  useClockStore(({ now }) => Math.floor(now / stepMs) * stepMs);
