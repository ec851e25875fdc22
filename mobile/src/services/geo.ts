import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';

import { clamp, type Coordinate } from '@/lib/geo';

import { api, unwrap } from './client';
import type { Schemas } from './types';

export type City = Schemas['City'];
export type PinDetails = Schemas['PinDetails'];

const MIN_PIN_REFETCH_INTERVAL_MS = 30_000;
// Bounds the delay when the device's clock is wrong.
const MAX_PIN_REFETCH_INTERVAL_MS = 60 * 60_000;

export async function fetchIpCity() {
  return (await unwrap(api.GET('/geo/ip-city'))).city;
}

export function useCitySearch(query: string) {
  return useQuery({
    queryKey: ['geo', 'cities', query],
    queryFn: () => unwrap(api.GET('/geo/cities', { params: { query: { query } } })),
    enabled: query !== '',
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
}

export function usePinDetails(pin: Coordinate | null) {
  const query = pin && { lat: pin.lat, lng: pin.lng };
  return useQuery({
    queryKey: ['geo', 'pin', query],
    queryFn: query ? () => unwrap(api.GET('/geo/pin', { params: { query } })) : skipToken,
    // The permitted dates move on at midnight at the pin.
    refetchInterval: ({ state: { data } }) =>
      data !== undefined &&
      clamp(
        Date.parse(data.earliest_expires_at) - Date.now(),
        MIN_PIN_REFETCH_INTERVAL_MS,
        MAX_PIN_REFETCH_INTERVAL_MS,
      ),
  });
}
