import type { LocationAdapter, LocationPermission } from '@/adapters/location/types';

const PERMISSIONS_BY_BROWSER_STATE: Record<PermissionState, LocationPermission> = {
  granted: 'granted',
  prompt: 'requestable',
  denied: 'blocked',
};

function getBrowserPosition() {
  return new Promise<GeolocationPosition>((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(resolve, reject),
  );
}

/** The browser's geolocation, which Playwright sets with `geolocation` and `permissions`. */
export const previewLocationAdapter: LocationAdapter = {
  async getPermission() {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return PERMISSIONS_BY_BROWSER_STATE[state];
  },

  requestPermission() {
    return getBrowserPosition().then(
      () => 'granted',
      (error: GeolocationPositionError) =>
        error.code === error.PERMISSION_DENIED ? 'blocked' : 'granted',
    );
  },

  async getCoordinate() {
    const { coords } = await getBrowserPosition();
    return { lat: coords.latitude, lng: coords.longitude };
  },

  async openSettings() {
    window.alert("On a phone this opens Settings. Here, use the browser's site settings.");
  },
};
