import { expect, expectOk, test } from './support';
import { createGuestHouse } from './support/guest-house';

test('acceptance 4: a matched host sees the request with its budget', async ({
  build,
  openApp,
}) => {
  const { host } = await build.createPendingStay();

  const page = await openApp(host, '/inbox', { role: 'host' });

  const card = page.getByRole('button', { name: /Maya/ });
  await expect(card.getByText('€85', { exact: true })).toBeVisible();
  await expect(card).toContainText('€255 total');
  await expect(card).toContainText('Alfama Terrace');
});

test('acceptance 5: a counter must differ from the budget, and is the only answer', async ({
  build,
  openApp,
}) => {
  const { host, traveller, request } = await build.createPendingStay();
  const page = await openApp(host, '/inbox', { role: 'host' });
  await page.getByRole('button', { name: /Maya/ }).click();
  await page.getByRole('radio', { name: /^Counter/ }).click();

  await page.getByLabel('Your price per night').fill('85');
  await page.getByRole('button', { name: 'Send counter of €85' }).click();
  await expect(page.getByText(/That’s the traveller’s price/)).toBeVisible();

  await page.getByLabel('Your price per night').fill('78');
  await page.getByRole('button', { name: 'Send counter of €78' }).click();
  await page.getByRole('button', { name: 'Send answer' }).click();
  await expect(page.getByText('You countered with €78')).toBeVisible();
  await expect(page.getByRole('radio')).toHaveCount(0);

  const travellerPage = await openApp(traveller, `/requests/${request.id}`);
  await expect(travellerPage.getByText('Countered · €7 less')).toBeVisible();
});

test('a host with six rooms answers them together', async ({ build, openApp }) => {
  const host = await createGuestHouse(build);
  const traveller = await build.createUser();
  const request = await build.createRequest(traveller);
  const page = await openApp(host, '/inbox', { role: 'host' });

  await page.getByRole('button', { name: /6 of your places/ }).click();
  await page.getByRole('checkbox', { name: 'Accept all' }).click();
  await page.getByRole('checkbox', { name: 'Counter for Room 1' }).click();
  await page.getByLabel('Price per night for Room 1').fill('110');
  await page.getByRole('checkbox', { name: 'Pass for Room 2' }).click();
  await page.getByRole('button', { name: 'Review 6 answers' }).click();
  await expect(page.getByText('Room 3, Room 4, Room 5, Room 6')).toBeVisible();
  await expect(page.getByText('€255 for 3 nights')).toBeVisible();
  await expect(page.getByText('€330 for 3 nights')).toBeVisible();
  await page.getByRole('button', { name: 'Send answers' }).click();

  await expect(page.getByText('6 answers sent')).toBeVisible();
  const { results: offers } = await expectOk(
    traveller.api.GET('/requests/{id}/responses', {
      params: { path: { id: request.id }, query: { group: 'offers', sort: 'price' } },
    }),
  );
  expect(offers.map((offer) => offer.nightly_minor)).toEqual([8500, 8500, 8500, 8500, 11000]);
});

test('a host passes several requests at once', async ({ build, openApp }) => {
  const { host } = await build.createPendingStay();
  await build.createRequest(await build.createUser({ display_name: 'Tomás' }));
  await build.createRequest(await build.createUser({ display_name: 'Anika' }));
  const page = await openApp(host, '/inbox', { role: 'host' });

  await page.getByRole('button', { name: 'Select' }).click();
  await page.getByRole('checkbox', { name: /Anika/ }).click();
  await page.getByRole('checkbox', { name: /Tomás/ }).click();
  await page.getByRole('button', { name: 'Pass 2 requests' }).click();
  await page.getByRole('button', { name: 'Yes, pass' }).click();

  await expect(page.getByText('1 waiting for you')).toBeVisible();
  await expect(page.getByRole('button', { name: /€255 total/ })).toHaveText([/Maya/]);
  await page.getByRole('radio', { name: 'Answered' }).click();
  await expect(page.getByText('Passed', { exact: true })).toHaveCount(2);
});

test('a host can ask a question before answering', async ({ build, openApp }) => {
  const { host, request, responseId } = await build.createPendingStay();
  const page = await openApp(host, `/respond/${request.id}`, { role: 'host' });

  await page.getByRole('button', { name: 'Chat with Maya' }).click();

  await expect(page).toHaveURL(new RegExp(`/threads/${responseId}`));
});
