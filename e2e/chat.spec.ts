import type { Page } from '@playwright/test';

import { expect, expectOk, failApi, setOffline, test } from './support';
import {
  createLongThread,
  createSocketSwitch,
  getBubbles,
  getMessageInput,
  getSendButton,
  sendMessage,
} from './support/chat';

/** The list recycles its rows, so their order on screen is not their order in the DOM. */
function listBubbleTexts(page: Page): Promise<(string | null)[]> {
  return getBubbles(page).evaluateAll((bubbles) =>
    bubbles
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map((bubble) => bubble.textContent),
  );
}

async function scrollToOldestLoaded(page: Page): Promise<void> {
  await page.mouse.move(195, 400);
  await page.mouse.wheel(0, -100_000);
}

/** Scrolls to the top in the first frame in which a touch would reach the message list. */
async function scrollUpOnceShown(page: Page): Promise<void> {
  await page.waitForFunction(() => {
    const list = document.elementFromPoint(195, 400)?.closest('[data-testid="message-list"]');
    if (!list?.scrollTop) return false;
    list.scrollTop = 0;
    return true;
  });
}

test('acceptance check 12: a phone number is masked before booking', async ({ build, openApp }) => {
  const { traveller, responseId } = await build.createOfferedStay();
  const page = await openApp(traveller, `/threads/${responseId}`);

  await sendMessage(page, 'Call me on +351 912 345 678 tonight');

  await expect(getBubbles(page)).toHaveText(['Call me on ••••• tonight']);
  await expect(
    page.getByText('Phone numbers and e-mails are hidden until you book.'),
  ).toBeVisible();
});

test('an offer arrives without a refresh', async ({ build, openApp }) => {
  const { traveller, host, request } = await build.createPendingStay();
  const travellerPage = await openApp(traveller, `/requests/${request.id}`);
  const hostPage = await openApp(host, `/respond/${request.id}`, { role: 'host' });
  await expect(travellerPage.getByRole('button', { name: 'Cancel request' })).toBeVisible();

  await hostPage.getByRole('radio', { name: /^Accept/ }).click();
  await hostPage.getByRole('button', { name: /^Accept/ }).click();
  await hostPage.getByRole('button', { name: 'Send answer' }).click();

  await expect(travellerPage.getByText('Accepted your price')).toBeVisible();
});

test('a message and its read receipt arrive without a refresh', async ({ build, openApp }) => {
  const { traveller, host, responseId } = await build.createPendingStay();
  const travellerPage = await openApp(traveller, '/messages');
  const hostPage = await openApp(host, `/threads/${responseId}`, { role: 'host' });
  await expect(travellerPage.getByText('No messages yet')).toBeVisible();

  await sendMessage(hostPage, 'When do you land?');
  await travellerPage.getByRole('button', { name: /When do you land\?.*1 unread/ }).click();
  await expect(hostPage.getByText(/· Read$/)).toBeVisible();
  await sendMessage(travellerPage, 'At 18:40.');

  await expect.poll(() => listBubbleTexts(hostPage)).toEqual(['When do you land?', 'At 18:40.']);
});

test('messages sent while the socket is down appear once, in order', async ({ build, openApp }) => {
  const { traveller, host, responseId } = await build.createOfferedStay();
  const socket = createSocketSwitch();
  await build.createMessage(host, responseId, 'First');
  const page = await openApp(traveller, `/threads/${responseId}`, { beforeLoad: socket.attach });
  await getMessageInput(page).fill('My draft');
  await expect(getSendButton(page)).toBeEnabled();

  await socket.disconnect();
  await expect(getSendButton(page)).toBeDisabled();
  await build.createMessage(host, responseId, 'Second');
  await build.createMessage(host, responseId, 'Third');
  socket.restore();

  await expect.poll(() => listBubbleTexts(page)).toEqual(['First', 'Second', 'Third']);
  await expect(getMessageInput(page)).toHaveValue('My draft');
  await expect(getSendButton(page)).toBeEnabled();
});

test('a draft survives a restart', async ({ build, openApp }) => {
  const { traveller, responseId } = await build.createOfferedStay();
  const page = await openApp(traveller, `/threads/${responseId}`);
  await getMessageInput(page).fill('Is there a lift?');

  await page.reload();

  await expect(getMessageInput(page)).toHaveValue('Is there a lift?');
});

test('sending is disabled offline, with the reason', async ({ build, openApp }) => {
  const { traveller, responseId } = await build.createOfferedStay();
  const page = await openApp(traveller, `/threads/${responseId}`);
  await getMessageInput(page).fill('Is there a lift?');

  await setOffline(page, true);

  await expect(page.getByText('You’re offline. Your draft stays here.')).toBeVisible();
  await expect(getSendButton(page)).toBeDisabled();
});

test('a failed message survives a restart and can be retried', async ({ build, openApp }) => {
  const { traveller, responseId } = await build.createOfferedStay();
  const page = await openApp(traveller, `/threads/${responseId}`);
  await expect(page.getByText('Say hello to Inês')).toBeVisible();
  const restoreApi = await failApi(page, /\/messages$/);
  await sendMessage(page, 'Is there a lift?');
  await expect(page.getByText('Not sent')).toBeVisible();
  await restoreApi();

  await page.reload();
  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByText(/· Sent$/)).toBeVisible();
  await expect(getBubbles(page)).toHaveText(['Is there a lift?']);
});

test('a traveller books from the thread', async ({ build, openApp }) => {
  const { traveller, responseId } = await build.createOfferedStay();
  const page = await openApp(traveller, `/threads/${responseId}`);

  await page.getByRole('button', { name: 'Book', exact: true }).click();
  await page.getByRole('button', { name: 'Confirm booking' }).click();

  await expect(page).toHaveURL(/\/bookings\//);
});

test('a cancellation masks the contacts in an open thread', async ({ build, openApp }) => {
  const { traveller, host, responseId, booking } = await build.createBookedStay();
  await build.createMessage(host, responseId, 'Ring 912 345 678');
  const page = await openApp(traveller, `/threads/${responseId}`);
  await expect(getBubbles(page)).toHaveText(['Ring 912 345 678']);

  const params = { path: { id: booking.id } };
  await expectOk(host.api.POST('/bookings/{id}/cancel', { params, body: {} }));

  await expect(getBubbles(page)).toHaveText(['Ring •••••']);
});

test('signing out on the server ends the session of an idle app', async ({ build, openApp }) => {
  const { traveller, responseId } = await build.createOfferedStay();
  const page = await openApp(traveller, `/threads/${responseId}`);
  await getMessageInput(page).fill('Hello');
  await expect(getSendButton(page)).toBeEnabled();

  await expectOk(traveller.api.POST('/auth/logout'));

  await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
});

test.describe('a thread of 5,000 messages', () => {
  const MAX_MOUNTED_COUNT = 40;
  let page: Page;
  let sendAsHost: (body: string) => Promise<unknown>;

  test.beforeEach(async ({ build, openApp }) => {
    const { traveller, host, responseId } = await build.createOfferedStay();
    sendAsHost = (body) => build.createMessage(host, responseId, body);
    await sendAsHost('Message 1');
    await createLongThread(responseId, 5000);
    page = await openApp(traveller, `/threads/${responseId}`);
    await expect(page.getByText('Message 5000', { exact: true })).toBeInViewport();
  });

  test('follows a new message', async () => {
    await sendAsHost('The latest');

    await expect(page.getByText('The latest')).toBeInViewport();
  });

  test('keeps its position when earlier messages load', async () => {
    const olderPage = page.waitForResponse(/before=4951/);

    await scrollToOldestLoaded(page);
    await olderPage;

    await expect(page.getByText('Message 4950', { exact: true })).toBeAttached();
    await expect(page.getByText('Message 4952', { exact: true })).toBeInViewport();
  });

  test('keeps a scroll that starts as soon as the messages appear', async () => {
    await page.reload({ waitUntil: 'commit' });

    await scrollUpOnceShown(page);

    await expect(page.getByText('Message 4950', { exact: true })).toBeAttached();
    await expect(page.getByText('Message 4952', { exact: true })).toBeInViewport();
  });

  test('pages to its first message and mounts only the visible rows', async () => {
    test.slow();

    await expect(async () => {
      await scrollToOldestLoaded(page);
      expect(await listBubbleTexts(page)).toContain('Message 1');
    }).toPass({ intervals: [100] });

    expect(await getBubbles(page).count()).toBeLessThan(MAX_MOUNTED_COUNT);
  });
});
