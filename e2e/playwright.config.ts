import path from 'node:path';

import { defineConfig } from '@playwright/test';

import {
  PREVIEW_URL,
  RUNNING_PREVIEW_URL,
  SERVER_ENVIRONMENT,
  TEST_API_PORT,
  TEST_API_URL,
  TEST_DATABASE_NAME,
  TEST_PREVIEW_PORT,
} from './support/settings';
import {
  findChromium,
  getApiServerCommand,
  MANAGE_SCRIPT,
  PYTHON,
  ROOT_DIRECTORY,
} from '../dev/scripts/environment';

const apiServer = {
  name: 'api',
  command: [
    `"${PYTHON}" "${MANAGE_SCRIPT}" prepare_database --reset`,
    `${getApiServerCommand('127.0.0.1', TEST_API_PORT)} --log-level warning`,
  ].join(' && '),
  url: `${TEST_API_URL}/health`,
  cwd: ROOT_DIRECTORY,
  env: SERVER_ENVIRONMENT,
  timeout: 180_000,
};

const previewServer = {
  name: 'preview',
  command: `npx serve dev/preview/dist --single --no-clipboard --no-request-logging --listen tcp://127.0.0.1:${TEST_PREVIEW_PORT}`,
  url: PREVIEW_URL,
  cwd: ROOT_DIRECTORY,
  env: { NO_UPDATE_CHECK: '1' },
};

export default defineConfig({
  outputDir: path.join(ROOT_DIRECTORY, 'test-results', TEST_DATABASE_NAME),
  fullyParallel: true,
  forbidOnly: true,
  workers: RUNNING_PREVIEW_URL ? 1 : 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Lisbon',
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testMatch: 'screenshots/*.capture.ts',
      timeout: 600_000,
      use: { deviceScaleFactor: 2 },
    },
  ],
  webServer: RUNNING_PREVIEW_URL ? [apiServer] : [apiServer, previewServer],
});
