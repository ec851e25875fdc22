// Exports the iOS and Android release bundles, and fails when one is too large or holds dev code.

import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from './environment';

const MAX_BUNDLE_BYTES = 7_000_000;
const MOBILE_DIRECTORY = path.join(ROOT_DIRECTORY, 'mobile');
const PLATFORMS = ['ios', 'android'];
const DEV_SOURCE_PATTERN = /^\/(dev|e2e|mobile\/src\/testing)\//;

function exportBundles(): void {
  execFileSync('npx', ['expo', 'export', '--source-maps'], {
    cwd: MOBILE_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      API_URL: 'https://api.staycall.example',
      APP_VARIANT: 'release',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      GOOGLE_MAPS_ANDROID_API_KEY: 'unused',
      GOOGLE_MAPS_IOS_API_KEY: 'unused',
    },
  });
}

function findBundle(platform: string): string {
  const directory = path.join(MOBILE_DIRECTORY, 'dist/_expo/static/js', platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  if (!fileName) throw new Error(`${directory} holds no Hermes bundle.`);
  return path.join(directory, fileName);
}

function checkBundle(platform: string): void {
  const bundlePath = findBundle(platform);
  const { size } = statSync(bundlePath);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB, ${sources.length} modules`);

  if (size > MAX_BUNDLE_BYTES) {
    throw new Error(`The ${platform} bundle has ${size} bytes. The limit is ${MAX_BUNDLE_BYTES}.`);
  }
  if (!sources.includes('/mobile/index.tsx')) {
    throw new Error('The source map paths no longer start at the repository root.');
  }
  const devSources = sources.filter((source) => DEV_SOURCE_PATTERN.test(source));
  if (devSources.length > 0) {
    throw new Error(`The ${platform} bundle holds development code: ${devSources.join(', ')}`);
  }
}

exportBundles();
PLATFORMS.forEach(checkBundle);
