import type { Message } from '@/services/messages';
import { buildMessage } from '@/testing/threads';

import { buildRows } from './build-rows';

const DEFAULTS = { outgoingMessages: [], otherUserId: 'host-1', otherReadSequence: 0 };

function buildMessageRows(messages: Message[], otherReadSequence = 0) {
  const rows = buildRows({ ...DEFAULTS, messages, otherReadSequence });
  return rows.filter((row) => row.type === 'message');
}

/** `localTimes` have no offset, so they are in the device's time zone. */
function buildMessagesAt(...localTimes: string[]): Message[] {
  return localTimes.map((time, index) => buildMessage(index + 1, { created_at: time }));
}

it('a day starts at local midnight', () => {
  const messages = buildMessagesAt('2027-03-01T23:58', '2027-03-01T23:59', '2027-03-02T00:00');

  expect(buildMessageRows(messages).map((row) => row.startsDay)).toEqual([true, false, true]);
});

it('a pause of five minutes ends a group', () => {
  const messages = buildMessagesAt('2027-03-01T12:00', '2027-03-01T12:04', '2027-03-01T12:09');

  expect(buildMessageRows(messages).map((row) => row.endsGroup)).toEqual([false, true, true]);
});

it.each([
  [1, 'sent'],
  [2, 'read'],
])('with read sequence %d the latest own message alone is %s', (readSequence, expected) => {
  const own = { sender_id: 'user-1' };
  const messages = [buildMessage(1, own), buildMessage(2, own), buildMessage(3)];

  const receipts = buildMessageRows(messages, readSequence).map((row) => row.receipt);

  expect(receipts).toEqual([undefined, expected, undefined]);
});

it('an outgoing message that the server has stored shows once', () => {
  const rows = buildRows({
    ...DEFAULTS,
    messages: [buildMessage(1, { sender_id: 'user-1', idempotency_key: 'key-1' })],
    outgoingMessages: [{ idempotencyKey: 'key-1', responseId: 'response-1', body: 'Hello' }],
  });

  expect(rows.map((row) => row.type)).toEqual(['message']);
});
