const { AndroidConfig, withAndroidManifest, withGradleProperties } = require('expo/config-plugins');

// expo-camera declares this entry, which makes Google Play download a scanner model at install.
const MODEL_DOWNLOAD_KEY = 'com.google.mlkit.vision.DEPENDENCIES';

/**
 * Keeps Google's ML Kit, which is reported to send telemetry, out of the Android build. It works
 * together with expo-camera's `barcodeScannerEnabled: false` and with `buildFromSource` in
 * package.json, without which Gradle links a prebuilt expo-camera that ignores both properties.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
function withMlKitRemoved(config) {
  const configWithoutScanner = withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'expo.camera.document-scanner-enabled',
      'false',
    );
    return modConfig;
  });
  return withAndroidManifest(configWithoutScanner, (modConfig) => {
    AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application['meta-data'] = [
      ...(application['meta-data'] ?? []).filter((entry) => entry.$['android:name'] !== MODEL_DOWNLOAD_KEY),
      { $: { 'android:name': MODEL_DOWNLOAD_KEY, 'tools:node': 'remove' } },
    ];
    return modConfig;
  });
}

module.exports = { withMlKitRemoved };
