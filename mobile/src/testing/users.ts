import type { CurrentUser } from '@/services/me';

export function buildCurrentUser(overrides: Partial<CurrentUser> = {}): CurrentUser {
  return {
    id: 'user-1',
    email: 'maya@example.com',
    display_name: 'Maya',
    phone: '+351912345678',
    formatted_phone: '+351 912 345 678',
    country: 'PT',
    currency: 'EUR',
    currency_exponent: 2,
    rating_avg: null,
    rating_count: 0,
    has_password: true,
    is_current_password_required: true,
    is_country_locked: false,
    is_profile_complete: true,
    created_at: '2027-01-05T10:00:00Z',
    ...overrides,
  };
}
