import { INVITATION_PATH } from './share.ts';

/** Each screen's address. None may be one of the server's routes, which share the web app's origin. */
export const SCREEN_PATHS = {
  DeviceList: '/',
  Pairing: '/add-controller',
  Device: '/boiler/:deviceId',
  DayEditor: '/boiler/:deviceId/schedules/:circuit/:day',
  DeviceSettings: '/boiler/:deviceId/settings',
  CloudSettings: '/boiler/:deviceId/cloud',
  WifiSetup: '/boiler/:deviceId/wifi',
  AppSettings: '/settings',
  Invitation: INVITATION_PATH,
} as const;

/** Opens Pairing with both fields filled in. */
export const pairingPath = ({ serial, code }: { serial: string; code: string }) =>
  `${SCREEN_PATHS.Pairing}?serial=${serial}&code=${code}`;

export const statusPath = (deviceId: string) =>
  `${SCREEN_PATHS.Device.replace(':deviceId', deviceId)}/status`;
