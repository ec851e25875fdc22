import dayjs from 'dayjs';

import type { Message } from '@/services/messages';
import type { OutgoingMessage } from '@/stores/outgoing-messages';

const GROUP_INTERVAL_MINUTES = 5;

export interface MessageRowData {
  type: 'message';
  key: string;
  message: Message;
  isOwn: boolean;
  startsDay: boolean;
  /** Messages that one side sends in quick succession share the last one's time. */
  endsGroup: boolean;
  /** Set on the user's latest message only. */
  receipt?: 'sent' | 'read';
}

export type RowData = MessageRowData | { type: 'outgoing'; key: string; message: OutgoingMessage };

interface RowSources {
  messages: Message[];
  outgoingMessages: OutgoingMessage[];
  otherUserId: string;
  otherReadSequence: number;
}

function isSameDay(first: Message, second: Message): boolean {
  return new Date(first.created_at).toDateString() === new Date(second.created_at).toDateString();
}

function isSameGroup(first: Message, second: Message): boolean {
  return (
    first.sender_id === second.sender_id &&
    isSameDay(first, second) &&
    dayjs(second.created_at).diff(first.created_at, 'minute') < GROUP_INTERVAL_MINUTES
  );
}

/** Returns the list's rows, oldest first. A message keeps its key when the server confirms it. */
export function buildRows(sources: RowSources): RowData[] {
  const { messages, outgoingMessages, otherUserId, otherReadSequence } = sources;
  const lastOwnMessage = messages.findLast((message) => message.sender_id !== otherUserId);

  const messageRows = messages.map((message, index): RowData => {
    const previous = messages[index - 1];
    const next = messages[index + 1];
    const receipt = message.sequence <= otherReadSequence ? 'read' : 'sent';
    return {
      type: 'message',
      key: message.idempotency_key ?? message.id,
      message,
      isOwn: message.sender_id !== otherUserId,
      // The day of the oldest loaded message may have begun on the page before it.
      startsDay: previous ? !isSameDay(previous, message) : message.sequence === 1,
      endsGroup: !next || !isSameGroup(message, next),
      receipt: message === lastOwnMessage ? receipt : undefined,
    };
  });

  // A sync can return a message before its own POST does, or although that POST timed out.
  const storedKeys = new Set(messageRows.map((row) => row.key));
  const outgoingRows = outgoingMessages
    .filter((message) => !storedKeys.has(message.idempotencyKey))
    .map((message): RowData => ({ type: 'outgoing', key: message.idempotencyKey, message }));

  return [...messageRows, ...outgoingRows];
}
