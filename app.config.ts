import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Keepspoon',
  slug: 'keepspoon',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  experiments: { reactCompiler: true },
};

export default config;
