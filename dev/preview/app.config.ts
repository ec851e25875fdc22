import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Staycall preview',
  slug: 'staycall-preview',
  scheme: 'staycall',
  version: '1.0.0',
  platforms: ['web'],
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  experiments: { reactCompiler: true },
  extra: { apiPort: process.env.API_PORT ?? '8000' },
};

export default config;
