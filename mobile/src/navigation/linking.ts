import { circuitSchema } from '@boiler/shared/contract/common';
import { INVITATION_PATH } from '@boiler/shared/contract/share';
import { DAYS } from '@boiler/shared/schedule/wallTime';
import type { LinkingOptions } from '@react-navigation/native';
import type { RootRoutes } from '../types/navigation.types';

/** Each screen's address. None may be one of the server's routes, which share the web app's origin. */
export const linking: LinkingOptions<RootRoutes> = {
  prefixes: ['boilermonitoring://'],
  config: {
    // A screen that is opened by its address still has the list to go back to.
    initialRouteName: 'DeviceList',
    screens: {
      DeviceList: '',
      Pairing: 'add-controller',
      Device: {
        path: 'boiler/:deviceId',
        screens: {
          Status: 'status',
          Control: 'control',
          Alarms: 'alarms',
          Schedules: 'schedules',
          Pellets: 'pellets',
        },
      },
      DayEditor: {
        path: 'boiler/:deviceId/schedules/:circuit/:day',
        parse: {
          circuit: (text) => circuitSchema.catch('ch').parse(text),
          day: (text) => DAYS[Number(text)] ?? 0,
        },
      },
      DeviceSettings: 'boiler/:deviceId/settings',
      CloudSettings: 'boiler/:deviceId/cloud',
      WifiSetup: 'boiler/:deviceId/wifi',
      AppSettings: 'settings',
      Invitation: INVITATION_PATH,
    },
  },
};
