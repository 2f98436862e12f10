import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Music Social',
  slug: 'music-social',
  scheme: 'musicsocial',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  experiments: { baseUrl: '/app', reactCompiler: true },
  extra: { serverUrl: process.env.PUBLIC_URL ?? 'http://localhost:4000' },
};

export default config;
