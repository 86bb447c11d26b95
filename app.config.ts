import type { ExpoConfig } from 'expo/config';

import packageJson from './package.json';
import { withAndroidBackupDisabled } from './plugins/with-android-backup-disabled';
import { withMlKitRemoved } from './plugins/with-ml-kit-removed';
import { withOptionalCamera } from './plugins/with-optional-camera';
import { withShareExtensionName } from './plugins/with-share-extension-name';
import { withShareReplayGuard } from './plugins/with-share-replay-guard';
import { withUrlCacheDisabled } from './plugins/with-url-cache-disabled';

const APPLICATION_ID = 'app.keepspoon';
const MAX_SHARED_IMAGE_COUNT = 100;

// Apple's reason codes for the APIs that React Native and the Expo modules call.
const ACCESSED_API_REASONS = {
  NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1', '3B52.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1', '1C8F.1'],
};

const config: ExpoConfig = {
  name: 'Keepspoon',
  slug: 'keepspoon',
  version: packageJson.version,
  scheme: 'keepspoon',
  platforms: ['ios', 'android'],
  // iPad keeps all four orientations.
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: '#1A6B46',
  updates: { enabled: false },
  experiments: { reactCompiler: true },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    infoPlist: {
      // Web import accepts http URLs. iOS ignores this key if NSAllowsLocalNetworking is present.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: true },
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([apiType, reasons]) => ({
        NSPrivacyAccessedAPIType: apiType,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      // A themed icon uses only the alpha channel, so the one-color foreground serves as both.
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#1A6B46',
    },
    // The project template and the libraries declare these, but no feature of the app needs them.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    ['expo-build-properties', { android: { usesCleartextTraffic: true } }],
    [
      'expo-camera',
      {
        cameraPermission:
          'Keepspoon uses the camera to photograph your recipes and dishes. The photos stay on this device.',
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission:
          'Keepspoon adds only the photos you choose to your recipes. They stay on this device.',
        microphonePermission: false,
      },
    ],
    [
      'expo-sharing',
      {
        ios: {
          enabled: true,
          appGroupId: `group.${APPLICATION_ID}`,
          extensionBundleIdentifier: `${APPLICATION_ID}.share`,
          activationRule: {
            supportsText: true,
            supportsWebUrlWithMaxCount: 1,
            supportsImageWithMaxCount: MAX_SHARED_IMAGE_COUNT,
          },
        },
        android: {
          enabled: true,
          singleShareMimeTypes: ['text/plain', 'image/*'],
          multipleShareMimeTypes: ['image/*'],
        },
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 160,
        backgroundColor: '#EFF3EC',
        dark: { image: './assets/splash-dark.png', backgroundColor: '#0E1712' },
      },
    ],
  ],
};

// Applied as functions, because a path in `plugins` would not resolve from a config that extends this one.
const localPlugins = [
  withAndroidBackupDisabled,
  withMlKitRemoved,
  withOptionalCamera,
  withShareExtensionName,
  withShareReplayGuard,
  withUrlCacheDisabled,
];

export default localPlugins.reduce((result, applyPlugin) => applyPlugin(result), config);
