import type { Browser, BrowserContextOptions, ConsoleMessage, Page } from '@playwright/test';

import type { Coordinate } from './area';
import { PREVIEW_URL, RUNNING_PREVIEW_URL, TEST_API_URL } from './settings';
import {
  API_URL_STORAGE_KEY,
  ROLE_STORAGE_KEY,
  TOKEN_STORAGE_KEY,
} from '../../dev/preview/storage-keys';

const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

const IGNORED_LOG_PATTERNS = [
  // Chromium itself logs each failed request, including those that the app handles.
  /^(Failed to load resource|WebSocket connection to)/,
  // The tests turn reduced motion on.
  /^\[Reanimated\] Reduced motion setting is enabled/,
];

export interface PhoneOptions {
  token?: string;
  role?: 'traveller' | 'host';
  /** The device's position, or null when location is denied. */
  location: Coordinate | null;
  contextOptions?: BrowserContextOptions;
  onConsoleError: (text: string) => void;
}

function isErrorOrWarning(message: ConsoleMessage): boolean {
  const isIgnored = IGNORED_LOG_PATTERNS.some((pattern) => pattern.test(message.text()));
  return ['error', 'warning'].includes(message.type()) && !isIgnored;
}

/** Returns a blank page in a new browser context that stands for one phone. */
export async function createPhone(browser: Browser, options: PhoneOptions): Promise<Page> {
  const { token, role = 'traveller', location, contextOptions, onConsoleError } = options;
  const localStorage = [
    { name: API_URL_STORAGE_KEY, value: TEST_API_URL },
    { name: ROLE_STORAGE_KEY, value: JSON.stringify({ state: { role }, version: 0 }) },
    ...(token ? [{ name: TOKEN_STORAGE_KEY, value: token }] : []),
  ];
  const context = await browser.newContext({
    storageState: { cookies: [], origins: [{ origin: PREVIEW_URL, localStorage }] },
    geolocation: location ? { latitude: location.lat, longitude: location.lng } : undefined,
    permissions: location ? ['geolocation'] : [],
    reducedMotion: 'reduce',
    ...contextOptions,
  });

  if (RUNNING_PREVIEW_URL) {
    // Metro's sockets would reload the page whenever a source file is saved.
    await context.routeWebSocket(
      ({ host }) => host === new URL(PREVIEW_URL).host,
      () => {},
    );
  }

  const page = await context.newPage();
  page.on('pageerror', (error) => onConsoleError(error.stack ?? error.message));
  page.on('console', (message) => {
    if (isErrorOrWarning(message)) onConsoleError(message.text());
  });

  const devtools = await context.newCDPSession(page);
  await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
  return page;
}
