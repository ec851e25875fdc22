import { useSocketStore } from '@/stores/socket';

import { getApiUrl } from '../client';
import { invalidateResources } from '../query-client';
import { queryKeys, type QueryRoot } from '../query-keys';
import { openConnection, type SocketEvent } from './connection';
import { createInvalidator } from './invalidator';

const MAX_LIST_INTERVAL_MS = 4000;
const MAX_MESSAGE_INTERVAL_MS = 250;

// These show each other's states and unread counts.
const STAY_ROOTS: QueryRoot[] = ['requests', 'responses', 'inbox', 'bookings', 'threads'];
const ROOTS_OF_EVERY_EVENT: QueryRoot[] = ['badges', 'notifications'];

const ROOTS_BY_EVENT_TYPE: Partial<Record<string, QueryRoot[]>> = {
  'message:new': STAY_ROOTS,
  'message:read': STAY_ROOTS,
  'response:changed': STAY_ROOTS,
  'request:changed': STAY_ROOTS,
  'booking:changed': [...STAY_ROOTS, 'messages', 'places'],
  'place:changed': ['places'],
  'review:changed': ['reviews', 'bookings', 'places', 'me'],
};

const ALL_ROOTS = Object.keys(queryKeys) as QueryRoot[];

/** Refetches what the server's events name, until the returned function is called. */
export function startLiveUpdates(token: string): () => void {
  const listInvalidator = createInvalidator(MAX_LIST_INTERVAL_MS);
  const messageInvalidator = createInvalidator(MAX_MESSAGE_INTERVAL_MS);

  function invalidateRoots(roots: QueryRoot[]): void {
    roots.forEach((root) => listInvalidator.invalidate(queryKeys[root]));
  }

  function handleEvent({ type, response_id: responseId }: SocketEvent): void {
    if (type === 'message:new') messageInvalidator.invalidate([...queryKeys.messages, responseId]);
    invalidateRoots([...(ROOTS_BY_EVENT_TYPE[type] ?? []), ...ROOTS_OF_EVERY_EVENT]);
  }

  const closeConnection = openConnection({
    url: `${getApiUrl().replace(/^http/, 'ws')}/ws`,
    token,
    onReady: () => {
      useSocketStore.setState({ isConnected: true });
      invalidateRoots(ALL_ROOTS);
    },
    onEvent: handleEvent,
    onDisconnect: () => useSocketStore.setState({ isConnected: false }),
    // The API client ends the session if this call gets a 401 too.
    onTokenRejected: () => void invalidateResources('me'),
  });

  return () => {
    closeConnection();
    listInvalidator.cancel();
    messageInvalidator.cancel();
  };
}
