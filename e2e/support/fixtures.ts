import { test as baseTest, type BrowserContextOptions, expect, type Page } from '@playwright/test';

import { type Area, claimArea, type Coordinate } from './area';
import { createBuilders, type TestUser } from './builders';
import { createPhone } from './phone';

interface OpenAppOptions {
  role?: 'traveller' | 'host';
  /** Defaults to the centre of the test's area. Null denies the location permission. */
  location?: Coordinate | null;
  contextOptions?: BrowserContextOptions;
  /** Runs before the app loads, as `holdApi` and `failApi` must for a first request. */
  beforeLoad?: (page: Page) => Promise<unknown>;
}

interface Fixtures {
  area: Area;
  /** Creates records through the API, in the test's area. */
  build: ReturnType<typeof createBuilders>;
  /** Opens `path` on a new phone, signed in as `user` or, with null, signed out. */
  openApp: (user: TestUser | null, path?: string, options?: OpenAppOptions) => Promise<Page>;
}

export const test = baseTest.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  area: async ({}, use, { parallelIndex }) => use(await claimArea(parallelIndex)),

  build: ({ area }, use) => use(createBuilders(area)),

  async openApp({ browser, area }, use) {
    const pages: Page[] = [];
    const consoleErrors: string[] = [];

    await use(async (user, path = '/', { beforeLoad, location = area, ...options } = {}) => {
      const page = await createPhone(browser, {
        ...options,
        token: user?.token,
        location,
        onConsoleError: (text) => consoleErrors.push(text),
      });
      pages.push(page);
      await beforeLoad?.(page);
      await page.goto(path);
      return page;
    });

    for (const page of pages) {
      await page.unrouteAll({ behavior: 'ignoreErrors' });
      await page.context().close();
    }
    expect(consoleErrors, 'console errors and warnings').toEqual([]);
  },
});
