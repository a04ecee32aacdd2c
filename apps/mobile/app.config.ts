import type { ExpoConfig } from 'expo/config';
import { type ConfigPlugin, withInfoPlist } from 'expo/config-plugins';

const APPLICATION_ID = 'app.railhead.dispatch';
const BRAND_COLOR = '#17793A';

/**
 * `location` shares the train's position and `audio` speaks orders. This also
 * drops the unused `fetch` mode that expo-task-manager always adds.
 */
const withBackgroundModes: ConfigPlugin = (config) =>
  withInfoPlist(config, (plistConfig) => {
    plistConfig.modResults.UIBackgroundModes = ['audio', 'location'];
    return plistConfig;
  });

/** @param appDirectory This directory, relative to the Expo project being built. */
export function createAppConfig(appDirectory: string): ExpoConfig {
  const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
  const getImagePath = (name: string): string =>
    `${appDirectory}/assets/images/${name}`;

  return withBackgroundModes({
    name: 'Railhead',
    slug: 'railhead',
    description: 'Train dispatch for railway lines under construction',
    version: '1.0.0',
    scheme: 'railhead',
    platforms: ['ios', 'android', 'web'],
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    primaryColor: BRAND_COLOR,
    icon: getImagePath('icon.png'),
    ios: {
      bundleIdentifier: APPLICATION_ID,
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      associatedDomains: serverUrl
        ? [`webcredentials:${new URL(serverUrl).hostname}`]
        : undefined,
      infoPlist: {
        NSLocalNetworkUsageDescription:
          'Railhead connects to the dispatch server on your site’s network.',
      },
      entitlements: {
        'com.apple.developer.usernotifications.time-sensitive': true,
      },
    },
    android: {
      package: APPLICATION_ID,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: getImagePath('adaptive-icon.png'),
        monochromeImage: getImagePath('adaptive-icon.png'),
        backgroundColor: BRAND_COLOR,
      },
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    web: {
      // `static` would bypass index.tsx.
      output: 'single',
      favicon: getImagePath('favicon.png'),
      themeColor: BRAND_COLOR,
    },
    plugins: [
      'expo-router',
      'expo-localization',
      [
        'expo-splash-screen',
        {
          image: getImagePath('splash-icon.png'),
          imageWidth: 120,
          backgroundColor: '#FFFFFF',
          dark: { backgroundColor: '#0E1113' },
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission:
            'Railhead shares your train’s position with the dispatcher and fills in the chainage of a hazard.',
          locationFullAccuracyPermission:
            'Railhead needs your precise position to place you on the line.',
          // Updates that start in the foreground continue without "Always".
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          motionUsagePermission: false,
          isAndroidForegroundServiceEnabled: true,
          androidForegroundServiceIcon: getImagePath('notification-icon.png'),
        },
      ],
      [
        'expo-image-picker',
        {
          cameraPermission:
            'Railhead uses the camera to add photos to a hazard report.',
          photosPermission:
            'Railhead uses the pictures that you choose for a hazard report or the seal.',
          microphonePermission: false,
        },
      ],
      [
        'expo-audio',
        {
          microphonePermission: false,
          recordAudioAndroid: false,
          enableBackgroundPlayback: false,
        },
      ],
      [
        'expo-notifications',
        {
          icon: getImagePath('notification-icon.png'),
          color: BRAND_COLOR,
          enableRemoteNotifications: false,
        },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
    ],
  });
}

export default createAppConfig('.');
