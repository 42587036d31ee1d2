import type { Circuit } from '@boiler/shared/contract/common';
import type { Day } from '@boiler/shared/schedule/wallTime';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

// Params name a subject by its id. A screen reads the rest from the stores, so it is never out of date.

export type TabName = 'Status' | 'Control' | 'Alarms' | 'Schedules' | 'Pellets';
export type TabRoutes = Record<TabName, undefined>;

export interface TabProps {
  deviceId: string;
}

export type RootRoutes = {
  DeviceList: undefined;
  /** Both come from a link, to spare the typing. */
  Pairing: { serial?: string; code?: string } | undefined;
  WifiSetup: { deviceId: string };
  Device: NavigatorScreenParams<TabRoutes> & { deviceId: string };
  DayEditor: { deviceId: string; circuit: Circuit; day: Day };
  DeviceSettings: { deviceId: string };
  CloudSettings: { deviceId: string };
  AppSettings: undefined;
  Invitation: undefined;
};

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how `useNavigation` learns the routes
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootRoutes {}
  }
}
