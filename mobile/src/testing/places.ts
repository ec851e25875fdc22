import type { CalendarFeed, PlaceCalendar } from '@/services/place-calendar';
import type { Photo } from '@/services/place-photos';
import type { OwnPlace } from '@/services/places';

export function buildPhoto(id: string): Photo {
  return {
    id,
    thumbnail_url: `https://staycall.example/${id}-thumbnail.jpg`,
    large_url: `https://staycall.example/${id}-large.jpg`,
  };
}

export function buildOwnPlace(fields: Partial<OwnPlace> = {}): OwnPlace {
  return {
    id: 'place-1',
    name: 'Casa das Janelas',
    description: '',
    place_type: 'apartment',
    cover_photo: null,
    photos: [],
    city_name: 'Lisbon',
    lat: 38.7139,
    lng: -9.1394,
    approximate_lat: 38.711,
    approximate_lng: -9.1394,
    address: 'Rua das Janelas 3',
    arrival_instructions: '',
    max_guests: 4,
    bedroom_count: 1,
    bed_count: 2,
    amenities: [],
    check_in_time: '15:00:00',
    check_out_time: '11:00:00',
    currency: 'EUR',
    active: true,
    is_hidden: false,
    has_confirmed_booking: false,
    rating_avg: null,
    rating_count: 0,
    created_at: '2027-05-01T12:00:00Z',
    ...fields,
  };
}

export function buildPlaceCalendar(fields: Partial<PlaceCalendar> = {}): PlaceCalendar {
  return {
    first_date: '2027-06-01',
    last_date: '2028-05-31',
    blocked_dates: [],
    bookings: [],
    ...fields,
  };
}

export function buildCalendarFeed(fields: Partial<CalendarFeed> = {}): CalendarFeed {
  return {
    id: 'feed-1',
    hostname: 'rentals.example',
    is_sync_requested: false,
    last_attempt_at: '2027-06-01T12:00:00Z',
    last_success_at: '2027-06-01T12:00:00Z',
    last_error: null,
    night_count: 3,
    ...fields,
  };
}
