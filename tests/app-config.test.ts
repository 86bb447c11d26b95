import { execFileSync } from 'node:child_process';
import path from 'node:path';

import type { ExpoConfig } from 'expo/config';
import type { AndroidConfig, InfoPlist } from 'expo/config-plugins';

import packageJson from '../package.json';

interface IntrospectedConfig extends ExpoConfig {
  _internal: {
    modResults: {
      android: {
        manifest: AndroidConfig.Manifest.AndroidManifest;
        gradleProperties: AndroidConfig.Properties.PropertiesItem[];
      };
      ios: { infoPlist: InfoPlist; entitlements: object; expoPlist: object };
    };
  };
}

interface AutolinkingResult {
  modules: { packageName: string }[];
  configuration?: { buildFromSource?: string[] };
}

const PROJECT_ROOT = path.resolve(__dirname, '..');

function runExpoScript<Output>(scriptName: 'cli' | 'autolinking', args: string[]): Output {
  const scriptPath = path.join(PROJECT_ROOT, 'node_modules/expo/bin', scriptName);
  const stdout = execFileSync(process.execPath, [scriptPath, ...args, '--json'], {
    cwd: PROJECT_ROOT,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
  return JSON.parse(stdout);
}

function resolveAutolinking(platform: 'android' | 'apple'): AutolinkingResult {
  return runExpoScript('autolinking', ['resolve', '--platform', platform]);
}

const config = runExpoScript<IntrospectedConfig>('cli', ['config', '--type', 'introspect']);
const { android, ios } = config._internal.modResults;

it('identifies the app on iOS and Android with the version of package.json', () => {
  expect(config).toMatchObject({
    name: 'Keepspoon',
    version: packageJson.version,
    platforms: ['ios', 'android'],
    ios: { bundleIdentifier: 'app.keepspoon' },
    android: { package: 'app.keepspoon' },
  });
});

describe('the Android project', () => {
  const { manifest } = android.manifest;
  const application = manifest.application?.[0];
  const intentFilters = application?.activity?.[0]?.['intent-filter'] ?? [];

  function getPermissionNames(mergeRule: 'remove' | undefined): string[] {
    return (manifest['uses-permission'] ?? [])
      .filter((entry) => entry.$['tools:node'] === mergeRule)
      .map((entry) => entry.$['android:name'].replace('android.permission.', ''))
      .sort();
  }

  function getIntentData(action: string): object[] {
    return intentFilters
      .filter((filter) => filter.action?.[0]?.$['android:name'] === `android.intent.action.${action}`)
      .flatMap((filter) => filter.data ?? [])
      .map((entry) => entry.$);
  }

  it('requests only the camera, the network and vibration', () => {
    expect(getPermissionNames(undefined)).toEqual(['CAMERA', 'INTERNET', 'VIBRATE']);
  });

  it('removes the unused permissions that libraries would merge in', () => {
    expect(getPermissionNames('remove')).toEqual([
      'ACCESS_WIFI_STATE',
      'READ_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('does not require a camera', () => {
    expect(manifest['uses-feature']).toContainEqual({
      $: { 'android:name': 'android.hardware.camera', 'android:required': 'false' },
    });
  });

  it('opts out of cloud backup and device transfer', () => {
    expect(application?.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  it('allows http in release builds', () => {
    expect(application?.$['android:usesCleartextTraffic']).toBe('true');
  });

  it.each(['barcode', 'document'])('disables the ML Kit %s scanner', (scannerName) => {
    const key = `expo.camera.${scannerName}-scanner-enabled`;

    expect(android.gradleProperties).toContainEqual({ type: 'property', key, value: 'false' });
  });

  it('builds expo-camera from source, so that the scanner properties take effect', () => {
    expect(resolveAutolinking('android').configuration?.buildFromSource).toContain('expo-camera');
  });

  it('downloads no ML Kit model at install', () => {
    expect(application?.['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.mlkit.vision.DEPENDENCIES', 'tools:node': 'remove' },
    });
  });

  it('disables over-the-air updates', () => {
    expect(application?.['meta-data']).toContainEqual({
      $: { 'android:name': 'expo.modules.updates.ENABLED', 'android:value': 'false' },
    });
  });

  it.each([
    ['SEND', ['text/plain', 'image/*']],
    ['SEND_MULTIPLE', ['image/*']],
  ])('receives %s intents of the types %j', (action, mimeTypes) => {
    expect(getIntentData(action)).toEqual(mimeTypes.map((mimeType) => ({ 'android:mimeType': mimeType })));
  });

  it('registers the URL scheme that signals a share', () => {
    expect(getIntentData('VIEW')).toContainEqual({ 'android:scheme': 'keepspoon' });
  });
});

describe('the iOS project', () => {
  const { infoPlist } = ios;

  it('describes its use of the camera and photos, and of nothing else in a release build', () => {
    const descriptions = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

    expect(Object.fromEntries(descriptions)).toEqual({
      NSCameraUsageDescription: expect.stringContaining('stay on this device'),
      NSPhotoLibraryUsageDescription: expect.stringContaining('stay on this device'),
      // A build phase of expo-dev-client deletes this key from release builds if it contains this text.
      NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
    });
  });

  it('allows http, without any key that overrides NSAllowsArbitraryLoads', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: true });
  });

  it('declares no tracking and no collected data', () => {
    expect(config.ios?.privacyManifests).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    });
  });

  it("has the share extension's app group as its only entitlement", () => {
    expect(ios.entitlements).toEqual({ 'com.apple.security.application-groups': ['group.app.keepspoon'] });
    expect(infoPlist.ExpoShareIntoAppGroupId).toBe('group.app.keepspoon');
  });

  it('registers the URL scheme that the share extension opens', () => {
    expect(infoPlist.CFBundleURLTypes).toContainEqual({ CFBundleURLSchemes: ['keepspoon', 'app.keepspoon'] });
  });

  it('follows the light or dark appearance of the system', () => {
    expect(infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });

  it('disables over-the-air updates', () => {
    expect(ios.expoPlist).toMatchObject({ EXUpdatesEnabled: false });
  });

  it('links the module that excludes data from iCloud backups', () => {
    const packageNames = resolveAutolinking('apple').modules.map(({ packageName }) => packageName);

    expect(packageNames).toContain('cloud-backup-exclusion');
  });
});
