import type { ExpoConfig } from 'expo/config';
import { version } from '../package.json';

const { APP_ID = 'org.boilermonitoring.app', SERVER_URL, SENTRY_DSN } = process.env;

const PAGE_COLOR = '#0F172A';

const config: ExpoConfig = {
  name: 'Boiler Monitoring',
  slug: 'boiler-monitoring',
  version,
  scheme: 'boilermonitoring',
  userInterfaceStyle: 'dark',
  backgroundColor: PAGE_COLOR,
  extra: { serverUrl: SERVER_URL, sentryDsn: SENTRY_DSN },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: {
      NSLocalNetworkUsageDescription: 'Used to send your Wi-Fi details to the boiler controller.',
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  web: { output: 'single' },
  plugins: [
    'expo-sqlite',
    'expo-web-browser',
    'expo-localization',
    'expo-font',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Needed to join the boiler controller’s Wi-Fi hotspot.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    'react-native-wifi-reborn',
  ],
};

export default config;
