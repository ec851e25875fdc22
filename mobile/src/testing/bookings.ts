import type { Booking } from '@/services/bookings';
import type { OwnReview } from '@/services/reviews';

/** Maya's confirmed stay at Inês's place, as Maya sees it. It also serves as a list summary. */
export function buildBooking(overrides: Partial<Booking> = {}): Booking {
  return {
    id: 'booking-1',
    request_id: 'request-1',
    response_id: 'response-1',
    place_id: 'place-1',
    traveller_id: 'user-1',
    role: 'traveller',
    state: 'confirmed',
    has_started: false,
    place: { id: 'place-1', name: 'Alfama Terrace', place_type: 'apartment', cover_photo: null },
    city_name: 'Lisbon',
    traveller: { id: 'user-1', display_name: 'Maya', rating_avg: null, rating_count: 0 },
    host: { id: 'user-2', display_name: 'Inês', rating_avg: null, rating_count: 0 },
    check_in: '2099-07-10',
    check_out: '2099-07-13',
    check_in_time: '15:00:00',
    check_out_time: '11:00:00',
    night_count: 3,
    adults: 2,
    children: 0,
    note: '',
    nightly_minor: 8500,
    total_minor: 25500,
    currency: 'EUR',
    currency_exponent: 2,
    completes_at: '2099-07-13T23:00:00Z',
    reviews_close_on: '2099-07-27',
    allowed_actions: ['cancel'],
    contact: {
      address: 'Rua do Exemplo 14, Lisboa',
      lat: 38.7139,
      lng: -9.1394,
      arrival_instructions: 'The key is in the lockbox.',
      phone: '+351961234567',
      formatted_phone: '+351 961 234 567',
    },
    cancelled_at: null,
    cancelled_by: null,
    cancellation_reason: '',
    reviews: [],
    ...overrides,
  };
}

/** Maya's unpublished review of the place in `buildBooking`. */
export function buildOwnReview(overrides: Partial<OwnReview> = {}): OwnReview {
  return {
    id: 'review-1',
    booking_id: 'booking-1',
    author_id: 'user-1',
    author_name: 'Maya',
    recipient_name: 'Inês',
    place_name: 'Alfama Terrace',
    subject: 'place',
    stars: 4,
    body: 'A lovely terrace.',
    written_at: '2099-07-14T10:00:00Z',
    published_at: null,
    publishes_on: '2099-07-27',
    is_hidden: false,
    ...overrides,
  };
}
