// Stand-ins for what only a phone has. Everything above them is the app's real code.
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-sqlite', () => require('./fakeSqlite'));
jest.mock('expo-secure-store', () => require('./fakePhone').secureStore);
jest.mock('@react-native-community/netinfo', () => require('./fakePhone').netInfo);
jest.mock('../hooks/useBundledFonts', () => ({ useBundledFonts: () => true }));
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), isLoaded: () => true }));
jest.mock('@notifee/react-native', () => require('./fakeNotifications').notifeeModule);
jest.mock('expo-unified-push', () => require('./fakeNotifications').unifiedPushModule);
jest.mock('expo-task-manager', () => require('./fakeNotifications').taskManagerModule);
jest.mock('expo-background-task', () => require('./fakeNotifications').backgroundTaskModule);
jest.mock('expo-location', () => ({
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));
jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: 'Europe/Warsaw' }] }));
jest.mock('react-native-wifi-reborn', () => ({
  connectToProtectedWifiSSID: jest.fn(async () => {}),
  connectionStatus: jest.fn(async () => true),
  forceWifiUsageWithOptions: jest.fn(async () => {}),
  isRemoveWifiNetwork: jest.fn(async () => true),
  disconnectFromSSID: jest.fn(async () => {}),
}));
