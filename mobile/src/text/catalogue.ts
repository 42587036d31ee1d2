import { alarms } from './alarms';
import { commands } from './commands';
import { common } from './common';
import { control } from './control';
import { dayEditor } from './dayEditor';
import { devices } from './devices';
import { failure } from './failure';
import { freshness } from './freshness';
import { notifications } from './notifications';
import { pairing } from './pairing';
import { pellets } from './pellets';
import { schedules } from './schedules';
import { settings } from './settings';
import { sharing } from './sharing';
import { signIn } from './signIn';
import { status } from './status';

/** Every word that the app shows. Keys are checked by the compiler. */
export const catalogue = {
  alarms,
  commands,
  common,
  control,
  dayEditor,
  devices,
  failure,
  freshness,
  notifications,
  pairing,
  pellets,
  schedules,
  settings,
  sharing,
  signIn,
  status,
} as const;
