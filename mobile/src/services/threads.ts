import { queryOptions, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import type { Role } from '@/stores/role';

import { api, unwrap } from './client';
import { cursorPaging } from './pagination';
import { queryKeys } from './query-keys';
import type { Schemas } from './types';

export type Thread = Schemas['ThreadDetail'];
export type ThreadSummary = Schemas['ThreadSummary'];

export function useThreads(role: Role) {
  return useInfiniteQuery({
    queryKey: [...queryKeys.threads, 'list', role],
    ...cursorPaging,
    queryFn: ({ pageParam: cursor, signal }) =>
      unwrap(api.GET('/threads', { params: { query: { role, cursor } }, signal })),
  });
}

export function getThreadOptions(responseId: string) {
  const params = { path: { id: responseId } };
  return queryOptions({
    queryKey: [...queryKeys.threads, 'detail', responseId],
    queryFn: ({ signal }) => unwrap(api.GET('/responses/{id}/thread', { params, signal })),
  });
}

export function useThread(responseId: string) {
  return useQuery(getThreadOptions(responseId));
}

/** The server answers with a `message:read` event, which refreshes the unread counts. */
export function useMarkThreadRead(responseId: string) {
  const params = { path: { id: responseId } };
  return useMutation({
    mutationFn: (sequence: number) =>
      unwrap(api.POST('/responses/{id}/thread/read', { params, body: { sequence } })),
  });
}
