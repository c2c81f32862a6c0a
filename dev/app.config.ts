import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import productionConfig from '../app.config';

// The dev entry runs in Expo Go and in a browser, so it takes none of the native build settings.
const { name, slug, scheme, version, orientation, userInterfaceStyle } = productionConfig;

const config: ExpoConfig = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single' },
};

export default config;
