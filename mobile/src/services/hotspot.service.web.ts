import { ownFailure } from '../utils/failure';
import type { hotspot as phoneHotspot } from './hotspot.service';

/** A browser cannot join a hotspot. Only the demo answers, for its simulated controller. */
export const hotspot: typeof phoneHotspot = {
  setupAddress: () => location.origin,
  join: () => Promise.resolve(true),
  adopt: () => Promise.resolve(),
  leave: () => Promise.resolve(),
  noAnswer: (cause) => ownFailure('hotspotInBrowser', cause),
};
