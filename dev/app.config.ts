import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import productionConfig from '../app.config';

const { slug, scheme, version, userInterfaceStyle, extra } = productionConfig;

// This project only serves JavaScript. The native app is built from the production config.
const config: ExpoConfig = {
  name: 'Akıllı Kiler (dev)',
  slug,
  scheme,
  version,
  userInterfaceStyle,
  extra,
  platforms: ['ios', 'android', 'web'],
  ios: { bundleIdentifier: productionConfig.ios?.bundleIdentifier },
  android: { package: productionConfig.android?.package },
  web: { bundler: 'metro', output: 'single', lang: 'tr' },
};

export default config;
