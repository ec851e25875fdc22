import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { api, unwrap } from './client';
import { invalidateResources, queryClient } from './query-client';
import { queryKeys } from './query-keys';
import type { Schemas } from './types';

export type PlaceCalendar = Schemas['PlaceCalendar'];
export type BlockReason = Schemas['BlockedDate']['reason'];
type CalendarSync = Schemas['CalendarSync'];
export type CalendarFeed = Schemas['CalendarFeed'];

const SYNC_POLL_INTERVAL_MS = 2000;

function getCalendarOptions(id: string) {
  return queryOptions({
    queryKey: [...queryKeys.places, 'calendar', id],
    queryFn: ({ signal }) =>
      unwrap(api.GET('/places/{id}/blocked-dates', { params: { path: { id } }, signal })),
  });
}

function getCalendarSyncOptions(id: string) {
  return queryOptions({
    queryKey: [...queryKeys.places, 'calendar-sync', id],
    queryFn: ({ signal }) =>
      unwrap(api.GET('/places/{id}/calendar-sync', { params: { path: { id } }, signal })),
    // A worker imports the feed after the call that requested it has returned.
    refetchInterval: ({ state }) =>
      state.data?.feeds.some((feed) => feed.is_sync_requested) ? SYNC_POLL_INTERVAL_MS : false,
  });
}

function cacheCalendarSync(placeId: string, sync: CalendarSync): void {
  queryClient.setQueryData(getCalendarSyncOptions(placeId).queryKey, sync);
}

export function usePlaceCalendar(placeId: string) {
  return useQuery(getCalendarOptions(placeId));
}

export function useUpdateBlockedDates(id: string) {
  return useMutation({
    mutationFn: (body: Schemas['PatchedBlockedDatesInputRequest']) =>
      unwrap(api.PATCH('/places/{id}/blocked-dates', { params: { path: { id } }, body })),
    onSuccess: (calendar) => {
      queryClient.setQueryData(getCalendarOptions(id).queryKey, calendar);
      void invalidateResources('inbox', 'responses', 'threads', 'badges');
    },
    // A refusal means that the calendar changed elsewhere.
    onError: () => void queryClient.invalidateQueries(getCalendarOptions(id)),
  });
}

/** Also refreshes the place's calendar whenever the imported nights may have changed. */
export function useCalendarSync(placeId: string) {
  const query = useQuery(getCalendarSyncOptions(placeId));
  const importTimes = query.data?.feeds.map((feed) => feed.last_success_at).join();

  useEffect(() => {
    void queryClient.invalidateQueries(getCalendarOptions(placeId));
  }, [placeId, importTimes]);

  return query;
}

export function useAddFeed(id: string) {
  return useMutation({
    mutationFn: (body: Schemas['CalendarFeedInputRequest']) =>
      unwrap(api.POST('/places/{id}/calendar-feeds', { params: { path: { id } }, body })),
    onSuccess: (sync) => cacheCalendarSync(id, sync),
  });
}

export function useSyncFeed(placeId: string, feedId: string) {
  const path = { id: placeId, feed_id: feedId };
  return useMutation({
    mutationFn: () =>
      unwrap(api.POST('/places/{id}/calendar-feeds/{feed_id}/sync', { params: { path } })),
    onSuccess: (sync) => cacheCalendarSync(placeId, sync),
  });
}

export function useDeleteFeed(placeId: string) {
  return useMutation({
    mutationFn: (feedId: string) => {
      const path = { id: placeId, feed_id: feedId };
      return unwrap(api.DELETE('/places/{id}/calendar-feeds/{feed_id}', { params: { path } }));
    },
    onSettled: () => queryClient.invalidateQueries(getCalendarSyncOptions(placeId)),
  });
}

export function useResetExportUrl(id: string) {
  return useMutation({
    mutationFn: () =>
      unwrap(api.POST('/places/{id}/calendar-sync/reset-export', { params: { path: { id } } })),
    onSuccess: (sync) => cacheCalendarSync(id, sync),
  });
}
