import type { backgroundCheck as phoneCheck } from './backgroundCheck.service';

/** Nothing wakes a closed web app but a push. */
export const backgroundCheck: typeof phoneCheck = {
  define() {},
  start: () => Promise.resolve(false),
  stop: () => Promise.resolve(),
};
