import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Kerbcheck',
  slug: 'kerbcheck',
  version: '1.0.0',
  userInterfaceStyle: 'automatic',
};

export default config;
