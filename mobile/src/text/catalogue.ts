import { commands } from './commands';
import { common } from './common';
import { control } from './control';
import { dayEditor } from './dayEditor';
import { devices } from './devices';
import { failure } from './failure';
import { freshness } from './freshness';
import { notifications } from './notifications';
import { pairing } from './pairing';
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
  notifications,
  pairing,
  schedules,
  signIn,
  status,
} as const;
