import { useEffect, useState } from 'react';

import { useAdapters } from '@/adapters/context';
import type { LocationAdapter } from '@/adapters/location/types';
import type { MapCamera } from '@/adapters/map/types';
import { normalizeCoordinate } from '@/lib/geo';
import { withTimeout } from '@/lib/with-timeout';
import { fetchIpCity } from '@/services/geo';

export const WORLD_CAMERA: MapCamera = { center: { lat: 25, lng: 0 }, radiusKm: 6000 };
const LOOKUP_TIMEOUT_MS = 4000;

const DEVICE_RADIUS_KM = 2;
const CITY_RADIUS_KM = 10;

interface InitialMapCenter {
  source: 'device' | 'ip' | 'world';
  camera: MapCamera;
}

async function findDeviceCoordinate(location: LocationAdapter) {
  return (await location.getPermission()) === 'granted' ? location.getCoordinate() : null;
}

/** A failed or slow lookup gives null, so that the next source is tried. */
function attemptLookup<Result>(lookup: Promise<Result | null>) {
  return withTimeout(lookup, LOOKUP_TIMEOUT_MS).catch(() => null);
}

async function findInitialCenter(location: LocationAdapter): Promise<InitialMapCenter> {
  const coordinate = await attemptLookup(findDeviceCoordinate(location));
  if (coordinate) {
    const center = normalizeCoordinate(coordinate);
    return { source: 'device', camera: { center, radiusKm: DEVICE_RADIUS_KM } };
  }
  const city = await attemptLookup(fetchIpCity());
  if (city) {
    const center = normalizeCoordinate(city);
    return { source: 'ip', camera: { center, radiusKm: CITY_RADIUS_KM } };
  }
  return { source: 'world', camera: WORLD_CAMERA };
}

/**
 * Finds where a map starts: the device, else the IP address's city, else the world. It is
 * undefined while looking, and it never shows the permission prompt.
 */
export function useInitialMapCenter({ enabled = true } = {}) {
  const { location } = useAdapters();
  const [center, setCenter] = useState<InitialMapCenter>();

  useEffect(() => {
    if (!enabled) return;
    let isCurrent = true;
    void findInitialCenter(location).then((result) => {
      if (isCurrent) setCenter(result);
    });
    return () => {
      isCurrent = false;
    };
  }, [enabled, location]);

  return center;
}
