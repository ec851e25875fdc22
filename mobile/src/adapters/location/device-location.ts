import * as Location from 'expo-location';
import { Linking } from 'react-native';

import type { LocationAdapter, LocationPermission } from './types';

const MAX_CACHED_POSITION_AGE_MS = 2 * 60_000;

function toPermission({ granted, canAskAgain }: Location.PermissionResponse): LocationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'requestable' : 'blocked';
}

export const deviceLocationAdapter: LocationAdapter = {
  async getPermission() {
    return toPermission(await Location.getForegroundPermissionsAsync());
  },

  async requestPermission() {
    return toPermission(await Location.requestForegroundPermissionsAsync());
  },

  async getCoordinate() {
    // A new fix takes seconds indoors, and a recent one is exact enough to centre a map.
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: MAX_CACHED_POSITION_AGE_MS })) ??
      (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced }));
    return { lat: coords.latitude, lng: coords.longitude };
  },

  openSettings: () => Linking.openSettings(),
};
