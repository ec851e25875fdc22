import type { HostResponse, InboxRequest, PendingResponse } from '@/services/inbox';

/** The pending response of "Room N" to the request in `buildInboxRequest`. */
export function buildHostResponse(
  roomNumber: number,
  overrides: Partial<HostResponse> = {},
): HostResponse {
  const placeId = `place-${roomNumber}`;
  const state = overrides.state ?? 'pending';
  return {
    id: `response-${roomNumber}`,
    request_id: 'request-1',
    place_id: placeId,
    place: { id: placeId, name: `Room ${roomNumber}`, place_type: 'hotel_room', cover_photo: null },
    state,
    close_reason: null,
    counter_minor: null,
    last_counter_minor: null,
    nightly_minor: 8500,
    total_minor: 25500,
    responded_at: null,
    has_thread: false,
    unread_count: 0,
    allowed_actions: state === 'pending' ? ['accept', 'counter', 'pass'] : [],
    distance_km: 1.5,
    booking_id: null,
    ...overrides,
  };
}

export function listPendingResponses(responses: HostResponse[]): PendingResponse[] {
  return responses
    .filter(({ state }) => state === 'pending')
    .map(({ id, place, last_counter_minor }) => ({
      id,
      place_name: place.name,
      place_currency: 'EUR',
      last_counter_minor,
    }));
}

interface InboxRequestOptions {
  id?: string;
  travellerName?: string;
  responses?: HostResponse[];
}

/** An open request for three nights at €85. */
export function buildInboxRequest({
  id = 'request-1',
  travellerName = 'Tomás',
  responses = [buildHostResponse(1)],
}: InboxRequestOptions = {}): InboxRequest {
  return {
    request_id: id,
    request: {
      id,
      state: 'open',
      city_name: 'Lisbon',
      check_in: '2099-07-10',
      check_out: '2099-07-13',
      night_count: 3,
      adults: 2,
      children: 0,
      budget_minor: 8500,
      total_minor: 25500,
      currency: 'EUR',
      currency_exponent: 2,
      note: '',
      created_at: '2027-06-01T12:00:00Z',
      expires_at: '2099-07-09T23:00:00Z',
    },
    traveller: { id: 'user-3', display_name: travellerName, rating_avg: 4.8, rating_count: 6 },
    place_count: responses.length,
    pending_count: responses.filter(({ state }) => state === 'pending').length,
    offer_count: responses.filter(({ state }) => ['accepted', 'countered'].includes(state)).length,
    unread_count: responses.reduce((sum, response) => sum + response.unread_count, 0),
    responses: responses.slice(0, 6),
  };
}
