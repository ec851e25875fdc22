import { expect, expectOk, test } from './support';
import { getField, getSheetButton } from './support/account';
import { getButton, getVisibleText } from './support/new-request';

test('a traveller reports a place', async ({ build, openApp }) => {
  const { traveller, responseId } = await build.createOfferedStay();
  const page = await openApp(traveller, `/offers/${responseId}`);

  await getButton(page, 'Report or block').click();
  await getButton(page, /^Report this place/).click();
  await page.getByRole('radio', { name: 'False or misleading' }).click();
  await getField(page, 'Anything we should know? (optional)').fill('The photos are of a hotel.');
  await getSheetButton(page, 'Send report').click();

  await expect(getVisibleText(page, 'Thank you. Our team will look into it.')).toBeVisible();
});

test('blocking a host from the thread withdraws the offer', async ({ build, openApp }) => {
  const { traveller, host, responseId } = await build.createOfferedStay();
  await build.createMessage(host, responseId, 'Pay me a deposit first.');
  const page = await openApp(traveller, `/threads/${responseId}`);
  await expect(getButton(page, 'Book')).toBeVisible();

  await getButton(page, 'Report or block').click();
  await getButton(page, /^Block Inês/).click();
  await getSheetButton(page, 'Block').click();

  await expect(getVisibleText(page, 'Inês is blocked.')).toBeVisible();
  await expect(getButton(page, 'Book')).toBeHidden();
  await expect(getField(page, 'Write a message')).toBeHidden();
});

test('an unblocked host gets the next request', async ({ build, openApp }) => {
  const { traveller, host } = await build.createOfferedStay();
  await expectOk(traveller.api.PUT('/blocked-users/{id}', { params: { path: { id: host.id } } }));
  const page = await openApp(traveller, '/profile');

  await getButton(page, 'Blocked people').click();
  await getButton(page, 'Unblock Inês').click();

  await expect(page.getByText('You haven’t blocked anyone')).toBeVisible();
  const request = await build.createRequest(traveller);
  const inbox = await expectOk(host.api.GET('/inbox'));
  expect(inbox.results.map((item) => item.request_id)).toEqual([request.id]);
});
