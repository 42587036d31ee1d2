import { circuitSchema } from '@boiler/shared/contract/common';
import { SCREEN_PATHS } from '@boiler/shared/contract/screens';
import { DAYS } from '@boiler/shared/schedule/wallTime';
import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import type { RootRoutes, TabName } from '../types/navigation.types';

/** The tab that each of a boiler's screens is opened from, and the screens on the way. */
const WAYS_IN: Record<string, [TabName, ...(keyof RootRoutes)[]]> = {
  DayEditor: ['Schedules'],
  DeviceSettings: ['Status'],
  CloudSettings: ['Status', 'DeviceSettings'],
  WifiSetup: ['Status', 'DeviceSettings', 'CloudSettings'],
};

/** A screen that is opened by its address has the same way back as one that was tapped open. */
const stateWithWayBack: typeof getStateFromPath = (path, config) => {
  const state = getStateFromPath(path, config);
  const opened = state?.routes.at(-1);
  const way = opened && WAYS_IN[opened.name];
  if (!way) return state;

  const [tab, ...between] = way;
  const { deviceId } = opened.params as { deviceId: string };
  const params = { deviceId };
  return {
    routes: [
      { name: 'DeviceList' },
      { name: 'Device', params, state: { routes: [{ name: tab }] } },
      ...between.map((name) => ({ name, params })),
      opened,
    ],
  };
};

export const linking: LinkingOptions<RootRoutes> = {
  prefixes: ['boilermonitoring://'],
  getStateFromPath: stateWithWayBack,
  config: {
    initialRouteName: 'DeviceList',
    screens: {
      ...SCREEN_PATHS,
      Device: {
        path: SCREEN_PATHS.Device,
        screens: {
          Status: 'status',
          Control: 'control',
          Alarms: 'alarms',
          Schedules: 'schedules',
          Pellets: 'pellets',
        },
      },
      DayEditor: {
        path: SCREEN_PATHS.DayEditor,
        parse: {
          circuit: (text) => circuitSchema.catch('ch').parse(text),
          day: (text) => DAYS[Number(text)] ?? 0,
        },
      },
    },
  },
};
