import type { PinDetails } from '@/services/geo';

export const LISBON_PIN = { lat: 38.7139, lng: -9.1394 };

/** The dates are far ahead, so that they stay in the future under the real clock. */
export function buildPinDetails(overrides: Partial<PinDetails> = {}): PinDetails {
  return {
    city_name: 'Lisbon',
    country: 'PT',
    time_zone: 'Europe/Lisbon',
    currency: 'EUR',
    currency_exponent: 2,
    earliest_check_in: '2099-07-02',
    latest_check_in: '2100-06-30',
    latest_check_out: '2100-07-01',
    earliest_expires_at: '2099-07-01T23:00:00Z',
    ...overrides,
  };
}

export function buildReach(reachCount: number, suggestedRadiusKm: number | null = null) {
  return { reach_count: reachCount, suggested_radius_km: suggestedRadiusKm };
}
