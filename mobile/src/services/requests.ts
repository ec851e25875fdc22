import {
  infiniteQueryOptions,
  queryOptions,
  useInfiniteQuery,
  useMutation,
  useQuery,
} from '@tanstack/react-query';

import { api, unwrap } from './client';
import { cursorPaging, flattenPages } from './pagination';
import { invalidateResources, queryClient } from './query-client';
import { queryKeys } from './query-keys';
import type { Schemas } from './types';

export type StayRequest = Schemas['StayRequest'];
export type RequestSummary = Schemas['RequestSummary'];

const requestListOptions = infiniteQueryOptions({
  queryKey: [...queryKeys.requests, 'list'],
  ...cursorPaging,
  queryFn: ({ pageParam: cursor, signal }) =>
    unwrap(api.GET('/requests', { params: { query: { cursor } }, signal })),
});

function getRequestOptions(id: string) {
  return queryOptions({
    queryKey: [...queryKeys.requests, 'detail', id],
    queryFn: ({ signal }) =>
      unwrap(api.GET('/requests/{id}', { params: { path: { id } }, signal })),
  });
}

/** The traveller's requests: open, booked, expired, then cancelled. */
export function useRequests() {
  return useInfiniteQuery(requestListOptions);
}

/** Starts from the list's copy of the request, so that it opens at once and offline. */
export function useRequest(id: string) {
  return useQuery({
    ...getRequestOptions(id),
    initialData: () =>
      flattenPages(queryClient.getQueryData(requestListOptions.queryKey)).find(
        (request) => request.id === id,
      ),
    initialDataUpdatedAt: 0,
  });
}

export function useCancelRequest(id: string) {
  return useMutation({
    mutationFn: () => unwrap(api.POST('/requests/{id}/cancel', { params: { path: { id } } })),
    onSuccess: (request) => {
      queryClient.setQueryData(getRequestOptions(id).queryKey, request);
    },
    onSettled: () => {
      void invalidateResources('requests', 'responses', 'threads', 'messages', 'badges');
    },
  });
}
