import type { CurrentUser } from '@/services/me';

export function buildCurrentUser(overrides: Partial<CurrentUser> = {}): CurrentUser {
  return {
    id: 'user-1',
    email: 'maya@example.com',
    display_name: 'Maya',
    phone: '+351912345678',
    country: 'PT',
    currency: 'EUR',
    is_profile_complete: true,
    ...overrides,
  };
}
