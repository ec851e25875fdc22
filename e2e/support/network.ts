import type { Page, Route } from '@playwright/test';

import { PREVIEW_URL, TEST_API_URL } from './settings';

type Restore = () => Promise<void>;

async function interceptApi(
  page: Page,
  apiPath: string | RegExp,
  handleRoute: (route: Route) => Promise<void> | void,
): Promise<Restore> {
  const matchesUrl = ({ origin, pathname }: URL) =>
    origin === TEST_API_URL &&
    (typeof apiPath === 'string' ? pathname === apiPath : apiPath.test(pathname));
  await page.route(matchesUrl, handleRoute);
  return () => page.unroute(matchesUrl, handleRoute);
}

/** Leaves calls to `apiPath` unanswered. The returned function lets them through. */
export async function holdApi(page: Page, apiPath: string | RegExp): Promise<Restore> {
  const heldRoutes: Route[] = [];
  let isHolding = true;
  await interceptApi(page, apiPath, async (route) => {
    if (isHolding) heldRoutes.push(route);
    else await route.fallback();
  });
  return async () => {
    isHolding = false;
    // A request that the page has since aborted can no longer be continued.
    await Promise.allSettled(heldRoutes.map((route) => route.continue()));
  };
}

/** Answers calls to `apiPath` with an error, until the returned function is called. */
export function failApi(page: Page, apiPath: string | RegExp, status = 500): Promise<Restore> {
  return interceptApi(page, apiPath, (route) =>
    route.fulfill({
      status,
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: { errors: [{ code: 'error', detail: 'A server error occurred.', attr: null }] },
    }),
  );
}

/** Switches airplane mode. The page can still be reloaded, as an installed app can be restarted. */
export async function setOffline(page: Page, isOffline: boolean): Promise<void> {
  const previewPattern = `${PREVIEW_URL}/**`;
  if (isOffline) {
    await page.route(previewPattern, async (route) =>
      route.fulfill({ response: await route.fetch() }),
    );
  } else {
    await page.unroute(previewPattern);
  }
  await page.context().setOffline(isOffline);
}
