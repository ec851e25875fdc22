import type { Page } from '@playwright/test';

import { expect, test } from './support';
import type { createBuilders } from './support/builders';

async function openReceivedReviews(profilePage: Page) {
  await profilePage.getByRole('button', { name: /^Reviews/ }).click();
  await expect(profilePage.getByRole('heading', { name: 'Your reviews' })).toBeVisible();
}

/** Returns a host whose guest gave two stars, and who wrote no review. */
async function createReviewedHost(
  build: ReturnType<typeof createBuilders>,
  daysSinceCheckOut: number,
) {
  const host = await build.createUser({ display_name: 'Inês' });
  const place = await build.createPlace(host);
  await build.createPastStay(await build.createUser(), place, {
    daysSinceCheckOut,
    travellerStars: 2,
  });
  return host;
}

test('acceptance 9: a lone review is hidden on day 13', async ({ build, openApp }) => {
  const page = await openApp(await createReviewedHost(build, 13), '/profile', { role: 'host' });

  await openReceivedReviews(page);

  await expect(page.getByRole('heading', { name: 'No reviews yet' })).toBeVisible();
});

test('acceptance 9: a lone review is published on day 14', async ({ build, openApp }) => {
  const page = await openApp(await createReviewedHost(build, 14), '/profile', { role: 'host' });

  await openReceivedReviews(page);

  await expect(page.getByRole('img', { name: 'Rated 2 out of 5' })).toBeVisible();
});

test('acceptance 10: the second review publishes both at once', async ({ build, openApp }) => {
  const host = await build.createUser({ display_name: 'Inês' });
  const traveller = await build.createUser();
  const place = await build.createPlace(host);
  await build.createPastStay(traveller, place, { daysSinceCheckOut: 2, hostStars: 4 });
  const page = await openApp(traveller, '/trips');

  await page.getByRole('button', { name: /How was Alfama Terrace/ }).click();
  await expect(page.getByText(/^Published when both sides review or on \d/)).toBeVisible();
  await page.getByRole('radio', { name: '5 stars' }).click();
  await page.getByLabel('Your review (optional)').fill('A lovely terrace.');
  await page.getByRole('button', { name: 'Send review' }).click();
  await expect(page.getByText('Both reviews are now published')).toBeVisible();

  const travellerPage = await openApp(traveller, '/profile');
  await openReceivedReviews(travellerPage);
  await expect(travellerPage.getByRole('img', { name: 'Rated 4 out of 5' })).toBeVisible();
  const hostPage = await openApp(host, '/profile', { role: 'host' });
  await openReceivedReviews(hostPage);
  await expect(hostPage.getByText('A lovely terrace.')).toBeVisible();
});
