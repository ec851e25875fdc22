import type { StayRequest } from '@/services/requests';
import type { Offer, ResponseDetail } from '@/services/responses';

type RequestOverrides = Partial<Omit<StayRequest, 'counts'>> & {
  counts?: Partial<StayRequest['counts']>;
};

/** An open request for 3 nights at €85 that reached 24 places. None has answered. */
export function buildStayRequest({ counts, ...overrides }: RequestOverrides = {}): StayRequest {
  return {
    id: 'request-1',
    state: 'open',
    city_name: 'Lisbon',
    lat: 38.7139,
    lng: -9.1394,
    radius_km: 5,
    check_in: '2099-03-12',
    check_out: '2099-03-15',
    night_count: 3,
    adults: 2,
    children: 0,
    budget_minor: 8500,
    total_minor: 25_500,
    currency: 'EUR',
    currency_exponent: 2,
    note: '',
    created_at: '2027-01-10T10:00:00Z',
    expires_at: '2099-03-12T00:00:00Z',
    reach_count: 24,
    counts: {
      offer_count: 0,
      accepted_count: 0,
      countered_count: 0,
      passed_count: 0,
      question_count: 0,
      closed_count: 0,
      answered_count: 0,
      received_offer_count: 0,
      best_total_minor: null,
      ...counts,
    },
    booking: null,
    allowed_actions: ['cancel'],
    ...overrides,
  };
}

export function buildPlaceDetail(
  overrides: Partial<ResponseDetail['place']> = {},
): ResponseDetail['place'] {
  return {
    id: 'place-1',
    name: 'Casa das Janelas',
    place_type: 'apartment',
    cover_photo: null,
    city_name: 'Lisbon',
    max_guests: 4,
    rating_avg: 4.9,
    rating_count: 38,
    approximate_lat: 38.72,
    approximate_lng: -9.13,
    description: 'A bright flat with tall windows.',
    bedroom_count: 2,
    bed_count: 3,
    amenities: ['wifi', 'lift'],
    check_in_time: '15:00:00',
    check_out_time: '11:00:00',
    photos: [],
    ...overrides,
  };
}

/** A counter of €78 on `buildStayRequest()`. */
export function buildOffer(overrides: Partial<Offer> = {}): Offer {
  return {
    id: 'response-1',
    request_id: 'request-1',
    place_id: 'place-1',
    state: 'countered',
    close_reason: null,
    counter_minor: 7800,
    nightly_minor: 7800,
    total_minor: 23_400,
    responded_at: '2027-01-10T11:00:00Z',
    has_thread: false,
    unread_count: 0,
    allowed_actions: ['decline', 'book'],
    place: buildPlaceDetail(),
    distance_km: 1,
    ...overrides,
  };
}

export function buildOfferDetail(overrides: Partial<ResponseDetail> = {}): ResponseDetail {
  return {
    ...buildOffer(),
    role: 'traveller',
    request: buildStayRequest(),
    place: buildPlaceDetail(),
    host: { id: 'host-1', display_name: 'Inês' },
    traveller: { id: 'user-1', display_name: 'Maya', rating_avg: null, rating_count: 0 },
    booking_id: null,
    ...overrides,
  };
}
