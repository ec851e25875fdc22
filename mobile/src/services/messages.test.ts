import { buildMessage, buildMessages, mockMessagePages } from '@/testing/threads';

import { getMessageHistoryOptions } from './messages';
import { queryClient } from './query-client';

async function syncMessages() {
  const options = { ...getMessageHistoryOptions('response-1'), staleTime: 0 };
  return (await queryClient.fetchQuery(options)).messages;
}

it('a sync fetches only the messages after the last cached one', async () => {
  mockMessagePages(buildMessages(2));
  await syncMessages();
  const calls = mockMessagePages(buildMessages(4));

  const messages = await syncMessages();

  expect(calls.map((call) => call.query)).toEqual([{ after: '2' }]);
  expect(messages.map((message) => message.sequence)).toEqual([1, 2, 3, 4]);
});

it('more than a page of new messages replaces the cache instead of leaving a gap', async () => {
  mockMessagePages(buildMessages(2));
  await syncMessages();
  mockMessagePages(buildMessages(120));

  const messages = await syncMessages();

  expect([messages.length, messages[0]?.sequence]).toEqual([50, 71]);
});

it('cached contacts are replaced once the booking has ended', async () => {
  mockMessagePages([buildMessage(1, { body: '912 345 678' })], { areContactsVisible: true });
  await syncMessages();
  mockMessagePages([buildMessage(1, { body: '•••••' })]);

  const messages = await syncMessages();

  expect(messages.map((message) => message.body)).toEqual(['•••••']);
});
