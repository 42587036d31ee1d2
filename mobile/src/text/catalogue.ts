import { commands } from './commands';
import { common } from './common';
import { control } from './control';
import { devices } from './devices';
import { failure } from './failure';
import { freshness } from './freshness';
import { signIn } from './signIn';
import { status } from './status';

/** Every word that the app shows. Keys are checked by the compiler. */
export const catalogue = {
  commands,
  common,
  control,
  devices,
  failure,
  freshness,
  signIn,
  status,
} as const;
