const { withAndroidManifest } = require('expo/config-plugins');

const CAMERA_FEATURES = ['android.hardware.camera', 'android.hardware.camera.autofocus'];

/**
 * The CAMERA permission implies that these features are required, which would hide the app in
 * Google Play on tablets without a rear autofocus camera.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
function withOptionalCamera(config) {
  return withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    manifest['uses-feature'] = [
      ...(manifest['uses-feature'] ?? []).filter(
        (entry) => !CAMERA_FEATURES.includes(entry.$['android:name']),
      ),
      ...CAMERA_FEATURES.map((name) => ({ $: { 'android:name': name, 'android:required': 'false' } })),
    ];
    return modConfig;
  });
}

module.exports = { withOptionalCamera };
