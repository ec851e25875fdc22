import { keepPreviousData, skipToken, useMutation, useQuery } from '@tanstack/react-query';

import { useDebouncedValue } from '@/hooks/use-debounced-value';

import { api, unwrap } from './client';
import { invalidateResources, queryClient } from './query-client';
import type { Schemas } from './types';

export type ReachInput = Schemas['ReachInputRequest'];
type PriceGuideInput = Schemas['PriceGuideInputRequest'];
type NewRequest = Schemas['StayRequestInputRequest'];

const REACH_DELAY_MS = 500;

// Outside `queryKeys`, so that a count is never restored from disk or refetched on socket events.
const REACH_QUERY_KEY = ['reach'];

async function fetchReach(body: ReachInput) {
  const reach = await unwrap(api.POST('/requests/reach', { body }));
  return { ...reach, includesStay: body.check_in !== undefined };
}

/**
 * Counts the places for `input`, whose identity must change only with its values. Each input has
 * its own query, so a late reply cannot overwrite a newer one.
 */
export function useReach(input: ReachInput | null) {
  const body = useDebouncedValue(input, REACH_DELAY_MS);
  const query = useQuery({
    queryKey: [...REACH_QUERY_KEY, body],
    queryFn: body ? () => fetchReach(body) : skipToken,
    placeholderData: keepPreviousData,
    gcTime: 0,
    retry: false,
  });
  const isSettled = body === input;

  return {
    /** While `isCurrent` is false, this is the result for an earlier input. */
    result: query.data,
    isCurrent: isSettled && query.isSuccess && !query.isPlaceholderData,
    error: isSettled && !query.isFetching ? query.error : null,
    retry: () => void query.refetch(),
  };
}

export type Reach = ReturnType<typeof useReach>;

/** `input` follows the same identity rule as in `useReach`. */
export function usePriceGuide(input: PriceGuideInput) {
  const body = useDebouncedValue(input, REACH_DELAY_MS);
  return useQuery({
    queryKey: ['price-guide', body],
    queryFn: async () => {
      const guide = await unwrap(api.POST('/requests/price-guide', { body }));
      return { ...guide, currency: body.currency };
    },
    placeholderData: keepPreviousData,
  });
}

/** `onCreated` also runs if the caller has unmounted since, unlike a callback given to `mutate`. */
export function useCreateRequest(onCreated: (request: Schemas['StayRequest']) => void) {
  return useMutation({
    mutationFn: ({ body, idempotencyKey }: { body: NewRequest; idempotencyKey: string }) =>
      unwrap(
        api.POST('/requests', { body, params: { header: { 'Idempotency-Key': idempotencyKey } } }),
      ),
    onSuccess: (request) => {
      onCreated(request);
      void invalidateResources('requests');
    },
    // The server recounts at Send, so a refusal can mean that the shown count is out of date.
    onError: () => void queryClient.invalidateQueries({ queryKey: REACH_QUERY_KEY }),
  });
}
