import { getConfig, type ExpoConfig } from 'expo/config';
import path from 'node:path';

const releaseConfig = getConfig(path.resolve(__dirname, '..'), { skipPlugins: true }).exp;

// The dev server needs no native settings: a development build takes them from the release config.
const { name, slug, version, scheme, orientation, userInterfaceStyle, experiments } = releaseConfig;

const config: ExpoConfig = {
  name,
  slug,
  version,
  scheme,
  orientation,
  userInterfaceStyle,
  experiments,
  platforms: ['ios', 'android', 'web'],
  ios: { bundleIdentifier: releaseConfig.ios?.bundleIdentifier, supportsTablet: true },
  android: { package: releaseConfig.android?.package },
};

export default config;
