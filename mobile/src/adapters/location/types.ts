import type { Coordinate } from '@/lib/geo';

/** `requestable`: the system prompt can be shown. `blocked`: only Settings can grant it. */
export type LocationPermission = 'granted' | 'requestable' | 'blocked';

export interface LocationAdapter {
  getPermission(): Promise<LocationPermission>;
  /** Shows the system prompt for foreground location. */
  requestPermission(): Promise<LocationPermission>;
  /** Rejects when location services are off. It can take arbitrarily long without a signal. */
  getCoordinate(): Promise<Coordinate>;
  openSettings(): Promise<void>;
}
