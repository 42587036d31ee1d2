import type { ExpoConfig } from 'expo/config';
import { withAppBuildGradle } from 'expo/config-plugins';
import { z } from 'zod';
import { version } from '../package.json';

const { APP_ID, SERVER_URL, SENTRY_DSN } = z
  .object({
    APP_ID: z.string().default('org.boilermonitoring.app'),
    SERVER_URL: z
      .url({ protocol: /^https?$/, error: 'Write it like https://boiler.example.com' })
      .transform((address) => new URL(address).origin)
      .optional(),
    SENTRY_DSN: z.string().default(''),
  })
  .parse(process.env);

const config: ExpoConfig = {
  name: 'Boiler Monitoring',
  slug: 'boiler-monitoring',
  version,
  scheme: 'boilermonitoring',
  icon: './assets/icon.png',
  extra: { serverUrl: SERVER_URL, sentryDsn: SENTRY_DSN },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    userInterfaceStyle: 'dark',
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
      NSLocalNetworkUsageDescription: 'Used to send your Wi-Fi details to the boiler controller.',
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    // The hotspot is joined and left by the app itself.
    permissions: ['CHANGE_NETWORK_STATE', 'CHANGE_WIFI_STATE'],
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  web: { output: 'single', favicon: './assets/icon.png' },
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
    'expo-background-task',
    [
      'expo-build-properties',
      {
        android: {
          // The controller's hotspot speaks plain HTTP. The app refuses it for a server on the internet.
          usesCleartextTraffic: true,
          // notifee's core ships inside its package, where Gradle does not look by itself.
          extraMavenRepos: ['../../../node_modules/@notifee/react-native/android/libs'],
        },
      },
    ],
    // It uploads source maps to the project that SENTRY_ORG and SENTRY_PROJECT name.
    ...(SENTRY_DSN ? ['@sentry/react-native/expo'] : []),
  ],
};

/** expo-unified-push would bring along a distributor that works through Google's push service. */
const WITHOUT_GOOGLE_PUSH =
  "configurations.all { exclude group: 'org.unifiedpush.android', module: 'embedded-fcm-distributor' }";

export default withAppBuildGradle(config, (gradle) => {
  if (!gradle.modResults.contents.includes(WITHOUT_GOOGLE_PUSH)) {
    gradle.modResults.contents += `\n${WITHOUT_GOOGLE_PUSH}\n`;
  }
  return gradle;
});
