import { capture, expect, expectOk, failApi, holdApi, setOffline, test } from '../support';
import { captureLoadingAndError } from '../support/capture';
import {
  createLongThread,
  createSocketSwitch,
  getBubbles,
  getMessageInput,
  getSendButton,
  sendMessage,
} from '../support/chat';
import { doubleTextSize } from '../support/text-size';

const LONG_PLACE_NAME = 'Miradouro de Santa Luzia Rooms with a Terrace over the Tagus';

test('conversation about an offer', async ({ build, openApp }) => {
  const { traveller, host, request } = await build.createPendingStay();
  const responseId = await build.createOffer(host, request, { counterMinor: 7800 });
  const socket = createSocketSwitch();
  const page = await openApp(traveller, `/threads/${responseId}`, { beforeLoad: socket.attach });
  await expect(page.getByText('Say hello to Inês')).toBeVisible();
  await capture(page, 'thread-empty');

  await build.createMessage(traveller, responseId, 'Is there a lift? We have two big suitcases.');
  await build.createMessage(host, responseId, 'No lift, but I’ll help carry them up.');
  await build.createMessage(traveller, responseId, 'Thank you! You can call me on 912 345 678');
  await build.createMessage(host, responseId, 'See you soon, I hope.');
  await expect(getBubbles(page)).toHaveCount(4);
  await capture(page, 'thread');

  await page.getByRole('button', { name: /See you soon/ }).click({ delay: 800 });
  await expect(page.getByText('Copy text')).toBeVisible();
  await capture(page, 'thread-message-options');
  await page.getByRole('button', { name: 'Close' }).click();

  await getMessageInput(page).fill('We will arrive in the evening. '.repeat(62));
  await capture(page, 'thread-counter');

  await getMessageInput(page).fill('Can we leave our bags early?');
  await socket.disconnect();
  await expect(page.getByText(/^Connecting/)).toBeVisible();
  await capture(page, 'thread-connecting');

  await setOffline(page, true);
  await expect(page.getByText(/^You’re offline/)).toBeVisible();
  await capture(page, 'thread-offline');
});

test('failed message', async ({ build, openApp }) => {
  const { traveller, host, responseId } = await build.createBookedStay();
  await build.createMessage(host, responseId, 'Welcome! Ring 912 345 678 when you land.');
  const page = await openApp(traveller, `/threads/${responseId}`);
  await expect(getBubbles(page)).toHaveCount(1);
  await failApi(page, /\/messages$/);
  await sendMessage(page, 'Will do, thank you.');
  await expect(page.getByText('Not sent')).toBeVisible();
  await capture(page, 'thread-booked-failed');
});

test('question from a host', async ({ build, openApp }) => {
  const { traveller, host, request, responseId } = await build.createPendingStay();
  await build.createMessage(host, responseId, 'Hello Maya!');
  await build.createMessage(host, responseId, 'Would a sofa bed suit you?');
  const hostPage = await openApp(host, `/threads/${responseId}`, { role: 'host' });
  await expect(getBubbles(hostPage)).toHaveCount(2);
  await capture(hostPage, 'thread-host');

  const page = await openApp(traveller, `/threads/${responseId}`);
  await expect(getBubbles(page)).toHaveCount(2);
  await capture(page, 'thread-no-offer');

  await expectOk(
    traveller.api.POST('/requests/{id}/cancel', { params: { path: { id: request.id } } }),
  );
  await expect(getSendButton(page)).toBeHidden();
  await capture(page, 'thread-closed');
});

test('history', async ({ build, openApp }) => {
  const traveller = await build.createUser();
  const host = await build.createUser();
  await build.createPlace(host, { name: LONG_PLACE_NAME });
  const request = await build.createRequest(traveller, { currency: 'IDR', budget_minor: 1.25e9 });
  const responseId = await build.createOffer(host, request);
  await build.createMessage(host, responseId, 'Hello');
  await createLongThread(responseId, 200);
  const page = await openApp(traveller, `/threads/${responseId}`);
  await expect(page.getByText('Message 200')).toBeInViewport();
  await failApi(page, /\/messages$/);
  await page.mouse.move(195, 400);
  await page.mouse.wheel(0, -100_000);
  await expect(page.getByText('Earlier messages didn’t load.')).toBeVisible();
  await capture(page, 'thread-history-error');
});

test('thread list', async ({ build, openApp }) => {
  const traveller = await build.createUser({ display_name: 'Maya' });
  const host = await build.createUser({ display_name: 'Inês' });
  const loft = await build.createPlace(host, { name: 'Ribeira Loft' });
  const rooms = await build.createPlace(host, { name: LONG_PLACE_NAME });
  const request = await build.createRequest(traveller);
  const loftOfferId = await build.createOffer(host, request, { place: loft });
  const roomsOfferId = await build.createOffer(host, request, { place: rooms, counterMinor: 7800 });
  const page = await openApp(traveller, '/messages');
  await expect(page.getByText('No messages yet')).toBeVisible();
  await capture(page, 'messages-empty');

  await build.createMessage(traveller, loftOfferId, 'Is there a lift? We have two big suitcases.');
  await build.createMessage(host, roomsOfferId, 'Hello Maya!');
  await build.createMessage(host, roomsOfferId, 'Breakfast is included.');
  await expect(page.getByText('Breakfast is included.')).toBeVisible();
  await capture(page, 'messages');

  const hostPage = await openApp(host, '/messages', { role: 'host' });
  await expect(hostPage.getByText('You: Breakfast is included.')).toBeVisible();
  await capture(hostPage, 'messages-host');
});

for (const screenName of ['thread', 'messages']) {
  const apiPath = screenName === 'thread' ? /\/thread$/ : '/threads';

  test(`${screenName} while loading and after an error`, async ({ build, openApp }) => {
    const { traveller, responseId } = await build.createOfferedStay();
    const path = screenName === 'thread' ? `/threads/${responseId}` : '/messages';
    const page = await openApp(traveller, path, { beforeLoad: (phone) => holdApi(phone, apiPath) });
    await captureLoadingAndError(page, screenName, apiPath);
  });
}

test('200% text', async ({ build, openApp }) => {
  const { traveller, host, responseId } = await build.createOfferedStay();
  await build.createMessage(host, responseId, 'Breakfast is included.');
  const page = await openApp(traveller, '/messages');
  await expect(page.getByText('Breakfast is included.')).toBeVisible();
  await doubleTextSize(page);
  await capture(page, 'large-text-messages');
  await page.getByText('Breakfast is included.').click();
  await expect(getBubbles(page)).toHaveCount(1);
  await capture(page, 'large-text-thread');
});
