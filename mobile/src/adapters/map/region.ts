import type { LatLng, Region } from 'react-native-maps';

import { CAMERA_MARGIN_FACTOR } from '@/components/map/viewport';
import { KM_PER_DEGREE, toRadians, type Coordinate } from '@/lib/geo';

import type { MapCamera } from './types';

// Android builds LatLngBounds from the deltas, and reads a span of 360 degrees or more as wrapped.
const MAX_LONGITUDE_DELTA = 340;
const MAX_LATITUDE_DELTA = 120;

export function toLatLng({ lat, lng }: Coordinate): LatLng {
  return { latitude: lat, longitude: lng };
}

export function fromLatLng({ latitude, longitude }: LatLng): Coordinate {
  return { lat: latitude, lng: longitude };
}

export function toRegion({ center, radiusKm }: MapCamera): Region {
  const spanDegrees = (2 * radiusKm * CAMERA_MARGIN_FACTOR) / KM_PER_DEGREE;
  return {
    ...toLatLng(center),
    latitudeDelta: Math.min(spanDegrees, MAX_LATITUDE_DELTA),
    longitudeDelta: Math.min(spanDegrees / Math.cos(toRadians(center.lat)), MAX_LONGITUDE_DELTA),
  };
}
