import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import {
  clearInFlight,
  markInFlight,
  type OutgoingMessage,
  removeOutgoingMessage,
} from '@/stores/outgoing-messages';

import { api, unwrap } from './client';
import { toastError } from './error-messages';
import { invalidateResources, queryClient } from './query-client';
import { queryKeys } from './query-keys';
import type { Schemas } from './types';

export const MAX_MESSAGE_LENGTH = 2000;
// A longer history would crowd other data out of the offline cache.
const MAX_RETAINED_MESSAGE_COUNT = 200;

export type Message = Schemas['Message'];

export interface MessageHistory {
  /** The latest messages, oldest first, with consecutive sequence numbers. */
  messages: Message[];
  areContactsVisible: boolean;
}

/** Returns the union of both lists, without the messages that precede a gap in the sequence. */
function mergeMessages(cached: Message[], fetched: Message[]): Message[] {
  const bySequence = new Map([...cached, ...fetched].map((message) => [message.sequence, message]));
  const messages = [...bySequence.values()].sort((a, b) => a.sequence - b.sequence);
  const startIndex = messages.findLastIndex(({ sequence }) => !bySequence.has(sequence - 1));
  return messages.slice(startIndex);
}

function fetchPage(id: string, query: { after?: number; before?: number }, signal?: AbortSignal) {
  return unwrap(api.GET('/responses/{id}/messages', { params: { path: { id }, query }, signal }));
}

function getHistoryKey(responseId: string) {
  return [...queryKeys.messages, responseId];
}

function getCachedHistory(responseId: string): MessageHistory | undefined {
  return queryClient.getQueryData(getHistoryKey(responseId));
}

function updateCachedMessages(responseId: string, update: (messages: Message[]) => Message[]) {
  queryClient.setQueryData<MessageHistory>(
    getHistoryKey(responseId),
    (history) => history && { ...history, messages: update(history.messages) },
  );
}

/** Fetches only what follows the cache. If that exceeds a page, the rest loads as history. */
async function syncHistory(responseId: string, signal: AbortSignal): Promise<MessageHistory> {
  const cached = getCachedHistory(responseId);
  const page = await fetchPage(responseId, { after: cached?.messages.at(-1)?.sequence }, signal);
  const areContactsVisible = page.are_contacts_visible;

  if (cached?.areContactsVisible && !areContactsVisible) {
    const maskedPage = await fetchPage(responseId, {}, signal);
    return { messages: mergeMessages([], maskedPage.results), areContactsVisible };
  }
  // Read again, because a send or an older page may have been added during the fetch.
  const messages = mergeMessages(getCachedHistory(responseId)?.messages ?? [], page.results);
  return { messages, areContactsVisible };
}

export function getMessageHistoryOptions(responseId: string) {
  return queryOptions({
    queryKey: getHistoryKey(responseId),
    queryFn: ({ signal }) => syncHistory(responseId, signal),
    // A write to the cache clears the invalidated flag, and a sync is cheap.
    refetchOnMount: 'always',
  });
}

export function useMessageHistory(responseId: string) {
  useEffect(
    () => () =>
      updateCachedMessages(responseId, (messages) => messages.slice(-MAX_RETAINED_MESSAGE_COUNT)),
    [responseId],
  );
  return useQuery(getMessageHistoryOptions(responseId));
}

/** Prepends the page that precedes the sequence number passed to `mutate`. */
export function useLoadOlderMessages(responseId: string) {
  return useMutation({
    mutationFn: (before: number) => fetchPage(responseId, { before }),
    onSuccess: (page) =>
      updateCachedMessages(responseId, (messages) => mergeMessages(messages, page.results)),
  });
}

async function addSentMessage(responseId: string, message: Message): Promise<void> {
  const lastSequence = getCachedHistory(responseId)?.messages.at(-1)?.sequence ?? 0;
  if (message.sequence === lastSequence + 1) {
    updateCachedMessages(responseId, (messages) => [...messages, message]);
  } else if (message.sequence > lastSequence) {
    await queryClient.invalidateQueries({ queryKey: getHistoryKey(responseId) });
  }
}

export function useSendMessage(responseId: string): (message: OutgoingMessage) => void {
  const { mutate } = useMutation({
    // One at a time, so that the server numbers them in the order in which they were typed.
    scope: { id: `send-message/${responseId}` },
    mutationFn: ({ body, idempotencyKey }: OutgoingMessage) =>
      unwrap(
        api.POST('/responses/{id}/messages', {
          params: { path: { id: responseId }, header: { 'Idempotency-Key': idempotencyKey } },
          body: { body },
        }),
      ),
    onMutate: markInFlight,
    onSuccess: async (message, outgoingMessage) => {
      await addSentMessage(responseId, message);
      removeOutgoingMessage(outgoingMessage);
    },
    onError: (error) => {
      toastError(error);
      // The thread may have become read-only.
      void invalidateResources('threads');
    },
    onSettled: (_message, _error, outgoingMessage) => clearInFlight(outgoingMessage),
  });
  return mutate;
}
