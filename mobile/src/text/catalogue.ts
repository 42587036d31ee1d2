import { common } from './common';

/** Every word that the app shows. Keys are checked by the compiler. */
export const catalogue = {
  common,
} as const;
