import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Youth Sports Tryout',
  slug: 'youth-sports-tryout',
  web: { output: 'single' },
  experiments: { reactCompiler: true },
};

export default config;
