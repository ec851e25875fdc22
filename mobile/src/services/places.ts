import {
  keepPreviousData,
  queryOptions,
  useInfiniteQuery,
  useMutation,
  useQuery,
} from '@tanstack/react-query';

import { api, unwrap } from './client';
import { cursorPaging } from './pagination';
import { invalidateResources, queryClient } from './query-client';
import { queryKeys } from './query-keys';
import type { Schemas } from './types';

export type OwnPlace = Schemas['OwnPlace'];
export type OwnPlaceSummary = Schemas['OwnPlaceSummary'];
export type PlaceInput = Schemas['PlaceInputRequest'];

interface PlaceFilter {
  search?: string;
  active?: boolean;
}

function getPlaceOptions(id: string) {
  return queryOptions({
    queryKey: [...queryKeys.places, 'detail', id],
    queryFn: ({ signal }) => unwrap(api.GET('/places/{id}', { params: { path: { id } }, signal })),
  });
}

export function cachePlace(place: OwnPlace): void {
  queryClient.setQueryData(getPlaceOptions(place.id).queryKey, place);
}

/** A change to a place can withdraw its responses, and a first place locks the account's country. */
export function invalidatePlaceData(): void {
  void invalidateResources('places', 'inbox', 'responses', 'threads', 'badges', 'me');
}

export function usePlaces(filter: PlaceFilter) {
  return useInfiniteQuery({
    queryKey: [...queryKeys.places, 'list', filter],
    ...cursorPaging,
    queryFn: ({ pageParam: cursor, signal }) =>
      unwrap(api.GET('/places', { params: { query: { ...filter, cursor } }, signal })),
    placeholderData: keepPreviousData,
    // Keeps the results of passing search texts out of the offline cache.
    ...(filter.search ? { gcTime: 0 } : {}),
  });
}

export function usePlaceCounts() {
  return useQuery({
    queryKey: [...queryKeys.places, 'counts'],
    queryFn: ({ signal }) => unwrap(api.GET('/places/counts', { signal })),
  });
}

export function usePlace(id: string) {
  return useQuery(getPlaceOptions(id));
}

export function createPlace(body: PlaceInput, idempotencyKey: string) {
  return unwrap(
    api.POST('/places', { body, params: { header: { 'Idempotency-Key': idempotencyKey } } }),
  );
}

export function updatePlace(id: string, body: Partial<PlaceInput>) {
  return unwrap(api.PATCH('/places/{id}', { params: { path: { id } }, body }));
}

export function useDuplicatePlace(id: string) {
  return useMutation({
    mutationFn: (name: string) =>
      unwrap(api.POST('/places/{id}/duplicate', { params: { path: { id } }, body: { name } })),
    onSuccess: cachePlace,
    onSettled: invalidatePlaceData,
  });
}

export function useDeletePlace(id: string) {
  return useMutation({
    mutationFn: () => unwrap(api.DELETE('/places/{id}', { params: { path: { id } } })),
    onSuccess: () => {
      queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey.includes(id) });
    },
    onSettled: invalidatePlaceData,
  });
}
