import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { useLiveUpdates } from '@/hooks/use-live-updates';
import type { Message } from '@/services/messages';
import { queryClient } from '@/services/query-client';
import { useRoleStore } from '@/stores/role';
import { buildErrorResponse, mockApi, pressButton, renderScreen } from '@/testing';
import { buildOfferDetail } from '@/testing/offers';
import { getLatestSocket } from '@/testing/socket';
import { buildMessage, buildMessages, buildThread, mockMessagePages } from '@/testing/threads';

import * as messageList from './MessageList';
import { ThreadScreen } from './ThreadScreen';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const MESSAGES_PATH = '/responses/:id/messages';
const OWN_MESSAGE = buildMessage(1, { sender_id: 'user-1', body: 'Hello' });

function LiveThreadScreen() {
  useLiveUpdates();
  return <ThreadScreen responseId="response-1" />;
}

async function openThread({ thread = buildThread(), messages = [] as Message[] } = {}) {
  mockApi('get', '/responses/:id', buildOfferDetail());
  mockApi('get', '/responses/:id/thread', thread);
  mockMessagePages(messages);
  const readCalls = mockApi('post', '/responses/:id/thread/read');
  const app = renderScreen(<LiveThreadScreen />);
  getLatestSocket().accept();
  await screen.findByRole('button', { name: 'Report or block' });
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  return { ...app, readCalls };
}

const getInput = () => screen.getByLabelText('Write a message');
const getSendButton = () => screen.getByRole('button', { name: 'Send' });

async function sendMessage(body: string) {
  fireEvent.changeText(getInput(), body);
  await userEvent.press(getSendButton());
}

it('a sent message moves from the input to the list', async () => {
  await openThread();
  const calls = mockApi('post', MESSAGES_PATH, OWN_MESSAGE);

  await sendMessage(' Hello ');

  expect(await screen.findByText(/· Sent$/)).toBeOnTheScreen();
  expect(calls[0]?.body).toEqual({ body: 'Hello' });
  expect(getInput()).toHaveDisplayValue('');
});

it('a retry repeats the idempotency key', async () => {
  await openThread();
  const failedCalls = mockApi('post', MESSAGES_PATH, buildErrorResponse(500));
  await sendMessage('Hello');
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  const retryCalls = mockApi('post', MESSAGES_PATH, OWN_MESSAGE);

  await userEvent.press(retryButton);

  await screen.findByText(/· Sent$/);
  const keys = [...failedCalls, ...retryCalls].map((call) => call.headers.get('Idempotency-Key'));
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

it('a failed message can be deleted', async () => {
  await openThread();
  mockApi('post', MESSAGES_PATH, buildErrorResponse(500));
  await sendMessage('Hello');

  await pressButton('Delete');

  expect(screen.queryByText('Hello')).toBeNull();
});

it('a blank draft cannot be sent', async () => {
  await openThread();

  fireEvent.changeText(getInput(), ' \n');

  expect(getSendButton()).toBeDisabled();
});

it('sending is disabled while the socket is down, and the draft stays', async () => {
  await openThread();
  fireEvent.changeText(getInput(), 'Hello');

  getLatestSocket().drop();

  expect(getSendButton()).toBeDisabled();
  expect(getInput()).toHaveDisplayValue('Hello');
});

it.each([
  [1799, 0],
  [1800, 1],
])('a draft of %d characters shows %d counters', async (length, expectedCount) => {
  await openThread();

  fireEvent.changeText(getInput(), 'a'.repeat(length));

  expect(screen.queryAllByText(/\/ 2,000$/)).toHaveLength(expectedCount);
});

it('typing does not render the list', async () => {
  const renderList = jest.spyOn(messageList, 'MessageList');
  await openThread({ messages: buildMessages(3) });
  const renderCount = renderList.mock.calls.length;

  fireEvent.changeText(getInput(), 'Hello');

  expect(renderCount).toBeGreaterThan(0);
  expect(renderList).toHaveBeenCalledTimes(renderCount);
  renderList.mockRestore();
});

it('a message that arrives is shown and marked read', async () => {
  const messages: Message[] = [];
  const { readCalls } = await openThread({ messages });

  messages.push(buildMessage(1));
  getLatestSocket().receive({ type: 'message:new', response_id: 'response-1' });

  expect(await screen.findByText('Message 1')).toBeOnTheScreen();
  await waitFor(() => expect(readCalls.map((call) => call.body)).toEqual([{ sequence: 1 }]));
});

it('a masked message says why', async () => {
  await openThread({ messages: [{ ...OWN_MESSAGE, is_masked: true }] });

  expect(
    screen.getByText('Phone numbers and e-mails are hidden until you book.'),
  ).toBeOnTheScreen();
});

it('a closed thread says why in place of the input', async () => {
  const thread = buildThread({
    read_only_reason: 'response_closed',
    response: { state: 'declined', close_reason: 'booked_elsewhere', allowed_actions: [] },
  });

  await openThread({ thread });

  expect(screen.getByText('You booked another place.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Write a message')).toBeNull();
});

it('a host who has not answered can go to Respond', async () => {
  const thread = buildThread({
    role: 'host',
    response: { state: 'pending', allowed_actions: ['accept', 'counter', 'pass'] },
  });
  const { getPathname } = await openThread({ thread });

  await userEvent.press(screen.getByRole('button', { name: 'Respond' }));

  expect(getPathname()).toBe('/respond/request-1');
});

it('opening a thread switches to its role', async () => {
  await openThread({ thread: buildThread({ role: 'host' }) });

  expect(useRoleStore.getState().role).toBe('host');
});

it('a booked thread links to its booking', async () => {
  const thread = buildThread({
    booking: { id: 'booking-1', state: 'confirmed' },
    response: { state: 'booked', allowed_actions: [] },
  });
  const { getPathname } = await openThread({ thread });

  await userEvent.press(screen.getByRole('button', { name: 'View booking' }));

  expect(getPathname()).toBe('/bookings/booking-1');
});

it('a long press on a message offers to copy it', async () => {
  await openThread({ messages: buildMessages(1) });

  await userEvent.longPress(screen.getByRole('button', { name: /Message 1$/ }));
  await userEvent.press(await screen.findByText('Copy text'));

  await waitFor(() => expect(screen.queryByText('Copy text')).toBeNull());
  expect(setStringAsync).toHaveBeenCalledWith('Message 1');
});
