import { commands } from './commands';
import { common } from './common';
import { control } from './control';
import { dayEditor } from './dayEditor';
import { devices } from './devices';
import { failure } from './failure';
import { freshness } from './freshness';
import { schedules } from './schedules';
import { signIn } from './signIn';
import { status } from './status';

/** Every word that the app shows. Keys are checked by the compiler. */
export const catalogue = {
  commands,
  common,
  control,
  dayEditor,
  devices,
  failure,
  freshness,
  schedules,
  signIn,
  status,
} as const;
