import { screen } from '@testing-library/react-native';

import { setMessageDraft } from '@/stores/message-drafts';
import { buildPage, mockApi, pressButton, renderScreen } from '@/testing';
import { buildBadges } from '@/testing/notifications';
import { buildThreadSummary } from '@/testing/threads';

import { MessagesScreen } from './MessagesScreen';

beforeEach(() => {
  mockApi('get', '/badges', buildBadges());
});

it('a row names its unread count and opens the thread', async () => {
  mockApi('get', '/threads', buildPage([buildThreadSummary({ unread_count: 2 })]));
  const { getPathname } = renderScreen(<MessagesScreen />);

  await pressButton(/^Casa das Janelas.*2 unread/);

  expect(getPathname()).toBe('/threads/response-1');
});

it('a host sees the guest and their own last message', async () => {
  const calls = mockApi('get', '/threads', buildPage([buildThreadSummary()]));

  renderScreen(<MessagesScreen />, { role: 'host' });

  expect(await screen.findByRole('button', { name: /^Maya.*You: Welcome/ })).toBeOnTheScreen();
  expect(calls[0]?.query).toEqual({ role: 'host' });
});

it('a draft replaces the preview of a read thread', async () => {
  mockApi('get', '/threads', buildPage([buildThreadSummary()]));
  setMessageDraft('response-1', 'Is there a lift?');

  renderScreen(<MessagesScreen />);

  expect(await screen.findByText('Draft: Is there a lift?')).toBeOnTheScreen();
});

it('an empty list leads a host to the inbox', async () => {
  mockApi('get', '/threads', buildPage([]));
  const { getPathname } = renderScreen(<MessagesScreen />, { role: 'host' });

  await pressButton('Open your inbox');

  expect(getPathname()).toBe('/inbox');
});
