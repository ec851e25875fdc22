import type { Schemas } from '@/services/types';

export function buildBadges(overrides: Partial<Schemas['Badges']> = {}): Schemas['Badges'] {
  return {
    new_request_count: 0,
    unread_thread_counts: { traveller: 0, host: 0 },
    unread_notification_count: 0,
    ...overrides,
  };
}

type NotificationOverrides = Partial<Omit<Schemas['Notification'], 'subject'>> & {
  subject?: Partial<Schemas['NotificationSubject']>;
};

export function buildNotification({
  subject,
  ...overrides
}: NotificationOverrides = {}): Schemas['Notification'] {
  return {
    id: 'notification-1',
    kind: 'offer_accepted',
    role: 'traveller',
    request_id: 'request-1',
    response_id: 'response-1',
    booking_id: null,
    place_count: 1,
    created_at: '2027-06-01T12:00:00Z',
    read_at: '2027-06-01T12:05:00Z',
    subject: {
      traveller_name: 'Maya',
      place_name: 'Alfama Terrace',
      city_name: 'Lisbon',
      check_in: '2027-07-10',
      check_out: '2027-07-13',
      nightly_minor: 8500,
      currency: 'EUR',
      currency_exponent: 2,
      ...subject,
    },
    ...overrides,
  };
}

export function buildPreferences(
  overrides: Partial<Schemas['NotificationPreferences']> = {},
): Schemas['NotificationPreferences'] {
  return {
    push_new_requests: true,
    push_offers: true,
    push_bookings: true,
    push_messages: true,
    push_reviews: true,
    quiet_hours_enabled: false,
    quiet_hours_start: '22:00:00',
    quiet_hours_end: '08:00:00',
    time_zone: 'UTC',
    minimum_budget_minor: null,
    currency: 'EUR',
    currency_exponent: 2,
    ...overrides,
  };
}
