import type { Message } from '@/services/messages';
import type { Thread, ThreadSummary } from '@/services/threads';

import { mockApi } from './api-server';
import { buildOffer, buildStayRequest } from './offers';

const PAGE_SIZE = 50;

const PLACE: Thread['place'] = {
  id: 'place-1',
  name: 'Casa das Janelas',
  place_type: 'apartment',
  cover_photo: null,
};

/** A message from the host of `buildThread`. */
export function buildMessage(sequence: number, overrides: Partial<Message> = {}): Message {
  return {
    id: `message-${sequence}`,
    sequence,
    sender_id: 'host-1',
    body: `Message ${sequence}`,
    is_masked: false,
    idempotency_key: null,
    created_at: '2027-03-01T12:00:00Z',
    ...overrides,
  };
}

export function buildMessages(count: number): Message[] {
  return Array.from({ length: count }, (_, index) => buildMessage(index + 1));
}

/** Serves `messages`, oldest first, in pages as the API does. Later additions are served too. */
export function mockMessagePages(messages: Message[], { areContactsVisible = false } = {}) {
  return mockApi('get', '/responses/:id/messages', ({ query }) => {
    const [after, before] = [Number(query.after ?? 0), Number(query.before ?? Infinity)];
    const matches = messages.filter(({ sequence }) => sequence > after && sequence < before);
    const results = matches.slice(-PAGE_SIZE).reverse();
    return { results, next: null, are_contacts_visible: areContactsVisible };
  });
}

type ThreadOverrides = Partial<Omit<Thread, 'response'>> & {
  response?: Partial<Thread['response']>;
};

/** A traveller's thread about an open offer. */
export function buildThread({ response, ...overrides }: ThreadOverrides = {}): Thread {
  return {
    role: 'traveller',
    place: PLACE,
    booking: null,
    other_user: { id: 'host-1', display_name: 'Inês', rating_avg: null, rating_count: 0 },
    other_read_sequence: 0,
    read_only_reason: null,
    request: buildStayRequest(),
    response: buildOffer(response),
    ...overrides,
  };
}

export function buildThreadSummary(overrides: Partial<ThreadSummary> = {}): ThreadSummary {
  return {
    response_id: 'response-1',
    response_state: 'countered',
    booking: null,
    place: PLACE,
    traveller: { id: 'user-1', display_name: 'Maya', rating_avg: null, rating_count: 0 },
    check_in: '2027-03-12',
    check_out: '2027-03-15',
    last_message: { sender_id: 'host-1', body: 'Welcome', created_at: '2027-03-01T12:00:00Z' },
    unread_count: 0,
    ...overrides,
  };
}
