import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import { hasErrorStatus } from './api-error';
import { api, unwrap } from './client';
import { cursorPaging } from './pagination';
import { invalidateResources } from './query-client';
import { queryKeys } from './query-keys';
import type { Schemas } from './types';

export type InboxRequest = Schemas['InboxRequest'];
export type InboxResponse = Schemas['InboxResponse'];
export type HostResponse = Schemas['HostResponse'];
export type PendingResponse = Schemas['PendingResponse'];
export type Answer = Schemas['AnswerInputRequest'];
export type AnswerAction = Answer['action'];
export type InboxStatus = 'new' | 'answered';
export type InboxSort = 'newest' | 'budget' | 'check_in';
export type HostResponsesQuery = ReturnType<typeof useHostResponses>;

export interface InboxFilters {
  sort: InboxSort;
  placeId: string | null;
}

export const DEFAULT_INBOX_FILTERS: InboxFilters = { sort: 'newest', placeId: null };

export function useInbox(status: InboxStatus, { sort, placeId }: InboxFilters) {
  const query = { status, sort, place_id: placeId ?? undefined };
  return useInfiniteQuery({
    queryKey: [...queryKeys.inbox, 'list', query],
    ...cursorPaging,
    queryFn: ({ pageParam: cursor, signal }) =>
      unwrap(api.GET('/inbox', { params: { query: { ...query, cursor } }, signal })),
  });
}

/** The name of each of the host's places. Its root is `places`, which an edit invalidates. */
export function useInboxPlaces() {
  return useQuery({
    queryKey: [...queryKeys.places, 'inbox-filter'],
    queryFn: ({ signal }) => unwrap(api.GET('/inbox/places', { signal })),
  });
}

export function useInboxRequest(requestId: string) {
  return useQuery({
    queryKey: [...queryKeys.inbox, 'detail', requestId],
    queryFn: ({ signal }) =>
      unwrap(
        api.GET('/inbox/{request_id}', { params: { path: { request_id: requestId } }, signal }),
      ),
  });
}

export function useHostResponses(requestId: string) {
  return useInfiniteQuery({
    queryKey: [...queryKeys.inbox, 'responses', requestId],
    ...cursorPaging,
    queryFn: ({ pageParam: cursor, signal }) =>
      unwrap(
        api.GET('/inbox/{request_id}/responses', {
          params: { path: { request_id: requestId }, query: { cursor } },
          signal,
        }),
      ),
  });
}

/** All the responses that wait for an answer, so that one can be chosen before its page loads. */
export function usePendingResponses(requestId: string) {
  return useQuery({
    queryKey: [...queryKeys.inbox, 'pending-responses', requestId],
    queryFn: ({ signal }) =>
      unwrap(
        api.GET('/inbox/{request_id}/pending-responses', {
          params: { path: { request_id: requestId } },
          signal,
        }),
      ),
  });
}

/**
 * The mutations await this, so that an answered or closed request is never shown as waiting.
 * Any other failure changed nothing, and its toast must not wait for a refetch that may fail too.
 */
async function refreshAfterAnswer(_data: unknown, error: Error | null) {
  if (error === null || hasErrorStatus(error, 409)) {
    await invalidateResources('inbox', 'badges', 'threads');
  }
}

export function useAnswerResponses() {
  return useMutation({
    mutationFn: (answers: Answer[]) => unwrap(api.POST('/inbox/answers', { body: { answers } })),
    onSettled: refreshAfterAnswer,
  });
}

export function usePassRequests() {
  return useMutation({
    mutationFn: (requestIds: string[]) =>
      unwrap(api.POST('/inbox/pass', { body: { request_ids: requestIds } })),
    onSettled: refreshAfterAnswer,
  });
}
